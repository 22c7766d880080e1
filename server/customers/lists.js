import { termsOf } from '../../rules/search.js';
import { hasTerm } from '../reservations/words.js';

/** The condition that a row's `words` answer a query. One of nothing but punctuation finds nothing. */
export const matching = (q, country) => (eb) => {
  const terms = termsOf(q, country);
  return q && terms.length === 0 ? eb.lit(false) : eb.and(terms.map((it) => eb(...hasTerm(it))));
};

/** A customer's rides, the latest pickup first, as rows for `rideFrom`. */
export const selectRidesOf = (db, companyId, customerId) =>
  db
    .selectFrom('customerRides')
    .innerJoin('reservations', (join) =>
      join
        .onRef('reservations.companyId', '=', 'customerRides.companyId')
        .onRef('reservations.number', '=', 'customerRides.number'),
    )
    .leftJoin('members', 'members.id', 'reservations.driverId')
    .select(['reservations.data as ride', 'members.displayName as driverName'])
    .where('customerRides.companyId', '=', companyId)
    .where('customerId', '=', customerId)
    .orderBy('customerRides.pickupAt', 'desc')
    .orderBy('customerRides.number', 'desc');
