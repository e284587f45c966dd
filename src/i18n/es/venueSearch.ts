import type { venueSearch as english } from '../en/venueSearch';

export const venueSearch: typeof english = {
  title: 'Busca el lugar',
  name: 'Nombre del restaurante',
  area: 'Ciudad o barrio',
  clear: 'Borrar: {{label}}',
  prompt: 'Escribe el nombre del restaurante. Con la ciudad, el correcto sale primero.',
  noResultsTitle: 'Aún no lo tenemos',
  noResults: 'No conocemos «{{query}}». Aun así puedes guardarlo con tu propio pin.',
  notCovered: 'Aún no tenemos restaurantes en {{area}}. Puedes guardar este con tu propio pin.',
  unknownArea: 'No sabemos dónde está «{{area}}», así que estos resultados son de todas partes.',
  pinYourself: 'Coloca tú el pin',
  notInList: '¿No está? Coloca tú el pin',
  ownPin: 'Tu propio pin',
  pin: {
    mapsLink: 'Enlace de mapas',
    paste: 'Pegar',
    hint: 'Mueve el mapa hasta el restaurante',
    zoomIn: 'Acerca el mapa hasta ver la calle.',
    locate: 'Ir a mi ubicación',
    nameRequired: 'Escribe el nombre del restaurante.',
    confirm: 'Usar este punto',
  },
};
