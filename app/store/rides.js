// Plain reducers rather than Immer's drafts, which would walk a whole day's rides at every tap.
import { createAction } from '@reduxjs/toolkit';
import { isFinished } from '../../rules/status.js';
import LayeredMap from './LayeredMap.js';

/** The one way in, for `{reservations, removed}` from a list, a reply, a poll or the socket. */
export const ridesReceived = createAction('rides/received');

/** The lists are loading again. With `newLog`, no `seq` held so far can be compared with new ones. */
export const ridesDoubted = createAction('rides/doubted');

/** The lists have loaded: rides that nothing confirmed go. The payload is `{memberId, since}`. */
export const doubtedRidesDropped = createAction('rides/doubtedDropped');

export const lossDismissed = createAction('rides/lossDismissed');

/** The `{id, number}` of each loss that was still undismissed when the app last ran. */
export const lossesRestored = createAction('rides/lossesRestored');

const initialState = {
  byId: new LayeredMap(),
  // The `seq` of each removal, so that a slower copy can't bring the ride back.
  removedAt: new Map(),
  // Each ride that awaits confirming, with the lowest `seq` that may replace it.
  doubted: new Map(),
  // The numbers of unfinished trips taken from this driver, until dismissed.
  lost: new Map(),
};

const copyOf = (map) => (map instanceof LayeredMap ? map.copy() : new Map(map));

/** Edits the state's maps, copying each only if it changes. */
function editing(state) {
  const next = { ...state };
  const own = (name) =>
    next[name] === state[name] ? (next[name] = copyOf(state[name])) : next[name];
  return {
    next,
    set: (name, id, value) => own(name).set(id, value),
    remove: (name, id) => next[name].has(id) && own(name).delete(id),
  };
}

function receive(state, { reservations = [], removed = [] }) {
  const { next, set, remove } = editing(state);
  const heldSeq = (id) =>
    next.doubted.get(id) ?? next.byId.get(id)?.seq ?? next.removedAt.get(id) ?? 0;

  for (const ride of reservations) {
    const { id, seq, driverName } = ride;
    // A driver's new name doesn't raise the `seq` of their rides.
    const isRenamed =
      seq === heldSeq(id) && next.byId.has(id) && driverName !== next.byId.get(id).driverName;
    if (seq > heldSeq(id) || isRenamed) {
      set('byId', id, ride);
      remove('lost', id);
    }
    remove('doubted', id);
  }

  for (const { id, seq } of removed) {
    if (seq <= heldSeq(id)) continue;
    const held = next.byId.get(id);
    if (held && !isFinished(held)) set('lost', id, held.number);
    set('removedAt', id, seq);
    remove('byId', id);
    remove('doubted', id);
  }
  return next;
}

function doubt(state, { newLog }) {
  const floorOf = ({ id, seq }) => (newLog ? 0 : (state.doubted.get(id) ?? seq));
  const doubted = new Map(Array.from(state.byId.values(), (ride) => [ride.id, floorOf(ride)]));
  return { ...state, doubted, removedAt: newLog ? new Map() : state.removedAt };
}

function dropDoubted(state, { memberId, since }) {
  const { next, set, remove } = editing(state);
  for (const id of state.doubted.keys()) {
    const ride = state.byId.get(id);
    if (ride.driverId === memberId && ride.pickupAt >= since && !isFinished(ride))
      set('lost', id, ride.number);
    remove('byId', id);
    remove('doubted', id);
  }
  return next;
}

function dismissLoss(state, id) {
  const { next, remove } = editing(state);
  remove('lost', id);
  return next;
}

function restoreLosses(state, losses) {
  const { next, set } = editing(state);
  for (const { id, number } of losses) {
    set('lost', id, number);
    set('removedAt', id, 0);
  }
  return next;
}

const REDUCERS = {
  [ridesReceived.type]: receive,
  [ridesDoubted.type]: doubt,
  [doubtedRidesDropped.type]: dropDoubted,
  [lossDismissed.type]: dismissLoss,
  [lossesRestored.type]: restoreLosses,
};

export const ridesSlice = {
  reducerPath: 'rides',
  reducer: (state = initialState, { type, payload }) => REDUCERS[type]?.(state, payload) ?? state,
};

/** The server's copies by id. Screens want `selectRides`, which has the waiting taps too. */
export const selectServerRides = (state) => state.rides.byId;

export const selectLostTrips = (state) => state.rides.lost;

export const selectIsRemoved = ({ rides }, id) => rides.removedAt.has(id) && !rides.byId.has(id);
