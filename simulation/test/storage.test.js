import assert from 'node:assert/strict';
import { test } from 'node:test';
import { selectHasUnstored, selectRefused, selectWaiting } from '../../app/store/queue.js';
import { selectMember } from '../../app/store/session.js';
import { DRIVER } from '../../rules/ride/fields.js';
import { rideFor } from '../../rules/ride/readers.js';
import { MINUTE, SECOND } from '../../rules/time.js';
import { inHours } from '../../testing/firm.js';
import { pass, samsPhone, until } from './fixture.js';

// Phones hold these very keys and values. A release that changes the format must still open them.
test('a queue stored by the first release opens and is sent', async (t) => {
  const { app, disk, keychain, office, ride, sam, company, grantFor } = await samsPhone(t);
  const { refreshToken } = await grantFor(sam);
  const about = `"memberId":"${sam.id}","reservationId":"${ride.id}","number":1001`;
  const stored = {
    session: `{"signIn":{"id":"s1","memberId":"${sam.id}","serverUrl":""},
      "member":{"id":"${sam.id}","companyId":"${company.id}","displayName":"Sam","role":"driver",
        "drives":false,"active":true},
      "company":{"id":"${company.id}","name":"Harbor","timezone":"America/New_York"}}`,
    [`waiting/${sam.id}/a`]: `{"id":"a","type":"report",${about},"at":"2027-03-10T19:40:00.000Z",
      "kind":"no_show","note":"Door 4","place":1804707600000}`,
    [`waiting/${sam.id}/b`]: `{"id":"b","type":"status",${about},"at":"2027-03-10T19:30:00.000Z",
      "newStatus":"waiting_at_pickup","location":null,"isLocating":true,"place":1804707000000}`,
    [`waiting/${sam.id}/c`]: `{"id":"c","type":"status",${about},"at":"2027-03-10T19:20:00.000Z",
      "newStatus":"on_the_way","location":{"lat":40.7,"lng":-73.9},"isLocating":false,
      "place":1804706400000}`,
    [`waiting/${sam.id}/d`]: `{"id":"d","type":"seen",${about},"at":"2027-03-10T19:10:00.000Z",
      "version":1,"place":1804705800000}`,
    [`refused/${sam.id}/e`]: `{"id":"e","type":"status",${about},"at":"2027-03-10T19:00:00.000Z",
      "newStatus":"completed","location":null,"isLocating":false,
      "message":"The office cancelled this trip","place":1804705200000}`,
  };
  app.kill();
  disk.rows.clear();
  for (const [key, text] of Object.entries(stored)) disk.rows.set(key, text);
  keychain.rows.set(
    'signIns',
    `[{"id":"s1","memberId":"${sam.id}","serverUrl":"","refreshToken":"${refreshToken}"}]`,
  );

  await until(app.start());
  await pass(5 * SECOND);
  const [, ...sent] = await office.history(ride);
  const gistOf = (entry) => [entry.kind, entry.at, entry.status ?? entry.report?.note];
  assert.deepEqual(sent.map(gistOf), [
    ['seen', '2027-03-10T19:10:00.000Z', undefined],
    ['tapped', '2027-03-10T19:20:00.000Z', 'on_the_way'],
    ['tapped', '2027-03-10T19:30:00.000Z', 'waiting_at_pickup'],
    ['reported', '2027-03-10T19:40:00.000Z', 'Door 4'],
  ]);
  assert.deepEqual(sent[1].location, { lat: 40.7, lng: -73.9 });
  assert.equal(app.select(selectRefused)[0].message, 'The office cancelled this trip');
});

const isCache = (key) => key.startsWith('cache/');

const MISHAPS = {
  full: (disk) => (disk.capacity = disk.used()),
  unreadable: (disk) => (disk.isUnreadable = isCache),
  garbled: ({ rows }) => rows.forEach((text, key) => isCache(key) && rows.set(key, text.slice(1))),
};

for (const [name, befall] of Object.entries(MISHAPS)) {
  test(`a cache that is ${name} costs no tap`, async (t) => {
    const { app, network, disk, ride, shown, tap, arrived } = await samsPhone(t);
    network.loseSignal();
    befall(disk);
    const made = [await tap(ride), await tap(ride)];
    await until(app.restart());
    assert.equal(app.select(selectWaiting).length, 2);
    network.hasSignal = true;
    await pass(MINUTE);
    assert.deepEqual(await arrived(), made);
    assert.equal(shown(ride).status, 'waiting_at_pickup');
  });
}

test('a tap that no storage will take says so, and is sent while the app runs', async (t) => {
  const { app, network, disk, ride, tap, arrived } = await samsPhone(t);
  network.loseSignal();
  disk.capacity = 0;
  const made = [await tap(ride), await tap(ride)];
  assert.ok(app.select(selectHasUnstored));
  network.hasSignal = true;
  await pass(MINUTE);
  assert.deepEqual(await arrived(), made);
});

test('the cache stays inside a phone’s limits, and keeps the nearest trips', async (t) => {
  const { app, network, disk, office, sam, shown } = await samsPhone(t);
  const stops = Array(25).fill({ text: '東'.repeat(500) });
  const bulky = { driverId: sam.id, stops, passengerNotes: '東'.repeat(4000) };
  const hours = Array.from({ length: 130 }, (_, index) => 200 - index);
  const rides = await Promise.all(
    hours.map((hour) => office.book({ ...bulky, pickupAt: inHours(hour) })),
  );
  // A slow machine makes more commits of them, and each one's frame takes its time to arrive.
  for (let waited = 0; !rides.every(shown) && waited < 60; waited += 1) await pass(SECOND);
  await pass(5 * SECOND);

  const sizes = [...disk.rows.values()].map((text) => Buffer.byteLength(text));
  assert.ok(Math.max(...sizes) < 2e6 && sizes.reduce((sum, size) => sum + size) < 6e6, `${sizes}`);
  network.loseSignal();
  await until(app.restart());
  assert.deepEqual(
    [shown(rides[0]), shown(rides.at(-1))],
    [undefined, rideFor(DRIVER, rides.at(-1))],
  );
});

test('after a reinstall, the token left in the keychain signs nobody in and is ended', async (t) => {
  const { app, disk, keychain, office } = await samsPhone(t);
  const [{ refreshToken }] = JSON.parse(keychain.rows.get('signIns'));
  disk.rows.clear();
  await until(app.restart());
  await pass(5 * SECOND);
  assert.equal(app.select(selectMember), null);
  assert.equal(keychain.rows.get('signIns'), '[]');
  await assert.rejects(office.send('POST', '/auth/refresh', { refreshToken }), /unauthorized/);
});

test('a keychain that is locked for a while signs nobody out', async (t) => {
  const { app, keychain, ride, sam, tap, arrived } = await samsPhone(t);
  keychain.isUnreadable = () => true;
  await until(app.restart());
  const made = await tap(ride);
  await pass(MINUTE);
  keychain.isUnreadable = () => false;
  await pass(MINUTE);
  assert.equal(app.select(selectMember).id, sam.id);
  assert.deepEqual(await arrived(), [made]);
});

test('a queued item of an unknown kind holds up no tap, and stays stored', async (t) => {
  const { app, disk, ride, sam, shown, tap, arrived } = await samsPhone(t);
  const key = `waiting/${sam.id}/x`;
  const item = { id: 'x', type: 'signature', memberId: sam.id, reservationId: ride.id, place: 1 };
  disk.rows.set(key, JSON.stringify(item));
  await until(app.restart());
  const made = await tap(ride);
  await pass(5 * SECOND);
  assert.deepEqual(await arrived(), [made]);
  assert.ok(!shown(ride).isUnsent);
  assert.deepEqual(JSON.parse(disk.rows.get(key)), item);
});
