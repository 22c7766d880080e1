import { isClash, obstaclesTo } from '../availability.js';
import { planOf } from '../plan.js';

/**
 * Those of the `proposals`, a map by ride id, that no longer hold, each as `[id, why]`: its ride is
 * `settled` or has `changed`, or its driver or car is `taken`. One that `isByHand` was warned about.
 */
export function outdatedAmong(proposals, rides, fleet) {
  const plan = planOf(rides, fleet);
  function whyOutdated(ride, proposal) {
    if (ride.status !== 'scheduled') return 'settled';
    if (ride.version > proposal.version) return 'changed';
    if (proposal.isByHand || !proposal.driverId) return null;
    return obstaclesTo(ride, proposal, plan).some(isClash) ? 'taken' : null;
  }
  return rides
    .filter(({ id }) => proposals.has(id))
    .map((ride) => [ride.id, whyOutdated(ride, proposals.get(ride.id))])
    .filter(([, why]) => why);
}
