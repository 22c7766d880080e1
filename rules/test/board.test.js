import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { boardOf, daysFrom, FILTERS, runsOfDays } from '../board.js';
import { STATUSES } from '../status.js';
import { createBoardIndex } from '../boardIndex.js';
import { addDays, MINUTE } from '../time.js';
import { anyRides, FACTS, holds, rideIn } from './boardRides.js';

const TODAY = '2030-06-20';

const boardFor = (rides, view) =>
  boardOf(createBoardIndex()(rides, FACTS), { days: [TODAY], filter: 'all', ...view });

const numbersOn = (rides, view) => boardFor(rides, view).listed.map(({ number }) => number);

const anyView = fc.record({
  days: fc
    .tuple(fc.integer({ min: -8, max: 8 }), fc.constantFrom(1, 7))
    .map(([offset, count]) => daysFrom(addDays(TODAY, offset), count)),
  driverId: fc.constantFrom('', 'sam'),
});

test('today has earlier unfinished rides on top and the next six hours; another day has only its own', () => {
  const rides = [
    rideIn(7 * 60, { number: 1 }),
    rideIn(5 * 60, { number: 2 }),
    rideIn(-60, { number: 3, status: 'completed', driverId: 'dana' }),
    rideIn(-24 * 60, { number: 4, status: 'in_progress' }),
    rideIn(-25 * 60, { number: 5, status: 'completed' }),
  ];
  assert.deepEqual(numbersOn(rides), [4, 3, 2]);
  assert.deepEqual(numbersOn(rides, { driverId: 'dana' }), [3]);
  assert.deepEqual(numbersOn(rides, { days: daysFrom(TODAY, 7) }), [4, 3, 2, 1]);
  assert.deepEqual(numbersOn(rides, { days: ['2030-06-21'] }), [2, 1]);
  assert.deepEqual(numbersOn(rides, { days: ['2030-06-19'] }), [5, 4]);
});

test('each chip counts what it lists, and the statuses add up to All', () => {
  holds(anyRides, anyView, fc.constantFrom(...FILTERS), (rides, view, filter) => {
    const { counts } = boardFor(rides, view);
    assert.equal(numbersOn(rides, { ...view, filter }).length, counts[filter]);
    assert.equal(
      STATUSES.reduce((sum, status) => sum + counts[status], 0),
      counts.all,
    );
  });
});

test('the same rides need attention whatever date is shown', () => {
  holds(anyRides, anyView, (rides, { days }) => {
    assert.deepEqual(
      numbersOn(rides, { filter: 'attention', days }),
      numbersOn(rides, { filter: 'attention' }),
    );
  });
});

test('a board index that is kept up says the same as a new one, whatever changes', () => {
  const anyChange = fc.record({
    copies: anyRides,
    changed: fc.array(fc.nat(12), { maxLength: 3 }),
    dropped: fc.nat(30),
    minutes: fc.constantFrom(0, 0, 15, 45, 700),
  });
  holds(anyRides, fc.array(anyChange), (first, changes) => {
    const indexRides = createBoardIndex();
    const known = new Map(first.map((ride) => [ride.number, ride]));
    let facts = FACTS;
    for (const { copies, changed, dropped, minutes } of changes) {
      for (const copy of copies) if (changed.includes(copy.number)) known.set(copy.number, copy);
      known.delete(dropped);
      if (minutes) facts = { ...facts, now: facts.now + minutes * MINUTE };
      const rides = [...known.values()];
      assert.deepEqual(indexRides(rides, facts), createBoardIndex()(rides, facts));
    }
  });
});

test('a tap leaves the clashes of the driver’s rides as the very same lists', () => {
  const indexRides = createBoardIndex();
  const [first, second] = [1, 2].map((number) => rideIn(60 + number, { number, id: `r${number}` }));
  const before = indexRides([first, second], FACTS).clashes;
  const after = indexRides([{ ...first, status: 'on_the_way' }, second], FACTS).clashes;
  assert.equal(before.size, 2);
  for (const [id, clashes] of before) assert.equal(after.get(id), clashes);
});

test('days that follow each other make one run', () => {
  assert.deepEqual(runsOfDays(['2030-06-29', '2030-06-30', '2030-07-01', '2030-07-03']), [
    { from: '2030-06-29', to: '2030-07-01' },
    { from: '2030-07-03', to: '2030-07-03' },
  ]);
});
