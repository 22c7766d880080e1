import { forOffice } from '../outcomes.js';

export default {
  'GET /places/suggest': { outcomes: forOffice(200), sample: () => ({ query: { q: 'jfk' } }) },
};
