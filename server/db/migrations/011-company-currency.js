// Drivers enter costs in the company's currency, and can't read the rates that hold it.
export async function up(db) {
  const rows = await db
    .selectFrom('companies')
    .leftJoin('rates', 'rates.companyId', 'companies.id')
    .select(['companies.id', 'companies.data', 'rates.data as rates'])
    .execute();
  for (const { id, data, rates } of rows) {
    const currency = JSON.parse(rates)?.currency ?? 'USD';
    await db
      .updateTable('companies')
      .set({ data: JSON.stringify({ ...JSON.parse(data), currency }) })
      .where('id', '=', id)
      .execute();
  }
}
