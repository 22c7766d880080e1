// Each function runs inside `log.write`, and adds nothing to the log, which feeds drivers.
import { totalsOf, tripTimesOf } from '../../rules/billing/invoice.js';
import { refuse, refuseField, refuseFields } from '../../rules/refusal.js';
import { addDays, dayOf } from '../../rules/time.js';
import { customerOfRide, findCustomer } from '../customers/customers.js';
import { lastNumber } from '../rows/numbers.js';
import { ratesOf } from '../rows/rates.js';
import { findRide } from '../rows/rides.js';
import { randomToken } from '../secrets.js';
import { findBilling, markBilled, releaseRides } from './billedRides.js';
import { findInvoice, insertInvoice, pagePathOf, updateInvoice } from './invoices.js';

/** `{trip}` for a ride that can be billed to this customer, or else `{fault}`. */
async function billableTrip({ db, company }, customer, reservationId) {
  const ride = await findRide(db, company.id, reservationId);
  const owner = ride && (await customerOfRide(db, ride));
  if (owner?.id !== customer.id) return { fault: { key: 'invoices.faults.notTheirRide' } };
  const billing = await findBilling(db, ride);
  if (!billing) return { trip: tripTimesOf(ride) };
  return { fault: { key: 'invoices.faults.billed', params: { ...billing, number: ride.number } } };
}

async function linesWithTrips(transaction, customer, given) {
  const lines = [];
  for (const line of given) {
    const { trip = null, fault } = line.reservationId
      ? await billableTrip(transaction, customer, line.reservationId)
      : {};
    if (fault) return refuseFields({ lines: fault });
    lines.push({ ...line, trip });
  }
  return { lines };
}

/** Names, times and the note are copied in, so that the invoice reads the same ever after. */
export async function issueInvoice(transaction, input) {
  const { db, company, now } = transaction;
  const earlier = await findInvoice(db, company.id, input.id);
  if (!earlier.refusal) return { invoice: earlier, repeated: true };

  const customer = await findCustomer(db, company.id, input.customerId);
  if (!customer) return refuseField('customerId', 'invoices.faults.customer');
  const { lines, refusal } = await linesWithTrips(transaction, customer, input.lines);
  if (refusal) return { refusal };

  const rates = await ratesOf(db, company.id);
  if (input.currency && input.currency !== rates.currency)
    return refuse('stale_version', 'saving.otherCurrency', { currency: rates.currency });
  const totals = totalsOf(lines, input.taxPercent ?? rates.taxPercent);
  if (totals.total < 0) return refuseField('lines', 'invoices.faults.negative');
  const { name, timezone, country, dispatchPhone } = company;
  const invoice = {
    id: input.id,
    companyId: company.id,
    number: Math.max(rates.firstInvoiceNumber, (await lastNumber(db, company.id, 'invoices')) + 1),
    path: pagePathOf(randomToken(24)),
    issuedAt: now,
    dueOn: input.dueOn ?? addDays(dayOf(now, timezone), rates.dueDays),
    issuer: { name, timezone, country, dispatchPhone },
    customerId: customer.id,
    customerName: customer.name,
    billTo: input.billTo,
    note: rates.invoiceNote,
    currency: rates.currency,
    lines,
    ...totals,
    payments: [],
    balance: totals.total,
    voidedAt: null,
    emailed: null,
  };
  await insertInvoice(db, invoice);
  await markBilled(db, invoice);
  return { invoice };
}

/** Stores what `rule`, one of those in `rules/billing/invoice.js`, makes of an invoice. */
export async function changeInvoice({ db, company, now }, by, id, rule, input) {
  const before = await findInvoice(db, company.id, id);
  const invoice = before.refusal ? before : rule(before, input, { by, now });
  if (invoice.refusal) return invoice;
  await updateInvoice(db, invoice);
  if (invoice.voidedAt && !before.voidedAt) await releaseRides(db, invoice);
  return invoice;
}
