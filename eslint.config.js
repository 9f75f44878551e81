const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['tests/**', '**/*.test.{ts,tsx}'];

/** From the lowest layer to the highest. A layer imports only from its own or a lower one. */
const LAYERS = [
  ['domain'],
  ['config'],
  ['services'],
  ['store'],
  ['components', 'hooks'],
  ['screens'],
];

const layerZones = LAYERS.slice(0, -1).map((directories, index) => ({
  target: directories.map((directory) => `src/${directory}`),
  from: LAYERS.slice(index + 1).flatMap((layer) => layer.map((directory) => `src/${directory}`)),
  message: 'Imports run one way: screens > components, hooks > store > services > domain.',
}));

const externalModules = {
  group: [
    'firebase',
    '@firebase',
    '@sentry',
    '@react-native-async-storage',
    '@react-native-community/netinfo',
    'react-native-document-scanner-plugin',
    'expo-*',
    '!expo-font',
    '!expo-image',
    '!expo-linear-gradient',
    '!expo-status-bar',
  ],
  message: 'Only src/services imports Firebase and device modules.',
};

const frameworkModules = {
  group: ['react', 'react-*', '@react-*', 'redux*', '@reduxjs', 'expo', 'expo-*', '@expo*'],
  message: 'src/domain is plain TypeScript.',
};

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '.firebase', 'android', 'ios', 'functions/lib']),
  expoConfig,
  {
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // These rules parse every imported package to repeat checks that tsc makes.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      // `LocalDate | DateTime` documents a parameter, although both are aliases of `string`.
      '@typescript-eslint/no-duplicate-type-constituents': 'off',
      // `async` without `await` turns a throw into the rejection that an interface promises.
      '@typescript-eslint/require-await': 'off',
      // Services and slices are objects of closures, which do not use `this`.
      '@typescript-eslint/unbound-method': 'off',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['src/**', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            ...layerZones,
            { target: ['src', 'index.ts'], from: ['dev', 'tests', 'scripts', 'benchmarks'] },
          ],
        },
      ],
      'no-restricted-globals': ['error', '__DEV__'],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/services/**', ...TEST_FILES],
    rules: { 'no-restricted-imports': ['error', { patterns: [externalModules] }] },
  },
  {
    files: ['src/domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [externalModules, frameworkModules] }],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } },
  },
]);
