import { api } from '../store/api';

export const {
  useRatesQuery,
  useSaveRatesMutation,
  usePriceQuery,
  useSetPriceMutation,
  useOfferQuery,
  useQuoteQuery,
  useBookMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    rates: build.query({ query: () => ({ url: '/rates' }), providesTags: ['business'] }),
    saveRates: build.mutation({
      query: (data) => ({ method: 'PUT', url: '/rates', data }),
      invalidatesTags: ['business'],
    }),
    // The argument also holds the ride's `version`, since an edit can change what the rates ask.
    price: build.query({
      query: ({ id }) => ({ url: `/reservations/${id}/price` }),
      providesTags: ['business'],
    }),
    setPrice: build.mutation({
      query: ({ id, ...data }) => ({ method: 'PUT', url: `/reservations/${id}/price`, data }),
      invalidatesTags: ['business'],
    }),
    offer: build.query({ query: (companyId) => ({ url: `/book/${companyId}` }) }),
    quote: build.query({
      query: ({ companyId, ...data }) => ({
        method: 'POST',
        url: `/book/${companyId}/quote`,
        data,
      }),
      providesTags: ['business'],
    }),
    // A refusal invalidates too, so a visitor whose quote was out of date gets the new one.
    book: build.mutation({
      query: ({ companyId, ...data }) => ({ method: 'POST', url: `/book/${companyId}`, data }),
      invalidatesTags: ['business'],
    }),
  }),
});
