import assert from 'node:assert/strict';
import { test } from 'node:test';
import { clashesOf, obstaclesTo } from '../availability.js';
import { bestFitFirst, carInstead, fitOf } from '../fit.js';
import { fleetOf } from '../fleet.js';
import { planOf } from '../plan.js';
import { isFinished } from '../status.js';
import { MINUTE, toInstant } from '../time.js';
import { anyRides, holds, NOW, rideIn } from './boardRides.js';

const car = (id, more) => ({ id, vehicleType: 'Sedan', seats: 3, active: true, ...more });
const off = (owner, from, to) => ({
  ...owner,
  from: toInstant(NOW + from * MINUTE),
  to: toInstant(NOW + to * MINUTE),
});

const fleetWith = (timeOff) =>
  fleetOf({
    members: [{ id: 'sam', carId: 'sedan', active: true }],
    cars: [car('sedan'), car('spare'), car('old', { active: false })],
    timeOff,
  });

const other = (minutes, fields) => rideIn(minutes, { number: minutes, ...fields });
const inSedan = { driverId: 'dana', usedCarId: 'sedan' };

// Each asks about an hour's ride for Sam, 600 minutes from now.
const CASES = [
  ['nothing else booked', {}, []],
  ['a ride that overlaps by a minute', { rides: [other(541)] }, ['busy']],
  ['a ride that ends as this begins', { rides: [other(540)] }, ['gap']],
  ['a ride just the gap later', { rides: [other(690)] }, []],
  ['a cancelled ride', { rides: [other(600, { status: 'cancelled' })] }, []],
  ['a ride that was completed early', { rides: [other(570, { status: 'completed' })] }, []],
  ['time off that begins in mid-ride', { timeOff: [off({ memberId: 'sam' }, 659, 900)] }, ['off']],
  ['time off that ends at pickup', { timeOff: [off({ memberId: 'sam' }, 0, 600)] }, []],
  ['a shift of just twelve hours', { rides: [other(300), other(960)] }, []],
  [
    'a longer one, partly driven',
    { rides: [other(-61, { status: 'completed' }), other(300)] },
    ['shift'],
  ],
  ['a long day with an eight-hour break', { rides: [other(300), other(1140)] }, []],
  ['one ride that is longer than a shift', { ride: { durationMin: 900 } }, []],
  ['the car on another’s ride', { rides: [other(630, inSedan)] }, ['car_in_use']],
  ['the car back ten minutes before', { rides: [other(530, inSedan)] }, ['gap']],
  ['the driver and the car on one ride', { rides: [other(630, { usedCarId: 'sedan' })] }, ['busy']],
  ['the car in the garage', { timeOff: [off({ carId: 'sedan' }, 0, 900)] }, ['car_off']],
  ['a retired car', { carId: 'old' }, ['car_off']],
  ['four passengers in three seats', { ride: { passengerCount: 4 } }, ['seats']],
  [
    'another type, and a tight gap',
    { ride: { vehicleType: 'SUV' }, rides: [other(540)] },
    ['type', 'gap'],
  ],
  ['no type asked for', { ride: { vehicleType: '' } }, []],
];

for (const [name, { ride, rides = [], timeOff, carId }, reasons] of CASES) {
  test(`with ${name}: ${reasons.join(', ') || 'free'}`, () => {
    const wanted = rideIn(600, { passengerCount: 3, vehicleType: 'Sedan', ...ride });
    const plan = planOf([wanted, ...rides], fleetWith(timeOff), NOW);
    const obstacles = obstaclesTo(wanted, { driverId: 'sam', carId }, plan);
    assert.deepEqual(
      obstacles.map(({ reason }) => reason),
      reasons,
    );
  });
}

test('a driver with a passenger aboard is busy for an overdue or imminent ride, and free later', () => {
  for (const pickup of [-300, -10]) {
    const plan = planOf([other(pickup, { status: 'in_progress' })], fleetOf({}), NOW);
    const reasonAt = (minutes) =>
      obstaclesTo(rideIn(minutes), { driverId: 'sam' }, plan)[0]?.reason;
    assert.deepEqual([-75, 5, 90].map(reasonAt), ['busy', 'busy', undefined]);
  }
});

test('double bookings are exactly those found by comparing every pair', () => {
  const quartersOf = ({ pickupAt, durationMin }) =>
    Array.from(
      { length: durationMin / 15 },
      (_, index) => Date.parse(pickupAt) + index * 15 * MINUTE,
    );
  const shareTime = (a, b) =>
    new Set([...quartersOf(a), ...quartersOf(b)]).size < (a.durationMin + b.durationMin) / 15;

  holds(anyRides, (rides) => {
    const plan = planOf(rides, fleetOf({}));
    const driven = rides.filter((ride) => ride.driverId && !isFinished(ride));
    for (const ride of rides) {
      const others = driven.filter(
        (it) =>
          driven.includes(ride) &&
          it !== ride &&
          it.driverId === ride.driverId &&
          shareTime(it, ride),
      );
      const clashes = clashesOf(ride, plan);
      assert.equal(clashes.length, Math.min(1, others.length));
      assert.ok(clashes.every((clash) => others.includes(clash.ride)));
    }
  });
});

test('the best fit is free and least worked, and a hint comes before a clash', () => {
  const rides = [
    other(600, { driverId: 'busy' }),
    other(530, { driverId: 'tight' }),
    other(300, { driverId: 'worked' }),
  ];
  const plan = planOf(rides, fleetOf({ timeOff: [off({ memberId: 'off' }, 0, 900)] }), NOW);
  const fits = ['off', 'busy', 'tight', 'worked', 'idle'].map((id) =>
    fitOf([rideIn(600)], id, plan),
  );
  assert.deepEqual(
    fits.sort(bestFitFirst).map(({ driverId }) => driverId),
    ['idle', 'worked', 'tight', 'busy', 'off'],
  );
  assert.equal(fits[1].before, rides[2]);
});

test('rides that are given together must fit with each other', () => {
  const plan = planOf([], fleetOf({}), NOW);
  assert.equal(fitOf([other(600), other(630)], 'dana', plan).obstacles[0].reason, 'busy');
  assert.deepEqual(fitOf([other(600), other(700)], 'dana', plan).obstacles, []);
});

test('another car is offered only where the car is all that clashes', () => {
  const offered = (rides) => {
    const plan = planOf(rides, fleetWith(), NOW);
    return carInstead(rideIn(600), fitOf([rideIn(600)], 'sam', plan).obstacles, plan)?.id;
  };
  assert.equal(offered([other(630, inSedan)]), 'spare');
  assert.equal(offered([other(630, inSedan), other(620)]), undefined);
});
