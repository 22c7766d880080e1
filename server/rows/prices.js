import { dequal } from 'dequal/lite';
import { priceBasisOf } from '../../rules/billing/quote.js';
import { columnSlots, prepared } from '../db/prepared.js';

const PRICE = columnSlots('total', 'currency', 'route');

const upsert = prepared((db) =>
  db
    .insertInto('prices')
    .values({ ...columnSlots('companyId', 'number'), ...PRICE })
    .onConflict((conflict) =>
      conflict.columns(['companyId', 'number']).doUpdateSet({ ...PRICE, pricedFor: null }),
    ),
);

export const storePrice = (db, { companyId, number }, { total, currency, route = null }) =>
  upsert(db, { companyId, number, total, currency, route });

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
