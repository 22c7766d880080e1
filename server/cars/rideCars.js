// A ride holds a copy of its car's name and plate, so that a change of car is news like any other.
import { dequal } from 'dequal/lite';
import { sql } from 'kysely';
import { refuseField } from '../../rules/refusal.js';
import { officeChange } from '../../rules/ride/office.js';
import { isFinished, rankOf } from '../../rules/status.js';
import { writeLot } from '../log/lots.js';
import { recordChange } from '../log/rideChanges.js';
import { findCar } from '../rows/cars.js';
import { findMember } from '../rows/members.js';
import { findRide } from '../rows/rides.js';

/** A refusal unless the id is blank, is the one there already, or names a working car. */
export async function refuseUnknownCar({ db, company }, carId, presentId) {
  if (!carId || carId === presentId || (await findCar(db, company.id, carId))?.active) return null;
  return refuseField('carId', 'planning.input.car');
}

/** A ride's `{usedCarId, car}`. From On The Way, only a new driver or a new choice changes which car it is. */
export async function carFieldsOf({ db, company }, ride, before) {
  const { driverId, carId } = ride;
  const isSettled =
    rankOf(ride.status) >= rankOf('on_the_way') &&
    driverId === before?.driverId &&
    carId === before.carId;
  if (isSettled && isFinished(ride)) return { usedCarId: before.usedCarId, car: before.car };

  const usualCarId = async () => driverId && (await findMember(db, company.id, driverId))?.carId;
  const id = isSettled ? before.usedCarId : (carId ?? (await usualCarId()));
  if (!id) return { usedCarId: null, car: null };
  const { name, plate } = await findCar(db, company.id, id);
  return { usedCarId: id, car: { name, plate } };
}

/** Brings a stored ride's car up to date. `before` is the ride before the change that called for this. */
export async function updateCarOf(transaction, by, ride, before = ride) {
  const { usedCarId, car } = await carFieldsOf(transaction, ride, before);
  if (usedCarId === ride.usedCarId && dequal(car, ride.car)) return { ride };
  const context = { by, now: transaction.now };
  const change = officeChange(ride, { ...ride, usedCarId, car }, { kind: 'edited' }, context);
  return recordChange(transaction, by, ride, change);
}

/** Does so for the open rides of a `driverId`, or those that name a `carId`. Each driver is told once. */
export async function updateCarsOfRides({ db, log }, by, { driverId, carId }) {
  const rows = await db
    .selectFrom('reservations')
    .select('id')
    .where('companyId', '=', by.companyId)
    .where('open', '=', sql.lit(1))
    .where(...(driverId ? ['driverId', '=', driverId] : ['data', 'like', `%${carId}%`]))
    .orderBy('pickupAt')
    .execute();
  await writeLot(log, by.companyId, rows, async (transaction, { id }) =>
    updateCarOf(transaction, by, await findRide(transaction.db, by.companyId, id)),
  );
}
