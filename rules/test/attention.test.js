import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { flagsOf } from '../attention.js';
import { isFinished } from '../status.js';
import { MINUTE } from '../time.js';
import { anyRides, FACTS, holds, NOW, rideIn } from './boardRides.js';

const changed = { seenAt: null, unseenChanges: { passengerCount: 2 } };
const calledOff = { status: 'cancelled', seenAt: null, unseenChanges: { status: 'assigned' } };
const putOff = { seenAt: null, unseenChanges: { pickupAt: rideIn(30).pickupAt } };
const takenFrom = (minutes) => ({
  untold: ['dana'],
  formerDrivers: [{ id: 'dana', pickupAt: rideIn(minutes).pickupAt }],
});
const requested = { status: 'scheduled', bookedOnline: true, changedVersion: 1 };
const report = { kind: 'mistake' };

const CASES = [
  ['no driver, over two hours ahead', 121, { status: 'scheduled' }, []],
  ['no driver, two hours ahead', 120, { status: 'scheduled' }, ['noDriver']],
  ['no driver since yesterday', -1440, { status: 'scheduled' }, ['noDriver']],
  ['a disabled driver, over two hours ahead', 121, { driverId: 'gone' }, ['driverDisabled']],
  ['a disabled driver, two hours ahead', 120, { driverId: 'gone' }, ['driverDisabled']],
  ['assigned, before the lead time', 31, {}, []],
  ['assigned, at the lead time', 30, {}, ['notOnTheWay']],
  ['assigned, at pickup time', 0, {}, ['notThere']],
  ['on the way, before pickup time', 1, { status: 'on_the_way' }, []],
  ['on the way, at pickup time', 0, { status: 'on_the_way' }, ['notThere']],
  ['waiting, after pickup time', -20, { status: 'waiting_at_pickup' }, []],
  ['in progress, a little past its end', -89, { status: 'in_progress' }, []],
  ['in progress, half an hour past its end', -90, { status: 'in_progress' }, ['overrunning']],
  ['an unseen trip, two hours ahead', 120, { seenAt: null }, ['tripUnseen']],
  ['a trip that its driver set off on unopened', 60, { status: 'on_the_way', seenAt: null }, []],
  ['an unseen change, over two hours ahead', 121, changed, []],
  ['an unseen change, two hours ahead', 120, changed, ['changeUnseen']],
  ['an unseen change on the way', 60, { ...changed, status: 'on_the_way' }, ['changeUnseen']],
  ['an unseen change to a completed ride', -60, { ...changed, status: 'completed' }, []],
  ['an unseen cancellation, two hours ahead', 120, calledOff, ['cancellationUnseen']],
  ['an unseen cancellation, within a day of its end', -1499, calledOff, ['cancellationUnseen']],
  ['an unseen cancellation, a day after its end', -1500, calledOff, []],
  ['a pickup put off, unseen, when it was near', 600, putOff, ['changeUnseen']],
  ['a former driver who doesn’t know', 100, takenFrom(100), ['untold']],
  ['a former driver who still has time to learn', 600, takenFrom(600), []],
  ['a former driver who expects it sooner', 600, takenFrom(100), ['untold']],
  ['an online request for next week', 10_000, requested, ['unconfirmed']],
  ['a request that has had a driver', 10_000, { ...requested, changedVersion: 3 }, []],
  ['a cancellation with nobody to tell', 10, { ...calledOff, driverId: null }, []],
  ['a seen cancellation', 10, { status: 'cancelled' }, []],
  ['a report on next week’s ride', 10_000, { report }, ['report']],
  ['a report on last week’s ride', -10_000, { report, status: 'completed' }, ['report']],
  ['several faults at once', 5, { ...changed, report }, ['report', 'notOnTheWay', 'changeUnseen']],
];

for (const [name, minutes, fields, flags] of CASES) {
  test(`${name}: ${flags.join(', ') || 'no flag'}`, () => {
    assert.deepEqual(flagsOf(rideIn(minutes, fields), FACTS), flags);
  });
}

test('the lead time is the company’s own', () => {
  assert.deepEqual(flagsOf(rideIn(170), { ...FACTS, leadMinutes: 180 }), ['notOnTheWay']);
  assert.deepEqual(flagsOf(rideIn(1), { ...FACTS, leadMinutes: 0 }), []);
});

test('no driver is called disabled before the team has loaded', () => {
  assert.deepEqual(flagsOf(rideIn(60), { ...FACTS, driverIds: undefined }), []);
});

test('a clash is flagged however far ahead it is', () => {
  assert.deepEqual(flagsOf(rideIn(10_000), FACTS, true), ['clash']);
});

test('time alone never takes an unfinished ride off the list', () => {
  holds(anyRides, fc.nat(3000), (rides, minutes) => {
    const later = { ...FACTS, now: NOW + minutes * MINUTE };
    for (const ride of rides) {
      if (!isFinished(ride) && flagsOf(ride, FACTS).length > 0)
        assert.notDeepEqual(flagsOf(ride, later), []);
    }
  });
});

test('a ride that everyone forgets ends up needing attention, unless it is finished', () => {
  holds(anyRides, (rides) => {
    const muchLater = { ...FACTS, now: NOW + 20_000 * MINUTE };
    for (const ride of rides) assert.equal(flagsOf(ride, muchLater).length === 0, isFinished(ride));
  });
});
