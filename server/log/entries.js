import { columnSlots, prepared } from '../db/prepared.js';

const insert = prepared((db) =>
  db
    .insertInto('log')
    .values(
      columnSlots('companyId', 'seq', 'reservationId', 'driverBefore', 'driverAfter', 'data'),
    ),
);

export function insertEntry(db, companyId, entry) {
  const { seq, reservationId = null, driverBefore = null, driverAfter = null, ...data } = entry;
  return insert(db, {
    companyId,
    seq,
    reservationId,
    driverBefore,
    driverAfter,
    data: JSON.stringify(data),
  });
}

export const entryFrom = ({ seq, reservationId, driverBefore, driverAfter, data }) =>
  Object.assign(JSON.parse(data), { seq, reservationId, driverBefore, driverAfter });

/** Who made an entry. The name is kept with it, so history outlives the member. */
export const madeBy = (member) => ({ byMemberId: member.id, byName: member.displayName });

export async function entriesOfRide(db, { companyId, id }) {
  const rows = await db
    .selectFrom('log')
    .selectAll()
    .where('companyId', '=', companyId)
    .where('reservationId', '=', id)
    .orderBy('seq')
    .execute();
  return rows.map(entryFrom);
}
