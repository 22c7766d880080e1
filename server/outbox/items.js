import { randomUUID } from 'node:crypto';
import { toInstant } from '../../rules/time.js';
import { columnSlots, prepared } from '../db/prepared.js';

const insertItem = prepared((db) =>
  db
    .insertInto('outbox')
    .values({
      ...columnSlots('id', 'channel', 'companyId', 'mergeKey', 'dueAt', 'expiresAt', 'data'),
      attempts: 0,
    })
    .onConflict((conflict) =>
      conflict.column('mergeKey').doUpdateSet((eb) => ({
        ...columnSlots('data'),
        dueAt: eb
          .case()
          .when('excluded.dueAt', '<', eb.ref('outbox.dueAt'))
          .then(eb.ref('excluded.dueAt'))
          .else(eb.ref('outbox.dueAt'))
          .end(),
      })),
    ),
);

const selectUntried = prepared((db, $) =>
  db.selectFrom('outbox').select('data').where('mergeKey', '=', $.mergeKey),
);

/**
 * An item is `{data, dueAt, expiresAt, mergeKey?, gathers?}`. It takes the place of an untried one with
 * its `mergeKey`, at the earlier of their times. `gathers` names a list in their data that keeps both's.
 */
export async function addToOutbox(db, { channel, companyId }, { data, gathers, ...item }) {
  const mergeKey = item.mergeKey ? `${channel} ${item.mergeKey}` : null;
  const [untried] = gathers && mergeKey ? await selectUntried(db, { mergeKey }) : [];
  const gathered = untried && {
    [gathers]: [...JSON.parse(untried.data)[gathers], ...data[gathers]],
  };
  await insertItem(db, {
    id: randomUUID(),
    channel,
    companyId,
    mergeKey,
    dueAt: toInstant(item.dueAt),
    expiresAt: toInstant(item.expiresAt),
    data: JSON.stringify({ ...data, ...gathered }),
  });
}

/** The rows, each `{id, data}`, that hold a log entry of one of these rides. */
export async function unsentAbout(db, companyId, rides) {
  const ids = new Set(rides.map(({ id }) => id));
  const rows = await db
    .selectFrom('outbox')
    .select(['id', 'data'])
    .where('companyId', '=', companyId)
    .execute();
  return rows.filter(({ data }) => ids.has(JSON.parse(data).entry?.reservationId));
}
