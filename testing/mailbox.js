import { EventEmitter, on, once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/**
 * A real SMTP server on loopback. `url` is its SMTP_URL, `next()` resolves with each email, and
 * `received` has them all. It refuses mail to unknown@, and every connection while `isDown` is set.
 */
export async function startMailbox() {
  const password = 'mail-secret';
  const inbox = new EventEmitter();
  const emails = on(inbox, 'email');
  const received = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    allowInsecureAuth: true,
    onConnect: (_, done) => done(mailbox.isDown ? new Error('Down for now') : null),
    onAuth: (login, _, done) =>
      done(login.password === password ? null : new Error('Wrong password'), { user: 'dispatch' }),
    onRcptTo: ({ address }, _, done) =>
      done(address.startsWith('unknown@') ? new Error('No such mailbox') : null),
    onData: (stream, _, done) =>
      simpleParser(stream).then((email) => {
        received.push(email);
        inbox.emit('email', email);
        done();
      }, done),
  });
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  const mailbox = {
    isDown: false,
    url: `smtp://dispatch:${password}@127.0.0.1:${listener.address().port}`,
    received,
    next: async () => (await emails.next()).value[0],
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
  return mailbox;
}
