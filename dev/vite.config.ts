import path from 'node:path';
import type { InlineConfig } from 'vite';

/** The `.web` extensions select libraries' own browser builds; the app has no such files. */
const EXTENSIONS = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

/** Skia requires this only for Metro's numeric asset ids, which the app does not pass to it. */
const EXTERNAL_MODULES = ['react-native/Libraries/Image/AssetRegistry'];

export const viteConfig = {
  configFile: false,
  root: path.join(__dirname, 'browser'),
  cacheDir: path.join(__dirname, '../.cache/vite'),
  logLevel: 'error',
  assetsInclude: ['**/*.onnx'],
  define: { __DEV__: 'false', global: 'globalThis' },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    rolldownOptions: {
      external: EXTERNAL_MODULES,
      resolve: { extensions: EXTENSIONS },
    },
  },
  build: {
    outDir: path.join(__dirname, '../build/browser'),
    emptyOutDir: true,
    reportCompressedSize: false,
    rolldownOptions: { external: EXTERNAL_MODULES },
  },
} satisfies InlineConfig;
