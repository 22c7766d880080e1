import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { differenceOf } from '../difference.js';

const marked = (parts) =>
  parts.map(({ text, isChanged }) => (isChanged ? `[${text}]` : text)).join('');
const plain = (parts) => parts.map(({ text }) => text).join('');
const sides = (from, to) => Object.values(differenceOf(from, to)).map(marked);

const AIRPORT =
  'John F. Kennedy International Airport, Van Wyck Expressway, Queens, New York 11430';

test('a long value shows the words that changed, with a few around them', () => {
  assert.deepEqual(sides(`${AIRPORT}, Terminal 4`, `${AIRPORT}, Terminal 8`), [
    '… York 11430, Terminal [4]',
    '… York 11430, Terminal [8]',
  ]);
  assert.deepEqual(sides(`Child seat. ${AIRPORT}`, AIRPORT), [
    '[Child seat. ]John F. Kennedy … ',
    'John F. Kennedy … ',
  ]);
});

test('a change of hundreds of words still starts at the first of them', () => {
  const added = ' and more'.repeat(400);
  assert.equal(sides(AIRPORT, AIRPORT + added)[1], `… , New York 11430 [${added.trim()}]`);
});

test('no word is lost, and texts whose words differ never look alike', () => {
  const text = fc
    .array(fc.constantFrom('gate', 'Terminal', '4', '8,', 'ñandú', '東京', '👍🏽'), { maxLength: 60 })
    .map((words) => words.join(' '));
  const property = fc.property(text, text, text, text, (start, one, other, end) => {
    const [from, to] = [one, other].map((middle) => `${start} ${middle} ${end}`);
    assert.deepEqual(Object.values(differenceOf(from, to, true)).map(plain), [from, to]);
    assert.equal(sides(from, to).join('').includes('['), one !== other);
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
