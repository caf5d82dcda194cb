const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The shared domain rules must resolve their packages from the app, or they are bundled twice.
config.resolver.blockList = [...config.resolver.blockList, /[\\/]server[\\/]node_modules[\\/]/];

module.exports = config;
