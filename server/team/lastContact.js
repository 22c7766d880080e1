import { sql } from 'kysely';
import { canDrive } from '../../rules/access.js';
import { SECOND, toInstant } from '../../rules/time.js';

const STORE_EVERY_MS = 15 * SECOND;
const MOST_AT_ONCE = 500;

function storeTimes(db, timesByMember) {
  const rows = timesByMember.map(([id, time]) => sql`(${id}, ${toInstant(time)})`);
  return sql`
    update members set "lastContactAt" = latest.column2 from (values ${sql.join(rows)}) as latest
    where id = latest.column1 and coalesce("lastContactAt", '') < latest.column2
  `.execute(db);
}

/** When each driver's phone was last in touch. Stored in batches, so that a call costs no write. */
export function createLastContact({ db, now, logger }) {
  const unstored = new Map();

  async function store() {
    // In one order on every server, so that two of them can't deadlock.
    const batch = [...unstored].sort();
    if (batch.length === 0) return;
    try {
      for (let start = 0; start < batch.length; start += MOST_AT_ONCE)
        await storeTimes(db, batch.slice(start, start + MOST_AT_ONCE));
      for (const [id, time] of batch) if (unstored.get(id) === time) unstored.delete(id);
    } catch (err) {
      logger.error({ err }, 'Could not store when drivers were last in touch');
    }
  }
  const timer = setInterval(store, STORE_EVERY_MS);

  return {
    note(member) {
      if (canDrive(member)) unstored.set(member.id, now());
    },
    withLatest(member) {
      if (!unstored.has(member.id)) return member;
      // Another server may have stored a later contact.
      const seenHere = toInstant(unstored.get(member.id));
      return member.lastContactAt > seenHere ? member : { ...member, lastContactAt: seenHere };
    },
    close() {
      clearInterval(timer);
      return store();
    },
  };
}
