// An issued invoice's lines and total never change. Each action here takes `{by, now}` and returns
// the invoice as it becomes, or a refusal; doing one a second time changes nothing.
import { refuse, refuseField } from '../refusal.js';
import { firstTimeOf } from '../ride/legs.js';
import { MINUTE } from '../time.js';
import { waitMinOf } from '../wait.js';
import { shareOf, sumOf } from './money.js';

export const PAYMENT_METHODS = ['card', 'cash', 'check', 'transfer'];
export const TAX_DECIMALS = 4;

const TAX_SCALE = 10 ** TAX_DECIMALS;

export function totalsOf(lines, taxPercent) {
  const subtotal = sumOf(lines);
  const taxed = Math.max(0, sumOf(lines.filter(({ untaxed }) => !untaxed)));
  const tax = shareOf(taxed, Math.round(taxPercent * TAX_SCALE), 100 * TAX_SCALE);
  return { subtotal, taxPercent, tax, total: subtotal + tax };
}

/** What an invoice says of a ride: as booked, as driven, and the wait. Null where unknown. */
export function tripTimesOf(ride) {
  const { number, reference, pickupAt, durationMin, statusTimes } = ride;
  const startedAt = firstTimeOf(ride, 'in_progress') ?? null;
  const driven = Math.round((Date.parse(statusTimes.completed) - Date.parse(startedAt)) / MINUTE);
  return {
    number,
    ...(reference && { reference }),
    pickupAt,
    durationMin,
    startedAt,
    drivenMin: driven >= 0 ? driven : null,
    waitMin: waitMinOf(ride),
  };
}

export const standingPayments = ({ payments }) => payments.filter(({ reversedAt }) => !reversedAt);

export function stateOf({ voidedAt, balance }) {
  if (voidedAt) return 'void';
  return balance > 0 ? 'unpaid' : 'paid';
}

/** An invoice of the first release has no due date. */
export const isOverdue = ({ balance, dueOn }, today) =>
  balance > 0 && Boolean(dueOn) && dueOn < today;

const withPayments = (invoice, payments) => ({
  ...invoice,
  payments,
  balance: invoice.total - sumOf(standingPayments({ payments })),
});

export function recordPayment(invoice, { id, amount, method }, { by, now }) {
  if (invoice.payments.some((payment) => payment.id === id)) return invoice;
  if (invoice.voidedAt) return refuse('invalid', 'invoices.faults.isVoid');
  if (amount > invoice.balance) return refuseField('amount', 'invoices.faults.overpaid');
  const payment = { id, amount, method, at: now, byName: by.displayName, reversedAt: null };
  return withPayments(invoice, [...invoice.payments, payment]);
}

export function reversePayment(invoice, paymentId, { by, now }) {
  const wrong = invoice.payments.find(({ id }) => id === paymentId);
  if (!wrong) return refuse('not_found');
  if (wrong.reversedAt) return invoice;
  const reversed = { ...wrong, reversedAt: now, reversedByName: by.displayName };
  return withPayments(
    invoice,
    invoice.payments.map((payment) => (payment === wrong ? reversed : payment)),
  );
}

export function voidInvoice(invoice, _, { by, now }) {
  if (invoice.voidedAt) return invoice;
  if (standingPayments(invoice).length > 0) return refuse('invalid', 'invoices.faults.hasPayments');
  return { ...invoice, balance: 0, voidedAt: now, voidedByName: by.displayName };
}

export const noteEmailed = (invoice, to, { now }) => ({ ...invoice, emailed: { to, at: now } });
