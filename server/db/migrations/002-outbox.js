const required = (column) => column.notNull();
const key = (column) => column.notNull().primaryKey();

export async function up({ schema }, { text }) {
  const steps = [
    schema
      .createTable('pushTokens')
      .addColumn('signInId', text, (column) =>
        key(column).references('signIns.id').onDelete('cascade'),
      )
      .addColumn('companyId', text, required)
      // A token itself can be too long for PostgreSQL to index.
      .addColumn('tokenHash', text, (column) => column.notNull().unique())
      .addColumn('token', text, required)
      .addColumn('platform', text, required)
      .addColumn('language', text, required),
    schema.createIndex('pushTokensByCompany').on('pushTokens').column('companyId'),

    schema
      .createTable('outboxCursors')
      .addColumn('channel', text, required)
      .addColumn('companyId', text, required)
      .addColumn('seq', 'bigint', required)
      .addColumn('memory', text)
      .addPrimaryKeyConstraint('outboxCursorsKey', ['channel', 'companyId']),

    schema
      .createTable('outbox')
      .addColumn('id', text, key)
      .addColumn('channel', text, required)
      .addColumn('companyId', text, required)
      .addColumn('mergeKey', text, (column) => column.unique())
      .addColumn('dueAt', text, required)
      .addColumn('leasedUntil', text)
      .addColumn('expiresAt', text, required)
      .addColumn('attempts', 'integer', required)
      .addColumn('data', text, required),
    schema.createIndex('outboxByDue').on('outbox').columns(['channel', 'dueAt']),
  ];
  for (const step of steps) await step.execute();
}
