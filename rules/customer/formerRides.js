// What the history of a ride that was moved to another customer says of the one that it had before.
import { ERASED_TEXT, fieldsWhere } from '../ride/fields.js';
import { CONTACT_FIELDS, contactOf } from './contact.js';
import { whoseRide } from './whoseRide.js';

// Besides the fields, a change's two values and a message's address.
const NAMING_KEYS = [...fieldsWhere(({ personal }) => personal), 'from', 'to'];

/** The names, phones and emails that a ride had as this customer's, and has no longer. */
export function formerDetailsOf(ride, entries, customer, country) {
  const contact = contactOf(ride);
  const details = new Set();
  for (const { changes = {} } of [...entries].reverse()) {
    for (const [part, field] of Object.entries(CONTACT_FIELDS))
      contact[part] = changes[field]?.from ?? contact[part];
    if (whoseRide({ contact, profiles: [customer], country }))
      for (const text of Object.values(contact)) details.add(text);
  }
  return [...details].filter((text) => text && !Object.values(ride).includes(text));
}

/** A ride or a log entry, given as JSON, without those details. */
export const withoutDetails = (json, details) =>
  JSON.parse(json, (key, value) =>
    NAMING_KEYS.includes(key) && details.includes(value) ? ERASED_TEXT : value,
  );
