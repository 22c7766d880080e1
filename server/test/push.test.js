import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, MINUTE, SECOND } from '../../rules/time.js';
import { scratchDatabase } from '../../testing/database.js';
import { signIn } from '../../testing/firm.js';
import { startGorush } from '../../testing/gorush.js';
import { eventually, letTimePass, outboxIdle } from '../../testing/outbox.js';
import { startServer } from '../../testing/server.js';
import { staffedFirm } from './fixture.js';

const EVENING = '2040-06-20T18:00:00-04:00';
const QUARTER_PAST = '2040-06-20T18:15:00-04:00';

const register = (person, token, more) =>
  person.put('/push-token', { token, platform: 'android', language: 'en-US', ...more });

/** A firm whose dispatcher and drivers each have a phone, with their own name as its token. */
async function firmWithPhones(t) {
  const gorush = await startGorush();
  const environment = { PUSH_GATEWAY_URL: gorush.url, PUSH_IOS_TOPIC: 'com.harbor.driver' };
  const server = await startServer({ environment });
  t.after(() => gorush.stop().then(server.stop));
  const firm = await staffedFirm(server);
  for (const name of ['dispatcher', 'sam', 'dana']) await register(firm[name], name);
  async function titlesFor(token) {
    await outboxIdle(server);
    return gorush.deliveredTo(token).map(({ title }) => title);
  }
  const assign = () => firm.operator.book({ driverId: firm.sam.id, pickupAt: EVENING });
  return { ...firm, gorush, server, environment, titlesFor, assign };
}

test('a driver is pushed an assignment, what changed, a handover and a cancellation', async (t) => {
  const { operator, dana, server, titlesFor, assign } = await firmWithPhones(t);
  const ride = await assign();
  for (const change of [
    { pickupAt: QUARTER_PAST },
    { flightNumber: 'BA 117' },
    { driverId: dana.id },
  ]) {
    await outboxIdle(server);
    await operator.edit(ride, change);
  }
  await outboxIdle(server);
  await operator.setStatus(ride, 'cancelled');

  assert.deepEqual(await titlesFor('sam'), [
    'New trip: Wed, Jun 20, 2040, 6:00 PM',
    'Trip changed: pickup now 6:15 PM',
    'Trip changed: flight now BA 117',
    'Trip #1001 is no longer yours',
  ]);
  assert.deepEqual(await titlesFor('dana'), [
    'New trip: Wed, Jun 20, 2040, 6:15 PM',
    'Trip cancelled: Wed, Jun 20, 2040, 6:15 PM',
  ]);
  assert.deepEqual(await titlesFor('dispatcher'), []);
});

test('each phone gets the feed’s notice, in its own language and its platform’s form', async (t) => {
  const { sam, server, gorush, assign } = await firmWithPhones(t);
  await register(await signIn(server.url, sam.email), 'iphone', {
    platform: 'iOS',
    language: 'es',
  });
  const { cursor } = await sam.get('/changes');
  await assign();
  const [{ title, body, ...notice }] = (await sam.get(`/changes?since=${cursor}`)).notices;
  await outboxIdle(server);

  const [[android], [ios]] = ['sam', 'iphone'].map(gorush.deliveredTo);
  for (const { data } of [android, ios])
    assert.deepEqual(data.body, { ...notice, memberId: sam.id });
  assert.deepEqual(
    [android.platform, android.title, android.message, android.topic, android.android.notification],
    [2, title, body, undefined, { channel_id: 'trips', tag: notice.id }],
  );
  assert.match(android.android.ttl, /^\d+s$/);
  assert.deepEqual([ios.platform, ios.topic, ios.collapse_id], [1, 'com.harbor.driver', notice.id]);
  assert.match(ios.title, /^Viaje nuevo: .* 18:00$/);
});

test('the office is pushed a tap, but not the member who made it', async (t) => {
  const { operator, titlesFor } = await firmWithPhones(t);
  await operator.patch(`/members/${operator.id}`, { drives: true });
  await register(operator, 'operator');
  const ride = await operator.book({ driverId: operator.id });
  await operator.setStatus(ride, 'on_the_way', { asDriver: true });
  assert.deepEqual(await titlesFor('dispatcher'), ['Jo Brandt: On The Way']);
  assert.deepEqual(await titlesFor('operator'), []);
});

test('a burst of taps reaches the office as a few and a count; nothing else collapses', async (t) => {
  const { sam, server, titlesFor, assign } = await firmWithPhones(t);
  const rides = await Promise.all(Array.from({ length: 40 }, assign));
  for (const group of [rides.slice(0, 2), rides.slice(2, 20), rides.slice(20)]) {
    await Promise.all(group.map((ride) => sam.setStatus(ride, 'on_the_way')));
    await outboxIdle(server);
  }
  await sam.post(`/reservations/${rides[0].id}/report`, { id: 'r', kind: 'breakdown' });
  await letTimePass(server, MINUTE);

  const titles = await titlesFor('dispatcher');
  const single = titles.filter((title) => title === 'Sam Whitaker: On The Way').length;
  assert.ok(single >= 2 && single <= 5, `${single} came one by one`);
  assert.deepEqual(titles.slice(single), [
    'Sam Whitaker: Breakdown',
    `${40 - single} more driver updates`,
  ]);
  assert.equal((await titlesFor('sam')).length, 40);
});

test('a failed push is tried again until it goes through, and holds up no other', async (t) => {
  const { operator, dana, server, gorush, titlesFor, assign } = await firmWithPhones(t);
  gorush.isDown = true;
  await assign();
  await outboxIdle(server);
  Object.assign(gorush, { isDown: false, disabled: ['android'] });
  await letTimePass(server, 2 * MINUTE);
  Object.assign(gorush, { disabled: [], errors: { sam: 'BadDeviceToken' } });
  await operator.book({ driverId: dana.id });
  await letTimePass(server, 2 * MINUTE);
  assert.deepEqual([(await titlesFor('sam')).length, (await titlesFor('dana')).length], [0, 1]);

  gorush.errors = {};
  await letTimePass(server, 2 * MINUTE);
  await letTimePass(server, 2 * MINUTE);
  assert.equal((await titlesFor('sam')).length, 1);
});

test('a retry never brings back news that has been overtaken, or is a day old', async (t) => {
  const { operator, dana, server, gorush, titlesFor, assign } = await firmWithPhones(t);
  const ride = await assign();
  await outboxIdle(server);
  gorush.errors = { sam: 'Unavailable', dana: 'Unavailable' };
  await operator.edit(ride, { pickupAt: QUARTER_PAST });
  await operator.edit(ride, { pickupAt: '2040-06-20T19:00:00-04:00' });
  await operator.book({ driverId: dana.id });
  await outboxIdle(server);
  delete gorush.errors.sam;
  await letTimePass(server, 2 * MINUTE);
  assert.deepEqual((await titlesFor('sam')).slice(1), ['Trip changed: pickup now 7:00 PM']);

  await letTimePass(server, DAY);
  assert.deepEqual(await server.db.selectFrom('outbox').selectAll().execute(), []);
});

for (const reason of ['Requested entity was not found.', 'ExpiredToken']) {
  test(`a dead token (${reason}) is dropped, and the office sees whom a push can’t reach`, async (t) => {
    const { operator, dispatcher, dana, server, gorush, assign } = await firmWithPhones(t);
    assert.deepEqual(await register(dana, 'fake', { platform: 'local' }), {
      reachesClosedApp: false,
    });
    gorush.errors.sam = reason;
    await assign();
    await letTimePass(server, 2 * MINUTE);
    await assign();
    await operator.book({ driverId: dana.id });
    await outboxIdle(server);
    assert.equal(gorush.received.length, 1);
    assert.deepEqual(await operator.get('/push-reach'), { memberIds: [dispatcher.id] });
  });
}

test('saves go on while the gateway doesn’t answer', async (t) => {
  const { gorush, titlesFor, assign } = await firmWithPhones(t);
  const release = gorush.stall();
  await assign();
  await eventually(() => gorush.received.length === 1);
  await assign();
  assert.deepEqual(gorush.delivered, []);
  release();
  assert.equal((await titlesFor('sam')).length, 2);
});

const WAYS_TO_LOSE_A_PHONE = {
  'field case 4: someone else signs in on it': ({ dana }) => register(dana, 'sam'),
  'they sign out': ({ sam }) => sam.post('/auth/logout', { refreshToken: sam.refreshToken }),
  'they turn notifications off': ({ sam }) => sam.delete('/push-token'),
  'they are disabled': ({ operator, sam }) =>
    operator.patch(`/members/${sam.id}`, { active: false }),
  async 'they are disabled and then enabled'({ operator, sam }) {
    for (const active of [false, true]) await operator.patch(`/members/${sam.id}`, { active });
  },
};

for (const [way, lose] of Object.entries(WAYS_TO_LOSE_A_PHONE)) {
  test(`${way}, and a driver’s phone gets no more of their pushes, waiting or new`, async (t) => {
    const firm = await firmWithPhones(t);
    const { operator, gorush, server, titlesFor, assign } = firm;
    gorush.isDown = true;
    const ride = await assign();
    await outboxIdle(server);
    await lose(firm);
    await outboxIdle(server);
    gorush.isDown = false;
    await operator.edit(ride, { flightNumber: 'BA 117' });
    await letTimePass(server, 2 * MINUTE);
    assert.deepEqual(await titlesFor('sam'), []);
  });
}

test('two servers on one database send each push once', async (t) => {
  const { server, environment, gorush, assign } = await firmWithPhones(t);
  const second = await startServer({ environment, place: server.place });
  await Promise.all(Array.from({ length: 150 }, assign));
  await outboxIdle(server).finally(second.stop);
  assert.equal(gorush.received.length, 150);
  assert.equal(new Set(gorush.received.map((it) => it.notif_id)).size, 150);
});

test('another server takes over a push only once its lease has run out', async (t) => {
  const { operator, dana, server, environment, gorush, assign } = await firmWithPhones(t);
  const release = gorush.stall();
  const tokens = () => gorush.received.map(({ tokens }) => tokens[0]);
  await assign();
  await eventually(() => tokens().length === 1);
  const second = await startServer({ environment, place: server.place });
  await operator.book({ driverId: dana.id });
  await eventually(() => tokens().includes('dana'));
  assert.deepEqual(tokens(), ['sam', 'dana']);

  second.advanceClock(31 * SECOND);
  await eventually(() => tokens().lastIndexOf('sam') > 0)
    .finally(release)
    .finally(second.stop);
});

test('with no gateway nothing is queued, and setting one later sends no old news', async (t) => {
  const [gorush, place] = await Promise.all([startGorush(), scratchDatabase()]);
  const environment = { PUSH_GATEWAY_URL: gorush.url };
  let server = await startServer({ environment, place });
  t.after(() => server.stop().then(place.remove).then(gorush.stop));
  const firm = await staffedFirm(server);
  await register(firm.sam, 'sam');

  for (const settings of [{}, environment]) {
    await server.stop();
    server = await startServer({ environment: settings, place });
    await (await signIn(server.url, firm.operator.email)).book({ driverId: firm.sam.id });
    await outboxIdle(server);
  }
  assert.deepEqual(
    gorush.received.map(({ data }) => data.body.number),
    [1002],
  );
});
