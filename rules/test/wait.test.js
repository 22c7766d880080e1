import assert from 'node:assert/strict';
import { test } from 'node:test';
import { waitOf } from '../wait.js';
import { edit, minute, rideAt, set, tap } from './rides.js';

// The pickup is at minute 60.
const arrivedAt = (now) => tap(rideAt('on_the_way'), 'waiting_at_pickup', { now }).ride;
const waitAt = (ride, now) => waitOf(ride, Date.parse(minute(now)));

test('waiting runs from the later of arrival and pickup time, in whole minutes', () => {
  assert.deepEqual(waitAt(arrivedAt(45), 55), { minutes: 0, running: true });
  assert.deepEqual(waitAt(arrivedAt(45), 72.9), { minutes: 12, running: true });
  assert.deepEqual(waitAt(arrivedAt(70), 75), { minutes: 5, running: true });
});

test('waiting stops when the ride starts, ends or is called off', () => {
  for (const status of ['in_progress', 'completed', 'cancelled']) {
    const { ride } = set(arrivedAt(45), status, { now: 80 });
    assert.deepEqual(waitAt(ride, 500), { minutes: 20, running: false });
  }
  const started = tap(arrivedAt(45), 'in_progress', { now: 80 }).ride;
  assert.equal(waitAt(tap(started, 'completed', { now: 140 }).ride, 500).minutes, 20);
});

test('waiting goes on after a mistaken start is put back', () => {
  const started = tap(arrivedAt(45), 'in_progress', { now: 65 }).ride;
  const { ride } = set(started, 'waiting_at_pickup', { now: 70 });
  assert.deepEqual(waitAt(ride, 90), { minutes: 30, running: true });
});

test('there is no waiting before the present driver has arrived', () => {
  assert.equal(waitAt(rideAt('on_the_way'), 90), null);
  assert.equal(waitAt(edit(arrivedAt(45), { driverId: 'dana' }).ride, 90), null);
});
