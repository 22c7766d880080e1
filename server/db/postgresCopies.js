import { DEFAULT_MIGRATION_LOCK_TABLE, DEFAULT_MIGRATION_TABLE, sql } from 'kysely';
import { IN_USE } from '../systemErrors.js';
import { appliedMigrations } from './migrate.js';
import { IN_USE_LOCK, LONG_STATEMENT_MS, openPostgres } from './postgres.js';
import { tablesMadeBy } from './tables.js';

// By hand, since Kysely won't migrate inside a transaction of its own. Closing rolls it back.
async function inLongTransaction(databaseUrl, begin, work) {
  const database = openPostgres(databaseUrl, LONG_STATEMENT_MS);
  try {
    return await database.db.connection().execute(async (db) => {
      await begin.execute(db);
      const result = await work({ ...database, db, isInTransaction: true });
      await sql`commit`.execute(db);
      return result;
    });
  } finally {
    await database.close();
  }
}

export function snapshotPostgres(databaseUrl, read) {
  const begin = sql`begin isolation level repeatable read read only`;
  return inLongTransaction(databaseUrl, begin, ({ db }) => {
    async function* batchesOf(query, size) {
      await sql`declare batches no scroll cursor for ${query}`.execute(db);
      const fetch = async () => (await sql`fetch ${sql.lit(size)} from batches`.execute(db)).rows;
      for (let rows = await fetch(); rows.length > 0; rows = await fetch()) {
        yield rows.map(Object.values);
      }
      await sql`close batches`.execute(db);
    }
    return read({ db, batchesOf });
  });
}

/** The database may hold other programs' tables too. */
const ownTables = async (db) =>
  (await tablesMadeBy(await appliedMigrations(db))).map(({ name }) => name);

export const replacePostgres = (databaseUrl, fill) =>
  inLongTransaction(databaseUrl, sql`begin`, async (database) => {
    const { db } = database;
    const { rows } = await sql`select pg_try_advisory_xact_lock(${IN_USE_LOCK}) as free`.execute(
      db,
    );
    if (!rows[0].free) throw new Error(IN_USE);

    const tables = await ownTables(db);
    for (const name of [
      DEFAULT_MIGRATION_TABLE,
      DEFAULT_MIGRATION_LOCK_TABLE,
      ...tables.reverse(),
    ]) {
      await db.schema.dropTable(name).ifExists().execute();
    }
    await fill(database);
    // Without statistics the first queries would get plans made for empty tables.
    const restored = (await ownTables(db)).map((name) => sql.table(name));
    await sql`analyze ${sql.join(restored)}`.execute(db);
  });
