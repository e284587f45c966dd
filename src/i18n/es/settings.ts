import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  title: 'Ajustes',
  signedInAs: 'Sesión iniciada como',
  version: 'Bitepin {{version}}',
  sections: { app: 'Aplicación', account: 'Cuenta' },
  plan: {
    title: 'Plan',
    names: {
      none: 'Aún no tienes plan',
      weekly: 'Plan semanal',
      monthly: 'Plan mensual',
      yearly: 'Plan anual',
    },
    activeUntil: 'Activo hasta el {{date}}',
    endedOn: 'Terminó el {{date}}. Lo que guardaste sigue aquí.',
    noneHint: 'Elige uno para añadir videos y viajes',
  },
  assistant: { title: 'Conectar un asistente', subtitle: 'Guarda viajes planeados con IA' },
  language: {
    title: 'Idioma',
    names: { device: 'El de este teléfono', en: 'English', es: 'Español' },
    note: 'Los correos de Bitepin también usan este idioma.',
  },
  attributions: {
    title: 'Datos y créditos',
    subtitle: 'De dónde salen los lugares',
    intro:
      'Bitepin encuentra restaurantes con los datos abiertos que comparten estas comunidades y entidades.',
    places: 'Datos de lugares',
    art: 'Ilustraciones e iconos',
  },
  password: {
    set: 'Crear una contraseña',
    change: 'Cambiar contraseña',
    title: 'Elige tu contraseña',
    intro:
      'Te enviaremos un código para confirmarla. Se cerrará la sesión en tus otros dispositivos y asistentes.',
    label: 'Nueva contraseña',
    hint: 'Al menos {{min}} caracteres.',
    tooShort: 'Usa al menos {{min}} caracteres.',
    tooLong: 'Usa como máximo {{max}} caracteres.',
    save: 'Guardar contraseña',
    saved: 'Contraseña guardada',
  },
  signOut: {
    label: 'Cerrar sesión',
    title: '¿Cerrar sesión?',
    message:
      'Tus lugares y viajes siguen en tu cuenta. Sus copias sin conexión se borran de este teléfono.',
    unsent_one:
      '{{count}} cambio de este teléfono aún no llegó a tu cuenta. Si cierras sesión ahora, se perderá.',
    unsent_other:
      '{{count}} cambios de este teléfono aún no llegaron a tu cuenta. Si cierras sesión ahora, se perderán.',
    confirmUnsent: 'Cerrar de todos modos',
  },
  deleteAccount: {
    label: 'Eliminar cuenta',
    heading: 'Esto lo borra todo',
    intro: 'Todo se borra de Bitepin y de este teléfono. No podremos recuperarlo.',
    data: {
      places: { title: 'Lugares y listas', subtitle: 'Los enlaces compartidos dejan de funcionar' },
      sources: { title: 'Videos y capturas', subtitle: 'Todo lo que hay en tu Bandeja' },
      trips: { title: 'Viajes', subtitle: 'Con sus boletos y reservas' },
      purchases: { title: 'Plan y guías', subtitle: 'El acceso termina al instante' },
    },
    activePlan:
      'Eliminar tu cuenta no cancela los pagos. Cancela antes tu plan donde lo compraste.',
    continue: 'Eliminar mi cuenta',
    confirmTitle: '¿Eliminar tu cuenta?',
    confirmMessage: 'Esto no se puede deshacer.',
    confirm: 'Eliminarlo todo',
    deleted: 'Tu cuenta se eliminó',
  },
};
