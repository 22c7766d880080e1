import { EventEmitter } from 'node:events';
import { setImmediate } from 'node:timers/promises';
import { toInstant } from '../../rules/time.js';
import { companyFrom } from '../company/companies.js';
import { prepared } from '../db/prepared.js';
import { insertEntry } from './entries.js';

const MOST_WRITES_PER_COMMIT = 200;

const lockCounter = prepared((db, $) =>
  db
    .updateTable('companies')
    .set((eb) => ({ seq: eb.ref('seq') }))
    .where('id', '=', $.companyId)
    .returningAll(),
);

const storeCounter = prepared((db, $) =>
  db.updateTable('companies').set({ seq: $.seq }).where('id', '=', $.companyId),
);

/**
 * The one way to change a company's data. Each transaction locks the company's counter row before
 * it reads anything, so commit order is `seq` order on any number of servers.
 */
export function createLog({ database, now }) {
  const waitingByCompany = new Map();
  const commits = new EventEmitter();
  const wake = (companyId) => commits.emit('commit', companyId);
  database.onAnnouncement(wake);

  async function runAll(db, companyId, writes) {
    const [row] = await lockCounter(db, { companyId });
    let { seq } = row;
    const transaction = {
      db,
      company: companyFrom(row),
      now: toInstant(now()),
      /** Adds an entry to the log and returns its `seq`. */
      async append(entry) {
        seq += 1;
        await insertEntry(db, companyId, {
          at: transaction.now,
          ...entry,
          seq,
          receivedAt: transaction.now,
        });
        return seq;
      },
    };
    const results = [];
    for (const { work } of writes) results.push(await work(transaction));
    await storeCounter(db, { companyId, seq });
    return results;
  }

  async function commit(companyId, writes) {
    let results;
    try {
      await database.db.transaction().execute(async (db) => {
        results = await runAll(db, companyId, writes);
      });
    } catch (error) {
      // A COMMIT that failed may yet have gone through, so only earlier failures are run again.
      if (results || writes.length === 1) for (const { reject } of writes) reject(error);
      else for (const write of writes) await commit(companyId, [write]);
      return;
    }
    writes.forEach(({ resolve }, index) => resolve(results[index]));
    wake(companyId);
    database.announce(companyId);
  }

  async function drain(companyId, waiting) {
    do {
      // Writes that arrive in the same turn of the event loop share a commit, and so an fsync.
      await setImmediate();
      await commit(companyId, waiting.splice(0, MOST_WRITES_PER_COMMIT));
    } while (waiting.length > 0);
    waitingByCompany.delete(companyId);
  }

  return {
    /**
     * Runs `work({db, company, now, append})` and resolves with its result once that is on disk.
     * `work` may run twice, so it only touches `db`; it refuses by returning, never by throwing.
     */
    write: (companyId, work) =>
      new Promise((resolve, reject) => {
        if (!waitingByCompany.has(companyId)) {
          waitingByCompany.set(companyId, []);
          drain(companyId, waitingByCompany.get(companyId));
        }
        waitingByCompany.get(companyId).push({ work, resolve, reject });
      }),

    /** Calls `handler(companyId)` after a commit here, and usually after one on another server. */
    onCommit: (handler) => commits.on('commit', handler),
  };
}
