import { createSlice } from '@reduxjs/toolkit';

/** A mirror of the stored queue: what waits to be sent, and what the server refused. */
export const queueSlice = createSlice({
  name: 'queue',
  initialState: { waiting: [], refused: [] },
  reducers: {
    queueChanged: (queue, { payload }) => ({ ...queue, ...payload }),
  },
  selectors: {
    selectWaiting: ({ waiting }) => waiting,
    selectRefused: ({ refused }) => refused,
    selectHasUnstored: ({ waiting }) => waiting.some(({ isUnstored }) => isUnstored),
    selectUnsentCount: ({ waiting }) => waiting.filter(({ type }) => type !== 'seen').length,
  },
});

export const { queueChanged } = queueSlice.actions;
export const { selectWaiting, selectRefused, selectHasUnstored, selectUnsentCount } =
  queueSlice.selectors;
