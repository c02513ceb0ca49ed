const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

module.exports = defineConfig([
  { ignores: ['build', '**/dist', '**/.expo', 'android', 'ios', 'server', '**/*.gen.ts'] },
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: { __dirname: 'readonly', Buffer: 'readonly' } },
  },
  {
    files: ['test/**/*.js'],
    languageOptions: { globals: { jest: 'readonly' } },
  },
  {
    files: ['index.ts', 'src/**'],
    rules: {
      'no-restricted-globals': ['error', { name: '__DEV__', message: 'Pass an adapter instead.' }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['./src', './index.ts'], from: ['./dev', './test', './e2e'] },
            { target: './src/domain', from: './src', except: ['./domain'] },
            {
              target: ['./src/components', './src/services', './src/stores', './src/hooks'],
              from: './src/screens',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/theme/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Take colours from src/theme.',
        },
        {
          selector: 'JSXText[value=/[A-Za-zÀ-ÿ]/]',
          message: 'Take user-facing text from src/i18n.',
        },
      ],
    },
  },
]);
