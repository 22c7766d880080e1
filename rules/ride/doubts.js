import moment from 'moment-timezone';
import { DAY, MINUTE, toInstant } from '../time.js';

// A caller who wants a car "now" is typed in a little after that.
const JUST_PAST = 30 * MINUTE;
const FAR_AHEAD = 366 * DAY;

/** Every instant that a zone's clocks show as this one: two in the hour that they go back over. */
export function instantsOfSameClock(instant, timezone) {
  const time = Date.parse(instant);
  const offsetAt = (when) => moment.tz.zone(timezone).utcOffset(when) * MINUTE;
  const onClock = time - offsetAt(time);
  return [...new Set([offsetAt(time - DAY), offsetAt(time + DAY)])]
    .filter((offset) => offsetAt(onClock + offset) === offset)
    .map((offset) => toInstant(onClock + offset));
}

/** Why a pickup time that is allowed may still be a slip. `outward` is the ride that it returns from. */
export function doubtsAbout(pickupAt, { now, timezone, outward }) {
  const time = Date.parse(pickupAt);
  const doubts = {
    past: time < now - JUST_PAST,
    farAhead: time > now + FAR_AHEAD,
    beforeOutward: outward && pickupAt <= outward.pickupAt,
    repeatedHour: instantsOfSameClock(pickupAt, timezone).length > 1,
  };
  return Object.keys(doubts).filter((name) => doubts[name]);
}
