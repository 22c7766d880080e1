import { keptErased } from '../../rules/ride/erasing.js';
import { noteRideNumber } from '../rows/numbers.js';
import { storeRide } from '../rows/rides.js';
import { madeBy } from './entries.js';
import { indexPending } from './pendingRides.js';

/**
 * The one way that a ride is stored: the result of a rule in `rules/ride/`, written with its log
 * entry. A result without an entry changes nothing. `before` is null for a new ride. `words`, from
 * `indexWords`, comes with any change to the ride's text or pickup time.
 */
export async function recordChange({ db, append, rides }, by, before, change, words) {
  const result = before?.erasedAt && change.entry ? keptErased(change) : change;
  if (!result.entry) return result;
  const { id, number, passengerName, pickupAt, status, driverId } = result.ride;
  const seq = append({
    reservationId: id,
    previousSeq: before?.seq,
    driverBefore: before?.driverId ?? null,
    driverAfter: driverId,
    trip: { number, passengerName, pickupAt, status },
    ...result.entry,
    ...madeBy(by),
  });
  const ride = { ...result.ride, seq };
  storeRide(db, before, ride, words);
  if (!before) noteRideNumber(db, ride);
  rides.set(id, ride);
  await indexPending(db, before, ride);
  return { refusal: result.refusal, ride };
}
