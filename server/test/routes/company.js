import { firmDetails } from '../../../testing/firm.js';
import { forAnyone, forOperators } from '../outcomes.js';

export default {
  'POST /setup/link': {
    outcomes: forAnyone(200),
    sample: async ({ server }) => ({ body: { token: await server.newSetupToken() } }),
  },
  'POST /setup': {
    outcomes: forAnyone(201),
    sample: async ({ server }) => ({
      body: firmDetails({ token: await server.newSetupToken(), country: 'US' }),
    }),
  },
  'PATCH /company': {
    outcomes: forOperators(200),
    sample: ({ company: { name, timezone, country, vehicleTypes, leadMinutes } }) => ({
      body: { name, timezone, country, vehicleTypes, leadMinutes, dispatchPhone: '212 555 0100' },
    }),
  },
};
