import { withBlanks } from '../../rules/ride/fields.js';
import { prepared } from '../db/prepared.js';

/** Rides with their driver's name, which is joined in so that a rename reaches every ride. */
export const selectRides = (db, reservations = 'reservations') =>
  db
    .selectFrom(reservations)
    .leftJoin('members', 'members.id', 'reservations.driverId')
    .select(['reservations.data as ride', 'members.displayName as driverName']);

export const rideFrom = ({ ride, driverName }) =>
  Object.assign(withBlanks(JSON.parse(ride)), { driverName });

const selectRide = prepared((db, $) =>
  selectRides(db)
    .where('reservations.companyId', '=', $.companyId)
    .where('reservations.id', '=', $.id),
);

export async function findRide(db, companyId, id) {
  const [row] = await selectRide(db, { companyId, id: id.toLowerCase() });
  return row && rideFrom(row);
}
