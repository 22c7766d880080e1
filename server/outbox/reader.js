// A channel has a cursor in a company's log only while it is on there. A new cursor starts at the
// end of the log, so turning a channel on sends no old news.
import { companyFrom } from '../rows/companies.js';
import { columnSlots, prepared } from '../db/prepared.js';
import { readPage } from '../log/pages.js';
import { addToOutbox } from './items.js';

export const startReading = (db, channel, companyId, seq) =>
  db
    .insertInto('outboxCursors')
    .values({
      channel,
      companyId,
      seq: seq ?? db.selectFrom('companies').select('seq').where('id', '=', companyId),
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute();

export const stopReading = (db, channel, companyId) =>
  db
    .deleteFrom('outboxCursors')
    .where('channel', '=', channel)
    .where('companyId', '=', companyId)
    .execute();

const selectWithoutCursor = prepared((db, $) =>
  db
    .selectFrom('companies')
    .select('id')
    .where(
      'id',
      'not in',
      db.selectFrom('outboxCursors').select('companyId').where('channel', '=', $.channel),
    ),
);

const companiesWithout = async (db, channel) =>
  (await selectWithoutCursor(db, { channel })).map(({ id }) => id);

/** Follows the server's settings, which may have gained or lost a channel since it last ran. */
export async function alignCursors(db, channels) {
  await db
    .deleteFrom('outboxCursors')
    .where((eb) => eb.and(channels.map(({ name }) => eb('channel', '!=', name))))
    .execute();
  for (const { name, companies = () => companiesWithout(db, name) } of channels) {
    for (const companyId of await companies()) await startReading(db, name, companyId);
  }
}

const selectBehind = prepared((db, $) =>
  db
    .selectFrom('outboxCursors')
    .innerJoin('companies', 'companies.id', 'outboxCursors.companyId')
    .selectAll('companies')
    .select(['outboxCursors.seq as after', 'memory'])
    .where('channel', '=', $.channel)
    .whereRef('outboxCursors.seq', '<', 'companies.seq'),
);

const moveCursor = prepared((db, $) =>
  db
    .updateTable('outboxCursors')
    .set(columnSlots('seq', 'memory'))
    .where('channel', '=', $.channel)
    .where('companyId', '=', $.companyId)
    .where('seq', '=', $.after)
    .where(db.selectFrom('companies').select('epoch').where('id', '=', $.companyId), '=', $.epoch)
    .returning('seq'),
);

/** False if another server has read this page first, or someone was erased from it meanwhile. */
async function storePlan(db, cursor, { items, memory = null }) {
  const [moved] = await moveCursor(db, { ...cursor, memory: JSON.stringify(memory) });
  if (!moved) return false;
  for (const item of items) await addToOutbox(db, cursor, item);
  return true;
}

async function readLog({ db, log }, channel, row) {
  const company = companyFrom(row);
  const head = { epoch: row.epoch, seq: row.seq };
  let { after } = row;
  let memory = JSON.parse(row.memory);
  while (after < head.seq) {
    const page = await readPage(db, { companyId: company.id, after, upTo: head.seq });
    const plan = await channel.plan({ company, head, page, memory });
    const cursor = { ...head, channel: channel.name, companyId: company.id, after, seq: page.seq };
    if (!(await log.write(company.id, ({ db }) => storePlan(db, cursor, plan)))) return;
    after = page.seq;
    ({ memory } = plan);
  }
}

/** Turns what is new in each company's log into outbox rows. */
export async function readLogs(services, channel) {
  // These were made since the server started, perhaps by another process, so none of their news is old.
  for (const id of channel.companies ? [] : await companiesWithout(services.db, channel.name))
    await services.log.write(id, ({ db }) => startReading(db, channel.name, id, 0));

  for (const row of await selectBehind(services.db, { channel: channel.name })) {
    await readLog(services, channel, row).catch((err) =>
      services.logger.error({ err }, 'Could not read a log into the outbox'),
    );
  }
}
