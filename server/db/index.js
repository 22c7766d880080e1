import { migrate } from './migrate.js';
import { openPostgres } from './postgres.js';
import { openSqlite } from './sqlite.js';

/**
 * Opens and migrates the database. Beside Kysely's `db` it gives `announce(companyId)` and
 * `onAnnouncement(handler)`, by which servers that share a database wake each other.
 */
export async function openDatabase({ databaseUrl, dataDirectory }) {
  const database = databaseUrl ? openPostgres(databaseUrl) : openSqlite(dataDirectory);
  try {
    await migrate(database);
  } catch (error) {
    await database.close();
    throw error;
  }
  return database;
}
