import { canDrive, isOffice } from '../../../rules/access.js';
import { addDays } from '../../../rules/time.js';

/** Everything on a driver's Today and Upcoming tabs. */
export const tripQueries = (driverId, today) => [
  { driverId, open: true },
  { driverId, from: addDays(today, -1) },
];

/** A day's rides, with those that run into it. */
export const dayQuery = (date) => ({ date, overlapping: true });

/** What the office must always know of, whichever day its board shows. */
export const boardQueries = (today) => [
  dayQuery(today),
  { open: true, to: addDays(today, -1) },
  dayQuery(addDays(today, 1)),
];

/** The queries that stay loaded, and so cached, whatever is on the screen. */
export const standingQueries = (member, today) => [
  { url: '/pending-rides' },
  ...(canDrive(member) ? tripQueries(member.id, today) : []),
  ...(isOffice(member) ? boardQueries(today) : []),
];
