// Kysely's own transactions wait for each answer before they send the next query. These don't, so
// that queries which are asked together cost PostgreSQL one round trip.
import { DummyDriver, Kysely } from 'kysely';
import pLimit from 'p-limit';
import { withBatches } from './batches.js';

const kyselyOn = (dialect, driver) =>
  new Kysely({
    dialect: {
      createDriver: () => driver,
      createAdapter: dialect.createAdapter,
      createQueryCompiler: dialect.createQueryCompiler,
      createIntrospector: dialect.createIntrospector,
    },
  });

/** Runs `work(executeQuery)`. A query that came after its end, or a failure, could be stored alone. */
async function whileSound(connection, queriesAtOnce, work) {
  const inTurn = pLimit(queriesAtOnce);
  let ending;
  async function execute(query) {
    if (ending) throw ending;
    try {
      return await connection.executeQuery(query);
    } catch (error) {
      throw (ending ??= error);
    }
  }
  try {
    return await work((query) => inTurn(execute, query));
  } finally {
    ending ??= new Error('The transaction has ended.');
  }
}

/**
 * Kysely's `db`, `close()`, and `transaction(work, beforeCommit)`, whose `work(db)` can use batched rows.
 * `beforeCommit` is called when only the COMMIT is left to do.
 */
export function openKysely(dialect, { rowsPerStatement, queriesAtOnce }) {
  const driver = dialect.createDriver();
  const starting = driver.init();
  const db = kyselyOn(dialect, driver);
  const dbOver = (executeQuery) =>
    kyselyOn(
      dialect,
      Object.assign(new DummyDriver(), { acquireConnection: () => ({ executeQuery }) }),
    );

  async function transaction(work, beforeCommit) {
    await starting;
    const connection = await driver.acquireConnection();
    try {
      await driver.beginTransaction(connection, {});
      const result = await whileSound(connection, queriesAtOnce, (executeQuery) =>
        withBatches({ dbOver, executeQuery, rowsPerStatement }, work),
      );
      beforeCommit?.();
      await driver.commitTransaction(connection);
      return result;
    } catch (error) {
      await driver.rollbackTransaction(connection);
      throw error;
    } finally {
      await driver.releaseConnection(connection);
    }
  }
  // Kysely leaves open a driver that only transactions have used.
  const close = () => db.destroy().then(() => driver.destroy());
  return { db, transaction, close };
}
