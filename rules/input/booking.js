import * as v from 'valibot';
import { LIMITS } from '../limits.js';
import { refuseFields } from '../refusal.js';
import { fieldsWhere, VISITOR } from '../ride/fields.js';
import { HOUR } from '../time.js';
import { check } from './check.js';
import * as field from './fields.js';
import { checkReservation, entries } from './reservation.js';

const VISITOR_FIELDS = fieldsWhere(({ setBy }) => setBy?.includes(VISITOR));

const route = field.optionalText(LIMITS.name);

export const quoteInput = v.object({
  serviceType: entries.serviceType,
  vehicleType: entries.vehicleType,
  durationMin: entries.durationMin,
  stops: entries.stops,
  passengerCount: v.nullish(entries.passengerCount, 1),
  route,
});

const visitorInput = v.object({
  customerEmail: field.email,
  route,
  quoted: v.nullish(v.number()),
});

// The office reads the text, so the text is where the driver must be sent.
const asTyped = (address) => address && { ...address, lat: null, lng: null };

/** Reads a visitor's booking: `{value}`, a reservation form with `route` and `quoted`, or a refusal. */
export function checkBooking(input, { minNoticeHours }, now) {
  const visitor = check(visitorInput, input);
  if (visitor.refusal && !visitor.refusal.fields) return visitor;
  const allowed = Object.fromEntries(VISITOR_FIELDS.map((name) => [name, input[name]]));
  const { value: form, refusal } = checkReservation(allowed, { now });
  const faults = { ...refusal?.fields, ...visitor.refusal?.fields };

  const pickup = v.safeParse(field.instant, input.pickupAt);
  if (pickup.success && Date.parse(pickup.output) < now + minNoticeHours * HOUR) {
    faults.pickupAt = { key: 'booking.tooSoon', params: { count: minNoticeHours } };
  }
  if (Object.keys(faults).length > 0) return refuseFields(faults);

  const [from, to, ...stops] = [form.pickup, form.dropoff, ...form.stops].map(asTyped);
  return { value: { ...form, ...visitor.value, pickup: from, dropoff: to, stops } };
}
