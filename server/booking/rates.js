import { DEFAULT_RATES } from '../../rules/input/billing.js';
import { changeCompany } from '../company/companies.js';

export async function ratesOf(db, companyId) {
  const row = await db
    .selectFrom('rates')
    .select('data')
    .where('companyId', '=', companyId)
    .executeTakeFirst();
  return { ...DEFAULT_RATES, ...(row && JSON.parse(row.data)) };
}

/** What `changes` leaves out stays as it is. Runs inside `log.write`. */
export async function changeRates(transaction, changes) {
  const { db, company } = transaction;
  const rates = { ...(await ratesOf(db, company.id)), ...changes };
  const data = JSON.stringify(rates);
  await db
    .insertInto('rates')
    .values({ companyId: company.id, data })
    .onConflict((conflict) => conflict.column('companyId').doUpdateSet({ data }))
    .execute();
  // Drivers can't read the rates, and need the currency for their costs.
  if (rates.currency !== company.currency)
    await changeCompany(transaction, { id: null }, { currency: rates.currency });
  return rates;
}
