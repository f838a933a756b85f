const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

require('./scripts/buildMapPage')();

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines `.env`, and Metro's cache would outlive a change to it.
  cacheVersion: JSON.stringify(require('./scripts/readEnvFile')()),
});
