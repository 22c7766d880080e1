import { dequal } from 'dequal/lite';
import { sql } from 'kysely';
import { fillBlanks, OFFICE } from '../../rules/ride/fields.js';
import { rideFor } from '../../rules/ride/readers.js';
import { spanOf } from '../../rules/span.js';
import { isOpen } from '../../rules/status.js';
import { toInstant } from '../../rules/time.js';
import { batchedRows } from '../db/batches.js';
import { preparedForList, preparedForRows } from '../db/prepared.js';

/** Rides with their driver's name, which is joined in so that a rename reaches every ride. */
export const selectRides = (db, reservations = 'reservations') =>
  db
    .selectFrom(reservations)
    .leftJoin('members', 'members.id', 'reservations.driverId')
    .select(['reservations.data as ride', 'members.displayName as driverName']);

export const rideFrom = ({ ride, driverName }) =>
  Object.assign(fillBlanks(JSON.parse(ride)), { driverName });

const jsonByRide = new WeakMap();

/** `rideFor` as JSON, made once for the ride's row, its reply and however many frames carry it. */
export function rideJsonFor(reader, ride) {
  if (!jsonByRide.has(ride)) jsonByRide.set(ride, {});
  return (jsonByRide.get(ride)[reader] ??= JSON.stringify(rideFor(reader, ride)));
}

const indexedOf = (ride) => ({
  pickupAt: ride.pickupAt,
  endsAt: toInstant(spanOf(ride).end),
  driverId: ride.driverId,
  open: Number(isOpen(ride)),
  cancelled: Number(ride.status === 'cancelled'),
});

function columnsOf({ ride, indexed, words = '' }) {
  const { companyId, id, number, status } = ride;
  const data = rideJsonFor(OFFICE, ride);
  return Object.assign({ companyId, id, number, status, data, words }, indexed);
}

const NEW_WORDS = sql`coalesce(nullif(excluded.words, ''), reservations.words)`;

/** Adds the rides that are new, and sets these columns of the others. */
function upsertOf(...columns) {
  const newValueOf = (name) => (name === 'words' ? NEW_WORDS : sql.ref(`excluded.${name}`));
  const changes = Object.fromEntries(columns.map((name) => [name, newValueOf(name)]));
  const upsert = preparedForRows((db, rows) =>
    db
      .insertInto('reservations')
      .values(rows)
      .onConflict((conflict) => conflict.columns(['companyId', 'id']).doUpdateSet(changes)),
  );
  return (db, rows) => rows.length > 0 && upsert(db, rows.map(columnsOf));
}

// SQLite rewrites the index entries of every column that is set, changed or not.
const storeInPlace = upsertOf('status', 'data');
const storeMoved = upsertOf(
  'status',
  'data',
  'words',
  'pickupAt',
  'endsAt',
  'driverId',
  'open',
  'cancelled',
);

const selectByIds = preparedForList((db, $, ids) =>
  selectRides(db)
    .where('reservations.companyId', '=', $.companyId)
    .where('reservations.id', 'in', ids),
);

const rideRows = batchedRows({
  table: 'reservations',
  joins: ['members'],
  keyOf: ({ ride }) => ride.id,
  async select(db, likes) {
    const ids = likes.map(({ ride }) => ride.id);
    return (await selectByIds(db, likes[0].ride, ids)).map((row) => ({ ride: rideFrom(row) }));
  },
  async store(db, rows) {
    await storeMoved(
      db,
      rows.filter(({ hasMoved }) => hasMoved),
    );
    await storeInPlace(
      db,
      rows.filter(({ hasMoved }) => !hasMoved),
    );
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
