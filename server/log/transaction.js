import { batchedRows } from '../db/batches.js';
import { prepared } from '../db/prepared.js';
import { companyFrom } from '../rows/companies.js';
import { insertEntry } from './entries.js';

const lockCounter = prepared((db, $) =>
  db
    .updateTable('companies')
    .set((eb) => ({ seq: eb.ref('seq') }))
    .where('id', '=', $.companyId)
    .returningAll(),
);

const storeCounter = prepared((db, $) =>
  db.updateTable('companies').set({ seq: $.seq }).where('id', '=', $.companyId),
);

// Held, so that it is stored along with the commit's other rows.
const counterRows = batchedRows({
  table: 'companies',
  keyOf: ({ companyId }) => companyId,
  store: (db, [row]) => storeCounter(db, row),
});

/**
 * Runs `work(transaction)` with the company's counter row locked before anything is read, so commit
 * order is `seq` order on any number of servers. Returns that row and what was added to the log.
 */
export async function withCompanyLocked(db, companyId, now, work) {
  const [companyRow] = await lockCounter(db, { companyId });
  const page = { entries: [], rides: new Map(), seq: companyRow.seq, more: false };
  await work({
    db,
    company: companyFrom(companyRow),
    now,
    /** The rides stored so far, by id. */
    rides: page.rides,
    /** Adds an entry to the log and returns its `seq`. */
    append(details) {
      page.seq += 1;
      const entry = { seq: page.seq, at: now, receivedAt: now, ...details };
      page.entries.push(entry);
      insertEntry(db, companyId, entry);
      return entry.seq;
    },
  });
  counterRows.put(db, { companyId, seq: page.seq });
  return { companyRow, page };
}
