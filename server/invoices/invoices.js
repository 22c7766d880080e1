import { refuse } from '../../rules/refusal.js';
import { wordsOf } from '../../rules/search.js';
import { matching } from '../customers/lists.js';
import { pageOf } from '../db/pageOf.js';

async function findWhere(db, columns) {
  const row = await db
    .selectFrom('invoices')
    .select(['data', 'lines'])
    .where((eb) => eb.and(columns))
    .executeTakeFirst();
  return row ? { ...JSON.parse(row.data), lines: JSON.parse(row.lines) } : refuse('not_found');
}

export const findInvoice = (db, companyId, id) =>
  findWhere(db, { companyId, id: id.toLowerCase() });

export const pagePathOf = (token) => `/invoice/${token}`;

export const findInvoiceByToken = (db, token) => findWhere(db, { path: pagePathOf(token) });

/** The latest first, without their lines. */
export async function listInvoices(
  db,
  company,
  { q, unpaid, overdue, customerId, ...page },
  today,
) {
  const query = db
    .selectFrom('invoices')
    .select('data')
    .where((eb) => eb.and({ companyId: company.id, customerId, unpaid: (unpaid || overdue) && 1 }))
    .$if(Boolean(overdue), (it) => it.where('dueOn', '<', today))
    .where(matching(q, company.country))
    .orderBy('number', 'desc');
  const { rows, next } = await pageOf(query, page);
  return { invoices: rows.map(({ data }) => JSON.parse(data)), next };
}

const changingColumns = (invoice) => ({
  unpaid: Number(invoice.balance > 0),
  data: JSON.stringify({ ...invoice, lines: undefined }),
});

/** An invoice is found by the name that it was issued to, and by its customer's name today. */
const searchWordsOf = ({ number, customerName }, nameToday = '') =>
  ` ${number} ${wordsOf(`${customerName} ${nameToday}`).join(' ')}`;

export function insertInvoice(db, invoice) {
  const { companyId, number, id, path, customerId, dueOn } = invoice;
  const words = searchWordsOf(invoice);
  const lines = JSON.stringify(invoice.lines);
  return db
    .insertInto('invoices')
    .values({
      companyId,
      number,
      id,
      path,
      customerId,
      dueOn,
      words,
      lines,
      ...changingColumns(invoice),
    })
    .execute();
}

export const updateInvoice = (db, invoice, columns) =>
  db
    .updateTable('invoices')
    .set({ ...changingColumns(invoice), ...columns })
    .where('companyId', '=', invoice.companyId)
    .where('number', '=', invoice.number)
    .execute();

/** Lists the invoices of the customer `from` under the `id` and `name` of another, or a new name. */
export async function refileInvoices({ db, company }, from, { id: customerId, name }) {
  const rows = await db
    .selectFrom('invoices')
    .select('data')
    .where((eb) => eb.and({ companyId: company.id, customerId: from.id }))
    .execute();
  for (const { data } of rows) {
    const invoice = { ...JSON.parse(data), customerId };
    await updateInvoice(db, invoice, { customerId, words: searchWordsOf(invoice, name) });
  }
}
