// The search index: a row for each word of each ride, filed under the day of its pickup. That keeps
// a booking's rows close together, and lets a search stop at the day on which its page is full.
import { sql } from 'kysely';
import { DRIVER, OFFICE } from '../../rules/ride/fields.js';
import { officeOnlyWordsOf, rideWordsOf } from '../../rules/ride/readers.js';
import { DAY } from '../../rules/time.js';
import { batchedRows } from '../db/batches.js';
import { prepared, preparedForList, preparedForRows } from '../db/prepared.js';

/** Days since 1970 in UTC, so that the index outlives a change of the company's zone. */
export const indexDayOf = (instant) => Math.floor(Date.parse(instant) / DAY);

// In a `words` column a space comes before each word, but this before those of the office's own fields.
const OFFICE_ONLY = '\t';

/** The condition that one of a row's words starts with a term, which is only letters and digits. */
export const hasTerm = (term) => ['words', 'like', `% ${term}%`];

/** The same for a ride and a term's spellings, among the words that the reader may know. */
export function rideHasTerm(reader, spellings) {
  // A space then ends every word, and starts only those that this reader can find.
  const mark = reader === OFFICE ? ' ' : ` ${OFFICE_ONLY}`;
  const words = sql`(replace(words, ${OFFICE_ONLY}, ${mark}) || ' ')`;
  const has = ({ text, isWhole }) => sql`${words} like ${`% ${text}${isWhole ? ' ' : ''}%`}`;
  return [(eb) => eb.or(spellings.map((spelling) => eb.and(spelling.map(has))))];
}

const WORDS_PER_STATEMENT = 100;

const insertWords = preparedForRows((db, rows) => db.insertInto('reservationWords').values(rows));

/** Each holds one ride's new `words`. */
const wordRows = batchedRows({
  table: 'reservationWords',
  keyOf: (row) => row,
  async store(db, rides) {
    const rows = [];
    for (const { companyId, day, number, words } of rides)
      for (const word of words) rows.push({ companyId, day, word, number });
    while (rows.length > 0) await insertWords(db, rows.splice(0, WORDS_PER_STATEMENT));
  },
});

const deleteWords = preparedForList((db, $, words) =>
  db
    .deleteFrom('reservationWords')
    .where('companyId', '=', $.companyId)
    .where('day', '=', $.day)
    .where('word', 'in', words)
    .where('number', '=', $.number),
);

const selectWords = prepared((db, $) =>
  db
    .selectFrom('reservations')
    .select('words')
    .where('companyId', '=', $.companyId)
    .where('id', '=', $.id),
);

const placeOf = ({ companyId, pickupAt, number }) => ({
  companyId,
  day: indexDayOf(pickupAt),
  number,
});

/** Takes out the rows that an edit makes wrong, and returns the words that stay where they are. */
async function dropStale(db, before, ride, words) {
  // As stored, not worked out again: a phone's words depend on the company's country at the time.
  const [row] = await selectWords(db, before);
  const stored = row.words.trim().split(/\s/);
  const staysOnItsDay = indexDayOf(before.pickupAt) === indexDayOf(ride.pickupAt);
  const wanted = new Set(staysOnItsDay ? words : []);
  await deleteWords(
    db,
    placeOf(before),
    stored.filter((word) => !wanted.has(word)),
  );
  return stored.filter((word) => wanted.has(word));
}

/** Brings the index into line with a ride's new text. Returns what goes in its `words` column. */
export async function indexWords({ db, company }, before, ride) {
  const forDriver = new Set(rideWordsOf(ride, company.country, DRIVER));
  const words = [...new Set([...forDriver, ...officeOnlyWordsOf(ride, company.country)])];
  const kept = new Set(before && (await dropStale(db, before, ride, words)));
  wordRows.put(db, { words: words.filter((word) => !kept.has(word)), ...placeOf(ride) });
  return words.map((word) => (forDriver.has(word) ? ' ' : OFFICE_ONLY) + word).join('');
}
