import {defineConfig} from 'vite';

const EXTENSIONS = ['.mjs', '.js', '.jsx', '.ts', '.tsx', '.json'];

// The browser preview. It is a development tool, so it keeps React's warnings.
export default defineConfig({
  root: 'dev',
  // Libraries written for Metro cause bundler warnings that do not affect the preview.
  logLevel: 'error',
  cacheDir: '../.cache/vite',
  resolve: {
    alias: {'react-native': 'react-native-web'},
    extensions: [
      ...EXTENSIONS.map(extension => `.web${extension}`),
      ...EXTENSIONS,
    ],
  },
  define: {
    __DEV__: 'true',
    global: 'globalThis',
    'process.env.NODE_ENV': '"development"',
  },
  build: {
    outDir: '../.cache/preview',
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      moduleTypes: {'.js': 'jsx'},
      // Some libraries import types as if they were values.
      shimMissingExports: true,
    },
  },
});
