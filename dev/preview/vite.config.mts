import react from '@vitejs/plugin-react';
import { createLogger, defineConfig } from 'vite';

const API_URL =
  process.env.PREVIEW_API_URL ??
  `http://${process.env.DEV_HOST ?? '127.0.0.1'}:8000`;
// Libraries such as react-native-svg ship their browser renderer as `.web.js` files.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
// react-native-toast-message ships JSX in `.js` files.
const moduleTypes = { '.js': 'jsx' } as const;

const logger = createLogger();
const logError = logger.error;
// Closing a page resets its WebSocket, which the proxy would report as an error.
logger.error = (message, options) => {
  if (!/ws proxy.*(ECONNRESET|EPIPE)/s.test(message)) {
    logError(message, options);
  }
};

export default defineConfig(({ command, mode }) => ({
  plugins: [react()],
  define: { __DEV__: String(mode === 'development'), global: 'globalThis' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes } },
  build: { emptyOutDir: true, rolldownOptions: { moduleTypes } },
  clearScreen: false,
  customLogger: command === 'serve' ? logger : undefined,
  server: {
    host: '127.0.0.1',
    port: 5173,
    strictPort: true,
    proxy: {
      '/api': {
        target: API_URL,
        ws: true,
        rewrite: path => path.replace(/^\/api/, ''),
      },
      '/console': API_URL,
      '/static': API_URL,
      '/dev/': API_URL,
    },
  },
}));
