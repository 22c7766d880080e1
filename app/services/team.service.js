import { useMemo } from 'react';
import { may } from '../../rules/access';
import { api } from '../store/api';
import { useClient } from './client';

export const { useMembersQuery, useMemberQuery, useNewLinkQuery, useLinksMadeByQuery } =
  api.injectEndpoints({
    endpoints: (build) => ({
      members: build.query({
        query: () => ({ url: '/members' }),
        transformResponse: ({ members }) => members,
        providesTags: ['team'],
      }),
      member: build.query({ query: (id) => ({ url: `/members/${id}` }), providesTags: ['team'] }),
      // Dropped as soon as it is off the screen, so that each showing gets an unused link.
      newLink: build.query({
        query: (id) => ({ method: 'POST', url: `/members/${id}/link`, data: {} }),
        keepUnusedDataFor: 0,
      }),
      linksMadeBy: build.query({
        query: (id) => ({ url: `/members/${id}/links-made` }),
        transformResponse: ({ links }) => links,
        keepUnusedDataFor: 0,
      }),
    }),
  });

/** The members who can be given a ride; undefined until they have loaded. */
export function useDrivers() {
  const { data: members } = useMembersQuery();
  return useMemo(() => members?.filter((member) => may(member, 'drive')), [members]);
}

/**
 * The operator's calls, each resolving once the list of members shows it. They are not RTK Query
 * mutations, which would keep passwords in the store.
 */
export function useTeamCalls() {
  const { request, store } = useClient();
  async function write(method, path, data) {
    const answer = await request({ method, url: `/members${path}`, data });
    store.dispatch(api.util.invalidateTags(['team']));
    await store.dispatch(api.util.getRunningQueryThunk('members'));
    return answer;
  }
  return {
    add: (member) => write('POST', '', member),
    change: ({ id }, changes) => write('PATCH', `/${id}`, changes),
    remove: ({ id }) => write('DELETE', `/${id}`),
  };
}
