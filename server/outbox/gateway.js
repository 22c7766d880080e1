import { unescape } from 'node:querystring';
import { SECOND } from '../../rules/time.js';
import { sendFailure } from './sender.js';

const TIMEOUT_MS = 8 * SECOND;

export const GATEWAY_LEASE_MS = 30 * SECOND;

/**
 * Returns `call(path, body)` for a gateway's JSON API: a POST, or a GET with no body. A name and
 * password in its address are sent as Basic auth.
 */
export function createGatewayCall(address) {
  const { origin, pathname, username, password } = new URL(address);
  const login = Buffer.from(unescape(`${username}:${password}`)).toString('base64');
  const headers = {
    'content-type': 'application/json',
    ...(username && { authorization: `Basic ${login}` }),
  };

  return async function call(path, body) {
    const response = await fetch(origin + pathname.replace(/\/$/, '') + path, {
      method: body ? 'POST' : 'GET',
      headers,
      body: JSON.stringify(body),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    const text = await response.text();
    if (!response.ok) throw sendFailure(`HTTP ${response.status}`);
    return JSON.parse(text);
  };
}
