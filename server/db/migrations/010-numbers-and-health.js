const required = (column) => column.notNull();

export async function up(db, { text, keyedOnly }) {
  const steps = [
    db.schema
      .createTable('lastNumbers')
      .addColumn('companyId', text, required)
      .addColumn('kind', text, required)
      .addColumn('number', 'integer', required)
      .addPrimaryKeyConstraint('lastNumbersKey', ['companyId', 'kind'])
      .modifyEnd(keyedOnly),

    db.schema.createTable('healthCheck').addColumn('filler', text, required),
    db.insertInto('healthCheck').values({ filler: '' }),
  ];
  for (const step of steps) await step.execute();
}
