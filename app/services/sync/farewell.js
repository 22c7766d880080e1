import { createQueue } from './queue.js';

/**
 * Finishes a sign-out behind the scenes, whenever there is a connection: first the member's
 * waiting taps, then their logout. If the server has ended the sign-in, the taps stay stored.
 */
export function createFarewell({ signIn, authorize, send, onDone, ...device }) {
  const authorization = authorize(signIn, { send, onRefused: finish });
  const queue = createQueue({
    ...device,
    memberId: signIn.memberId,
    request: authorization.request,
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
