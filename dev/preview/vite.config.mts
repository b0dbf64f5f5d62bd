import { fileURLToPath } from 'node:url';

import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';

const port = Number(process.env.PREVIEW_PORT ?? 5173);
const apiUrl = process.env.API_URL ?? 'http://127.0.0.1:3000';
const projectDirectory = fileURLToPath(new URL('../..', import.meta.url));

const SOURCE_EXTENSIONS = ['.mjs', '.js', '.ts', '.tsx', '.jsx'];
const extensions = [
  ...SOURCE_EXTENSIONS.map(extension => `.web${extension}`),
  ...SOURCE_EXTENSIONS,
  '.json',
];

const WORKLET_PACKAGE_PATTERN =
  /node_modules\/(react-native-(reanimated|worklets|gesture-handler|drawer-layout)|@gorhom\/bottom-sheet)\//;
const WORKLET_CODE_PATTERN =
  /worklet|react-native-reanimated|react-native-gesture-handler|useAnimated|useDerivedValue/;

/** Without the worklets transform, Reanimated cannot track dependencies and animations freeze. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: { id: /\.[jt]sx?$/, code: WORKLET_CODE_PATTERN },
    async handler(code, id) {
      if (id.includes('node_modules') && !WORKLET_PACKAGE_PATTERN.test(id)) {
        return null;
      }
      const result = await transformAsync(code, {
        filename: id,
        cwd: projectDirectory,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: id.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
        plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
      });
      return result?.code ? { code: result.code, map: result.map } : null;
    },
  },
};

const bundlerOptions = {
  // React Native packages publish JSX in .js files.
  moduleTypes: { '.js': 'jsx' as const },
  // Optional imports of gifted-charts, which configurePlatform.ts keeps from running.
  external: ['react-native-linear-gradient', 'expo-linear-gradient'],
};

const serverOptions = {
  host: '127.0.0.1',
  port,
  strictPort: true,
  proxy: { '/api': { target: apiUrl, rewrite: (path: string) => path.replace(/^\/api/, '') } },
};

export default defineConfig(({ mode }) => ({
  root: fileURLToPath(new URL('.', import.meta.url)),
  cacheDir: `${projectDirectory}node_modules/.vite/${port}`,
  plugins: [workletsPlugin],
  define: {
    __DEV__: JSON.stringify(mode !== 'production'),
    global: 'globalThis',
    'process.env.JEST_WORKER_ID': 'undefined',
  },
  resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
  oxc: { jsx: { runtime: 'automatic' } },
  optimizeDeps: {
    // Scanning every source file finds the dependencies of lazily loaded screens before a reload is needed.
    entries: ['*.html', '../../src/**/*.tsx', '!../../src/**/*.test.tsx'],
    rolldownOptions: { ...bundlerOptions, resolve: { extensions }, plugins: [workletsPlugin] },
  },
  build: {
    // configurePlatform.ts must run before the libraries, whichever chunks they land in.
    rolldownOptions: {
      ...bundlerOptions,
      output: { strictExecutionOrder: true },
      checks: { moduleLevelDirective: false, bundlerTimings: false },
    },
    chunkSizeWarningLimit: 4_000,
  },
  server: serverOptions,
  preview: serverOptions,
}));
