// What first took each notice to a driver: a `push`, their `app` in the foreground, or a `message`.
import { DAY, toInstant } from '../../rules/time.js';
import { columnSlots, prepared } from '../db/prepared.js';

const KEPT_MS = 2 * DAY;

const insert = prepared((db) =>
  db
    .insertInto('noticeReceipts')
    .values(columnSlots('memberId', 'noticeId', 'takenBy', 'at'))
    .onConflict((conflict) => conflict.doNothing()),
);

const removeOld = prepared((db, $) =>
  db.deleteFrom('noticeReceipts').where('memberId', '=', $.memberId).where('at', '<', $.before),
);

const receiptsOf = (db, $) => db.selectFrom('noticeReceipts').where('memberId', '=', $.memberId);

const selectOne = prepared((db, $) =>
  receiptsOf(db, $).select('takenBy').where('noticeId', '=', $.noticeId),
);

const selectLatestMessage = prepared((db, $) =>
  receiptsOf(db, $)
    .select((eb) => eb.fn.max('at').as('at'))
    .where('takenBy', '=', 'message'),
);

export async function noteTaken(db, memberId, noticeIds, takenBy, time) {
  await removeOld(db, { memberId, before: toInstant(time - KEPT_MS) });
  for (const noticeId of noticeIds)
    await insert(db, { memberId, noticeId, takenBy, at: toInstant(time) });
}

export const takerOf = async (db, memberId, noticeId) =>
  (await selectOne(db, { memberId, noticeId }))[0]?.takenBy;

/** When the member's latest message left, or is to leave. */
export async function latestMessageTo(db, memberId) {
  const [{ at }] = await selectLatestMessage(db, { memberId });
  return at ? Date.parse(at) : undefined;
}
