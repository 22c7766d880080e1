// A number is never issued twice, even when a restore has taken away the ride or invoice that had it.
import { batchedRows } from '../db/batches.js';

/** The `kind`s of number, each named after its table. */
export const NUMBERED = ['reservations', 'invoices'];

export const highestIn = (db, table, companyId) =>
  db
    .selectFrom(table)
    .select((eb) => eb.fn.max('number').as('number'))
    .where('companyId', '=', companyId);

async function selectLast(db, { companyId, kind }) {
  const { present, noted } = await db
    .selectNoFrom([
      highestIn(db, kind, companyId).as('present'),
      highestIn(db, 'lastNumbers', companyId).where('kind', '=', kind).as('noted'),
    ])
    .executeTakeFirst();
  return { companyId, kind, number: Math.max(present ?? 0, noted ?? 0) };
}

const storeLast = (db, rows) =>
  db
    .insertInto('lastNumbers')
    .values(rows)
    .onConflict((conflict) =>
      conflict
        .columns(['companyId', 'kind'])
        .doUpdateSet((eb) => ({ number: eb.ref('excluded.number') })),
    )
    .execute();

const numberRows = batchedRows({
  table: 'lastNumbers',
  joins: NUMBERED,
  keyOf: ({ kind }) => kind,
  select: (db, likes) => Promise.all(likes.map((like) => selectLast(db, like))),
  store: storeLast,
});

/** The highest number of this kind that the company has issued, or 0. */
export const lastNumber = async (db, companyId, kind) =>
  (await numberRows.find(db, { companyId, kind })).number;

export const noteRideNumber = (db, { companyId, number }) =>
  numberRows.put(db, { companyId, kind: 'reservations', number });

/** Counts every number up to this one as issued. */
export async function skipPast(db, companyId, kind, number) {
  if (number > (await lastNumber(db, companyId, kind)))
    await storeLast(db, [{ companyId, kind, number }]);
}
