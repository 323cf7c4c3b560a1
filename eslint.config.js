const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');

const DEV_CODE = { group: ['**/dev/**'], message: 'Only tests may import from dev/.' };
const FEATURES = { group: ['**/features/**'], message: 'Shared code must not import a feature.' };
const PRESENTATION = {
  group: ['**/presentation/**', '@/components/**'],
  message: 'Imports point from presentation to data to infrastructure.',
};
const DATA = { group: ['**/data/**', 'react', 'react-native'], message: 'Domain code is pure.' };

function restrictImports(files, patterns) {
  return {
    files,
    ignores: ['**/*.test.*'],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/generated', '**/.expo', '**/.venv', 'output']),
  expoConfig,
  prettierConfig,
  {
    rules: {
      // tsc and the test runners report these, and the rules parse every dependency.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      'no-nested-ternary': 'error',
      'max-lines': ['error', { max: 400 }],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  // Playwright requires a destructuring pattern as the first parameter of a fixture.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': 'off' } },
  restrictImports(['index.ts', 'src/**', 'editor/src/**'], [DEV_CODE]),
  restrictImports(['src/components/**'], [DEV_CODE, FEATURES]),
  restrictImports(['src/infrastructure/**'], [DEV_CODE, FEATURES, PRESENTATION]),
  restrictImports(['src/features/*/data/**'], [DEV_CODE, PRESENTATION]),
  restrictImports(['src/features/*/domain/**'], [DEV_CODE, PRESENTATION, DATA]),
]);
