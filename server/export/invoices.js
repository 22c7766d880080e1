import { standingPayments, stateOf } from '../../rules/billing/invoice.js';
import { sumOf } from '../../rules/billing/money.js';
import { dayOf } from '../../rules/time.js';
import { everyRow } from './everyRow.js';

const AMOUNTS = ['subtotal', 'tax', 'total', 'paid', 'balance'];

function rowOf(invoice, { t, money, time }) {
  const { currency } = invoice;
  const payments = standingPayments(invoice);
  const amounts = { ...invoice, paid: sumOf(payments) };
  const paymentText = ({ at, method, amount }) =>
    [time(at), t(`invoices.paidBy.${method}`), money(amount, currency).figure].join(' · ');
  return {
    ...invoice,
    ...Object.fromEntries(AMOUNTS.map((name) => [name, money(amounts[name], currency)])),
    invoice: invoice.number,
    status: t(`invoices.state.${stateOf(invoice)}`),
    payments: payments.map(paymentText).join('\n'),
    rides: [...new Set(invoice.lines.flatMap(({ trip }) => (trip ? `#${trip.number}` : [])))].join(
      ' ',
    ),
  };
}

/** The invoices issued in the period. */
export function invoicesTable({ db, caller: { company }, period: { from, to }, cells }) {
  const invoices = db
    .selectFrom('invoices')
    .select(['number', 'data', 'lines'])
    .where('companyId', '=', company.id);
  return {
    columns: [
      'invoice',
      'issuedOn',
      'dueOn',
      'customerName',
      'billTo',
      'status',
      ...AMOUNTS,
      'currency',
      'payments',
      'rides',
    ],
    pages: everyRow(invoices, 'number', ({ data, lines }) => {
      const invoice = JSON.parse(data);
      const issuedOn = dayOf(invoice.issuedAt, company.timezone);
      if ((from && issuedOn < from) || (to && issuedOn > to)) return [];
      return rowOf({ ...invoice, issuedOn, lines: JSON.parse(lines) }, cells);
    }),
  };
}
