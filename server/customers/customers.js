import { phoneKey } from '../../rules/phone.js';
import { phoneWordsOf, wordsOf } from '../../rules/search.js';
import { fold } from '../../rules/text.js';
import { columnSlots, prepared } from '../db/prepared.js';

const SORT_NAME_LENGTH = 60;
const DETAILS = ['name', 'phone', 'email', 'emailFromVisitor', 'notes', 'optedOut'];
const STORED = [...DETAILS, 'sortName', 'words', 'phoneKey'];

export const selectCustomers = (db, companyId) =>
  db
    .selectFrom('customers')
    .select(['id', ...DETAILS])
    .where('customers.companyId', '=', companyId);

export const customerFrom = (row) => ({
  ...row,
  emailFromVisitor: Boolean(row.emailFromVisitor),
  optedOut: Boolean(row.optedOut),
});

function finder(build) {
  const select = prepared((db, $) => build(selectCustomers(db, $.companyId), $.value));
  return async (db, companyId, value) =>
    (await select(db, { companyId, value })).map(customerFrom)[0];
}

const findById = finder((customers, id) => customers.where('id', '=', id));

export const findCustomer = (db, companyId, id) => findById(db, companyId, id.toLowerCase());

const findByPhoneKey = finder((customers, key) => customers.where('phoneKey', '=', key));

const findByRideNumber = finder((customers, number) =>
  customers
    .innerJoin('customerRides', 'customerRides.customerId', 'customers.id')
    .whereRef('customerRides.companyId', '=', 'customers.companyId')
    .where('number', '=', number),
);

// Null equals nothing, so a blank number matches nobody.
const keyOf = (phone, { country }) => phoneKey(phone, country) || null;

const storeIfNewCountry = prepared((db, $) =>
  db
    .insertInto('customerCountries')
    .values({ companyId: $.id, country: $.country })
    .onConflict((conflict) =>
      conflict
        .column('companyId')
        .doUpdateSet({ country: $.country })
        .where('customerCountries.country', '!=', $.country),
    )
    .returning('country'),
);

/** Where two numbers turn out to be one, it goes to the customer who has opted out, if either has. */
async function rereadPhones(db, company) {
  const rows = await selectCustomers(db, company.id).orderBy('optedOut', 'desc').execute();
  await db
    .updateTable('customers')
    .set({ phoneKey: null })
    .where('companyId', '=', company.id)
    .execute();
  for (const row of rows) {
    if (!(await findByPhoneKey(db, company.id, keyOf(row.phone, company))))
      await updateCustomer({ db, company }, row);
  }
}

/** Runs inside `log.write`, since the first call after a change of country reads every number anew. */
export async function customerWithPhone(db, company, phone) {
  const [isNewCountry] = await storeIfNewCountry(db, company);
  if (isNewCountry) await rereadPhones(db, company);
  return findByPhoneKey(db, company.id, keyOf(phone, company));
}

/** A customer who has `optedOut` wants no emails or texts. */
export const customerOfRide = (db, { companyId, number }) =>
  findByRideNumber(db, companyId, number);

function columnsOf(customer, company) {
  const { name, phone, email } = customer;
  const words = [...wordsOf(name), ...wordsOf(email), ...phoneWordsOf(phone, company.country)];
  return {
    ...customer,
    companyId: company.id,
    emailFromVisitor: Number(customer.emailFromVisitor),
    optedOut: Number(customer.optedOut),
    sortName: [...fold(name)].slice(0, SORT_NAME_LENGTH).join(''),
    words: ` ${[...new Set(words)].join(' ')}`,
    phoneKey: keyOf(phone, company),
  };
}

function writer(build) {
  const write = prepared(build);
  return async ({ db, company }, customer) => {
    await write(db, columnsOf(customer, company));
    return customer;
  };
}

export const insertCustomer = writer((db) =>
  db.insertInto('customers').values(columnSlots('companyId', 'id', ...STORED)),
);

export const updateCustomer = writer((db, $) =>
  db
    .updateTable('customers')
    .set(columnSlots(...STORED))
    .where('companyId', '=', $.companyId)
    .where('id', '=', $.id),
);
