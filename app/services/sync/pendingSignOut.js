import { createQueue } from './queue.js';

/**
 * Finishes a sign-out behind the scenes, whenever there is a connection: first the member's
 * waiting taps, then their logout. If the server has ended the sign-in, the taps stay stored.
 */
export function createPendingSignOut({ signIn, authorize, send, isBack, onDone, ...device }) {
  const authorization = authorize(signIn, { send, onRefused: finish });
  const queue = createQueue({
    ...device,
    memberId: signIn.memberId,
    async request(config) {
      await authorization.request(config);
      // Left for their new sign-in, whose screen would otherwise lose the tap before it has the ride.
      if (isBack()) throw new Error('The member has signed in again');
    },
    async onEmpty() {
      const data = { refreshToken: await authorization.readRefreshToken() };
      if (data.refreshToken)
        await send({ baseURL: authorization.baseURL, method: 'POST', url: '/auth/logout', data });
      finish();
    },
  });

  function finish() {
    queue.stop();
    onDone();
  }
  return queue;
}
