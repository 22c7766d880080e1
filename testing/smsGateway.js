import Fastify from 'fastify';

const LOGIN = { username: 'sms', password: 'p@ss word' };

/**
 * Stands in for SMS Gateway for Android in local mode. `texts` has each `{id, to, text, ttl}` that
 * it queued, and `url` holds its login. A test may set `isDown`, `losesAnswers`, or the
 * `state` that texts report.
 */
export async function startSmsGateway() {
  const app = Fastify({ forceCloseConnections: true });
  const gateway = {
    texts: [],
    state: 'Sent',
    isDown: false,
    losesAnswers: false,
    textsTo: (number) => gateway.texts.filter(({ to }) => to === number).map(({ text }) => text),
    stop: () => app.close(),
  };
  const find = (id) => gateway.texts.find((text) => text.id === id);
  const report = ({ id, to }, state) => ({ id, state, recipients: [{ phoneNumber: to, state }] });

  app.addHook('onRequest', async ({ headers }, reply) => {
    if (gateway.isDown) return reply.code(502).send('Bad Gateway');
    if (headers.authorization !== `Basic ${btoa(`${LOGIN.username}:${LOGIN.password}`)}`) {
      return reply.code(401).send();
    }
  });
  app.post('/message', async ({ body: { id, textMessage, phoneNumbers, ttl } }, reply) => {
    if (find(id)) return reply.code(409).send({ message: 'This id is taken' });
    gateway.texts.push({ id, to: phoneNumbers[0], text: textMessage.text, ttl });
    if (gateway.losesAnswers) return reply.code(504).send('Gateway Timeout');
    return reply.code(202).send(report(find(id), 'Pending'));
  });
  app.get('/message/:id', async ({ params: { id } }) => report(find(id), gateway.state));

  const address = new URL(await app.listen({ host: '127.0.0.1', port: 0 }));
  gateway.url = Object.assign(address, LOGIN).href;
  return gateway;
}
