const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** Builds the Metro configuration of the entry point in `projectRoot`. */
module.exports = function createMetroConfig(projectRoot) {
  return withNativeWind(getDefaultConfig(projectRoot), {
    input: path.join(__dirname, 'global.css'),
    // The native default is 14, which would shrink every text size in tokens.ts.
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
