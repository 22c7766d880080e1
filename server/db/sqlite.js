import { appendFileSync, mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { setImmediate } from 'node:timers';
import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  Kysely,
  sql,
  SqliteAdapter,
  SqliteDriver,
  SqliteIntrospector,
  SqliteQueryCompiler,
} from 'kysely';
import { LRUCache } from 'lru-cache';
import { directRunners } from './prepared.js';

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

/** A statement as `(parameters) => rows`. Rows are put together here, which is quicker than in C++. */
function runnerOf(statement) {
  if (!statement.reader) return (parameters) => statement.run(parameters) && [];
  const names = statement
    .raw()
    .columns()
    .map(({ name }) => name);
  function rowFrom(values) {
    const row = {};
    for (let index = 0; index < names.length; index += 1) row[names[index]] = values[index];
    return row;
  }
  return (parameters) => statement.all(parameters).map(rowFrom);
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
  // A day's rides are written again and again, so rarer checkpoints copy far fewer pages in all.
  sqlite.pragma('wal_autocheckpoint = 10000');
  // In kB: room for a large fleet's day.
  sqlite.pragma('cache_size = -12000');

  const statements = new LRUCache({ max: 500, memoMethod: (text) => sqlite.prepare(text) });
  const database = {
    prepare: (text) => statements.memo(text),
    close: () => sqlite.close(),
    get inTransaction() {
      return sqlite.inTransaction;
    },
  };
  const db = new Kysely({
    dialect: {
      createDriver: () => new ImmediateDriver({ database }),
      createAdapter: () => new TransactionalAdapter(),
      createQueryCompiler: () => new SqliteQueryCompiler(),
      createIntrospector: (kysely) => new SqliteIntrospector(kysely),
    },
  });

  const runners = new LRUCache({ max: 500, memoMethod: (text) => runnerOf(sqlite.prepare(text)) });
  const run = (text, parameters) => runners.memo(text)(parameters);
  // There is one connection, so a query from outside a transaction waits for that to end.
  directRunners.set(db, (text, parameters) =>
    sqlite.inTransaction ? null : run(text, parameters),
  );

  // Read once for all the requests that have arrived by one turn of the event loop.
  let version = null;
  function outsideVersion() {
    if (version === null) setImmediate(() => (version = null));
    return (version ??= run('pragma data_version', [])[0].data_version);
  }

  return {
    db,
    transaction: (work) =>
      db.transaction().execute((transaction) => {
        directRunners.set(transaction, run);
        return work(transaction);
      }),
    schemaWords,
    outsideVersion,
    announce() {},
    onAnnouncement() {},
    close: () => db.destroy(),
  };
}
