import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { hourlyTimeOf } from '../hourly.js';
import { correctTimes } from '../ride/corrections.js';
import { isInOrder, isOfficeTime, stepTimesOf, workedTimesOf } from '../ride/legs.js';
import { afterTapsOfItsMinute, isUnlikelyTime } from '../ride/times.js';
import { DRIVER_STEPS } from '../status.js';
import { waitMinOf } from '../wait.js';
import { book, context, drive, edit, minute, minutesOf, rideAt, set, tap } from './rides.js';

// The pickup is at minute 60.
const driven = drive(rideAt('assigned'), [20, 55, 119, 150]);

function correct(ride, minutes, leg) {
  const times = Object.entries(minutes).map(([step, at]) => [step, at && minute(at)]);
  return correctTimes(
    ride,
    { leg, statusTimes: Object.fromEntries(times) },
    context('office', 200),
  );
}

const officeSteps = (ride) => DRIVER_STEPS.filter((step) => isOfficeTime(ride, step));

test('the office corrects a time without moving the ride, and only that time is marked as its own', () => {
  const { ride } = correct(driven, { waiting_at_pickup: 55, in_progress: 65 });
  assert.deepEqual([ride.status, ride.version], ['completed', driven.version + 1]);
  assert.deepEqual([waitMinOf(driven), waitMinOf(ride)], [59, 5]);
  assert.deepEqual(officeSteps(ride), ['in_progress']);
  assert.deepEqual(correct(driven, { completed: 150 }), { ride: driven });
});

test('the office fills in a skipped step, and takes away a time that is wrong', () => {
  const skipped = set(rideAt('on_the_way'), 'completed', { now: 150 }).ride;
  const { ride } = correct(skipped, { waiting_at_pickup: 50, in_progress: 72 });
  assert.equal(waitMinOf(ride), 12);
  assert.equal(waitMinOf(correct(ride, { in_progress: null }).ride), null);
});

test('a time that is out of order, still to come, or of a step not reached is refused', () => {
  for (const [{ refusal }, fault, step] of [
    [correct(driven, { in_progress: 10 }), 'before', 'waiting_at_pickup'],
    [correct(driven, { on_the_way: 160 }), 'after', 'waiting_at_pickup'],
    [set(driven, 'completed', { at: 100, now: 200 }), 'before', 'in_progress'],
    [correct(driven, { completed: 300 }), 'future', 'completed'],
    [correct(driven, { completed: null }), 'needed', 'completed'],
    [correct(rideAt('on_the_way'), { in_progress: 10 }), 'notReached', 'in_progress'],
  ]) {
    assert.deepEqual([refusal.key, refusal.params?.step], [`times.faults.${fault}`, step]);
  }
  assert.ok(correct(driven, { in_progress: 160, completed: 170 }).ride);
});

test('no times that the office gives can put the steps out of order', () => {
  const change = fc.tuple(
    fc.constantFrom(...DRIVER_STEPS),
    fc.integer({ min: 1, max: 199 }),
    fc.boolean(),
  );
  const property = fc.property(fc.array(change), (changes) => {
    let ride = driven;
    for (const [step, at, moves] of changes) {
      ride =
        (moves ? set(ride, step, { at, now: 200 }) : correct(ride, { [step]: at })).ride ?? ride;
      assert.ok(isInOrder(stepTimesOf(ride)));
    }
  });
  fc.assert(property, { seed: 1 });
});

test('a status set back with a time takes that time', () => {
  const { ride } = set(driven, 'in_progress', { at: 65, now: 200 });
  assert.deepEqual([minutesOf(ride).in_progress, waitMinOf(ride)], [65, 5]);
});

test('a tap just after the office set that step is no error, and changes no time', () => {
  const { ride } = set(rideAt('waiting_at_pickup'), 'in_progress', { now: 70 });
  const result = tap(ride, 'in_progress', { now: 71 });
  assert.deepEqual(
    [result.refusal, result.ride.statusTimes, result.entry.status],
    [undefined, ride.statusTimes, undefined],
  );
});

test('a typed minute may follow a tap in that minute, and one far from the booking is doubted', () => {
  const ride = drive(rideAt('assigned'), [20, 55.5]);
  assert.equal(afterTapsOfItsMinute(ride, 'in_progress', minute(55)), minute(55.5));
  assert.equal(afterTapsOfItsMinute(ride, 'in_progress', minute(54)), minute(54));
  const doubted = (step, minutes) => minutes.filter((at) => isUnlikelyTime(ride, step, minute(at)));
  assert.deepEqual(doubted('completed', [-525_600, 50, 130, 900]), [-525_600, 50, 900]);
  assert.deepEqual(doubted('on_the_way', [-660, -60, 70]), [-660]);
});

test('a handover keeps the first driver’s times, and each driver’s hours are their own', () => {
  const started = drive(rideAt('assigned'), [20, 55, 100]);
  for (const { ride } of [
    edit(started, { driverId: 'dana' }, { now: 110 }),
    edit(set(started, 'scheduled', { now: 110 }).ride, { driverId: 'dana' }, { now: 112 }),
  ]) {
    assert.deepEqual(ride.legs[0].statusTimes, started.statusTimes);
    const done = drive(ride, [115, 130, 131, 160], 'dana');
    assert.deepEqual(
      workedTimesOf(done).map(({ driverId, minutes }) => `${driverId} ${minutes}`),
      ['sam 90', 'dana 45'],
    );
  }
  assert.deepEqual(edit(rideAt('assigned'), { driverId: 'dana' }).ride.legs, []);
  assert.equal(workedTimesOf(set(rideAt('assigned'), 'completed').ride)[0].minutes, null);
});

test('the office corrects an earlier driver’s time, and with it the wait', () => {
  const { ride } = edit(
    drive(rideAt('assigned'), [20, 55, 100]),
    { driverId: 'dana' },
    { now: 110 },
  );
  const corrected = correct(ride, { in_progress: 70 }, 0).ride;
  assert.deepEqual([waitMinOf(corrected), corrected.statusTimes], [10, ride.statusTimes]);
  assert.ok(correct(ride, { in_progress: 70 }, 1).refusal.fields.leg);
});

test('a second handover never sends the next driver to the first one’s meeting place', () => {
  const first = edit(rideAt('in_progress'), { driverId: 'dana' }).ride;
  const met = { ...first, handoverAddress: { text: 'Exit 4' } };
  assert.equal(edit(met, { driverId: 'lee' }).ride.handoverAddress.text, 'Exit 4');
  assert.equal(set(drive(met, [40, 50, 51], 'dana'), 'scheduled').ride.handoverAddress, null);
});

test('hourly time runs from the pickup time once the car is there, or from an earlier start', () => {
  const hire = book({ driverId: 'sam', serviceType: 'hourly', durationMin: 180 });
  function usedAndLeft(taps, now) {
    const time = hourlyTimeOf(drive(hire, taps), Date.parse(minute(now)));
    return time && [time.usedMin, time.leftMin];
  }
  assert.equal(usedAndLeft([20], 70), null);
  assert.equal(usedAndLeft([20, 40], 50), null);
  assert.deepEqual(usedAndLeft([20, 40, 90], 100), [40, 140]);
  assert.deepEqual(usedAndLeft([20, 40, 45], 100), [55, 125]);
  assert.deepEqual(usedAndLeft([20, 75, 80, 275], 900), [200, -20]);
  assert.equal(hourlyTimeOf(driven, Date.parse(minute(200))), null);
});
