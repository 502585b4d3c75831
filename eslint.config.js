const reactNativeConfig = require('@react-native/eslint-config/flat');

const APP_FILES = ['index.ts', 'App.tsx', 'src/**'];

/** Forbids `files` from importing the named top-level directories or packages. */
function restrictImports(files, directories, packages) {
  const message =
    'The app and the server share code only through @stampwell/domain, and product code never imports dev/, test/ or bench/.';
  const patterns = [
    {regex: `^(\\.\\.?/)+(${directories.join('|')})/`, message},
    {group: packages, message},
  ];
  return {files, rules: {'no-restricted-imports': ['error', {patterns}]}};
}

const TOOLING_DIRECTORIES = ['dev', 'test', 'bench'];

module.exports = [
  {
    ignores: [
      '**/dist/',
      '**/.expo/',
      '.cache/',
      'test-results/',
      'playwright-report/',
    ],
  },
  ...reactNativeConfig,
  {
    files: ['**/*.js'],
    languageOptions: {parserOptions: {requireConfigFile: false}},
    rules: {'ft-flow/define-flow-type': 'off', 'ft-flow/use-flow-type': 'off'},
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      // `void promise` marks a promise that is deliberately not awaited.
      'no-void': 'off',
    },
  },
  {
    files: [...APP_FILES, 'domain/**', 'server/**'],
    rules: {'no-console': 'error'},
  },
  {
    // These directories render HTML, where a style attribute is not a StyleSheet.
    files: ['server/**', 'dev/**'],
    rules: {'react-native/no-inline-styles': 'off'},
  },
  {
    files: ['server/src/site/assets/scripts/*.js'],
    languageOptions: {globals: {DOMParser: 'readonly', location: 'readonly'}},
  },
  restrictImports(
    APP_FILES,
    [...TOOLING_DIRECTORIES, 'server', 'domain'],
    ['@stampwell/server'],
  ),
  restrictImports(
    ['server/**'],
    [...TOOLING_DIRECTORIES, 'src', 'domain'],
    ['react-native*', 'expo', 'expo-*'],
  ),
  restrictImports(
    ['domain/**'],
    [...TOOLING_DIRECTORIES, 'src', 'server'],
    ['@stampwell/server', 'react*', 'expo', 'expo-*', 'node:*'],
  ),
];
