import { spanOf } from './overlap.js';
import { isFinished, isUnderWay } from './status.js';
import { HOUR, MINUTE } from './time.js';

const NEAR_PICKUP_MS = 2 * HOUR;
const WELL_PAST_END_MS = 30 * MINUTE;

/** Whether the driver has yet to see the office's latest change. Setting off shows they saw the trip. */
export function isUnseen({ driverId, seenAt, status, unseenChanges, answer }) {
  if (!driverId || seenAt || status === 'completed') return false;
  return !isUnderWay({ status }) || Boolean(answer) || Object.keys(unseenChanges).length > 0;
}

function unseenKindOf({ status, unseenChanges, answer }) {
  if (status === 'cancelled') return 'cancellationUnseen';
  return answer || Object.keys(unseenChanges).length > 0 ? 'changeUnseen' : 'tripUnseen';
}

/**
 * Why the office should look at a ride, the most pressing reason first. `driverIds` is the set of
 * members who can be given rides, if that is known.
 */
export function flagsOf(ride, { now, leadMinutes, driverIds }, isDoubleBooked) {
  const { driverId, status } = ride;
  const { start, end } = spanOf(ride);
  const isAhead = !isFinished(ride);
  // A ride that is still to be driven stays urgent however late it gets.
  const isNear = start - now <= NEAR_PICKUP_MS && (isAhead || now - start <= NEAR_PICKUP_MS);

  const flags = [];
  if (ride.report) flags.push('report');
  if (isAhead && isNear) {
    if (!driverId) flags.push('noDriver');
    else if (driverIds && !driverIds.has(driverId)) flags.push('driverDisabled');
  }
  if (now >= start && (status === 'assigned' || status === 'on_the_way')) flags.push('notThere');
  else if (status === 'assigned' && start - now <= leadMinutes * MINUTE) flags.push('notOnTheWay');
  if (now - end >= WELL_PAST_END_MS && isUnderWay(ride)) flags.push('overrunning');
  if (isDoubleBooked) flags.push('doubleBooked');
  if (isNear && isUnseen(ride)) flags.push(unseenKindOf(ride));
  return flags;
}
