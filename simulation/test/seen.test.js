import assert from 'node:assert/strict';
import { test } from 'node:test';
import { selectCalledOffTrips } from '../../app/store/driverNews.js';
import { selectWantsAlerts } from '../../app/store/preferences.js';
import { selectStranded } from '../../app/store/stranded.js';
import { DAY, MINUTE, SECOND } from '../../rules/time.js';
import { pass, samsPhone, stage, until } from './fixture.js';

const noticesOn = (app) =>
  app
    .select(selectCalledOffTrips)
    .map(({ isLost, passengerName }) => `${isLost ? 'lost' : 'cancelled'}: ${passengerName}`);

test('a lost or cancelled trip stays through restarts, sign-ins and days, until Got it', async (t) => {
  const { app, network, office, ride, other, sam, dana, grantFor } = await samsPhone(t);
  const both = ['lost: Amara Okafor', 'cancelled: Amara Okafor'];
  await office.edit(ride, { driverId: dana.id, passengerName: 'Someone Else' });
  await office.setStatus(other, 'cancelled');
  await pass(2 * SECOND);
  network.loseSignal();
  await until(app.restart());
  assert.deepEqual(noticesOn(app), both);

  await until(app.client.signOut());
  network.hasSignal = true;
  stage.setTime(Date.now() + 3 * DAY);
  await until(app.client.signIn(await grantFor(sam)));
  await pass(5 * SECOND);
  assert.deepEqual(noticesOn(app), both);

  network.loseSignal();
  await until(app.queue().markSeen(...app.select(selectCalledOffTrips)));
  assert.deepEqual(noticesOn(app), []);
  network.hasSignal = true;
  await pass(MINUTE);
  assert.deepEqual([noticesOn(app), (await office.ride(ride)).untold], [[], []]);
});

test('a tap passes the Got it of a long series, and never its own trip’s', async (t) => {
  const { app, network, office, ride, sam, shown, tap } = await samsPhone(t);
  for (let count = 0; count < 5; count += 1)
    await office.setStatus(await office.book({ driverId: sam.id }), 'cancelled');
  await pass(2 * SECOND);
  network.loseSignal();
  const calledOff = app.select(selectCalledOffTrips);
  await until(app.queue().markSeen(...calledOff, shown(ride)));
  assert.deepEqual(noticesOn(app), []);
  await tap(ride);
  await pass(MINUTE);
  network.hasSignal = true;
  await pass(MINUTE);

  const entries = [];
  for (const trip of [ride, ...calledOff]) entries.push(...(await office.history(trip)));
  const sent = entries
    .filter(({ byMemberId }) => byMemberId === sam.id)
    .sort((a, b) => a.seq - b.seq);
  assert.deepEqual(
    sent.map(({ kind }) => kind),
    ['seen', 'tapped', ...calledOff.map(() => 'seen')],
  );
});

test('opening a trip offline, after it was taken away, doesn’t count as knowing that', async (t) => {
  const { app, network, office, ride, sam, shown } = await samsPhone(t);
  network.loseSignal();
  await office.edit(ride, { driverId: null });
  await pass(SECOND);
  await until(app.queue().markSeen(shown(ride)));
  network.hasSignal = true;
  await pass(MINUTE);
  assert.deepEqual((await office.ride(ride)).untold, [sam.id]);
  assert.deepEqual(noticesOn(app), ['lost: Amara Okafor']);
});

test('a move between driver and office loses no trip', async (t) => {
  const { app, office, sam } = await samsPhone(t);
  for (const role of ['dispatcher', 'driver']) {
    await office.send('PATCH', `/members/${sam.id}`, { role });
    await pass(MINUTE);
    assert.deepEqual(noticesOn(app), []);
  }
});

test('a shared phone says whose taps wait and for what, and keeps each member’s alert switch', async (t) => {
  const { app, network, office, ride, sam, dana, grantFor, tap, arrived } = await samsPhone(t);
  const phone = () => ({
    alerts: app.select(selectWantsAlerts),
    waiting: app.select(selectStranded).map(({ name, waitsFor }) => `${name}: ${waitsFor}`),
  });
  await until(app.client.setPreferences({ mutedBy: [sam.id] }));
  network.loseSignal();
  const made = await tap(ride);
  await until(app.client.signOut());
  await pass(5 * SECOND);
  assert.deepEqual(phone().waiting, ['Sam Whitaker: connection']);

  for (const active of [false, true]) await office.send('PATCH', `/members/${sam.id}`, { active });
  network.hasSignal = true;
  await until(app.client.signIn(await grantFor(dana)));
  await pass(MINUTE);
  assert.deepEqual(phone(), { alerts: true, waiting: ['Sam Whitaker: signIn'] });

  await until(app.client.signIn(await grantFor(sam)));
  await pass(MINUTE);
  assert.deepEqual([phone(), await arrived()], [{ alerts: false, waiting: [] }, [made]]);
});

test('an open app gets one notice for an act on many rides', async (t) => {
  const { app, office, ride, other } = await samsPhone(t);
  const titles = [];
  app.client.onNotices((notices) => titles.push(...notices.map(({ title }) => title)));
  const assignments = [ride, other].map(({ id, version }) => ({
    reservationId: id,
    version,
    driverId: null,
  }));
  await office.send('POST', '/assignments', { assignments });
  await pass(2 * SECOND);
  assert.deepEqual(titles, ['2 trips no longer yours']);
});
