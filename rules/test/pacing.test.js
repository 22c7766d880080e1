import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { paceNotices } from '../notices.js';
import { HOUR, MINUTE, SECOND } from '../time.js';

/** What an office is shown for batches of `{after, kinds}`. */
function pace(batches) {
  const shown = [];
  const summaries = new Map();
  let burst;
  let now = 0;
  for (const { after, kinds } of batches) {
    now += after;
    const paced = paceNotices(
      kinds.map((kind) => ({ kind })),
      burst,
      now,
    );
    ({ burst } = paced);
    shown.push(...paced.passed.map(({ kind }) => kind));
    if (paced.summary) summaries.set(paced.summary.id, paced.summary.count);
  }
  return { shown, counts: [...summaries.values()] };
}

const isStatus = (kind) => kind === 'status';
const tapsEvery = (after) => Array(HOUR / after).fill({ after, kinds: ['status'] });

test('every status notice is shown or counted, and every other notice is shown', () => {
  const batch = fc.record({
    after: fc.nat(90 * SECOND),
    kinds: fc.array(fc.constantFrom('status', 'status', 'report', 'booked', 'changed')),
  });
  const property = fc.property(fc.array(batch), (batches) => {
    const given = batches.flatMap(({ kinds }) => kinds);
    const { shown, counts } = pace(batches);
    const others = (kinds) => kinds.filter((kind) => !isStatus(kind));
    assert.deepEqual(others(shown), others(given));
    assert.equal(
      counts.reduce((sum, count) => sum + count, shown.length),
      given.length,
    );
  });
  fc.assert(property, { seed: 3 });
});

test('a small fleet’s office gets each tap, and a big fleet’s one count a minute', () => {
  assert.deepEqual(pace(tapsEvery(20 * SECOND)).counts, []);
  const { shown, counts } = pace(tapsEvery(2 * SECOND));
  assert.deepEqual([shown.length, counts.length], [5, HOUR / MINUTE]);
});
