import { EventEmitter } from 'node:events';
import { setImmediate } from 'node:timers/promises';
import { toInstant } from '../../rules/time.js';
import { companyFrom } from '../rows/companies.js';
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

/** Waits for a turn of the event loop that brings no more writes, so that they share one fsync. */
async function gather(waiting) {
  let count;
  do {
    count = waiting.length;
    await setImmediate();
  } while (waiting.length > count && waiting.length < MOST_WRITES_PER_COMMIT);
}

/**
 * The one way to change a company's data. Each transaction locks the company's counter row before
 * it reads anything, so commit order is `seq` order on any number of servers.
 */
export function createLog({ database, now }) {
  const waitingByCompany = new Map();
  const commits = new EventEmitter();
  database.onAnnouncement((companyId) => commits.emit('commit', companyId));

  async function runAll(db, companyId, writes) {
    const [companyRow] = await lockCounter(db, { companyId });
    const page = { entries: [], rides: new Map(), seq: companyRow.seq, more: false };
    const transaction = {
      db,
      company: companyFrom(companyRow),
      now: toInstant(now()),
      /** The rides stored so far, by id. */
      rides: page.rides,
      /** Adds an entry to the log and returns its `seq`. */
      async append(details) {
        page.seq += 1;
        const entry = {
          seq: page.seq,
          at: transaction.now,
          receivedAt: transaction.now,
          ...details,
        };
        page.entries.push(entry);
        await insertEntry(db, companyId, entry);
        return entry.seq;
      },
    };
    const results = [];
    for (const { work } of writes) results.push(await work(transaction));
    await storeCounter(db, { companyId, seq: page.seq });
    return { results, companyRow, page };
  }

  async function commit(companyId, writes) {
    let written;
    try {
      await database.transaction(async (db) => {
        written = await runAll(db, companyId, writes);
      });
    } catch (error) {
      // A COMMIT that failed may yet have gone through, so only earlier failures are run again.
      if (written || writes.length === 1) for (const { reject } of writes) reject(error);
      else for (const write of writes) await commit(companyId, [write]);
      return;
    }
    writes.forEach(({ resolve }, index) => resolve(written.results[index]));
    database.announce(companyId);
    // After the replies, so that their senders can get on while everyone else is told.
    process.nextTick(() => commits.emit('commit', companyId, written));
  }

  async function drain(companyId, waiting) {
    do {
      await gather(waiting);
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

    /**
     * Calls `handler(companyId, {companyRow, page})` after a commit here, with the company as it was
     * before and what was added to its log. One on another server usually calls `handler(companyId)`.
     */
    onCommit: (handler) => commits.on('commit', handler),
  };
}
