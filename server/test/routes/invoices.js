import { randomUUID } from 'node:crypto';
import { forAnyone, forOffice, forOwnOffice } from '../outcomes.js';

async function draft({ operator }) {
  const customer = await operator.post('/customers', { name: 'Ines Duarte' });
  const ride = await operator.book({
    customerId: customer.id,
    customerName: customer.name,
    customerPhone: '',
  });
  const lines = [{ description: 'Transfer', amount: 1250, reservationId: ride.id }];
  return {
    id: randomUUID(),
    customerId: customer.id,
    taxPercent: 8.875,
    dueOn: '2090-06-20',
    billTo: '1 Main St',
    lines,
  };
}

const issue = async (cast) => cast.operator.post('/invoices', await draft(cast));
const payment = () => ({ id: randomUUID(), amount: 500, method: 'cash' });
const onInvoice = (body) => async (cast) => ({
  params: { id: (await issue(cast)).id },
  body: body?.(),
});

export default {
  'GET /unbilled': {
    outcomes: forOffice(200),
    sample: () => ({ query: { q: 'n', limit: 5, after: 0 } }),
  },
  'GET /customers/:id/unbilled': {
    outcomes: forOwnOffice(200),
    sample: async (cast) => ({
      params: { id: (await draft(cast)).customerId },
      query: { limit: 5 },
    }),
  },
  'GET /invoices': {
    outcomes: forOffice(200),
    sample: () => ({ query: { q: 'ines', unpaid: 'true', customerId: randomUUID(), after: 0 } }),
  },
  'POST /invoices': {
    outcomes: { ...forOffice(201), outsider: 'invalid' },
    async sample(cast) {
      const ride = await cast.operator.book();
      const { customers } = await cast.operator.get('/customers?q=2125550148');
      const lines = [
        { description: 'Airport', amount: 18500, untaxed: true, reservationId: ride.id },
      ];
      return { body: { ...(await draft(cast)), customerId: customers[0].id, lines } };
    },
  },
  'GET /invoices/:id': { outcomes: forOwnOffice(200), sample: onInvoice() },
  'POST /invoices/:id/void': { outcomes: forOwnOffice(200), sample: onInvoice() },
  'POST /invoices/:id/payments': { outcomes: forOwnOffice(200), sample: onInvoice(payment) },
  'POST /invoices/:id/payments/:paymentId/reverse': {
    outcomes: forOwnOffice(200),
    async sample(cast) {
      const { id } = await issue(cast);
      const { payments } = await cast.operator.post(`/invoices/${id}/payments`, payment());
      return { params: { id, paymentId: payments[0].id } };
    },
  },
  // These tests' server has no email set up, and says so to the office.
  'POST /invoices/:id/email': {
    outcomes: forOwnOffice('invalid'),
    sample: onInvoice(() => ({ to: 'ines@example.com' })),
  },
  'GET /invoice/:token': {
    outcomes: forAnyone(200),
    sample: async (cast) => ({ params: { token: (await issue(cast)).path.split('/').at(-1) } }),
  },
};
