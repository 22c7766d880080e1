import { OFFICE } from './fields.js';
import { isCalledOff } from './seen.js';

/** A request is confirmed by its first driver, which is also the first change to be seen. */
export const isUnconfirmed = ({ bookedOnline, status, changedVersion }) =>
  Boolean(bookedOnline) && status === 'scheduled' && changedVersion === 1;

/**
 * Who must be shown a ride that none of their usual lists may hold: each driver who has yet to say
 * "Got it" to its cancellation or loss, and OFFICE for those and for an online request.
 */
export function pendingFor(ride) {
  const drivers = ride.formerDrivers.map(({ id }) => id);
  if (isCalledOff(ride)) drivers.push(ride.driverId);
  return drivers.length > 0 || isUnconfirmed(ride) ? [OFFICE, ...drivers] : [];
}
