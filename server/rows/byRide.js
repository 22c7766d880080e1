import { sql } from 'kysely';
import { batchedRows } from '../db/batches.js';
import { preparedForRows } from '../db/prepared.js';

/** Batched rows of a table with one for each ride's `number`. Storing one again sets its `columns`. */
export function rowsByRide(table, columns) {
  const changes = Object.fromEntries(columns.map((name) => [name, sql.ref(`excluded.${name}`)]));
  return batchedRows({
    table,
    keyOf: ({ number }) => number,
    store: preparedForRows((db, rows) =>
      db
        .insertInto(table)
        .values(rows)
        .onConflict((conflict) => conflict.columns(['companyId', 'number']).doUpdateSet(changes)),
    ),
  });
}
