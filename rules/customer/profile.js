// What the office does to a customer's profile.
import { signTextFor } from '../input/reservation.js';
import { LIMITS } from '../limits.js';
import { refuse } from '../refusal.js';
import { officeChange } from '../ride/office.js';
import { isFinished } from '../status.js';
import { CONTACT_FIELDS, CONTACT_PARTS, contactOf, isSame, usualContactOf } from './contact.js';

const PASSENGER_FIELDS = { name: 'passengerName', phone: 'passengerPhone' };

export const editedProfile = (profile, changes) => ({
  ...profile,
  ...changes,
  emailFromVisitor: profile.emailFromVisitor && changes.email === undefined,
});

/** The fields of a ride that hold a part of the contact `before`, each with that part of `after`. */
function contactChanges(ride, before, after, country) {
  const changes = {};
  for (const part of CONTACT_PARTS.filter((it) => before[it] !== after[it])) {
    // A passenger's blank phone was never the customer's.
    const fields = [CONTACT_FIELDS[part], before[part] && PASSENGER_FIELDS[part]].filter(Boolean);
    for (const name of fields.filter((it) => ride[it] !== after[part]))
      if (isSame(part, ride[name], before[part], country)) changes[name] = after[part];
  }
  if (changes.passengerName && ride.signText === signTextFor(ride.passengerName)) {
    changes.signText = signTextFor(changes.passengerName);
  }
  return changes;
}

/** A ride to book again. It keeps a visitor's email only if it was booked with that. */
export function startedFromProfile(ride, profile, country) {
  const contact = profile.email === ride.customerEmail ? profile : usualContactOf(profile);
  return { ...ride, ...contactChanges(ride, contactOf(ride), contact, country) };
}

/** An unfinished ride takes a profile's new values wherever it still holds the old ones. */
export function followProfile(ride, before, after, { country, ...context }) {
  const changes = contactChanges(ride, before, after, country);
  if (isFinished(ride) || Object.keys(changes).length === 0) return { ride };
  return officeChange(ride, { ...ride, ...changes }, { kind: 'edited' }, context);
}

/** Two profiles as one. What only the `duplicate` says fills a blank, or else goes into the notes. */
export function mergedProfile(kept, duplicate, country) {
  const { email, emailFromVisitor } = kept.email ? kept : duplicate;
  const merged = { ...kept, phone: kept.phone || duplicate.phone, email };
  const leftOver = CONTACT_PARTS.filter(
    (part) => duplicate[part] && !isSame(part, duplicate[part], merged[part], country),
  ).map((part) => duplicate[part]);
  const notes = [...new Set([kept.notes, duplicate.notes, leftOver.join(' · ')])]
    .filter(Boolean)
    .join('\n');
  if (notes.length > LIMITS.notes) return refuse('invalid', 'customers.merge.notesTooLong');

  const officeGaveEmail = duplicate.email === email && !duplicate.emailFromVisitor;
  return {
    ...merged,
    notes,
    emailFromVisitor: emailFromVisitor && !officeGaveEmail,
    optedOut: kept.optedOut || duplicate.optedOut,
  };
}
