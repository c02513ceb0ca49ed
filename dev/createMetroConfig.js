const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

/** Returns Expo's defaults for a dev entry, watching the whole repository so that src/ reloads. */
function createMetroConfig(projectRoot) {
  return { ...getDefaultConfig(projectRoot), watchFolders: [path.resolve(__dirname, '..')] };
}

module.exports = { createMetroConfig };
