import { setTimeout } from 'node:timers/promises';
import { SECOND, toInstant } from '../rules/time.js';

/** Resolves once `isMet()` does so with something true. */
export async function eventually(isMet) {
  const signal = AbortSignal.timeout(30 * SECOND);
  while (!(await isMet())) await setTimeout(10, null, { signal });
}

async function hasReadEveryLog(db) {
  const behind = await db
    .selectFrom('outboxCursors')
    .innerJoin('companies', 'companies.id', 'outboxCursors.companyId')
    .select('channel')
    .whereRef('outboxCursors.seq', '<', 'companies.seq')
    .execute();
  return behind.length === 0;
}

/** Resolves once the outbox has read every log and tried everything that is due. */
export const outboxIdle = ({ db, now }) =>
  eventually(async () => {
    if (!(await hasReadEveryLog(db))) return false;
    const due = db.selectFrom('outbox').select('id').where('dueAt', '<=', toInstant(now()));
    return !(await due.executeTakeFirst());
  });

/** Moves the server's clock on, with the outbox idle before and after. */
export async function letTimePass(server, milliseconds) {
  await outboxIdle(server);
  server.advanceClock(milliseconds);
  await outboxIdle(server);
}
