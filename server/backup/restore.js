import { sql } from 'kysely';
import { renewEpochs } from '../rows/companies.js';
import { replaceDatabase } from '../db/index.js';
import { migrate, refuseIfNewer } from '../db/migrate.js';
import { tablesMadeBy } from '../db/tables.js';
import { checkIntact, readBatches, readHeader } from './file.js';
import { carryNumbersOver, issuedNumbersAt } from './numbers.js';

function compileInsert(db, { table, columns, rows }) {
  const names = sql.join(columns.map((name) => sql.id(name)));
  const values = sql.join(rows.map((row) => sql`(${sql.join(row)})`));
  return sql`insert into ${sql.id(table)} (${names}) values ${values}`.compile(db);
}

async function insertBatches(db, batches) {
  // All but a table's last batch have one size, and so share a statement.
  const inserts = new Map();
  for await (const batch of batches) {
    const shape = `${batch.table} ${batch.rows.length}`;
    if (!inserts.has(shape)) inserts.set(shape, compileInsert(db, batch));
    await db.executeQuery({ ...inserts.get(shape), parameters: [].concat(...batch.rows) });
  }
}

/**
 * Rebuilds the tables as the backup's release had them, fills them, and migrates from there.
 * Returns when it was `madeAt`, and the companies whose numbers are `unsure`.
 */
export async function restore(place, file, nextNumbers = {}) {
  await checkIntact(file);
  const header = await readHeader(file);
  refuseIfNewer('backup', header.migrations);
  const issued = await issuedNumbersAt(place);
  let unsure;

  await replaceDatabase(place, async (database) => {
    await migrate(database, header.migrations);
    // Migrations add rows of their own, such as a new signing secret.
    for (const { name } of (await tablesMadeBy(header.migrations)).reverse()) {
      await database.db.deleteFrom(name).execute();
    }
    await insertBatches(database.db, readBatches(file));
    await migrate(database);
    await renewEpochs(database.db);
    unsure = await carryNumbersOver(database.db, issued, nextNumbers);
  });
  return { madeAt: header.madeAt, unsure };
}
