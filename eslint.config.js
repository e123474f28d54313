const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const TEST_FILES = ['**/__tests__/**', 'test/**'];

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'android/', 'ios/', 'server/', 'src/api/schema.d.ts']),
  expoConfig,
  {
    rules: {
      'import/order': ['error', { alphabetize: { order: 'asc' }, 'newlines-between': 'always' }],
    },
  },
  {
    files: ['index.js', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: './src/api', from: ['./src/hooks', './src/stores', './src/screens'] },
            { target: ['./src/hooks', './src/stores', './src/offline'], from: './src/screens' },
            { target: ['./src/api', './src/stores'], from: './src/offline' },
            { target: ['./src/offline', './src/stores'], from: './src/hooks' },
            { target: './src/components', from: './src/screens' },
          ],
        },
      ],
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['**/dev/**', '**/test/**', '**/__tests__/**'],
              message: 'Production code must not import development or test code.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/map/page/**'],
    languageOptions: { globals: { ...globals.browser, maplibregl: 'readonly' } },
  },
  { files: TEST_FILES, languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  { files: ['scripts/**', '**/*.config.js'], languageOptions: { globals: globals.node } },
]);
