import { randomUUID } from 'node:crypto';
import { forOffice, forOwnOffice } from '../outcomes.js';

const details = {
  name: 'Ines Duarte',
  phone: '',
  email: 'ines@example.com',
  notes: 'Still water',
  optedOut: true,
};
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
  'GET /customers/:id/rides': {
    outcomes: forOwnOffice(200),
    sample: onNewCustomer({ query: page }),
  },
};
