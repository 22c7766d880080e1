import { resolve } from 'node:path';
import { openDatabase } from '../db/index.js';
import { failedTo } from '../systemErrors.js';

/** Which database a command is for, and a `name` for it that gives away no password. */
export const placeFor = (options, { DATABASE_URL }) => ({
  databaseUrl: DATABASE_URL,
  dataDirectory: options.data,
  name: DATABASE_URL ? 'the database at DATABASE_URL' : `the database in ${resolve(options.data)}`,
});

export function openFor(options, settings) {
  const place = placeFor(options, settings);
  return openDatabase(place).catch(failedTo(`open ${place.name}`));
}

/** Runs a short command's `work(db)` and closes the database after it. */
export async function withDatabase(options, settings, work) {
  const database = await openFor(options, settings);
  try {
    return await work(database.db);
  } finally {
    await database.close();
  }
}
