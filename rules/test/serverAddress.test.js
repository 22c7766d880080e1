import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { check } from '../input/check.js';
import { serverAddressInput } from '../input/serverAddress.js';

function read(serverUrl) {
  const { value, refusal } = check(serverAddressInput, { serverUrl });
  return value?.serverUrl ?? refusal.fields.serverUrl.key;
}

const SPELLINGS = {
  'https://dispatch.example.com': [
    'dispatch.example.com',
    '  Dispatch.Example.COM/ \n',
    'dispatch.example.com.',
    'HTTPS://dispatch.example.com:443',
    'https://dispatch.example.com/app/sign-in?token=abc#top',
    'Sign in here (https://dispatch.example.com). See you at 6',
  ],
  'https://dispatch.example.com:8443': ['dispatch.example.com:8443/app'],
  'https://10.example.com': ['10.example.com'],
  'https://192.168.1.20': ['https://192.168.1.20'],
  'http://192.168.1.20:4000': ['192.168.1.20:4000', 'http://192.168.1.20:4000/app/'],
  'http://office-pc:4000': ['Office-PC:4000'],
  'http://office.local': ['office.local'],
  'input.required': ['', '  '],
  'auth.server.malformed': [
    'sam@example.com',
    'Harbor Black Car',
    'htps://dispatch.example.com',
    'ftp://dispatch.example.com',
    'dispatch,example.com',
    'dispatch..example.com',
    'example.com:99999',
    'https://',
  ],
  'auth.server.needsHttps': [
    'http://dispatch.example.com',
    'http://192.168.1.20.example.com',
    'http://172.32.0.1',
  ],
};

for (const [outcome, spellings] of Object.entries(SPELLINGS)) {
  test(`a typed server address reads as ${outcome}`, () => {
    for (const spelling of spellings) assert.equal(read(spelling), outcome, spelling);
  });
}

test('any text is refused, or gives an address that reads as itself', () => {
  const typed = fc.oneof(fc.string(), fc.webUrl(), fc.domain(), fc.ipV4());
  const property = fc.property(typed, (text) => {
    const outcome = read(text);
    if (outcome.startsWith('http')) assert.equal(read(outcome), new URL(outcome).origin);
    else assert.match(outcome, /^(input|auth\.server)\./);
  });
  fc.assert(property, { seed: 4, numRuns: 300 });
});
