// The few profiles that a contact could mean. Each query reads a short stretch of one index.
import { sql } from 'kysely';
import { addressPartsOf } from '../../rules/customer/whoseRide.js';
import { lookupKeysOf } from '../db/customerKeys.js';
import { prepared } from '../db/prepared.js';
import { customerFrom, selectCustomers } from './customers.js';

// A literal in the query: SQLite plans one with a bound limit anew each time.
const MOST_PER_QUERY = 10;

// The ids come first, from the index alone. Asked for whole rows, SQLite would rather walk the table.
const sharing = (...columns) =>
  prepared((db, $) => {
    const found = db
      .selectFrom('customers')
      .select('id as foundId')
      .where((eb) => eb.and(['companyId', ...columns].map((column) => eb(column, '=', $[column]))))
      .orderBy('sortName')
      .orderBy('id')
      .limit(sql.lit(MOST_PER_QUERY));
    return selectCustomers(db, $.companyId).innerJoin(found.as('found'), 'foundId', 'id');
  });

const BY_PART = {
  name: sharing('sortName'),
  phone: sharing('phoneEnding'),
  email: sharing('email'),
};
const BY_NAME_AND = {
  phone: sharing('phoneEnding', 'sortName'),
  email: sharing('email', 'sortName'),
};

async function profilesFrom(queries, { db, company }, contact) {
  const values = { companyId: company.id, email: contact.email, ...lookupKeysOf(contact) };
  const rows = [];
  for (const query of queries) rows.push(...(await query(db, values)));
  return rows.map(customerFrom);
}

/** Those with the contact's name and its phone or email, or with its name if it gives neither. */
export function namesakesOf(transaction, contact) {
  const queries = addressPartsOf(contact).map((part) => BY_NAME_AND[part]);
  return profilesFrom(queries.length > 0 ? queries : [BY_PART.name], transaction, contact);
}

/** Those with any one part of the contact. */
export function profilesLike(transaction, contact) {
  const queries = ['name', ...addressPartsOf(contact)].map((part) => BY_PART[part]);
  return profilesFrom(queries, transaction, contact);
}
