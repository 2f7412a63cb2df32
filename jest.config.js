const os = require('node:os');

// Packages that publish ES modules or untranspiled source, as prefixes of their names.
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  '@shopify/flash-list',
  'immer',
  'react-redux',
  'standard-navigation',
];

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    roots: ['<rootDir>/src', '<rootDir>/dev'],
    testMatch: ['<rootDir>/src/**/*.test.js', '<rootDir>/dev/**/*.test.js'],
    // The store notifies in a microtask, which must not wait for a fake clock to advance.
    fakeTimers: {doNotFake: ['queueMicrotask']},
    haste: {defaultPlatform: platform, platforms: ['android', 'ios', 'native']},
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: [
      '<rootDir>/dev/testing/disableAnimations.js',
      'react-native-gesture-handler/jestSetup.js',
      '@shopify/flash-list/jestSetup.js',
    ],
    setupFilesAfterEnv: [
      '<rootDir>/dev/testing/unmountAfterEach.js',
      '<rootDir>/jest.setup.js',
    ],
    transform: {
      '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
    },
    transformIgnorePatterns: [
      `node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    ],
  };
}

module.exports = {
  // The first render of a test file also loads most of React Native.
  testTimeout: 60_000,
  // Jest's default leaves one core idle, which halves its speed on two.
  maxWorkers: Math.min(os.availableParallelism(), 8),
  projects: [createPlatformProject('ios'), createPlatformProject('android')],
};
