const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const TESTS = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];

function forbidImports(files, regex, message) {
  return { files, ignores: TESTS, rules: { 'no-restricted-imports': ['error', { patterns: [{ regex, message }] }] } };
}

const ONE_WAY = 'Imports point one way: app → features → services → engine.';

module.exports = defineConfig([
  { ignores: ['dist/', 'build/', 'cli/build/', 'public/', 'ios/', 'android/', '.expo/', 'test-results/'] },
  expoConfig,
  {
    // tsc checks these, and far faster.
    rules: {
      '@typescript-eslint/no-redeclare': 'off',
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      'max-lines': ['error', { max: 300, skipBlankLines: true, skipComments: true }],
    },
  },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  { files: TESTS, languageOptions: { globals: globals.jest } },
  forbidImports(['features/**'], '(^@|\\.\\.)/app/', ONE_WAY),
  forbidImports(['{components,hooks,store}/**'], '(^@|\\.\\.)/(app|features)/', ONE_WAY),
  forbidImports(['{services,utils,constants}/**'], '(^@|\\.\\.)/(app|features|components|hooks|store)/', ONE_WAY),
  forbidImports(['engine/src/**'], '^(@/|node:|react|expo|@embroidery/)', 'The engine is plain TypeScript.'),
  forbidImports(['{cli,server}/**'], '^(@/|react|expo)', 'The command and the server do not use the app.'),
]);
