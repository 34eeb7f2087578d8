// Lets Metro resolve the shared package and the hoisted node_modules.

const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: [
    path.resolve(__dirname, '../../node_modules'),
    path.resolve(__dirname, '../shared'),
  ],
  // Babel inlines this variable, and Metro's cache key omits the environment.
  cacheVersion: `api-url:${process.env.HEREABOUTS_API_URL}`,
});
