// A contact is the `{name, phone, email}` that a ride or a profile gives for a customer.
import { phoneKey } from '../phone.js';
import { fold } from '../text.js';

/** The ride's field for each part of a contact. */
export const CONTACT_FIELDS = {
  name: 'customerName',
  phone: 'customerPhone',
  email: 'customerEmail',
};

export const CONTACT_PARTS = Object.keys(CONTACT_FIELDS);

export const contactOf = (ride) =>
  Object.fromEntries(CONTACT_PARTS.map((part) => [part, ride[CONTACT_FIELDS[part]]]));

/** What a new ride starts with. An email that only a visitor gave is not taken on trust. */
export const usualContactOf = ({ name, phone, email, emailFromVisitor }) => ({
  name,
  phone,
  email: emailFromVisitor ? '' : email,
});

/** The same however a name is capitalised, accented, spaced or punctuated. */
export const customerNameKey = (name) =>
  fold(name)
    .replace(/['’ʼ`\p{Cf}]/gu, '')
    .replace(/[\s.,\p{Pd}]+/gu, ' ')
    .trim();

const KEYS = { name: customerNameKey, phone: phoneKey, email: (email) => email };

/** Whether two values of one part of a contact are spellings of the same. */
export const isSame = (part, a, b, country) =>
  a === b || KEYS[part](a, country) === KEYS[part](b, country);
