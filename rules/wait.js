import { firstTimeOf, isInOrder, stepTimesOf } from './ride/legs.js';
import { isFinished } from './status.js';
import { MINUTE } from './time.js';

const UNKNOWN = { minutes: null, running: false };

const waitStartOf = (ride) =>
  Math.max(Date.parse(firstTimeOf(ride, 'waiting_at_pickup')), Date.parse(ride.pickupAt));

/**
 * Waiting time: from the later of the first arrival and the pickup time, until the passenger is
 * first aboard or the ride is called off. Its `minutes` are null where the times don't tell.
 * A ride that has not got as far as the pickup has no wait at all.
 */
export function waitOf(ride, now) {
  const { completed, cancelled } = ride.statusTimes;
  const arrivedAt = firstTimeOf(ride, 'waiting_at_pickup');
  const boardedAt = firstTimeOf(ride, 'in_progress');
  if (!arrivedAt) return boardedAt || completed ? UNKNOWN : null;

  const endedAt = boardedAt ?? (completed ? undefined : cancelled);
  const records = [[arrivedAt, endedAt], ...[...ride.legs, ride].map(stepTimesOf)];
  if (!records.every(isInOrder) || (!endedAt && isFinished(ride))) return UNKNOWN;

  const from = waitStartOf(ride);
  const until = endedAt ? Date.parse(endedAt) : now;
  return { minutes: Math.max(0, Math.floor((until - from) / MINUTE)), running: !endedAt };
}

/** The wait to bill from, in minutes. Null unless it is over and known. */
export function waitMinOf(ride) {
  const wait = waitOf(ride, 0);
  return wait && !wait.running ? wait.minutes : null;
}

/** The minutes of a wait after one driver was taken off the ride, and before the next one arrived. */
export function waitBetweenDriversOf(ride, now) {
  const { minutes } = (ride.legs.length > 0 && waitOf(ride, now)) || {};
  if (!minutes) return 0;
  const start = waitStartOf(ride);
  const end = start + minutes * MINUTE;
  const clipped = (at) => (at ? Math.min(Date.parse(at), end) : end);
  const stays = [...ride.legs, ride]
    .map(({ statusTimes, endedAt }) => [statusTimes.waiting_at_pickup, endedAt])
    .filter(([arrivedAt]) => arrivedAt)
    .sort();

  let between = 0;
  let lastLeft = start;
  for (const [arrivedAt, leftAt] of stays) {
    between += Math.max(0, clipped(arrivedAt) - lastLeft);
    lastLeft = Math.max(lastLeft, clipped(arrivedAt), clipped(leftAt));
  }
  return Math.round((between + end - lastLeft) / MINUTE);
}
