// A server with mail for the test file that imports this, and firms that bill on it.
import { after } from 'node:test';
import { MINUTE, toInstant } from '../../rules/time.js';
import { RATES } from '../../testing/billing.js';
import { startMailbox } from '../../testing/mailbox.js';
import { serverForFile } from './fixture.js';

export const mailbox = await startMailbox();
export const server = await serverForFile({
  environment: { SMTP_URL: mailbox.url, PUBLIC_URL: 'https://dispatch.example.com' },
});
after(() => mailbox.stop());

export const TOLLS = { description: 'Tolls', amount: 1250 };
export const lineFor = (ride) => ({
  description: 'Transfer',
  amount: 18500,
  reservationId: ride.id,
});

/** Sets each status of `steps`, that many minutes after the pickup time. */
export async function drive(office, ride, steps) {
  for (const [status, minutes] of Object.entries(steps)) {
    const at = toInstant(Date.parse(ride.pickupAt) + minutes * MINUTE);
    await office.setStatus(ride, status, { at });
  }
  return ride;
}

export async function firmWithRide(fields, details) {
  const { operator, hire } = await server.addFirm(details);
  await operator.put('/rates', RATES);
  const ride = await operator.book(fields);
  const [{ id: customerId }] = (await operator.get('/customers')).customers;
  const send = (lines, more) => operator.call('POST', '/invoices', { customerId, lines, ...more });
  return {
    operator,
    hire,
    ride,
    customerId,
    send,
    issue: async (...draft) => (await send(...draft)).body,
    act: ({ id }, action, body) => operator.call('POST', `/invoices/${id}/${action}`, body),
    unbilled: async () => (await operator.get(`/customers/${customerId}/unbilled`)).rides,
    numbers: async (query) =>
      (await operator.get(`/invoices?${query}`)).invoices.map(({ number }) => number),
  };
}
