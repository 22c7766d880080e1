import { createSlice } from '@reduxjs/toolkit';

/** What belongs to the device rather than to a member. A null language follows the device's. */
export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: { language: null, notifications: true, serverUrl: '' },
  reducers: {
    preferencesChanged: (preferences, { payload }) => ({ ...preferences, ...payload }),
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
export const selectPreferences = preferencesSlice.selectSlice;
