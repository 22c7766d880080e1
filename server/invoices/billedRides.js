const rideNumbersOn = ({ lines }) => lines.flatMap(({ trip }) => trip?.number ?? []);

/** `{invoiceNumber}`, if the ride is on an invoice that stands. */
export const findBilling = (db, { companyId, number }) =>
  db
    .selectFrom('billedRides')
    .select('invoiceNumber')
    .where('companyId', '=', companyId)
    .where('number', '=', number)
    .executeTakeFirst();

export async function markBilled(db, invoice) {
  const { companyId, number: invoiceNumber } = invoice;
  const rows = rideNumbersOn(invoice).map((number) => ({ companyId, number, invoiceNumber }));
  if (rows.length > 0) await db.insertInto('billedRides').values(rows).execute();
}

export async function releaseRides(db, invoice) {
  const numbers = rideNumbersOn(invoice);
  if (numbers.length === 0) return;
  await db
    .deleteFrom('billedRides')
    .where('companyId', '=', invoice.companyId)
    .where('number', 'in', numbers)
    .execute();
}
