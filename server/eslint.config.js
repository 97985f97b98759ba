import eslint from '@eslint/js';
import { defineConfig } from 'eslint/config';
import tseslint from 'typescript-eslint';
import { importOrderRule } from './scripts/importOrderRule.js';

const testFiles = ['**/*.test.ts', 'test/**'];

const developmentImports = {
  group: ['**/dev/**', '**/test/**', '**/bench/**'],
  message: 'Production code must not import from dev/, test/ or bench/.',
};

const httpImports = {
  regex: '^hono$|[rR]outes\\.ts$|/http/(router|access)\\.ts$',
  message: 'Use cases must not import the HTTP layer. Imports go routes → use cases → database.',
};

export default defineConfig(
  { ignores: ['dist'] },
  eslint.configs.recommended,
  tseslint.configs.recommended,
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.ts'],
    ignores: testFiles,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: testFiles,
    rules: {
      'no-restricted-imports': [
        'error',
        { name: 'vitest', importNames: ['it'], message: 'Declare a test with `test`.' },
      ],
    },
  },
  {
    files: ['src/**/*.ts'],
    ignores: testFiles,
    plugins: { etal: { rules: { 'import-order': importOrderRule } } },
    rules: {
      'etal/import-order': 'error',
      'no-restricted-imports': ['error', { patterns: [developmentImports] }],
    },
  },
  {
    files: ['src/modules/**/*.ts', 'src/db/**/*.ts'],
    ignores: [...testFiles, '**/routes.ts', '**/*Routes.ts'],
    rules: { 'no-restricted-imports': ['error', { patterns: [developmentImports, httpImports] }] },
  },
);
