const required = (column) => column.notNull();

export async function up({ schema }, { text, keyedOnly }) {
  const steps = [
    schema
      .createTable('rates')
      .addColumn('companyId', text, (column) =>
        column.notNull().primaryKey().references('companies.id'),
      )
      .addColumn('data', text, required),

    // Apart from the rides, which drivers read.
    schema
      .createTable('prices')
      .addColumn('companyId', text, required)
      .addColumn('number', 'integer', required)
      .addColumn('total', 'bigint')
      .addColumn('currency', text, required)
      .addColumn('route', text)
      .addPrimaryKeyConstraint('pricesKey', ['companyId', 'number'])
      .modifyEnd(keyedOnly),
  ];
  for (const step of steps) await step.execute();
}
