import assert from 'node:assert/strict';
import { test } from 'node:test';
import { decideLateRecord } from '../ride/lateDecision.js';
import { keepIfLate } from '../ride/lateRecords.js';
import { isOfficeTime, workedTimesOf } from '../ride/legs.js';
import { isUnseen } from '../ride/seen.js';
import { DRIVER_STEPS, isOpen } from '../status.js';
import { waitMinOf } from '../wait.js';
import { context, drive, edit, minutesOf, rideAt, see, set, tap } from './rides.js';

/** Sam's taps, at these minutes of the four steps, arriving at minute 200. The pickup is at 60. */
const lateTaps = (ride, minutes, by = 'sam') =>
  minutes.reduce((soFar, at, index) => {
    const result = at && tap(soFar, DRIVER_STEPS[index], { by, at, now: 200 });
    return result ? keepIfLate(result, context(by, 200)).ride : soFar;
  }, ride);

const decide = (ride, decision) => decideLateRecord(ride, decision, context('office', 210));
const used = (ride) => decide(ride, { use: true }).ride;
const standing = ({ status, driverId }) => `${status} ${driverId}`;
const toDana = (ride, now = 90) => edit(ride, { driverId: 'dana' }, { now }).ride;

test('a whole trip driven offline replaces a completion, a cancellation or a reassignment', () => {
  const assigned = rideAt('assigned');
  for (const overtaken of [
    set(assigned, 'completed', { now: 190 }).ride,
    set(assigned, 'cancelled', { now: 90 }).ride,
    set(assigned, 'scheduled', { now: 90 }).ride,
    toDana(assigned),
    set(toDana(assigned), 'completed', { now: 190 }).ride,
  ]) {
    const flagged = lateTaps(overtaken, [20, 55, 80, 130]);
    assert.deepEqual(
      [flagged.statusTimes, flagged.version],
      [overtaken.statusTimes, overtaken.version],
    );
    assert.ok(isOpen(flagged));

    const ride = used(flagged);
    const { assigned: _, ...steps } = minutesOf(ride);
    assert.deepEqual(steps, {
      on_the_way: 20,
      waiting_at_pickup: 55,
      in_progress: 80,
      completed: 130,
    });
    assert.deepEqual([standing(ride), ride.lateTaps, ride.officeSteps], ['completed sam', [], {}]);
  }
});

test('a late On The Way is kept, and flags nothing', () => {
  const ride = lateTaps(set(rideAt('assigned'), 'completed').ride, [20]);
  assert.deepEqual([ride.lateTaps.length, isOpen(ride)], [1, false]);
});

test('a record that stops at the pickup gives a cancelled ride its wait, and leaves it cancelled', () => {
  const ride = used(lateTaps(set(rideAt('assigned'), 'cancelled', { now: 90 }).ride, [20, 55]));
  assert.deepEqual([standing(ride), waitMinOf(ride)], ['cancelled sam', 30]);
});

test('a completed ride never goes back', () => {
  for (const before of [rideAt('assigned'), toDana(rideAt('assigned'))]) {
    const ride = used(lateTaps(set(before, 'completed', { now: 190 }).ride, [20, 55, 80]));
    assert.deepEqual([standing(ride), minutesOf(ride).completed], ['completed sam', 190]);
    assert.ok(isOfficeTime(ride, 'completed'));
  }
});

test('a driver who gets the ride back has their earlier taps too, and the displaced one keeps theirs', () => {
  const sent = drive(toDana(drive(rideAt('assigned'), [20])), [95], 'dana');
  const ride = used(lateTaps(sent, [null, 55, 80]));
  assert.deepEqual([standing(ride), minutesOf(ride).on_the_way], ['in_progress sam', 20]);
  assert.deepEqual(
    workedTimesOf(ride).map(({ driverId, minutes }) => `${driverId} ${minutes}`),
    ['dana 115', 'sam null'],
  );
});

test('a ride that returns to its driver under way is not seen until they look at it', () => {
  const ride = used(lateTaps(toDana(rideAt('assigned')), [20, 55, 80]));
  assert.ok(isUnseen(ride));
  assert.ok(!isUnseen(see(ride, { now: 220 }).ride));
});

test('a ride stays with a later driver who has the passenger aboard, and the record becomes a leg', () => {
  const taken = drive(toDana(rideAt('assigned')), [95, 110, 112], 'dana');
  const ride = used(lateTaps(taken, [20, 55, 80]));
  assert.deepEqual([standing(ride), ride.statusTimes], ['in_progress dana', taken.statusTimes]);
  assert.deepEqual([waitMinOf(ride), workedTimesOf(ride)[0].minutes], [20, 70]);
});

test('taps that a restore has left ahead of the ride take it forward', () => {
  const ride = used(lateTaps(rideAt('assigned'), [null, null, 80, 130]));
  assert.deepEqual([standing(ride), waitMinOf(ride)], ['completed sam', null]);
});

test('where the office ran ahead of the driver, their record has every step', () => {
  const ahead = set(rideAt('on_the_way'), 'in_progress', { now: 62 }).ride;
  assert.equal(waitMinOf(used(lateTaps(ahead, [null, 65, 80]))), 15);
});

test('dropping a record changes nothing else, needs its driver named among several, and works once', () => {
  const cancelled = rideAt('cancelled');
  const flagged = lateTaps(lateTaps(cancelled, [20, 55]), [30], 'dana');
  assert.ok(decide(flagged, { use: false }).refusal.fields.memberId);
  const { ride } = decide(decide(flagged, { use: false, memberId: 'sam' }).ride, { use: false });
  assert.deepEqual(ride, cancelled);
  assert.equal(decide(ride, { use: true }).refusal.code, 'stale_version');
});
