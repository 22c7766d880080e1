// Rides that are booked together: on several days, in several cars, or both.
import { dequal } from 'dequal/lite';
import moment from 'moment-timezone';
import { signTextFor } from '../input/reservation.js';
import { LIMITS } from '../limits.js';
import { refuseField } from '../refusal.js';
import { isFinished, isUnderWay } from '../status.js';
import { addDays, clockOf, dayOf } from '../time.js';
import { FORM_FIELDS } from './fields.js';
import { hasLeftPickup } from './legs.js';

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

// Two cars that leave together can't share these.
const FOR_ONE_CAR = { driverId: null, carId: null };

/** Monday is 1. */
const weekdayOf = (day) => new Date(day).getUTCDay() || 7;

/** A time that daylight saving skips on that day comes an hour later. */
const sameClockOn = (day, instant, timezone) =>
  moment.tz(`${day} ${clockOf(instant, timezone)}`, timezone).toISOString();

/** `{places}`, a `{day, car}` for each ride, or a refusal. The first day counts whatever its weekday. */
export function planSeries(firstDay, { repeat, cars }) {
  if (repeat?.until < firstDay) return refuseField('repeat', 'series.faults.endsEarly');
  const places = [];
  for (let day = firstDay; day <= (repeat?.until ?? firstDay); day = addDays(day, 1)) {
    if (day !== firstDay && !repeat.weekdays.includes(weekdayOf(day))) continue;
    for (let car = 1; car <= cars; car += 1) places.push({ day, car });
    if (places.length > LIMITS.series)
      return refuseField('repeat', 'series.faults.tooMany', { limit: LIMITS.series });
  }
  return { places };
}

/** The first ride's form, for another place in its series. */
export function formAt({ day, car }, form, timezone) {
  const isFirstDay = day === dayOf(form.pickupAt, timezone);
  const pickupAt = isFirstDay ? form.pickupAt : sameClockOn(day, form.pickupAt, timezone);
  return { ...form, pickupAt, ...(car > 1 && FOR_ONE_CAR) };
}

/** A ride that was handed over with its passenger aboard is back at Assigned. */
export const hasBegun = (ride) => isUnderWay(ride) || isFinished(ride) || hasLeftPickup(ride);

const byTurn = (a, b) => Date.parse(a.pickupAt) - Date.parse(b.pickupAt) || a.number - b.number;

/** Those of a series that a change to `ride` and "those that follow" also reaches, in order. */
export const ridesAfter = (ride, series) =>
  series.filter((other) => !hasBegun(other) && byTurn(ride, other) < 0).sort(byTurn);

// Until they are typed, these two follow another field, and so don't count as changed with it.
const typedOf = (ride) => ({
  ...ride,
  passengerName: ride.passengerName === ride.customerName ? '' : ride.passengerName,
  signText: ride.signText === signTextFor(ride.passengerName) ? '' : ride.signText,
});

/** The fields that an edit hands on to the rides that follow. A new date alone is none. */
export function fieldsThatFollow(before, after, timezone) {
  const [from, to] = [before, after].map((ride) => ({
    ...typedOf(ride),
    pickupAt: clockOf(ride.pickupAt, timezone),
  }));
  return FORM_FIELDS.filter((name) => !dequal(to[name], from[name]));
}

/** A `later` ride's form with those `fields` of the `edited` one, on its own date. Null if it has them. */
export function formFollowing(edited, fields, later, timezone) {
  const [to, own] = [edited, later].map((ride) => ({
    ...typedOf(ride),
    pickupAt: sameClockOn(dayOf(later.pickupAt, timezone), ride.pickupAt, timezone),
  }));
  const isSameCar = later.carInGroup?.number === edited.carInGroup?.number;
  const changes = fields
    .filter((name) => !dequal(to[name], own[name]) && (isSameCar || !(name in FOR_ONE_CAR)))
    .map((name) => [name, to[name]]);
  return changes.length > 0 ? { ...typedOf(later), ...Object.fromEntries(changes) } : null;
}
