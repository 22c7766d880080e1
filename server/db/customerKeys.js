// What customers are looked up by. None of it needs rewriting when the company's country changes.
// A migration filled these in, so a change here needs another.
import { createHash } from 'node:crypto';
import { customerNameKey } from '../../rules/customer/contact.js';
import { LIMITS } from '../../rules/limits.js';
import { dialledFormsOf, isRealPhone, phoneEnding } from '../../rules/phone.js';

export const lookupKeysOf = ({ name, phone }) => ({
  // Folding can make a name too long for PostgreSQL to index.
  sortName: [...customerNameKey(name)].slice(0, LIMITS.name).join(''),
  phoneEnding: phoneEnding(phone),
});

/** Search drops a number's leading zero once it reads it in the right country. */
export const alsoWithoutZeros = (words) => words.replace(/ 0+(\d{7,})/g, '$& $1');

/** An opt-out is kept as digests of its email and number, so that it can outlast an erased profile. */
export const optOutDigestsOf = ({ phone = '', email = '' }, company) =>
  [...new Set([email, ...(isRealPhone(phone) ? dialledFormsOf(phone, company.country) : [])])]
    .filter(Boolean)
    .map((address) => createHash('sha256').update(`${company.id} ${address}`).digest('base64url'));
