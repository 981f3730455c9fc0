const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const IGNORED_DIRECTORIES = ['build', 'screenshots', 'server', 'test-results'];

// The pattern is absolute, because packages have directories with the same names.
function createDirectoryPattern(directory) {
  const escapedPath = path
    .join(__dirname, directory)
    .replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
  return new RegExp(`^${escapedPath}(/|$)`);
}

const defaultConfig = getDefaultConfig(__dirname);

/** @type {import('@react-native/metro-config').MetroConfig} */
const config = {
  // Babel inlines API_BASE_URL, and Metro's cache key omits the environment.
  cacheVersion: `API_BASE_URL=${process.env.API_BASE_URL}`,
  resolver: {
    blockList: IGNORED_DIRECTORIES.map(createDirectoryPattern).concat(
      defaultConfig.resolver.blockList,
    ),
  },
};

module.exports = mergeConfig(defaultConfig, config);
