// Pages of the log that many sockets read at once.
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import { SECOND } from '../../rules/time.js';
import { PAGE_SIZE, readPage } from '../log/pages.js';
import { letOthersIn } from '../timeLimit.js';

// After an outage a whole fleet catches up in the same second, and taps must get in between.
const CATCH_UPS_AT_ONCE = 4;

/** The page with the ids of the members that it names, and a place for the frames made of it. */
export function shared({ entries, rides, seq, more }) {
  const named = new Set();
  for (const { driverBefore, driverAfter, memberId } of entries)
    named.add(driverBefore).add(driverAfter).add(memberId);
  return { entries, rides, seq, more, named, frames: new Map() };
}

/**
 * `readPage` for those who catch up. Boards that dropped together ask for the same pages, and share
 * one read of each: a ride that changes meanwhile is named again further on in the log.
 */
export function sharedPageReader(db) {
  const pages = new LRUCache({ max: 8, ttl: 5 * SECOND, ttlAutopurge: true });
  const turns = new Map();
  const readOwn = (range) => readPage(db, range).then(shared);

  async function read(range) {
    const { companyId, after, upTo, driverId } = range;
    await letOthersIn();
    if (driverId) return readOwn(range);
    const key = `${companyId} ${after} ${Math.min(after + PAGE_SIZE, upTo)}`;
    const reading = pages.get(key) ?? readOwn(range);
    pages.set(key, reading, { noUpdateTTL: true });
    reading.catch(() => pages.delete(key));
    const page = await reading;
    return { ...page, more: page.seq < upTo };
  }

  return (range) => {
    const { companyId, after, upTo } = range;
    if (after === upTo) return readOwn(range);
    if (!turns.has(companyId)) turns.set(companyId, pLimit(CATCH_UPS_AT_ONCE));
    return turns.get(companyId)(read, range);
  };
}
