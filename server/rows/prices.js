import { dequal } from 'dequal/lite';
import { priceBasisOf } from '../../rules/billing/quote.js';
import { rowsByRide } from './byRide.js';

const priceRows = rowsByRide('prices', ['total', 'currency', 'route', 'pricedFor']);

export const storePrice = (db, { companyId, number }, { total, currency, route = null }) =>
  priceRows.put(db, { companyId, number, total, currency, route, pricedFor: null });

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
