const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Metro sees only these beside app/, so dev/, test/ and server/ can't be
  // imported by mistake.
  watchFolders: ['../node_modules', '../domain'].map(folder =>
    path.resolve(__dirname, folder),
  ),
});
