// Lets the writes of one transaction read their rows in one query and store them in one statement,
// so that a commit makes as many round trips for two hundred taps as for one.
import { DummyDriver, Kysely } from 'kysely';

const batchesByDb = new WeakMap();

/** One table's rows in one transaction. */
function createBatch(
  { connection, rowsPerStatement },
  { table, joins = [], keyOf, select, store },
) {
  const tableNames = new RegExp(`\\b(${[table, ...joins].join('|')})\\b`);
  const expected = new Map();
  const known = new Map();
  const unstored = new Map();

  async function flush() {
    const rows = [...unstored.values()];
    unstored.clear();
    while (rows.length > 0) await store(connection, rows.splice(0, rowsPerStatement));
  }

  return {
    flush,
    expect: (like) => known.has(keyOf(like)) || expected.set(keyOf(like), like),
    async find(like) {
      const key = keyOf(like);
      if (!known.has(key)) {
        const asked = [...expected.set(key, like).values()];
        expected.clear();
        const rows = await select(connection, asked);
        for (const each of asked) known.set(keyOf(each), undefined);
        for (const row of rows) known.set(keyOf(row), row);
      }
      return known.get(key);
    },
    put(row) {
      const key = keyOf(row);
      unstored.set(key, unstored.has(key) ? { ...unstored.get(key), ...row } : row);
      known.set(key, row);
      expected.delete(key);
    },
    async makeWayFor(sql) {
      if (!tableNames.test(sql)) return;
      const onlyReads = sql.startsWith('select');
      if (!onlyReads || sql.includes(table)) await flush();
      if (!onlyReads) known.clear();
    },
  };
}

/**
 * A `table` whose rows a transaction holds. `select(db, likes)` reads the rows that have the same
 * `keyOf` as those given, perhaps with `joins`, and `store(db, rows)` writes them. Rows are stored
 * just before any other SQL that names the table, so no foreign key may lead to it.
 */
export function batchedRows(definition) {
  function batchIn(db) {
    const transaction = batchesByDb.get(db);
    const { batches } = transaction;
    if (!batches.has(definition)) batches.set(definition, createBatch(transaction, definition));
    return batches.get(definition);
  }
  return {
    /** Has this row read along with the next one that is looked for. */
    expect: (db, like) => batchIn(db).expect(like),
    /** Also works outside a transaction. */
    find: async (db, like) =>
      batchesByDb.has(db) ? batchIn(db).find(like) : (await definition.select(db, [like]))[0],
    /** Its fields go over those of an earlier row with the same key that is yet to be stored. */
    put: (db, row) => batchIn(db).put(row),
  };
}

/** `connection` as a Kysely of its own, which waits for `before(sql)` ahead of each query. */
function intercepted(dialect, connection, before) {
  let turn = Promise.resolve();
  async function executeQuery(query) {
    await (turn = turn.then(() => before(query.sql)));
    return connection.executeQuery(query);
  }
  const driver = Object.assign(new DummyDriver(), { acquireConnection: () => ({ executeQuery }) });
  return new Kysely({
    dialect: {
      createDriver: () => driver,
      createAdapter: dialect.createAdapter,
      createQueryCompiler: dialect.createQueryCompiler,
      createIntrospector: dialect.createIntrospector,
    },
  });
}

/**
 * Returns `transaction(work, beforeCommit)`, whose `work(db)` can use batched rows. `beforeCommit`
 * is called when only the COMMIT is left to do.
 */
export const batchingTransactions = (kysely, dialect, rowsPerStatement) => (work, beforeCommit) =>
  kysely.transaction().execute(async (connection) => {
    const batches = new Map();
    const db = intercepted(dialect, connection, async (sql) => {
      for (const batch of batches.values()) await batch.makeWayFor(sql);
    });
    batchesByDb.set(db, { connection, rowsPerStatement, batches });
    // Left to the WeakMap, the rows would outlive a quick garbage collection and pile up.
    const result = await work(db).finally(() => batchesByDb.delete(db));
    for (const batch of batches.values()) await batch.flush();
    beforeCommit?.();
    return result;
  });
