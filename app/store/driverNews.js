import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { awaitsDriver, isCalledOff } from '../../rules/ride/seen.js';
import { byPickup } from '../../rules/trips.js';
import { canDrive } from '../../rules/access.js';
import { selectWaiting } from './queue.js';
import { selectLostTrips } from './rides.js';
import { selectMember } from './session.js';
import { selectRides } from './shownRides.js';

const LAST_ONLY = { memoize: lruMemoize };
const NONE = [];

/** The member's own trips, in pickup order. */
export const selectOwnTrips = createSelector(
  [selectRides, selectMember],
  (rides, member) =>
    member && canDrive(member)
      ? [...rides.values()].filter(({ driverId }) => driverId === member.id).sort(byPickup)
      : NONE,
  LAST_ONLY,
);

/** Trips that were cancelled, or taken away (`isLost`), and wait for "Got it". */
export const selectCalledOffTrips = createSelector(
  [selectOwnTrips, selectLostTrips, selectWaiting],
  (trips, lost, waiting) => {
    const answered = new Set(waiting.filter((item) => item.lost).map((item) => item.reservationId));
    const losses = [...lost.values()].filter(({ id }) => !answered.has(id));
    return [
      ...trips.filter(isCalledOff),
      ...losses.map((trip) => ({ ...trip, isLost: true })),
    ].sort(byPickup);
  },
  LAST_ONLY,
);

export const selectNewsCount = (state) =>
  selectOwnTrips(state).filter(awaitsDriver).length + selectCalledOffTrips(state).length;
