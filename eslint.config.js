const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

/** Top to bottom: a layer may import only from those after it. */
const LAYERS = [
  'app',
  'src/screens',
  'src/components',
  'src/state',
  'src/storage',
  'src/market',
  'src/purchases',
  'src/ads',
  'src/device',
  'src/wording',
  'src/theme',
  'src/logic',
  'contract',
];

const zones = [
  ...LAYERS.slice(1).map((layer, above) => ({
    target: layer,
    from: [...LAYERS.slice(0, above + 1), 'server'],
    message: 'Imports run one way, as in docs/architecture.md.',
  })),
  { target: 'src/components', from: ['src/state', 'src/storage'], message: 'Components take props.' },
  { target: 'server', from: ['app', 'src'], message: 'The server shares only contract/ with the app.' },
];

module.exports = defineConfig([
  { ignores: ['dist', '.expo'] },
  expo,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/internal-regex': '^@(contract)?/' },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['{app,src,contract,server}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*', '**/testing/**'],
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      'no-restricted-properties': [
        'error',
        { property: 'localeCompare', message: 'It can stall Hermes for seconds. Compare with < instead.' },
        ...['toSorted', 'groupBy'].map((property) => ({ property, message: 'Hermes lacks it.' })),
      ],
    },
  },
  {
    files: ['src/{logic,wording,storage}/**/*.ts'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo', 'expo-*'] }] },
  },
  { files: ['*.js', '{bin,scripts,bench}/**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  { files: ['**/*.test.tsx', 'jest/**'], languageOptions: { globals: globals.jest } },
]);
