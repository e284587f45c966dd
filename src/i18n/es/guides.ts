import type { guides as english } from '../en/guides';

export const guides: typeof english = {
  byline_one: '{{count}} lugar de {{creator}}',
  byline_other: '{{count}} lugares de {{creator}}',
  guideBy: 'Guía de {{creator}}',
  unlocked: 'Ya es tuya',
  unlockFor: 'Desbloquear por {{price}}',
  terms: 'Un solo pago, aparte de tu plan.',
  hiddenPlaces_one: '{{count}} lugar, oculto hasta que desbloquees la guía',
  hiddenPlaces_other: '{{count}} lugares, ocultos hasta que desbloquees la guía',
  andMore: 'y {{count}} más',
  saveOne: 'Guardar {{name}}',
  saveAgain: '{{name}} ya está guardado. Añadirlo a una lista',
  saveAll_one: 'Guardar este lugar',
  saveAll_other: 'Guardar los {{count}} lugares',
  addToList: 'Añadir a otra lista',
  sheetTitle_one: 'Guardar en una lista',
  sheetTitle_other: 'Guardar {{count}} lugares',
  saveAsList: 'Guardar como «{{title}}»',
  saving: 'Guardando…',
  savedTo: 'Guardado en {{list}}',
  viewList: 'Ver',
  empty: {
    title: 'Aún no hay guías',
    message: 'Aquí aparecerán los lugares favoritos de los creadores cuando se publiquen.',
    action: 'Actualizar',
  },
};
