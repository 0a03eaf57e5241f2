const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const productionConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts = productionConfig.resolver.assetExts;
// Metro ignores files outside the project root unless they are watched.
config.watchFolders = [path.resolve(__dirname, '..')];

module.exports = config;
