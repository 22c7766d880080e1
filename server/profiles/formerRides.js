// Erasing a customer from the history of rides that were moved away from them.
import { dequal } from 'dequal/lite';
import { CONTACT_FIELDS, isSame } from '../../rules/customer/contact.js';
import { formerDetailsOf, withoutDetails } from '../../rules/customer/formerRides.js';
import { entryFrom, entryRowsOfRide, rewriteEntry } from '../log/entries.js';
import { recordChange } from '../log/rideChanges.js';
import { unsentAbout } from '../outbox/items.js';
import { letOthersIn } from '../timeLimit.js';
import { companyFrom } from '../rows/companies.js';
import { findRide } from '../rows/rides.js';

const ENTRIES_PER_QUERY = 5000;

/** The rides that an edit took a part of this contact from. No index has them, so it reads the whole log. */
async function idsOfRidesThatHad(db, companyId, customer) {
  const row = await db
    .selectFrom('companies')
    .selectAll()
    .where('id', '=', companyId)
    .executeTakeFirst();
  const { country } = companyFrom(row);
  const tookTheirs = ({ changes = {} }) =>
    Object.entries(CONTACT_FIELDS).some(
      ([part, field]) =>
        changes[field]?.from && isSame(part, changes[field].from, customer[part], country),
    );

  const ids = new Set();
  for (let after = 0; after < row.seq; after += ENTRIES_PER_QUERY) {
    const edits = await db
      .selectFrom('log')
      .select(['reservationId', 'data'])
      .where('companyId', '=', companyId)
      .where('seq', '>', after)
      .where('seq', '<=', after + ENTRIES_PER_QUERY)
      .where('data', 'like', '%"customer%":{"from":%')
      .execute();
    for (const { reservationId } of edits.map(entryFrom).filter(tookTheirs)) ids.add(reservationId);
    await letOthersIn();
  }
  return [...ids];
}

async function eraseFromRide(transaction, by, customer, id) {
  const { db, company } = transaction;
  const before = await findRide(db, company.id, id);
  const rows = await entryRowsOfRide(db, before);
  const details = formerDetailsOf(before, rows.map(entryFrom), customer, company.country);
  if (details.length === 0) return;
  for (const { seq, data } of rows)
    await rewriteEntry(db, company.id, seq, withoutDetails(data, details));
  for (const row of await unsentAbout(db, company.id, [before])) {
    const data = JSON.stringify(withoutDetails(row.data, details));
    await db.updateTable('outbox').set({ data }).where('id', '=', row.id).execute();
  }
  // The ride itself keeps the changes that its driver has yet to see.
  const ride = withoutDetails(JSON.stringify(before), details);
  if (!dequal(ride, before))
    await recordChange(transaction, by, before, { ride, entry: { kind: 'edited', changes: {} } });
}

export async function eraseFromFormerRides({ db, log }, by, customer) {
  const ids = await idsOfRidesThatHad(db, by.companyId, customer);
  await log.writeEach(by.companyId, ids, (transaction, id) =>
    eraseFromRide(transaction, by, customer, id),
  );
}
