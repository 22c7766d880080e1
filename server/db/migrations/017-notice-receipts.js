const required = (column) => column.notNull();

export async function up(db, { text, keyedOnly }) {
  await db.schema
    .createTable('noticeReceipts')
    .addColumn('memberId', text, required)
    .addColumn('noticeId', text, required)
    .addColumn('takenBy', text, required)
    .addColumn('at', text, required)
    .addPrimaryKeyConstraint('noticeReceiptsKey', ['memberId', 'noticeId'])
    .modifyEnd(keyedOnly)
    .execute();

  // A reminder that waits in the outbox names its driver and trips, where it held a log entry.
  for (const { id, data } of await db.selectFrom('outbox').select(['id', 'data']).execute()) {
    const { kind, entry, ...rest } = JSON.parse(data);
    if (kind !== 'unseen') continue;
    const trips = [{ id: entry.reservationId, seq: entry.seq }];
    const reminder = { ...rest, kind, memberId: entry.driverAfter, noticeId: '', trips };
    await db
      .updateTable('outbox')
      .set({ data: JSON.stringify(reminder) })
      .where('id', '=', id)
      .execute();
  }
}
