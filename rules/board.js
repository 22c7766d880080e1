import { flagsOf } from './attention.js';
import { doubleBookings } from './overlap.js';
import { STATUSES } from './status.js';
import { addDays, dayOf, endOfDay, startOfDay } from './time.js';
import { byPickup, periodsAt } from './trips.js';

export const FILTERS = ['all', 'attention', ...STATUSES];

export const SPAN_DAYS = { day: 1, week: 7 };

export const daysFrom = (first, count) =>
  Array.from({ length: count }, (_, index) => addDays(first, index));

/** Today reaches beyond its own date, as it does on My Trips. */
function periodOf(days, now, timezone) {
  const [start, end] = [startOfDay(days[0], timezone), endOfDay(days.at(-1), timezone)];
  const isToday = days.includes(dayOf(now, timezone)) && periodsAt(now, timezone).today;
  return (ride) => (ride.pickupAt >= start && ride.pickupAt < end) || (isToday && isToday(ride));
}

/**
 * The rides that a board lists, in pickup order, with a count for each filter and the double
 * bookings. Rides that need attention come from every date. `facts` are those of `flagsOf`, and
 * the company's `timezone`.
 */
export function boardOf(rides, { days, filter, driverId }, facts) {
  const isInPeriod = periodOf(days, facts.now, facts.timezone);
  const clashes = doubleBookings(rides);
  const counts = Object.fromEntries(FILTERS.map((name) => [name, 0]));
  const listed = [];

  function file(ride, name) {
    counts[name] += 1;
    if (name === filter) listed.push(ride);
  }

  for (const ride of rides) {
    if (driverId && ride.driverId !== driverId) continue;
    if (flagsOf(ride, facts, clashes.has(ride.id)).length > 0) file(ride, 'attention');
    if (!isInPeriod(ride)) continue;
    file(ride, 'all');
    file(ride, ride.status);
  }
  return { listed: listed.sort(byPickup), counts, clashes };
}
