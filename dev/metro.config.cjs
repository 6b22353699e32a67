const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The app's source and node_modules are in the parent directory.
config.watchFolders = [path.dirname(__dirname)];
config.resolver.blockList = [config.resolver.blockList, /[\\/]dev[\\/]\.(cache|data)[\\/]/].flat();

module.exports = config;
