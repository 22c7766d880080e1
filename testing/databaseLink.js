import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/**
 * A stand-in for the network to PostgreSQL, on loopback, which holds each answer for `delayMs`.
 * `freezeAt(text)` silences for good the next connection to send that text, closing neither end.
 */
export async function startDatabaseLink(databaseUrl, delayMs = 0) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = new Set();
  let freezingText = null;

  const server = createServer({ noDelay: true }, (near) => {
    const far = connect({ host: hostname, port, noDelay: true });
    let isFrozen = false;
    near.on('data', (data) => {
      if (freezingText && data.includes(freezingText)) [isFrozen, freezingText] = [true, null];
      if (!isFrozen) far.write(data);
    });
    far.on('data', (data) => isFrozen || setTimeout(() => near.write(data), delayMs));
    for (const socket of [near, far]) {
      sockets.add(socket.on('error', () => {}));
      socket.on('close', () => isFrozen || [near, far].forEach((end) => end.destroy()));
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: Object.assign(new URL(databaseUrl), { port: server.address().port }).href,
    freezeAt: (text) => (freezingText = text),
    stop() {
      server.close();
      for (const socket of sockets) socket.destroy();
    },
  };
}
