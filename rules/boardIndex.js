import { flagsOf, uninformedOf } from './attention.js';
import { doubleBookings, spanOf } from './overlap.js';

const inPickupOrder = (a, b) => a.start - b.start || a.number - b.number;

const differing = (rides, others) => rides.filter((ride, index) => ride !== others[index]);

function entryOf(ride) {
  const { number, driverId, status } = ride;
  return { ride, number, driverId, status, ...spanOf(ride), needsAttention: null };
}

/**
 * Returns `indexRides(rides, facts)`, which gives those two with an entry for each ride, in pickup order,
 * and the double bookings (`clashes`). `facts` are those of `flagsOf`, with the company's timezone.
 * Few of a fleet's rides change between two calls, so only their drivers' are worked out again.
 */
export function createBoardIndex() {
  let last = { rides: [], entries: [], clashes: new Map() };

  return function indexRides(rides, facts) {
    const gone = new Set(differing(last.rides, rides));
    const redone = differing(rides, last.rides);
    const drivers = new Set([...gone, ...redone].map(({ driverId }) => driverId));

    const entries = [];
    const clashes = new Map(last.clashes);
    for (const entry of last.entries) {
      if (drivers.has(entry.driverId)) {
        clashes.delete(entry.ride.id);
        if (!gone.has(entry.ride)) redone.push(entry.ride);
      } else entries.push(facts === last.facts ? entry : { ...entry, needsAttention: null });
    }

    for (const [id, other] of doubleBookings(redone)) clashes.set(id, other);
    for (const ride of redone) entries.push(entryOf(ride));
    for (const entry of entries) {
      if (entry.needsAttention !== null) continue;
      entry.needsAttention = flagsOf(entry.ride, facts, clashes.has(entry.ride.id)).length > 0;
      entry.isNotSeen = uninformedOf(entry.ride, facts.now).length > 0;
    }

    last = { rides, facts, clashes, entries: entries.sort(inPickupOrder) };
    return last;
  };
}
