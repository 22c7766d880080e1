import { CONTACT_PARTS } from '../../rules/customer/contact.js';
import { editedProfile, followProfile, mergedProfile } from '../../rules/customer/profile.js';
import { refuse, refuseField } from '../../rules/refusal.js';
import { deleteCustomer, findCustomer, updateCustomer } from '../customers/customers.js';
import { selectRidesOf } from '../customers/lists.js';
import { refileInvoices } from '../invoices/invoices.js';
import { writeLot } from '../log/lots.js';
import { recordChange } from '../log/rideChanges.js';
import { findRide } from '../rows/rides.js';
import { indexWords } from '../rows/searchWords.js';

async function updateRides({ db, log }, by, before, after) {
  if (CONTACT_PARTS.every((part) => before[part] === after[part])) return;
  const rows = await selectRidesOf(db, by.companyId, before.id)
    .clearSelect()
    .select(['reservations.id', 'matchedOnlyBy'])
    .where('open', '=', 1)
    .execute();
  const theirs = rows.filter(({ matchedOnlyBy }) => matchedOnlyBy !== 'phone');
  await writeLot(log, by.companyId, theirs, async (transaction, { id }) => {
    const { company, now } = transaction;
    const ride = await findRide(transaction.db, company.id, id);
    const change = followProfile(ride, before, after, { by, now, country: company.country });
    if (!change.entry) return;
    const words = await indexWords(transaction, ride, change.ride);
    await recordChange(transaction, by, ride, change, words);
  });
}

async function storeEdit(transaction, id, changes) {
  const before = await findCustomer(transaction.db, transaction.company.id, id);
  if (!before) return refuse('not_found');
  const after = await updateCustomer(transaction, before, editedProfile(before, changes));
  if (after.name !== before.name) await refileInvoices(transaction, before, after);
  return { before, after };
}

/**
 * The rides go first, so that an edit that is cut off can be sent again while the profile still has
 * the old values. They are looked over again afterwards for any that were booked meanwhile.
 */
export async function editProfile(services, by, customer, changes) {
  await updateRides(services, by, customer, editedProfile(customer, changes));
  const { before, after, refusal } = await services.log.write(by.companyId, (transaction) =>
    storeEdit(transaction, customer.id, changes),
  );
  if (refusal) return { refusal };
  await updateRides(services, by, before, after);
  return after;
}

/** Moves a duplicate's rides and invoices to the profile that is kept. Runs inside `log.write`. */
export async function mergeProfiles(transaction, keptId, duplicateId) {
  const { db, company } = transaction;
  const kept = await findCustomer(db, company.id, keptId);
  if (!kept) return refuse('not_found');
  const duplicate = await findCustomer(db, company.id, duplicateId);
  if (!duplicate) return refuseField('duplicateId', 'customers.merge.gone');
  if (duplicate.id === kept.id) return refuseField('duplicateId', 'customers.merge.same');
  const merged = mergedProfile(kept, duplicate, company.country);
  if (merged.refusal) return merged;

  await db
    .updateTable('customerRides')
    .set({ customerId: kept.id })
    .where((eb) => eb.and({ companyId: company.id, customerId: duplicate.id }))
    .execute();
  await refileInvoices(transaction, duplicate, kept);
  await deleteCustomer(transaction, duplicate);
  return updateCustomer(transaction, kept, merged);
}
