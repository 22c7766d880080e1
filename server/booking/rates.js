import { refuseField } from '../../rules/refusal.js';
import { changeCompany } from '../company/companies.js';
import { lastNumber } from '../rows/numbers.js';
import { ratesOf, storeRates } from '../rows/rates.js';

/** What `changes` leaves out stays as it is. Runs inside `log.write`. */
export async function changeRates(transaction, changes) {
  const { db, company } = transaction;
  const before = await ratesOf(db, company.id);
  const rates = { ...before, ...changes };
  const last = await lastNumber(db, company.id, 'invoices');
  if (rates.firstInvoiceNumber !== before.firstInvoiceNumber && rates.firstInvoiceNumber <= last) {
    return refuseField('firstInvoiceNumber', 'rates.faults.numberUsed', { last });
  }
  await storeRates(db, company.id, rates);
  // Drivers can't read the rates, and need the currency for their costs.
  if (rates.currency !== company.currency)
    await changeCompany(transaction, { id: null }, { currency: rates.currency });
  return rates;
}
