import assert from 'node:assert/strict';
import { test } from 'node:test';
import { selectConnection } from '../../app/store/connection.js';
import { selectRefused, selectWaiting } from '../../app/store/queue.js';
import { selectMember } from '../../app/store/session.js';
import { selectRides } from '../../app/store/shownRides.js';
import { DRIVER } from '../../rules/ride/fields.js';
import { stepTimesOf } from '../../rules/ride/legs.js';
import { rideFor } from '../../rules/ride/readers.js';
import { HOUR, MINUTE, SECOND } from '../../rules/time.js';
import { waitOf } from '../../rules/wait.js';
import { inHours } from '../../testing/firm.js';
import { FAULTS } from '../faults.js';
import { FATES } from '../world/network.js';
import { pause } from '../world/stage.js';
import { befalls, pass, samsPhone, stage, until } from './fixture.js';

test('field case 4: B gets nothing of A’s after an offline sign-out, and A’s taps arrive', async (t) => {
  const { app, network, disk, keychain, office, ride, other, sam, dana, grantFor, tap, arrived } =
    await samsPhone(t);
  const [{ refreshToken }] = JSON.parse(keychain.rows.get('signIns'));
  network.loseSignal();
  const made = [await tap(ride), await tap(ride)];
  await until(app.client.signOut());
  await until(app.restart());

  const notices = [];
  app.client.onNotices((batch) => notices.push(...batch));
  network.hasSignal = true;
  await until(app.client.signIn(await grantFor(dana)));
  assert.deepEqual(app.select(selectWaiting), []);
  await pass(2 * SECOND);
  await office.edit(other, { passengerNotes: 'For Sam alone' });
  const danas = await office.book({ driverId: dana.id });
  await pass(MINUTE);

  assert.deepEqual([...app.select(selectRides).keys()], [danas.id]);
  assert.deepEqual(
    notices.map(({ reservationId }) => reservationId),
    [danas.id],
  );
  assert.deepEqual(await arrived(), made);
  assert.ok(!JSON.stringify([...disk.rows, ...keychain.rows]).includes(sam.id));
  await assert.rejects(office.send('POST', '/auth/refresh', { refreshToken }), /unauthorized/);
});

for (const [name, path] of Object.entries({ refresh: /refresh/, list: /reservations\?/ })) {
  test(`field case 5: A’s slow ${name} reply is thrown away once B has signed in`, async (t) => {
    const { app, network, disk, sam, dana, grantFor } = await samsPhone(t);
    network.fateOf = befalls(path, (deliver) => deliver().finally(() => pause(10 * SECOND)), 1);
    await until(app.restart());
    await pass(2 * SECOND);
    await until(app.client.signIn(await grantFor(dana)));
    await pass(MINUTE);

    assert.equal(app.select(selectMember).id, dana.id);
    assert.equal((await until(app.client.request({ url: '/me' }))).member.id, dana.id);
    assert.equal(app.select(selectRides).size, 0);
    assert.ok(!JSON.stringify([...disk.rows]).includes(sam.id));
  });

  test(`field case 6: a ${name} that answers 500 leaves the driver signed in, with their list`, async (t) => {
    const { app, network, office, ride, sam, shown } = await samsPhone(t);
    network.fateOf = befalls(path, FATES.serverError);
    await until(app.restart());
    await office.edit(ride, { flightNumber: 'DL 47' });
    await pass(2 * MINUTE);
    assert.equal(app.select(selectMember).id, sam.id);
    assert.deepEqual(shown(ride), rideFor(DRIVER, ride));

    network.fateOf = () => FATES.delivered;
    await pass(MINUTE);
    assert.equal(shown(ride).flightNumber, 'DL 47');
  });
}

test('field case 7: calls refresh at once and a reply is lost, yet the driver stays signed in', async (t) => {
  const { app, network, ride, sam, tap, arrived } = await samsPhone(t);
  FAULTS.expireTokens({ stage, devices: [] });
  network.fateOf = befalls(/refresh/, FATES.replyLost, 1);
  const calls = Promise.allSettled([1, 2, 3].map(() => app.client.request({ url: '/me' })));
  const made = await tap(ride);
  assert.equal((await until(calls))[0].reason.code, 'unreachable');
  await pass(MINUTE);
  assert.equal(app.select(selectMember).id, sam.id);
  assert.deepEqual(await arrived(), [made]);
});

test('field case 8: taps on two trips outlive a kill, and land in order with their own times', async (t) => {
  const { app, network, ride, other, shown, tap, arrived } = await samsPhone(t);
  network.loseSignal();
  const made = [];
  for (const trip of [ride, other, ride, ride, other, ride]) {
    made.push(await tap(trip));
    await until(app.restart());
    await pass(MINUTE);
  }
  assert.deepEqual([shown(ride).status, shown(other).status], ['completed', 'waiting_at_pickup']);
  network.hasSignal = true;
  await pass(MINUTE);
  assert.deepEqual(await arrived(), made);
});

test('field case 9: a tap whose reply is lost makes one event, and shows no error', async (t) => {
  const { app, network, ride, tap, arrived, trace } = await samsPhone(t);
  network.fateOf = befalls(/status/, FATES.replyLost, 1);
  const made = await tap(ride);
  await pass(MINUTE);
  assert.equal(trace.filter((line) => line.includes('/status')).length, 2);
  assert.deepEqual(await arrived(), [made]);
  assert.deepEqual([app.select(selectWaiting), app.select(selectRefused)], [[], []]);
});

test('field case 10: a silent socket is noticed within 30 s, and polling catches up', async (t) => {
  const { app, network, office, ride, shown } = await samsPhone(t);
  network.silenceSockets();
  network.carriesSockets = false;
  await office.edit(ride, { flightNumber: 'DL 47' });
  await pass(30 * SECOND);
  assert.equal(app.select(selectConnection), 'reconnecting');
  assert.equal(shown(ride).flightNumber, 'DL 47');

  await office.edit(ride, { flightNumber: 'DL 48' });
  await pass(16 * SECOND);
  assert.equal(shown(ride).flightNumber, 'DL 48');
});

test('field case 14: a tap made as the connection returns doesn’t overtake those queued', async (t) => {
  const { app, network, ride, other, tap, arrived } = await samsPhone(t);
  network.loseSignal();
  const made = [await tap(ride), await tap(ride)];
  await pass(MINUTE);

  network.hasSignal = true;
  network.fateOf = befalls(/status/, (deliver) => pause(5 * SECOND).then(deliver), 1);
  // With the network comes the right time, which may be earlier.
  app.device.clockLag = 5 * MINUTE;
  app.client.wake();
  made.push(await tap(other));
  await pass(MINUTE);
  assert.deepEqual(await arrived(), made);
});

for (const [how, lag] of [
  ['slow', HOUR],
  ['fast', -HOUR],
]) {
  test(`field case 15: a phone an hour ${how} taps the true time, online or not`, async (t) => {
    const { app, network, office, ride, shown, tap } = await samsPhone(t);
    app.device.clockLag = lag;
    await pass(15 * SECOND);
    const trueTimes = [Date.now()];
    await tap(ride);
    await pass(5 * SECOND);

    network.loseSignal();
    await until(app.restart());
    trueTimes.push(Date.now());
    await tap(ride);
    await pass(3 * MINUTE);
    network.hasSignal = true;
    await office.edit(ride, { pickupAt: inHours(-1) });
    await pass(MINUTE + 30 * SECOND);

    const stored = await office.ride(ride);
    const errors = stepTimesOf(stored).map((at, step) => Date.parse(at) - trueTimes[step]);
    assert.deepEqual(
      errors.map((error) => Math.abs(error) < SECOND),
      [true, true],
    );
    assert.equal(waitOf(stored, Date.now()).minutes, 4);
    assert.equal(waitOf(shown(ride), app.clock.now()).minutes, 4);
  });
}
