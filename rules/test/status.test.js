import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { trustedTime } from '../ride/taps.js';
import { rankOf, STATUSES } from '../status.js';
import { book, edit, minute, minutesOf, rideAt, set, tap } from './rides.js';

const UNFINISHED = ['assigned', 'on_the_way', 'waiting_at_pickup', 'in_progress'];
const CURB = { lat: 40.64, lng: -73.78 };

test('a driver may tap the next step of their own ride, and nothing else', () => {
  const accepted = STATUSES.flatMap((from) =>
    STATUSES.filter((to) => !tap(rideAt(from), to).refusal).map((to) => [from, to]),
  );
  assert.deepEqual(accepted, [
    ['assigned', 'on_the_way'],
    ['on_the_way', 'waiting_at_pickup'],
    ['waiting_at_pickup', 'in_progress'],
    ['in_progress', 'completed'],
  ]);
});

test('a refused tap says why, for the driver and for the history', () => {
  for (const [status, by, code, reason] of [
    ['assigned', 'dana', 'forbidden', 'not_yours'],
    ['in_progress', 'sam', 'not_allowed', 'wrong_step'],
    ['completed', 'sam', 'not_allowed', 'completed'],
    ['cancelled', 'sam', 'not_allowed', 'cancelled'],
  ]) {
    const { refusal, entry } = tap(rideAt(status), 'on_the_way', { by });
    assert.deepEqual([refusal.code, entry.kind, entry.reason], [code, 'refused', reason]);
  }
});

test('a new driver takes an unfinished ride from the top, and no driver makes it scheduled', () => {
  assert.deepEqual(minutesOf(edit(book(), { driverId: 'sam' }).ride), {
    scheduled: 0,
    assigned: 30,
  });
  for (const from of UNFINISHED) {
    for (const [driverId, status] of [
      ['dana', 'assigned'],
      [null, 'scheduled'],
    ]) {
      const { ride, entry } = edit(rideAt(from), { driverId });
      assert.deepEqual(
        [ride.status, entry.status, minutesOf(ride)],
        [status, status, { [status]: 30 }],
      );
    }
  }
});

test('a finished ride keeps its status and times through a change of driver', () => {
  for (const before of [rideAt('completed'), rideAt('cancelled')]) {
    for (const driverId of ['dana', null]) {
      const { ride } = edit(before, { driverId });
      assert.deepEqual([ride.status, ride.statusTimes], [before.status, before.statusTimes]);
    }
  }
});

test('the office sets any status from any other, except assigned with no driver', () => {
  for (const from of STATUSES) {
    for (const to of STATUSES) {
      const { ride, refusal } = set(rideAt(from), to);
      if (from === 'scheduled' && to === 'assigned') assert.ok(refusal.fields.driverId);
      else
        assert.deepEqual(
          [ride.status, ride.driverId],
          [to, [from, to].includes('scheduled') ? null : 'sam'],
        );
    }
  }
});

test('the office gives a step its time, or corrects it', () => {
  const { ride } = set(rideAt('assigned'), 'completed', { at: 20 });
  assert.deepEqual(minutesOf(ride), { assigned: 0, completed: 20 });
  assert.equal(minutesOf(set(ride, 'completed', { at: 25 }).ride).completed, 25);
  assert.deepEqual(set(ride, 'completed'), { ride });
});

test('moving back clears the later times, and the step returned to keeps its own', () => {
  const { ride } = set(rideAt('completed'), 'on_the_way');
  assert.deepEqual(minutesOf(ride), { assigned: 0, on_the_way: 1 });
});

test('a tap made before the office skipped its step takes that step, once', () => {
  const skipped = set(rideAt('assigned'), 'in_progress', { now: 20 }).ride;
  const { ride } = tap(skipped, 'waiting_at_pickup', { at: 10, location: CURB });
  assert.deepEqual(minutesOf(ride), { assigned: 0, waiting_at_pickup: 10, in_progress: 20 });
  assert.deepEqual(
    [ride.status, ride.version, ride.lastDriverLocation],
    ['in_progress', skipped.version, CURB],
  );

  assert.ok(tap(ride, 'waiting_at_pickup', { at: 11 }).refusal);
  assert.ok(tap(skipped, 'waiting_at_pickup', { at: 21 }).refusal);
  assert.ok(tap(set(skipped, 'completed').ride, 'waiting_at_pickup', { at: 10 }).refusal);
});

test('a phone’s time stands, unless it is over two minutes ahead', () => {
  const stored = [-5000, 2, 2.01].map((ahead) => trustedTime(minute(ahead), minute(0)));
  assert.deepEqual(stored, [-5000, 2, 0].map(minute));
  assert.equal(trustedTime(null, minute(0)), minute(0));
});

const anyStatus = fc.constantFrom(...STATUSES);
const anyAction = fc.oneof(
  fc.record({ driverId: fc.constantFrom('sam', 'dana', null) }),
  fc.record({ status: anyStatus }),
  {
    weight: 4,
    arbitrary: fc.record({
      status: anyStatus,
      by: fc.constantFrom('sam', 'dana'),
      delay: fc.nat(5),
    }),
  },
);

function act(ride, { driverId, status, by, delay }, now) {
  if (by) return tap(ride, status, { by, now, at: now - delay });
  return status ? set(ride, status, { now }) : edit(ride, { driverId }, { now });
}

test('whatever the office and two drivers do, a ride stays consistent', () => {
  const property = fc.property(fc.array(anyAction, { size: 'medium' }), (actions) => {
    let before = book();
    for (const [index, action] of actions.entries()) {
      const untouched = structuredClone(before);
      const { ride = before, refusal, entry } = act(before, action, index + 1);
      assert.deepEqual(before, untouched);
      if (refusal) assert.deepEqual(ride, before);

      const moved = rankOf(ride.status) - rankOf(before.status);
      if (moved) assert.deepEqual([ride.version, entry.status], [before.version + 1, ride.status]);
      if (moved && action.by) assert.deepEqual([moved, action.by], [1, before.driverId]);
      if (ride.status === 'scheduled') assert.equal(ride.driverId, null);
      if (ride.status === 'assigned') assert.ok(ride.driverId);
      assert.equal(Math.max(...Object.keys(ride.statusTimes).map(rankOf)), rankOf(ride.status));
      before = ride;
    }
  });
  fc.assert(property, { seed: 1 });
});
