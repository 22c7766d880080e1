// How requests are read, before any route sees them.
import { IncomingMessage } from 'node:http';
import { parse as parseQuery } from 'node:querystring';
import { refuse } from '../../rules/refusal.js';
import { MINUTE } from '../../rules/time.js';
import { handleError, refuseConnection, Refused } from './refusals.js';

const MOST_BODY_BYTES = 256 * 1024;
const NUL_IN_PATH = /^[^?]*%00/;

/** For an answer that is JSON already. */
export const JSON_TYPE = 'application/json; charset=utf-8';

const API_HEADERS = {
  // How a device tells this server's answers from those of a hotel's Wi-Fi or a proxy.
  'x-limo-dispatch': '1',
  'cache-control': 'no-store',
  'x-content-type-options': 'nosniff',
};

/** A parameter left blank, as in `?date=&status=`, is one that wasn't given. */
const querystringParser = (text) =>
  Object.fromEntries(Object.entries(parseQuery(text)).filter(([, value]) => value !== ''));

function clientErrorHandler({ code }, socket) {
  // A request that stalled gets no answer, since a refusal would tell its device not to retry.
  if (!socket.writable || !code?.startsWith('HPE_')) socket.destroy();
  else if (code === 'HPE_HEADER_OVERFLOW') refuseConnection(socket, refuse('too_large'));
  else refuseConnection(socket, refuse('invalid', 'errors.unreadable'));
}

const LIVE_PATH = /^\/live(\?|$)/;

/**
 * Node hands the WebSocket library every request with an `Upgrade` header, such as `curl --http2`
 * sends, and reads no body of theirs. Its `shouldUpgradeCallback` came only after Node 20.
 */
class Request extends IncomingMessage {
  set upgrade(isAsked) {
    this.asksUpgrade = isAsked;
  }

  get upgrade() {
    if (!this.asksUpgrade || this.method !== 'GET') return this.method === 'CONNECT';
    return LIVE_PATH.test(this.url) && /^websocket$/i.test(this.headers.upgrade);
  }
}

export const REQUEST_OPTIONS = {
  http: { IncomingMessage: Request },
  bodyLimit: MOST_BODY_BYTES,
  requestTimeout: MINUTE,
  routerOptions: { querystringParser },
  clientErrorHandler,
  frameworkErrors: (error, request, reply) =>
    handleError(error, request, reply.headers(API_HEADERS)),
};

export function readRequests(app) {
  app.addHook('onRequest', (request, reply, done) => {
    reply.headers(API_HEADERS);
    // No id holds a NUL, and PostgreSQL can't even be asked for one.
    done(NUL_IN_PATH.test(request.url) ? new Refused(refuse('not_found')) : undefined);
  });

  // Many HTTP clients name JSON on every call, with a body or without.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, text, done) =>
    text === '' ? done(null) : parseJson(request, text, done),
  );
}
