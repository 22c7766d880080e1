import { randomUUID } from 'node:crypto';
import { bookingForm, RATES } from '../../../testing/billing.js';
import { forAnyone, forOffice, forOperators, forOwnOffice } from '../outcomes.js';

const onRide = (body) => async (cast) => ({ params: { id: (await cast.newRide()).id }, body });

const onOpenPage =
  (body) =>
  async ({ operator, company }) => {
    await operator.put('/rates', RATES);
    return { params: { companyId: company.id }, body: body?.() };
  };

const request = () => bookingForm({ id: randomUUID(), route: 'JFK to Manhattan', quoted: 18500 });

export default {
  'GET /rates': { outcomes: forOffice(200) },
  'PUT /rates': { outcomes: forOperators(200), sample: () => ({ body: RATES }) },
  'GET /reservations/:id/price': { outcomes: forOwnOffice(200), sample: onRide() },
  'PUT /reservations/:id/price': { outcomes: forOwnOffice(200), sample: onRide({ total: 9500 }) },
  'GET /book/:companyId': { outcomes: forAnyone(200), sample: onOpenPage() },
  'POST /book/:companyId/quote': { outcomes: forAnyone(200), sample: onOpenPage(request) },
  'POST /book/:companyId': { outcomes: forAnyone(201), sample: onOpenPage(request) },
};
