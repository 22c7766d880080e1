import { createSlice } from '@reduxjs/toolkit';

/** What people who have signed out left unsent on this device. */
export const strandedSlice = createSlice({
  name: 'stranded',
  initialState: [],
  reducers: { strandedChanged: (_, { payload }) => payload },
});

export const { strandedChanged } = strandedSlice.actions;
export const selectStranded = strandedSlice.selectSlice;
