const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const path = require('node:path');

const defaults = getDefaultConfig(__dirname);
const root = path.resolve(__dirname, '../..');
const localFolder = path.join(root, '.local', path.sep).replace(/\W/g, '\\$&');

module.exports = mergeConfig(defaults, {
  // The workspace's packages, and the node_modules that npm hoists, lie above the app.
  watchFolders: [root],
  // Dev data and test backends come and go in .local.
  resolver: { blockList: [defaults.resolver.blockList, new RegExp(`^${localFolder}`)].flat() },
});
