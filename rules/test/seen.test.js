import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { changesOf, isUnseen } from '../ride/seen.js';
import { book, edit, minute, rideAt, see, set, tap } from './rides.js';

const seenRide = (status = 'assigned') => see(rideAt(status), { now: 10 }).ride;

test('a ride is unseen until its own driver opens it, and the first look counts', () => {
  assert.equal(book({ driverId: 'sam' }).seenAt, null);
  assert.equal(see(rideAt('assigned'), { by: 'dana' }).refusal.code, 'forbidden');
  assert.equal(see(seenRide()).ride.seenAt, minute(10));
});

test('a cancellation is news, and a new driver has seen nothing', () => {
  assert.deepEqual(set(seenRide(), 'cancelled').ride.unseenChanges, { status: 'assigned' });
  const { ride } = edit(seenRide(), { driverId: 'dana', passengerCount: 5 });
  assert.deepEqual([ride.seenAt, ride.unseenChanges], [null, {}]);
});

test('a driver’s own changes, office-only fields and edits to history are no news', () => {
  for (const { ride } of [
    tap(seenRide(), 'on_the_way'),
    edit(seenRide(), {}),
    edit(seenRide(), { passengerCount: 5 }, { by: 'sam' }),
    edit(seenRide(), { customerEmail: 'accounts@example.com' }),
    edit(seenRide('completed'), { passengerNotes: 'Left an umbrella' }),
  ]) {
    assert.deepEqual([ride.seenAt, ride.unseenChanges], [minute(10), {}]);
  }
});

test('edits to a finished ride become news when it is reopened, and only that once', () => {
  for (const status of ['cancelled', 'completed']) {
    const moved = edit(seenRide(status), { pickupAt: minute(90), passengerCount: 5 }).ride;
    const movedAgain = edit(moved, { pickupAt: minute(120), passengerCount: 2 }).ride;
    const reopened = set(movedAgain, 'assigned').ride;
    assert.deepEqual(reopened.unseenChanges, { status, pickupAt: minute(60) });

    const { ride } = edit(see(reopened).ride, { flightNumber: 'BA117' });
    assert.deepEqual(ride.unseenChanges, { flightNumber: '' });
  }
});

const EDITS = {
  passengerCount: fc.integer({ min: 1, max: 3 }),
  pickupAt: fc.constantFrom(minute(60), minute(90)),
  flightNumber: fc.constantFrom('', 'BA117'),
};

test('unseen changes are exactly what differs from the copy that the driver last saw', () => {
  const step = fc.record({
    fields: fc.record(EDITS, { requiredKeys: [] }),
    opens: fc.option(fc.nat(2)),
  });
  const differences = (copy, ride) =>
    Object.keys(EDITS)
      .filter((name) => copy[name] !== ride[name])
      .map((name) => [name, copy[name]]);

  const property = fc.property(fc.array(step), (steps) => {
    let ride = seenRide();
    let lastSeen = ride;
    const copies = [];
    for (const { fields, opens } of steps) {
      ({ ride } = edit(ride, fields));
      copies.unshift(ride);
      // The phone may hold a copy from a few edits ago.
      if (copies[opens]) {
        ({ ride } = see(ride, { version: copies[opens].version }));
        const since = copies.slice(0, opens + 1);
        if (since.every((copy) => differences(copy, ride).length === 0)) lastSeen = ride;
      }
      const unseen = differences(lastSeen, ride);
      assert.deepEqual(ride.unseenChanges, Object.fromEntries(unseen));
      if (unseen.length > 0) assert.equal(ride.seenAt, null);
    }
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});

test('a change that is undone is still shown, since the driver may have read it', () => {
  const moved = edit(seenRide('on_the_way'), { pickupAt: minute(90) }).ride;
  const back = edit(moved, { pickupAt: minute(60) }).ride;
  const { ride } = see(back, { version: moved.version });
  assert.deepEqual([isUnseen(ride), changesOf(ride)], [true, { pickupAt: minute(90) }]);
});

test('a step settles a status that the office put back, and no other change', () => {
  const putBack = set(seenRide('in_progress'), 'waiting_at_pickup').ride;
  assert.equal(isUnseen(tap(putBack, 'in_progress').ride), false);
  const { ride } = tap(edit(putBack, { passengerCount: 5 }).ride, 'in_progress');
  assert.deepEqual([isUnseen(ride), ride.unseenChanges], [true, { passengerCount: 2 }]);
});

test('only a driver who may still expect a ride is untold of losing it', () => {
  const untoldAfter = (ride, options) => edit(ride, { driverId: 'dana' }, options).ride.untold;
  assert.deepEqual(untoldAfter(rideAt('on_the_way')), ['sam']);
  assert.deepEqual(untoldAfter(rideAt('cancelled')), ['sam']);
  assert.deepEqual(untoldAfter(seenRide('cancelled')), []);
  assert.deepEqual(untoldAfter(rideAt('completed')), []);
  assert.deepEqual(untoldAfter(rideAt('assigned'), { by: 'sam' }), []);
  const danas = edit(rideAt('assigned'), { driverId: 'dana' }).ride;
  assert.deepEqual(edit(danas, { driverId: 'sam' }).ride.untold, ['dana']);
});
