import { randomBytes } from 'node:crypto';

// A waybill says when its trip was booked. For a ride that is still to be driven, the log knows.
export async function up(db) {
  const bookings = await db
    .selectFrom('log')
    .innerJoin('reservations as stored', (join) =>
      join
        .onRef('stored.companyId', '=', 'log.companyId')
        .onRef('stored.id', '=', 'log.reservationId'),
    )
    .select(['stored.companyId', 'stored.id', 'stored.data', 'log.data as entry'])
    .where('log.previousSeq', 'is', null)
    .where('stored.status', '<>', 'completed')
    .execute();
  for (const { companyId, id, data, entry } of bookings) {
    await db
      .updateTable('reservations')
      .set({ data: JSON.stringify({ ...JSON.parse(data), createdAt: JSON.parse(entry).at }) })
      .where('companyId', '=', companyId)
      .where('id', '=', id)
      .execute();
  }

  // So that devices drop their copies without it.
  for (const id of new Set(bookings.map(({ companyId }) => companyId))) {
    const epoch = randomBytes(9).toString('base64url');
    await db.updateTable('companies').set({ epoch }).where('id', '=', id).execute();
  }
}
