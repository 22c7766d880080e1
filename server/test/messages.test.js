import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MESSAGE_KINDS } from '../../rules/messages.js';
import { MINUTE, SECOND } from '../../rules/time.js';
import { bookingForm, RATES } from '../../testing/billing.js';
import { inHours, signIn } from '../../testing/firm.js';
import { startMailbox } from '../../testing/mailbox.js';
import { letTimePass, outboxIdle } from '../../testing/outbox.js';
import { startServer } from '../../testing/server.js';
import { startSmsGateway } from '../../testing/smsGateway.js';
import { assertRefused } from './fixture.js';

const EVENING = '2040-06-20T18:00:00-04:00';
const CUSTOMER = '+12125550148';
const PASSENGER = '+16465550111';
const DRIVER = '+19175550122';

async function firmThatSends(t, settings) {
  const [mailbox, gateway] = await Promise.all([startMailbox(), startSmsGateway()]);
  const environment = { SMTP_URL: mailbox.url, SMS_GATEWAY_URL: gateway.url };
  const server = await startServer({ environment });
  t.after(() => server.stop().then(mailbox.stop).then(gateway.stop));
  const { company, operator, hire } = await server.addFirm();
  const sam = await hire('driver', 'Sam Whitaker', { phone: '917.555.0122' });
  if (settings) await operator.put('/message-settings', { ...settings, driverNews: false });

  const idle = (result) => outboxIdle(server).then(() => result);
  const book = (fields) =>
    operator
      .book({ pickupAt: EVENING, customerEmail: 'desk@example.com', driverId: sam.id, ...fields })
      .then(idle);

  async function outcomesOf({ id }) {
    const office = await signIn(server.url, operator.email);
    const { history } = await office.get(`/reservations/${id}/history`);
    const messages = history.flatMap(({ message }) => message ?? []);
    return messages.map(({ channel, kind, outcome }) => `${channel} ${kind} ${outcome}`);
  }
  return { company, operator, sam, server, mailbox, gateway, idle, book, outcomesOf };
}

test('the passenger is told which car is on its way', async (t) => {
  const { operator, sam, server, gateway, book } = await firmThatSends(t, {
    email: [],
    text: ['changed', 'on_the_way'],
  });
  const car = await operator.post('/cars', {
    name: 'Black Escalade',
    plate: 'T100400C',
    vehicleType: 'SUV',
    seats: 6,
  });
  const ride = await operator.edit(await book({ driverId: sam.id }), { carId: car.id });
  await sam.setStatus(ride, 'on_the_way');
  await outboxIdle(server);
  assert.equal(gateway.texts.length, 1);
  assert.match(
    JSON.stringify(gateway.texts),
    /Arrivals\. The car is Black Escalade \(T100400C\)\./,
  );
});

test('the customer and the passenger hear of each turn of a ride, and its history says so', async (t) => {
  const firm = await firmThatSends(t, { email: ['confirmed'], text: MESSAGE_KINDS });
  const { operator, sam, server, mailbox, gateway, idle, book, outcomesOf } = firm;
  const ride = await book({ passengerPhone: '646 555 0111', passengerName: '<b>{{when}}</b>' });
  await operator.edit(ride, { passengerNotes: 'Tips badly' }).then(idle);
  await operator.edit(ride, { pickupAt: '2040-06-20T18:15:00-04:00' }).then(idle);
  for (const step of ['on_the_way', 'waiting_at_pickup'])
    await sam.setStatus(ride, step).then(idle);
  await operator.setStatus(ride, 'on_the_way').then(idle);
  const { version } = await operator.setStatus(ride, 'cancelled');
  await letTimePass(server, 2 * SECOND);

  assert.deepEqual(gateway.textsTo(CUSTOMER), [
    'Harbor Black Car: Your ride #1001 is confirmed for Wed, Jun 20, 2040, 6:00 PM, from JFK Terminal 4, Arrivals.',
    'Harbor Black Car: Your ride #1001 on Wed, Jun 20, 2040, 6:00 PM has changed: pickup now Wed, Jun 20, 2040, 6:15 PM.',
    'Harbor Black Car: Your ride #1001 on Wed, Jun 20, 2040, 6:15 PM is cancelled.',
  ]);
  assert.deepEqual(gateway.textsTo(PASSENGER), [
    'Harbor Black Car: Your driver, Sam Whitaker, is on the way to JFK Terminal 4, Arrivals.',
    'Harbor Black Car: Your driver, Sam Whitaker, has arrived at JFK Terminal 4, Arrivals.',
  ]);
  const [{ to, subject, text, html }, ...others] = mailbox.received;
  assert.deepEqual(
    [to.text, subject, html, others],
    ['desk@example.com', 'Harbor Black Car: Ride #1001 is confirmed', false, []],
  );
  assert.match(text, /Passenger: <b>{{when}}<\/b>\n.*\nDrop-off: 768 5th Ave/);
  assert.deepEqual((await outcomesOf(ride)).sort(), [
    'email confirmed sent',
    ...['arrived', 'cancelled', 'changed', 'confirmed', 'on_the_way'].map(
      (it) => `text ${it} sent`,
    ),
  ]);
  assert.equal((await operator.ride(ride)).version, version, 'a send makes no edit stale');
});

test('customers get nothing at first, and turning it on sends no old news', async (t) => {
  const { operator, mailbox, gateway, book } = await firmThatSends(t);
  assert.deepEqual(await operator.get('/message-settings'), {
    email: [],
    text: [],
    driverNews: true,
    language: 'en',
  });
  await book({ driverId: null });
  await operator.put('/message-settings', { email: ['Confirmed'], language: 'es' });
  await book({ driverId: null });
  assert.deepEqual(
    mailbox.received.map(({ subject }) => subject),
    ['Harbor Black Car: Viaje #1002 confirmado'],
  );
  assert.deepEqual(gateway.texts, []);
});

test('a channel that the server lacks can’t be turned on', async (t) => {
  const server = await startServer();
  t.after(server.stop);
  const { operator } = await server.addFirm();
  const answer = await operator.call('PUT', '/message-settings', { text: ['arrived'] });
  assertRefused(answer, 400, 'invalid', 'text');
});

test('an online request is confirmed once, when it first gets a driver', async (t) => {
  const firm = await firmThatSends(t, { email: ['confirmed', 'changed'] });
  const { company, operator, sam, server, mailbox, idle } = firm;
  await operator.put('/rates', RATES);
  await server.visitor.post(`/book/${company.id}`, bookingForm());
  const [ride] = (await operator.get('/reservations')).reservations;
  await operator.edit(ride, { flightNumber: 'BA 117' }).then(idle);
  assert.deepEqual(mailbox.received, []);

  for (const driverId of [sam.id, null, sam.id]) await operator.edit(ride, { driverId }).then(idle);
  assert.deepEqual(await firm.outcomesOf(ride), ['email confirmed sent']);
});

test('a ride that is booked, cancelled and restored while mail is down is confirmed once, with its hours', async (t) => {
  const firm = await firmThatSends(t, { email: ['confirmed', 'cancelled'] });
  const { operator, server, mailbox, idle, book } = firm;
  mailbox.isDown = true;
  const ride = await book({ serviceType: 'hourly', durationMin: 180 });
  for (const status of ['cancelled', 'assigned']) await operator.setStatus(ride, status).then(idle);
  mailbox.isDown = false;
  await letTimePass(server, 10 * MINUTE);
  assert.deepEqual(
    mailbox.received.map(({ text }) => text.match(/is confirmed|for 3 h/g)),
    [['is confirmed', 'for 3 h']],
  );
});

test('a customer who opted out gets nothing, while their driver is still reminded', async (t) => {
  const firm = await firmThatSends(t, { email: ['confirmed'], text: MESSAGE_KINDS });
  const { operator, sam, server, mailbox, gateway, book } = firm;
  await operator.post('/customers', { name: 'Northgate Capital', phone: CUSTOMER, optedOut: true });
  await sam.setStatus(await book({ passengerPhone: PASSENGER }), 'on_the_way');
  await book();
  await letTimePass(server, 5 * MINUTE);
  assert.deepEqual([mailbox.received, gateway.texts.map(({ to }) => to)], [[], [DRIVER]]);
});

test('what is out of date isn’t sent', async (t) => {
  const firm = await firmThatSends(t, { text: MESSAGE_KINDS });
  const { operator, sam, gateway, idle, book, outcomesOf } = firm;
  const ride = await book({ pickupAt: inHours(-8) });
  await sam.setStatus(ride, 'on_the_way', { at: inHours(-1) }).then(idle);
  await operator.setStatus(ride, 'cancelled').then(idle);
  assert.deepEqual(gateway.texts, []);
  assert.deepEqual(await outcomesOf(ride), ['text on_the_way outdated']);
});

test('a driver gets one reminder, five minutes after what they haven’t seen', async (t) => {
  const { operator, sam, server, gateway, book } = await firmThatSends(t, { text: ['unseen'] });
  const ride = await book();
  const see = async () =>
    sam.post(`/reservations/${ride.id}/seen`, { version: (await sam.ride(ride)).version });
  const textsAfter = (minutes) =>
    letTimePass(server, minutes * MINUTE).then(() => gateway.textsTo(DRIVER));

  assert.deepEqual(await textsAfter(3), []);
  await see();
  await operator.edit(ride, { flightNumber: 'BA 117' });
  assert.deepEqual(await textsAfter(3), []);
  await operator.edit(ride, { passengerCount: 3 });
  assert.deepEqual(await textsAfter(2), [
    `Harbor Black Car: Trip #1001 on Wed, Jun 20, 2040, 6:00 PM (Amara Okafor) has changed: flight now BA 117; passengers now 3.\nPlease open the app: ${server.url}/app/trip/${ride.id}`,
  ]);
  await operator.setStatus(ride, 'cancelled');
  assert.match((await textsAfter(5))[1], /Trip #1001 on .* is cancelled/);
});

test('failures are retried, and the history shows how each ended', async (t) => {
  const firm = await firmThatSends(t, { email: ['cancelled'], text: ['confirmed', 'on_the_way'] });
  const { operator, sam, server, gateway, book, outcomesOf } = firm;
  gateway.isDown = true;
  const ride = await book();
  Object.assign(gateway, { isDown: false, state: 'Pending' });
  for (let tries = 0; tries < 2; tries++) await letTimePass(server, 2 * MINUTE);
  assert.deepEqual(await outcomesOf(ride), ['text confirmed delayed']);
  gateway.state = 'Failed';
  await letTimePass(server, 2 * MINUTE);
  assert.equal(gateway.texts.length, 1);

  const misspelt = await book({ customerPhone: '555-01', customerEmail: 'unknown@example.com' });
  await operator.setStatus(misspelt, 'cancelled');
  gateway.isDown = true;
  await sam.setStatus(ride, 'on_the_way');
  await letTimePass(server, 15 * MINUTE);

  assert.deepEqual(await outcomesOf(misspelt), [
    'text confirmed refused',
    'email cancelled refused',
  ]);
  assert.deepEqual((await outcomesOf(ride)).slice(1), [
    'text confirmed failed',
    'text on_the_way delayed',
    'text on_the_way failed',
  ]);
});

test('no text goes to an extension’s switchboard, or to what was typed in place of a number', async (t) => {
  const { gateway, book, outcomesOf } = await firmThatSends(t, { text: ['confirmed'] });
  for (const customerPhone of ['212-555-0160 ext. 101', '212-555-0160,202', '000-000-0000'])
    assert.deepEqual(await outcomesOf(await book({ customerPhone })), ['text confirmed refused']);
  assert.deepEqual(gateway.texts, []);
});

test('a text whose answer was lost goes out once', async (t) => {
  const { server, gateway, book, outcomesOf } = await firmThatSends(t, { text: ['confirmed'] });
  gateway.losesAnswers = true;
  const ride = await book();
  for (let tries = 0; tries < 2; tries++) await letTimePass(server, 2 * MINUTE);
  assert.equal(gateway.texts.length, 1);
  assert.deepEqual(await outcomesOf(ride), ['text confirmed delayed', 'text confirmed sent']);
});
