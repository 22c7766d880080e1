import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MESSAGE_KINDS } from '../../rules/messages.js';
import { DRIVER, fieldsWhere, RIDE_FIELDS } from '../../rules/ride/fields.js';
import { MINUTE } from '../../rules/time.js';
import { bookingForm, RATES } from '../../testing/billing.js';
import { inHours, rideForm } from '../../testing/firm.js';
import { startGorush } from '../../testing/gorush.js';
import { startMailbox } from '../../testing/mailbox.js';
import { letTimePass, outboxIdle } from '../../testing/outbox.js';
import { startServer } from '../../testing/server.js';
import { startSmsGateway } from '../../testing/smsGateway.js';
import { openLive } from '../../testing/socket.js';
import { assertRefused, serverForFile, staffedFirm } from './fixture.js';

const server = await serverForFile();
const { company, operator, sam } = await staffedFirm(server);

const OFFICE_ONLY = fieldsWhere(({ shownTo }) => !shownTo?.includes(DRIVER));
const OFFICE_TEXTS = fieldsWhere(({ input, blank, shownTo }) => input && blank === '' && !shownTo);

// An email address suits every text field.
const marked = (round) =>
  Object.fromEntries(OFFICE_TEXTS.map((name, index) => [name, `zqx${round}${index}@example.com`]));

const numbersFound = async (member, q) =>
  (await member.get(`/reservations?q=${encodeURIComponent(q)}`)).reservations.map(
    ({ number }) => number,
  );

test('the office’s own fields reach no driver or visitor by any reply, frame, push or message', async (t) => {
  const outside = await Promise.all([startMailbox(), startSmsGateway(), startGorush()]);
  const [mailbox, gateway, gorush] = outside;
  const server = await startServer({
    environment: {
      SMTP_URL: mailbox.url,
      SMS_GATEWAY_URL: gateway.url,
      PUSH_GATEWAY_URL: gorush.url,
    },
  });
  t.after(() => server.stop().then(() => Promise.all(outside.map(({ stop }) => stop()))));
  const { company, operator, sam, dana } = await staffedFirm(server);
  await operator.patch(`/members/${sam.id}`, { phone: '917 555 0122' });
  await operator.put('/rates', RATES);
  await operator.put('/message-settings', { email: MESSAGE_KINDS, text: MESSAGE_KINDS });
  await sam.put('/push-token', { token: 'sam', platform: 'android' });
  const live = await openLive(sam);
  const frames = [];
  live.socket.on('message', (frame) => frames.push(JSON.parse(frame)));

  const booking = bookingForm({ id: crypto.randomUUID() });
  const path = `/reservations/${booking.id}`;
  const replies = [await server.visitor.post(`/book/${company.id}`, booking)];
  const edits = [
    { driverId: sam.id, stops: ['Pier 17'] },
    { pickupAt: inHours(25) },
    {},
    { driverId: dana.id },
  ];
  for (const [round, edit] of edits.entries()) {
    const { version } = await operator.edit(booking, { ...marked(round), ...edit });
    await letTimePass(server, 3 * MINUTE);
    for (const call of [
      ['GET', '/reservations'],
      ['GET', path],
      ['GET', `${path}/events`],
      ['GET', `/changes?since=${live.first.cursor}`],
      ['GET', '/lost-trips'],
      ['GET', '/pending-rides'],
      ['POST', `${path}/status`, { id: 'tap', status: 'on_the_way' }],
      ['POST', `${path}/report`, { id: 'report', kind: 'late' }],
      ['POST', `${path}/stops`, { index: 0 }],
      ['POST', `${path}/costs`, { kind: 'toll', amount: 650 }],
      ['POST', `${path}/seen`, { version: round < 2 ? 0 : version }],
    ]) {
      replies.push((await sam.call(...call)).body);
    }
    replies.push((await server.visitor.call('POST', `/book/${company.id}`, booking)).body);
    assert.deepEqual(await numbersFound(sam, 'zqx'), []);
  }
  const lot = [];
  for (const driver of [sam, sam, dana, dana]) {
    const { id, version } = await operator.book(marked(edits.length));
    lot.push({ reservationId: id, version, driverId: driver.id });
  }
  await operator.post('/assignments', { assignments: lot });
  await letTimePass(server, MINUTE);
  await outboxIdle(server);

  const emails = mailbox.received.map(({ subject, text }) => ({ subject, text }));
  // Dana has no push, so her news goes by email.
  assert.match(JSON.stringify(emails), /2 new trips/);
  assert.match(JSON.stringify(gorush.received), /2 new trips/);
  for (const sent of [replies, frames, emails, gateway.texts, gorush.received]) {
    assert.ok(sent.length > 1);
    assert.doesNotMatch(JSON.stringify(sent), new RegExp(`zqx|"(${OFFICE_ONLY.join('|')})":`));
  }
  assert.deepEqual(await numbersFound(operator, 'zqx3'), [1001]);
  const undeclared = Object.keys(await operator.ride(booking)).filter((name) => !RIDE_FIELDS[name]);
  assert.deepEqual(undeclared, []);
});

test('a visitor sets only the fields that are theirs to set', async () => {
  await operator.put('/rates', RATES);
  const id = crypto.randomUUID();
  const sly = { id, officeNotes: 'Paid in full', reference: 'PO 1', bags: 3, driverId: sam.id };
  await server.visitor.post(`/book/${company.id}`, bookingForm({ ...sly, flightNumber: 'BA 1' }));
  const { officeNotes, reference, bags, driverId, flightNumber } = await operator.ride({ id });
  assert.deepEqual(
    [officeNotes, reference, bags, driverId, flightNumber],
    ['', '', null, null, 'BA 1'],
  );
});

test('a visitor picks no price, series, car, customer or status', async () => {
  await operator.put('/rates', RATES);
  const car = await operator.post('/cars', { name: 'Car 1', vehicleType: 'Sedan', seats: 3 });
  const regular = await operator.book({ customerName: 'Ida Voss', customerPhone: '212 555 0177' });
  const customerOf = async ({ id }) =>
    (await operator.get(`/reservations/${id}/customer`)).customer;
  const { id: customerId } = await customerOf(regular);
  const form = bookingForm({ id: crypto.randomUUID(), customerName: 'Ida Voss' });
  const quote = await server.visitor.post(`/book/${company.id}/quote`, form);
  await server.visitor.post(`/book/${company.id}`, {
    ...form,
    price: { total: 1 },
    repeat: { weekdays: [1, 2, 3, 4, 5, 6, 7], until: inHours(24 * 9).slice(0, 10) },
    cars: 3,
    carId: car.id,
    customerId,
    copiedFrom: regular.number,
    status: 'completed',
    bookedOnline: false,
  });

  const { seriesId, carId, status, bookedOnline } = await operator.ride(form);
  assert.deepEqual([seriesId, carId, status, bookedOnline], [null, null, 'scheduled', true]);
  assert.equal((await operator.get(`/reservations/${form.id}/price`)).total, quote.total);
  assert.notEqual((await customerOf(form)).id, customerId);
  assert.equal((await numbersFound(operator, 'Ida Voss')).length, 2);
});

test('a change of bags is news to the driver, and one of office notes is not', async () => {
  const ride = await operator.book({ driverId: sam.id, bags: ' 0 ' });
  await sam.post(`/reservations/${ride.id}/seen`, { version: ride.version });
  const { cursor } = await sam.get('/changes');
  assert.ok((await operator.edit(ride, { officeNotes: 'Slow payer', reference: 'A1' })).seenAt);
  assert.deepEqual((await operator.edit(ride, { bags: 4 })).unseenChanges, { bags: 0 });
  const { notices } = await sam.get(`/changes?since=${cursor}`);
  assert.deepEqual(
    notices.map(({ title }) => title),
    ['Trip changed: bags now 4'],
  );
  assertRefused(
    await operator.call('POST', '/reservations', rideForm({ bags: 1.5 })),
    400,
    'invalid',
    'bags',
  );
});

test('an edit keeps the bags, notes and reference that it leaves out, and clears those sent blank', async () => {
  const { id, version } = await operator.book({ bags: 2, officeNotes: 'VIP', reference: 'B2' });
  const kept = await operator.put(`/reservations/${id}`, rideForm({ version }));
  assert.deepEqual([kept.bags, kept.officeNotes, kept.reference], [2, 'VIP', 'B2']);
  const cleared = await operator.edit(kept, { bags: '', officeNotes: null, reference: '' });
  assert.deepEqual([cleared.bags, cleared.officeNotes, cleared.reference], [null, '', '']);
});

test('the office finds a ride by its reference, however that is punctuated', async () => {
  const { number } = await operator.book({ driverId: sam.id, reference: 'PO-004471/B' });
  for (const q of ['PO-004471/B', 'po004471b', 'po 004471', '4471', 'okafor 4471']) {
    assert.deepEqual(await numbersFound(operator, q), [number], q);
    assert.deepEqual(await numbersFound(sam, q), [], q);
  }
});
