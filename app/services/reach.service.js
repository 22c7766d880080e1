import { MINUTE } from '../../rules/time';
import { api } from '../store/api';

const { useReachQuery, useTestNoticeMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    reach: build.query({ query: () => ({ url: '/reach' }), providesTags: ['team'] }),
    testNotice: build.mutation({
      query: (id) => ({ method: 'POST', url: `/members/${id}/test-notice`, timeout: MINUTE }),
    }),
  }),
});

export { useTestNoticeMutation };

/** For the office: which of `push`, `email` and `text` reach a driver's closed app, once known. */
export const useReach = (memberId) =>
  useReachQuery(undefined, { pollingInterval: MINUTE }).data?.reach[memberId];
