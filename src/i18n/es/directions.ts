import { directions as english } from '../en/directions';

export const directions: typeof english = {
  button: 'Cómo llegar',
  title: 'Cómo llegar a {{name}}',
  apps: {
    ...english.apps,
    apple: 'Mapas de Apple',
    system: 'App de mapas predeterminada',
    browser: 'Abrir en el navegador',
  },
};
