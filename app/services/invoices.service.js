import { LIMITS } from '../../rules/limits';
import { SECOND } from '../../rules/time';
import { api } from '../store/api';
import { pagedQuery } from './pagedQuery';

// Longer than the server waits for its mail server.
const EMAIL_TIMEOUT_MS = 30 * SECOND;

const endpoints = api.injectEndpoints({
  endpoints: (build) => ({
    invoices: pagedQuery(build, 'invoices', (params) => ({ url: '/invoices', params })),
    unbilledCustomers: pagedQuery(build, 'customers', (params) => ({ url: '/unbilled', params })),
    unbilled: pagedQuery(build, 'rides', (id) => ({
      url: `/customers/${id}/unbilled`,
      params: { limit: LIMITS.invoiceLines },
    })),
    invoice: build.query({
      query: (id) => ({ url: `/invoices/${id}` }),
      providesTags: ['business'],
    }),
    postToInvoices: build.mutation({
      query: ({ path, data = {}, timeout }) => ({
        method: 'POST',
        url: `/invoices${path}`,
        data,
        timeout,
      }),
      invalidatesTags: ['business'],
    }),
  }),
});

export const {
  useInvoicesInfiniteQuery,
  useUnbilledCustomersInfiniteQuery,
  useUnbilledInfiniteQuery,
  useInvoiceQuery,
} = endpoints;

/** Each call resolves with the invoice. */
export function useInvoiceCalls() {
  const [send] = endpoints.usePostToInvoicesMutation();
  const post = (path, data, timeout) => send({ path, data, timeout }).unwrap();
  return {
    issue: (draft) => post('', draft),
    void: ({ id }) => post(`/${id}/void`),
    email: ({ id }, recipient) => post(`/${id}/email`, recipient, EMAIL_TIMEOUT_MS),
    pay: ({ id }, payment) => post(`/${id}/payments`, payment),
    reverse: ({ id }, payment) => post(`/${id}/payments/${payment.id}/reverse`),
  };
}
