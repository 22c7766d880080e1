import { firstTimeOf, isInOrder, stepTimesOf } from './ride/legs.js';
import { isFinished } from './status.js';
import { MINUTE } from './time.js';

const UNKNOWN = { minutes: null, running: false };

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

  const from = Math.max(Date.parse(arrivedAt), Date.parse(ride.pickupAt));
  const until = endedAt ? Date.parse(endedAt) : now;
  return { minutes: Math.max(0, Math.floor((until - from) / MINUTE)), running: !endedAt };
}

/** The wait to bill from, in minutes. Null unless it is over and known. */
export function waitMinOf(ride) {
  const wait = waitOf(ride, 0);
  return wait && !wait.running ? wait.minutes : null;
}
