import { EventEmitter } from 'node:events';
import { toInstant } from '../../rules/time.js';
import { companyFrom } from '../rows/companies.js';
import { prepared } from '../db/prepared.js';
import { insertEntry } from './entries.js';
import { createQueue } from './queue.js';

// How long a commit goes on with writes that aren't urgent, and so about how long a tap waits.
const TURN_MS = 20;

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
  const queues = new Map();
  const commits = new EventEmitter();
  database.onAnnouncement((companyId) => commits.emit('commit', companyId));

  async function runAll(db, companyId, writes, left) {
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
    const endsAt = performance.now() + TURN_MS;
    const hasTime = () => performance.now() < endsAt;
    for (const { work } of writes) {
      results.push(await work(transaction, hasTime));
      if (results.length === writes.length && left.length > 0 && hasTime())
        writes.push(left.shift());
    }
    await storeCounter(db, { companyId, seq: page.seq });
    return { results, companyRow, page };
  }

  /** Commits `writes`, and moves to them as many of `left` as there is time for. */
  async function commit(companyId, writes, left = []) {
    let written;
    try {
      await database.transaction(async (db) => {
        written = await runAll(db, companyId, writes, left);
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

  async function drain(companyId, queue) {
    do {
      const left = await queue.take();
      await commit(companyId, left.splice(0, left.findLastIndex(({ urgent }) => urgent) + 2), left);
      queue.putBack(left);
    } while (queue.size() > 0);
    queues.delete(companyId);
  }

  const enqueue = (companyId, work, options) =>
    new Promise((resolve, reject) => {
      if (!queues.has(companyId)) {
        queues.set(companyId, createQueue());
        drain(companyId, queues.get(companyId));
      }
      queues.get(companyId).add({ ...options, work, resolve, reject });
    });

  return {
    /**
     * Runs `work({db, company, now, append})` and resolves with its result once that is on disk.
     * `work` may run twice, so it only touches `db`; it refuses by returning, never by throwing.
     * A write that is `urgent` goes before those that aren't.
     */
    write: (companyId, work, options) =>
      enqueue(companyId, (transaction) => work(transaction), options),

    /**
     * Long work: runs `work(transaction, item, index)` for each item in order, in short commits between
     * which other writes pass, and resolves with the results. If it fails, earlier commits stay.
     */
    async writeEach(companyId, items, work) {
      const results = [];
      async function writeSome(transaction, hasTime) {
        const some = [];
        do {
          const index = results.length + some.length;
          some.push(await work(transaction, items[index], index));
        } while (results.length + some.length < items.length && hasTime());
        return some;
      }
      while (results.length < items.length) {
        for (const result of await enqueue(companyId, writeSome)) results.push(result);
      }
      return results;
    },

    /**
     * Calls `handler(companyId, {companyRow, page})` after a commit here, with the company as it was
     * before and what was added to its log. One on another server usually calls `handler(companyId)`.
     */
    onCommit: (handler) => commits.on('commit', handler),
  };
}
