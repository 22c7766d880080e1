import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { leftByFirstFreeDriver, plannedDay } from '../../testing/plannedDay.js';
import { mildnessOf, obstaclesTo, REASONS } from '../availability.js';
import { fleetOf } from '../fleet.js';
import { planOf, withChoices } from '../plan.js';
import { outdatedAmong } from '../suggest/outdated.js';
import { suggestDrivers } from '../suggest/suggestDrivers.js';
import { DAY } from '../time.js';
import { holds, NOW, rideIn } from './boardRides.js';

const GAP = 30;

/** A day on which only times and the gap matter. */
const suggestFor = (times, driverCount, now = NOW) =>
  suggestDrivers({
    rides: times.map(({ from, minutes }, number) =>
      rideIn(from, { number, durationMin: minutes, status: 'scheduled' }),
    ),
    fleet: fleetOf({ company: { gapMinutes: GAP, shiftHours: 48 } }),
    driverIds: Array.from({ length: driverCount }, (_, index) => `driver ${index}`),
    day: { start: NOW, end: NOW + DAY },
    now,
  });

/** Tries every driver, and nobody, for every ride. `times` are in order. */
function mostCovered([first, ...rest], freeAt) {
  if (!first) return 0;
  const taken = freeAt.map((time, index) =>
    time <= first.from
      ? 1 + mostCovered(rest, freeAt.with(index, first.from + first.minutes + GAP))
      : 0,
  );
  return Math.max(mostCovered(rest, freeAt), ...taken);
}

const countsOf = ({ suggestions }) =>
  [...new Set(suggestions.map(({ driverId }) => driverId))].map(
    (id) => suggestions.filter(({ driverId }) => driverId === id).length,
  );

/** A day with cars and time off, after an evening whose rides have their drivers. */
const anyDay = fc
  .tuple(fc.gen(), fc.integer({ min: 1, max: 6 }), fc.nat(35))
  .map(([gen, driverCount, rideCount]) => {
    const random = () => gen(() => fc.noBias(fc.nat(9999))) / 10_000;
    const { rides, day, ...lists } = plannedDay({ random, start: NOW, driverCount, rideCount });
    const lateOnes = lists.members.slice(0, 2).map(({ id, carId }, index) =>
      rideIn(-30 - index * 200, {
        number: 100 + index,
        durationMin: 120,
        driverId: id,
        usedCarId: carId,
      }),
    );
    const driverIds = lists.members.map(({ id }) => id);
    return {
      rides: [...lateOnes, ...rides],
      fleet: fleetOf(lists),
      driverIds,
      day,
      now: NOW - DAY,
    };
  });

function afterAccepting(suggestions, { rides, fleet, now }) {
  const choices = new Map(suggestions.map((choice) => [choice.reservationId, choice]));
  const accepted = withChoices(rides, choices, fleet);
  return {
    given: accepted.filter(({ id }) => choices.has(id)),
    plan: planOf(accepted, fleet, now),
  };
}

test('on an empty day it covers as many rides as trying every plan does', () => {
  const quarters = (min, max) => fc.integer({ min, max }).map((count) => count * 15);
  const anyTimes = fc.array(fc.record({ from: quarters(0, 24), minutes: quarters(1, 14) }), {
    minLength: 5,
    maxLength: 10,
  });
  holds(anyTimes, fc.integer({ min: 1, max: 3 }), (times, driverCount) => {
    const best = mostCovered(
      times.toSorted((a, b) => a.from - b.from),
      Array(driverCount).fill(0),
    );
    assert.equal(suggestFor(times, driverCount).suggestions.length, best);
  });
});

test('work is shared evenly', () => {
  const spread = Array.from({ length: 12 }, (_, index) => ({ from: index * 100, minutes: 60 }));
  assert.deepEqual(countsOf(suggestFor(spread, 4)), [3, 3, 3, 3]);
  const withRush = [...spread.slice(0, 8), ...Array(6).fill({ from: 1000, minutes: 60 })];
  assert.deepEqual(countsOf(suggestFor(withRush, 4)), [3, 3, 3, 3]);
});

test('once all are accepted, nothing stands against any suggestion, also across midnight', () => {
  holds(anyDay, (input) => {
    const { suggestions, left } = suggestDrivers(input);
    const wanted = input.rides.filter(({ status }) => status === 'scheduled');
    assert.deepEqual(
      [...suggestions, ...left].map(({ reservationId }) => reservationId).sort(),
      wanted.map(({ id }) => id).sort(),
    );
    const { given, plan } = afterAccepting(suggestions, input);
    for (const ride of given) assert.deepEqual(obstaclesTo(ride, ride, plan), []);
  });
});

test('a ride is left for the reason of the driver who comes closest, or else for want of a car', () => {
  holds(anyDay, (input) => {
    const { suggestions, left } = suggestDrivers(input);
    const plan = { ...afterAccepting(suggestions, input).plan, usualCars: new Map() };
    for (const { reservationId, reason } of left) {
      if (reason === 'seats' || reason === 'type') continue;
      const ride = input.rides.find(({ id }) => id === reservationId);
      const mildest = Math.max(
        ...input.driverIds.map((driverId) => mildnessOf(obstaclesTo(ride, { driverId }, plan)[0])),
      );
      assert.equal(reason.startsWith('car_') ? undefined : reason, REASONS[mildest]);
    }
  });
});

test('it never leaves more rides than the first free driver does, and sometimes fewer', () => {
  let gained = 0;
  holds(anyDay, (input) => {
    const gain = leftByFirstFreeDriver(input) - suggestDrivers(input).left.length;
    assert.ok(gain >= 0);
    gained += gain;
  });
  assert.ok(gained > 0);
});

test('a ride is left with its reason when it is over, or there is nobody to drive', () => {
  const reasonsOf = ({ left }) => left.map(({ reason }) => reason);
  const times = [{ from: 60, minutes: 60 }];
  assert.deepEqual(reasonsOf(suggestFor(times, 1, NOW + DAY)), ['past']);
  assert.deepEqual(reasonsOf(suggestFor(times, 0)), ['no_drivers']);
  assert.deepEqual(reasonsOf(suggestFor([...times, ...times], 1)), ['busy']);
});

test('a suggestion is withdrawn once its ride is settled or changed, or its driver is taken', () => {
  const open = (number, more) =>
    rideIn(number * 200, { number, version: 1, status: 'scheduled', ...more });
  const rides = [
    open(1),
    open(2, { version: 2 }),
    open(3, { status: 'cancelled' }),
    open(4),
    open(5),
  ];
  const proposals = new Map(
    rides.map(({ id, number }) => [id, { version: 1, driverId: 'sam', isByHand: number === 5 }]),
  );
  const givenSince = [rideIn(830, { number: 6 }), rideIn(1030, { number: 7 })];
  assert.deepEqual(outdatedAmong(proposals, [...rides, ...givenSince], fleetOf({})), [
    ['ride 2', 'changed'],
    ['ride 3', 'settled'],
    ['ride 4', 'taken'],
  ]);
});

test('a ride keeps the car that was chosen for it, and no other ride gets that car meanwhile', () => {
  const chosen = rideIn(90, { number: 2, status: 'scheduled', carId: 'limo', usedCarId: 'limo' });
  const { suggestions, left } = suggestDrivers({
    rides: [rideIn(60, { status: 'scheduled' }), chosen],
    fleet: fleetOf({
      members: [{ id: 'sam', carId: 'limo' }],
      cars: [{ id: 'limo', seats: 8, active: true }],
    }),
    driverIds: ['dana', 'sam'],
    day: { start: NOW, end: NOW + DAY },
    now: NOW,
  });
  assert.deepEqual(
    suggestions.map(({ reservationId, carId }) => [reservationId, carId]),
    [['ride 2', 'limo']],
  );
  assert.deepEqual(left, [{ reservationId: 'ride 1', reason: 'car_in_use' }]);
});
