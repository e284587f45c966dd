import type { Language } from '../../auth/schemas.js';

const english = {
  connectTitle: (clientName: string): string => `Connect ${clientName} to Bitepin`,
  connectSubtitle: 'Plan a trip in a chat, and find it in your Trips tab.',
  canRead: 'See your saved places, lists, notes and trips',
  canWrite: 'Create and change trips, with their flights and hotels',
  cannotRead: 'It never sees your videos, screenshots or tickets',
  accessGoesTo: 'Access goes to',
  thisDevice: (host: string): string => `an app on this device (${host})`,
  caution: 'Continue only if you started this there.',
  emailLabel: 'The email you use in Bitepin',
  emailPlaceholder: 'you@example.com',
  sendCode: 'Email me a code',
  cancel: 'Cancel',
  codeTitle: 'Check your email',
  codeSentTo: 'We sent a 6-digit code to',
  newCodeSentTo: 'We sent a new code to',
  codeLabel: 'Code',
  allow: (clientName: string): string => `Allow ${clientName}`,
  resendCode: 'Send a new code',
  changeEmail: 'Change email',
  invalidRequestTitle: 'This link can’t connect',
  invalidRequestHint: 'Go back to your assistant, remove Bitepin and add it again.',
  technicalDetails: 'Technical details',
  errors: {
    invalid_email: 'Enter an email address like you@example.com.',
    incomplete_code: 'Enter all 6 digits.',
    wrong_code: 'That code isn’t right. Check the email and try again.',
    expired_code: 'That code has expired. Send a new one.',
    account_locked: 'Too many wrong tries. Wait 10 minutes, then send a new code.',
    rate_limited: 'Too many tries. Wait a few minutes and try again.',
    email_unavailable: 'We couldn’t send the email. Try again in a moment.',
  },
};

type ConsentText = typeof english;
export type ConsentError = keyof ConsentText['errors'];

const spanish: ConsentText = {
  connectTitle: clientName => `Conecta ${clientName} con Bitepin`,
  connectSubtitle: 'Planea un viaje en un chat y encuéntralo en tu pestaña Viajes.',
  canRead: 'Ver tus lugares guardados, listas, notas y viajes',
  canWrite: 'Crear y cambiar viajes, con sus vuelos y hoteles',
  cannotRead: 'Nunca ve tus videos, capturas ni billetes',
  accessGoesTo: 'El acceso es para',
  thisDevice: host => `una app de este dispositivo (${host})`,
  caution: 'Continúa solo si lo has iniciado allí.',
  emailLabel: 'El correo que usas en Bitepin',
  emailPlaceholder: 'tu@ejemplo.com',
  sendCode: 'Enviarme un código',
  cancel: 'Cancelar',
  codeTitle: 'Revisa tu correo',
  codeSentTo: 'Enviamos un código de 6 dígitos a',
  newCodeSentTo: 'Enviamos un código nuevo a',
  codeLabel: 'Código',
  allow: clientName => `Permitir a ${clientName}`,
  resendCode: 'Enviar otro código',
  changeEmail: 'Cambiar correo',
  invalidRequestTitle: 'Este enlace no puede conectar',
  invalidRequestHint: 'Vuelve a tu asistente, quita Bitepin y añádelo de nuevo.',
  technicalDetails: 'Detalles técnicos',
  errors: {
    invalid_email: 'Escribe un correo como tu@ejemplo.com.',
    incomplete_code: 'Escribe los 6 dígitos.',
    wrong_code: 'Ese código no es correcto. Revisa el correo e inténtalo de nuevo.',
    expired_code: 'Ese código ha caducado. Pide otro.',
    account_locked: 'Demasiados intentos fallidos. Espera 10 minutos y pide otro código.',
    rate_limited: 'Demasiados intentos. Espera unos minutos y vuelve a probar.',
    email_unavailable: 'No pudimos enviar el correo. Inténtalo en un momento.',
  },
};

export const CONSENT_TEXT: Record<Language, ConsentText> = { en: english, es: spanish };
