// Rides made and moved by the rules alone. Times are minutes after noon on one day.
import { checkReservation } from '../input/reservation.js';
import { bookRide, editRide, setStatus } from '../ride/office.js';
import { markSeen } from '../ride/seen.js';
import { applyTap } from '../ride/taps.js';
import { DRIVER_STEPS } from '../status.js';
import { MINUTE, toInstant } from '../time.js';

export const NOON = Date.parse('2030-06-20T12:00:00Z');

export const minute = (count) => toInstant(NOON + count * MINUTE);

export const FORM = {
  customerName: 'Northgate Capital',
  passengerName: 'Amara Okafor',
  passengerCount: 2,
  pickup: 'JFK Terminal 4',
  dropoff: '768 5th Ave',
  pickupAt: minute(60),
  serviceType: 'airport',
};

export const context = (id, now) => ({ by: { id }, now: minute(now) });

function formOf(fields) {
  const { value } = checkReservation(fields, { now: NOON });
  return { ...value, driverName: value.driverId };
}

export const book = (fields) =>
  bookRide(formOf({ ...FORM, ...fields }), { id: 'ride' }, context('office', 0)).ride;

export const edit = (ride, fields, { by = 'office', now = 30 } = {}) =>
  editRide(ride, formOf({ ...ride, ...fields }), context(by, now));

export const set = (ride, status, { at, now = 30 } = {}) =>
  setStatus(ride, { status, at: at && minute(at) }, context('office', now));

export const tap = (ride, status, { by = 'sam', now = 30, at = now, location = null } = {}) =>
  applyTap(ride, { id: 'tap', status, at: minute(at), location }, context(by, now));

export const see = (ride, { by = 'sam', version = ride.version, now = 30 } = {}) =>
  markSeen(ride, { version, at: minute(now) }, context(by, now));

/** The ride with its first steps tapped at these minutes. */
export const drive = (ride, minutes, by = 'sam') =>
  minutes.reduce((soFar, now, index) => tap(soFar, DRIVER_STEPS[index], { by, now }).ride, ride);

/** Sam's ride, tapped up to a status at minutes 1, 2, 3 and 4, or cancelled at minute 5. */
export function rideAt(status) {
  if (status === 'scheduled') return book();
  const assigned = book({ driverId: 'sam' });
  if (status === 'cancelled') return set(assigned, status, { now: 5 }).ride;
  return drive(assigned, [1, 2, 3, 4].slice(0, DRIVER_STEPS.indexOf(status) + 1));
}

export const minutesOf = ({ statusTimes }) =>
  Object.fromEntries(
    Object.entries(statusTimes).map(([status, at]) => [status, (Date.parse(at) - NOON) / MINUTE]),
  );
