import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { clockOf, dayOf } from '../../rules/time.js';
import { rideForm } from '../../testing/firm.js';
import { startMailbox } from '../../testing/mailbox.js';
import { outboxIdle } from '../../testing/outbox.js';
import { assertRefused, serverForFile, staffedFirm } from './fixture.js';

const mailbox = await startMailbox();
const server = await serverForFile({ environment: { SMTP_URL: mailbox.url } });
after(mailbox.stop);
const { company, operator, sam, dana } = await staffedFirm(server);

// A Monday. The clocks go forward on the Sunday after it.
const FIRST = '2040-03-05T07:15:00-05:00';
const TWICE_A_WEEK = { weekdays: [1, 4], until: '2040-03-15' };

const local = ({ pickupAt }) =>
  `${dayOf(pickupAt, company.timezone).slice(5)} ${clockOf(pickupAt, company.timezone)}`;

async function seriesOf({ seriesId }) {
  const { reservations } = await operator.get('/reservations?limit=1000');
  return reservations.filter((ride) => ride.seriesId === seriesId);
}

const book = (fields) =>
  operator.book({ pickupAt: FIRST, repeat: TWICE_A_WEEK, ...fields }).then(seriesOf);

const pricesOf = (rides) =>
  Promise.all(rides.map(async ({ id }) => (await operator.get(`/reservations/${id}/price`)).total));

test('a series shares a local time, a customer and a price, which stays out of its rides', async () => {
  await Promise.all([1, 2].map(() => operator.post('/customers', { name: 'Ann Lee' })));
  const rides = await book({ customerName: 'Ann Lee', customerPhone: '', price: { total: 13579 } });
  assert.deepEqual(rides.map(local), ['03-05 07:15', '03-08 07:15', '03-12 07:15', '03-15 07:15']);
  assert.deepEqual(await pricesOf(rides), Array(4).fill(13579));
  assert.doesNotMatch(JSON.stringify(rides), /"price"|:13579/);
  assert.equal((await operator.get('/customers?q=Ann Lee')).customers.length, 3);
});

test('a repeat of a series’ id makes only the rides that are missing', async () => {
  const id = randomUUID();
  const early = await book({ id, repeat: { ...TWICE_A_WEEK, until: '2040-03-08' } });
  const [whole, again] = await Promise.all([book({ id }), book({ id })]);
  assert.equal(whole.length, 4);
  assert.deepEqual([whole.slice(0, 2), again], [early, whole]);
});

test('a series is refused whole if it is too long, ends too soon or has a faulty ride', async () => {
  const before = await operator.get('/reservations?limit=1000');
  for (const [fields, faulty] of [
    [{ repeat: { weekdays: [1, 2, 3, 4, 5, 6, 7], until: '2041-03-06' } }, 'repeat'],
    [{ repeat: { weekdays: [1], until: '2040-03-04' } }, 'repeat'],
    [{ repeat: { weekdays: [], until: '2040-04-04' } }, 'repeat'],
    [{ repeat: TWICE_A_WEEK, driverId: 'nobody' }, 'driverId'],
    [{ cars: 3, price: { total: -1 } }, 'price'],
  ]) {
    const form = rideForm({ pickupAt: FIRST, ...fields });
    assertRefused(await operator.call('POST', '/reservations', form), 400, 'invalid', faulty);
  }
  assert.deepEqual(await operator.get('/reservations?limit=1000'), before);
});

test('of several cars, only one gets the driver, also in the rides that follow', async () => {
  const repeat = { weekdays: [1], until: '2040-03-12' };
  const rides = await book({ cars: 3, repeat, driverId: sam.id });
  await operator.edit(rides[1], { driverId: dana.id, following: true });
  const cars = (await seriesOf(rides[0])).map((ride) => [ride.carInGroup.number, ride.driverId]);
  const oneDay = [sam.id, dana.id, null].map((driverId, index) => [index + 1, driverId]);
  assert.deepEqual(cars, [...oneDay, ...oneDay]);
});

test('the rides that follow take only what changed and keep their dates, unless they have begun', async () => {
  const [first, second, begun, last] = await book({ driverId: sam.id });
  await sam.setStatus(begun, 'on_the_way');
  await operator.edit(last, { pickupAt: '2040-03-16T07:15-04:00', bags: 4, signText: 'VIP' });
  const changes = { pickupAt: '2040-03-09T08:00-05:00', passengerName: 'Wen Zhao' };
  await operator.edit(second, { ...changes, price: { total: 9000 }, following: true });

  const rides = await seriesOf(first);
  assert.deepEqual(
    rides.map((ride) => [local(ride), ride.passengerName, ride.signText, ride.bags]),
    [
      ['03-05 07:15', 'Amara Okafor', 'Amara Okafor', null],
      ['03-09 08:00', 'Wen Zhao', 'Wen Zhao', null],
      ['03-12 07:15', 'Amara Okafor', 'Amara Okafor', null],
      ['03-16 08:00', 'Wen Zhao', 'VIP', 4],
    ],
  );
  assert.deepEqual(await pricesOf(rides), [null, 9000, null, 9000]);
});

test('an edit that reached only some of the rides that follow is finished by naming its fields', async () => {
  const [first, second, , last] = await book();
  for (const ride of [first, second]) await operator.edit(ride, { bags: 2 });
  await operator.edit(last, { signText: 'VIP' });
  await operator.edit(first, { following: true, changedEarlier: ['bags'] });
  const rides = await seriesOf(first);
  assert.deepEqual(
    rides.map(({ bags }) => bags),
    [2, 2, 2, 2],
  );
  assert.equal(rides[3].signText, 'VIP');
});

test('a later ride that a change doesn’t fit is named, and the others take it', async () => {
  const [first, second] = await book({ serviceType: 'hourly' });
  await operator.edit(second, { dropoff: null });
  const form = { ...first, serviceType: 'tour', following: true };
  const { status, body } = await operator.call('PUT', `/reservations/${first.id}`, form);
  assert.equal(status, 400);
  assert.match(body.message, new RegExp(`was saved, except .*: #${second.number}$`));
  const types = (await seriesOf(first)).map(({ serviceType }) => serviceType);
  assert.deepEqual(types, ['tour', 'hourly', 'tour', 'tour']);
});

test('a ride that was handed over with its passenger aboard has begun', async () => {
  const [first, second] = await book({ driverId: sam.id });
  await operator.setStatus(second, 'in_progress');
  await operator.edit(second, { driverId: dana.id, handoverAddress: 'Exit 9' });
  await operator.setStatus(first, 'cancelled', { following: true });
  assert.equal((await operator.ride(second)).status, 'assigned');
});

test('cancelling those that follow spares earlier and begun rides, and is the office’s alone', async () => {
  const [first, second, begun] = await book({ driverId: sam.id });
  await sam.setStatus(begun, 'on_the_way');
  const cancel = (who, more) =>
    who.call('POST', `/reservations/${second.id}/status`, {
      status: 'cancelled',
      following: true,
      ...more,
    });
  const statuses = async () => (await seriesOf(first)).map(({ status }) => status);

  assertRefused(await cancel(sam), 400, 'invalid', 'following');
  assertRefused(await cancel(operator, { version: 0 }), 409, 'stale_version');
  assert.deepEqual(await statuses(), ['assigned', 'assigned', 'on_the_way', 'assigned']);
  await cancel(operator);
  assert.deepEqual(await statuses(), ['assigned', 'cancelled', 'on_the_way', 'cancelled']);
});

test('the customer and the driver get one notice for each act on a series', async () => {
  await operator.patch('/message-settings', { email: ['confirmed', 'changed', 'cancelled'] });
  const { cursor } = await dana.get('/changes');
  const [first] = await book({ driverId: dana.id, customerEmail: 'desk@example.com' });
  await outboxIdle(server);
  await operator.edit(first, { pickup: '200 West St', following: true });
  await outboxIdle(server);
  await operator.setStatus(first, 'cancelled', { following: true });
  await outboxIdle(server);

  assert.deepEqual(
    mailbox.received
      .filter(({ to }) => to.text === 'desk@example.com')
      .map(({ text }) => text.includes('4 rides')),
    [true, true, true],
  );
  assert.equal((await dana.get(`/changes?since=${cursor}`)).notices.length, 3);
});
