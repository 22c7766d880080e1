import { DEFAULT_RATES } from '../../rules/input/billing.js';

export async function ratesOf(db, companyId) {
  const row = await db
    .selectFrom('rates')
    .select('data')
    .where('companyId', '=', companyId)
    .executeTakeFirst();
  return { ...DEFAULT_RATES, ...(row && JSON.parse(row.data)) };
}

export function storeRates(db, companyId, rates) {
  const data = JSON.stringify(rates);
  return db
    .insertInto('rates')
    .values({ companyId, data })
    .onConflict((conflict) => conflict.column('companyId').doUpdateSet({ data }))
    .execute();
}
