import { MINUTE } from './time.js';

/** A ride's booked time, in milliseconds. rules/availability.js says what an overlap of two means. */
export function spanOf({ pickupAt, durationMin }) {
  const start = Date.parse(pickupAt);
  return { start, end: start + durationMin * MINUTE };
}
