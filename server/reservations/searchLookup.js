// Reads the search index to find where matching rides can be. The rides' own rows have the last word.
import { dequal } from 'dequal/lite';
import { sql } from 'kysely';
import { prepared, preparedForList } from '../db/prepared.js';
import { letOthersIn } from '../timeLimit.js';

const LAST_CHARACTER = '\u{10FFFF}';
const MOST_DAYS_AT_ONCE = 64;
// Reading one ride takes about as long as reading this many rows of the index.
const INDEX_ROWS_PER_RIDE = 25;
const RIDES_PER_BATCH = 200;
// A day with more possible matches than this fills a page sooner when it is read in pickup order.
const CROWDED_DAY = 1000;

const nearestDay = (comparison, order) =>
  prepared((db, $) =>
    db
      .selectFrom('reservationWords')
      .select('day')
      .where('companyId', '=', $.companyId)
      .where('day', comparison, $.day)
      .orderBy('day', order)
      .limit(sql.lit(1)),
  );

const DIRECTIONS = {
  asc: { step: 1, selectNearestDay: nearestDay('>=', 'asc') },
  desc: { step: -1, selectNearestDay: nearestDay('<=', 'desc') },
};

// One text for each day, because a row for each number costs ten times as much to hand over.
const selectNumbers = preparedForList((db, $, days) =>
  db
    .selectFrom('reservationWords')
    .select(['day', sql`string_agg(cast(number as text), ',')`.as('numbers')])
    .where('companyId', '=', $.companyId)
    .where('day', 'in', days)
    .where('word', '>=', $.first)
    .where('word', '<', $.last)
    .groupBy('day'),
);

/** Ever longer runs of days in the order asked for, leaping over stretches that have no rides. */
async function* runsOfDays(db, { companyId, order, firstDay, lastDay }) {
  const { step, selectNearestDay } = DIRECTIONS[order];
  const isWanted = (day) => day >= firstDay && day <= lastDay;
  let day = order === 'asc' ? firstDay : lastDay;
  for (let length = 1; ; length = Math.min(length * 2, MOST_DAYS_AT_ONCE)) {
    const [nearest] = await selectNearestDay(db, { companyId, day });
    if (!nearest || !isWanted(nearest.day)) return;
    yield Array.from({ length }, (_, index) => nearest.day + index * step).filter(isWanted);
    day = nearest.day + length * step;
  }
}

/** The stretch of the index that holds a spelling's first word. A space sorts before any letter. */
const rangeOf = ([{ text, isWhole }]) => ({
  first: text,
  last: text + (isWhole ? ' ' : LAST_CHARACTER),
});

/** Several spellings may begin with the same word. */
const rangesOf = (spellings) =>
  spellings
    .map(rangeOf)
    .filter((range, index, all) => all.findIndex((it) => dequal(it, range)) === index);

/** For each day, the numbers of the rides with a word in any of the ranges. */
async function numbersIn(db, companyId, days, ranges) {
  const numbersByDay = new Map();
  for (const range of ranges) {
    for (const { day, numbers } of await selectNumbers(db, { companyId, ...range }, days))
      numbersByDay.set(day, JSON.parse(`[${numbers}]`).concat(numbersByDay.get(day) ?? []));
  }
  return numbersByDay;
}

/**
 * The numbers of the rides that may have every term, by day. Terms are read rarest first, going by
 * `rowsPerDay` as the last run left it, until it is quicker to read the rides that remain.
 */
async function possibleMatchesOn(db, companyId, days, terms) {
  let numbersByDay;
  let count = Infinity;
  for (const term of terms.toSorted((a, b) => a.rowsPerDay - b.rowsPerDay)) {
    const daysLeft = numbersByDay ? [...numbersByDay.keys()] : days;
    if (count * INDEX_ROWS_PER_RIDE <= term.rowsPerDay * daysLeft.length) break;

    await letOthersIn();
    const remaining = new Map();
    count = term.rowsPerDay = 0;
    for (const [day, found] of await numbersIn(db, companyId, daysLeft, term.ranges)) {
      const earlier = numbersByDay?.get(day);
      const shared = new Set(earlier ? found.filter((number) => earlier.has(number)) : found);
      if (shared.size > 0) remaining.set(day, shared);
      term.rowsPerDay += found.length / daysLeft.length;
      count += shared.size;
    }
    numbersByDay = remaining;
  }
  return numbersByDay;
}

/**
 * Yields batches that between them hold every match of a search, each `{numbers}` or a whole
 * `{day}`. No ride of a batch comes, in the order asked for, before one of an earlier batch.
 */
export async function* possibleMatchBatches(db, search) {
  const terms = search.terms
    .map((spellings) => ({ ranges: rangesOf(spellings), rowsPerDay: 0 }))
    .sort((a, b) => b.ranges[0].first.length - a.ranges[0].first.length);

  for await (const days of runsOfDays(db, search)) {
    const numbersByDay = await possibleMatchesOn(db, search.companyId, days, terms);
    const numbers = [];
    for (const day of days.filter((day) => numbersByDay.has(day))) {
      const isCrowded = numbersByDay.get(day).size > CROWDED_DAY;
      if (numbers.length >= (isCrowded ? 1 : RIDES_PER_BATCH)) yield { numbers: numbers.splice(0) };
      if (isCrowded) yield { day };
      else numbers.push(...numbersByDay.get(day));
    }
    if (numbers.length > 0) yield { numbers };
  }
}
