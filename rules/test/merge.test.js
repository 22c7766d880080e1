import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { mergeValues } from '../merge.js';

const RUNS = { seed: 11, numRuns: 3000 };
const NAMES = ['a', 'b', 'c', 'd'];

const record = fc.record(Object.fromEntries(NAMES.map((name) => [name, fc.nat(2)])), {
  noNullPrototype: true,
});

function mergeStops(...lists) {
  const [base, mine, theirs] = lists.map((stops) => ({ stops: [...stops] }));
  const { values, clashes } = mergeValues({ base, mine, theirs });
  return clashes[0] ? [clashes[0].mine, clashes[0].theirs] : [values.stops];
}

const outcomes = (...lists) => mergeStops(...lists).map((stops) => stops.join(''));

test('whatever two people change, each change is in the result or is offered as a choice', () => {
  fc.assert(
    fc.property(record, record, record, (base, mine, theirs) => {
      const { values, changes, clashes } = mergeValues({ base, mine, theirs });
      for (const name of NAMES) {
        const made = new Set([mine[name], theirs[name]].filter((value) => value !== base[name]));
        const clash = clashes.find((it) => it.name === name);
        if (made.size === 2)
          assert.deepEqual(clash, { name, mine: mine[name], theirs: theirs[name] });
        else assert.deepEqual([clash, values[name]], [undefined, [...made, base[name]][0]]);
        assert.equal(
          changes.some((change) => change.name === name),
          theirs[name] !== base[name],
        );
      }
    }),
    RUNS,
  );
});

const edits = fc.array(
  fc.tuple(fc.constantFrom('add', 'drop', 'retype', 'move'), fc.nat(), fc.nat()),
  {
    maxLength: 4,
  },
);

function edited(base, who, steps) {
  const list = [...base];
  steps.forEach(([kind, at, to], step) => {
    const index = at % (list.length + 1);
    const taken = list.splice(index, kind === 'add' ? 0 : 1);
    if (kind === 'move') list.splice(to % (list.length + 1), 0, ...taken);
    else if (kind !== 'drop') list.splice(index, 0, who + step);
  });
  return list;
}

test('whatever two people do to a list, none of it is lost without a choice', () => {
  fc.assert(
    fc.property(fc.nat(5), edits, edits, (length, mySteps, theirSteps) => {
      const base = [...'ABCDE'.slice(0, length)];
      const sides = [edited(base, 'mine', mySteps), edited(base, 'theirs', theirSteps)];
      const results = mergeStops(base, ...sides);
      sides.forEach((side, index) => {
        const result = results[index] ?? results[0];
        assert.equal(new Set(result).size, result.length);
        for (const item of [...base, ...side]) {
          const isKeptByBoth = sides.every((list) => list.includes(item));
          if (isKeptByBoth || base.includes(item) !== side.includes(item))
            assert.equal(result.includes(item), side.includes(item));
        }
      });
    }),
    RUNS,
  );
});

test('stops merge one by one', () => {
  assert.deepEqual(outcomes('AB', 'xB', 'Ay'), ['xy']);
  assert.deepEqual(outcomes('ABC', 'BC', 'ABy'), ['By']);
  assert.deepEqual(outcomes('A', 'Ax', 'Ay'), ['Ayx']);
  assert.deepEqual(outcomes('A', 'Ax', 'Ax'), ['Ax']);
});

test('a choice about one stop leaves the changes to the others in both answers', () => {
  assert.deepEqual(outcomes('ABC', 'mxC', 'Ayt'), ['mxt', 'myt']);
  assert.deepEqual(outcomes('AB', 'Ax', 'A'), ['Ax', 'A']);
});

test('a date and its time are chosen together', () => {
  const [base, mine, theirs] = [
    ['01-14', '23:30'],
    ['01-14', '23:45'],
    ['01-15', '00:15'],
  ].map(([day, clock]) => ({ at: { day, clock } }));
  assert.deepEqual(mergeValues({ base, mine, theirs }).clashes, [
    { name: 'at', mine: mine.at, theirs: theirs.at },
  ]);
});

test('my own unanswered save is nobody’s change, and whatever I typed since stands', () => {
  fc.assert(
    fc.property(record, record, record, (base, sent, mine) => {
      const merged = mergeValues({ base, mine, theirs: sent, unanswered: [sent] });
      assert.deepEqual([merged.values, merged.changes, merged.clashes], [mine, [], []]);
    }),
    RUNS,
  );
});

test('a colleague’s change beside my unanswered save is still theirs', () => {
  const mine = { bags: 2, note: '' };
  assert.deepEqual(
    mergeValues({
      base: { bags: 1, note: '' },
      mine,
      theirs: { bags: 2, note: 'Gate 4' },
      unanswered: [mine],
    }),
    {
      values: { bags: 2, note: 'Gate 4' },
      changes: [{ name: 'note', from: '', to: 'Gate 4' }],
      clashes: [],
      hasOwnSave: true,
    },
  );
});
