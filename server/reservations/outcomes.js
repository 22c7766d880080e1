import { refuseField } from '../../rules/refusal.js';
import { batchedRows } from '../db/batches.js';
import { expectRide, findRide } from '../rows/rides.js';

const outcomeRows = batchedRows({
  table: 'outcomes',
  keyOf: ({ memberId, id }) => memberId + id,
  select(db, likes) {
    const ids = likes.map(({ id }) => id);
    return db.selectFrom('outcomes').selectAll().where('id', 'in', ids).execute();
  },
  store: (db, rows) => db.insertInto('outcomes').values(rows).execute(),
});

/** Has what an action will look for read together with that of the others in its commit. */
export function expectAction({ db, company }, by, reservationId, { id }) {
  expectRide(db, company.id, reservationId);
  if (id) outcomeRows.expect(db, { memberId: by.id, id });
}

async function repeat({ db, company }, outcome, reservationId) {
  if (outcome.reservationId !== reservationId) return refuseField('id', 'input.idUsed');
  if (outcome.refusal) return { refusal: JSON.parse(outcome.refusal) };
  return { ride: await findRide(db, company.id, reservationId) };
}

/** Makes an action safe to send again: a repeat of its `id` changes nothing and ends the same way. */
export const onlyOnce = (action) =>
  async function actOnce(transaction, by, reservationId, input) {
    if (!input.id) return action(transaction, by, reservationId, input);

    const key = { memberId: by.id, id: input.id };
    const outcome = await outcomeRows.find(transaction.db, key);
    if (outcome) return repeat(transaction, outcome, reservationId);

    const result = await action(transaction, by, reservationId, input);
    const refusal = result.refusal ? JSON.stringify(result.refusal) : null;
    outcomeRows.put(transaction.db, { reservationId, refusal, ...key });
    return result;
  };
