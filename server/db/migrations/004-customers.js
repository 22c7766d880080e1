const required = (column) => column.notNull();

export async function up({ schema }, { text, keyedOnly }) {
  const steps = [
    // Keyed by name, so that a search reads one stretch of the table and stops when its page is full.
    schema
      .createTable('customers')
      .addColumn('companyId', text, (column) => column.notNull().references('companies.id'))
      .addColumn('sortName', text, required)
      .addColumn('id', text, required)
      .addColumn('words', text, required)
      .addColumn('phoneKey', text)
      .addColumn('name', text, required)
      .addColumn('phone', text, required)
      .addColumn('email', text, required)
      .addColumn('emailFromVisitor', 'integer', required)
      .addColumn('optedOut', 'integer', required)
      .addColumn('notes', text, required)
      .addPrimaryKeyConstraint('customersKey', ['companyId', 'sortName', 'id'])
      .addUniqueConstraint('customersById', ['companyId', 'id'])
      .addUniqueConstraint('customersByPhone', ['companyId', 'phoneKey'])
      .modifyEnd(keyedOnly),

    // The country in which a company's `phoneKey`s were read.
    schema
      .createTable('customerCountries')
      .addColumn('companyId', text, (column) => column.notNull().primaryKey())
      .addColumn('country', text, required),

    schema
      .createTable('customerRides')
      .addColumn('companyId', text, required)
      .addColumn('number', 'integer', required)
      .addColumn('customerId', text, required)
      .addColumn('pickupAt', text, required)
      .addPrimaryKeyConstraint('customerRidesKey', ['companyId', 'number'])
      .modifyEnd(keyedOnly),
    schema
      .createIndex('customerRidesByPickup')
      .on('customerRides')
      .columns(['companyId', 'customerId', 'pickupAt', 'number']),
  ];
  for (const step of steps) await step.execute();
}
