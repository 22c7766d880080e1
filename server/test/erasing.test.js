import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { fieldsWhere } from '../../rules/ride/fields.js';
import { startGorush } from '../../testing/gorush.js';
import { startMailbox } from '../../testing/mailbox.js';
import { outboxIdle } from '../../testing/outbox.js';
import { isOptedOut } from '../customers/optOuts.js';
import { readLogs, startReading } from '../outbox/reader.js';
import { assertRefused, contentsOf, serverForFile, staffedFirm } from './fixture.js';
import { releasedFirm } from './releasedFirm.js';

const [mailbox, gorush] = await Promise.all([startMailbox(), startGorush()]);
const server = await serverForFile({
  environment: { SMTP_URL: mailbox.url, GORUSH_URL: gorush.url },
});
after(() => Promise.all([mailbox.stop(), gorush.stop()]));
const { operator, sam, dana, company } = await staffedFirm(server);

const MARKER = /quixote|555.?01(77|88)|40\.7654321|QX ?9871/i;
const location = { lat: 40.7654321, lng: -73.9 };
const PERSON = {
  customerName: 'Alonso Quixote',
  customerPhone: '646 555 0177',
  customerEmail: 'quixote@example.com',
  passengerName: 'Dulcinea Quixote',
  passengerPhone: '646 555 0188',
  passengerNotes: 'Quixote needs a ramp',
  officeNotes: 'Quixote pays late',
  signText: 'Don Quixote',
  flightNumber: 'QX 9871',
  pickup: { text: '1 Quixote St', ...location },
  stops: ['2 Quixote St', '3 Quixote St'],
  dropoff: '4 Quixote St',
  driverId: sam.id,
  price: { total: 18500 },
};

const send = (member, ride, action, body) =>
  member.call('POST', `/reservations/${ride.id}/${action}`, { id: randomUUID(), ...body });
const toll = { kind: 'toll', amount: 1150, note: 'Quixote bridge' };

async function drive(driver, ride, ...steps) {
  for (const status of steps) await send(driver, ride, 'status', { status, location });
}

async function tablesWith(pattern, db = server.db) {
  const tables = Object.entries(await contentsOf(db));
  return tables
    .filter(([, rows]) => rows.some((row) => pattern.test(row)))
    .map(([name]) => name)
    .sort();
}

/** Rides that between them have had every kind of thing happen. */
async function eventfulRides() {
  const handedOver = await operator.book(PERSON);
  await outboxIdle(server);
  await drive(sam, handedOver, 'on_the_way', 'waiting_at_pickup', 'in_progress');
  await send(sam, handedOver, 'stops', { index: 0, text: PERSON.stops[0] });
  const [cost] = (await send(sam, handedOver, 'costs', toll)).body.costs;
  await operator.patch(`/reservations/${handedOver.id}/costs/${cost.id}`, { amount: 1250 });
  await operator.edit(handedOver, { driverId: dana.id, handoverAddress: '5 Quixote St' });
  await send(sam, handedOver, 'stops', { index: 1, text: PERSON.stops[1] });
  await send(sam, handedOver, 'costs', toll);
  await send(sam, handedOver, 'report', { kind: 'other', note: 'Quixote is cross' });
  await drive(sam, handedOver, 'completed');
  await drive(dana, handedOver, 'on_the_way', 'waiting_at_pickup', 'in_progress', 'completed');
  await operator.edit(handedOver, { dropoff: '6 Quixote St' });
  await send(dana, handedOver, 'report', { kind: 'mistake', note: 'Quixote is still aboard' });

  Object.assign(mailbox, { isDown: true });
  Object.assign(gorush, { isDown: true });
  const cancelled = await operator.book(PERSON);
  const { report } = (await send(sam, cancelled, 'report', { kind: 'other', note: 'Quixote?' }))
    .body;
  await send(operator, cancelled, 'answer', {
    reportId: report.id,
    answer: 'noted',
    note: 'Quixote!',
  });
  await operator.edit(cancelled, { pickup: '7 Quixote St', dropoff: '8 Quixote St' });
  await operator.edit(cancelled, { dropoff: PERSON.dropoff });
  return [handedOver, cancelled];
}

test('erasing a customer leaves nothing of them in any table but the invoices', async (t) => {
  await sam.put('/push-token', { token: 'sams-phone', platform: 'android' });
  await operator.patch('/message-settings', { email: ['confirmed', 'changed', 'cancelled'] });
  const bystander = await operator.ride(await operator.book());
  const rides = await eventfulRides();
  const { customer } = await operator.get(`/reservations/${rides[0].id}/customer`);
  const path = `/customers/${customer.id}`;
  const lines = [{ description: 'Deposit', amount: 5000 }];
  const invoice = await operator.post('/invoices', { customerId: customer.id, lines });

  await t.test('but not while a ride is unfinished', async () => {
    assertRefused(await operator.call('DELETE', path), 400, 'invalid');
    const counts = await operator.get(`${path}/erasure`);
    assert.deepEqual(counts, { rides: 2, unfinished: 1, unbilled: 1, invoices: 1 });
  });

  await operator.setStatus(rides[1], 'cancelled');
  await outboxIdle(server);
  await operator.patch(path, { notes: 'Quixote tilts', optedOut: true });
  const before = await Promise.all(rides.map(operator.ride));
  const isUnmarked = (name) => !before.some((ride) => MARKER.test(JSON.stringify(ride[name])));
  assert.deepEqual(fieldsWhere(({ personal }) => personal).filter(isUnmarked), []);
  assert.deepEqual(await tablesWith(MARKER), [
    'customers',
    'invoices',
    'log',
    'outbox',
    'prices',
    'reservationWords',
    'reservations',
  ]);
  const { cursor } = await sam.get('/changes');

  await operator.delete(path);
  assert.deepEqual(await tablesWith(MARKER), ['invoices']);

  await t.test('the invoice, times, costs and other people’s rides stay', async () => {
    assert.deepEqual(await operator.get(`/invoices/${invoice.id}`), invoice);
    assert.deepEqual(await operator.ride(bystander), bystander);
    const { statusTimes, legs, costs } = await operator.ride(rides[0]);
    assert.deepEqual([statusTimes, legs], [before[0].statusTimes, before[0].legs]);
    assert.deepEqual(costs, [{ ...before[0].costs[0], note: '' }]);
  });

  await t.test('devices load again', async () => {
    assert.equal((await sam.get(`/changes?since=${cursor}`)).type, 'reset');
  });

  await t.test('nothing comes back by a late tap, an edit or a reopening', async () => {
    await drive(sam, rides[1], 'on_the_way');
    await send(sam, rides[1], 'costs', toll);
    const { version } = await operator.ride(rides[1]);
    const edit = await operator.call('PUT', `/reservations/${rides[1].id}`, {
      ...before[1],
      version,
    });
    assertRefused(edit, 403, 'not_allowed');
    assertRefused(
      await send(operator, rides[1], 'status', { status: 'assigned' }),
      403,
      'not_allowed',
    );
    await outboxIdle(server);
    assert.deepEqual(await tablesWith(MARKER), ['invoices']);
  });

  await t.test('their opt-out holds, until a new profile of theirs opts back in', async () => {
    const { name, email, phone } = customer;
    const holds = () =>
      Promise.all([{ email }, { phone }].map((to) => isOptedOut(server.db, company, to)));
    const { id } = await operator.post('/customers', { name, email, phone });
    assert.deepEqual(await holds(), [true, true]);
    for (const optedOut of [true, false]) await operator.patch(`/customers/${id}`, { optedOut });
    assert.deepEqual(await holds(), [false, false]);
  });
});

test('a customer of the first release is erased as fully', async (t) => {
  const released = await releasedFirm(t);
  const [{ id }] = (await released.operator.get('/customers?q=northgate')).customers;
  const open = released.rides.find(({ number }) => number === 1004);
  await released.operator.setStatus(open, 'cancelled');
  await released.operator.delete(`/customers/${id}`);
  assert.deepEqual(await tablesWith(/northgate|555.?0148/i, released.server.db), ['invoices']);
});

test('a ride that was moved to someone else keeps its own details, and none of theirs', async () => {
  const ride = await operator.book({
    driverId: dana.id,
    customerName: 'Sancho Panza',
    customerPhone: '646 555 0133',
    customerEmail: 'panza@example.com',
    passengerName: 'Sancho Panza',
  });
  const { customer } = await operator.get(`/reservations/${ride.id}/customer`);
  await send(dana, ride, 'seen', { version: ride.version });
  await operator.edit(ride, { customerEmail: 'panza@example.org' });
  const ada = {
    customerName: 'Ada Byron',
    customerPhone: '646 555 0144',
    customerEmail: '',
    passengerName: 'Ada Byron',
  };
  await operator.edit(ride, ada);
  await outboxIdle(server);
  await operator.delete(`/customers/${customer.id}`);
  assert.deepEqual(await tablesWith(/panza|555.?0133/i), []);
  const left = await operator.ride(ride);
  assert.deepEqual(left, { ...left, ...ada, pickup: ride.pickup });
});

test('a notice that is being planned during an erasure is planned again without them', async () => {
  const { operator, company } = await server.addFirm();
  await startReading(server.db, 'slow', company.id);
  const ride = await operator.book({ customerName: 'Rocinante', passengerName: 'Rocinante' });
  await operator.setStatus(ride, 'cancelled');
  const { customer } = await operator.get(`/reservations/${ride.id}/customer`);
  async function plan({ page }) {
    await operator.call('DELETE', `/customers/${customer.id}`);
    const data = { text: `Planned for ${page.entries[0].trip.passengerName}` };
    return { items: [{ data, dueAt: 0, expiresAt: 0 }] };
  }
  const log = { write: (_, work) => work(server) };
  const look = () => readLogs({ db: server.db, log }, { name: 'slow', companies: () => [], plan });
  await look().then(look);
  assert.deepEqual(await tablesWith(/Planned for —/), ['outbox']);
  assert.deepEqual(await tablesWith(/rocinante/i), []);
});
