import { newEmail } from '../../../testing/firm.js';
import { forOffice, forOperators } from '../outcomes.js';

const login = () => ({
  email: newEmail(),
  displayName: 'Ari Lund',
  phone: '212 555 0199',
  role: 'dispatcher',
  drives: true,
});

const onNewMember =
  (body) =>
  async ({ operator }) => ({
    params: { id: (await operator.post('/members', login())).id },
    body: body?.(),
  });

export default {
  'GET /members': { outcomes: forOffice(200) },
  'POST /members': { outcomes: forOperators(201), sample: () => ({ body: login() }) },
  'GET /members/:id': {
    outcomes: { ...forOffice(200), outsider: 'not_found' },
    sample: onNewMember(),
  },
  'PATCH /members/:id': {
    outcomes: { ...forOperators(200), outsider: 'not_found' },
    sample: onNewMember(() => ({ ...login(), active: false })),
  },
  'DELETE /members/:id': {
    outcomes: { ...forOperators(200), outsider: 'not_found' },
    sample: onNewMember(),
  },
  'GET /members/:id/links-made': {
    outcomes: { ...forOperators(200), outsider: 'not_found' },
    sample: onNewMember(),
  },
  'POST /members/:id/link': {
    outcomes: { ...forOperators(201), outsider: 'not_found' },
    sample: onNewMember(),
  },
};
