import { on, once } from 'node:events';
import { WebSocket } from 'ws';

/** A member's socket on /live, after its hello. `next()` resolves with each later message. */
export async function openLive({ url, accessToken }, hello) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/live`);
  const messages = on(socket, 'message', { close: ['close'] });
  const closed = new Promise((resolve) => socket.once('close', resolve));
  const send = (message) => socket.send(JSON.stringify(message));

  /** Resolves with null once the socket has closed. */
  async function next() {
    const { value } = await messages.next();
    return value ? JSON.parse(value[0]) : null;
  }

  await once(socket, 'open');
  send({ type: 'hello', token: accessToken, ...hello });
  return { socket, first: await next(), next, send, closed };
}
