import Sqlite from 'better-sqlite3';
import { Kysely, SqliteDialect } from 'kysely';
import { migrate } from './migrate.js';
import { schemaWords } from './sqlite.js';

/**
 * The `{name, columns}` of each table that these migrations make (all of them by default), every
 * table after those it refers to. Found by running them in memory, so it holds for both databases.
 */
export async function tablesMadeBy(migrations) {
  const sqlite = new Sqlite(':memory:');
  const db = new Kysely({ dialect: new SqliteDialect({ database: sqlite }) });
  await migrate({ db, schemaWords }, migrations);
  const tables = await db.introspection.getTables();
  const parentsOf = sqlite.prepare('select "table" from pragma_foreign_key_list(?)').pluck();

  const ordered = new Map();
  const isPlaced = (name) => ordered.has(name);
  while (ordered.size < tables.length) {
    const next = tables.find(({ name }) => !isPlaced(name) && parentsOf.all(name).every(isPlaced));
    if (!next) throw new Error('Foreign keys that run in a circle can’t be restored.');
    ordered.set(next.name, { name: next.name, columns: next.columns.map(({ name }) => name) });
  }
  await db.destroy();
  return [...ordered.values()];
}
