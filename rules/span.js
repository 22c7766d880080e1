import { MINUTE } from './time.js';

/** A ride's booked time, as a `start` and an `end` in milliseconds. */
export function spanOf({ pickupAt, durationMin }) {
  const start = Date.parse(pickupAt);
  return { start, end: start + durationMin * MINUTE };
}
