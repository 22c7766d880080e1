import * as v from 'valibot';
import { LIMITS } from '../limits.js';
import { refuseFields } from '../refusal.js';
import { charactersOf, shorten } from '../text.js';
import { DAY } from '../time.js';
import { check } from './check.js';
import * as field from './fields.js';

export const SERVICE_TYPES = ['point_to_point', 'airport', 'hourly', 'shuttle', 'tour'];
export const DEFAULT_DURATION_MIN = 60;

// The sign's limit counts characters as people do, and one of those can be many code units.
const SIGN_CODE_UNITS = LIMITS.signText * 16;

export const signTextFor = (passengerName) => shorten(passengerName, LIMITS.signText);

export const entries = {
  pickupAt: field.instant,
  pickup: field.address,
  stops: v.nullish(field.list(field.address, LIMITS.stops), []),
  dropoff: v.nullish(field.addressOrBlank, null),
  flightNumber: field.optionalText(LIMITS.flightNumber),
  passengerName: field.optionalText(LIMITS.name),
  passengerPhone: v.nullish(field.phone, ''),
  passengerCount: field.wholeNumber(1, LIMITS.passengers, 'input.passengerCount'),
  passengerNotes: field.optionalText(LIMITS.notes),
  serviceType: field.choice(SERVICE_TYPES),
  vehicleType: field.optionalText(LIMITS.vehicleType),
  durationMin: v.nullish(field.wholeNumber(1, LIMITS.durationMin), DEFAULT_DURATION_MIN),
  signText: v.nullish(
    v.pipe(
      v.string(),
      v.trim(),
      v.maxLength(SIGN_CODE_UNITS, 'input.signText'),
      v.check((value) => charactersOf(value).length <= LIMITS.signText, 'input.signText'),
      field.text(SIGN_CODE_UNITS),
    ),
    '',
  ),
  customerName: field.requiredText(LIMITS.name),
  customerPhone: v.nullish(field.phone, ''),
  customerEmail: v.nullish(field.emailOrBlank, ''),
  driverId: field.optionalText(LIMITS.id),
};

/** What the office fills in, with what matters most to a driver first. */
export const FORM_FIELDS = Object.keys(entries);

const schema = v.object(entries);

function withDefaults(form) {
  const passengerName = form.passengerName || form.customerName;
  return {
    ...form,
    passengerName,
    signText: form.signText || signTextFor(passengerName),
    dropoff: form.dropoff?.text ? form.dropoff : null,
    driverId: form.driverId || null,
  };
}

/**
 * Reads the reservation form: `{value}` or a refusal. `saved` is the ride being edited, whose
 * pickup time may stay as it is however long ago that was.
 */
export function checkReservation(input, { now, saved }) {
  const { value, refusal } = check(schema, input);
  const isReadableAnd = (name, isFaulty) => {
    const { success, output } = v.safeParse(entries[name], input?.[name]);
    return success && isFaulty(output);
  };

  // Judged whatever else is wrong, so that the form shows every fault at once.
  const faults = { ...refusal?.fields };
  if (isReadableAnd('pickupAt', (at) => at !== saved?.pickupAt && Date.parse(at) < now - DAY)) {
    faults.pickupAt = { key: 'input.pickupTooOld' };
  }
  const needsDropoff = isReadableAnd('serviceType', (type) => type !== 'hourly');
  if (needsDropoff && isReadableAnd('dropoff', (dropoff) => !dropoff?.text)) {
    faults.dropoff = { key: 'input.dropoff' };
  }
  if (Object.keys(faults).length > 0) return refuseFields(faults);
  return refusal ? { refusal } : { value: withDefaults(value) };
}
