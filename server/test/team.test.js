import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE, toInstant } from '../../rules/time.js';
import { newEmail, PASSWORD, signIn } from '../../testing/firm.js';
import { startServer } from '../../testing/server.js';
import { openLive } from '../../testing/socket.js';
import { assertRefused, serverForFile, staffedFirm } from './fixture.js';

const server = await serverForFile();
const { visitor } = server;
const pathOf = ({ id }) => `/members/${id}`;

test('a disabled or removed member loses calls, sign-in and open sockets at once and for good', async () => {
  const { operator, sam, dana } = await staffedFirm(server);
  const phones = await Promise.all([sam, dana].map((driver) => openLive(driver)));
  await operator.patch(pathOf(sam), { active: false });
  await operator.delete(pathOf(dana));

  for (const { call, email, refreshToken } of [sam, dana]) {
    assertRefused(await call('GET', '/reservations'), 403, 'no_access');
    assertRefused(await call('POST', '/auth/refresh', { refreshToken }), 403, 'no_access');
    assertRefused(
      await call('POST', '/auth/login', { email, password: PASSWORD }),
      403,
      'no_access',
    );
  }
  for (const { closed } of phones) assert.equal(await closed, 4401);

  await operator.patch(pathOf(sam), { active: true });
  assertRefused(await sam.call('GET', '/reservations'), 401, 'unauthorized');
  assertRefused(await sam.call('POST', '/auth/refresh', sam), 401, 'unauthorized');
  await signIn(server.url, sam.email);
  assertRefused(await operator.call('PATCH', pathOf(dana), { active: true }), 404, 'not_found');
});

test('a new role decides the next call, whatever the token says, and closes the socket', async () => {
  const { operator, dispatcher, sam } = await staffedFirm(server);
  const ride = await operator.book();
  const sockets = await Promise.all([dispatcher, sam].map((member) => openLive(member)));
  await operator.patch(pathOf(dispatcher), { role: 'driver' });
  await operator.patch(pathOf(sam), { role: 'dispatcher' });

  assertRefused(await dispatcher.call('GET', `/reservations/${ride.id}`), 403, 'forbidden');
  assert.deepEqual(await sam.ride(ride), ride);
  for (const { closed } of sockets) assert.equal(await closed, 4401);
});

test('the last operator stays, also when two step down at once', async () => {
  const { operator, hire } = await server.addFirm();
  for (const [method, change] of [
    ['PATCH', { active: false }],
    ['PATCH', { role: 'dispatcher' }],
    ['DELETE'],
  ]) {
    assertRefused(await operator.call(method, pathOf(operator), change), 400, 'invalid');
  }
  const answers = await Promise.all(
    [operator, await hire('operator', 'Pat Ellis')].map((member) =>
      member.call('PATCH', pathOf(member), { role: 'dispatcher' }),
    ),
  );
  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 400]);
});

test('a former operator’s links end, and can be listed first; those of other operators stay', async () => {
  const { operator, hire } = await server.addFirm();
  const [partner, sam] = [
    await hire('operator', 'Pat Ellis'),
    await hire('driver', 'Sam Whitaker'),
  ];
  const theirs = await partner.post(`${pathOf(operator)}/link`);
  const anothers = await operator.post(`${pathOf(sam)}/link`);
  assert.deepEqual((await operator.get(`${pathOf(partner)}/links-made`)).links, [
    { memberId: operator.id, displayName: 'Jo Brandt' },
  ]);
  await operator.patch(pathOf(partner), { role: 'dispatcher' });
  assertRefused(await visitor.call('POST', '/auth/link', theirs), 400, 'invalid');
  assert.equal((await visitor.post('/auth/link', anothers)).email, sam.email);
});

test('a removed member’s email is free for a new login, and their name stays on their rides', async () => {
  const { operator, hire, sam } = await staffedFirm(server);
  const ride = await operator.book({ driverId: sam.id });
  const change = { email: sam.email.toUpperCase() };
  assertRefused(
    await operator.call('PATCH', pathOf(operator), change),
    409,
    'email_taken',
    'email',
  );

  await operator.delete(pathOf(sam));
  const successor = await hire('driver', 'Lee Novak', { email: sam.email });
  assert.deepEqual((await successor.get('/reservations')).reservations, []);
  assert.equal((await operator.ride(ride)).driverName, 'Sam Whitaker');
  assertRefused(await sam.call('GET', '/me'), 403, 'no_access');
});

test('of several companies that claim one email at once, one gets it and the others 409', async () => {
  const firms = [await server.addFirm(), await server.addFirm(), await server.addFirm()];
  for (let round = 0; round < 5; round += 1) {
    const login = { email: newEmail(), displayName: 'Ari Lund', role: 'operator' };
    const answers = await Promise.all(
      firms.map(({ operator }, index) =>
        index === 0
          ? operator.call('PATCH', pathOf(operator), login)
          : operator.call('POST', '/members', login),
      ),
    );
    assert.deepEqual(answers.map(({ body }) => body.code).sort(), [
      'email_taken',
      'email_taken',
      undefined,
    ]);
  }
});

test('a driver’s last contact follows calls and pings, and outlives the server that saw it', async () => {
  const { operator, sam } = await staffedFirm(server);
  const lastContact = async () => (await operator.get(pathOf(sam))).lastContactAt;
  assert.equal(await lastContact(), null);
  const calledAt = toInstant(server.now());
  await sam.get('/reservations');
  assert.ok((await lastContact()) >= calledAt);

  const other = await startServer({ place: server.place });
  const phone = await openLive({ ...sam, url: other.url });
  other.advanceClock(5 * MINUTE);
  const pingedAt = toInstant(other.now());
  phone.send({ type: 'ping' });
  await phone.next();
  await other.stop();
  assert.ok((await lastContact()) >= pingedAt);
});
