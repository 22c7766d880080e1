import assert from 'node:assert/strict';
import { test } from 'node:test';
import { waitBetweenDriversOf, waitMinOf, waitOf } from '../wait.js';
import { drive, edit, minute, rideAt, set, tap } from './rides.js';

// The pickup is at minute 60.
const arrivedAt = (now) => tap(rideAt('on_the_way'), 'waiting_at_pickup', { now }).ride;
const waitAt = (ride, now) => waitOf(ride, Date.parse(minute(now)));

test('waiting runs from the later of arrival and pickup time, in whole minutes', () => {
  assert.deepEqual(waitAt(arrivedAt(45), 55), { minutes: 0, running: true });
  assert.deepEqual(waitAt(arrivedAt(45), 72.9), { minutes: 12, running: true });
  assert.deepEqual(waitAt(arrivedAt(70), 75), { minutes: 5, running: true });
});

test('waiting stops when the ride starts or is called off', () => {
  for (const status of ['in_progress', 'cancelled']) {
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

test('there is no waiting before a driver has arrived', () => {
  assert.equal(waitAt(rideAt('on_the_way'), 90), null);
  assert.equal(waitAt(rideAt('cancelled'), 90), null);
});

test('a wait with a missing end or start, or with times out of order, is unknown', () => {
  const completed = set(arrivedAt(55), 'completed', { now: 199 }).ride;
  for (const ride of [
    completed,
    set(completed, 'cancelled', { now: 210 }).ride,
    set(rideAt('on_the_way'), 'in_progress', { now: 80 }).ride,
    tap(arrivedAt(90), 'in_progress', { at: 70, now: 95 }).ride,
  ]) {
    assert.deepEqual(waitAt(ride, 500), { minutes: null, running: false });
    assert.equal(waitMinOf(ride), null);
  }
});

test('a wait is counted across a handover, from the first arrival to the first start', () => {
  const handedOver = (ride, now) =>
    ['on_the_way', 'waiting_at_pickup', 'in_progress'].reduce(
      (soFar, step, index) => tap(soFar, step, { by: 'dana', now: now + 10 * (index + 1) }).ride,
      edit(ride, { driverId: 'dana' }, { now }).ride,
    );
  const started = tap(arrivedAt(55), 'in_progress', { now: 100 }).ride;
  assert.equal(waitMinOf(handedOver(started, 120)), 40);
  assert.equal(waitMinOf(handedOver(arrivedAt(65), 70)), 35);
});

test('the part of a wait that fell between two drivers is counted, and told apart', () => {
  const toDana = (now) => edit(arrivedAt(45), { driverId: 'dana' }, { now }).ride;
  const parts = (ride, now = 500) => [
    waitAt(ride, now).minutes,
    waitBetweenDriversOf(ride, Date.parse(minute(now))),
  ];
  assert.deepEqual(parts(drive(toDana(50), [52, 75, 75], 'dana')), [15, 15]);
  assert.deepEqual(parts(drive(toDana(70), [72, 90, 95], 'dana')), [35, 20]);
  assert.deepEqual(parts(drive(toDana(50), [52, 58, 80], 'dana')), [20, 0]);
  assert.deepEqual(parts(toDana(65), 72), [12, 7]);
  assert.deepEqual(parts(set(toDana(65), 'cancelled', { now: 200 }).ride), [140, 135]);
  const started = tap(arrivedAt(55), 'in_progress', { now: 100 }).ride;
  assert.deepEqual(parts(edit(started, { driverId: 'dana' }, { now: 120 }).ride), [40, 0]);
});
