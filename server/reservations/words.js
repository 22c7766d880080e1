import { rideWordsOf } from '../../rules/search.js';
import { columnSlots, prepared } from '../db/prepared.js';

const LAST_CHARACTER = '\u{10FFFF}';

const insertWord = prepared((db) =>
  db
    .insertInto('reservationWords')
    .values(columnSlots('companyId', 'word', 'number'))
    .onConflict((conflict) => conflict.doNothing()),
);

const deleteWord = prepared((db, $) =>
  db
    .deleteFrom('reservationWords')
    .where('companyId', '=', $.companyId)
    .where('word', '=', $.word)
    .where('number', '=', $.number),
);

/** Brings the search index into line with a ride's new text. */
export async function indexWords({ db, company }, before, ride) {
  const stale = new Set(before ? rideWordsOf(before, company.country) : []);
  const key = { companyId: company.id, number: ride.number };
  for (const word of rideWordsOf(ride, company.country)) {
    if (!stale.delete(word)) await insertWord(db, { ...key, word });
  }
  for (const word of stale) await deleteWord(db, { ...key, word });
}

/** A query for the numbers of the rides in which each term starts some word. */
export function numbersMatching(db, companyId, terms) {
  const [first, ...others] = terms.map((term) =>
    db
      .selectFrom('reservationWords')
      .select('number')
      .where('companyId', '=', companyId)
      .where('word', '>=', term)
      .where('word', '<', term + LAST_CHARACTER),
  );
  return others.reduce((query, other) => query.intersect(other), first);
}
