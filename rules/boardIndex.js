import { dequal } from 'dequal/lite';
import { flagsOf, nextReviewOf, uninformedOf } from './attention.js';
import { clashesOf } from './availability.js';
import { planOf, sharesWith } from './plan.js';
import { spanOf } from './span.js';

const inPickupOrder = (a, b) => a.start - b.start || a.number - b.number;

const differing = (rides, others) => rides.filter((ride, index) => ride !== others[index]);

/** All that a row says of a clash. */
const briefOf = ({ reason, ride, car }) => ({ reason, car, ride: ride && { number: ride.number } });

/** Every parsed ride has its own copy of its driver's id, and a pass over them all is slow to read. */
function sharedCopy(id, ids) {
  if (!ids.has(id)) ids.set(id, id);
  return ids.get(id);
}

function entryOf(ride, ids) {
  const { number, driverId, usedCarId, status } = ride;
  const { start, end } = spanOf(ride);
  return {
    ride,
    number,
    driverId: sharedCopy(driverId, ids),
    usedCarId: sharedCopy(usedCarId, ids),
    status,
    start,
    end,
    needsAttention: false,
    isNotSeen: false,
    reviewAt: -Infinity,
  };
}

const reviewed = (entry, facts, clashes) => ({
  ...entry,
  needsAttention: flagsOf(entry.ride, facts, clashes.has(entry.ride.id)).length > 0,
  isNotSeen: uninformedOf(entry.ride, facts.now).length > 0,
  reviewAt: nextReviewOf(entry.ride, facts),
});

/** Brings `clashes` up to date for the `affected` entries. Returns those that gain or lose them all. */
function findClashes(affected, entries, fleet, clashes) {
  const around = entries.filter(sharesWith(affected)).map(({ ride }) => ride);
  const plan = planOf(around, fleet);
  const turned = new Set();
  for (const entry of affected) {
    const { id } = entry.ride;
    const found = clashesOf(entry.ride, plan).map(briefOf);
    if (found.length > 0 !== clashes.has(id)) turned.add(entry);
    if (found.length === 0) clashes.delete(id);
    // The same list as before leaves its row alone.
    else if (!dequal(found, clashes.get(id))) clashes.set(id, found);
  }
  return turned;
}

const isOnlyLater = (facts, earlier) =>
  facts.now >= earlier?.now &&
  Object.keys(facts).every((name) => name === 'now' || facts[name] === earlier[name]);

/**
 * Returns `indexRides(rides, facts)`, which gives those two with an entry for each ride, in pickup order,
 * and the `clashes` of each that has any, by id. `facts` are those of `flagsOf`, with the `timezone` and
 * `fleet`. Few rides change between two calls, so only those of their drivers and cars are worked out again.
 */
export function createBoardIndex() {
  const ids = new Map();
  let last = { rides: [], entries: [], clashes: new Map() };

  return function indexRides(rides, facts) {
    const gone = new Set(differing(last.rides, rides));
    const added = differing(rides, last.rides).map((ride) => entryOf(ride, ids));
    const kept = last.entries.filter(({ ride }) => !gone.has(ride));
    const affected =
      facts.fleet === last.facts?.fleet ? kept.filter(sharesWith([...gone, ...added])) : kept;
    const sorted = kept.concat(added).sort(inPickupOrder);

    const clashes = new Map(last.clashes);
    const addedIds = new Set(added.map(({ ride }) => ride.id));
    for (const { id } of gone) if (!addedIds.has(id)) clashes.delete(id);
    const turned = findClashes(affected.concat(added), sorted, facts.fleet, clashes);

    const dueBy = isOnlyLater(facts, last.facts) ? facts.now : Infinity;
    const entries = sorted.map((entry) =>
      entry.reviewAt <= dueBy || turned.has(entry) ? reviewed(entry, facts, clashes) : entry,
    );

    last = { rides, facts, clashes, entries };
    return last;
  };
}
