const { readdirSync, readFileSync } = require('node:fs');
const { join } = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const buildSettings = readdirSync(__dirname)
  .filter(name => name.startsWith('.env'))
  .map(name => name + readFileSync(join(__dirname, name), 'utf8'));

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Settings are compiled into App.tsx, which Metro would otherwise take from its cache.
  cacheVersion: buildSettings.join(),
});
