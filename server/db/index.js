import { appliedMigrations, migrate } from './migrate.js';
import { replaceSqlite, snapshotSqlite } from './sqliteCopies.js';
import { openInUse } from './sqliteLock.js';

// On demand, so that a server on SQLite doesn't hold PostgreSQL's driver in memory.
const postgres = () => import('./postgres.js');
const postgresCopies = () => import('./postgresCopies.js');

async function migrated(database) {
  try {
    // Refuses a newer release's database before anything is written to it.
    await appliedMigrations(database.db);
    await migrate(database);
  } catch (error) {
    await database.close();
    throw error;
  }
  return database;
}

/**
 * Opens and migrates the database. Beside Kysely's `db` it gives `announce(companyId)` and
 * `onAnnouncement(handler)`, by which servers that share a database wake each other.
 */
export async function openDatabase({ databaseUrl, dataDirectory }) {
  if (!databaseUrl) return migrated(openInUse(dataDirectory));
  const { LONG_STATEMENT_MS, openPostgres } = await postgres();
  await (await migrated(openPostgres(databaseUrl, LONG_STATEMENT_MS))).close();
  return openPostgres(databaseUrl);
}

/**
 * Runs `read({db, batchesOf})` on the database as it is at one moment, without migrating it or
 * holding up a server. `batchesOf(query, size)` yields the query's rows, each a list of values.
 */
export const readSnapshot = async ({ databaseUrl, dataDirectory }, read) =>
  databaseUrl
    ? (await postgresCopies()).snapshotPostgres(databaseUrl, read)
    : snapshotSqlite(dataDirectory, read);

/**
 * Runs `fill(database)` on an empty database, which takes the place of the present one only if
 * that succeeds. Refuses while a server is using it.
 */
export const replaceDatabase = async ({ databaseUrl, dataDirectory }, fill) =>
  databaseUrl
    ? (await postgresCopies()).replacePostgres(databaseUrl, fill)
    : replaceSqlite(dataDirectory, fill);
