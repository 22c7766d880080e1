import { dequal } from 'dequal/lite';
import { sql } from 'kysely';
import { withBlanks } from '../../rules/ride/fields.js';
import { spanOf } from '../../rules/span.js';
import { isOpen } from '../../rules/status.js';
import { toInstant } from '../../rules/time.js';
import { batchedRows } from '../db/batches.js';

/** Rides with their driver's name, which is joined in so that a rename reaches every ride. */
export const selectRides = (db, reservations = 'reservations') =>
  db
    .selectFrom(reservations)
    .leftJoin('members', 'members.id', 'reservations.driverId')
    .select(['reservations.data as ride', 'members.displayName as driverName']);

export const rideFrom = ({ ride, driverName }) =>
  Object.assign(withBlanks(JSON.parse(ride)), { driverName });

const indexedOf = (ride) => ({
  pickupAt: ride.pickupAt,
  endsAt: toInstant(spanOf(ride).end),
  driverId: ride.driverId,
  open: Number(isOpen(ride)),
  cancelled: Number(ride.status === 'cancelled'),
});

function columnsOf({ ride, indexed, words = '' }) {
  const { companyId, id, number, status } = ride;
  const data = JSON.stringify({ ...ride, driverName: undefined });
  return Object.assign({ companyId, id, number, status, data, words }, indexed);
}

const NEW_WORDS = sql`coalesce(nullif(excluded.words, ''), reservations.words)`;

/** Adds the rides that are new, and sets these columns of the others. */
function upsert(db, rows, columns) {
  const newValueOf = (name) => (name === 'words' ? NEW_WORDS : sql.ref(`excluded.${name}`));
  const changes = Object.fromEntries(columns.map((name) => [name, newValueOf(name)]));
  return db
    .insertInto('reservations')
    .values(rows.map(columnsOf))
    .onConflict((conflict) => conflict.columns(['companyId', 'id']).doUpdateSet(changes))
    .execute();
}

const rideRows = batchedRows({
  table: 'reservations',
  joins: ['members'],
  keyOf: ({ ride }) => ride.id,
  async select(db, likes) {
    const ids = likes.map(({ ride }) => ride.id);
    const rows = await selectRides(db)
      .where('reservations.companyId', '=', likes[0].ride.companyId)
      .where('reservations.id', 'in', ids)
      .execute();
    return rows.map((row) => ({ ride: rideFrom(row) }));
  },
  // SQLite rewrites the index entries of every column that is set, changed or not.
  async store(db, rows) {
    const moved = rows.filter(({ hasMoved }) => hasMoved);
    const inPlace = rows.filter(({ hasMoved }) => !hasMoved);
    if (moved.length > 0)
      await upsert(db, moved, ['status', 'data', 'words', ...Object.keys(moved[0].indexed)]);
    if (inPlace.length > 0) await upsert(db, inPlace, ['status', 'data']);
  },
});

/** For `recordChange` alone. Without `words`, the ride keeps those that it has. */
export function storeRide(db, before, ride, words) {
  const row = { ride, indexed: indexedOf(ride) };
  if (words) row.words = words;
  if (words || !before || !dequal(row.indexed, indexedOf(before))) row.hasMoved = true;
  rideRows.put(db, row);
}

const rowLike = (companyId, id) => ({ ride: { companyId, id: id.toLowerCase() } });

/** Inside a write: has this ride read along with the next one that is looked for. */
export const expectRide = (db, companyId, id) => rideRows.expect(db, rowLike(companyId, id));

export const findRide = async (db, companyId, id) =>
  (await rideRows.find(db, rowLike(companyId, id)))?.ride;
