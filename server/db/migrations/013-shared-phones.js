// Several customers may share a phone, and an opt-out covers its email and number on every profile.
import { isSame } from '../../../rules/customer/contact.js';
import { alsoWithoutZeros, lookupKeysOf, optOutDigestsOf } from '../customerKeys.js';

const BATCH_SIZE = 500;

const required = (column) => column.notNull();

async function copyCustomers(db, company) {
  for (let after = ''; ;) {
    const rows = await db
      .selectFrom('oldCustomers')
      .select(['companyId', 'id', 'words', 'name', 'phone', 'email', 'notes'])
      .select(['emailFromVisitor', 'optedOut'])
      .where('companyId', '=', company.id)
      .where('id', '>', after)
      .orderBy('id')
      .limit(BATCH_SIZE)
      .execute();
    if (rows.length === 0) return;
    after = rows.at(-1).id;

    const rekeyed = (row) => ({ ...row, ...lookupKeysOf(row), words: alsoWithoutZeros(row.words) });
    await db.insertInto('customers').values(rows.map(rekeyed)).execute();
    const optOuts = rows
      .filter(({ optedOut }) => optedOut)
      .flatMap(({ companyId, id, ...contact }) =>
        optOutDigestsOf(contact, company).map((digest) => ({ companyId, digest, customerId: id })),
      );
    if (optOuts.length > 0) await db.insertInto('optOuts').values(optOuts).execute();
  }
}

/** Rides were filed by their phone alone, so a profile's email may be somebody else's. */
async function markRidesOfOthers(db, { id: companyId }) {
  const rows = await db
    .selectFrom('reservations')
    .innerJoin('customerRides', 'customerRides.number', 'reservations.number')
    .innerJoin('customers', 'customers.id', 'customerRides.customerId')
    .select(['reservations.number', 'data', 'name'])
    .where('reservations.companyId', '=', companyId)
    .where('customerRides.companyId', '=', companyId)
    .where('customers.companyId', '=', companyId)
    .where('status', '!=', 'completed')
    .execute();
  for (const { number, data, name } of rows) {
    if (isSame('name', JSON.parse(data).customerName, name)) continue;
    await db
      .updateTable('customerRides')
      .set({ matchedOnlyBy: 'phone' })
      .where((eb) => eb.and({ companyId, number }))
      .execute();
  }
}

export async function up(db, { text, keyedOnly }) {
  const { schema } = db;
  const steps = [
    // SQLite can't drop a constraint, so the table is made anew.
    schema.alterTable('customers').renameTo('oldCustomers'),
    // Keyed by name, so that a search reads one stretch of the table and stops when its page is full.
    schema
      .createTable('customers')
      .addColumn('companyId', text, (column) => column.notNull().references('companies.id'))
      .addColumn('sortName', text, required)
      .addColumn('id', text, required)
      .addColumn('words', text, required)
      .addColumn('phoneEnding', text, required)
      .addColumn('name', text, required)
      .addColumn('phone', text, required)
      .addColumn('email', text, required)
      .addColumn('emailFromVisitor', 'integer', required)
      .addColumn('optedOut', 'integer', required)
      .addColumn('notes', text, required)
      .addPrimaryKeyConstraint('customersByName', ['companyId', 'sortName', 'id'])
      .modifyEnd(keyedOnly),
    schema
      .createTable('optOuts')
      .addColumn('companyId', text, required)
      .addColumn('digest', text, required)
      .addColumn('customerId', text, required)
      .addPrimaryKeyConstraint('optOutsKey', ['companyId', 'digest', 'customerId'])
      .modifyEnd(keyedOnly),
    schema.alterTable('customerRides').addColumn('matchedOnlyBy', text),
    schema.dropTable('customerCountries'),
  ];
  for (const step of steps) await step.execute();

  const rows = await db.selectFrom('companies').select(['id', 'data']).execute();
  const companies = rows.map(({ id, data }) => ({ id, country: JSON.parse(data).country }));
  for (const company of companies) await copyCustomers(db, company);
  await schema.dropTable('oldCustomers').execute();

  const index = (name, ...columns) =>
    schema
      .createIndex(name)
      .on('customers')
      .columns(['companyId', ...columns]);
  await index('customersById', 'id').unique().execute();
  await index('customersByPhone', 'phoneEnding', 'sortName', 'id').execute();
  await index('customersByEmail', 'email', 'sortName', 'id').execute();
  for (const company of companies) await markRidesOfOthers(db, company);
}
