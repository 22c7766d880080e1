export async function up({ schema }, { text }) {
  await schema.alterTable('invoices').addColumn('dueOn', text).execute();
  // The ride as it was priced, kept from its first change after that.
  await schema.alterTable('prices').addColumn('pricedFor', text).execute();
}
