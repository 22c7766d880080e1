import { tripTimesOf } from '../../rules/billing/invoice.js';
import { PRICE_COLUMNS, priceFrom } from '../booking/prices.js';
import { ratesOf } from '../booking/rates.js';
import { sameRideIn, selectRidesOf } from '../customers/lists.js';
import { pageOf } from '../db/pageOf.js';
import { rideFrom } from '../rows/rides.js';

const rideNumbersOn = ({ lines }) => lines.flatMap(({ trip }) => trip?.number ?? []);

/** `{invoiceNumber}`, if the ride is on an invoice that stands. */
export const findBilling = (db, { companyId, number }) =>
  db
    .selectFrom('billedRides')
    .select('invoiceNumber')
    .where('companyId', '=', companyId)
    .where('number', '=', number)
    .executeTakeFirst();

export async function markBilled(db, invoice) {
  const { companyId, number: invoiceNumber } = invoice;
  const rows = rideNumbersOn(invoice).map((number) => ({ companyId, number, invoiceNumber }));
  if (rows.length > 0) await db.insertInto('billedRides').values(rows).execute();
}

export async function releaseRides(db, invoice) {
  const numbers = rideNumbersOn(invoice);
  if (numbers.length === 0) return;
  await db
    .deleteFrom('billedRides')
    .where('companyId', '=', invoice.companyId)
    .where('number', 'in', numbers)
    .execute();
}

export async function unbilledRides(db, companyId, customerId, page) {
  const query = selectRidesOf(db, companyId, customerId)
    .leftJoin(...sameRideIn('prices'))
    .select(PRICE_COLUMNS)
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('billedRides')
            .select('invoiceNumber')
            .whereRef('billedRides.companyId', '=', 'customerRides.companyId')
            .whereRef('billedRides.number', '=', 'customerRides.number'),
        ),
      ),
    );
  const rates = await ratesOf(db, companyId);
  const { rows, next } = await pageOf(query, page);
  const rides = rows.map((row) => {
    const ride = rideFrom(row);
    const { id, status, passengerName, pickup, dropoff } = ride;
    const price = priceFrom(row, ride, rates);
    return { id, status, passengerName, pickup, dropoff, trip: tripTimesOf(ride), price };
  });
  return { rides, next };
}
