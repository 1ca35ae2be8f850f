const { getDefaultConfig } = require('expo/metro-config');

/**
 * Returns the Metro configuration of the Expo project in `projectRoot`. With `inlineRequires`, a module is evaluated
 * when one of its exports is first read, so the app starts without evaluating the screens and libraries it is not showing.
 */
exports.createMetroConfig = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
