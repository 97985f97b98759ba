const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const accessibilityPlugin = require('eslint-plugin-react-native-a11y');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];
const TOOLING_FILES = ['dev/**', 'plugins/**', 'scripts/**', '*.config.{js,ts}'];
const NON_PRODUCTION_DIRECTORIES = ['dev', 'test', 'e2e', 'plugins', 'scripts', 'server'];

/** Highest layer first. A directory may import from its own layer and the layers below it. */
const LAYERS = [
  ['app'],
  ['components'],
  ['api', 'realtime', 'stores'],
  ['services'],
  ['ui', 'utils'],
];

const layerZones = LAYERS.slice(1).map((directories, index) => ({
  target: directories,
  from: LAYERS.slice(0, index + 1).flat(),
  message: 'Imports point one way: app, components, api/realtime/stores, services, ui/utils.',
}));

const productionZone = {
  target: '.',
  from: NON_PRODUCTION_DIRECTORIES,
  message: 'Production code must not import development, test or server code.',
};

const RESTRICTED_IMPORTS = [
  {
    name: 'zustand/middleware',
    message: 'Persist state with createUserStore, which versions it and erases it at sign-out.',
  },
];

const RESTRICTED_SYNTAX = [
  {
    selector: 'JSXText[value=/[A-Za-z]{2}/]',
    message: 'User-visible text belongs in locales/.',
  },
  {
    selector: 'BinaryExpression[left.property.name="OS"][right.value="web"]',
    message: 'Only dev/ may branch on the browser. Pass a service to <App> instead.',
  },
  {
    selector:
      'CallExpression[callee.name="useWrite"] CallExpression[callee.property.name="POST"] > ObjectExpression:not(:has(> Property[key.name="headers"]))',
    message: 'Pass `headers` to client.POST, or a retry after a lost response creates a duplicate.',
  },
];

/** Node and Chromium have these, so a test would pass where a phone throws. */
const PROPERTIES_MISSING_IN_HERMES = [
  { property: 'toSorted', message: 'Hermes lacks it. Sort a copy: [...items].sort().' },
  { object: 'Array', property: 'fromAsync', message: 'Hermes lacks it. Use Promise.all.' },
];

const API_INTERNALS = {
  regex:
    '(^|/)api/(cache/|(client|resources|toggle|upload|usePagedList|useQuery|useWrite)$)|^(swr|openapi-fetch)',
  message: 'Screens read and write through the named hooks in api/.',
};

/** Text that starts with a slash and a letter, except the server's web pages. */
const API_PATH_PATTERN = String.raw`/^\x2F(?!web\x2F)[a-z]/`;
const API_PATH = {
  selector: `Literal[value=${API_PATH_PATTERN}], TemplateElement[value.raw=${API_PATH_PATTERN}]`,
  message: 'An API path belongs in a named hook in api/.',
};

module.exports = defineConfig([
  globalIgnores([
    'server/',
    '**/dist/',
    '**/.expo/',
    'api/generated/',
    '**/*.generated.ts',
    'test-results/',
  ]),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      // TypeScript reports these, without parsing every imported package a second time.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      'no-warning-comments': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, ...TOOLING_FILES],
    plugins: { 'react-native-a11y': accessibilityPlugin },
    rules: {
      ...accessibilityPlugin.configs.all.rules,
      // A hint is only for a control whose label does not already say what it does.
      'react-native-a11y/has-accessibility-hint': 'off',
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...layerZones, productionZone] },
      ],
      'no-console': 'error',
      'no-restricted-imports': ['error', ...RESTRICTED_IMPORTS],
      'no-restricted-properties': ['error', ...PROPERTIES_MISSING_IN_HERMES],
      'no-restricted-syntax': ['error', ...RESTRICTED_SYNTAX],
    },
  },
  {
    files: ['{app,components}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { paths: RESTRICTED_IMPORTS, patterns: [API_INTERNALS] }],
      'no-restricted-syntax': ['error', ...RESTRICTED_SYNTAX, API_PATH],
    },
  },
  {
    files: [
      'stores/userStores.ts',
      'stores/preferences.ts',
      'stores/pendingSignIn.ts',
      'stores/deepLinks.ts',
    ],
    rules: { 'no-restricted-imports': 'off' },
  },
  {
    files: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', { name: 'it', message: 'Declare a test with `test`.' }],
    },
  },
  {
    files: ['e2e/**'],
    rules: {
      // Playwright fixtures receive a `use` callback and must destructure their first parameter.
      'react-hooks/rules-of-hooks': 'off',
      'no-empty-pattern': 'off',
    },
  },
]);
