const reactNativeConfig = require('@react-native/eslint-config/flat');
const importPlugin = require('eslint-plugin-import');
const globals = require('globals');

// A directory of src/ imports only from its own row and the rows below it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components', 'store'],
  ['services'],
  ['utils', 'theme', 'i18n', 'config', 'assets'],
];

const NATIVE_ONLY_PACKAGES = [
  '@dr.pogodin/react-native-fs',
  '@notifee/react-native',
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  '@react-native-picker/picker',
  'expo',
  'expo-*',
  'react-native-config',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-localize',
  'react-native-permissions',
  'react-native-share',
];

const TEST_FILES = [
  '**/*.test.js',
  'dev/testing/**',
  'jest.setup.js',
  'dev/clearTimersAfterTests.js',
];
const COLOR_PATTERN = '/^(#[0-9a-f]{3,8}$|rgba?\\(|hsla?\\()/i';

function listPaths(directories) {
  return directories.map(directory => `./src/${directory}`);
}

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: listPaths(layer),
  from: listPaths(LAYERS.slice(0, index + 1).flat()),
  message: 'Imports run from navigation down to utils, never upwards.',
}));

module.exports = [
  {
    ignores: [
      '.cache/',
      'android/',
      'build/',
      'coverage/',
      'ios/',
      'server/',
      'src/services/api/generated*',
    ],
  },
  ...reactNativeConfig,
  {
    languageOptions: {globals: globals.es2022},
    plugins: {import: importPlugin},
    settings: {'import/ignore': ['node_modules', '\\.(json|ttf|png)$']},
    rules: {
      // The app has no Flow types, and these two rules call an API that ESLint 9 removed.
      'ft-flow/define-flow-type': 'off',
      'ft-flow/use-flow-type': 'off',
      // The preview's bundler turns a missing export into undefined instead of failing.
      'import/named': 'error',
      'import/default': 'error',
      'import/no-duplicates': 'error',
      'import/no-unresolved': ['error', {ignore: ['^[^.]']}],
      'no-unused-vars': ['error', {args: 'none', ignoreRestSiblings: true}],
      'react/no-unstable-nested-components': ['error', {allowAsProps: true}],
    },
  },
  {
    files: ['src/**/*.js', 'index.js'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            {
              target: ['./src', './index.js'],
              from: ['./dev', './e2e', './scripts'],
              message: 'The release must build without development code.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/**/*.js'],
    ignores: ['src/services/device/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: NATIVE_ONLY_PACKAGES,
              message: 'Use an adapter from src/services/device.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/screens/**/*.js', 'src/navigation/**/*.js'],
    ignores: TEST_FILES,
    rules: {
      'react-native/no-color-literals': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector: `Literal[value=${COLOR_PATTERN}]`,
          message: 'Take colors from the theme.',
        },
        {
          selector:
            'Property[key.name=/^font(Family|Size|Weight)$/] > Literal.value',
          message: 'Take fonts from the theme.',
        },
      ],
    },
  },
  {files: TEST_FILES, languageOptions: {globals: globals.jest}},
  {
    files: ['dev/**', 'e2e/**', 'scripts/**', '*.config.{js,mjs}'],
    languageOptions: {globals: {...globals.node, ...globals.browser}},
  },
  {
    // Playwright passes fixtures a callback named `use`, which is no React hook.
    files: ['e2e/**'],
    rules: {'react-hooks/rules-of-hooks': 'off'},
  },
];
