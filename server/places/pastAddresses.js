// A company's past addresses are read from its rides, so a corrected one is never suggested again.
import { addressesOf, hasPosition } from '../../rules/places.js';
import { addressWordsOf, wordsOf } from '../../rules/search.js';
import { matchesSpelledTerms } from '../../rules/spellings.js';
import { listRides } from '../reservations/list.js';
import { rideFrom } from '../rows/rides.js';

const RIDES_TO_SEARCH = 200;
const RIDES_FOR_AREA = 20;

/** The addresses of the latest rides that a search finds. */
async function latestAddresses(db, caller, q, limit) {
  const { rows } = await listRides(db, caller, { q, order: 'desc', limit });
  return rows.map(rideFrom).flatMap(addressesOf);
}

/** Addresses that differ only in case, accents or punctuation have the same key. */
export const keyOf = ({ text }) => wordsOf(text).join(' ');

/** The company's addresses that match, the most used first. */
export async function findPastAddresses(db, caller, q, terms) {
  const uses = new Map();
  for (const address of await latestAddresses(db, caller, q, RIDES_TO_SEARCH)) {
    const key = keyOf(address);
    if (matchesSpelledTerms(addressWordsOf(address), terms))
      uses.set(key, [...(uses.get(key) ?? []), address]);
  }
  return [...uses.values()]
    .sort((a, b) => b.length - a.length)
    .map((spellings) => spellings.find(hasPosition) ?? spellings[0]);
}

/** A position in the area where the company drives, or undefined if none is known yet. */
export async function findHomeArea(db, caller) {
  const known = (await latestAddresses(db, caller, '', RIDES_FOR_AREA)).filter(hasPosition);
  // The middle one, so that one trip out of town doesn't move it.
  return known.sort((a, b) => a.lng - b.lng)[Math.floor(known.length / 2)];
}
