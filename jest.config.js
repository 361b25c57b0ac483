const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const ES_MODULE_PACKAGES = '@shopify|@gorhom|@noble|@scure|@hugeicons|uuid';
const [packagePattern, ...otherPatterns] = transformIgnorePatterns;

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/test', '<rootDir>/src', '<rootDir>/dev'],
  testMatch: ['<rootDir>/test/**/*.test.js'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup.js', '<rootDir>/test/support/mockLibraries.js'],
  transformIgnorePatterns: [packagePattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES}|`), ...otherPatterns],
  // The first screen test of a run also pays for compiling React Native.
  testTimeout: 120_000,
};
