import { dequal } from 'dequal/lite';
import { customerNameKey } from '../../rules/customer/contact.js';
import { addressPartsOf, filledIn, whoseRide } from '../../rules/customer/whoseRide.js';
import { BLANK_CUSTOMER } from '../../rules/input/customer.js';
import { findCustomer, insertCustomer, updateCustomer } from '../customers/customers.js';
import { matchCustomer } from '../customers/filing.js';
import { letOthersIn } from '../timeLimit.js';
import { emailTaken, findLogin, findMember } from '../rows/members.js';
import { addMember } from '../team/changes.js';

const NAMESAKES_COMPARED = 20;

/** A profile that is already there only gains what it lacks, and an opt-out. */
const completed = (profile, customer) => ({
  ...filledIn(profile, customer, []),
  notes: profile.notes || customer.notes,
  optedOut: profile.optedOut || customer.optedOut,
});

export const customerImport = {
  async compare(records, { db, caller: { company } }) {
    const newByName = new Map();

    // Rows with nothing but a name in common may well be two people.
    function earlierRowFor({ id, value: contact }) {
      const name = customerNameKey(contact.name);
      const profiles = newByName.get(name) ?? [];
      const same =
        addressPartsOf(contact).length > 0 &&
        whoseRide({ contact, profiles, country: company.country });
      if (!same) newByName.set(name, [...profiles.slice(-NAMESAKES_COMPARED), { ...contact, id }]);
      return same;
    }

    for (const record of records) {
      const known =
        (await findCustomer(db, company.id, record.id)) ??
        (await matchCustomer({ db, company }, record.value)) ??
        earlierRowFor(record);
      if (known) {
        const addsToIt = !dequal(completed(known, record.value), known);
        Object.assign(record, { id: known.id, isThere: true, addsToIt });
      }
      await letOthersIn();
    }
  },

  async save(transaction, by, { id, value }) {
    const known = await findCustomer(transaction.db, transaction.company.id, id);
    if (known) await updateCustomer(transaction, known, completed(known, value));
    else await insertCustomer(transaction, { ...BLANK_CUSTOMER, ...value, id });
    return { repeated: Boolean(known) };
  },
};

export const driverImport = {
  async compare(records, { db, caller: { company } }) {
    const namesByEmail = new Map();
    for (const record of records) {
      const { email, displayName } = record.value;
      const login = await findLogin(db, email);
      const member = login && (await findMember(db, login.companyId, login.id));
      const isAnothers = (namesByEmail.get(email) ?? displayName) !== displayName;
      if (isAnothers || (member && member.companyId !== company.id))
        record.faults = emailTaken().refusal.fields;
      else record.isThere = Boolean(member) || namesByEmail.has(email);
      if (!record.faults) namesByEmail.set(email, displayName);
      await letOthersIn();
    }
  },

  save: (transaction, by, { value }) =>
    addMember(transaction, by, { ...value, passwordHash: null }),
};
