import { setImmediate } from 'node:timers/promises';
import { extrasOf } from '../../rules/billing/extras.js';
import { tripTimesOf } from '../../rules/billing/invoice.js';
import { waitBetweenDriversOf } from '../../rules/wait.js';
import { PRICE_COLUMNS, priceFrom } from '../booking/prices.js';
import { matching, sameRideIn, selectRidesOf } from '../customers/lists.js';
import { pageOf } from '../db/pageOf.js';
import { ratesOf } from '../rows/rates.js';
import { rideFrom } from '../rows/rides.js';

const CUSTOMERS_PER_QUERY = 2000;
const MOST_RIDES_COUNTED = 1000;

const isBilled = ({ exists, selectFrom }) =>
  exists(
    selectFrom('billedRides')
      .select('invoiceNumber')
      .whereRef('billedRides.companyId', '=', 'customerRides.companyId')
      .whereRef('billedRides.number', '=', 'customerRides.number'),
  );

/**
 * Completed, or a no-show: cancelled as one, or once the car had arrived. A user's own text can't
 * match, since JSON escapes its quotes.
 */
const isBillable = (eb) =>
  eb('status', '=', 'completed').or(
    eb('status', '=', 'cancelled').and(
      eb.or(
        ['%"kind":"cancel_no_show"%', '%"waiting_at_pickup":%'].map((mark) =>
          eb('reservations.data', 'like', mark),
        ),
      ),
    ),
  );

const selectUnbilled = (db, companyId, customerId) =>
  selectRidesOf(db, companyId, customerId).where((eb) => eb.not(isBilled(eb)));

export const selectBillable = (db, companyId, customerId) =>
  selectUnbilled(db, companyId, customerId).where(isBillable);

const withPrices = (rides) => rides.leftJoin(...sameRideIn('prices')).select(PRICE_COLUMNS);

/** A customer's rides that are on no invoice, the billable ones first. */
export async function unbilledRides(db, companyId, customerId, page) {
  const query = withPrices(selectUnbilled(db, companyId, customerId))
    .select((eb) => isBillable(eb).as('billable'))
    .clearOrderBy()
    .orderBy('billable', 'desc')
    .orderBy('customerRides.pickupAt', 'desc')
    .orderBy('customerRides.number', 'desc');
  const rates = await ratesOf(db, companyId);
  const { rows, next } = await pageOf(query, page);
  const rides = rows.map((row) => {
    const ride = rideFrom(row);
    const { id, status, passengerName, pickup, dropoff } = ride;
    return {
      id,
      status,
      passengerName,
      pickup,
      dropoff,
      billable: Boolean(row.billable),
      trip: tripTimesOf(ride),
      waitBetweenDriversMin: waitBetweenDriversOf(ride, 0),
      price: priceFrom(row, ride, rates),
      extras: extrasOf(ride, rates),
    };
  });
  return { rides, next };
}

/** By name, each with their `place` among all who match. Other requests pass between the queries. */
async function* customersToBill(db, company, q, after) {
  let last;
  const isAfterLast = (eb) =>
    eb(eb.refTuple('sortName', 'id'), '>', eb.tuple(last.sortName, last.id));
  for (let start = after; ; start += CUSTOMERS_PER_QUERY) {
    const some = db
      .selectFrom('customers')
      .select(['id', 'name', 'sortName'])
      .where('companyId', '=', company.id)
      .where(matching(q, company.country))
      .orderBy('sortName')
      .orderBy('id')
      .limit(CUSTOMERS_PER_QUERY)
      .$call((query) => (last ? query.where(isAfterLast) : query.offset(start)));
    const rows = await db
      .selectFrom(some.as('customer'))
      .select(({ exists, ref }) => {
        const rides = selectBillable(db, company.id, ref('customer.id')).clearOrderBy();
        return ['id', 'name', 'sortName', exists(rides).as('hasRides')];
      })
      .orderBy('sortName')
      .orderBy('id')
      .execute();
    for (const [index, { hasRides, id, name }] of rows.entries())
      if (hasRides) yield { customer: { id, name }, place: start + index };
    if (rows.length < CUSTOMERS_PER_QUERY) return;
    last = rows.at(-1);
    await setImmediate();
  }
}

async function summaryOf(db, companyId, customer, rates) {
  const query = withPrices(selectBillable(db, companyId, customer.id));
  const { rows, next } = await pageOf(query, { limit: MOST_RIDES_COUNTED, after: 0 });
  const unpriced = rows.flatMap((row) => {
    const ride = rideFrom(row);
    return priceFrom(row, ride, rates).suggested === null ? ride.number : [];
  });
  return { ...customer, rides: rows.length, hasMore: next !== null, unpriced: unpriced.reverse() };
}

/** The customers who have billable rides on no invoice, and the numbers of those without a price. */
export async function unbilledCustomers(db, company, { q, limit, after }) {
  const rates = await ratesOf(db, company.id);
  const customers = [];
  for await (const { customer, place } of customersToBill(db, company, q, after)) {
    if (customers.length === limit) return { customers, next: String(place) };
    customers.push(await summaryOf(db, company.id, customer, rates));
    await setImmediate();
  }
  return { customers, next: null };
}
