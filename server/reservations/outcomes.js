import { refuseField } from '../../rules/refusal.js';
import { columnSlots, prepared } from '../db/prepared.js';
import { findRide } from '../rows/rides.js';

const selectOutcome = prepared((db, $) =>
  db
    .selectFrom('outcomes')
    .select(['reservationId', 'refusal'])
    .where('memberId', '=', $.memberId)
    .where('id', '=', $.id),
);

const insertOutcome = prepared((db) =>
  db.insertInto('outcomes').values(columnSlots('memberId', 'id', 'reservationId', 'refusal')),
);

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
    const [outcome] = await selectOutcome(transaction.db, key);
    if (outcome) return repeat(transaction, outcome, reservationId);

    const result = await action(transaction, by, reservationId, input);
    const refusal = result.refusal ? JSON.stringify(result.refusal) : null;
    await insertOutcome(transaction.db, { reservationId, refusal, ...key });
    return result;
  };
