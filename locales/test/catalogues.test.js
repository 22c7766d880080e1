import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { ROLES } from '../../rules/access.js';
import { SERVICE_TYPES } from '../../rules/ride/fields.js';
import { REPORT_KINDS } from '../../rules/ride/reports.js';
import { STATUSES } from '../../rules/status.js';
import { CATALOGUES, LANGUAGES } from '../index.js';
import { OFFICE_CATALOGUES } from '../office.js';

const textsOf = (language) => ({ ...CATALOGUES[language], ...OFFICE_CATALOGUES[language] });

const ROOT = new URL('../../', import.meta.url);
const NOT_SOURCE = /^(\..*|node_modules|test|dist|android|ios)$/;
const PLURAL_FORM = /_(zero|one|other)$/;
const SUBJECTS = Object.keys(textsOf('en')).join('|');
const QUOTED_KEY = new RegExp(`(['\`])((?:${SUBJECTS})\\.(?:[\\w.]|\\$\\{[^}]*\\})+)\\1`, 'g');

const flattened = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flattened(value, `${prefix}${name}.`),
  );

const placeholdersByKey = (language) =>
  Object.fromEntries(
    flattened(textsOf(language)).map(([key, text]) => [key, new Set(text.match(/{{.*?}}/g))]),
  );

const sourcesIn = (folder) =>
  readdirSync(new URL(folder, ROOT), { withFileTypes: true }).flatMap((entry) => {
    const path = `${folder}/${entry.name}`;
    if (entry.isDirectory()) return NOT_SOURCE.test(entry.name) ? [] : sourcesIn(path);
    return path.endsWith('.js') ? [{ path, code: readFileSync(new URL(path, ROOT), 'utf8') }] : [];
  });

const forms = flattened(textsOf('en')).map(([key]) => key);
const keys = forms.map((key) => key.replace(PLURAL_FORM, ''));

/** A key with a `${…}` in it exists if any key fits around that. */
function exists(key) {
  const pattern = new RegExp(`^${key.replaceAll('.', '\\.').replace(/\$\{.*?\}/g, '.+')}$`);
  return keys.some((known) => pattern.test(known));
}

/** The server's queries also hold texts like 'customers.id'. */
function isColumn({ path, key }) {
  const migrations = sourcesIn('server/db/migrations');
  const isInSchema = (name) => migrations.some(({ code }) => code.includes(`'${name}'`));
  return path.startsWith('server/') && key.split('.').every(isInSchema);
}

for (const language of LANGUAGES.filter((code) => code !== 'en')) {
  test(`the ${language} catalogue has the keys and placeholders of the English one`, () => {
    assert.deepEqual(placeholdersByKey(language), placeholdersByKey('en'));
  });
}

test('every counted text has a singular and a plural', () => {
  const missing = forms
    .filter((key) => PLURAL_FORM.test(key))
    .flatMap((key) => ['_one', '_other'].map((form) => key.replace(PLURAL_FORM, form)))
    .filter((key) => !forms.includes(key));
  assert.deepEqual(missing, []);
});

test('the code uses no key that is missing', () => {
  const used = ['app', 'locales', 'rules', 'server']
    .flatMap(sourcesIn)
    .flatMap(({ path, code }) =>
      Array.from(code.matchAll(QUOTED_KEY), ([, , key]) => ({ path, key })),
    );
  assert.ok(used.some(({ key }) => key === 'auth.signIn'));
  assert.deepEqual(
    used.filter((use) => !exists(use.key) && !isColumn(use)),
    [],
  );
});

test('every status, role, service and report has a name', () => {
  const lists = {
    'ride.status': STATUSES,
    'ride.service': SERVICE_TYPES,
    'ride.report': REPORT_KINDS,
    'common.role': ROLES,
    'team.roleHint': ROLES,
  };
  const missing = Object.entries(lists)
    .flatMap(([prefix, names]) => names.map((name) => `${prefix}.${name}`))
    .filter((key) => !exists(key));
  assert.deepEqual(missing, []);
});
