import { createSlice } from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { requestsFail: false, socketIsLive: false },
  reducers: {
    connectionChanged(connection, { payload }) {
      Object.assign(connection, payload);
    },
  },
  selectors: {
    selectIsOffline: ({ requestsFail }) => requestsFail,
    selectConnection({ requestsFail, socketIsLive }) {
      if (requestsFail) return 'offline';
      return socketIsLive ? 'live' : 'reconnecting';
    },
  },
});

export const { connectionChanged } = connectionSlice.actions;
export const { selectIsOffline, selectConnection } = connectionSlice.selectors;
