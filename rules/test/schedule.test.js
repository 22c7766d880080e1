import assert from 'node:assert/strict';
import { test } from 'node:test';
import { spanOfDays } from '../board.js';
import { createBoardIndex } from '../boardIndex.js';
import { blockOf, lanesOf, UNASSIGNED } from '../schedule.js';
import { spanOf } from '../span.js';
import { HOUR } from '../time.js';
import { anyRides, FACTS, holds, rideIn } from './boardRides.js';

const { now, timezone } = FACTS;
const [day, nextDay] = ['2030-06-20', '2030-06-21'].map((date) => spanOfDays([date], timezone));

const entriesOf = (rides) => createBoardIndex()(rides, FACTS).entries;
const drawn = (ride, on) => blockOf(entriesOf([ride])[0], on, now);

test('each of the day’s rides is in its own lane, and none covers another', () => {
  holds(anyRides, (rides) => {
    const laneOf = ({ driverId }) => driverId;
    const lanes = lanesOf(entriesOf(rides), { laneIds: ['idle', 'sam'], laneOf, day, now });
    assert.deepEqual(
      lanes.slice(0, 3).map(({ id }) => id),
      [UNASSIGNED, 'idle', 'sam'],
    );
    for (const ride of rides) {
      const { start, end } = spanOf(ride);
      if (start >= day.end || end <= day.start) continue;
      const holding = lanes.filter(({ blocks }) => blocks.some((block) => block.ride === ride));
      assert.deepEqual(
        holding.map(({ id }) => id),
        [ride.driverId ?? UNASSIGNED],
      );
    }
    for (const { blocks, rows } of lanes) {
      for (const a of blocks) {
        assert.ok(a.row < rows && a.start >= day.start && a.start < a.end && a.end <= day.end);
        const covers = (b) => b !== a && b.row === a.row && b.start < a.end && a.start < b.end;
        assert.ok(!blocks.some(covers));
      }
    }
  });
});

test('a ride that crosses midnight is on both days, cut there', () => {
  const ride = { ...rideIn(0, { durationMin: 180 }), pickupAt: '2030-06-21T03:00:00.000Z' };
  const midnight = day.end;
  assert.deepEqual(drawn(ride, day), {
    start: midnight - HOUR,
    end: midnight,
    beganEarlier: false,
    endsLater: true,
  });
  assert.deepEqual(drawn(ride, nextDay), {
    start: midnight,
    end: midnight + 2 * HOUR,
    beganEarlier: true,
    endsLater: false,
  });
});

test('a trip that runs over keeps its lane until now', () => {
  const booked = rideIn(-180, { durationMin: 60 });
  assert.equal(drawn({ ...booked, status: 'in_progress' }, day).end, now);
  assert.equal(drawn({ ...booked, status: 'completed' }, day).end, now - 2 * HOUR);
});
