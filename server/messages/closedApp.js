import {
  departureOf,
  newsForOthers,
  TAKEN_WITHIN_MS,
  urgentFrom,
} from '../../rules/driverMessages.js';
import { noticeIdOf } from '../../rules/notices.js';
import { DAY, MINUTE } from '../../rules/time.js';
import { addToOutbox } from '../outbox/items.js';
import { latestMessageTo, noteTaken, takerOf } from '../outbox/receipts.js';
import { findSettings } from './settings.js';
import { unseenNewsIn } from './toDrivers.js';

// A lot's news waits for its closing entry, but not for ever: the server may have died before it.
const LONGEST_LOT_MS = MINUTE;

function itemsOf(entry, epoch) {
  const { lot, seq, reservationId: id } = entry;
  function item(memberId, kind, trips, waitMs) {
    const dueAt = Date.parse(entry.receivedAt) + waitMs;
    const data = { memberId, noticeId: noticeIdOf(entry, kind, epoch), trips };
    const mergeKey = lot && `${lot} ${memberId}`;
    return { data, mergeKey, gathers: 'trips', dueAt, expiresAt: dueAt + DAY };
  }

  if (entry.kind === 'lot') return item(entry.driverAfter, 'lot', [], TAKEN_WITHIN_MS);
  const waitMs = lot ? LONGEST_LOT_MS : TAKEN_WITHIN_MS;
  return newsForOthers(entry).map(({ to, kind }) =>
    item(to, kind, [{ id, seq, kind, urgentAt: urgentFrom(entry) }], waitMs),
  );
}

/**
 * The outbox's channel for drivers whose app is closed. It sends nothing itself: it waits for a push
 * or an app to take each notice, and hands those that nothing took to the `carriers`' channels.
 */
export function createClosedAppChannel({ db, now }, carriers) {
  async function plan({ company, head, page }) {
    const items = page.entries.flatMap((entry) => itemsOf(entry, head.epoch));
    const isOn = items.length > 0 && (await findSettings(db, company.id)).driverNews;
    return { items: isOn ? items : [] };
  }

  async function handOn(
    transaction,
    { companyId, isExpired, data: { memberId, noticeId, trips } },
  ) {
    const { db } = transaction;
    if (isExpired || (await takerOf(db, memberId, noticeId))) return;
    if ((await unseenNewsIn(db, companyId, { memberId, trips }, now())).length === 0) return;

    const dueAt = departureOf({
      latest: await latestMessageTo(db, memberId),
      urgentAt: Math.min(...trips.map(({ urgentAt }) => urgentAt)),
      now: now(),
    });
    await noteTaken(db, memberId, [noticeId], 'message', dueAt);
    const data = { kind: 'news', memberId, trips };
    const item = { data, mergeKey: memberId, gathers: 'trips', dueAt, expiresAt: dueAt + DAY };
    for (const { name } of carriers) await addToOutbox(db, { channel: name, companyId }, item);
  }

  return {
    name: 'closed-app',
    mostAtOnce: 64,
    leaseMs: TAKEN_WITHIN_MS,
    plan,
    deliver: async () => {},
    record: handOn,
  };
}
