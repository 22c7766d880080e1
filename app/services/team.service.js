import { useMemo } from 'react';
import { may } from '../../rules/access';
import { api } from '../store/api';

export const { useMembersQuery, useMemberQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    members: build.query({
      query: () => ({ url: '/members' }),
      transformResponse: ({ members }) => members,
      providesTags: ['team'],
    }),
    member: build.query({ query: (id) => ({ url: `/members/${id}` }), providesTags: ['team'] }),
  }),
});

/** The members who can be given a ride; undefined until they have loaded. */
export function useDrivers() {
  const { data: members } = useMembersQuery();
  return useMemo(() => members?.filter((member) => may(member, 'drive')), [members]);
}
