const path = require('node:path');

const expoPreset = require('jest-expo/jest-preset');

// Expected dates and times in tests are in this zone.
process.env.TZ ??= 'America/Toronto';

/** Packages whose React Native entry point is an ES module or untranspiled source. */
const TRANSFORMED_PACKAGE_PREFIXES = [
  '@?expo',
  '@?firebase',
  '@?react-native',
  '@material',
  '@react-navigation',
  '@reduxjs/toolkit',
  '@sentry',
  '@shopify/flash-list',
  'color',
  'immer',
  'react-redux',
  'standard-navigation',
];

const EMULATOR_TEST_GLOBS = ['**/tests/{emulator,rules}/**/*', '**/*.emulator'];

function getEmulatorTestGlobs(extension) {
  return EMULATOR_TEST_GLOBS.map((glob) => `${glob}.test.${extension}`);
}

function getOfflineTestGlobs(extension) {
  return [`**/*.test.${extension}`, ...getEmulatorTestGlobs(extension).map((glob) => `!${glob}`)];
}

function resolvePackageFile(packageName, file) {
  return path.join(path.dirname(require.resolve(`${packageName}/package.json`)), file);
}

const baseProject = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  modulePathIgnorePatterns: ['<rootDir>/(dist|functions/lib|\\.firebase)/'],
};

const nodeProject = {
  ...baseProject,
  testEnvironment: 'node',
  transformIgnorePatterns: ['/node_modules/(?!expo/virtual/)'],
};

const reactNativeProject = {
  ...baseProject,
  preset: 'jest-expo',
  transform: { '\\.mjs$': expoPreset.transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGE_PREFIXES.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/setupNativeModules.js'],
};

/** The phone's build of Auth, which persists the session, and the Node build of Firestore. */
const emulatorModuleNameMapper = {
  ...baseProject.moduleNameMapper,
  '^@firebase/auth$': resolvePackageFile('@firebase/auth', 'dist/rn/index.js'),
  '^@firebase/firestore$': resolvePackageFile('@firebase/firestore', 'dist/index.node.cjs.js'),
};

module.exports = {
  testTimeout: 240_000,
  projects: [
    {
      ...nodeProject,
      displayName: 'unit',
      testMatch: getOfflineTestGlobs('ts'),
    },
    {
      ...reactNativeProject,
      displayName: 'app',
      testMatch: getOfflineTestGlobs('tsx'),
      fakeTimers: { enableGlobally: true, doNotFake: ['nextTick', 'queueMicrotask'] },
    },
    {
      ...nodeProject,
      displayName: 'emulator',
      testMatch: getEmulatorTestGlobs('ts'),
      moduleNameMapper: emulatorModuleNameMapper,
      setupFiles: ['<rootDir>/tests/support/setupEmulatorEnvironment.js'],
      // Firestore reads this global once for each byte of a PDF, which is slow in Jest's sandbox.
      sandboxInjectedGlobals: ['String'],
    },
    {
      ...reactNativeProject,
      displayName: 'emulator',
      testMatch: getEmulatorTestGlobs('tsx'),
      moduleNameMapper: emulatorModuleNameMapper,
      testEnvironment: '<rootDir>/tests/support/networkEnvironment.js',
      setupFilesAfterEnv: [
        ...reactNativeProject.setupFilesAfterEnv,
        '<rootDir>/tests/support/setupEmulatorEnvironment.js',
      ],
    },
  ],
};
