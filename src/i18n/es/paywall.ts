import type { paywall as english } from '../en/paywall';

export const paywall: typeof english = {
  titles: { first: 'Guarda tus antojos', change: 'Cambia tu plan', expired: 'Tu plan terminó' },
  benefits: {
    videos: 'Encuentra el lugar de cada video',
    screenshots: 'También lee tus capturas',
    offline: 'Listas y viajes sin conexión',
  },
  plansLabel: 'Planes',
  plans: {
    yearly: {
      name: 'Anual',
      period: 'al año',
      continue: 'Elegir el plan anual',
      activated: 'Tu plan anual está activo',
    },
    monthly: {
      name: 'Mensual',
      period: 'al mes',
      continue: 'Elegir el plan mensual',
      activated: 'Tu plan mensual está activo',
    },
    weekly: {
      name: 'Semanal',
      period: 'a la semana',
      continue: 'Elegir el plan semanal',
      activated: 'Tu plan semanal está activo',
    },
  },
  quota: '{{limit}} videos al mes',
  savings: '−{{percent}} %',
  current: 'Actual',
  availableFrom: 'Disponible desde el {{date}}',
  alreadyActive: 'Este es tu plan',
  terms: '{{price}} {{period}}. Cancela cuando quieras.',
  failures: {
    cancelled: { title: 'Compra cancelada', message: 'No se te cobró nada.' },
    unavailable: {
      title: 'Las compras no están disponibles',
      message: 'No se te cobró nada. Inténtalo más tarde.',
    },
    refused: { title: 'Pago rechazado', message: 'Revisa tu método de pago e inténtalo de nuevo.' },
  },
  unsent: {
    title: 'Tu compra está a salvo',
    message: 'Aún no pudimos activarla. Seguiremos intentándolo y no pagarás dos veces.',
    retry: 'Intentar ahora',
  },
  restore: {
    label: 'Restaurar compras',
    nothing: 'No encontramos compras que restaurar.',
    guidesOnly: 'Restauramos tus guías. No encontramos un plan activo.',
    cancelled: 'Restauración cancelada.',
    unavailable: 'Ahora no se pueden restaurar las compras. Inténtalo más tarde.',
    refused: 'La tienda no aceptó restaurar tus compras.',
  },
};
