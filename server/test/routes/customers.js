import { randomUUID } from 'node:crypto';
import { forOffice } from '../outcomes.js';

const forOwnOffice = { ...forOffice(200), outsider: 'not_found' };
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
  'GET /customers/:id': { outcomes: forOwnOffice, sample: onNewCustomer() },
  'PATCH /customers/:id': { outcomes: forOwnOffice, sample: onNewCustomer({ body: details }) },
  'GET /customers/:id/rides': { outcomes: forOwnOffice, sample: onNewCustomer({ query: page }) },
};
