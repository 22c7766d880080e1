import { isOpen } from '../../rules/status.js';
import { columnSlots, prepared } from '../db/prepared.js';
import { madeBy } from '../log/entries.js';

/** Rides with their driver's name, which is joined in so that a rename reaches every ride. */
export const selectRides = (db) =>
  db
    .selectFrom('reservations')
    .leftJoin('members', 'members.id', 'reservations.driverId')
    .select(['reservations.data as ride', 'members.displayName as driverName']);

export const rideFrom = ({ ride, driverName }) => Object.assign(JSON.parse(ride), { driverName });

const selectRide = prepared((db, $) =>
  selectRides(db)
    .where('reservations.companyId', '=', $.companyId)
    .where('reservations.id', '=', $.id),
);

export async function findRide(db, companyId, id) {
  const [row] = await selectRide(db, { companyId, id: id.toLowerCase() });
  return row && rideFrom(row);
}

const INDEXED_COLUMNS = ['pickupAt', 'driverId', 'open'];

const insertRow = prepared((db) =>
  db
    .insertInto('reservations')
    .values(columnSlots('companyId', 'id', 'number', 'status', 'data', ...INDEXED_COLUMNS)),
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
const updateWithIndexes = updateOf('status', 'data', ...INDEXED_COLUMNS);

function columnsOf(ride) {
  const { companyId, id, number, status, pickupAt, driverId } = ride;
  return { companyId, id, number, status, pickupAt, driverId, open: Number(isOpen(ride)) };
}

function statementFor(before, columns) {
  if (!before) return insertRow;
  const previous = columnsOf(before);
  return INDEXED_COLUMNS.every((name) => previous[name] === columns[name])
    ? updateInPlace
    : updateWithIndexes;
}

/**
 * The one way that a ride is stored: the result of a rule in `rules/ride/`, written with its log
 * entry. A result without an entry changes nothing. `before` is null for a new ride.
 */
export async function recordChange({ db, append }, by, before, result) {
  if (!result.entry) return result;
  const { id, number, passengerName, pickupAt, status, driverId } = result.ride;
  const seq = await append({
    ...result.entry,
    ...madeBy(by),
    reservationId: id,
    driverBefore: before?.driverId ?? null,
    driverAfter: driverId,
    trip: { number, passengerName, pickupAt, status },
  });
  const ride = { ...result.ride, seq };
  const columns = columnsOf(ride);
  await statementFor(before, columns)(db, { ...columns, data: JSON.stringify(ride) });
  return { refusal: result.refusal, ride };
}
