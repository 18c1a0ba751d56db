const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Not the repository root, which also holds the server's environment and data.
config.watchFolders = ['src', 'test', 'assets', 'node_modules'].map((name) =>
  path.resolve(__dirname, '..', name),
);
// expo-sqlite runs as WebAssembly in the browser.
config.resolver.assetExts.push('wasm');

module.exports = config;
