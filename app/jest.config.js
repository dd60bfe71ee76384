const preset = require('jest-expo/jest-preset');

const [untransformed, ...otherIgnored] = preset.transformIgnorePatterns;

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/src'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['<rootDir>/src/testing/setup.ts'],
  testTimeout: 60_000,
  maxWorkers: 2,
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    // Its React Native build needs XMLHttpRequest, which Node lacks.
    '^axios$': require.resolve('axios/dist/node/axios.cjs'),
  },
  transformIgnorePatterns: [
    untransformed.replace('(?!(', '(?!(@noble|@shopify/flash-list|'),
    ...otherIgnored,
  ],
};
