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

/** Adds the rides that are new, and of the others sets the status, the data and these columns. */
function upsertOf(names) {
  const changes = Object.fromEntries(
    ['status', 'data', ...names].map((name) => [name, sql.ref(`excluded.${name}`)]),
  );
  return preparedForRows((db, rows) =>
    db
      .insertInto('reservations')
      .values(rows)
      .onConflict((conflict) => conflict.columns(['companyId', 'id']).doUpdateSet(changes)),
  );
}

const upserts = new Map();

// SQLite rewrites the index entries of every column that is set, so only those that changed are.
function storeRows(db, rows) {
  const groups = new Map();
  for (const row of rows) {
    const { ride, indexed, ...changed } = row;
    const key = String(Object.keys(changed));
    if (!upserts.has(key)) upserts.set(key, upsertOf(Object.keys(changed)));
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(columnsOf(row));
  }
  return Promise.all(Array.from(groups, ([key, group]) => upserts.get(key)(db, group)));
}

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
  store: storeRows,
});

/** For `recordChange` alone. Without `words`, the ride keeps those that it has. */
export function storeRide(db, before, ride, words) {
  const [held, indexed] = [before && indexedOf(before), indexedOf(ride)];
  // Each key past these two names a changed column, and outlasts a later change in the same commit.
  const row = { ride, indexed };
  if (words) row.words = words;
  for (const name in indexed) if (indexed[name] !== held?.[name]) row[name] = true;
  rideRows.put(db, row);
}

const rowLike = (companyId, id) => ({ ride: { companyId, id: id.toLowerCase() } });

/** Inside a write: has this ride read along with the next one that is looked for. */
export const expectRide = (db, companyId, id) => rideRows.expect(db, rowLike(companyId, id));

export const findRide = async (db, companyId, id) =>
  (await rideRows.find(db, rowLike(companyId, id)))?.ride;
