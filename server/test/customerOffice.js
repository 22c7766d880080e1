// A server with mail for the test file that imports this, and offices that book on it.
import { randomUUID } from 'node:crypto';
import { after } from 'node:test';
import { startMailbox } from '../../testing/mailbox.js';
import { outboxIdle } from '../../testing/outbox.js';
import { customerOfRide } from '../customers/customers.js';
import { serverForFile } from './fixture.js';

const mailbox = await startMailbox();
export const server = await serverForFile({ environment: { SMTP_URL: mailbox.url } });
after(mailbox.stop);
export const customerOf = (ride) => customerOfRide(server.db, ride);

export async function newOffice() {
  const firmName = randomUUID();
  const { operator } = await server.addFirm({ name: firmName });
  await operator.put('/message-settings', { email: ['confirmed', 'changed'] });
  const search = async (q = '') =>
    (await operator.get(`/customers?q=${encodeURIComponent(q)}`)).customers;
  const bookFor = (customerName, customerPhone = '', customerEmail = '', more = {}) =>
    operator.book({ customerName, customerPhone, customerEmail, ...more });
  return {
    ...operator,
    search,
    bookFor,
    names: async (q) => (await search(q)).map(({ name }) => name),
    idFor: async (...contact) => (await customerOf(await bookFor(...contact))).id,
    bill: (customerId, { id }) =>
      operator.post('/invoices', {
        customerId,
        lines: [{ description: 'Transfer', amount: 9000, reservationId: id }],
      }),
    /** Each email so far, as its recipient and the ride's number. */
    async mailed() {
      await outboxIdle(server);
      const own = mailbox.received.filter(({ subject }) => subject.startsWith(firmName));
      return own.map(({ to, subject }) => `${to.text} ${subject.match(/#\d+/)}`);
    },
  };
}
