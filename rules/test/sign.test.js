import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { fitSign, headroomOf, signPieces } from '../sign.js';

const breaksOf = (text) => signPieces(text).map((piece) => piece.text);

test('a line may end between words, and inside only long hyphenated or unspaced ones', () => {
  assert.deepEqual(breaksOf('Anne-Marie  O’Neil\nLi'), ['Anne-Marie', 'O’Neil', 'Li']);
  assert.deepEqual(breaksOf('Mr\u00A0Ng'), ['Mr\u00A0Ng']);
  assert.deepEqual(breaksOf('Featherstone-Cholmondeley'), ['Featherstone-', 'Cholmondeley']);
  assert.deepEqual(breaksOf('欧阳小明先生'), ['欧阳小明先生']);
  assert.deepEqual(breaksOf('欢迎，「王」先生！'), ['欢', '迎，「王」', '先', '生！']);
  assert.deepEqual(breaksOf('アレクサンダー・スミス'), ['アレクサンダー・', 'スミス']);
  assert.deepEqual(breaksOf('สมศักดิ์ ศรีสวัสดิ์'), ['สมศักดิ์', 'ศรีสวัสดิ์']);
});

test('only piled-up accents need more room than the line has', () => {
  assert.equal(headroomOf('Émile Ångström ❤️'), 0);
  assert.ok(headroomOf('NGUYỄN') > 0);
  assert.ok(headroomOf('Z\u0301\u0302\u0303') > headroomOf('NGUYỄN'));
});

const measuredWords = fc
  .array(fc.integer({ min: 1, max: 20 }), { minLength: 1, maxLength: 9 })
  .map((lengths) =>
    lengths.map((width) => ({ text: 'x'.repeat(width), width, height: 2, startsWord: true })),
  );

const side = fc.integer({ min: 200, max: 2000 });

/** Every way of breaking the words into lines. */
const layoutsOf = ([first, ...others]) =>
  others.reduce(
    (layouts, word) =>
      layouts.flatMap((lines) => [[...lines, word], lines.with(-1, `${lines.at(-1)} ${word}`)]),
    [[first]],
  );

test('no other line breaks allow larger text', () => {
  fc.assert(
    fc.property(measuredWords, side, side, (pieces, width, height) => {
      const words = pieces.map(({ text }) => text);
      const sizeOf = (lines) =>
        Math.min(width / Math.max(...lines.map((line) => line.length)), height / 2 / lines.length);

      const fit = fitSign({ pieces, spaceWidth: 1, headroom: 0 }, { width, height });
      assert.equal(fit.lines.join(' '), words.join(' '));
      assert.equal(fit.fontSize, sizeOf(fit.lines));
      assert.equal(fit.fontSize, Math.max(...layoutsOf(words).map(sizeOf)));
    }),
    { seed: 7, numRuns: 300 },
  );
});

test('when height is the limit, the lines come out even', () => {
  const pieces = signPieces('aa bb cc dd').map((piece) => ({ ...piece, width: 2, height: 1 }));
  const { lines } = fitSign({ pieces, spaceWidth: 1, headroom: 0 }, { width: 90, height: 20 });
  assert.deepEqual(lines, ['aa bb', 'cc dd']);
});
