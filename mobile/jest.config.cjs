const { join } = require('node:path');
const { getAndroidPreset, getIOSPreset } = require('jest-expo/config');

const REACT_NATIVE_PACKAGES = '@gorhom|@shopify|@sentry';
const ES_MODULE_PACKAGES = 'firebase|@firebase|uuid';

function createProject({ watchPlugins: _watchPlugins, ...preset }) {
  return {
    ...preset,
    rootDir: __dirname,
    // A project's options are part of Jest's cache key. With both roots, the two suites share their transformed files.
    roots: [__dirname, join(__dirname, '../e2e/native')],
    testMatch: ['**/*.native.test.js'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    transform: {
      [`/node_modules/(${ES_MODULE_PACKAGES})/.+\\.m?js$`]: join(__dirname, 'jest.esmTransformer.cjs'),
      ...preset.transform,
    },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${REACT_NATIVE_PACKAGES}|${ES_MODULE_PACKAGES}|`),
    ),
  };
}

module.exports = {
  testTimeout: 120_000,
  maxWorkers: 2,
  projects: [getIOSPreset(), getAndroidPreset()].map(createProject),
};
