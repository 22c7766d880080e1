import { randomUUID } from 'node:crypto';
import { forOffice, forOperators, forOwnOffice } from '../outcomes.js';

const details = {
  name: 'Ines Duarte',
  phone: '',
  email: 'ines@example.com',
  notes: 'Still water',
  optedOut: true,
};
const forOwnOperator = { ...forOperators(200), outsider: 'not_found' };
const page = { limit: 5, after: 0 };

const onNewCustomer =
  (request) =>
  async ({ operator }) => ({
    params: { id: (await operator.post('/customers', details)).id },
    ...request,
  });

export default {
  'GET /customers': { outcomes: forOffice(200), sample: () => ({ query: { q: 'n', ...page } }) },
  'POST /customers': {
    outcomes: forOffice(201),
    sample: () => ({ body: { id: randomUUID(), ...details } }),
  },
  'GET /customers/:id': { outcomes: forOwnOffice(200), sample: onNewCustomer() },
  'PATCH /customers/:id': { outcomes: forOwnOffice(200), sample: onNewCustomer({ body: details }) },
  'GET /customers/:id/erasure': { outcomes: forOwnOperator, sample: onNewCustomer() },
  'DELETE /customers/:id': { outcomes: forOwnOperator, sample: onNewCustomer() },
  'GET /customers/match': {
    outcomes: forOffice(200),
    sample: () => ({ query: { name: 'Ines', phone: '212 555 0148', email: details.email } }),
  },
  'GET /reservations/:id/customer': {
    outcomes: forOwnOffice(200),
    sample: async ({ operator }) => ({ params: { id: (await operator.book()).id } }),
  },
  'POST /customers/:id/merge': {
    outcomes: forOwnOffice(200),
    async sample(firm) {
      const duplicate = await firm.operator.post('/customers', details);
      return onNewCustomer({ body: { duplicateId: duplicate.id } })(firm);
    },
  },
  'GET /customers/:id/rides': {
    outcomes: forOwnOffice(200),
    sample: onNewCustomer({ query: page }),
  },
};
