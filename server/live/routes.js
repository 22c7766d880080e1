import websocket from '@fastify/websocket';
import * as v from 'valibot';
import { PUBLIC } from '../../rules/access.js';
import { SECOND } from '../../rules/time.js';
import { needs } from '../http/guard.js';
import { localeFor, localeOf } from '../http/locale.js';
import { createRateLimit } from '../http/rateLimit.js';
import { parse } from '../http/refusals.js';
import { JSON_TYPE } from '../http/requests.js';
import { frameSince } from './frames.js';
import { createHub } from './hub.js';
import { sharedPageReader } from './sharedPages.js';
import { CLOSE, sendOrDrop, Subscription } from './subscription.js';

const HELLO_DEADLINE_MS = 10 * SECOND;
const MOST_MESSAGE_BYTES = 8192;
const PONG = JSON.stringify({ type: 'pong' });

const optionalString = v.nullish(v.string(), '');

const changesInput = v.object({ since: optionalString, language: optionalString });

const socketMessage = v.pipe(
  v.string(),
  v.parseJson(),
  v.variant('type', [
    v.object({ type: v.literal('hello'), token: v.string(), ...changesInput.entries }),
    v.object({ type: v.literal('ping') }),
  ]),
);

/** Every browser offers compression, which costs some 300 kB and an encoding of its own for each socket. */
async function compressOnlyIfAsked({ query, raw }) {
  if (query.compress !== 'true') delete raw.headers['sec-websocket-extensions'];
}

export default async function liveRoutes(app, { db, log, callers, lastContact, now }) {
  await app.register(websocket, {
    options: { maxPayload: MOST_MESSAGE_BYTES, closeTimeout: 2 * SECOND, perMessageDeflate: true },
    errorHandler: (_, socket) => socket.close(CLOSE.badMessage),
  });
  const hub = createHub({ db, log, logger: app.log });
  app.addHook('onClose', async () => hub.close());
  const readPage = sharedPageReader(db);
  const messages = createRateLimit({ count: 600, minutes: 1 });

  app.get('/changes', needs('readRides'), async (request, reply) => {
    const { since, language } = parse(changesInput, request.query);
    const locale = language ? localeFor(language) : localeOf(request);
    const { bytes } = await frameSince(readPage, { locale, ...request.caller }, since);
    return reply.type(JSON_TYPE).send(bytes);
  });

  // A copy, or V8 learns from sockets that callers live long and keeps every request's in old space.
  const identify = async (token) => structuredClone(await callers.identify(token));

  /** Resolves with the member, or closes the socket. */
  async function greet(socket, hello) {
    const caller = await identify(hello?.token);
    if (caller.refusal) socket.close(CLOSE.signedOut);
    if (socket.readyState !== socket.OPEN) return null;
    const reader = { locale: localeFor(hello.language), ...caller };
    await new Subscription({ readPage, hub, identify, now }, socket, hello.token, reader).start(
      hello.since,
    );
    return caller.member;
  }

  function wsHandler(socket, request) {
    const deadline = setTimeout(() => socket.close(CLOSE.signedOut), HELLO_DEADLINE_MS);
    socket.once('close', () => clearTimeout(deadline));
    let greeting;

    async function answer(data) {
      clearTimeout(deadline);
      const { success, output } = v.safeParse(socketMessage, String(data));
      const message = success ? output : null;
      greeting ??= greet(socket, message);
      const member = await greeting;
      if (!member) return;
      lastContact.note(member);
      if (message?.type === 'ping') sendOrDrop(socket, PONG);
    }

    socket.on('message', (data) => {
      messages.spend(request.id).catch(() => socket.close(CLOSE.badMessage));
      answer(data).catch((err) => {
        request.log.error({ err }, 'Could not serve a socket');
        socket.close(CLOSE.serverError);
      });
    });
  }

  // Public because a browser can't put a header on a socket: the first message signs it in.
  app.get('/live', needs(PUBLIC, { wsHandler, onRequest: compressOnlyIfAsked }), (_, reply) =>
    reply.callNotFound(),
  );
}
