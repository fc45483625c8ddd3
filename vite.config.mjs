import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
// Some React Native libraries publish JSX in .js files.
const moduleTypes = { '.js': 'jsx' };

export default defineConfig(({ mode }) => ({
  root: 'dev',
  plugins: [react()],
  define: { __DEV__: mode !== 'production', global: 'globalThis' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: { rolldownOptions: { moduleTypes, resolve: { extensions } } },
  build: {
    outDir: '../build/web',
    emptyOutDir: true,
    // The app is one bundle, as it is on a phone.
    chunkSizeWarningLimit: 3000,
    rolldownOptions: { moduleTypes },
  },
}));
