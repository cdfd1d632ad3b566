const { getAndroidPreset, getIOSPreset } = require('jest-expo/config');

const SCRIPT_PATTERN = '\\.[jt]sx?$';
const TRANSFORMED_PACKAGES = 'firebase|@firebase|@gorhom|@shopify|@formatjs|@sentry|uuid';

function createProject({ watchPlugins: _watchPlugins, ...preset }) {
  // Unlike the default preset, the platform presets name no Babel preset.
  const scriptTransform = ['babel-jest', { ...preset.transform[SCRIPT_PATTERN][1], presets: ['babel-preset-expo'] }];
  return {
    ...preset,
    rootDir: __dirname,
    testMatch: ['**/*.native.test.js'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    transform: { ...preset.transform, [SCRIPT_PATTERN]: scriptTransform, '\\.mjs$': scriptTransform },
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
