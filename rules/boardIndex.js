import { dequal } from 'dequal/lite';
import { flagsOf, nextReviewOf, uninformedOf } from './attention.js';
import { clashesOf } from './availability.js';
import { planOf, sharesWith } from './plan.js';
import { spanOf } from './span.js';

const inPickupOrder = (a, b) => a.start - b.start || a.number - b.number;

const differing = (rides, others) => rides.filter((ride, index) => ride !== others[index]);

/** All that a row says of a clash. */
const briefOf = ({ reason, ride, car }) => ({ reason, car, ride: ride && { number: ride.number } });

function entryOf(ride) {
  const { number, driverId, usedCarId, status } = ride;
  const { start, end } = spanOf(ride);
  return {
    ride,
    number,
    driverId,
    usedCarId,
    status,
    start,
    end,
    needsAttention: null,
    isNotSeen: null,
    reviewAt: null,
  };
}

/**
 * Returns `indexRides(rides, facts)`, which gives those two with an entry for each ride, in pickup order,
 * and the `clashes` of each that has any, by id. `facts` are those of `flagsOf`, with the `timezone` and
 * `fleet`. Few rides change between two calls, so only those of their drivers and cars are worked out again.
 */
export function createBoardIndex() {
  let last = { rides: [], entries: [], clashes: new Map() };

  return function indexRides(rides, facts) {
    const gone = new Set(differing(last.rides, rides));
    const redone = differing(rides, last.rides);
    const isAffected =
      facts.fleet === last.facts?.fleet ? sharesWith([...gone, ...redone]) : () => true;

    const isOnlyLater =
      facts.now >= last.facts?.now &&
      Object.keys(facts).every((name) => name === 'now' || facts[name] === last.facts[name]);

    const entries = [];
    const clashes = new Map(last.clashes);
    for (const entry of last.entries) {
      if (isAffected(entry) || gone.has(entry.ride)) {
        clashes.delete(entry.ride.id);
        if (!gone.has(entry.ride)) redone.push(entry.ride);
      } else
        entries.push(
          isOnlyLater && facts.now < entry.reviewAt ? entry : { ...entry, needsAttention: null },
        );
    }

    for (const ride of redone) entries.push(entryOf(ride));
    const around = entries.sort(inPickupOrder).filter(sharesWith(redone));
    const plan = planOf(
      around.map(({ ride }) => ride),
      facts.fleet,
    );
    for (const ride of redone) {
      const [found, earlier] = [clashesOf(ride, plan).map(briefOf), last.clashes.get(ride.id)];
      // The same list as before leaves its row alone.
      if (found.length > 0) clashes.set(ride.id, dequal(found, earlier) ? earlier : found);
    }
    for (const entry of entries) {
      if (entry.needsAttention !== null) continue;
      entry.needsAttention = flagsOf(entry.ride, facts, clashes.has(entry.ride.id)).length > 0;
      entry.isNotSeen = uninformedOf(entry.ride, facts.now).length > 0;
      entry.reviewAt = nextReviewOf(entry.ride, facts);
    }

    last = { rides, facts, clashes, entries };
    return last;
  };
}
