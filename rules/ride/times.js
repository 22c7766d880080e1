// Whether a time that the office gives to a step can be right.
import { refuse } from '../refusal.js';
import { DRIVER_STEPS, rankOf } from '../status.js';
import { HOUR, MINUTE } from '../time.js';

const CLOCK_TOLERANCE_MS = 2 * MINUTE;
const FAR_FROM_BOOKING_MS = 6 * HOUR;

export const isInFuture = (at, now) => Date.parse(at) - Date.parse(now) > CLOCK_TOLERANCE_MS;

/** Refuses the time in a field, with a message that gives the cause by itself. */
export const refuseTime = (field, key, params) => ({
  refusal: { ...refuse('invalid', key, params).refusal, fields: { [field]: { key, params } } },
});

/** A refusal that names the nearest step in the way of this step's time, or null. */
export function refuseIfOutOfOrder({ statusTimes }, step, field) {
  if (!DRIVER_STEPS.includes(step)) return null;
  const place = DRIVER_STEPS.indexOf(step);
  const at = statusTimes[step];
  const earlier = DRIVER_STEPS.slice(0, place).findLast((other) => statusTimes[other] > at);
  if (earlier) return refuseTime(field, 'times.faults.before', { step: earlier });
  const later = DRIVER_STEPS.slice(place + 1).find((other) => statusTimes[other] < at);
  return later ? refuseTime(field, 'times.faults.after', { step: later }) : null;
}

/** People type whole minutes and taps have seconds, so 11:44 may follow a tap at 11:44:30. */
export const afterTapsOfItsMinute = ({ statusTimes }, step, typedAt) =>
  DRIVER_STEPS.filter((other) => rankOf(other) < rankOf(step))
    .map((other) => statusTimes[other])
    .findLast((at) => at > typedAt && Date.parse(at) - Date.parse(typedAt) < MINUTE) ?? typedAt;

/** Whether a time is so far from the booking that it is more likely a slip. */
export function isUnlikelyTime({ pickupAt, durationMin }, step, at) {
  const sincePickup = Date.parse(at) - Date.parse(pickupAt);
  return (
    DRIVER_STEPS.includes(step) &&
    (sincePickup < (step === 'completed' ? 0 : -FAR_FROM_BOOKING_MS) ||
      sincePickup > durationMin * MINUTE + FAR_FROM_BOOKING_MS)
  );
}
