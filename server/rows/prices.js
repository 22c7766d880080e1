import { dequal } from 'dequal/lite';
import { priceBasisOf } from '../../rules/billing/quote.js';

export const storePrice = (db, { companyId, number }, row) =>
  db
    .insertInto('prices')
    .values({ companyId, number, ...row })
    .onConflict((conflict) =>
      conflict.columns(['companyId', 'number']).doUpdateSet({ ...row, pricedFor: null }),
    )
    .execute();

/** When an edit changes what a ride's price rests on, keeps what it was set for. */
export async function notePricedFor(db, before, ride) {
  if (dequal(priceBasisOf(before), priceBasisOf(ride))) return;
  await db
    .updateTable('prices')
    .set({ pricedFor: JSON.stringify(priceBasisOf(before)) })
    .where((eb) => eb.and({ companyId: ride.companyId, number: ride.number }))
    .where('pricedFor', 'is', null)
    .execute();
}
