import { prepared } from '../db/prepared.js';
import { rideFrom } from '../rows/rides.js';
import { entryFrom } from './entries.js';

export const PAGE_SIZE = 500;

const entriesBetween = (db, $) =>
  db
    .selectFrom('log')
    .leftJoin('reservations', (join) =>
      join
        .onRef('reservations.companyId', '=', 'log.companyId')
        .onRef('reservations.id', '=', 'log.reservationId'),
    )
    .leftJoin('members', 'members.id', 'reservations.driverId')
    .select(['seq', 'reservationId', 'driverBefore', 'driverAfter', 'log.data'])
    .select(['reservations.data as ride', 'members.displayName as driverName'])
    .where('log.companyId', '=', $.companyId)
    .where('seq', '>', $.after)
    .where('seq', '<=', $.upTo)
    .orderBy('seq')
    .limit(PAGE_SIZE);

const selectAll = prepared(entriesBetween);

const selectForDriver = prepared((db, $) =>
  entriesBetween(db, $).where((eb) =>
    eb('driverAfter', '=', $.driverId)
      .or('driverBefore', '=', $.driverId)
      .or('reservationId', 'is', null),
  ),
);

/**
 * The next page of a company's log after `after`, for one driver if `driverId` is given: its
 * entries, the rides they name as those are now, and the `seq` that it reaches.
 */
export async function readPage(db, range) {
  const select = range.driverId ? selectForDriver : selectAll;
  const rows = range.after < range.upTo ? await select(db, range) : [];
  const rides = new Map();
  for (const row of rows) {
    if (row.ride && !rides.has(row.reservationId)) rides.set(row.reservationId, rideFrom(row));
  }
  const seq = rows.length === PAGE_SIZE ? rows.at(-1).seq : range.upTo;
  return { entries: rows.map(entryFrom), rides, seq, more: seq < range.upTo };
}
