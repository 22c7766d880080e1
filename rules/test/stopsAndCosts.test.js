import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addCost } from '../ride/costs.js';
import { nextStopOf, tickStop } from '../ride/stops.js';
import { book, context, edit, minute, rideAt } from './rides.js';

const tour = (...stops) => book({ driverId: 'sam', stops });

const tick = (ride, index, text, at, reached) =>
  tickStop(ride, { id: 'tick', at: minute(at), index, text, reached }, context('sam', at));

test('a tick stays with its stop however the office reorders, before it arrives or after', () => {
  const names = ['Hotel', 'Museum', 'Pier', 'Zoo', 'Park'];
  const list = fc.shuffledSubarray(names, { minLength: 1 });
  const property = fc.property(list, list, fc.nat(), (shown, edited, choice) => {
    const index = choice % shown.length;
    const ticked = (ride) => tick(ride, index, shown[index], 70).ride;
    const reordered = (ride) => edit(ride, { stops: edited }).ride;
    for (const ride of [reordered(ticked(tour(...shown))), ticked(reordered(tour(...shown)))]) {
      assert.deepEqual(
        edited.filter((_, place) => ride.stopTimes[place]),
        edited.filter((name) => name === shown[index]),
      );
    }
  });
  fc.assert(property, { seed: 1 });
});

test('a tour that calls twice at one place has each call ticked in turn', () => {
  const first = tick(tour('Hotel', 'Museum', 'Hotel'), 0, 'Hotel', 70).ride;
  const longer = edit(first, { stops: ['Zoo', 'Park', 'Hotel', 'Museum', 'Hotel'] }).ride;
  const { ride } = tick(longer, 2, 'Hotel', 90);
  assert.deepEqual(ride.stopTimes, [null, null, minute(70), null, minute(90)]);
});

test('the next stop is the first without a tick, which keeps its first time and can be taken back', () => {
  const booked = tour('Hotel', 'Museum');
  const { ride } = tick(tick(booked, 0, '', 70).ride, 0, 'Hotel', 75);
  assert.deepEqual(
    [ride.stopTimes[0], nextStopOf(ride), ride.version],
    [minute(70), 1, booked.version],
  );
  assert.equal(nextStopOf(edit(ride, { stops: ['Pier', 'Hotel', 'Museum'] }).ride), 0);
  assert.equal(nextStopOf(tick(ride, 1, 'Museum', 80).ride), 2);
  assert.equal(nextStopOf(tick(ride, 0, 'Hotel', 80, false).ride), 0);
});

test('a tick of a stop that is gone is refused', () => {
  assert.equal(tick(tour('Hotel'), 0, 'Pier', 70).entry.reason, 'stop_gone');
  assert.ok(tick(tour('Hotel'), 1, '', 70).refusal.fields.index);
});

test('a cost counts if it was entered within a day of the end, however late it arrives, and once', () => {
  const add = (ride, at, by = 'sam') =>
    addCost(ride, { id: 'cost', at: minute(at), kind: 'toll', amount: 900 }, context(by, 9000));
  const { ride } = add(rideAt('completed'), 4 + 24 * 60);
  assert.equal(add(ride, 10).ride.costs.length, 1);
  assert.equal(add(rideAt('completed'), 5 + 24 * 60).entry.reason, 'costs_closed');
  assert.equal(add(rideAt('in_progress'), 10, 'dana').entry.reason, 'not_yours');
});
