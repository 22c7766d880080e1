import { createTransport } from 'nodemailer';

/** `send({to, subject, text})` over SMTP. Null unless mail is set up: its links need PUBLIC_URL. */
export function createMail({ SMTP_URL, MAIL_FROM, PUBLIC_URL }) {
  if (!SMTP_URL || !PUBLIC_URL) return null;
  const from = MAIL_FROM || `dispatch@${new URL(PUBLIC_URL).hostname}`;
  const transport = createTransport(SMTP_URL, { from });
  return { send: (message) => transport.sendMail(message) };
}
