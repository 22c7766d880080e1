import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { MINUTE, toInstant } from '../../rules/time.js';
import { RATES } from '../../testing/billing.js';
import { inHours } from '../../testing/firm.js';
import { startMailbox } from '../../testing/mailbox.js';
import { assertRefused, serverForFile } from './fixture.js';

const mailbox = await startMailbox();
const server = await serverForFile({
  environment: { SMTP_URL: mailbox.url, PUBLIC_URL: 'https://dispatch.example.com' },
});
after(() => mailbox.stop());

const TOLLS = { description: 'Tolls', amount: 1250 };
const lineFor = (ride) => ({ description: 'Transfer', amount: 18500, reservationId: ride.id });

async function firmWithRide(fields, details) {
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

test('an invoice shows a ride’s booked time, actual time and wait, and keeps them', async () => {
  const { operator, ride, customerId, issue, unbilled } = await firmWithRide({
    pickupAt: inHours(-3),
  });
  const pickupPlus = (minutes) => toInstant(Date.parse(ride.pickupAt) + minutes * MINUTE);
  const steps = { waiting_at_pickup: -10, in_progress: 25, completed: 100 };
  for (const [status, minutes] of Object.entries(steps)) {
    await operator.setStatus(ride, status, { at: pickupPlus(minutes) });
  }
  await operator.put(`/reservations/${ride.id}/price`, { total: 18500 });
  assert.equal((await unbilled())[0].price.suggested, 18500);

  const invoice = await issue([lineFor(ride), TOLLS]);
  const { number, subtotal, tax, total, balance } = invoice;
  assert.deepEqual([number, subtotal, tax, total, balance], [1, 19750, 1753, 21503, 21503]);
  assert.deepEqual(await unbilled(), []);
  const page = await server.visitor.get(invoice.path);
  assert.match(page, /Booked [^·]+\(1 h\) · Actual [^·]+\(1 h 15 min\) · Wait 25 min/);

  await operator.edit(ride, { durationMin: 30 });
  await operator.patch(`/customers/${customerId}`, { name: 'Southgate' });
  await operator.patch('/company', { name: 'Pier Cars', timezone: 'Asia/Tokyo' });
  await operator.put('/rates', { ...RATES, currency: 'JPY', invoiceNote: 'Due now' });
  assert.equal(await server.visitor.get(invoice.path), page);
});

test('a ride is billed once, and numbers have no gaps, however requests race or fail', async () => {
  const { operator, ride, send, numbers } = await firmWithRide();
  const stranger = await operator.book({ customerPhone: '646 555 0111' });
  const id = randomUUID();
  const answers = await Promise.all([
    send([lineFor(ride)]),
    send([lineFor(ride)]),
    send([lineFor(ride), lineFor(ride)]),
    send([lineFor(stranger)]),
    send([{ ...TOLLS, amount: 12.5 }]),
    send([]),
    send([TOLLS], { id }),
    send([TOLLS], { id }),
    send([TOLLS]),
  ]);
  const statuses = answers.map(({ status }) => status).sort();
  assert.deepEqual(statuses, [200, 201, 201, 201, 400, 400, 400, 400, 400]);
  assert.deepEqual(await numbers(''), [3, 2, 1]);
});

test('voiding keeps the invoice and frees its rides, once', async () => {
  const { ride, send, issue, act, numbers } = await firmWithRide();
  const first = await issue([lineFor(ride)]);
  await act(first, 'void');
  assertRefused(await act(first, 'payments', { amount: 1, method: 'cash' }), 400, 'invalid');
  assert.doesNotMatch(await server.visitor.get(first.path), /Pay by card/);

  assert.equal((await issue([lineFor(ride)])).number, 2);
  await act(first, 'void');
  const again = await send([TOLLS, lineFor(ride)]);
  assert.equal(again.body.fields.lines, 'Trip #1001 is already on invoice 2');
  assert.deepEqual(await numbers('q=northg'), [2, 1]);
  assert.deepEqual(await numbers('unpaid=true'), [2]);
});

test('payments can be partial, can’t overpay, count once and can be reversed', async () => {
  const { issue, act, numbers } = await firmWithRide();
  const invoice = await issue([TOLLS], { taxPercent: 0 });
  const pay = (amount, id) => act(invoice, 'payments', { id, amount, method: 'Card' });
  const id = randomUUID();
  await Promise.all([pay(250, id), pay(250, id)]);
  assert.match(await server.visitor.get(invoice.path), /harbor\?amount&#61;10\.00&#38;ref&#61;1"/);

  const raced = await Promise.all([pay(1000), pay(1000)]);
  assert.deepEqual(raced.map(({ status }) => status).sort(), [200, 400]);
  assert.deepEqual(await numbers('unpaid=true'), []);
  assertRefused(await act(invoice, 'void'), 400, 'invalid');

  const { body } = await act(invoice, `payments/${id}/reverse`);
  assert.deepEqual([body.balance, body.payments.length], [250, 2]);
  assert.deepEqual(await numbers('unpaid=true'), [1]);
});

test('an id that was given in capitals finds its customer, invoice or payment again', async () => {
  const { operator, issue, act, numbers } = await firmWithRide();
  const id = randomUUID().toUpperCase();
  await operator.post('/customers', { id, name: 'Ben Ito' });
  await issue([TOLLS], { id, customerId: id, taxPercent: 0 });
  assert.deepEqual(await numbers(`customerId=${id}`), [1]);
  await act({ id }, 'payments', { id, amount: 250, method: 'cash' });
  assert.equal((await act({ id }, `payments/${id}/reverse`)).body.balance, TOLLS.amount);
});

test('the printable page keeps users’ text as text, and can load and run nothing', async () => {
  const markup = `"'><img src=x onerror=alert(1)>`;
  const { operator, issue } = await firmWithRide({ customerName: markup }, { name: markup });
  const paymentLink = 'https://pay.example.com/?"><img>';
  await operator.put('/rates', { ...RATES, invoiceNote: markup, paymentLink });
  const { path } = await issue([{ ...TOLLS, description: markup }]);

  const inSpanish = { 'accept-language': 'es' };
  const { body, headers } = await server.visitor.call('GET', path, undefined, inSpanish);
  assert.doesNotMatch(body, /<img/);
  assert.equal(body.match(/&#60;img/g).length, 5);
  assert.match(body, /Pagar con tarjeta/);
  assert.match(headers['content-security-policy'], /^default-src 'none';style-src 'sha256-/);
  assert.equal(headers['referrer-policy'], 'no-referrer');
  assertRefused(await server.visitor.call('GET', path.slice(0, -1)), 404, 'not_found');
});

test('an emailed invoice carries its link, and counts as emailed only if it was taken', async () => {
  const { operator, issue, act } = await firmWithRide();
  const invoice = await issue([TOLLS], { taxPercent: '10 %' });
  await act(invoice, 'email', { to: 'Desk@Northgate.example' });
  const { subject, text } = await mailbox.next();
  assert.equal(subject, 'Invoice 1 from Harbor Black Car');
  assert.ok(text.includes(`$13.75.\n\nhttps://dispatch.example.com${invoice.path}\n`), text);

  const refused = await act(invoice, 'email', { to: 'unknown@northgate.example' });
  assert.match(refused.body.message, /didn’t take the email/);
  const { emailed } = await operator.get(`/invoices/${invoice.id}`);
  assert.equal(emailed.to, 'desk@northgate.example');
});

test('billing a ride changes nothing that its driver gets', async () => {
  const { operator, hire, ride, issue, act } = await firmWithRide();
  const sam = await hire('driver', 'Sam Whitaker');
  const { cursor } = await sam.get('/changes');
  await operator.edit(ride, { driverId: sam.id });
  const paths = ['/reservations', `/reservations/${ride.id}/events`, `/changes?since=${cursor}`];
  const readAll = () => Promise.all(paths.map((path) => sam.get(path)));
  const before = await readAll();

  await operator.put(`/reservations/${ride.id}/price`, { total: 18500 });
  await act(await issue([lineFor(ride)]), 'payments', { amount: 100, method: 'cash' });
  assert.deepEqual(await readAll(), before);
});
