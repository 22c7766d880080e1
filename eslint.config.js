import { readdirSync } from 'node:fs';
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
      { patterns: [{ regex: `^(\\.\\./)+(${[...folders, 'testing'].join('|')})/` }] },
    ],
  },
});

// A folder imports only from those before it. docs/architecture.md draws both orders.
const APP_ORDER = ['constants', 'device', 'store', 'services', 'components', 'context', 'screens'];
const SERVER_ORDER = [
  'db',
  'rows',
  'http',
  'log',
  'auth',
  'outbox',
  'live',
  'push',
  'cars',
  'team',
  'company',
  'customers',
  'reservations',
  'planning',
  'messages',
  'places',
  'booking',
  'invoices',
  'profiles',
  'import',
  'export',
  'backup',
  'commands',
];

function inOrder(side, order, otherSide) {
  const folders = readdirSync(new URL(side, import.meta.url), { withFileTypes: true }).filter(
    (entry) => entry.isDirectory(),
  );
  return folders.map(({ name }) => {
    const allowed = order.slice(0, order.indexOf(name) + 1);
    const barred = folders.map((folder) => folder.name).filter((other) => !allowed.includes(other));
    return mustNotImport([`${side}/${name}/**`], otherSide, ...barred);
  });
}

// Node and browsers have all of these, so no test here would notice that a phone doesn't.
const message = 'React Native 0.86 and its Hermes engine lack this.';
const runsOnHermes = {
  files: ['app/**', 'rules/**', 'locales/**'],
  ignores: ['**/test/**', '**/*.{web,config}.js', 'app/public/**', 'app/screens/office/**'],
  languageOptions: { globals: { URL: 'readonly' } },
  rules: {
    'no-restricted-globals': [
      'error',
      ...['crypto', 'localStorage', 'MessageEvent', 'BroadcastChannel', 'Iterator', 'Buffer'].map(
        (name) => ({ name, message }),
      ),
    ],
    'no-restricted-syntax': [
      'error',
      ...[
        'MemberExpression[property.name=/^(toSorted|fromAsync)$/]',
        'MemberExpression[object.name=/^(Object|Map)$/][property.name=groupBy]',
        'MemberExpression[object.name=Intl][property.name!=/^(Collator|NumberFormat|DateTimeFormat)$/]',
        'Literal[regex.flags=/v/]',
        // Iterator helpers, as in `map.values().filter(…)`.
        'MemberExpression[property.name!=next] > CallExpression.object[arguments.length=0][callee.property.name=/^(keys|values|entries)$/]',
      ].map((selector) => ({ selector, message })),
    ],
  },
};

export default defineConfig([
  globalIgnores([
    'web',
    'app/dist',
    'app/generated',
    'app/.expo',
    'app/android',
    'app/ios',
    'test-results',
  ]),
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

  runsOnHermes,
  mustNotImport(['rules/**'], 'app', 'server', 'locales'),
  mustNotImport(['locales/**'], 'app', 'server'),
  mustNotImport(['server/**'], 'app'),
  mustNotImport(['app/**'], 'server'),
  inOrder('server', SERVER_ORDER, 'app'),
  inOrder('app', APP_ORDER, 'server'),
]);
