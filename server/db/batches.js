// Lets the writes of one transaction read their rows in one query and store them in one statement,
// so that a commit makes as many round trips for two hundred taps as for one.

const batchesByDb = new WeakMap();

/** One table's rows in one transaction. */
function createBatch(
  { connection, rowsPerStatement, inEvery },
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

  async function readExpected() {
    if (expected.size === 0) return;
    const asked = [...expected.values()];
    expected.clear();
    const rows = await select(connection, asked);
    for (const each of asked) known.set(keyOf(each), undefined);
    for (const row of rows) known.set(keyOf(row), row);
  }

  return {
    flush,
    readExpected,
    expect: (like) => known.has(keyOf(like)) || expected.set(keyOf(like), like),
    async find(like) {
      const key = keyOf(like);
      if (!known.has(key)) {
        expected.set(key, like);
        await inEvery((batch) => batch.readExpected());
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
    /** Has this row read along with the next one that is looked for, in any table. */
    expect: (db, like) => batchIn(db).expect(like),
    /** Also works outside a transaction. */
    find: async (db, like) =>
      batchesByDb.has(db) ? batchIn(db).find(like) : (await definition.select(db, [like]))[0],
    /** Its fields go over those of an earlier row with the same key that is yet to be stored. */
    put: (db, row) => batchIn(db).put(row),
  };
}

/** Runs a transaction's `work(db)`, and then stores the rows that are still held. */
export async function withBatches({ dbOver, executeQuery, rowsPerStatement }, work) {
  const batches = new Map();
  const inEvery = (step) => Promise.all(Array.from(batches.values(), step));
  let turn = Promise.resolve();
  const db = dbOver(async (query) => {
    await (turn = turn.then(() => inEvery((batch) => batch.makeWayFor(query.sql))));
    return executeQuery(query);
  });
  batchesByDb.set(db, { connection: dbOver(executeQuery), rowsPerStatement, batches, inEvery });
  // Left to the WeakMap, the rows would outlive a quick garbage collection and pile up.
  const result = await work(db).finally(() => batchesByDb.delete(db));
  await inEvery((batch) => batch.flush());
  return result;
}
