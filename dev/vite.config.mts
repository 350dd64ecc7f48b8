import { transformAsync } from '@babel/core';
import { fileURLToPath } from 'node:url';
import { defineConfig, type Plugin } from 'vite';

const here = (path: string) => fileURLToPath(new URL(path, import.meta.url));

/** React Native libraries ship their own browser builds under the `.web` endings. */
const extensions = ['.web.js', '.web.mjs', '.mjs', '.js', '.ts', '.tsx', '.json'];
const moduleTypes = { '.js': 'jsx' } as const;

/** Compiles the app's animation worklets, as Metro does for the phone. */
const worklets: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: { include: /\.tsx?$/, exclude: /node_modules/ },
      code: /useAnimated|useDerivedValue|Gesture\b|'worklet'/,
    },
    async handler(source, filename) {
      const result = await transformAsync(source, {
        filename,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: ['typescript', 'jsx'] },
        plugins: ['react-native-worklets/plugin'],
      });
      return result?.code ? { code: result.code, map: result.map } : null;
    },
  },
};

export default defineConfig(({ mode }) => ({
  root: here('app'),
  cacheDir: here('../.cache/vite'),
  logLevel: 'error',
  plugins: [worklets],
  define: { __DEV__: String(mode !== 'production'), global: 'globalThis' },
  resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes } },
  build: {
    outDir: here('../.cache/web'),
    emptyOutDir: true,
    reportCompressedSize: false,
    // Names stay readable in a failing test's stack and in a profile.
    minify: false,
    rolldownOptions: { moduleTypes },
  },
}));
