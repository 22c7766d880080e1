import { forAnyone, forMembers } from '../outcomes.js';

export default {
  'GET /changes': {
    outcomes: forMembers(200),
    async sample({ newRide }, caller) {
      const { body } = await caller.call('GET', '/changes');
      await newRide();
      return { query: { since: body.cursor, language: 'en' } };
    },
  },
  // Without an upgrade. What each caller gets on the socket is in roles.test.js.
  'GET /live': { outcomes: forAnyone('not_found') },
};
