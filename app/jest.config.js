const SCRIPTS = '\\.[jt]sx?$';

function project(platform, testMatch) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [untransformed, ...otherIgnored] = preset.transformIgnorePatterns;
  const [transformer, { caller }] = preset.transform[SCRIPTS];
  // Compiled as a phone build is, React Compiler included.
  const babel = (options) => [
    transformer,
    { presets: [['babel-preset-expo', options]], caller: { ...caller, supportsReactCompiler: true } },
  ];
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/src'],
    testMatch,
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['<rootDir>/src/testing/setup.ts'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      // Its React Native build needs XMLHttpRequest, which Node lacks.
      '^axios$': require.resolve('axios/dist/node/axios.cjs'),
    },
    transform: {
      // No worklet runs here, and compiling Reanimated's own is slow.
      '/react-native-reanimated/.+\\.[jt]sx?$': babel({ worklets: false, reanimated: false }),
      [SCRIPTS]: babel({}),
    },
    transformIgnorePatterns: [
      untransformed.replace('(?!(', '(?!(@noble|@shopify/flash-list|'),
      ...otherIgnored,
    ],
  };
}

module.exports = {
  // Tests that draw (.tsx) run on both platforms; the others do not depend on one.
  projects: [project('ios', ['**/*.test.ts?(x)']), project('android', ['**/*.test.tsx'])],
  testTimeout: 180_000,
  maxWorkers: 2,
};
