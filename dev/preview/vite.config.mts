import path from 'node:path';
import react from '@vitejs/plugin-react';
import { createLogger, defineConfig, type Logger } from 'vite';
import { createApiProxy } from './apiProxy.mts';

// React Native libraries ship their browser code in `.web.js` files, and JSX in `.js` files.
const extensions = ['.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
const moduleTypes = { '.js': 'jsx' } as const;

/** The page polls the server while that starts, and Vite would log every refused connection. */
function createQuietLogger(): Logger {
  const logger = createLogger('warn', { allowClearScreen: false });
  return {
    ...logger,
    error(message, options) {
      if (!message.includes('ECONNREFUSED')) logger.error(message, options);
    },
  };
}

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  // pdf.js requests these by name for a PDF that does not embed its fonts.
  publicDir: '../../node_modules/pdfjs-dist/standard_fonts',
  customLogger: createQuietLogger(),
  plugins: [react()],
  define: { __DEV__: JSON.stringify(mode === 'development'), global: 'globalThis' },
  resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes } },
  server: {
    port: 5173,
    strictPort: true,
    proxy: createApiProxy(`http://127.0.0.1:${process.env.PORT ?? 3000}`),
  },
  build: {
    // Only the browser tests use the build: they match image file names and print stack traces.
    assetsInlineLimit: 0,
    minify: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      input: ['index.html', 'phone.html'].map(name => path.join(import.meta.dirname, name)),
      moduleTypes,
    },
  },
}));
