import { refuseField } from '../../rules/refusal.js';
import { DAY } from '../../rules/time.js';
import { batchedRows } from '../db/batches.js';
import { preparedForList, preparedForRows } from '../db/prepared.js';
import { entriesOfRide } from '../log/entries.js';
import { expectRide, findRide } from '../rows/rides.js';

/** How long after a ride's pickup its outcomes are kept. Refusals stay for good. */
export const OUTCOMES_KEPT_MS = 7 * DAY;

const selectOutcomes = preparedForList((db, _, ids) =>
  db.selectFrom('outcomes').selectAll().where('id', 'in', ids),
);

const outcomeRows = batchedRows({
  table: 'outcomes',
  keyOf: ({ memberId, id }) => memberId + id,
  select(db, likes) {
    const ids = likes.map(({ id }) => id);
    return selectOutcomes(db, {}, ids);
  },
  store: preparedForRows((db, rows) => db.insertInto('outcomes').values(rows)),
});

/** Has what an action will look for read together with that of the others in its commit. */
export function expectAction({ db, company }, by, reservationId, { id }) {
  expectRide(db, company.id, reservationId);
  if (id) outcomeRows.expect(db, { memberId: by.id, id });
}

async function outcomeInHistory({ db, company, now }, { memberId, id }, reservationId) {
  const ride = await findRide(db, company.id, reservationId);
  if (!ride || Date.parse(now) - Date.parse(ride.pickupAt) < OUTCOMES_KEPT_MS) return undefined;
  const entries = await entriesOfRide(db, ride);
  return (
    entries.some((entry) => entry.id === id && entry.byMemberId === memberId) && { reservationId }
  );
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
    const outcome =
      (await outcomeRows.find(transaction.db, key)) ??
      (await outcomeInHistory(transaction, key, reservationId));
    if (outcome) return repeat(transaction, outcome, reservationId);

    const append = (entry) => transaction.append({ id: input.id, ...entry });
    const result = await action({ ...transaction, append }, by, reservationId, input);
    const refusal = result.refusal ? JSON.stringify(result.refusal) : null;
    outcomeRows.put(transaction.db, { reservationId, refusal, ...key });
    return result;
  };
