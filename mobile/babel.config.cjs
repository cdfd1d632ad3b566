// The app's own imports are evaluated at their first use, so start-up evaluates no screen or library that Space home
// does not need. Metro's inline requires leave default and namespace imports eager. An import without bindings still
// runs in order.

/** babel-preset-expo lists these as having side effects. */
const EAGER_PACKAGE_NAMES = ['expo', 'expo-asset', 'expo-task-manager'];

/** Libraries and tests can depend on the side effects of their imports. */
const EAGER_FILE_PATTERN = /node_modules|e2e[\\/]native|\.test\.js$/;

const LAZY_IMPORT_OPTIONS = {
  disableImportExportTransform: false,
  lazyImports: (specifier) => !EAGER_PACKAGE_NAMES.includes(specifier),
};

module.exports = {
  presets: ['babel-preset-expo'],
  overrides: [
    {
      // Metro also loads this file without a filePath, for which a bare pattern would throw.
      exclude: (filePath = '') => EAGER_FILE_PATTERN.test(filePath),
      presets: [['babel-preset-expo', LAZY_IMPORT_OPTIONS]],
    },
  ],
};
