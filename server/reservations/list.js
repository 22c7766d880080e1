import { sql } from 'kysely';
import { isOffice } from '../../rules/access.js';
import { refuseField } from '../../rules/refusal.js';
import { termsOf } from '../../rules/search.js';
import { endOfDay, startOfDay } from '../../rules/time.js';
import { rideFrom, selectRides } from './rides.js';
import { numbersMatching } from './words.js';

const PAGE_MARK = /^([\dTZ:.-]{24})_(\d{1,9})$/;

const pageMarkOf = ({ pickupAt, number }) => `${pickupAt}_${number}`;

function conditionsFor(db, { member, company }, { date, from, to, status, open, driverId, q }) {
  const terms = termsOf(q, company.country);
  return [
    ['reservations.companyId', '=', company.id],
    !isOffice(member) && ['driverId', '=', member.id],
    driverId && ['driverId', '=', driverId],
    ...[date, from].map((day) => day && ['pickupAt', '>=', startOfDay(day, company.timezone)]),
    ...[date, to].map((day) => day && ['pickupAt', '<', endOfDay(day, company.timezone)]),
    status && ['status', 'in', status],
    // A literal, since a partial index serves only a condition that the planner can see.
    open && ['open', '=', sql.lit(1)],
    terms.length > 0 && ['number', 'in', numbersMatching(db, company.id, terms)],
    // A query of nothing but punctuation starts no word.
    q && terms.length === 0 && ['number', '<', 0],
  ].filter(Boolean);
}

/** One page of the rides that the caller may read, in pickup order. */
export async function listRides(db, caller, { order, limit, after, ...filters }) {
  let query = selectRides(db)
    .orderBy('pickupAt', order)
    .orderBy('number', order)
    .limit(limit + 1);
  for (const condition of conditionsFor(db, caller, filters)) query = query.where(...condition);

  if (after) {
    const [, pickupAt, number] = PAGE_MARK.exec(after) ?? [];
    if (!pickupAt) return refuseField('after', 'input.page');
    const beyond = order === 'asc' ? '>' : '<';
    query = query.where((eb) =>
      eb(eb.refTuple('pickupAt', 'number'), beyond, eb.tuple(pickupAt, Number(number))),
    );
  }

  const rows = await query.execute();
  const reservations = rows.slice(0, limit).map(rideFrom);
  return { reservations, next: rows.length > limit ? pageMarkOf(reservations.at(-1)) : null };
}
