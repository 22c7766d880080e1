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

const schema = v.pipe(
  v.object(entries),
  v.forward(
    v.partialCheck(
      [['serviceType'], ['dropoff']],
      ({ serviceType, dropoff }) => serviceType === 'hourly' || Boolean(dropoff?.text),
      'input.dropoff',
    ),
    ['dropoff'],
  ),
);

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
  const pickup = v.safeParse(entries.pickupAt, input?.pickupAt);
  if (
    pickup.success &&
    pickup.output !== saved?.pickupAt &&
    Date.parse(pickup.output) < now - DAY
  ) {
    return refuseFields({ ...refusal?.fields, pickupAt: { key: 'input.pickupTooOld' } });
  }
  return refusal ? { refusal } : { value: withDefaults(value) };
}
