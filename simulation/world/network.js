import axios from 'axios';
import { SECOND } from '../../rules/time.js';
import { openSocket } from './socket.js';
import { pause } from './stage.js';

const silence = () => new Promise(() => {});

const refusal = (statusCode, code) => ({
  statusCode,
  headers: { 'x-limo-dispatch': '1' },
  body: JSON.stringify({ code, message: code }),
});

/** What can become of a request. `deliver()` hands it to the server and gives the reply. */
export const FATES = {
  delivered: (deliver) => deliver(),
  dropped: () => silence(),
  refusedAtOnce: () => null,
  replyLost: (deliver) => deliver().then(silence),
  connectionReset: (deliver) => deliver().then(() => null),
  repeated(deliver, random) {
    pause(random.number.int(40 * SECOND)).then(deliver);
    return deliver();
  },
  // Either may outlast the client's time-out, so that a request arrives after its own retry.
  delayed: (deliver, random) => pause(random.number.int(25 * SECOND)).then(deliver),
  replyDelayed: (deliver, random) => deliver().finally(() => pause(random.number.int(20 * SECOND))),
  hotelWifi: () => ({ statusCode: 200, headers: {}, body: '<h1>Enter your room</h1>' }),
  proxyError: () => ({ statusCode: 403, headers: {}, body: '{"code":"forbidden"}' }),
  serverError: () => refusal(500, 'server_error'),
  rateLimited: () => refusal(429, 'rate_limited'),
};

/**
 * One device's way to the server. `fateOf(request)` picks from FATES, and `tamper(message)` may
 * rewrite a request or a socket's message on its way out.
 */
export function createNetwork({ stage, random, note }) {
  const network = {
    hasSignal: true,
    carriesSockets: true,
    sockets: new Set(),
    fateOf: () => FATES.delivered,
    tamper: (message) => message,
    latency: () => pause(random.number.int({ min: 10, max: 150 })),
    openSocket: (url) => openSocket(stage, network, new URL(url).pathname),

    silenceSockets: () => network.sockets.forEach((socket) => socket.goSilent()),
    cutSockets: () => network.sockets.forEach((socket) => socket.cut()),
    loseSignal() {
      network.hasSignal = false;
      network.silenceSockets();
    },

    /** For axios. */
    async adapter(config) {
      const { pathname, search } = new URL(axios.getUri(config));
      const request = network.tamper({
        method: config.method.toUpperCase(),
        url: pathname + search,
        headers: config.headers.toJSON(),
        body: config.data,
      });
      const reply = await new Promise((resolve) => {
        const timeout = setTimeout(resolve, config.timeout);
        carry(request).then((arrived) => {
          clearTimeout(timeout);
          resolve(arrived);
        });
      });
      if (!reply) throw new Error('Network Error');
      return { status: reply.statusCode, headers: reply.headers, data: reply.body, config };
    },
  };

  async function carry(request) {
    await network.latency();
    const fate = network.hasSignal
      ? network.fateOf(request)
      : random.helpers.arrayElement([FATES.dropped, FATES.refusedAtOnce]);
    note(`${request.method} ${request.url} ${fate.name}`);
    const reply = await fate(() => stage.inject(request), random);
    await network.latency();
    return network.hasSignal ? reply : null;
  }

  return network;
}
