import Fastify from 'fastify';

const PLATFORMS = { 1: 'ios', 2: 'android' };

const starred = (token) => '*'.repeat(10) + token.slice(10, -10) + '*'.repeat(10);

/**
 * Stands in for Gorush 1.22 with `core.sync` on. `received` has every notification sent to it and
 * `delivered` those it passed on. A test may set `errors[token]`, list `disabled` platforms, set
 * `isDown`, or `stall()` its answers until it calls the function that returns.
 */
export async function startGorush() {
  const app = Fastify({ forceCloseConnections: true });
  let stalled;
  const gorush = {
    received: [],
    delivered: [],
    errors: {},
    disabled: [],
    isDown: false,
    deliveredTo: (token) => gorush.delivered.filter(({ tokens }) => tokens.includes(token)),
    stall() {
      let release;
      stalled = new Promise((resolve) => (release = resolve));
      return release;
    },
    stop: () => app.close(),
  };

  app.post('/api/push', async ({ body: { notifications } }, reply) => {
    gorush.received.push(...notifications);
    await stalled;
    if (gorush.isDown) return reply.code(502).send('Bad Gateway');

    const answer = { success: 'ok', counts: 0, logs: [] };
    for (const notification of notifications) {
      const { tokens, notif_id } = notification;
      const platform = PLATFORMS[notification.platform];
      for (const token of gorush.disabled.includes(platform) ? [] : tokens) {
        const error = gorush.errors[token];
        answer.counts += 1;
        if (!error) gorush.delivered.push(notification);
        else
          answer.logs.push({
            type: 'failed-push',
            platform,
            token: starred(token),
            error,
            notif_id,
          });
      }
    }
    return answer;
  });
  gorush.url = await app.listen({ host: '127.0.0.1', port: 0 });
  return gorush;
}
