import { createSlice } from '@reduxjs/toolkit';

const nobody = { isRestoring: false, member: null, company: null, endedBecause: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { ...nobody, isRestoring: true },
  reducers: {
    accountReceived: (_, { payload: { member, company } }) => ({ ...nobody, member, company }),
    /** The payload is the server's error code, if it was the server that ended the sign-in. */
    signedOut: (_, { payload = null }) => ({ ...nobody, endedBecause: payload }),
  },
  selectors: {
    selectSession: (session) => session,
    selectMember: (session) => session.member,
    selectCompany: (session) => session.company,
  },
});

export const { accountReceived, signedOut } = sessionSlice.actions;
export const { selectSession, selectMember, selectCompany } = sessionSlice.selectors;
