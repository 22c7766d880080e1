// Searching the rides that a device holds, by the same words and spellings as the server.
import { rideWordsOf } from './ride/readers.js';
import { matchesSpelledTerms, spelledTermsOf } from './spellings.js';
import { byPickup } from './trips.js';

// Reading a ride's phone numbers is slow enough that a whole day at once would freeze the screen.
const NEW_RIDES_PER_TURN = 100;

const knownWords = new WeakMap();

/** Returns `match(rides)`, which gives the `matches` so far. Call it again until it `isDone`. */
export function createRideMatcher(query, country) {
  const terms = spelledTermsOf(query, country);
  const verdicts = new WeakMap();

  function isMatch(ride) {
    if (!verdicts.has(ride))
      verdicts.set(ride, terms.length > 0 && matchesSpelledTerms(knownWords.get(ride), terms));
    return verdicts.get(ride);
  }

  return function match(rides) {
    const unread = rides.filter((ride) => !knownWords.has(ride));
    for (const ride of unread.slice(0, NEW_RIDES_PER_TURN))
      knownWords.set(ride, rideWordsOf(ride, country));
    return {
      matches: rides.filter((ride) => knownWords.has(ride) && isMatch(ride)),
      isDone: unread.length <= NEW_RIDES_PER_TURN,
    };
  };
}

/** A caller nearly always asks about their next ride, so those to come are first, then the latest. */
export const inSearchOrder = (startOfToday) => (a, b) =>
  a.pickupAt >= startOfToday && b.pickupAt >= startOfToday ? byPickup(a, b) : byPickup(b, a);
