import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { charactersOf, fold, shorten } from '../text.js';

const CHARACTERS = ['a', ' ', 'é', 'e\u0323\u0302', '王', 'ش', 'שָׁ', 'ดิ์', '🇧🇷', '👍🏽', '❤️', '👩‍👩‍👧'];
const characters = fc.array(fc.constantFrom(...CHARACTERS), { maxLength: 30 });

test('text splits into the characters that a reader counts', () => {
  const property = fc.property(characters, (list) => {
    assert.deepEqual(charactersOf(list.join('')), list);
  });
  fc.assert(property, { seed: 1 });
});

test('shortened text is a run of whole characters from the start, within the limit', () => {
  const property = fc.property(characters, fc.integer({ min: 1, max: 12 }), (list, limit) => {
    const kept = charactersOf(shorten(list.join(''), limit));
    assert.ok(kept.length <= limit);
    assert.deepEqual(kept, list.length <= limit ? list : list.slice(0, kept.length));
  });
  fc.assert(property, { seed: 1 });
});

test('shortened text ends at a word where there is one', () => {
  const lengths = [3, 11, 12].map((limit) => shorten('Amara Okafor Smith', limit));
  assert.deepEqual(lengths, ['Ama', 'Amara', 'Amara Okafor']);
});

test('a name folds to what someone would type on a plain keyboard', () => {
  assert.equal(
    fold('NÚÑEZ Weiß Søren Łukasz İpek Işık Đặng Æsa ＪＦＫ'),
    'nunez weiss soren lukasz ipek isik dang aesa jfk',
  );
  assert.equal(fold('ΝΊΚΟΣ'), fold('νικοσ'));
});
