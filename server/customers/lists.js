import { termsOf } from '../../rules/search.js';
import { hasTerm } from '../rows/searchWords.js';

/** The condition that a row's `words` answer a query. One of nothing but punctuation finds nothing. */
export const matching = (q, country) => (eb) => {
  const terms = termsOf(q, country);
  return q && terms.length === 0 ? eb.lit(false) : eb.and(terms.map((it) => eb(...hasTerm(it))));
};

/** The arguments that join a table's row for each of a customer's rides. */
export const sameRideIn = (table) => [
  table,
  (join) =>
    join
      .onRef(`${table}.companyId`, '=', 'customerRides.companyId')
      .onRef(`${table}.number`, '=', 'customerRides.number'),
];

/** A customer's rides, the latest pickup first, as rows for `rideFrom`. */
export const selectRidesOf = (db, companyId, customerId) =>
  db
    .selectFrom('customerRides')
    .innerJoin(...sameRideIn('reservations'))
    .leftJoin('members', 'members.id', 'reservations.driverId')
    .select(['reservations.data as ride', 'members.displayName as driverName'])
    .where('customerRides.companyId', '=', companyId)
    .where('customerId', '=', customerId)
    .orderBy('customerRides.pickupAt', 'desc')
    .orderBy('customerRides.number', 'desc');
