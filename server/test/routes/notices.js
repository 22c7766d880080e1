import { forMembers, forOffice, forOperators } from '../outcomes.js';

export default {
  'PUT /push-token': {
    outcomes: forMembers(200),
    sample: () => ({ body: { token: 'a-phone', platform: 'android', language: 'es' } }),
  },
  'DELETE /push-token': { outcomes: forMembers(200) },
  'GET /push-reach': { outcomes: forOffice(200) },
  'GET /reach': { outcomes: forOffice(200) },
  'POST /members/:id/test-notice': {
    outcomes: { ...forOperators(200), outsider: 'not_found' },
    sample: ({ driver }) => ({ params: { id: driver.id } }),
  },
  'POST /notices/taken': {
    outcomes: { ...forMembers(200), operator: 'forbidden', dispatcher: 'forbidden' },
    sample: () => ({ body: { ids: ['a-notice'] } }),
  },
  'GET /message-settings': { outcomes: forOperators(200) },
  'PATCH /message-settings': {
    outcomes: forOperators(200),
    sample: () => ({ body: { language: 'es' } }),
  },
  'PUT /message-settings': {
    outcomes: forOperators(200),
    sample: () => ({ body: { email: [], text: [], language: 'es' } }),
  },
};
