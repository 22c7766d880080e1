// The table `pendingRides` is an index of `pendingFor`, kept as each ride is stored.
import { dequal } from 'dequal/lite';
import { pendingFor } from '../../rules/ride/pending.js';
import { spanOf } from '../../rules/span.js';
import { toInstant } from '../../rules/time.js';
import { columnSlots, prepared } from '../db/prepared.js';

const COLUMNS = columnSlots('companyId', 'audience', 'endsAt', 'reservationId');

const insert = prepared((db) =>
  db
    .insertInto('pendingRides')
    .values(COLUMNS)
    .onConflict((conflict) => conflict.doNothing()),
);
const remove = prepared((db) => db.deleteFrom('pendingRides').where((eb) => eb.and(COLUMNS)));

const rowsOf = (ride) =>
  pendingFor(ride).map((audience) => ({
    companyId: ride.companyId,
    audience,
    endsAt: toInstant(spanOf(ride).end),
    reservationId: ride.id,
  }));

const missingFrom = (others, rows) => rows.filter((row) => !others.some((it) => dequal(it, row)));

export async function indexPending(db, before, after) {
  const [held, wanted] = [before ? rowsOf(before) : [], rowsOf(after)];
  for (const row of missingFrom(wanted, held)) await remove(db, row);
  for (const row of missingFrom(held, wanted)) await insert(db, row);
}
