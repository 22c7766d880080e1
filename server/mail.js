import { unescape } from 'node:querystring';
import { createTransport } from 'nodemailer';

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
  const transport = createTransport(settings.SMTP_URL, { from });
  return { send: (message) => transport.sendMail(message) };
}
