import { api } from '../store/api';

export const { useLazyPlacesQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    places: build.query({
      query: (q) => ({ url: '/places/suggest', params: { q } }),
    }),
  }),
});
