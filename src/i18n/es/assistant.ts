import type { assistant as english } from '../en/assistant';

export const assistant: typeof english = {
  title: 'Conectar un asistente',
  headline: 'Del chat a tus viajes',
  description: 'Tu asistente planea con tus lugares guardados y guarda el viaje por ti.',
  addressTitle: 'Tu dirección de conexión',
  copy: 'Copiar la dirección',
  copied: 'Dirección copiada',
  stepsTitle: 'Cómo conectarlo',
  clients: { claude: 'Claude', chatGpt: 'ChatGPT', other: 'Otro' },
  steps: {
    claude: {
      open: 'En claude.ai, abre Configuración y luego Conectores.',
      add: 'Añade un conector personalizado y pega la dirección.',
    },
    chatGpt: {
      open: 'En chatgpt.com, activa el modo de desarrollador en Configuración. Requiere un plan de pago de ChatGPT.',
      add: 'Crea un conector, pega la dirección y elige OAuth.',
    },
    other: {
      open: 'En los ajustes de tu asistente, busca conectores o servidores MCP.',
      add: 'Añade un servidor remoto y pega la dirección.',
    },
    signIn: 'Escribe tu correo de Bitepin y el código que te enviamos.',
    ask: 'Pídele: «Planea un fin de semana con mis lugares de Bitepin y guárdalo».',
  },
  privacy:
    'Un asistente puede ver tus lugares, listas, notas y viajes, y cambiar viajes. Nunca ve tus videos, capturas ni billetes.',
  connections: {
    title: 'Conectados',
    lastUsed: 'Uso: {{age}}',
    neverUsed: 'Aún sin usar',
    disconnect: 'Desconectar',
    disconnectLabel: 'Desconectar {{name}}',
    confirmTitle: '¿Desconectar {{name}}?',
    confirmMessage:
      'Ya no verá tus lugares ni cambiará tus viajes. Los viajes que guardó siguen en Bitepin.',
    disconnected: '{{name}} desconectado',
  },
};
