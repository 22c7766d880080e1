import { isFinished, isUnderWay, nextStep } from './status.js';
import { dayOf, endOfDay, HOUR, startOfDay, toInstant } from './time.js';

// A shift runs past midnight, so "today" reaches this far to either side of now.
const SHIFT_REACH_MS = 6 * HOUR;
const FAR_AWAY_MS = 12 * HOUR;

const earlier = (a, b) => (a < b ? a : b);
const later = (a, b) => (a > b ? a : b);

export function byPickup(a, b) {
  if (a.pickupAt === b.pickupAt) return a.number - b.number;
  return a.pickupAt < b.pickupAt ? -1 : 1;
}

/** Tests for which rides belong under Today, Upcoming and Past. A ride can be under two. */
export function periodsAt(now, timezone) {
  const day = dayOf(now, timezone);
  const [start, end] = [startOfDay(day, timezone), endOfDay(day, timezone)];
  const shiftStart = earlier(start, toInstant(now - SHIFT_REACH_MS));
  const shiftEnd = later(end, toInstant(now + SHIFT_REACH_MS));
  return {
    today: (ride) =>
      isUnderWay(ride) ||
      (ride.pickupAt < shiftEnd && (ride.pickupAt >= start || !isFinished(ride))),
    doneToday: ({ status, statusTimes }) =>
      status === 'completed' && statusTimes.completed >= start,
    upcoming: (ride) => ride.pickupAt >= end && ride.status !== 'completed',
    past: (ride) => ride.status === 'completed' || (isFinished(ride) && ride.pickupAt < end),
    thisShift: (ride) => ride.pickupAt >= shiftStart && ride.pickupAt < shiftEnd,
  };
}

/** Of one driver's trips in pickup order: the one under way, else today's next assigned one. */
export const activeTripOf = (trips, periods) =>
  trips.find(isUnderWay) ??
  trips.find((trip) => trip.status === 'assigned' && periods.thisShift(trip));

/** Rides in pickup order, either way, with each day's date put before its rides. */
export function withDayHeadings(rides, timezone) {
  let [start, end] = ['', ''];
  const rows = [];
  for (const ride of rides) {
    if (ride.pickupAt < start || ride.pickupAt >= end) {
      const day = dayOf(ride.pickupAt, timezone);
      [start, end] = [startOfDay(day, timezone), endOfDay(day, timezone)];
      rows.push(day);
    }
    rows.push(ride);
  }
  return rows;
}

/** What to ask before the driver's next tap, and `about` which ride; null for most taps. */
export function questionBeforeTap(ride, rides, now) {
  const step = nextStep(ride);
  if (step === 'completed') return { kind: 'complete', about: ride };
  if (step !== 'on_the_way') return null;
  const running = [...rides].find((other) => other.driverId === ride.driverId && isUnderWay(other));
  if (running) return { kind: 'secondRide', about: running };
  return Date.parse(ride.pickupAt) - now > FAR_AWAY_MS ? { kind: 'farAway', about: ride } : null;
}
