import { EventEmitter, on, once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback. `url` is its SMTP_URL, and `next()` resolves with each email. */
export async function startMailbox() {
  const password = 'mail-secret';
  const inbox = new EventEmitter();
  const emails = on(inbox, 'email');
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    allowInsecureAuth: true,
    onAuth: (login, _, done) =>
      done(login.password === password ? null : new Error('Wrong password'), { user: 'dispatch' }),
    onData: (stream, _, done) =>
      simpleParser(stream).then((email) => {
        inbox.emit('email', email);
        done();
      }, done),
  });
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://dispatch:${password}@127.0.0.1:${listener.address().port}`,
    next: async () => (await emails.next()).value[0],
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
