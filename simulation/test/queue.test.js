import assert from 'node:assert/strict';
import { test } from 'node:test';
import { selectConnection } from '../../app/store/connection.js';
import { selectRefused } from '../../app/store/queue.js';
import { selectMember, selectSession } from '../../app/store/session.js';
import { MINUTE, SECOND } from '../../rules/time.js';
import { POSITION } from '../world/device.js';
import { FATES } from '../world/network.js';
import { pause } from '../world/stage.js';
import { pass, samsPhone, until } from './fixture.js';

async function secondTab({ device }) {
  const tab = device.addApp();
  await until(tab.start());
  await pass(2 * SECOND);
  return tab;
}

test('a tap waits at most 2 s for a position, and a second tab waits with it', async (t) => {
  const { app, office, ride, tap } = await samsPhone(t);
  await secondTab(app);
  for (const timeToFix of [1.5 * SECOND, MINUTE]) {
    app.device.timeToFix = () => timeToFix;
    await tap(ride);
    await pass(2.2 * SECOND);
  }
  const [, ...taps] = await office.history(ride);
  assert.deepEqual(
    taps.map(({ location }) => location),
    [POSITION, null],
  );
});

test('a second tab sends the tap of one that was closed', async (t) => {
  const { app, ride, tap, arrived } = await samsPhone(t);
  await secondTab(app);
  const made = await tap(ride);
  app.kill();
  await pass(10 * SECOND);
  assert.deepEqual(await arrived(), [made]);
});

test('signing out in one tab signs out the other, offline too', async (t) => {
  const { app, network } = await samsPhone(t);
  const tab = await secondTab(app);
  network.loseSignal();
  await until(app.client.signOut());
  await pass(SECOND);
  assert.equal(tab.select(selectMember), null);
});

test('a refused tap is told until dismissed, and doesn’t hold up the next', async (t) => {
  const { app, network, office, ride, other, shown, tap } = await samsPhone(t);
  network.loseSignal();
  await office.setStatus(ride, 'cancelled');
  await tap(ride);
  await tap(other);
  network.hasSignal = true;
  await pass(MINUTE);
  await until(app.restart());

  assert.equal(shown(ride).status, 'cancelled');
  assert.equal((await office.ride(other)).status, 'on_the_way');
  const [{ id, message }] = app.select(selectRefused);
  assert.equal(message, 'The office cancelled this trip');
  await until(app.queue().dismissRefusal(id));
  await until(app.restart());
  assert.deepEqual(app.select(selectRefused), []);
});

test('a disabled driver is signed out, and their taps wait for their return', async (t) => {
  const { app, network, office, ride, sam, grantFor, tap, arrived } = await samsPhone(t);
  network.loseSignal();
  const made = await tap(ride);
  await office.send('PATCH', `/members/${sam.id}`, { active: false });
  network.hasSignal = true;
  await pass(MINUTE);
  assert.equal(app.select(selectSession).endedBecause, 'no_access');
  assert.deepEqual(await arrived(), []);

  await office.send('PATCH', `/members/${sam.id}`, { active: true });
  await until(app.client.signIn(await grantFor(sam)));
  await pass(5 * SECOND);
  assert.deepEqual(await arrived(), [made]);
});

test('a hotel’s sign-in page is Offline, and a failing server is not', async (t) => {
  const { app, network } = await samsPhone(t);
  network.carriesSockets = false;
  network.cutSockets();
  const connectionUnder = async (fate) => {
    network.fateOf = () => fate;
    await pass(20 * SECOND);
    return app.select(selectConnection);
  };
  assert.equal(await connectionUnder(FATES.hotelWifi), 'offline');
  assert.equal(await connectionUnder(FATES.serverError), 'reconnecting');
  network.carriesSockets = true;
  assert.equal(await connectionUnder(FATES.delivered), 'live');
});

test('a tap that lands after its driver has signed in again doesn’t slip off the screen', async (t) => {
  const { app, network, ride, sam, grantFor, shown, tap } = await samsPhone(t);
  network.carriesSockets = false;
  // The tap is sent before the sign-out, by the sign-out, and by the new sign-in.
  const slowly = (deliver) => pause(5 * SECOND).then(deliver);
  const fates = [slowly, slowly];
  network.fateOf = ({ url }) =>
    url.endsWith('/status') ? (fates.shift() ?? FATES.serverError) : FATES.delivered;
  await tap(ride);
  await pass(SECOND);
  await until(app.client.signOut());
  await pass(SECOND);
  await until(app.client.signIn(await grantFor(sam)));
  await pass(14 * SECOND);
  assert.equal(shown(ride).status, 'on_the_way');
});
