import { readdirSync } from 'node:fs';
import { URL } from 'node:url';

import javascript from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import importSort from 'eslint-plugin-simple-import-sort';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**', 'engine/test/**'];
const NON_PRODUCTION_DIRECTORIES = ['dev', 'test', 'e2e', 'server'];

const SCREEN_AREAS = readdirSync(new URL('src/screens', import.meta.url)).filter(
  name => name !== 'common',
);

// Metro does not tree-shake, so these packages are imported by subpath.
const BARREL_PACKAGES = ['date-fns', 'lucide-react-native'].map(name => ({
  name,
  allowTypeImports: true,
  message: 'Import the function or icon by its subpath.',
}));

function restrictImports(files, layerDirectories) {
  const directories = [...NON_PRODUCTION_DIRECTORIES, ...layerDirectories];
  const pattern = {
    regex: `^(\\.\\.?/)+(${directories.join('|')})(/|$)`,
    caseSensitive: true,
    message: `This layer must not import from: ${directories.join(', ')}.`,
  };
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { paths: BARREL_PACKAGES, patterns: [pattern] }] },
  };
}

export default defineConfig(
  globalIgnores(['android', 'ios', 'server', '**/dist', 'test-results', '**/*.generated.ts']),
  javascript.configs.recommended,
  typescript.configs.strict,
  {
    plugins: { 'simple-import-sort': importSort },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-duplicate-imports': 'error',
      'simple-import-sort/imports': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-import-type-side-effects': 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // Reducers remove entries from records keyed by id.
      '@typescript-eslint/no-dynamic-delete': 'off',
      // `void` is the usual type argument for a request or mutation without a value.
      '@typescript-eslint/no-invalid-void-type': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['*.tsx', 'src/**', 'dev/**/*.tsx'],
    ignores: ['**/*.json'],
    extends: [reactHooks.configs.flat.recommended],
    rules: { 'no-console': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['**/*.config.{js,cjs}', '**/*.cjs'],
    languageOptions: {
      sourceType: 'commonjs',
      globals: { __dirname: 'readonly', process: 'readonly' },
    },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  restrictImports(['index.js', '*.tsx', 'src/**/*.{ts,tsx}'], []),
  // Areas share code through screens/common, hooks and components, never with each other directly.
  [...SCREEN_AREAS, 'common'].map(area =>
    restrictImports(
      [`src/screens/${area}/**/*.{ts,tsx}`],
      SCREEN_AREAS.filter(otherArea => otherArea !== area),
    ),
  ),
  restrictImports(['src/hooks/**/*.{ts,tsx}'], ['screens']),
  restrictImports(['src/store/**/*.ts'], ['navigation', 'screens', 'hooks', 'components']),
  restrictImports(
    ['src/{services,utils,theme}/**/*.{ts,tsx}'],
    ['navigation', 'screens', 'hooks', 'components', 'store'],
  ),
  restrictImports(
    ['src/components/**/*.{ts,tsx}'],
    ['navigation', 'screens', 'hooks', 'store', 'services'],
  ),
  restrictImports(['engine/src/**/*.ts'], ['src', 'tools']),
);
