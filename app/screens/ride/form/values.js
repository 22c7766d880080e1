// Between a ride and what the form's fields hold, which is text, and the date apart from the time.
import { dequal } from 'dequal/lite';
import { checkReservation, signTextFor } from '../../../../rules/input/reservation';
import { LIMITS } from '../../../../rules/limits';
import { refuseFields } from '../../../../rules/refusal';
import { DEFAULT_DURATION_MIN, FORM_FIELDS } from '../../../../rules/ride/fields';
import { clockOf, dayOf, instantAt, isDay } from '../../../../rules/time';
import { BLANK_ADDRESS } from '../../../components/form/AddressField';

const TEXT_FIELDS = FORM_FIELDS.filter((name) => name !== 'pickupAt');

export const blankValues = (pickupDay, { vehicleTypes }) => ({
  ...Object.fromEntries(TEXT_FIELDS.map((name) => [name, ''])),
  pickupDay,
  pickupClock: '',
  pickup: BLANK_ADDRESS,
  stops: [],
  dropoff: BLANK_ADDRESS,
  passengerCount: '1',
  durationMin: String(DEFAULT_DURATION_MIN),
  serviceType: 'point_to_point',
  vehicleType: vehicleTypes[0] ?? '',
  // Null for as long as it follows the passenger's name.
  signText: null,
});

export const valuesOf = (ride, { timezone }) => ({
  ...Object.fromEntries(TEXT_FIELDS.map((name) => [name, String(ride[name] ?? '')])),
  pickupDay: dayOf(ride.pickupAt, timezone),
  pickupClock: clockOf(ride.pickupAt, timezone),
  pickup: ride.pickup,
  stops: ride.stops,
  dropoff: ride.dropoff ?? BLANK_ADDRESS,
  // Left blank it follows the customer's name, so that a corrected spelling reaches the sign.
  passengerName: ride.passengerName === ride.customerName ? '' : ride.passengerName,
  signText: ride.signText === signTextFor(ride.passengerName) ? null : ride.signText,
});

/** The same ride again, on a day and with a driver yet to be chosen. */
export const copyValuesOf = (ride, company) => ({
  ...valuesOf(ride, company),
  pickupDay: '',
  driverId: '',
  copiedFrom: ride.number,
});

/** The way back, at a time and with a driver yet to be chosen. */
export function returnValuesOf(ride, company, today) {
  const outward = valuesOf(ride, company);
  return {
    ...copyValuesOf(ride, company),
    pickupDay: outward.pickupDay > today ? outward.pickupDay : today,
    pickupClock: '',
    pickup: outward.dropoff,
    stops: [...outward.stops].reverse(),
    dropoff: outward.pickup,
    flightNumber: '',
  };
}

function pickupTimeOf({ pickupDay, pickupClock }, { timezone }, saved) {
  // An untouched time keeps its seconds, and its side of a repeated hour.
  const isUntouched =
    saved &&
    pickupDay === dayOf(saved.pickupAt, timezone) &&
    pickupClock === clockOf(saved.pickupAt, timezone);
  return isUntouched ? saved.pickupAt : instantAt(pickupDay, pickupClock, timezone);
}

/** When the ride would keep a driver, as far as the form says yet. */
export function bookedTimeOf(values, company, saved) {
  const minutes = Number(values.durationMin);
  return {
    pickupAt: isDay(values.pickupDay) ? pickupTimeOf(values, company, saved) : null,
    durationMin: minutes > 0 && minutes <= LIMITS.durationMin ? minutes : DEFAULT_DURATION_MIN,
  };
}

function pickupFaults({ pickupDay, pickupClock }, pickupAt, fault) {
  const noClock = !pickupClock && { pickupClock: { key: 'input.required' } };
  if (!isDay(pickupDay)) return { pickupDay: { key: 'form.needsDate' }, ...noClock };
  if (noClock) return noClock;
  return pickupAt ? { pickupDay: fault } : { pickupClock: { key: 'form.skippedTime' } };
}

function checkOfficeForm(input, context) {
  const { value, refusal } = checkReservation(input, context);
  const { customerId, copiedFrom } = input;
  return refusal ? { refusal } : { value: { ...value, customerId, copiedFrom } };
}

/** The form as the server takes it, or a refusal that names the form's own fields. */
export function readValues(values, company, saved, checkForm = checkOfficeForm) {
  const pickupAt = pickupTimeOf(values, company, saved);
  const result = checkForm({ ...values, pickupAt }, { now: Date.now(), saved });
  const { pickupAt: fault, ...others } = result.refusal?.fields ?? {};
  return fault ? refuseFields({ ...others, ...pickupFaults(values, pickupAt, fault) }) : result;
}

/** Someone else's save under what was typed here. `clashes` names the fields that both changed. */
export function mergeValues({ base, mine, theirs }) {
  const values = { ...theirs };
  const clashes = [];
  for (const name of Object.keys(base)) {
    if (dequal(mine[name], base[name])) continue;
    values[name] = mine[name];
    if (!dequal(theirs[name], base[name]) && !dequal(theirs[name], mine[name])) clashes.push(name);
  }
  return { values, clashes };
}
