import { MINUTE, SECOND, toInstant } from '../../rules/time.js';
import { columnSlots, prepared } from '../db/prepared.js';

const LONGEST_PAUSE_MS = 2 * MINUTE;

const pauseAfter = (attempts) => Math.min(LONGEST_PAUSE_MS, SECOND * 2 ** (attempts - 1));

// If a server dies, its leases run out and the rows fall to any other.
const isFreeAt = (now) => (eb) =>
  eb('dueAt', '<=', now).and(eb('leasedUntil', 'is', null).or('leasedUntil', '<=', now));

const selectDue = prepared((db, $) =>
  db
    .selectFrom('outbox')
    .select(['id', 'companyId'])
    .where('channel', '=', $.channel)
    .where(isFreeAt($.now))
    .orderBy('dueAt')
    .limit($.limit),
);

const lease = prepared((db, $) =>
  db
    .updateTable('outbox')
    .set((eb) => ({ leasedUntil: $.until, mergeKey: null, attempts: eb('attempts', '+', 1) }))
    .where('id', '=', $.id)
    .where(isFreeAt($.now))
    .returningAll(),
);

const whileLeased = (build) =>
  prepared((db, $) =>
    build(db).where('id', '=', $.id).where('attempts', '=', $.attempts).returning('id'),
  );
const postpone = whileLeased((db) =>
  db.updateTable('outbox').set({ ...columnSlots('dueAt', 'data'), leasedUntil: null }),
);
const remove = whileLeased((db) => db.deleteFrom('outbox'));

/** A try that failed. `code` goes into the server's log, so it holds nothing personal. */
export const sendFailure = (code) => Object.assign(new Error(code), { code });

/** Sends one channel's due rows, each on its own, so that a slow one holds up no other. */
export function createSender({ db, log, now, logger }, channel) {
  const underWay = new Map();
  let hasBacklog = false;
  let isStopped = false;

  async function settle(transaction, item, result) {
    const { id, attempts, expiresAt, isExpired, data } = item;
    const goesOn = (result.hasFailed || result.pending) && !isExpired;
    const [settled] = await (goesOn ? postpone : remove)(transaction.db, {
      id,
      attempts,
      dueAt: toInstant(Math.min(now() + pauseAfter(attempts), Date.parse(expiresAt))),
      data: JSON.stringify({ ...data, ...result.pending }),
    });
    if (settled) await channel.record?.(transaction, item, result);
  }

  async function attempt({ id, companyId }) {
    const [row] = await log.write(companyId, (transaction) =>
      lease(transaction.db, {
        id,
        now: transaction.now,
        until: toInstant(now() + channel.leaseMs),
      }),
    );
    if (!row) return;

    const secondsLeft = Math.ceil((Date.parse(row.expiresAt) - now()) / SECOND);
    const item = { ...row, data: JSON.parse(row.data), secondsLeft, isExpired: secondsLeft <= 0 };
    const result = await channel.deliver(item).catch((error) => {
      logger.warn({ err: error.cause ?? error, channel: channel.name }, 'Could not send a notice');
      return { hasFailed: true };
    });
    await log.write(companyId, (transaction) => settle(transaction, item, result ?? {}));
  }

  const logError = (err) => logger.error({ err }, 'Could not update the outbox');

  async function send(row) {
    await attempt(row).catch(logError);
    underWay.delete(row.id);
    if (hasBacklog && !isStopped) await sendDue().catch(logError);
  }

  async function sendDue() {
    const { name, mostAtOnce } = channel;
    hasBacklog = false;
    const due = await selectDue(db, { channel: name, now: toInstant(now()), limit: mostAtOnce });
    for (const row of due) {
      if (isStopped || underWay.size === mostAtOnce) break;
      if (!underWay.has(row.id)) underWay.set(row.id, send(row));
    }
    hasBacklog = underWay.size === mostAtOnce;
  }

  return {
    sendDue,
    stop() {
      isStopped = true;
      return Promise.all(underWay.values());
    },
  };
}
