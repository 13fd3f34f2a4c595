import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';
import { boundaries } from './lint/boundaries.js';

const TESTS = ['**/*.{test,spec}.{ts,tsx}', '**/{test,testing,__mocks__}/**', 'e2e/**'];
const TYPED_SOURCE = [
  'packages/*/src/**/*.ts',
  'apps/server/{src,stand-in,demo}/**/*.ts',
  'apps/mobile/{app,src}/**/*.{ts,tsx}',
];

export default defineConfig(
  globalIgnores(['**/{dist,.expo,.cache,test-results}/', 'data/', 'apps/mobile/{android,ios}/']),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/resolver-next': [createTypeScriptImportResolver({ project: 'apps/mobile/tsconfig.json' })],
    },
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: TYPED_SOURCE,
    ignores: TESTS,
    extends: [tseslint.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'error',
      // Fastify takes an async function as the sign of a plugin or hook without a callback.
      '@typescript-eslint/require-await': 'off',
    },
  },
  {
    files: ['apps/mobile/{app,src}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    // Metro, Babel and Jest load these as CommonJS.
    files: ['apps/mobile/**/*.{js,cjs}', 'apps/mobile/**/*.test.{ts,tsx}', 'apps/mobile/test/**'],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  boundaries(TESTS),
);
