import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { domainIn, reachOf } from '../reach.js';

test('an address of this computer never reaches a phone, however it is spelt', () => {
  const expected = {
    'http://127.0.0.1:4000': 'never',
    'http://127.1': 'never',
    'https://LOCALHOST': 'never',
    'http://limo.localhost:4000': 'never',
    'http://0.0.0.0:4000': 'never',
    'http://[::1]:4000': 'never',
    'http://192.168.1.20:4000': 'http',
    'http://127.example.com': 'http',
    'https://localhost.example.com': 'https',
  };
  for (const [address, reach] of Object.entries(expected))
    assert.equal(reachOf(new URL(address)), reach, address);
});

test('a domain is read from a pasted address', () => {
  assert.equal(domainIn(' HTTPS://Rides.Harbor-Cars.com/app/ '), 'rides.harbor-cars.com');
  for (const text of ['', 'harbor', 'harbor cars.com', '-x.com'])
    assert.equal(domainIn(text), null);
});

test('nothing that a shell would act on gets into a domain', () => {
  const typed = fc.tuple(fc.string(), fc.domain(), fc.string()).map((parts) => parts.join(''));
  fc.assert(
    fc.property(typed, (text) => /^[a-z\d.-]*$/.test(domainIn(text) ?? '')),
    { seed: 4, numRuns: 1000 },
  );
});
