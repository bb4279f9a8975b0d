import babel from '@rolldown/plugin-babel';
import { defineConfig } from 'vite';

const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
const define = { __DEV__: 'true', global: 'globalThis' };

export default defineConfig({
  root: import.meta.dirname,
  cacheDir: '../../node_modules/.cache/preview',
  logLevel: 'warn',
  define,
  plugins: [babel({ plugins: ['react-native-worklets/plugin'] })],
  resolve: {
    // Add no other alias: phone.tsx hands the stand-ins to Root.
    alias: { 'react-native': 'react-native-web' },
    extensions,
    tsconfigPaths: true,
  },
  optimizeDeps: {
    rolldownOptions: {
      resolve: { extensions },
      moduleTypes: { '.js': 'jsx' },
      transform: { define },
    },
  },
});
