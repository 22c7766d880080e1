// From a row, as its cells by field, to a customer or a driver: `{value}` or `{faults}`.
import { check } from '../input/check.js';
import { newCustomerInput } from '../input/customer.js';
import { newMemberInput } from '../input/member.js';
import { readYesOrNo } from './cells.js';

/** Beside a column of last names, "Name" or "Nombre" may hold the first name alone. */
export function fullName(name, first, last) {
  const isWhole = name && (first || !last || name.includes(last));
  return (isWhole ? name : [name ?? first, last].join(' ').trim()).replace(/[\n\t]+/g, ' ');
}

const nameIn = (row) => fullName(row.name?.[0], row.firstName?.[0], row.lastName?.[0]);

function checked(schema, input) {
  const { value, refusal } = check(schema, input);
  return refusal ? { faults: refusal.fields } : { value };
}

/** A profile has one name and one phone, so a company and any further phones go in its notes. */
export function readCustomerRow(row) {
  const { phone: [phone = '', ...otherPhones] = [], company: [company] = [], notes = [] } = row;
  const name = nameIn(row) || company;
  const optedOut = readYesOrNo(row.optedOut?.[0] ?? '');
  if (optedOut === null) return { faults: { optedOut: { key: 'files.problem.yesOrNo' } } };
  return checked(newCustomerInput, {
    name,
    phone,
    email: row.email?.[0] ?? '',
    notes: [company !== name && company, ...otherPhones, ...notes].filter(Boolean).join('\n'),
    optedOut,
  });
}

export function readDriverRow(row, note) {
  if (row.phone?.length > 1) note('firstPhone');
  const login = { displayName: nameIn(row), email: row.email?.[0], phone: row.phone?.[0] };
  return checked(newMemberInput, { ...login, role: 'driver' });
}
