import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { Kysely, sql, SqliteDialect } from 'kysely';
import { moveIntoPlace } from '../files.js';
import { DAMAGED, plainCauseOf } from '../systemErrors.js';
import { appliedMigrations } from './migrate.js';
import { openSqlite, sqliteFileIn } from './sqlite.js';
import { lockAlone, lockShared } from './sqliteLock.js';

async function readFile(file, read) {
  const sqlite = new Sqlite(file);

  function* batchesOf(query, size) {
    const rows = [];
    for (const row of sqlite.prepare(query.compile().sql).raw().iterate()) {
      if (rows.push(row) === size) yield rows.splice(0);
    }
    if (rows.length > 0) yield rows;
  }

  try {
    sqlite.exec('begin');
    const db = new Kysely({ dialect: new SqliteDialect({ database: sqlite }) });
    return await read({ db, batchesOf });
  } finally {
    sqlite.close();
  }
}

export async function snapshotSqlite(dataDirectory, read) {
  const file = sqliteFileIn(dataDirectory);
  if (!existsSync(file)) throw new Error('There is none. Name its folder with --data.');
  const lock = lockShared(dataDirectory);
  return readFile(file, read).finally(() => lock.close());
}

/** A damaged database may be replaced, but not a newer release's. */
async function checkReplaceable(file) {
  try {
    if (existsSync(file)) await readFile(file, ({ db }) => appliedMigrations(db));
  } catch (error) {
    if (plainCauseOf(error) !== DAMAGED) throw error;
  }
}

async function build(folder, fill) {
  const database = openSqlite(folder);
  try {
    // With a write-ahead log, the disk would need room for everything twice.
    await sql`pragma journal_mode = delete`.execute(database.db);
    await sql`begin`.execute(database.db);
    await fill({ ...database, isInTransaction: true });
    await sql`commit`.execute(database.db);
  } finally {
    await database.close();
  }
}

export async function replaceSqlite(dataDirectory, fill) {
  const file = sqliteFileIn(dataDirectory);
  const workshop = join(dataDirectory, 'restoring');
  const remove = (path) => rm(path, { recursive: true, force: true });
  const lock = lockAlone(dataDirectory);
  try {
    await checkReplaceable(file);
    await remove(workshop);
    await build(workshop, fill);
    // Left behind, the old file's write-ahead log would be played into the new one.
    await Promise.all([`${file}-wal`, `${file}-shm`].map(remove));
    await moveIntoPlace(sqliteFileIn(workshop), file);
  } finally {
    await remove(workshop);
    lock.close();
  }
}
