const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const path = require('node:path');

// The workspace's packages, and the node_modules that npm hoists, lie above the app.
module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: [path.resolve(__dirname, '../..')],
});
