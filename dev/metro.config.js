const path = require('node:path');
const { getConfig } = require('expo/config');
const { getDefaultConfig } = require('expo/metro-config');

const appConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);

config.watchFolders = [path.resolve(__dirname, '..')];
config.resolver.blockList = appConfig.resolver.blockList;
// The web bundle inlines the app config, so a cached module would keep an earlier API port.
config.cacheVersion = `api-port-${getConfig(__dirname).exp.extra.apiPort}`;

module.exports = config;
