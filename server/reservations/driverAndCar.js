import { may } from '../../rules/access.js';
import { refuseField } from '../../rules/refusal.js';
import { carFieldsOf, refuseUnknownCar } from '../cars/rideCars.js';
import { findMember } from '../rows/members.js';

async function readDriver({ db, company }, driverId, saved) {
  if (!driverId) return { driverName: null };
  // A ride stays editable after its driver is disabled.
  if (driverId === saved?.driverId) return { driverName: saved.driverName };
  const driver = await findMember(db, company.id, driverId);
  return may(driver, 'drive')
    ? { driverName: driver.displayName }
    : refuseField('driverId', 'input.driver');
}

/** The `fields` that a choice of driver and car gives a ride, or a refusal. `saved` is the ride so far. */
export async function readDriverAndCar(transaction, { driverId, carId }, saved) {
  const { driverName, refusal } = await readDriver(transaction, driverId, saved);
  if (refusal) return { refusal };
  const unknownCar = await refuseUnknownCar(transaction, carId, saved?.carId);
  if (unknownCar) return unknownCar;
  const car = await carFieldsOf(transaction, { status: saved?.status, driverId, carId }, saved);
  return { fields: { driverId, driverName, carId, ...car } };
}
