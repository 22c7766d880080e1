import { openDatabase } from '../db/index.js';

export const openFor = (options, settings) =>
  openDatabase({ databaseUrl: settings.DATABASE_URL, dataDirectory: options.data });

/** Runs a short command's `work(db)` and closes the database after it. */
export async function withDatabase(options, settings, work) {
  const database = await openFor(options, settings);
  try {
    return await work(database.db);
  } finally {
    await database.close();
  }
}
