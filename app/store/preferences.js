import { createSlice } from '@reduxjs/toolkit';
import { selectMember } from './session.js';

/**
 * What outlives a sign-in. A null language follows the device's, and `mutedBy` has the ids of the
 * members who turned their alerts off here.
 */
export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: { language: null, mutedBy: [], serverUrl: '' },
  reducers: {
    preferencesChanged: (preferences, { payload }) => ({ ...preferences, ...payload }),
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
export const selectPreferences = preferencesSlice.selectSlice;

export const selectWantsAlerts = (state) =>
  !selectPreferences(state).mutedBy.includes(selectMember(state)?.id);
