import { join } from 'node:path';

import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

const BROWSER_DIRECTORY = join(import.meta.dirname, 'browser');

/** The `.web` files are those of third-party libraries. This project has none. */
const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

/** Reanimated finds the dependencies of an animated style through its Babel plugin. */
const workletsPlugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: { include: /\.tsx?$/, exclude: /node_modules/ },
      code: /react-native-(reanimated|gesture-handler)/,
    },
    async handler(source, filename) {
      const result = await transformAsync(source, {
        filename,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: filename.endsWith('.tsx') ? ['typescript', 'jsx'] : ['typescript'] },
        plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
      });
      return { code: result?.code ?? source, map: result?.map };
    },
  },
};

export default defineConfig({
  root: BROWSER_DIRECTORY,
  logLevel: 'warn',
  plugins: [workletsPlugin, react()],
  define: { __DEV__: 'true', global: 'globalThis' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions: EXTENSIONS },
  optimizeDeps: { rolldownOptions: { resolve: { extensions: EXTENSIONS } } },
  build: {
    minify: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      input: [join(BROWSER_DIRECTORY, 'index.html'), join(BROWSER_DIRECTORY, 'app/index.html')],
      checks: { pluginTimings: false },
    },
  },
});
