import * as v from 'valibot';
import { LIMITS } from '../limits.js';
import * as field from './fields.js';

// A name with no dot, a `.local` name, or a private IPv4 address.
const ON_OWN_NETWORK =
  /^[\w-]+$|\.local$|^((10|127)\.\d+|192\.168|172\.(1[6-9]|2\d|3[01]))\.\d+\.\d+$/;

const HOST = /^[\p{L}\d_-]+(\.[\p{L}\d_-]+)*$|^\[.+\]$/u;

/** The origin of an address as it was typed, or of a link pasted with words around it. */
function originOf(text) {
  const link = /https?:\/\/\S+/i.exec(text)?.[0];
  const address = (link ?? `https://${text}`).replace(/[.,;!)>"”]{1,3}$/, '');
  if (!URL.canParse(address)) return undefined;
  const { origin, hostname, username, pathname } = new URL(address);
  // An email reads as a user at a host, and a mistyped "htps://" as a host with a path.
  if (username || pathname.startsWith('//') || !HOST.test(hostname)) return undefined;
  return !link && ON_OWN_NETWORK.test(hostname) ? origin.replace('https', 'http') : origin;
}

const keepsPasswordsPrivate = (origin) =>
  origin.startsWith('https:') || ON_OWN_NETWORK.test(new URL(origin).hostname);

export const serverAddressInput = v.object({
  serverUrl: v.pipe(
    field.requiredText(LIMITS.address),
    v.transform(originOf),
    v.string('auth.server.malformed'),
    v.check(keepsPasswordsPrivate, 'auth.server.needsHttps'),
  ),
});
