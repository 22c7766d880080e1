import { PASSWORD, newEmail, signIn } from '../../../testing/firm.js';
import { forAnyone, forMembers } from '../outcomes.js';

async function spareSignIn({ server, driver }) {
  const { refreshToken } = await signIn(server.url, driver.email);
  return { body: { refreshToken } };
}

async function unusedLink({ operator }) {
  const login = { email: newEmail(), displayName: 'Ari Lund', role: 'driver' };
  const { id } = await operator.post('/members', login);
  const { token } = await operator.post(`/members/${id}/link`);
  return { body: { token, password: PASSWORD } };
}

export default {
  'POST /auth/login': {
    outcomes: forAnyone(200),
    sample: ({ driver }) => ({ body: { email: driver.email, password: PASSWORD } }),
  },
  'POST /auth/refresh': { outcomes: forAnyone(200), sample: spareSignIn },
  'POST /auth/logout': { outcomes: forAnyone(200), sample: spareSignIn },
  'POST /auth/forgot': {
    outcomes: forAnyone(200),
    sample: () => ({ body: { email: newEmail() } }),
  },
  'POST /auth/link': { outcomes: forAnyone(200), sample: unusedLink },
  'POST /auth/reset': { outcomes: forAnyone(200), sample: unusedLink },
  'POST /auth/password': {
    outcomes: forMembers(200),
    sample: () => ({ body: { currentPassword: PASSWORD, password: PASSWORD } }),
  },
  'GET /me': { outcomes: forMembers(200) },
};
