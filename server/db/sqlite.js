import { appendFileSync, mkdirSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  sql,
  SqliteAdapter,
  SqliteDriver,
  SqliteIntrospector,
  SqliteQueryCompiler,
} from 'kysely';
import { LRUCache } from 'lru-cache';
import { openKysely } from './transactions.js';

const BEGIN_IMMEDIATE = CompiledQuery.raw('begin immediate');

/** Takes the write lock up front: a deferred transaction fails if another process writes first. */
class ImmediateDriver extends SqliteDriver {
  #database;

  constructor({ database }) {
    super({ database });
    this.#database = database;
  }

  async beginTransaction(connection) {
    await connection.executeQuery(BEGIN_IMMEDIATE);
  }

  /** On a full disk SQLite has rolled back already, and a second try would hide the cause. */
  async rollbackTransaction(connection) {
    if (this.#database.inTransaction) await super.rollbackTransaction(connection);
  }
}

/** SQLite can roll back schema changes, so a migration that is cut off leaves nothing behind. */
class TransactionalAdapter extends SqliteAdapter {
  get supportsTransactionalDdl() {
    return true;
  }
}

export const schemaWords = { text: 'text', keyedOnly: sql`without rowid` };

export const sqliteFileIn = (dataDirectory) => join(dataDirectory, 'dispatch.sqlite');

export function openSqlite(dataDirectory) {
  const file = sqliteFileIn(dataDirectory);
  mkdirSync(dataDirectory, { recursive: true, mode: 0o700 });
  // SQLite gives its side files the permissions of this one.
  appendFileSync(file, '', { mode: 0o600 });

  const sqlite = new Sqlite(file);
  sqlite.pragma('journal_mode = WAL');
  sqlite.pragma('synchronous = FULL');
  sqlite.pragma('fullfsync = ON');
  // Or an erased customer could still be read in the file's free space.
  sqlite.pragma('secure_delete = ON');
  // A day's rides are written again and again, so rarer checkpoints copy far fewer pages in all.
  sqlite.pragma('wal_autocheckpoint = 10000');
  // A statement that stores several rows keeps a journal of its own, which would go to a file.
  sqlite.pragma('temp_store = MEMORY');

  const statements = new LRUCache({
    maxSize: 300_000,
    sizeCalculation: (_, text) => text.length,
    memoMethod: (text) => sqlite.prepare(text),
  });
  const database = {
    prepare: (text) => statements.memo(text),
    close: () => sqlite.close(),
    get inTransaction() {
      return sqlite.inTransaction;
    },
  };
  const dialect = {
    createDriver: () => new ImmediateDriver({ database }),
    createAdapter: () => new TransactionalAdapter(),
    createQueryCompiler: () => new SqliteQueryCompiler(),
    createIntrospector: (kysely) => new SqliteIntrospector(kysely),
  };
  // Each length is a statement of its own to keep prepared, and here another costs no round trip.
  const kysely = openKysely(dialect, { rowsPerStatement: 16, queriesAtOnce: 1 });

  return {
    ...kysely,
    schemaWords,
    announce() {},
    onAnnouncement() {},
  };
}
