import path from 'node:path';
import react from '@vitejs/plugin-react';
import { defineConfig, type ProxyOptions } from 'vite';

const apiPort = process.env.PORT ?? '4000';
const previewPort = Number(process.env.PREVIEW_PORT ?? 5173);

// The rendering libraries (screens, svg, gesture-handler) ship their browser code as `.web.*` files.
const BASE_EXTENSIONS = ['.mjs', '.js', '.ts', '.tsx', '.json'];
const extensions = [
  ...BASE_EXTENSIONS.map(extension => `.web${extension}`),
  ...BASE_EXTENSIONS,
];

/** Forwards `/api/*` to `apiUrl` without the prefix, so the API needs no CORS. */
export function createApiProxy(apiUrl: string): Record<string, ProxyOptions> {
  return {
    '/api/': { target: apiUrl, rewrite: url => url.slice('/api'.length) },
  };
}

export default defineConfig(({ mode }) => ({
  root: path.join(import.meta.dirname, 'web'),
  // One cache per port: concurrent instances would overwrite each other's pre-bundled dependencies.
  cacheDir: path.join(import.meta.dirname, `node_modules/.vite/${previewPort}`),
  plugins: [react()],
  define: {
    __DEV__: JSON.stringify(mode === 'development'),
    global: 'globalThis',
  },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
    tsconfigPaths: true,
  },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
  server: {
    host: '127.0.0.1',
    port: previewPort,
    strictPort: true,
    proxy: createApiProxy(`http://127.0.0.1:${apiPort}`),
    warmup: { clientFiles: ['./BrowserApp.tsx'] },
  },
}));
