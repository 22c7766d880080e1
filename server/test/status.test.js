import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DRIVER_STEPS } from '../../rules/status.js';
import { DAY } from '../../rules/time.js';
import { inHours, signIn } from '../../testing/firm.js';
import { pruneOutcomes } from '../reservations/pruneOutcomes.js';
import { assertRefused, serverForFile, staffedFirm } from './fixture.js';

const server = await serverForFile();
const { operator, dispatcher, sam, dana, hire } = await staffedFirm(server);
const location = { lat: 40.6441, lng: -73.7823 };

const samsRide = () => dispatcher.book({ driverId: sam.id });
const attempt = (member, ride, body) =>
  member.call('POST', `/reservations/${ride.id}/status`, body);
const eventsOf = async (ride) => (await operator.get(`/reservations/${ride.id}/events`)).events;
const refusalsOf = async (ride) =>
  (await operator.get(`/reservations/${ride.id}/history`)).history.filter(
    ({ kind }) => kind === 'refused',
  );

test('a driver steps through the trip, and each tap keeps its own time and place', async () => {
  const ride = await samsRide();
  const taps = DRIVER_STEPS.map((status, index) => ({
    id: randomUUID(),
    status,
    at: inHours(index - 5),
    location,
  }));
  for (const tap of taps) await sam.setStatus(ride, tap.status, tap);

  const [, ...events] = await eventsOf(ride);
  assert.deepEqual(
    events.map(({ id, status, at, location: place }) => ({ id, status, at, location: place })),
    taps,
  );
  const done = await operator.ride(ride);
  assert.deepEqual(
    DRIVER_STEPS.map((step) => done.statusTimes[step]),
    taps.map(({ at }) => at),
  );
  assert.deepEqual(
    [done.status, done.version, done.lastDriverLocation],
    ['completed', 5, location],
  );
});

test('a driver can’t skip, repeat, go back or cancel', async () => {
  const ride = await sam.setStatus(await samsRide(), 'on_the_way');
  for (const status of ['in_progress', 'on_the_way', 'assigned', 'scheduled', 'cancelled']) {
    assertRefused(await attempt(sam, ride, { status }), 403, 'not_allowed');
  }
  const after = await sam.ride(ride);
  assert.deepEqual({ ...after, seq: ride.seq }, ride);
});

test('a time far ahead becomes the time received', async () => {
  const ride = await samsRide();
  await sam.setStatus(ride, 'on_the_way', { at: inHours(1) });
  const event = (await eventsOf(ride)).at(-1);
  assert.equal(event.at, event.receivedAt);
});

test('a repeated tap changes nothing, even after the ride has gone to someone else', async () => {
  const ride = await samsRide();
  const tap = { id: randomUUID() };
  const [first, second] = await Promise.all(
    [1, 2].map(() => sam.setStatus(ride, 'on_the_way', tap)),
  );
  assert.deepEqual(second, first);
  const { seq } = await dispatcher.edit(ride, { driverId: dana.id });
  const { id, version, number, pickupAt } = first;
  assert.deepEqual(await sam.setStatus(ride, 'on_the_way', tap), {
    id,
    seq,
    removed: true,
    lostTrips: [{ id, version, number, pickupAt }],
  });
  assert.deepEqual(
    (await eventsOf(ride)).map(({ status }) => status),
    ['assigned', 'on_the_way', 'assigned'],
  );
});

test('a tap on a cancelled ride is noted once, and stays refused when the ride is back', async () => {
  const ride = await dispatcher.setStatus(await samsRide(), 'cancelled');
  const tap = { id: randomUUID(), status: 'on_the_way' };
  assertRefused(await attempt(sam, ride, tap), 403, 'not_allowed');
  await dispatcher.setStatus(ride, 'assigned', { version: ride.version });
  assertRefused(await attempt(sam, ride, tap), 403, 'not_allowed');
  assert.deepEqual(
    (await refusalsOf(ride)).map(({ reason }) => reason),
    ['cancelled'],
  );
});

test('a former driver’s tap is noted in the history, and a stranger’s is not', async () => {
  const ride = await dispatcher.edit(await samsRide(), { driverId: null });
  for (const driver of [sam, dana])
    assertRefused(await attempt(driver, ride, { status: 'on_the_way' }), 403, 'forbidden');
  assert.deepEqual(
    (await refusalsOf(ride)).map(({ byMemberId }) => byMemberId),
    [sam.id],
  );
});

test('taps made before the office set or skipped their steps take those steps', async () => {
  const ride = await dispatcher.setStatus(await samsRide(), 'in_progress');
  const arrival = { at: inHours(-1), location };
  const after = await sam.setStatus(ride, 'waiting_at_pickup', arrival);
  assert.deepEqual(
    [after.status, after.statusTimes.waiting_at_pickup],
    ['in_progress', arrival.at],
  );
  assertRefused(
    await attempt(sam, ride, { status: 'waiting_at_pickup', ...arrival }),
    403,
    'not_allowed',
  );
  assert.deepEqual((await sam.setStatus(ride, 'in_progress')).statusTimes, after.statusTimes);
});

test('a change of driver starts an unfinished ride over, and leaves a finished one', async () => {
  const ride = await sam.setStatus(await samsRide(), 'on_the_way', { location });
  const moved = await dispatcher.edit(ride, { driverId: dana.id });
  assert.deepEqual(
    [moved.status, moved.driverName, moved.lastDriverLocation],
    ['assigned', 'Dana Cole', null],
  );
  assert.deepEqual(Object.keys(moved.statusTimes), ['assigned']);
  assert.equal((await dispatcher.edit(ride, { driverId: null })).status, 'scheduled');
  await dispatcher.setStatus(ride, 'completed');
  assert.equal((await dispatcher.edit(ride, { driverId: sam.id })).status, 'completed');
});

test('a ride’s next driver doesn’t learn where the last one was', async () => {
  const ride = await sam.setStatus(await samsRide(), 'on_the_way', { location });
  const placesFor = async (member) =>
    (await member.get(`/reservations/${ride.id}/events`)).events.flatMap((it) => it.location ?? []);
  assert.deepEqual(await placesFor(sam), [location]);

  await dispatcher.setStatus(ride, 'cancelled');
  await dispatcher.edit(ride, { driverId: dana.id });
  assert.deepEqual([await placesFor(dana), await placesFor(dispatcher)], [[], [location]]);
  assert.equal((await dana.ride(ride)).lastDriverLocation, null);
});

test('scheduled clears the driver, and assigned needs one', async () => {
  const ride = await dispatcher.setStatus(await samsRide(), 'scheduled');
  assert.deepEqual([ride.driverId, ride.driverName], [null, null]);
  assertRefused(
    await attempt(dispatcher, ride, { status: 'assigned' }),
    400,
    'invalid',
    'driverId',
  );
});

test('moving back clears later times, keeps that step’s, and leaves the events', async () => {
  const ride = await sam.setStatus(await samsRide(), 'on_the_way', { at: inHours(-1) });
  await sam.setStatus(ride, 'waiting_at_pickup');
  assert.deepEqual((await dispatcher.setStatus(ride, 'on_the_way')).statusTimes, ride.statusTimes);
  assert.equal((await eventsOf(ride)).length, 4);
});

test('the office’s status change is refused when its copy is stale', async () => {
  const ride = await samsRide();
  await sam.setStatus(ride, 'on_the_way');
  assertRefused(
    await attempt(dispatcher, ride, { status: 'cancelled', version: ride.version }),
    409,
    'stale_version',
  );
});

test('asDriver holds an office member to the driver’s rules', async () => {
  const owner = await hire('operator', 'Ivo Marchetti', { drives: true });
  const ride = await owner.book({ driverId: owner.id });
  assertRefused(
    await attempt(owner, ride, { status: 'completed', asDriver: true }),
    403,
    'not_allowed',
  );
  assertRefused(
    await attempt(owner, await samsRide(), { status: 'on_the_way', asDriver: true }),
    403,
    'forbidden',
  );
  assert.equal(
    (await owner.setStatus(ride, 'on_the_way', { asDriver: true })).status,
    'on_the_way',
  );
});

test('a ride’s history comes a page at a time, from the latest back', async () => {
  const [ride, other] = [await samsRide(), await samsRide()];
  for (const status of DRIVER_STEPS) await sam.setStatus(ride, status);
  const read = (query) => operator.get(`/reservations/${ride.id}/history?${query}`);
  const { history } = await read('');
  const latest = await read('limit=3');
  assert.deepEqual(latest.history, history.slice(2));
  assert.deepEqual(await read(`limit=2&after=${latest.next}`), {
    history: history.slice(0, 2),
    next: null,
  });
  assert.deepEqual((await read(`after=${other.seq}`)).history, []);
});

test('a tap that is sent again after its outcome was pruned still changes nothing', async (t) => {
  const [ride, later] = [
    await samsRide(),
    await dispatcher.book({ driverId: sam.id, pickupAt: inHours(100) }),
  ];
  async function tapAll(driver) {
    const statuses = [];
    for (const [trip, status] of [
      [ride, 'on_the_way'],
      [ride, 'completed'],
      [later, 'on_the_way'],
    ])
      statuses.push(
        (await attempt(driver, trip, { id: `${trip.number} ${status}`, status })).status,
      );
    return { statuses, seq: (await driver.ride(ride)).seq };
  }
  const first = await tapAll(sam);
  server.advanceClock(9 * DAY);
  t.after(() => server.advanceClock(-9 * DAY));
  await pruneOutcomes(server);

  const kept = server.db
    .selectFrom('outcomes')
    .select('id')
    .where('reservationId', 'in', [ride.id, later.id]);
  assert.deepEqual(await kept.orderBy('id').execute(), [
    { id: `${ride.number} completed` },
    { id: `${later.number} on_the_way` },
  ]);
  assert.deepEqual(await tapAll(await signIn(server.url, sam.email)), first);
});
