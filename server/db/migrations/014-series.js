const required = (column) => column.notNull();

// `day` is the one that a ride was booked for, and stays if the ride is moved.
export const up = ({ schema }, { text, keyedOnly }) =>
  schema
    .createTable('seriesRides')
    .addColumn('companyId', text, required)
    .addColumn('seriesId', text, required)
    .addColumn('day', text, required)
    .addColumn('car', 'integer', required)
    .addColumn('rideId', text, required)
    .addPrimaryKeyConstraint('seriesRidesKey', ['companyId', 'seriesId', 'day', 'car'])
    .modifyEnd(keyedOnly)
    .execute();
