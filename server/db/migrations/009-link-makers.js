export const up = ({ schema }, { text }) =>
  schema.alterTable('links').addColumn('madeBy', text).execute();
