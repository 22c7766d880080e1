import { refuse } from '../../rules/refusal.js';
import { erasedEntryFrom, eraseRide } from '../../rules/ride/erasing.js';
import { isFinished } from '../../rules/status.js';
import { deleteCustomer } from '../customers/customers.js';
import { selectRidesOf } from '../customers/lists.js';
import { prepared } from '../db/prepared.js';
import { refileInvoices } from '../invoices/invoices.js';
import { selectBillable } from '../invoices/unbilled.js';
import { entryRowsOfRide, madeBy, rewriteEntry } from '../log/entries.js';
import { recordChange } from '../log/rideChanges.js';
import { unsentAbout } from '../outbox/items.js';
import { renewEpoch } from '../rows/companies.js';
import { findRide } from '../rows/rides.js';
import { indexWords } from '../rows/searchWords.js';
import { eraseFromFormerRides } from './formerRides.js';

const ridesOf = (db, companyId, customer) =>
  selectRidesOf(db, companyId, customer.id)
    .clearSelect()
    .select(['reservations.id', 'status'])
    .execute();

const unfinishedAmong = (rides) => rides.filter((ride) => !isFinished(ride)).length;

function refuseIfUnfinished(rides) {
  const count = unfinishedAmong(rides);
  return count > 0 && refuse('invalid', 'customers.erase.unfinished', { count });
}

async function countOf(query) {
  const counted = query.clearSelect().select((eb) => eb.fn.countAll().as('count'));
  return (await counted.clearOrderBy().executeTakeFirst()).count;
}

/** What the operator should know first. */
export async function previewErasure(db, companyId, customer) {
  const rides = await ridesOf(db, companyId, customer);
  const theirs = (eb) => eb.and({ companyId, customerId: customer.id });
  return {
    rides: rides.length,
    unfinished: unfinishedAmong(rides),
    unbilled: await countOf(selectBillable(db, companyId, customer.id)),
    invoices: await countOf(db.selectFrom('invoices').where(theirs)),
  };
}

const forgetPricedFor = prepared((db, { companyId, number }) =>
  db
    .updateTable('prices')
    .set({ pricedFor: null })
    .where((eb) => eb.and({ companyId, number })),
);

async function eraseOneRide(transaction, by, { id }) {
  const { db, company, now } = transaction;
  const ride = await findRide(db, company.id, id);
  if (ride.erasedAt || !isFinished(ride)) return;
  for (const { seq, data } of await entryRowsOfRide(db, ride))
    await rewriteEntry(db, company.id, seq, erasedEntryFrom(data));
  await forgetPricedFor(db, ride);
  const change = eraseRide(ride, { by, now });
  const words = await indexWords(transaction, ride, change.ride);
  await recordChange(transaction, by, ride, change, words);
}

/** Looks again, since a ride may have been booked or moved here while the others were erased. */
async function eraseProfile(transaction, by, customer, erasedIds) {
  const { db, company, append } = transaction;
  const rides = await ridesOf(db, company.id, customer);
  const refusal = refuseIfUnfinished(rides);
  if (refusal) return refusal;
  for (const ride of rides) if (!erasedIds.has(ride.id)) await eraseOneRide(transaction, by, ride);

  for (const { id } of await unsentAbout(db, company.id, rides))
    await db.deleteFrom('outbox').where('id', '=', id).execute();
  await db
    .deleteFrom('customerRides')
    .where((eb) => eb.and({ companyId: company.id, customerId: customer.id }))
    .execute();
  await refileInvoices(transaction, customer, { id: customer.id, name: '' });
  await deleteCustomer(transaction, customer);
  await renewEpoch(db, company.id);
  await append({ kind: 'company', ...madeBy(by) });
  return {};
}

/** The profile goes last, so that an erasure that is cut off can be asked for again. */
export async function eraseCustomer({ db, log }, by, customer) {
  const { companyId } = by;
  const rides = await ridesOf(db, companyId, customer);
  const refusal = refuseIfUnfinished(rides);
  if (refusal) return refusal;
  await log.writeEach(companyId, rides, (transaction, ride) => eraseOneRide(transaction, by, ride));
  await eraseFromFormerRides({ db, log }, by, customer);
  const erasedIds = new Set(rides.map(({ id }) => id));
  return log.write(companyId, (transaction) => eraseProfile(transaction, by, customer, erasedIds));
}
