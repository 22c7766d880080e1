// Rates, cars and rides name a vehicle type by its text, so they follow when the company's list changes.
import { dequal } from 'dequal/lite';
import { typeChangesOf, withTypeChanges } from '../../rules/billing/vehicleTypes.js';
import { revised } from '../../rules/ride/steps.js';
import { madeBy } from '../log/entries.js';
import { recordChange } from '../log/rideChanges.js';
import { ratesOf, storeRates } from '../rows/rates.js';
import { findRide } from '../rows/rides.js';

/** Runs inside `log.write`, before the company changes. Returns the renames, each `{from, to}`. */
export async function changeRatesAndCars(transaction, by, vehicleTypes, given) {
  const { db, company, append } = transaction;
  if (!vehicleTypes || dequal(vehicleTypes, company.vehicleTypes)) return [];
  const changes = typeChangesOf(company.vehicleTypes, vehicleTypes, given);
  const rates = await ratesOf(db, company.id);
  await storeRates(db, company.id, withTypeChanges(rates, changes, vehicleTypes));
  const renames = changes.filter(({ to }) => to);
  for (const { from, to } of renames) {
    await db
      .updateTable('cars')
      .set({ vehicleType: to })
      .where((eb) => eb.and({ companyId: company.id, vehicleType: from }))
      .execute();
  }
  if (changes.length > 0) await append({ kind: 'team', ...madeBy(by) });
  return renames;
}

/** Unfinished rides take the new name. It is the same vehicle, so nobody is told of a change. */
export async function renameOnRides({ db, log }, by, renames) {
  if (renames.length === 0) return;
  const rows = await db
    .selectFrom('reservations')
    .select('id')
    .where('companyId', '=', by.companyId)
    .where((eb) => eb('open', '=', eb.lit(1)))
    .execute();
  await log.writeEach(by.companyId, rows, async (transaction, { id }) => {
    const before = await findRide(transaction.db, by.companyId, id);
    const rename = renames.find(({ from }) => from === before.vehicleType);
    if (!rename) return;
    const ride = revised({ ...before, vehicleType: rename.to }, { by, now: transaction.now });
    await recordChange(transaction, by, before, { ride, entry: { kind: 'edited', changes: {} } });
  });
}
