// Emails and texts to a driver: `news` that no app took, and the reminder of what is still `unseen`.
// Each covers a list of `trips`, as the `{id, seq, kind}` of each notice.
import { NEAR_PICKUP_MS, uninformedOf } from './attention.js';
import { driverNewsOf, isHandover } from './notices.js';
import { DRIVER } from './ride/fields.js';
import { lostTripOf } from './ride/formerDrivers.js';
import { rideFor } from './ride/readers.js';
import { hasChanges } from './ride/seen.js';
import { spanOf } from './span.js';
import { isUnderWay } from './status.js';
import { HOUR, MINUTE, SECOND } from './time.js';

export const TAKEN_WITHIN_MS = 5 * SECOND;
export const REMIND_AFTER_MS = 5 * MINUTE;

const BETWEEN_MESSAGES_MS = 10 * MINUTE;
const LONG_PAST_MS = 6 * HOUR;

/** The `{to, kind}` of what an entry tells drivers, other than whoever made it. */
export const newsForOthers = (entry) =>
  driverNewsOf(entry).filter(({ to }) => to !== entry.byMemberId);

/** What a member has yet to learn of a ride, as `{kind, trip}`. To one who `isNew` to it, no change is news. */
export function unseenNewsOf(ride, memberId, now, isNew) {
  if (!uninformedOf(ride, now).some(({ id }) => id === memberId)) return undefined;
  if (ride.driverId !== memberId) return { kind: 'unassigned', trip: lostTripOf(ride, memberId) };
  const trip = rideFor(DRIVER, ride);
  if (ride.status === 'cancelled') return { kind: 'cancelled', trip };
  return { kind: isNew || !hasChanges(ride) ? 'assigned' : 'changed', trip };
}

/** Tidying up yesterday's rides texts nobody. */
export const isLongPast = (ride, now) => spanOf(ride).end <= now - LONG_PAST_MS;

/** From when an entry's news can't wait: its old or new time is near, or the driver has set off. */
export function urgentFrom({ trip, changes }) {
  if (isUnderWay({ status: changes?.status?.from ?? trip.status })) return 0;
  const times = [trip.pickupAt, changes?.pickupAt?.from ?? trip.pickupAt].map(Date.parse);
  return Math.min(...times) - NEAR_PICKUP_MS;
}

/** When news leaves, given when the driver's latest message left or is to leave. */
export function departureOf({ latest = -Infinity, urgentAt, now }) {
  const turn = latest > now ? latest : latest + BETWEEN_MESSAGES_MS;
  return Math.max(now, Math.min(turn, urgentAt));
}

/** The `seq` since which a ride's driver had been told nothing, as of the entry `upTo` in its history. */
export const unseenSince = (history, upTo = Infinity) =>
  history.findLast(
    (entry) =>
      entry.seq <= upTo &&
      (entry.kind === 'seen' || entry.told?.memberId === entry.driverAfter || isHandover(entry)),
  ).seq;
