import { canDrive } from '../../rules/access.js';
import { SECOND, toInstant } from '../../rules/time.js';
import { prepared } from '../db/prepared.js';

const STORE_EVERY_MS = 15 * SECOND;

const storeContact = prepared((db, $) =>
  db
    .updateTable('members')
    .set({ lastContactAt: $.at })
    .where('id', '=', $.id)
    .where((eb) => eb('lastContactAt', 'is', null).or('lastContactAt', '<', $.at)),
);

/** When each driver's phone was last in touch. Stored in batches, so that a call costs no write. */
export function createLastContact({ db, now, logger }) {
  const unstored = new Map();

  async function store() {
    // In one order on every server, so that two of them can't deadlock.
    const batch = [...unstored].sort();
    if (batch.length === 0) return;
    try {
      await db.transaction().execute(async (transaction) => {
        for (const [id, time] of batch)
          await storeContact(transaction, { id, at: toInstant(time) });
      });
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
