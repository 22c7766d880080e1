import { api } from '../store/api';
import { pagedQuery } from './pagedQuery';

const SUGGESTIONS = 5;

export const {
  useLazyCustomerSuggestionsQuery,
  useCustomersInfiniteQuery,
  useCustomerQuery,
  useCustomerRidesInfiniteQuery,
  useAddCustomerMutation,
  useChangeCustomerMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    customerSuggestions: build.query({
      query: (q) => ({ url: '/customers', params: { q, limit: SUGGESTIONS } }),
      transformResponse: ({ customers }) => customers,
    }),
    customers: pagedQuery(build, 'customers', (q) => ({ url: '/customers', params: { q } })),
    customer: build.query({
      query: (id) => ({ url: `/customers/${id}` }),
      providesTags: ['business'],
    }),
    customerRides: pagedQuery(build, 'reservations', (id) => ({ url: `/customers/${id}/rides` })),
    addCustomer: build.mutation({
      query: (data) => ({ method: 'POST', url: '/customers', data }),
      invalidatesTags: ['business'],
    }),
    changeCustomer: build.mutation({
      query: ({ id, ...data }) => ({ method: 'PATCH', url: `/customers/${id}`, data }),
      invalidatesTags: ['business'],
    }),
  }),
});
