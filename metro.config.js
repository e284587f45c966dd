const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const escapeStringRegexp = require('escape-string-regexp');

const UNWATCHED_DIRECTORIES = ['server', 'e2e'];

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    blockList: UNWATCHED_DIRECTORIES.map(
      directory => new RegExp(`^${escapeStringRegexp(path.join(__dirname, directory, path.sep))}`),
    ),
  },
});
