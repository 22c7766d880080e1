// The emails and numbers that get no notices, whichever profile or ride they are on.
import { optOutDigestsOf } from '../db/customerKeys.js';

const deleteOptOuts = (db, company) => db.deleteFrom('optOuts').where('companyId', '=', company.id);

/** `address` is `{email}` or `{phone}`. */
export async function isOptedOut(db, company, address) {
  const digests = optOutDigestsOf(address, company);
  if (digests.length === 0) return false;
  const found = db
    .selectFrom('optOuts')
    .select('customerId')
    .where('companyId', '=', company.id)
    .where('digest', 'in', digests);
  return Boolean(await found.limit(1).executeTakeFirst());
}

export async function addOptOut({ db, company }, customer) {
  for (const digest of optOutDigestsOf(customer, company)) {
    await db
      .insertInto('optOuts')
      .values({ companyId: company.id, digest, customerId: customer.id })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}

/** Also lifts what a merged or erased profile left on this customer's email and number. */
export async function liftOptOut({ db, company }, customer) {
  await deleteOptOuts(db, company).where('customerId', '=', customer.id).execute();
  const profile = db
    .selectFrom('customers')
    .select('id')
    .where('customers.companyId', '=', company.id)
    .whereRef('customers.id', '=', 'optOuts.customerId');
  for (const digest of optOutDigestsOf(customer, company)) {
    await deleteOptOuts(db, company)
      .where('digest', '=', digest)
      .where(({ not, exists }) => not(exists(profile)))
      .execute();
  }
}
