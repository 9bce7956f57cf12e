// Makes `@env` independent of the developer's own env files.
process.env.ENVFILE = '.env.example';

const sharedConfig = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  setupFiles: ['react-native-gesture-handler/jestSetup', './test/setup.js'],
  transform: {
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [
    'node_modules/(?!@?react-native|@react-navigation/|@shopify/flash-list/|standard-navigation/)',
  ],
  clearMocks: true,
};

function createProject(platform, testPattern) {
  return {
    ...sharedConfig,
    displayName: platform,
    haste: {
      defaultPlatform: platform,
      platforms: ['android', 'ios', 'native'],
    },
    globals: { expectedPlatform: platform },
    testMatch: [testPattern],
  };
}

module.exports = {
  projects: [
    createProject('ios', '**/*.test.{ts,tsx}'),
    createProject('android', '**/releaseEntry.test.tsx'),
  ],
  maxWorkers: '100%',
  // With an empty cache, the first render in a file waits for Babel to transform React Native.
  testTimeout: 60_000,
};
