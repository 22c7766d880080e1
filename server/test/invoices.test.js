import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { addDays, dayOf } from '../../rules/time.js';
import { RATES } from '../../testing/billing.js';
import { inHours } from '../../testing/firm.js';
import { readReleasedInvoicePage } from '../../testing/released/index.js';
import { assertRefused } from './fixture.js';
import { releasedFirm } from './releasedFirm.js';
import { drive, firmWithRide, lineFor, mailbox, server, TOLLS } from './billingFirm.js';

test('an invoice shows a ride’s booked time, actual time and wait, and keeps them', async () => {
  const { operator, ride, customerId, issue, unbilled } = await firmWithRide({
    pickupAt: inHours(-3),
  });
  await drive(operator, ride, { waiting_at_pickup: -10, in_progress: 25, completed: 100 });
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
});

test('an emailed invoice carries its link, and counts as emailed only if it was taken', async () => {
  const { operator, issue, act } = await firmWithRide();
  const invoice = await issue([TOLLS], { taxPercent: '10 %', dueOn: '2090-06-20' });
  await act(invoice, 'email', { to: 'Desk@Northgate.example' });
  const { subject, text } = await mailbox.next();
  assert.equal(subject, 'Invoice 1 from Harbor Black Car');
  assert.ok(
    text.includes(`$13.75 · Due Jun 20, 2090.\n\nhttps://dispatch.example.com${invoice.path}\n`),
    text,
  );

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

test('a discount lowers the tax, an untaxed line bears none, and the total is never below zero', async () => {
  const { ride, issue, send } = await firmWithRide();
  const discount = { description: 'Discount', amount: -2000 };
  const invoice = await issue([lineFor(ride), discount, { ...TOLLS, untaxed: true }], {
    taxPercent: 10,
    billTo: '1 Main <St>\nNew York',
  });
  assert.deepEqual([invoice.subtotal, invoice.tax, invoice.total], [17750, 1650, 19400]);
  assert.match(
    await server.visitor.get(invoice.path),
    /1 Main &[^<]+<br \/>New York.*-\$20\.00.*Tolls<small>Not taxed/s,
  );
  assertRefused(await send([TOLLS, discount]), 400, 'invalid', 'lines');
});

test('invoices start at the first number, fall due, and are overdue until paid by check', async () => {
  const { operator, issue, act, numbers } = await firmWithRide();
  await operator.put('/rates', { firstInvoiceNumber: 5001, dueDays: 14 });
  const { issuedAt, dueOn } = await issue([TOLLS]);
  assert.equal(dueOn, addDays(dayOf(issuedAt, operator.company.timezone), 14));
  const late = await issue([TOLLS], { dueOn: addDays(dueOn, -15) });
  assert.deepEqual(await numbers('overdue=true'), [5002]);
  await act(late, 'payments', { amount: late.total, method: 'check' });
  assert.deepEqual(await numbers('overdue=true'), []);
  const lower = await operator.call('PUT', '/rates', { firstInvoiceNumber: 5002 });
  assertRefused(lower, 400, 'invalid', 'firstInvoiceNumber');
});

test('a cut-off link gets a page that says so', async () => {
  const { path } = await (await firmWithRide()).issue([TOLLS]);
  for (const cut of [path.slice(0, -3), '/invoice/']) {
    const { status, body } = await server.visitor.call('GET', cut, undefined, {
      accept: 'text/html',
    });
    assert.equal(status, 404);
    assert.match(body, /<h1>Invoice not found/);
  }
});

test('the first release’s invoice prints as it did, and is never overdue', async (t) => {
  const { server, operator } = await releasedFirm(t);
  await operator.put('/rates', { waitingRate: 6000, dueDays: 0, firstInvoiceNumber: 900 });
  const [{ path }] = (await operator.get('/invoices')).invoices;
  const asShown = (page) => page.replace(/\s+/g, ' ');
  assert.equal(asShown(await server.visitor.get(path)), asShown(await readReleasedInvoicePage()));
  assert.deepEqual((await operator.get('/invoices?overdue=true')).invoices, []);
});
