const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');
const hermesRules = require('./dev/eslint/hermesRules');

const DEV_IMPORTS = { group: ['**/dev/**'], message: 'Shipped code must not import from dev/.' };
const DEVICE_IMPORTS = {
  group: [
    '**/device/*',
    'expo-*',
    '!expo-font',
    '!expo-status-bar',
    'react-native-maps',
    'react-native-simple-toast',
    '@react-native-async-storage/*',
    '@react-native-community/*',
  ],
  message: 'Only src/device/ imports device modules. Use the injected device object.',
};
const REACT_IMPORTS = {
  regex: '^(react|react-native|@tanstack/react-query)$',
  message: 'This layer must run without the React tree.',
};

function forbidLayers(...layers) {
  return {
    regex: `^(\\.\\./)+(${layers.join('|')})(/|$)`,
    message: 'Imports go one way: screens → hooks → sync and services → domain.',
  };
}

function restrictImports(files, patterns) {
  return {
    files,
    ignores: ['**/*.test.js'],
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, ...patterns] }] },
  };
}

const VIEW_LAYERS = ['screens', 'navigation', 'components', 'hooks', 'context'];

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'dev/.data/', 'server/', 'test-results/', '**/*.d.ts']),
  expoConfig,
  {
    rules: {
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'no-nested-ternary': 'error',
      eqeqeq: 'error',
    },
  },
  {
    files: ['index.js', 'App.js', 'src/**'],
    ignores: ['**/*.test.js'],
    rules: hermesRules,
  },
  restrictImports(['index.js', 'src/device/**'], []),
  restrictImports(['App.js', 'src/**'], [DEVICE_IMPORTS]),
  restrictImports(['src/device/**'], [forbidLayers('sync', 'services', ...VIEW_LAYERS)]),
  restrictImports(
    ['src/screens/**', 'src/components/**'],
    [DEVICE_IMPORTS, forbidLayers('sync', 'services')],
  ),
  restrictImports(['src/hooks/**'], [DEVICE_IMPORTS, forbidLayers('screens', 'navigation')]),
  restrictImports(
    ['src/sync/**', 'src/services/**'],
    [DEVICE_IMPORTS, REACT_IMPORTS, forbidLayers(...VIEW_LAYERS)],
  ),
  restrictImports(
    ['src/domain/**'],
    [DEVICE_IMPORTS, REACT_IMPORTS, forbidLayers('sync', 'services', ...VIEW_LAYERS)],
  ),
  {
    files: ['**/*.test.js', 'dev/testing/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    files: [
      '*.config.js',
      'dev/*.config.js',
      'dev/faults/**',
      'dev/scripts/**',
      'dev/benchmarks/**',
      'e2e/**',
    ],
    languageOptions: { globals: globals.node },
    // Playwright names its fixture callback `use`, which this rule takes for React's hook.
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
]);
