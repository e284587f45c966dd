const en = {
  language: 'en',
  sharedList: 'Shared list',
  formatPlaceCount: (count: number): string => (count === 1 ? '1 place' : `${count} places`),
  openInMaps: 'Open in maps',
  emptyList: 'No places on this list yet. Check back soon.',
  tagline: 'Made with Bitepin: every food video, pinned on your map.',
  notFoundTitle: 'List not found',
  notFoundMessage:
    'This list is private, or the link is no longer active. Ask whoever sent it for a new link.',
};

export type PageTexts = typeof en;

const es: PageTexts = {
  language: 'es',
  sharedList: 'Lista compartida',
  formatPlaceCount: count => (count === 1 ? '1 lugar' : `${count} lugares`),
  openInMaps: 'Abrir en mapas',
  emptyList: 'Esta lista aún no tiene lugares. Vuelve pronto.',
  tagline: 'Hecha con Bitepin: cada video de comida, marcado en tu mapa.',
  notFoundTitle: 'Lista no encontrada',
  notFoundMessage:
    'Esta lista es privada o el enlace ya no está activo. Pide uno nuevo a quien te lo envió.',
};

export const PAGE_TEXTS = { en, es };
