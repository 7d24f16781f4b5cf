const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const SOURCE_DIRECTORY = './apps/mobile/src';
const VIEW_LAYERS = ['screens', 'navigation', 'components'];

const resolveLayers = (layers) => layers.map((layer) => `${SOURCE_DIRECTORY}/${layer}`);

const forbidLayerImports = (targets, sources) => ({
  target: resolveLayers(targets),
  from: resolveLayers(sources),
  message: 'Imports run one way: screens, components, hooks, services, domain.',
});

const DEV_PACKAGE = { group: ['@upcurl/dev', '@upcurl/dev/*'], message: 'A release has no dev/.' };
const FIREBASE_PACKAGES = {
  regex: '^(firebase(/|$)|@firebase/)',
  message: 'Only services and config import Firebase.',
};
const PLATFORM_PACKAGES = {
  regex: '^(react|expo|@expo|@react-|@tanstack|@tamagui|idb-keyval)',
  message: 'Domain modules are pure: no React, platform or storage imports.',
};
const BARREL_PACKAGES = [
  'lodash',
  'date-fns',
  'lucide-react-native',
  '@expo-google-fonts/inter',
].map((name) => ({
  name,
  message: 'Import the single module, because Metro bundles the whole index.',
}));

const restrictImports = (...patterns) => ({
  'no-restricted-imports': [
    'error',
    { paths: BARREL_PACKAGES, patterns: [DEV_PACKAGE, ...patterns] },
  ],
});

module.exports = defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '**/.cache/',
    '{apps/mobile,dev}/{ios,android}/',
    'test-results/',
    'playwright-report/',
  ]),
  expoConfig,
  {
    languageOptions: { ecmaVersion: 'latest' },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      eqeqeq: ['error', 'smart'],
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'no-var': 'error',
      'prefer-const': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            { target: ['./apps', './functions/src'], from: './dev', message: DEV_PACKAGE.message },
            { target: './functions/src', from: './apps', message: 'functions/ deploys alone.' },
            forbidLayerImports(
              ['domain'],
              [...VIEW_LAYERS, 'hooks', 'contexts', 'services', 'config', 'pose', 'widgets'],
            ),
            forbidLayerImports(['services'], [...VIEW_LAYERS, 'hooks', 'contexts']),
            forbidLayerImports(['hooks'], VIEW_LAYERS),
            forbidLayerImports(['components'], ['screens', 'navigation']),
            forbidLayerImports(VIEW_LAYERS, ['services']),
          ],
        },
      ],
    },
  },
  {
    files: ['apps/mobile/src/**'],
    rules: { 'no-console': 'error', ...restrictImports(FIREBASE_PACKAGES) },
  },
  { files: ['apps/mobile/src/{services,config}/**'], rules: restrictImports() },
  {
    files: ['apps/mobile/src/domain/**'],
    rules: restrictImports(FIREBASE_PACKAGES, PLATFORM_PACKAGES),
  },
  {
    files: ['apps/mobile/src/utils/logger.js'],
    rules: { 'no-console': ['error', { allow: ['error'] }] },
  },
  {
    files: ['**/*.mjs', '**/*.config.js', '**/*.test.js', '{functions,scripts,tests,bench}/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['**/*.native.test.js', 'apps/mobile/tests/**', 'tests/native/**'],
    languageOptions: { globals: globals.jest },
  },
]);
