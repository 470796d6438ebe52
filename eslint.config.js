const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** Each layer may import only itself and the layers below it. */
const LAYERS = [
  ['./app'],
  ['./components'],
  ['./src/hooks'],
  ['./src/sync'],
  ['./src/api', './src/stores'],
  ['./src/services', './src/theme', './src/i18n'],
  ['./src/lib', './constants'],
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer,
  from: LAYERS.slice(0, index + 1).flat(),
  // The wire types describe the domain for every layer.
  except: ['./types.ts'],
  message: 'Imports point down the layers listed in eslint.config.js.',
}));

const boundaryZones = [
  {
    target: ['./index.tsx', './src/App.tsx', ...LAYERS.flat()],
    from: ['./dev', './test', './e2e'],
    message: 'Product code never imports development or test code.',
  },
  {
    target: ['./src/App.tsx', ...LAYERS.slice(0, 5).flat()],
    from: ['./src/services/device'],
    message: 'Only entry points import the device services.',
  },
];

module.exports = defineConfig([
  {
    ignores: [
      '**/.expo',
      'dist',
      'server/.venv',
      'src/api/generated',
      'test-results',
      '**/expo-env.d.ts',
    ],
  },
  expoConfig,
  {
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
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
    ignores: ['**/__tests__/**'],
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...boundaryZones] }],
    },
  },
]);
