const required = (column) => column.notNull();
const ofCompany = (column) => column.notNull().references('companies.id');

export async function up({ schema }, { text }) {
  const steps = [
    schema
      .createTable('cars')
      .addColumn('companyId', text, ofCompany)
      .addColumn('id', text, required)
      .addColumn('name', text, required)
      .addColumn('plate', text, required)
      .addColumn('vehicleType', text, required)
      .addColumn('seats', 'integer', required)
      .addColumn('active', 'integer', required)
      .addPrimaryKeyConstraint('carsKey', ['companyId', 'id']),
    schema.alterTable('members').addColumn('carId', text),

    schema
      .createTable('timeOff')
      .addColumn('companyId', text, ofCompany)
      .addColumn('id', text, required)
      .addColumn('memberId', text)
      .addColumn('carId', text)
      .addColumn('startsAt', text, required)
      .addColumn('endsAt', text, required)
      .addColumn('note', text, required)
      .addPrimaryKeyConstraint('timeOffKey', ['companyId', 'id']),
    schema.createIndex('timeOffByEnd').on('timeOff').columns(['companyId', 'endsAt']),
  ];
  for (const step of steps) await step.execute();
}
