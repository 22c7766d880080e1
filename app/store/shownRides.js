import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { QUEUED_KINDS } from '../../rules/ride/queued.js';
import { selectWaiting } from './queue.js';
import { selectServerRides } from './rides.js';

function withItem(ride, item) {
  const { rule, bodyOf } = QUEUED_KINDS[item.type];
  const result = rule(ride, bodyOf(item), { by: { id: item.memberId }, now: item.at });
  // `version` stays the server's, since "seen" sends it back.
  return {
    ...(result.ride ?? ride),
    version: ride.version,
    isUnsent: ride.isUnsent || item.type !== 'seen',
  };
}

/** Rides by id as screens show them: the server's, with what waits in the queue laid over. */
export const selectRides = createSelector(
  [selectServerRides, selectWaiting],
  (serverRides, waiting) => {
    if (waiting.length === 0) return serverRides;
    const rides = serverRides.copy();
    for (const item of waiting) {
      const ride = rides.get(item.reservationId);
      if (ride) rides.set(ride.id, withItem(ride, item));
    }
    return rides;
  },
  { memoize: lruMemoize, devModeChecks: { identityFunctionCheck: 'never' } },
);

export const selectRide = (state, id) => selectRides(state).get(id);
