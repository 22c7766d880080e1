import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const mustNotImport = (files, ...folders) => ({
  files,
  ignores: ['**/test/**'],
  rules: {
    'no-restricted-imports': [
      'error',
      { patterns: [{ regex: `^(\\.\\./)+(${folders.join('|')})/` }] },
    ],
  },
});

export default defineConfig([
  globalIgnores(['web', 'app/dist', 'app/.expo', 'app/android', 'app/ios', 'test-results']),
  js.configs.recommended,
  { ignores: ['app/**', 'rules/**', 'locales/**'], languageOptions: { globals: globals.node } },
  { files: ['**/test/**', 'app/*.config.js'], languageOptions: { globals: globals.node } },
  { files: ['e2e/**', 'bench/**', 'scripts/**'], languageOptions: { globals: globals.browser } },
  { files: ['app/**'], extends: [expo] },
  { files: ['app/test/**'], languageOptions: { globals: globals.jest } },
  {
    rules: {
      eqeqeq: 'error',
      'prefer-const': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },

  mustNotImport(['rules/**'], 'app', 'server', 'locales'),
  mustNotImport(['server/**'], 'app'),
  mustNotImport(['app/**'], 'server'),
  mustNotImport(['app/{components,context}/**'], 'server', 'screens'),
  mustNotImport(['app/services/**'], 'server', 'screens', 'components', 'context'),
  mustNotImport(['app/store/**'], 'server', 'screens', 'components', 'context', 'services'),
]);
