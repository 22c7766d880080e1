// Between a ride and what the form's fields hold, going by the ride's table of fields.
import { dequal } from 'dequal/lite';
import { parseDuration, typedDuration } from '../../../../rules/duration';
import { signTextFor } from '../../../../rules/input/reservation';
import { LIMITS } from '../../../../rules/limits';
import { refuseFields } from '../../../../rules/refusal';
import { DEFAULT_DURATION_MIN, FORM_FIELDS, fillBlanks } from '../../../../rules/ride/fields';
import { clockOf, dayOf, instantAt, isDay } from '../../../../rules/time';
import { BLANK_ADDRESS } from '../../../components/form/AddressField';
import { asTyped } from '../../../components/form/useRecordForm';
import { clock as serverClock } from '../../../services/client';

const dayAndClockOf = (instant, timezone) => ({
  day: dayOf(instant, timezone),
  clock: clockOf(instant, timezone),
});

const address = (value) => value ?? BLANK_ADDRESS;

const NOT_PLAIN = {
  pickupAt: (instant, ride, timezone) => instant && dayAndClockOf(instant, timezone),
  durationMin: typedDuration,
  pickup: address,
  dropoff: address,
  // Left blank it follows the customer's name, so that a corrected spelling reaches the sign.
  passengerName: (name, ride) => (name === ride.customerName ? '' : name),
  // Null for as long as it follows the passenger's name.
  signText: (text, ride) => (text === signTextFor(ride.passengerName) ? null : text),
};

/** The zone is one of the values, so that a change of it under an open form stops the save. */
export const valuesOf = (ride, { timezone }) => ({
  timezone,
  ...Object.fromEntries(
    FORM_FIELDS.map((name) => [name, (NOT_PLAIN[name] ?? asTyped)(ride[name], ride, timezone)]),
  ),
});

export function blankValues(day, company) {
  const usual = fillBlanks({
    passengerCount: 1,
    durationMin: DEFAULT_DURATION_MIN,
    serviceType: 'point_to_point',
    vehicleType: company.vehicleTypes[0],
  });
  return { ...valuesOf(usual, company), pickupAt: { day, clock: '' } };
}

/** The same ride again, on a day and with a driver yet to be chosen. */
export function copyValuesOf(ride, company) {
  const values = valuesOf(ride, company);
  const pickupAt = { ...values.pickupAt, day: '' };
  return { ...values, pickupAt, driverId: '', carId: '', copiedFrom: ride.number };
}

/** The way back, at a time and with a driver yet to be chosen. */
export function returnValuesOf(ride, company, today) {
  const outward = valuesOf(ride, company);
  const { day } = outward.pickupAt;
  return {
    ...copyValuesOf(ride, company),
    pickupAt: { day: day > today ? day : today, clock: '' },
    pickup: outward.dropoff,
    stops: [...outward.stops].reverse(),
    dropoff: outward.pickup,
    flightNumber: '',
  };
}

function pickupTimeOf({ pickupAt, timezone }, saved) {
  // An untouched time keeps its seconds, and its side of a repeated hour.
  const isUntouched = saved && dequal(pickupAt, dayAndClockOf(saved.pickupAt, timezone));
  return isUntouched ? saved.pickupAt : instantAt(pickupAt.day, pickupAt.clock, timezone);
}

/** When the ride would keep a driver, as far as the form says yet. */
export function bookedTimeOf(values, saved) {
  const minutes = parseDuration(values.durationMin);
  return {
    pickupAt: isDay(values.pickupAt.day) ? pickupTimeOf(values, saved) : null,
    durationMin: minutes > 0 && minutes <= LIMITS.durationMin ? minutes : DEFAULT_DURATION_MIN,
  };
}

function pickupFaults({ day, clock }, instant, fault) {
  const noClock = !clock && { 'pickupAt.clock': { key: 'input.required' } };
  if (!isDay(day)) return { 'pickupAt.day': { key: 'form.needsDate' }, ...noClock };
  if (noClock) return noClock;
  return instant ? { 'pickupAt.day': fault } : { 'pickupAt.clock': { key: 'form.skippedTime' } };
}

/** The form as the server takes it, or a refusal that names the form's own fields. */
export function readValues(values, saved, checkForm) {
  const pickupAt = pickupTimeOf(values, saved);
  const result = checkForm({ ...values, pickupAt }, { now: serverClock.now(), saved });
  const { pickupAt: fault, ...others } = result.refusal?.fields ?? {};
  if (!fault) return result;
  return refuseFields({ ...others, ...pickupFaults(values.pickupAt, pickupAt, fault) });
}
