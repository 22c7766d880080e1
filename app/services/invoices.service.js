import { LIMITS } from '../../rules/limits';
import { api } from '../store/api';
import { pagedQuery } from './pagedQuery';

const endpoints = api.injectEndpoints({
  endpoints: (build) => ({
    invoices: pagedQuery(build, 'invoices', (params) => ({ url: '/invoices', params })),
    unbilled: pagedQuery(build, 'rides', (id) => ({
      url: `/customers/${id}/unbilled`,
      params: { limit: LIMITS.invoiceLines },
    })),
    invoice: build.query({
      query: (id) => ({ url: `/invoices/${id}` }),
      providesTags: ['business'],
    }),
    postToInvoices: build.mutation({
      query: ({ path, data = {} }) => ({ method: 'POST', url: `/invoices${path}`, data }),
      invalidatesTags: ['business'],
    }),
  }),
});

export const { useInvoicesInfiniteQuery, useUnbilledInfiniteQuery, useInvoiceQuery } = endpoints;

/** Each call resolves with the invoice. */
export function useInvoiceCalls() {
  const [send] = endpoints.usePostToInvoicesMutation();
  const post = (path, data) => send({ path, data }).unwrap();
  return {
    issue: (draft) => post('', draft),
    void: ({ id }) => post(`/${id}/void`),
    email: ({ id }, recipient) => post(`/${id}/email`, recipient),
    pay: ({ id }, payment) => post(`/${id}/payments`, payment),
    reverse: ({ id }, payment) => post(`/${id}/payments/${payment.id}/reverse`),
  };
}
