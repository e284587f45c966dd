import type { signIn as english } from '../en/signIn';

export const signIn: typeof english = {
  brand: 'Bitepin',
  headline: 'Videos de comida,\ndirecto a tu mapa',
  tagline: 'Comparte un video y descubre el lugar.',
  requestCode: 'Enviarme un código',
  usePassword: 'Usar una contraseña',
  submit: 'Iniciar sesión',
  email: {
    label: 'Correo',
    placeholder: 'tu@ejemplo.com',
    invalid: 'Escribe un correo como tu@ejemplo.com.',
  },
  password: {
    title: 'Hola de nuevo',
    intro: 'Entra con la contraseña que creaste en Ajustes.',
    label: 'Contraseña',
    required: 'Escribe tu contraseña.',
    show: 'Mostrar contraseña',
    hide: 'Ocultar contraseña',
    forgot: '¿La olvidaste? Recibe un código',
  },
  code: {
    title: 'Revisa tu correo',
    sentTo: 'Escribe el código de 6 dígitos que enviamos a',
    label: 'Código de 6 dígitos',
    wrong: 'El código no es correcto. Revisa el último correo e inténtalo de nuevo.',
    expired: 'El código caducó. Pide uno nuevo.',
    missing: '¿No te llegó?',
    resend: 'Reenviar código',
    resendIn: 'Reenviar en {{seconds}} s',
    resent: 'Enviamos otro código.',
  },
  blocked: {
    locked: 'Demasiados intentos fallidos',
    rateLimited: 'Demasiados intentos seguidos',
    until_one: 'Inténtalo de nuevo en {{count}} minuto ({{time}}).',
    until_other: 'Inténtalo de nuevo en {{count}} minutos ({{time}}).',
    ended: 'Ya puedes intentarlo de nuevo.',
  },
};
