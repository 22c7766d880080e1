import { sql } from 'kysely';
import { batchedRows } from '../db/batches.js';
import { prepared, preparedForRows } from '../db/prepared.js';

const ENTRY_COLUMNS = ['seq', 'reservationId', 'driverBefore', 'driverAfter', 'data'];

const entryRows = batchedRows({
  table: 'log',
  keyOf: ({ seq }) => seq,
  store: preparedForRows((db, rows) => db.insertInto('log').values(rows)),
});

export function insertEntry(db, companyId, entry) {
  const {
    seq,
    previousSeq = null,
    reservationId = null,
    driverBefore = null,
    driverAfter = null,
    ...data
  } = entry;
  entryRows.put(db, {
    companyId,
    seq,
    previousSeq,
    reservationId,
    driverBefore,
    driverAfter,
    data: JSON.stringify(data),
  });
}

const updateData = prepared((db, { companyId, seq, data }) =>
  db
    .updateTable('log')
    .set({ data })
    .where((eb) => eb.and({ companyId, seq })),
);

/** Only for erasing a person. */
export const rewriteEntry = (db, companyId, seq, data) =>
  updateData(db, { companyId, seq, data: JSON.stringify(data) });

export const entryFrom = ({ seq, reservationId, driverBefore, driverAfter, data }) =>
  Object.assign(JSON.parse(data), { seq, reservationId, driverBefore, driverAfter });

/** Who made an entry. The name is kept with it, so history outlives the member. */
export const madeBy = (member) => ({ byMemberId: member.id, byName: member.displayName });

const selectChain = prepared((db, $) => {
  const entries = db.selectFrom('log').selectAll('log').where('log.companyId', '=', $.companyId);
  return db
    .withRecursive('chain', () =>
      entries
        .select(sql`1`.as('depth'))
        .where('log.seq', '=', $.seq)
        .where('log.reservationId', '=', $.id)
        .unionAll(
          entries
            .innerJoin('chain', 'chain.previousSeq', 'log.seq')
            .select(sql`chain.depth + 1`.as('depth'))
            .where('chain.depth', '<', $.most),
        ),
    )
    .selectFrom('chain')
    .select(ENTRY_COLUMNS)
    .orderBy('seq');
});

export const entryRowsOfRide = (db, { companyId, id, seq }, most = 2 ** 31 - 1) =>
  selectChain(db, { companyId, id, seq, most });

/** The entries that led to this copy of a ride, whose `seq` is that of the last: the latest `most`. */
export const entriesOfRide = async (db, ride, most) =>
  (await entryRowsOfRide(db, ride, most)).map(entryFrom);
