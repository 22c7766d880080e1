// A data folder's lock is an empty SQLite file of its own: the system frees it when its process
// dies, and it still works when the database beside it is damaged.
import { chmodSync, mkdirSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { IN_USE } from '../systemErrors.js';
import { openSqlite } from './sqlite.js';

const lockWith = (statements, whenTaken) => (dataDirectory) => {
  const file = join(dataDirectory, 'in-use.lock');
  mkdirSync(dataDirectory, { recursive: true, mode: 0o700 });
  const lock = new Sqlite(file, { timeout: 0 });
  try {
    chmodSync(file, 0o600);
    return lock.exec(statements);
  } catch (error) {
    lock.close();
    throw error.code === 'SQLITE_BUSY' ? new Error(whenTaken) : error;
  }
};

export const lockShared = lockWith('begin; select * from sqlite_master', 'It is being restored.');

export const lockAlone = lockWith('pragma journal_mode = memory; begin exclusive', IN_USE);

/** Opens the database, and keeps a restore away until it is closed. */
export function openInUse(dataDirectory) {
  const lock = lockShared(dataDirectory);
  try {
    const database = openSqlite(dataDirectory);
    return { ...database, close: () => database.close().finally(() => lock.close()) };
  } catch (error) {
    lock.close();
    throw error;
  }
}
