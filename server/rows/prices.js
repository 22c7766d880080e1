export const storePrice = (db, { companyId, number }, row) =>
  db
    .insertInto('prices')
    .values({ companyId, number, ...row })
    .onConflict((conflict) => conflict.columns(['companyId', 'number']).doUpdateSet(row))
    .execute();
