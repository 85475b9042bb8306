const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];

/** Directories of src/, lowest layer first. A layer imports only from itself and lower layers. */
const LAYERS = [
  ['deck'],
  ['scene'],
  ['export'],
  ['constants', 'theme', 'validation'],
  ['api', 'database', 'services'],
  ['store'],
  ['components', 'hooks'],
  ['screens'],
];

const layerZones = LAYERS.slice(0, -1).map((directories, layerIndex) => ({
  target: directories.map((directory) => `src/${directory}`),
  from: LAYERS.slice(layerIndex + 1).flatMap((layer) => layer.map((name) => `src/${name}`)),
  message: 'A layer must not import from a higher layer. See docs/architecture.md.',
}));

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const UNSUPPORTED_GLOBALS = [
  'Buffer',
  'DOMParser',
  'document',
  'indexedDB',
  'localStorage',
  'location',
  'navigator',
  'sessionStorage',
  'window',
  'crypto',
];
const UNSUPPORTED_PROPERTIES = [
  ...['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property })
  ),
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  { property: 'toSorted' },
  { property: 'throwIfAborted' },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'build', 'server', 'src/api/schema.d.ts']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['index.ts', '{src,modules}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-nodejs-modules': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            {
              target: ['index.ts', 'src', 'modules'],
              from: ['dev/**', 'e2e/**', 'scripts/**', 'src/**/testing/**'],
              message: 'Production code must not import development or test code.',
            },
            {
              target: LAYERS.flat().map((directory) => `src/${directory}`),
              from: ['src/App.*', 'src/navigation/*.tsx'],
              message: 'Only the entry point imports the app and its navigators.',
            },
          ],
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
          message: 'The app has no browser branch. Pass a stand-in from dev/ instead.',
        },
      ],
      'no-restricted-globals': [
        'error',
        ...UNSUPPORTED_GLOBALS.map((name) => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...UNSUPPORTED_PROPERTIES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
      ],
    },
  },
  {
    files: ['src/{deck,scene,export}/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^@?(react|expo)($|[-/])',
              message: 'deck/, scene/ and export/ also run under Node, without React or Expo.',
            },
          ],
        },
      ],
    },
  },
]);
