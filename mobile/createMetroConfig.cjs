const { getDefaultConfig } = require('expo/metro-config');

/**
 * Expo's configuration with inline requires: a module is evaluated at its first use, so start-up evaluates no screen
 * or library that Space home does not need. An import without bindings still runs in order.
 */
module.exports = function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
