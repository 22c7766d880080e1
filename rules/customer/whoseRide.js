import { BLANK_CUSTOMER } from '../input/customer.js';
import { isRealPhone } from '../phone.js';
import { CONTACT_PARTS, isSame } from './contact.js';

/** Which of `email` and `phone` a contact gives, the surer sign of who it is first. */
export const addressPartsOf = ({ phone, email }) =>
  [email && 'email', isRealPhone(phone) && 'phone'].filter(Boolean);

/**
 * The profile that a ride with this `contact` belongs to, or undefined for a new customer. Its
 * `matchedOnlyBy` is "name" where nothing else ties the two together, and `isAsBefore` marks an edit
 * that leaves the customer alone.
 * - `earlier` and `current` are an edited ride's contact and customer until now;
 * - `picked` was chosen in the form, or is the customer of the ride that this one is a copy of;
 * - `profiles` are the others that could be meant.
 */
export function whoseRide({ contact, earlier, current, picked, profiles, isVisitor, country }) {
  const has = (part) => (profile) => isSame(part, profile[part], contact[part], country);
  const chosen = picked && has('name')(picked) ? picked : undefined;
  const isLeftAlone = current && CONTACT_PARTS.every((part) => has(part)(earlier));
  if (isLeftAlone && !chosen) return { ...current, isAsBefore: true };

  const tests = addressPartsOf(contact).map(has);
  // A copy that gives no more than its original is no surer of whose it is.
  if (chosen?.matchedOnlyBy && tests.length === 0) return chosen;
  if (chosen) return { ...chosen, matchedOnlyBy: null };

  const others = profiles.filter(({ id }) => id !== current?.id);
  const namesakes = [current ?? [], others].flat().filter(has('name'));
  if (tests.length === 0) {
    const isOnlyOne = !isVisitor && namesakes.length === 1;
    return isOnlyOne ? { ...namesakes[0], matchedOnlyBy: 'name' } : undefined;
  }
  const hasAll = (profile) => tests.every((test) => test(profile));
  const match = [hasAll, ...tests].map((test) => namesakes.find(test)).find(Boolean);
  return match && { ...match, matchedOnlyBy: null };
}

/** Those of the profiles that share a name, a phone or an email with a contact, the likeliest first. */
export function nearMatches(contact, profiles, country) {
  const parts = ['name', ...addressPartsOf(contact)];
  const likeness = (profile) =>
    parts.filter((part) => isSame(part, profile[part], contact[part], country)).length;
  return [...new Map(profiles.map((profile) => [profile.id, profile])).values()]
    .filter(likeness)
    .sort((a, b) => likeness(b) - likeness(a));
}

// Anyone can type anyone's details into the booking page. So below, `fromVisitor` names the parts of
// the contact that only a visitor has given.

export const newProfile = (contact, fromVisitor) => ({
  ...BLANK_CUSTOMER,
  ...contact,
  emailFromVisitor: fromVisitor.includes('email') && contact.email !== '',
});

/** A profile with its blanks filled in from a ride's contact. Nothing is overwritten. */
export function filledIn(profile, contact, fromVisitor) {
  const given = addressPartsOf(contact).filter((part) => !fromVisitor.includes(part));
  const filled = { ...profile };
  for (const part of given) filled[part] ||= contact[part];
  if (given.includes('email') && filled.email === contact.email) filled.emailFromVisitor = false;
  return filled;
}
