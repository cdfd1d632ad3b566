const { getDefaultConfig } = require('expo/metro-config');

/** Expo's configuration with inline requires, which defer the named imports inside libraries. See babel.config.cjs. */
module.exports = function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
