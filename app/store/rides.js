// Plain reducers rather than Immer's drafts, which would walk a whole day's rides at every tap.
import { createAction } from '@reduxjs/toolkit';
import { isOffice } from '../../rules/access.js';
import { fillBlanks } from '../../rules/ride/fields.js';
import LayeredMap from './LayeredMap.js';
import { accountReceived } from './session.js';

/**
 * The one way in, for `{reservations, removed, lostTrips}` from a list, a reply, a poll or the socket.
 * `lostTrips` says which of those rides the member has lost, if that is known.
 */
export const ridesReceived = createAction('rides/received');

/** The lists are loading again. With `newLog`, no `seq` held so far can be compared with new ones. */
export const ridesDoubted = createAction('rides/doubted');

/** The lists have loaded: rides that nothing confirmed go. */
export const doubtedRidesDropped = createAction('rides/doubtedDropped');

/** The lost trips that still waited for "Got it" when the app last ran. */
export const lossesRestored = createAction('rides/lossesRestored');

const initialState = {
  byId: new LayeredMap(),
  // The `seq` of each removal, so that a slower copy can't bring the ride back.
  removedAt: new Map(),
  // Each ride that awaits confirming, with the lowest `seq` that may replace it.
  doubted: new Map(),
  // Trips taken from this member, until the server has their "Got it".
  lost: new Map(),
  doubtedLosses: new Map(),
  forOffice: false,
};

// A driver who has just moved to the office holds copies without the fields that its screens read.
const completed = (ride) => ('officeNotes' in ride ? ride : fillBlanks({ ...ride }));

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

function receive(state, { reservations = [], removed = [], lostTrips }) {
  const { next, set, remove } = editing(state);
  const heldSeq = (id) =>
    next.doubted.get(id) ?? next.byId.get(id)?.seq ?? next.removedAt.get(id) ?? 0;

  if (lostTrips && lostTrips.length + state.lost.size > 0) {
    const copies = [...reservations, ...removed].filter(({ id, seq }) => seq >= heldSeq(id));
    const current = new Set(copies.map(({ id }) => id));
    for (const id of current) {
      remove('lost', id);
      remove('doubtedLosses', id);
    }
    for (const trip of lostTrips.filter(({ id }) => current.has(id))) {
      const { passengerName } = state.byId.get(trip.id) ?? state.lost.get(trip.id) ?? {};
      set('lost', trip.id, { passengerName, ...trip });
    }
  }

  for (const ride of reservations) {
    const { id, seq, driverName } = ride;
    // A driver's new name doesn't raise the `seq` of their rides.
    const isRenamed =
      seq === heldSeq(id) && next.byId.has(id) && driverName !== next.byId.get(id).driverName;
    if (seq > heldSeq(id) || isRenamed) set('byId', id, state.forOffice ? completed(ride) : ride);
    remove('doubted', id);
  }

  for (const { id, seq } of removed) {
    if (seq <= heldSeq(id)) continue;
    set('removedAt', id, seq);
    remove('byId', id);
    remove('doubted', id);
  }
  return next;
}

function doubt(state, { newLog }) {
  const floorOf = ({ id, seq }) => (newLog ? 0 : (state.doubted.get(id) ?? seq));
  const doubted = new Map(Array.from(state.byId.values(), (ride) => [ride.id, floorOf(ride)]));
  return {
    ...state,
    doubted,
    doubtedLosses: state.lost,
    removedAt: newLog ? new Map() : state.removedAt,
  };
}

function dropDoubted(state) {
  const { next, remove } = editing(state);
  for (const id of state.doubted.keys()) {
    remove('byId', id);
    remove('doubted', id);
  }
  for (const id of state.doubtedLosses.keys()) {
    remove('lost', id);
    remove('doubtedLosses', id);
  }
  return next;
}

const restoreLosses = (state, trips) => ({
  ...state,
  lost: new Map(trips.map((trip) => [trip.id, trip])),
});

function followRole(state, { member }) {
  const forOffice = isOffice(member);
  if (forOffice === state.forOffice) return state;
  const { next, set } = editing(state);
  for (const ride of forOffice ? state.byId.values() : []) set('byId', ride.id, completed(ride));
  return { ...next, forOffice };
}

const REDUCERS = {
  [accountReceived.type]: followRole,
  [ridesReceived.type]: receive,
  [ridesDoubted.type]: doubt,
  [doubtedRidesDropped.type]: dropDoubted,
  [lossesRestored.type]: restoreLosses,
};

export const ridesSlice = {
  reducerPath: 'rides',
  reducer: (state = initialState, { type, payload }) => REDUCERS[type]?.(state, payload) ?? state,
};

/** The server's copies by id. Screens want `selectRides`, which has the waiting taps too. */
export const selectServerRides = (state) => state.rides.byId;

export const selectLostTrips = (state) => state.rides.lost;

/** Those that this server has vouched for since the lists last began to load. */
export const selectConfirmedRides = ({ rides }) =>
  [...rides.byId.values()].filter(({ id }) => !rides.doubted.has(id));

export const selectIsRemoved = ({ rides }, id) =>
  (rides.removedAt.has(id) || rides.lost.has(id)) && !rides.byId.has(id);
