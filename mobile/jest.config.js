// Makes `@env` independent of the developer's own env files.
process.env.ENVFILE = '.env.example';

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch: ['**/*.test.{ts,tsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup', './test/setup.js'],
  transform: {
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [
    'node_modules/(?!@?react-native|@react-navigation/|@shopify/flash-list/|standard-navigation/)',
  ],
  clearMocks: true,
  // With an empty cache, the first render in a file waits for Babel to transform React Native.
  testTimeout: 60_000,
};
