import { STATUS_CODES } from 'node:http';
import { translateFields } from '../../locales/index.js';
import { check } from '../../rules/input/check.js';
import { refuse } from '../../rules/refusal.js';
import { DISK_FULL, plainCauseOf } from '../systemErrors.js';
import { localeFor, localeOf } from './locale.js';

const HTTP_STATUS = {
  invalid: 400,
  unauthorized: 401,
  no_access: 403,
  forbidden: 403,
  not_allowed: 403,
  not_found: 404,
  stale_version: 409,
  email_taken: 409,
  too_large: 413,
  rate_limited: 429,
  server_error: 500,
};

export class Refused extends Error {
  constructor({ refusal }) {
    super(refusal.key);
    this.refusal = refusal;
  }
}

/** Passes a result on, unless it is a refusal, which ends the request. */
export function accepted(result) {
  if (result.refusal) throw new Refused(result);
  return result;
}

export const parse = (schema, input) => accepted(check(schema, input)).value;

export function sendRefusal(request, reply, { code, key, params, fields, passedOn }) {
  const { t } = localeOf(request);
  if (params?.retryAfter) reply.header('retry-after', params.retryAfter);
  return reply.code(HTTP_STATUS[code]).send({
    code,
    message: t(key, params),
    fields: fields && translateFields(fields, t),
    passedOn,
  });
}

/** Answers what could not even be read as HTTP. */
export function refuseConnection(socket, { refusal: { code, key } }) {
  const status = HTTP_STATUS[code];
  const body = JSON.stringify({ code, message: localeFor('en').t(key) });
  const head = [
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
    'connection: close',
    'content-type: application/json',
    `content-length: ${Buffer.byteLength(body)}`,
  ];
  socket.end([...head, '', body].join('\r\n'), () => socket.destroy());
}

function refusalFor(error) {
  const { statusCode } = error;
  if (plainCauseOf(error) === DISK_FULL) return refuse('server_error', 'errors.diskFull');
  if (statusCode === 413) return refuse('too_large');
  if (statusCode === 403 || statusCode === 404 || statusCode === 414) return refuse('not_found');
  if (statusCode >= 400 && statusCode < 500) return refuse('invalid', 'errors.unreadable');
  return refuse('server_error');
}

export function handleError(error, request, reply) {
  const { refusal } = error instanceof Refused ? error : refusalFor(error);
  if (refusal.code === 'server_error')
    request.log.error({ err: error, req: request }, 'Request failed');
  return sendRefusal(request, reply, refusal);
}
