import {defineConfig} from 'vite';

// The `.web` extensions select the libraries' own browser implementations. App code has none.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

export default defineConfig(({command}) => ({
  root: import.meta.dirname,
  clearScreen: false,
  define: {
    __API_BASE_URL__: JSON.stringify(process.env.API_BASE_URL ?? 'http://127.0.0.1:8000'),
    __DEV__: command === 'serve',
    global: 'globalThis',
  },
  resolve: {alias: [{find: /^react-native$/, replacement: 'react-native-web'}], extensions},
  optimizeDeps: {rolldownOptions: {resolve: {extensions}}},
  server: {port: 5173, strictPort: true},
  // Only the end-to-end tests use the build, and their failures need readable stack traces.
  build: {minify: false, reportCompressedSize: false, chunkSizeWarningLimit: Infinity},
}));
