import { EventEmitter } from 'node:events';
import { SECOND, toInstant } from '../../rules/time.js';
import { hasTimeFor, within } from '../timeLimit.js';
import { createQueue } from './queue.js';
import { withCompanyLocked } from './transaction.js';

// How long a commit goes on with writes that aren't urgent, and so about how long a tap waits.
const TURN_MS = 25;

// A write that has waited this long is dropped, so that it can't be stored after it was given up on.
const START_WITHIN_MS = 25 * SECOND;
const ANSWER_WITHIN_MS = 28 * SECOND;

/** Writes to a company's data, one commit at a time. Those that wait together share one. */
export function createLog({ database, now }) {
  const queues = new Map();
  const events = new EventEmitter();
  database.onAnnouncement((companyId) => events.emit('commit', companyId));

  /** Runs `writes`, and moves to them as many of `spare` as there is time for. */
  async function runAll(transaction, writes, spare) {
    const hasTime = hasTimeFor(TURN_MS);
    for (const { expect } of [...writes, ...spare]) expect?.(transaction);
    for (const write of writes) {
      write.result = await write.work(transaction, hasTime);
      if (write === writes.at(-1) && hasTime()) writes.push(...spare.splice(0, 1));
    }
  }

  async function commit(companyId, writes, spare = []) {
    const run = (transaction) => runAll(transaction, writes, spare);
    let reachedCommit = false;
    let written;
    try {
      written = await database.transaction(
        (db) => withCompanyLocked(db, companyId, toInstant(now()), run),
        () => (reachedCommit = true),
      );
    } catch (error) {
      events.emit('failure', companyId);
      // A COMMIT that failed may yet have gone through, so only earlier failures are run again.
      if (reachedCommit || writes.length === 1) for (const { reject } of writes) reject(error);
      else for (const write of writes) if (write.mayStart()) await commit(companyId, [write]);
      return;
    }
    for (const { resolve, result } of writes) resolve(result);
    database.announce(companyId);
    // After the replies, so that their senders can get on while everyone else is told.
    process.nextTick(() => events.emit('commit', companyId, written));
  }

  async function drain(companyId, queue) {
    do {
      await queue.gather();
      const { writes, spare } = queue.take();
      queue.isPrompt = hasTimeFor(SECOND);
      if (writes.length > 0) await commit(companyId, writes, spare);
      queue.putBack(spare);
    } while (queue.size() > 0);
    queues.delete(companyId);
  }

  function enqueue(companyId, work, { urgent, expect } = {}) {
    if (!queues.has(companyId)) {
      queues.set(companyId, createQueue());
      drain(companyId, queues.get(companyId));
    }
    const mayStart = hasTimeFor(START_WITHIN_MS);
    const committed = new Promise((resolve, reject) =>
      queues.get(companyId).add({ work, urgent, expect, mayStart, resolve, reject }),
    );
    return within(ANSWER_WITHIN_MS, committed);
  }

  return {
    /**
     * Runs `work({db, company, now, append})` and resolves with its result once that is on disk.
     * `work` may run twice, so it only touches `db`; it refuses by returning, never by throwing.
     * Of the options, `urgent` puts it before writes that aren't, and `expect(transaction)` names
     * the rows that it will read, before any work of its commit runs.
     */
    write: (companyId, work, options) =>
      enqueue(companyId, (transaction) => work(transaction), options),

    /**
     * Long work: runs `work(transaction, item, index)` for each item in order, in short commits between
     * which other writes pass, and resolves with the results. If it fails, earlier commits stay, and
     * a list given as `results` holds theirs.
     */
    async writeEach(companyId, items, work, results = []) {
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
    onCommit: (handler) => events.on('commit', handler),

    onFailure: (handler) => events.on('failure', handler),

    /** The ids of the companies whose commit has been under way for over a second. */
    slowCompanies: () => [...queues.keys()].filter((id) => queues.get(id).isPrompt?.() === false),
  };
}
