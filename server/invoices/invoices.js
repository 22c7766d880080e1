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
export async function listInvoices(db, company, { q, unpaid, customerId, ...page }) {
  const query = db
    .selectFrom('invoices')
    .select('data')
    .where((eb) => eb.and({ companyId: company.id, customerId, unpaid: unpaid && 1 }))
    .where(matching(q, company.country))
    .orderBy('number', 'desc');
  const { rows, next } = await pageOf(query, page);
  return { invoices: rows.map(({ data }) => JSON.parse(data)), next };
}

const changingColumns = (invoice) => ({
  unpaid: Number(invoice.balance > 0),
  data: JSON.stringify({ ...invoice, lines: undefined }),
});

export function insertInvoice(db, invoice) {
  const { companyId, number, id, path, customerId, customerName } = invoice;
  const words = ` ${number} ${wordsOf(customerName).join(' ')}`;
  const lines = JSON.stringify(invoice.lines);
  return db
    .insertInto('invoices')
    .values({ companyId, number, id, path, customerId, words, lines, ...changingColumns(invoice) })
    .execute();
}

export const updateInvoice = (db, invoice) =>
  db
    .updateTable('invoices')
    .set(changingColumns(invoice))
    .where('companyId', '=', invoice.companyId)
    .where('number', '=', invoice.number)
    .execute();

/** Call it inside `log.write`, whose lock on the company leaves no gaps and no doubles. */
export async function nextInvoiceNumber(db, companyId) {
  const { last } = await db
    .selectFrom('invoices')
    .select((eb) => eb.fn.max('number').as('last'))
    .where('companyId', '=', companyId)
    .executeTakeFirst();
  return (last ?? 0) + 1;
}
