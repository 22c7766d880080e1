import * as v from 'valibot';
import { LIMITS } from '../limits.js';
import { refuseFields } from '../refusal.js';
import { columnOf, fieldsWhere } from '../ride/fields.js';
import { shorten } from '../text.js';
import { DAY } from '../time.js';
import { check } from './check.js';

export const signTextFor = (passengerName) => shorten(passengerName, LIMITS.signText);

export const entries = columnOf('input');

const KEPT_IF_LEFT_OUT = fieldsWhere(({ input, resetIfLeftOut }) => input && !resetIfLeftOut);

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
    if (value) return isFaulty(value[name]);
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
  if (refusal) return { refusal };

  for (const name of KEPT_IF_LEFT_OUT)
    if (saved && input[name] === undefined) value[name] = saved[name];
  return { value: withDefaults(value) };
}
