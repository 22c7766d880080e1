import { unescape } from 'node:querystring';
import { createTransport } from 'nodemailer';
import { SECOND } from '../rules/time.js';
import { within } from './timeLimit.js';

const SILENCE_MS = 10 * SECOND;
const SEND_WITHIN_MS = 40 * SECOND;

/** How long a request waits for its email. The send itself goes on. */
export const REQUEST_WAITS_MS = 25 * SECOND;

const TIME_LIMITS = {
  dnsTimeout: SILENCE_MS,
  connectionTimeout: SILENCE_MS,
  greetingTimeout: SILENCE_MS,
  // Longer, since a server that is slow to accept a message may still deliver it, and a retry with it.
  socketTimeout: 3 * SILENCE_MS,
};

/** Most mail providers only send as the address that signed in. */
function usualSender({ SMTP_URL, PUBLIC_URL }) {
  const login = unescape(new URL(SMTP_URL).username);
  if (login.includes('@')) return login;
  return `dispatch@${PUBLIC_URL ? new URL(PUBLIC_URL).hostname : 'localhost'}`;
}

/** `send({to, subject, text})` over SMTP. Null unless mail is set up. */
export function createMail(settings) {
  if (!settings.SMTP_URL) return null;
  const from = settings.MAIL_FROM || usualSender(settings);
  const transport = createTransport({ ...TIME_LIMITS, url: settings.SMTP_URL }, { from });
  return { send: (message) => within(SEND_WITHIN_MS, transport.sendMail(message)) };
}
