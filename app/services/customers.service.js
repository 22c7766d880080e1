import axios from 'axios';
import { contactOf } from '../../rules/customer/contact';
import { MINUTE } from '../../rules/time';
import { api } from '../store/api';
import { pagedQuery } from './pagedQuery';

const SUGGESTIONS = 5;
// Years of an account's rides take a while.
const ERASE_TIMEOUT_MS = 5 * MINUTE;

/** Where to ask under whom a ride's form would be filed. `stored` is the ride that it edits. */
export const matchUrlOf = ({ customerId, copiedFrom, ...values }, stored) =>
  axios.getUri({
    url: '/customers/match',
    params: { ...contactOf(values), customerId, copiedFrom, reservationId: stored?.id },
  });

export const {
  useCustomerSuggestionsQuery,
  useCustomerMatchQuery,
  useRideCustomerQuery,
  useLazyCustomerSuggestionsQuery,
  useCustomersInfiniteQuery,
  useCustomerQuery,
  useCustomerRidesInfiniteQuery,
  useAddCustomerMutation,
  useChangeCustomerMutation,
  useMergeCustomerMutation,
  useErasureQuery,
  useEraseCustomerMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    customerSuggestions: build.query({
      query: (q) => ({ url: '/customers', params: { q, limit: SUGGESTIONS } }),
      transformResponse: ({ customers }) => customers,
      providesTags: ['business'],
    }),
    customerMatch: build.query({ query: (url) => ({ url }) }),
    // Never from the cache, since a form starts from it.
    rideCustomer: build.query({
      query: (id) => ({ url: `/reservations/${id}/customer` }),
      keepUnusedDataFor: 0,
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
    mergeCustomer: build.mutation({
      query: ({ id, ...data }) => ({ method: 'POST', url: `/customers/${id}/merge`, data }),
      invalidatesTags: ['business'],
    }),
    erasure: build.query({
      query: (id) => ({ url: `/customers/${id}/erasure` }),
      keepUnusedDataFor: 0,
    }),
    eraseCustomer: build.mutation({
      query: (id) => ({ method: 'DELETE', url: `/customers/${id}`, timeout: ERASE_TIMEOUT_MS }),
      invalidatesTags: ['business'],
    }),
    changeCustomer: build.mutation({
      query: ({ id, ...data }) => ({ method: 'PATCH', url: `/customers/${id}`, data }),
      invalidatesTags: ['business'],
    }),
  }),
});
