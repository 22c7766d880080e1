import { STATUSES } from './status.js';
import { addDays, dayOf, endOfDay, startOfDay } from './time.js';
import { periodsAt } from './trips.js';

export const FILTERS = ['all', 'attention', 'unseen', ...STATUSES];

export const SPAN_DAYS = { day: 1, week: 7 };

export const daysFrom = (first, count) =>
  Array.from({ length: count }, (_, index) => addDays(first, index));

/** Days in order, as a `{from, to}` for each unbroken run. */
export function runsOfDays(days) {
  const runs = [];
  for (const day of days) {
    if (runs.at(-1)?.to === addDays(day, -1)) runs.at(-1).to = day;
    else runs.push({ from: day, to: day });
  }
  return runs;
}

/** When the days begin and end, in milliseconds. */
export const spanOfDays = (days, timezone) => ({
  start: Date.parse(startOfDay(days[0], timezone)),
  end: Date.parse(endOfDay(days.at(-1), timezone)),
});

/** A day has the rides that run into it too. Today reaches beyond its date, as it does on My Trips. */
function periodOf(days, { now, timezone }) {
  const period = spanOfDays(days, timezone);
  const isToday = days.includes(dayOf(now, timezone)) && periodsAt(now, timezone).today;
  return ({ start, end, status, ride }) =>
    (start < period.end && (status === 'cancelled' ? start >= period.start : end > period.start)) ||
    (isToday && isToday(ride));
}

/**
 * The rides of a board index that a board lists, with a count for each filter. Those that need
 * attention come from every date.
 */
export function boardOf({ entries, facts }, { days, filter, driverId }) {
  const isInPeriod = periodOf(days, facts);
  const hasToday = days.includes(dayOf(facts.now, facts.timezone));
  const filed = Object.fromEntries(FILTERS.map((name) => [name, []]));
  for (const entry of entries) {
    if (driverId && entry.driverId !== driverId) continue;
    if (entry.needsAttention) filed.attention.push(entry.ride);
    const isListed = isInPeriod(entry);
    // What went unseen before midnight is still to be settled today.
    if (entry.isNotSeen && (isListed || (hasToday && entry.start < facts.now)))
      filed.unseen.push(entry.ride);
    if (!isListed) continue;
    filed.all.push(entry.ride);
    filed[entry.status].push(entry.ride);
  }
  return {
    listed: filed[filter],
    counts: Object.fromEntries(FILTERS.map((name) => [name, filed[name].length])),
  };
}
