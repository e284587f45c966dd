import type { common as english } from '../en/common';

export const common: typeof english = {
  add: 'Añadir',
  back: 'Atrás',
  cancel: 'Cancelar',
  close: 'Cerrar',
  delete: 'Eliminar',
  discard: 'Descartar',
  done: 'Listo',
  edit: 'Editar',
  loading: 'Cargando',
  loadFailed: 'No se pudo cargar',
  moreActions: 'Más acciones',
  openFailed: 'Ninguna app de este teléfono puede abrir ese enlace.',
  retry: 'Reintentar',
  save: 'Guardar',
  undo: 'Deshacer',
  tabs: { Map: 'Mapa', Lists: 'Listas', Inbox: 'Bandeja', Trips: 'Viajes' },
  discardChanges: {
    title: '¿Descartar los cambios?',
    message: 'Lo que escribiste aquí no se ha guardado.',
    confirm: 'Descartar cambios',
    cancel: 'Seguir editando',
  },
  age: {
    justNow: 'ahora mismo',
    minutes: 'hace {{count}} min',
    hours: 'hace {{count}} h',
    yesterday: 'ayer',
  },
};
