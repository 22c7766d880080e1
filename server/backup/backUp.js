import { existsSync } from 'node:fs';
import { toInstant } from '../../rules/time.js';
import { hasCompany } from '../rows/companies.js';
import { readSnapshot } from '../db/index.js';
import { appliedMigrations } from '../db/migrate.js';
import { tablesMadeBy } from '../db/tables.js';
import { writeBackup } from './file.js';

// A batch is restored in one statement, and SQLite takes 32,766 values in one.
const VALUES_PER_BATCH = 4000;

async function* everyBatch({ db, batchesOf }, tables) {
  for (const { name, columns } of tables) {
    const size = Math.floor(VALUES_PER_BATCH / columns.length);
    for await (const rows of batchesOf(db.selectFrom(name).select(columns), size)) {
      yield { table: name, columns, rows };
    }
  }
}

export const backUp = (place, file) =>
  readSnapshot(place, async (snapshot) => {
    const migrations = await appliedMigrations(snapshot.db);
    if (migrations.length === 0) throw new Error('It holds no Limo Dispatch data.');
    // Any command that is run with the wrong folder leaves an empty database there.
    if (existsSync(file) && !(await hasCompany(snapshot.db))) {
      throw new Error('It holds no company, so that file was left as it is.');
    }
    const header = { madeAt: toInstant(Date.now()), migrations };
    await writeBackup(file, header, everyBatch(snapshot, await tablesMadeBy(migrations)));
  });
