import { sql } from 'kysely';

const RIDES_AT_ONCE = 2000;

const endOf = ({ pickupAt, durationMin }) =>
  new Date(Date.parse(pickupAt) + durationMin * 60_000).toISOString();

async function fillIn(db, companyId, after = 0) {
  const rows = await db
    .selectFrom('reservations')
    .select(['number', 'data'])
    .where('companyId', '=', companyId)
    .where('number', '>', after)
    .orderBy('number')
    .limit(RIDES_AT_ONCE)
    .execute();
  if (rows.length === 0) return undefined;

  const ends = rows.map(
    ({ number, data }) => sql`(${sql.lit(number)}, ${endOf(JSON.parse(data))})`,
  );
  await sql`
    update reservations set "endsAt" = ends.column2 from (values ${sql.join(ends)}) as ends
    where "companyId" = ${companyId} and number = ends.column1
  `.execute(db);
  return fillIn(db, companyId, rows.at(-1).number);
}

// Each ride's booked end, to find those that run into a day without reading the fortnight before it.
export async function up(db, { text }) {
  await db.schema.alterTable('reservations').addColumn('endsAt', text).execute();
  for (const { id } of await db.selectFrom('companies').select('id').execute())
    await fillIn(db, id);
  await db.schema
    .createIndex('reservationsByEnd')
    .on('reservations')
    .columns(['companyId', 'endsAt', 'pickupAt', 'number'])
    .execute();
}
