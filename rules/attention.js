import { untoldOf } from './ride/formerDrivers.js';
import { isUnconfirmed } from './ride/pending.js';
import { hasChanges, isUnseen } from './ride/seen.js';
import { spanOf } from './span.js';
import { isFinished, isUnderWay, lateFlagOf } from './status.js';
import { DAY, HOUR, MINUTE } from './time.js';

export const NEAR_PICKUP_MS = 2 * HOUR;
const WELL_PAST_END_MS = 30 * MINUTE;

/**
 * The driver and the former drivers who don't know how the ride now stands, each with the `pickupAt`
 * that they may be working to. A day after the booked end it no longer matters.
 */
export function uninformedOf(ride, now) {
  const drivers = untoldOf(ride);
  if (isUnseen(ride)) {
    const lastSeen = ride.unseenChanges.pickupAt;
    const pickupAt = lastSeen < ride.pickupAt ? lastSeen : ride.pickupAt;
    drivers.push({
      id: ride.driverId,
      name: ride.driverName,
      pickupAt,
      hadSetOff: ride.statusTimes?.on_the_way,
    });
  }
  return drivers.length > 0 && now < spanOf(ride).end + DAY ? drivers : [];
}

const isNear = ({ pickupAt }, now) => Date.parse(pickupAt) - now <= NEAR_PICKUP_MS;

/** Whether one of those drivers must be reached now, rather than by the end of the day. */
export const mustBeTold = (driver, ride, now) =>
  isNear(driver, now) || isNear(ride, now) || Boolean(driver.hadSetOff);

export function unseenKindOf(ride) {
  if (ride.status === 'cancelled') return 'cancellationUnseen';
  return hasChanges(ride) ? 'changeUnseen' : 'tripUnseen';
}

/**
 * Why the office should look at a ride, the most pressing reason first. `driverIds` is the set of
 * members who can be given rides, if that is known.
 */
export function flagsOf(ride, { now, leadMinutes, driverIds }, hasClash) {
  const { driverId, status } = ride;
  const { start, end } = spanOf(ride);
  const isAhead = !isFinished(ride);

  const unaware = uninformedOf(ride, now).filter((driver) => mustBeTold(driver, ride, now));

  const flags = [];
  if (lateFlagOf(ride)) flags.push('lateTaps');
  if (ride.report) flags.push('report');
  if (unaware.some(({ id }) => id !== driverId)) flags.push('untold');
  if (isAhead && !driverId && isNear(ride, now)) flags.push('noDriver');
  else if (isUnconfirmed(ride)) flags.push('unconfirmed');
  if (isAhead && driverId && driverIds && !driverIds.has(driverId)) flags.push('driverDisabled');
  if (now >= start && (status === 'assigned' || status === 'on_the_way')) flags.push('notThere');
  else if (status === 'assigned' && start - now <= leadMinutes * MINUTE) flags.push('notOnTheWay');
  if (now - end >= WELL_PAST_END_MS && isUnderWay(ride)) flags.push('overrunning');
  if (hasClash) flags.push('clash');
  if (unaware.some(({ id }) => id === driverId)) flags.push(unseenKindOf(ride));
  return flags;
}

/** The next time at which the clock alone can change the ride's flags, or who is uninformed of it. */
export function nextReviewOf(ride, { now, leadMinutes }) {
  const { start, end } = spanOf(ride);
  const times = [start - leadMinutes * MINUTE, start, end + WELL_PAST_END_MS, end + DAY];
  for (const { pickupAt } of [ride, ...uninformedOf(ride, now)])
    times.push(Date.parse(pickupAt) - NEAR_PICKUP_MS);
  return Math.min(...times.filter((time) => time > now));
}
