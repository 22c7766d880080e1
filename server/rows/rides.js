import { sql } from 'kysely';
import { spanOf } from '../../rules/overlap.js';
import { withBlanks } from '../../rules/ride/fields.js';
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

const columnsOf = ({ ride, words = '' }) => ({
  companyId: ride.companyId,
  id: ride.id,
  number: ride.number,
  status: ride.status,
  pickupAt: ride.pickupAt,
  endsAt: toInstant(spanOf(ride).end),
  driverId: ride.driverId,
  open: Number(isOpen(ride)),
  cancelled: Number(ride.status === 'cancelled'),
  data: JSON.stringify({ ...ride, driverName: undefined }),
  words,
});

const CHANGING = ['status', 'pickupAt', 'endsAt', 'driverId', 'open', 'cancelled', 'data'];

const CHANGES = {
  ...Object.fromEntries(CHANGING.map((name) => [name, sql.ref(`excluded.${name}`)])),
  words: sql`coalesce(nullif(excluded.words, ''), reservations.words)`,
};

/** Each is `{ride, words}`. One that is stored without `words` keeps those that it has. */
export const rideRows = batchedRows({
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
  store: (db, rows) =>
    db
      .insertInto('reservations')
      .values(rows.map(columnsOf))
      .onConflict((conflict) => conflict.columns(['companyId', 'id']).doUpdateSet(CHANGES))
      .execute(),
});

const rowLike = (companyId, id) => ({ ride: { companyId, id: id.toLowerCase() } });

/** Inside a write: has this ride read along with the next one that is looked for. */
export const expectRide = (db, companyId, id) => rideRows.expect(db, rowLike(companyId, id));

export const findRide = async (db, companyId, id) =>
  (await rideRows.find(db, rowLike(companyId, id)))?.ride;
