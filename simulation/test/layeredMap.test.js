import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import LayeredMap from '../../app/store/LayeredMap.js';

const KEYS = 400;

const anyCopy = fc.record({
  from: fc.nat(),
  isListed: fc.boolean(),
  changes: fc.array(fc.tuple(fc.nat(KEYS), fc.option(fc.nat())), { maxLength: KEYS, size: 'max' }),
});

const sorted = (numbers) => [...numbers].sort((a, b) => a - b);

test('every copy of the store’s map reads as a plain Map would, whatever is done to the others', () => {
  const holds = (copies) => {
    const pairs = [[new LayeredMap(), new Map()]];
    for (const { from, isListed, changes } of copies) {
      const [layered, plain] = pairs[from % pairs.length];
      const pair = [layered.copy(), new Map(plain)];
      for (const [key, value] of changes)
        pair.forEach((map) => (value === null ? map.delete(key) : map.set(key, value)));
      if (isListed) pair[0].values();
      pairs.push(pair);
    }
    for (const [layered, plain] of pairs) {
      for (let key = 0; key <= KEYS; key += 1) assert.equal(layered.get(key), plain.get(key));
      assert.equal(layered.size, plain.size);
      assert.deepEqual(sorted(layered.keys()), sorted(plain.keys()));
      assert.deepEqual(sorted(layered.values()), sorted(plain.values()));
    }
  };
  fc.assert(fc.property(fc.array(anyCopy), holds), { seed: 5, numRuns: 50 });
});
