import { isOpen } from '../../rules/status.js';
import { columnSlots, prepared } from '../db/prepared.js';
import { madeBy } from '../log/entries.js';

/** Rides with their driver's name, which is joined in so that a rename reaches every ride. */
export const selectRides = (db, reservations = 'reservations') =>
  db
    .selectFrom(reservations)
    .leftJoin('members', 'members.id', 'reservations.driverId')
    .select(['reservations.data as ride', 'members.displayName as driverName']);

export const rideFrom = ({ ride, driverName }) => Object.assign(JSON.parse(ride), { driverName });

/** The same as JSON. Parsing a long list only to write it out again would double its cost. */
export const rideJsonFrom = ({ ride, driverName }) =>
  `${ride.slice(0, -1)},"driverName":${JSON.stringify(driverName)}}`;

const bytesByRide = new WeakMap();

/** A ride as encoded JSON, made once however many replies and frames carry it. */
export function rideBytes(ride) {
  if (!bytesByRide.has(ride)) bytesByRide.set(ride, Buffer.from(JSON.stringify(ride)));
  return bytesByRide.get(ride);
}

const selectRide = prepared((db, $) =>
  selectRides(db)
    .where('reservations.companyId', '=', $.companyId)
    .where('reservations.id', '=', $.id),
);

export async function findRide(db, companyId, id) {
  const [row] = await selectRide(db, { companyId, id: id.toLowerCase() });
  return row && rideFrom(row);
}

const PLACES = ['pickupAt', 'driverId'];
const FLAGS = ['open', 'cancelled'];
const INDEXED_COLUMNS = [...PLACES, ...FLAGS];

const insertRow = prepared((db) =>
  db
    .insertInto('reservations')
    .values(
      columnSlots('companyId', 'id', 'number', 'status', 'data', 'words', ...INDEXED_COLUMNS),
    ),
);

const updateOf = (...columns) =>
  prepared((db, $) =>
    db
      .updateTable('reservations')
      .set(columnSlots(...columns))
      .where('companyId', '=', $.companyId)
      .where('id', '=', $.id),
  );

// SQLite rewrites the index entries of every column that is set, changed or not.
const updateInPlace = updateOf('status', 'data');
const updateWithFlags = updateOf('status', 'data', ...FLAGS);
const updateWithIndexes = updateOf('status', 'data', ...INDEXED_COLUMNS);
const updateWithWords = updateOf('status', 'data', 'words', ...INDEXED_COLUMNS);

function columnsOf(ride, data, words) {
  const { companyId, id, number, status, pickupAt, driverId } = ride;
  const open = Number(isOpen(ride));
  const cancelled = Number(status === 'cancelled');
  return { companyId, id, number, status, pickupAt, driverId, open, cancelled, data, words };
}

function statementFor(before, columns) {
  if (!before) return insertRow;
  if (columns.words) return updateWithWords;
  const previous = columnsOf(before);
  const hasChanged = (name) => previous[name] !== columns[name];
  if (PLACES.some(hasChanged)) return updateWithIndexes;
  return FLAGS.some(hasChanged) ? updateWithFlags : updateInPlace;
}

/**
 * The one way that a ride is stored: the result of a rule in `rules/ride/`, written with its log
 * entry. A result without an entry changes nothing. `before` is null for a new ride. `words`, from
 * `indexWords`, comes with any change to the ride's text or pickup time.
 */
export async function recordChange({ db, append, rides }, by, before, result, words) {
  if (!result.entry) return result;
  const { id, number, passengerName, pickupAt, status, driverId } = result.ride;
  const seq = await append({
    reservationId: id,
    previousSeq: before?.seq,
    driverBefore: before?.driverId ?? null,
    driverAfter: driverId,
    trip: { number, passengerName, pickupAt, status },
    ...result.entry,
    ...madeBy(by),
  });
  const ride = { ...result.ride, seq };
  const data = JSON.stringify({ ...ride, driverName: undefined });
  const columns = columnsOf(ride, data, words);
  await statementFor(before, columns)(db, columns);
  bytesByRide.set(ride, Buffer.from(rideJsonFrom({ ride: data, driverName: ride.driverName })));
  rides.set(id, ride);
  return { refusal: result.refusal, ride };
}
