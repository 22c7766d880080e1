import { phoneWordsOf, wordsOf } from '../../rules/search.js';
import { alsoWithoutZeros, lookupKeysOf } from '../db/customerKeys.js';
import { columnSlots, prepared } from '../db/prepared.js';
import { addOptOut, liftOptOut } from './optOuts.js';

const DETAILS = ['name', 'phone', 'email', 'emailFromVisitor', 'notes', 'optedOut'];
const STORED = [...DETAILS, 'sortName', 'words', 'phoneEnding'];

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

const findByRideNumber = finder((customers, number) =>
  customers
    .innerJoin('customerRides', 'customerRides.customerId', 'customers.id')
    .select('matchedOnlyBy')
    .whereRef('customerRides.companyId', '=', 'customers.companyId')
    .where('number', '=', number),
);

/** The profile, with the ride's `matchedOnlyBy`. A ride of someone who was erased has none. */
export const customerOfRide = (db, { companyId, number }) =>
  findByRideNumber(db, companyId, number);

function columnsOf(customer, company) {
  const { name, phone, email } = customer;
  const words = [...wordsOf(name), ...wordsOf(email), ...phoneWordsOf(phone, company.country)];
  return {
    ...customer,
    ...lookupKeysOf(customer),
    companyId: company.id,
    emailFromVisitor: Number(customer.emailFromVisitor),
    optedOut: Number(customer.optedOut),
    words: alsoWithoutZeros(` ${[...new Set(words)].join(' ')}`),
  };
}

const insertRow = prepared((db) =>
  db.insertInto('customers').values(columnSlots('companyId', 'id', ...STORED)),
);

const updateRow = prepared((db, $) =>
  db
    .updateTable('customers')
    .set(columnSlots(...STORED))
    .where('companyId', '=', $.companyId)
    .where('id', '=', $.id),
);

export async function insertCustomer(transaction, customer) {
  await insertRow(transaction.db, columnsOf(customer, transaction.company));
  if (customer.optedOut) await addOptOut(transaction, customer);
  return customer;
}

export async function updateCustomer(transaction, before, customer) {
  await updateRow(transaction.db, columnsOf(customer, transaction.company));
  if (before.optedOut) await liftOptOut(transaction, before);
  if (customer.optedOut) await addOptOut(transaction, customer);
  return customer;
}

/** Their opt-out stays. */
export const deleteCustomer = ({ db, company }, { id }) =>
  db.deleteFrom('customers').where('companyId', '=', company.id).where('id', '=', id).execute();
