import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { alertsSlice } from './alerts.js';
import { api } from './api.js';
import { connectionSlice } from './connection.js';
import { listsSlice } from './lists.js';
import { preferencesSlice } from './preferences.js';
import { queueSlice } from './queue.js';
import { ridesSlice } from './rides.js';
import { savedListsSlice } from './savedLists.js';
import { sessionSlice, signedOut } from './session.js';
import { strandedSlice } from './stranded.js';

const slices = combineSlices(
  sessionSlice,
  preferencesSlice,
  connectionSlice,
  ridesSlice,
  listsSlice,
  savedListsSlice,
  queueSlice,
  strandedSlice,
  alertsSlice,
  api,
);

// Nothing of a member outlives their sign-in, whichever slice holds it.
const reducer = (state, action) =>
  slices(signedOut.match(action) ? { preferences: state.preferences } : state, action);

/** `extra.request` is how RTK Query's endpoints reach the server. */
export const createStore = (extra) =>
  configureStore({
    reducer,
    // The two development checks walk the whole state, which can be 5,000 rides, at every action.
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: extra },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware),
    enhancers: (defaults) => defaults({ autoBatch: { type: 'tick' } }),
  });
