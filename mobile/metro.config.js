const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // The repository root contains the hoisted node_modules and the contracts workspace.
  watchFolders: [path.resolve(__dirname, '..')],
});
