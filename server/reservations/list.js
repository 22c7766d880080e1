import { sql } from 'kysely';
import { isOffice } from '../../rules/access.js';
import { LIMITS } from '../../rules/limits.js';
import { refuseField } from '../../rules/refusal.js';
import { readerOf } from '../../rules/ride/readers.js';
import { spelledTermsOf } from '../../rules/spellings.js';
import { isFinished } from '../../rules/status.js';
import { DAY, endOfDay, MINUTE, startOfDay, toInstant } from '../../rules/time.js';
import { rideFrom, selectRides } from '../rows/rides.js';
import { indexDayOf, rideHasTerm } from '../rows/searchWords.js';
import { letOthersIn } from '../timeLimit.js';
import { possibleMatchBatches } from './searchLookup.js';

const PAGE_MARK = /^(\d{4}-[\dT:.-]{18}Z)_(\d{1,9})$/;
const ALL_TIME = { from: '0001-01-01T00:00:00.000Z', until: '9999-01-01T00:00:00.000Z' };

const pageMarkOf = ({ pickupAt, number }) => `${pickupAt}_${number}`;

function readPageMark(text) {
  const [, pickupAt, number] = PAGE_MARK.exec(text) ?? [];
  return Number.isNaN(Date.parse(pickupAt)) ? null : { pickupAt, number: Number(number) };
}

/** The pickup times left to look at, as one range, since SQLite seeks by only one of each bound. */
function periodOf({ date, from, to, order }, mark, timezone) {
  const starts = [date, from].filter(Boolean).map((day) => startOfDay(day, timezone));
  const ends = [date, to].filter(Boolean).map((day) => endOfDay(day, timezone));
  if (mark && order === 'asc') starts.push(mark.pickupAt);
  if (mark && order === 'desc') ends.push(toInstant(Date.parse(mark.pickupAt) + 1));
  return narrowed(ALL_TIME, starts, ends);
}

const narrowed = ({ from, until }, starts, ends) => ({
  from: [from, ...starts].sort().at(-1),
  until: [until, ...ends].sort().at(0),
});

// A literal, since a partial index serves only a condition that the planner can see.
const isFlagged = (column) => [column, '=', sql.lit(1)];

/** Conditions with an index of their own, which leaves few enough rides to check one by one. */
function shortlistOf(member, { driverId, open, status }) {
  const isOnlyOpen = open || status?.every((status) => !isFinished({ status }));
  return [
    !isOffice(member) && ['driverId', '=', member.id],
    driverId && ['driverId', '=', driverId],
    isOnlyOpen && isFlagged('open'),
  ].filter(Boolean);
}

/** The limit keeps a planner from merging this into the outer query and walking that one's index. */
const numbered = (db, companyId, numbers) =>
  db
    .selectFrom('reservations')
    .selectAll()
    .where('companyId', '=', companyId)
    .where('number', 'in', numbers)
    .limit(numbers.length)
    .as('reservations');

function ridesOfBatch(db, companyId, period, { numbers, day }) {
  const { from, until } =
    day === undefined
      ? period
      : narrowed(period, [toInstant(day * DAY)], [toInstant((day + 1) * DAY)]);
  return selectRides(db, numbers && numbered(db, companyId, numbers))
    .where('reservations.companyId', '=', companyId)
    .where('pickupAt', '>=', from)
    .where('pickupAt', '<', until);
}

/** The numbers of the rides that begin before an instant and are booked to end after it. */
async function numbersRunningAt(db, companyId, instant) {
  const rows = await db
    .selectFrom('reservations')
    .select('number')
    .where('companyId', '=', companyId)
    .where('endsAt', '>', instant)
    .where('endsAt', '<', toInstant(Date.parse(instant) + LIMITS.durationMin * MINUTE))
    .where('pickupAt', '<', instant)
    .execute();
  return rows.map(({ number }) => number);
}

/** A batch of the rides that run into the days asked for, with a `period` of its own; or none. */
async function runningInto(db, { id, timezone }, filters, mark) {
  const { from, until } = periodOf(filters, null, timezone);
  const numbers = from < until ? await numbersRunningAt(db, id, from) : [];
  const period = periodOf({ order: filters.order }, mark, timezone);
  return numbers.length > 0 ? [{ numbers, period }] : [];
}

async function* inTurn(...lists) {
  for (const list of lists) yield* list;
}

const isBeyond = (mark, order) => (eb) =>
  eb('pickupAt', '!=', mark.pickupAt).or('number', order === 'asc' ? '>' : '<', mark.number);

/** One page of the rides that the caller may read, in pickup order: `{rows, next}`. */
export async function listRides(db, { member, company }, filters) {
  const { q, status, order, limit, after } = filters;
  const mark = after && readPageMark(after);
  if (after && !mark) return refuseField('after', 'input.page');
  const terms = spelledTermsOf(q, company.country);
  // A query of nothing but punctuation starts no word.
  if (q && terms.length === 0) return { rows: [], next: null };

  const period = periodOf(filters, mark, company.timezone);
  const shortlist = shortlistOf(member, filters);
  const conditions = [
    ...shortlist,
    ...terms.map((term) => rideHasTerm(readerOf(member), term)),
    status && ['status', 'in', status],
    shortlist.length === 0 && String(status) === 'cancelled' && isFlagged('cancelled'),
    mark && [isBeyond(mark, order)],
  ].filter(Boolean);
  const days = { firstDay: indexDayOf(period.from), lastDay: indexDayOf(period.until) };
  const earlier = filters.overlapping ? await runningInto(db, company, filters, mark) : [];
  const within =
    q && shortlist.length === 0
      ? possibleMatchBatches(db, { companyId: company.id, terms, order, ...days })
      : [{}];
  const batches = order === 'asc' ? inTurn(earlier, within) : inTurn(within, earlier);

  const rows = [];
  for await (const batch of batches) {
    const query = conditions
      .reduce(
        (rides, condition) => rides.where(...condition),
        ridesOfBatch(db, company.id, batch.period ?? period, batch),
      )
      .orderBy('pickupAt', order)
      .orderBy('number', order)
      .limit(limit + 1 - rows.length);
    rows.push(...(await query.execute()));
    if (rows.length > limit)
      return { rows: rows.slice(0, limit), next: pageMarkOf(rideFrom(rows[limit - 1])) };
    await letOthersIn();
  }
  return { rows, next: null };
}
