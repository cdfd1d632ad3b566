import js from '@eslint/js';
import importX from 'eslint-plugin-import-x';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const TEST_FILES = ['**/*.test.js', '**/testing/**'];

/** From top to bottom: a layer imports only those below it. */
const MOBILE_LAYERS = [
  ['navigation'],
  ['screens'],
  ['components', 'context', 'hooks'],
  ['tasks'],
  ['store'],
  ['sync'],
  ['api'],
];
const getMobilePaths = (directories) => directories.map((directory) => `mobile/src/${directory}`);

const IMPORT_ZONES = [
  { target: ['mobile', 'backend', 'common'], from: ['dev', 'e2e', 'benchmarks'] },
  { target: 'common', from: ['mobile', 'backend'] },
  { target: 'backend', from: 'mobile' },
  { target: 'mobile', from: 'backend' },
  ...MOBILE_LAYERS.slice(1).map((layer, index) => ({
    target: getMobilePaths(layer),
    from: getMobilePaths(MOBILE_LAYERS.slice(0, index + 1).flat()),
  })),
  {
    target: getMobilePaths(MOBILE_LAYERS.slice(0, 4).flat()),
    from: getMobilePaths(['sync', 'api']),
    message: 'Use an action in store/.',
  },
  {
    target: ['mobile/App.js', ...getMobilePaths([...MOBILE_LAYERS.flat(), 'i18n', 'portableServices', 'runtime.js'])],
    from: getMobilePaths(['services', 'widgets']),
    message: 'Only mobile/index.js imports native adapters; use the services object.',
  },
];

const NATIVE_ONLY_IMPORTS = {
  group: [
    '@expo/ui',
    '@react-native-community/datetimepicker',
    '@sentry/*',
    'expo-background-task',
    'expo-calendar',
    'expo-file-system',
    'expo-location',
    'expo-notifications',
    'expo-sharing',
    'expo-task-manager',
    'expo-text-extractor',
    'expo-widgets',
    'react-native-android-widget',
    'react-native-maps',
  ],
  message: 'This library has no web build: import it in mobile/src/services/ or mobile/src/widgets/.',
};
const FIREBASE_IMPORTS = { group: ['firebase/*'], message: 'Every Firebase call belongs in mobile/src/api/.' };

const HERMES_MESSAGE = 'Hermes lacks this API, or implements only part of it.';
const MISSING_HERMES_APIS = [
  ...['toSorted', 'toReversed', 'toSpliced'].map((property) => ({ property })),
  ...[
    'Locale',
    'DateTimeFormat',
    'RelativeTimeFormat',
    'PluralRules',
    'ListFormat',
    'Segmenter',
    'DisplayNames',
    'supportedValuesOf',
  ].map((property) => ({ object: 'Intl', property })),
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
].map((api) => ({ ...api, message: HERMES_MESSAGE }));

const COLOR_PATTERN = '/^(#[0-9a-f]{3,8}$|(rgb|hsl)a?\\(|(white|black)$)/i';

export default [
  { ignores: ['**/dist/', '**/.expo/', 'dev/public/', 'mobile/android/', 'mobile/ios/', 'test-results/'] },
  js.configs.recommended,
  {
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
    plugins: { 'import-x': importX },
    settings: { 'import-x/ignore': ['node_modules'] },
    rules: {
      eqeqeq: 'error',
      'prefer-const': 'error',
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'import-x/named': 'error',
      'import-x/default': 'error',
      'import-x/no-duplicates': 'error',
      'import-x/no-extraneous-dependencies': ['error', { whitelist: ['expo-modules-core'] }],
      'import-x/no-unresolved': ['error', { ignore: ['^[^.]'] }],
    },
  },
  {
    files: ['mobile/**/*.js', 'dev/index.js', 'dev/standIns/**', 'e2e/native/**', 'benchmarks/**'],
    plugins: { react, 'react-hooks': reactHooks },
    settings: { react: { version: '19.2' } },
    rules: {
      ...react.configs.flat.recommended.rules,
      ...react.configs.flat['jsx-runtime'].rules,
      'react/prop-types': 'off',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['mobile/**', 'common/**'],
    languageOptions: {
      globals: {
        ...globals['shared-node-browser'],
        requestAnimationFrame: false,
        cancelAnimationFrame: false,
        requestIdleCallback: false,
        cancelIdleCallback: false,
      },
    },
  },
  {
    files: ['*.js', '**/*.cjs', '{backend,dev,e2e,benchmarks}/**', 'mobile/app.config.js', ...TEST_FILES],
    languageOptions: { globals: globals.node },
  },
  { files: ['dev/standIns/**', 'e2e/**', 'benchmarks/**'], languageOptions: { globals: globals.browser } },
  {
    files: ['**/*.native.test.js', 'mobile/**/testing/**', 'e2e/native/**'],
    languageOptions: { globals: globals.jest },
  },
  {
    files: ['{mobile,backend,common}/**'],
    ignores: TEST_FILES,
    rules: { 'import-x/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones: IMPORT_ZONES }] },
  },
  {
    files: ['{mobile,common}/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': ['error', ...MISSING_HERMES_APIS],
      'no-restricted-globals': [
        'error',
        { name: 'crypto', message: HERMES_MESSAGE },
        { name: '__DEV__', message: 'The entry point hands in whatever differs in development.' },
      ],
    },
  },
  {
    files: ['mobile/App.js', 'mobile/src/**'],
    ignores: ['mobile/src/theme/**', ...TEST_FILES],
    rules: {
      'react/jsx-no-literals': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector: `Literal[value=${COLOR_PATTERN}], TemplateElement[value.raw=${COLOR_PATTERN}]`,
          message: 'Colors belong in mobile/src/theme/.',
        },
      ],
    },
  },
  {
    files: ['mobile/App.js', 'mobile/src/**'],
    ignores: ['mobile/src/{api,services,widgets}/**', ...TEST_FILES],
    rules: { 'no-restricted-imports': ['error', { patterns: [NATIVE_ONLY_IMPORTS, FIREBASE_IMPORTS] }] },
  },
  { files: ['mobile/src/api/**'], rules: { 'no-restricted-imports': ['error', { patterns: [NATIVE_ONLY_IMPORTS] }] } },
];
