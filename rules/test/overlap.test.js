import assert from 'node:assert/strict';
import { test } from 'node:test';
import { busyDrivers, doubleBookings } from '../overlap.js';
import { isFinished } from '../status.js';
import { MINUTE } from '../time.js';
import { anyRides, holds, NOW, rideIn } from './boardRides.js';

const LONG_AGO = 0;

const quartersOf = ({ pickupAt, durationMin }) =>
  Array.from(
    { length: durationMin / 15 },
    (_, index) => Date.parse(pickupAt) + index * 15 * MINUTE,
  );

const shareTime = (a, b) =>
  new Set([...quartersOf(a), ...quartersOf(b)]).size < (a.durationMin + b.durationMin) / 15;

const inTheWayOf = (slot, rides) =>
  rides.filter(
    (ride) => ride !== slot && ride.driverId && !isFinished(ride) && shareTime(ride, slot),
  );

test('a ride may start the minute that the last one ends', () => {
  assert.equal(doubleBookings([rideIn(0), rideIn(60, { number: 2 })]).size, 0);
  assert.equal(doubleBookings([rideIn(0), rideIn(59, { number: 2 })]).size, 2);
});

test('a driver who is running over is busy now, and free later', () => {
  const rides = [rideIn(-100, { status: 'in_progress' })];
  assert.deepEqual([...busyDrivers(rides, rideIn(5, { number: 2 }), NOW).keys()], ['sam']);
  assert.equal(busyDrivers(rides, rideIn(45, { number: 2 }), NOW).size, 0);
});

test('double bookings are exactly those found by comparing every pair', () => {
  holds(anyRides, (rides) => {
    const clashes = doubleBookings(rides);
    for (const ride of rides) {
      const others = isFinished(ride)
        ? []
        : inTheWayOf(ride, rides).filter(({ driverId }) => driverId === ride.driverId);
      assert.equal(clashes.has(ride.id), others.length > 0);
      if (others.length > 0) assert.ok(others.includes(clashes.get(ride.id)));
    }
  });
});

test('the busy drivers are exactly those with another unfinished ride at that time', () => {
  holds(anyRides, (rides) => {
    for (const slot of rides) {
      assert.deepEqual(
        new Set(busyDrivers(rides, slot, LONG_AGO).keys()),
        new Set(inTheWayOf(slot, rides).map(({ driverId }) => driverId)),
      );
    }
  });
});
