const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

// A layer imports only from the layers after it.
const APP_LAYERS = [
  'App.js',
  'navigation',
  'screens',
  'components',
  'hooks',
  'contexts',
  'services',
  'utils',
  'constants',
  'config',
];
const APP_PATHS = ['index.js', 'adapters', ...APP_LAYERS];

const getGlob = (path) => (path.endsWith('.js') ? path : `${path}/**`);

const IMPORT_ZONES = [
  ...APP_LAYERS.map((layer, index) => ({
    target: layer,
    from: ['index.js', 'adapters', ...APP_LAYERS.slice(0, index)],
    message: 'Imports run down APP_LAYERS, and only the entry points import adapters/.',
  })),
  {
    target: [...APP_PATHS, 'functions'],
    from: ['dev', 'test', 'scripts', 'benchmarks'],
    message: 'Production code must work with the development tooling deleted.',
  },
  {
    target: [...APP_PATHS, 'functions/domain'],
    from: 'functions',
    except: ['domain'],
    message: 'Only functions/domain/ runs in the app.',
  },
  { target: 'functions', from: APP_PATHS, message: 'functions/ is deployed alone.' },
];

const SERVER_IMPORTS = {
  regex: '^(node:|firebase-admin|firebase-functions|temporal-polyfill)',
  message: 'This module runs on the server only.',
};
const BARREL_IMPORTS = {
  regex: '^(date-fns|@expo/vector-icons)$',
  message: 'Import the single function or icon set, because Metro bundles the whole index.',
};
const FIREBASE_IMPORTS = {
  regex: '^firebase(/|$)',
  message: 'Only services/ and the entry points import firebase/*.',
};
const REACT_IMPORTS = { regex: '^react(-native)?$', message: 'services/ holds no React code.' };

function restrictImports(...patterns) {
  return {
    'no-restricted-imports': ['error', { patterns: [SERVER_IMPORTS, BARREL_IMPORTS, ...patterns] }],
  };
}

const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'crypto', property: 'randomUUID' },
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'android/', 'ios/', 'test-results/']),
  expoConfig,
  {
    languageOptions: { ecmaVersion: 'latest' },
    rules: {
      'import/named': 'error',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'error',
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
    },
  },
  {
    files: [...APP_PATHS, 'functions/domain'].map(getGlob),
    rules: {
      ...restrictImports(FIREBASE_IMPORTS),
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
      // Without a type checker, browser globals such as `name` would hide an undefined variable.
      'no-restricted-globals': [
        'error',
        ...['__DEV__', 'document', 'event', 'history', 'length', 'location', 'name', 'open'],
        ...['close', 'origin', 'parent', 'screen', 'status', 'top', 'window'],
      ],
    },
  },
  { files: ['index.js'], rules: restrictImports() },
  { files: ['services/**'], rules: restrictImports(REACT_IMPORTS) },
  {
    files: ['**/*.mjs', '**/*.config.js', 'functions/**', 'scripts/**', 'test/**'],
    languageOptions: { globals: globals.node },
    rules: { 'expo/no-dynamic-env-var': 'off', 'expo/no-env-var-destructuring': 'off' },
  },
  {
    files: ['test/**'],
    ignores: ['test/e2e/**'],
    languageOptions: { globals: globals.jest },
    // jest.mock factories cannot use imports.
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
]);
