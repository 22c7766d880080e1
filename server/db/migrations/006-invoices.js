const required = (column) => column.notNull();

export async function up({ schema }, { text, keyedOnly }) {
  const steps = [
    // `lines` is apart from `data`, and last, so that a list doesn't read it.
    schema
      .createTable('invoices')
      .addColumn('companyId', text, (column) => column.notNull().references('companies.id'))
      .addColumn('number', 'integer', required)
      .addColumn('id', text, required)
      .addColumn('path', text, (column) => column.notNull().unique())
      .addColumn('customerId', text, required)
      .addColumn('unpaid', 'integer', required)
      .addColumn('words', text, required)
      .addColumn('data', text, required)
      .addColumn('lines', text, required)
      .addPrimaryKeyConstraint('invoicesKey', ['companyId', 'number'])
      .addUniqueConstraint('invoicesById', ['companyId', 'id']),
    schema
      .createIndex('invoicesByCustomer')
      .on('invoices')
      .columns(['companyId', 'customerId', 'number']),
    schema.createIndex('invoicesUnpaid').on('invoices').columns(['companyId', 'unpaid', 'number']),

    schema
      .createTable('billedRides')
      .addColumn('companyId', text, required)
      .addColumn('number', 'integer', required)
      .addColumn('invoiceNumber', 'integer', required)
      .addPrimaryKeyConstraint('billedRidesKey', ['companyId', 'number'])
      .modifyEnd(keyedOnly),
  ];
  for (const step of steps) await step.execute();
}
