const path = require('node:path');
const { getSentryExpoConfig } = require('@sentry/react-native/metro');

const REPOSITORY_ROOT = path.resolve(__dirname, '..');
const IGNORED_DIRECTORIES = ['server', 'e2e', 'dist', 'screenshots', 'test-results'];

/** Returns the Metro configuration of an Expo root: the repository root or dev/. */
function createMetroConfig(projectRoot) {
  const config = getSentryExpoConfig(projectRoot, { includeWebReplay: false });
  config.watchFolders = [REPOSITORY_ROOT];
  config.resolver.blockList = [
    ...config.resolver.blockList,
    ...IGNORED_DIRECTORIES.map(createDirectoryPattern),
  ];
  return config;
}

function createDirectoryPattern(directoryName) {
  const directoryPath = path.join(REPOSITORY_ROOT, directoryName) + path.sep;
  return new RegExp(`^${directoryPath.replace(/[^\w/]/g, '\\$&')}`);
}

module.exports = { createMetroConfig };
