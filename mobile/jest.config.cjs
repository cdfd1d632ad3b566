const { getAndroidPreset, getIOSPreset } = require('jest-expo/config');

const TRANSFORMED_PACKAGES = 'firebase|@firebase|@shopify|@formatjs|@sentry|uuid';

function createProject({ watchPlugins: _watchPlugins, ...preset }) {
  return {
    ...preset,
    rootDir: __dirname,
    testMatch: ['**/*.native.test.js'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${TRANSFORMED_PACKAGES}|`),
    ),
  };
}

module.exports = {
  testTimeout: 120_000,
  maxWorkers: 2,
  projects: [getIOSPreset(), getAndroidPreset()].map(createProject),
};
