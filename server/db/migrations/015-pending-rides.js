const required = (column) => column.notNull();
const COLUMNS = ['companyId', 'audience', 'endsAt', 'reservationId'];

function audiencesOf({ status, driverId, seenAt, bookedOnline, changedVersion }) {
  if (status === 'cancelled') return driverId && !seenAt ? ['office', driverId] : [];
  return status === 'scheduled' && bookedOnline && changedVersion === 1 ? ['office'] : [];
}

// The rides that a driver or the office must be shown whatever their date.
export async function up(db, { text, keyedOnly }) {
  await COLUMNS.reduce(
    (table, name) => table.addColumn(name, text, required),
    db.schema.createTable('pendingRides'),
  )
    .addPrimaryKeyConstraint('pendingRidesKey', COLUMNS)
    .modifyEnd(keyedOnly)
    .execute();

  const rides = await db
    .selectFrom('reservations')
    .select(['companyId', 'endsAt', 'id as reservationId', 'data'])
    .where('status', 'in', ['cancelled', 'scheduled'])
    .where('endsAt', '>', new Date(Date.now() - 24 * 60 * 60 * 1000).toISOString())
    .execute();
  for (const { data, ...ride } of rides) {
    for (const audience of audiencesOf(JSON.parse(data)))
      await db
        .insertInto('pendingRides')
        .values({ ...ride, audience })
        .execute();
  }
}
