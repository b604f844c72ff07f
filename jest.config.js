const { compilerOptions } = require('./jsconfig.json');

const moduleNameMapper = Object.fromEntries(
  Object.entries(compilerOptions.paths).map(([alias, [target]]) => [
    `^${alias.replace('*', '(.*)')}$`,
    target.replace('.', '<rootDir>').replace('*', '$1'),
  ]),
);

const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@shopify',
  '@noble',
  '@formatjs',
  '@material',
  'standard-navigation',
  'color',
];

const commonOptions = {
  roots: ['<rootDir>/tests', '<rootDir>/src', '<rootDir>/dev'],
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
  moduleNameMapper,
};

const NATIVE_ADAPTER_TESTS = '<rootDir>/tests/services/native/**/*.test.js';

function createPhoneProject(platform, testMatch) {
  return {
    ...commonOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    testEnvironment: '<rootDir>/tests/support/SkiaEnvironment.js',
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: [
      '@shopify/react-native-skia/jestSetup.js',
      '<rootDir>/tests/support/setupPhoneTests.js',
    ],
  };
}

module.exports = {
  // The first render of a cold run includes the Babel transform of React Native.
  testTimeout: 240_000,
  workerIdleMemoryLimit: '2GB',
  projects: [
    {
      ...commonOptions,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/tests/**/*.test.js'],
      testPathIgnorePatterns: ['<rootDir>/tests/services/native/'],
    },
    createPhoneProject('ios', [
      '<rootDir>/tests/**/*.test.jsx',
      '!**/*.android.test.jsx',
      NATIVE_ADAPTER_TESTS,
    ]),
    createPhoneProject('android', [
      '<rootDir>/tests/acceptance/*.test.jsx',
      '<rootDir>/tests/**/*.android.test.jsx',
      NATIVE_ADAPTER_TESTS,
    ]),
  ],
};
