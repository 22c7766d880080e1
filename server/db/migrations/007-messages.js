export const up = ({ schema }, { text }) =>
  schema
    .createTable('messageSettings')
    .addColumn('companyId', text, (column) => column.notNull().primaryKey())
    .addColumn('data', text, (column) => column.notNull())
    .execute();
