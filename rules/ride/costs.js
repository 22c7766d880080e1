// What a driver paid on a ride. A cost is no field of the booking, so it makes no edit stale.
import { dequal } from 'dequal/lite';
import { isDriverOf, isOffice } from '../access.js';
import { LIMITS } from '../limits.js';
import { refuse } from '../refusal.js';
import { isFinished } from '../status.js';
import { DAY } from '../time.js';
import { refuseDriver } from './taps.js';

export const COST_KINDS = ['toll', 'parking', 'other'];

/** A driver hands in costs until a day after the ride has ended. */
export const takesCosts = (ride, now) =>
  !isFinished(ride) || now - Date.parse(ride.statusTimes[ride.status]) <= DAY;

function obstacleToCost(member, ride, at) {
  if (isOffice(member)) return null;
  if (!isDriverOf(member, ride)) return 'not_yours';
  return takesCosts(ride, Date.parse(at)) ? null : 'costs_closed';
}

export function addCost(ride, { id, at, kind, amount, currency, note }, { by }) {
  const cost = { id, kind, amount, currency, note, at, byMemberId: by.id };
  const obstacle = obstacleToCost(by, ride, at);
  if (obstacle) return refuseDriver(ride, obstacle, { id, at, cost });
  // A phone can hear of its cost from the feed while that still waits in its queue.
  if (ride.costs.some((held) => held.id === id)) return { ride };
  if (ride.costs.length >= LIMITS.costs) {
    return refuse('invalid', 'costs.tooMany', { limit: LIMITS.costs });
  }
  return {
    ride: { ...ride, costs: [...ride.costs, cost] },
    entry: { kind: 'cost_added', id, at, cost },
  };
}

export function correctCost(ride, { costId, ...changes }) {
  const was = ride.costs.find(({ id }) => id === costId);
  if (!was) return refuse('not_found', 'costs.gone');
  const cost = { ...was, ...changes };
  if (dequal(cost, was)) return { ride };
  return {
    ride: { ...ride, costs: ride.costs.map((held) => (held === was ? cost : held)) },
    entry: { kind: 'cost_corrected', cost, was },
  };
}

export function removeCost(ride, { costId }) {
  const cost = ride.costs.find(({ id }) => id === costId);
  if (!cost) return { ride };
  return {
    ride: { ...ride, costs: ride.costs.filter((held) => held !== cost) },
    entry: { kind: 'cost_removed', cost },
  };
}
