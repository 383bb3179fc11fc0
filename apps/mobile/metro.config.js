const { getDefaultConfig } = require('expo/metro-config');

// The working directory selects the entry: this directory for production, `dev/` for development.
const config = getDefaultConfig(process.cwd());
config.resolver.assetExts.push('wasm');

module.exports = config;
