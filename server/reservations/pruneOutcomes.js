import { setImmediate } from 'node:timers/promises';
import { DAY, MINUTE, toInstant } from '../../rules/time.js';
import { OUTCOMES_KEPT_MS } from './outcomes.js';

const ROWS_AT_ONCE = 500;
const FIRST_AFTER_MS = 10 * MINUTE;

const isOfRideBefore = (instant) => (eb) =>
  eb.exists(
    eb
      .selectFrom('reservations')
      .select('number')
      .where('companyId', '=', (inner) =>
        inner.selectFrom('members').select('companyId').whereRef('id', '=', 'outcomes.memberId'),
      )
      .whereRef('id', '=', 'outcomes.reservationId')
      .where('pickupAt', '<', instant),
  );

/** Deletes the outcomes that a ride's history now answers for, a few at a time. */
export async function pruneOutcomes({ db, now }, signal) {
  // The extra day allows for servers whose clocks differ.
  const isOld = isOfRideBefore(toInstant(now() - OUTCOMES_KEPT_MS - DAY));
  const ids = db.selectFrom('outcomes').select('id').orderBy('id').limit(ROWS_AT_ONCE);
  let after = '';
  while (!signal?.aborted) {
    const last = (await ids.where('id', '>', after).execute()).at(-1);
    if (!last) return;
    await db
      .deleteFrom('outcomes')
      .where('id', '>', after)
      .where('id', '<=', last.id)
      .where('refusal', 'is', null)
      .where(isOld)
      .execute();
    after = last.id;
    await setImmediate();
  }
}

export function pruneOutcomesDaily(app, services) {
  const closing = new AbortController();
  let pruning;
  let timer = setTimeout(function prune() {
    timer = setTimeout(prune, DAY).unref();
    pruning = pruneOutcomes(services, closing.signal).catch((err) =>
      app.log.error({ err }, 'Could not prune old outcomes'),
    );
  }, FIRST_AFTER_MS).unref();

  app.addHook('onClose', async () => {
    clearTimeout(timer);
    closing.abort();
    await pruning;
  });
}
