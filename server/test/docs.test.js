import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { readSettings } from '../settings.js';
import { ROUTES } from './routeTable.js';

function missingFrom(page, names) {
  const text = readFileSync(new URL(`../../docs/${page}`, import.meta.url), 'utf8');
  return names.filter((name) => !text.includes(name));
}

test('docs/api.md names every route', () => {
  const paths = Object.keys(ROUTES).map((route) => route.split(' ')[1].replace('*', ''));
  assert.deepEqual(missingFrom('api.md', paths), []);
});

test('docs/hosting.md names every setting', () => {
  assert.deepEqual(missingFrom('hosting.md', Object.keys(readSettings({}))), []);
});
