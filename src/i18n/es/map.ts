import type { map as english } from '../en/map';

export const map: typeof english = {
  search: 'Busca lugares, platos, notas',
  clearSearch: 'Borrar búsqueda',
  settings: 'Ajustes',
  city: 'Ciudad',
  allCities: 'Todas las ciudades',
  list: 'Lista',
  placesHere_one: '1 lugar aquí',
  placesHere_other: '{{count}} lugares aquí',
  results_one: '1 resultado',
  results_other: '{{count}} resultados',
  cluster: '{{count}} lugares, acercar',
  sortOrders: {
    nearest: 'Cercanos',
    newest: 'Recientes',
  },
  sortLabel: 'Orden: {{order}}',
  locate: 'Mostrar mi ubicación',
  locationDenied: 'La ubicación está desactivada para Bitepin.',
  locationUnavailable: 'No pudimos encontrar tu ubicación. Inténtalo en un momento.',
  turnOnLocation: 'Activar',
  empty: {
    title: 'Tu mapa empieza aquí',
    message: 'Comparte un video de comida para marcar tu primer lugar.',
    action: 'Añadir tu primer lugar',
    reviewMessage: 'Encontramos un lugar. Guárdalo para verlo en tu mapa.',
    review: 'Revisar tu primer lugar',
  },
  noneInView: {
    title: 'No hay lugares aquí',
    message: 'Tus lugares están en otra parte del mapa.',
    action: 'Ir allí',
  },
  noMatches: {
    title: 'Sin resultados',
    message: 'Prueba con otra palabra o con menos filtros.',
    action: 'Quitar filtros',
  },
};
