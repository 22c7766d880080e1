import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, MINUTE } from '../../rules/time.js';
import { firmDetails, newEmail, PASSWORD, signIn } from '../../testing/firm.js';
import { startServer } from '../../testing/server.js';
import { openLive } from '../../testing/socket.js';
import { assertRefused, contentsOf, serverForFile, staffedFirm } from './fixture.js';

const server = await serverForFile({ environment: { TRUST_PROXY: 'loopback' } });
const { visitor } = server;
const NEW_PASSWORD = 'a different horse';

const login = (email, password, address = '192.0.2.1') =>
  visitor.call('POST', '/auth/login', { email, password }, { 'x-forwarded-for': address });
const refresh = ({ refreshToken }) => visitor.call('POST', '/auth/refresh', { refreshToken });
const reset = ({ token }) => visitor.call('POST', '/auth/reset', { token, password: NEW_PASSWORD });

/** `end()` must end this sign-in's calls, refreshes and open socket. */
async function assertSignsOut(member, end) {
  const { closed } = await openLive(member);
  await end();
  assertRefused(await member.call('GET', '/me'), 401, 'unauthorized');
  assertRefused(await refresh(member), 401, 'unauthorized');
  assert.equal(await closed, 4401);
}

test('an email signs in whatever its case, spaces or way of writing accents', async () => {
  await server.addFirm({ email: 'josé@example.com', password: 'contraseña' });
  const typed = [' JOSÉ@Example.com ', 'contraseña'].map((text) => text.normalize('NFD'));
  assert.equal((await login(...typed)).status, 200);
});

test('a set-up link works once, survives a mistake, and dies when any company is made', async () => {
  const setUp = (token, more) => visitor.call('POST', '/setup', firmDetails({ token, ...more }));
  const { operator } = await server.addFirm();
  const [token, spare] = [await server.newSetupToken(), await server.newSetupToken()];
  assertRefused(await reset({ token }), 400, 'invalid');
  assertRefused(await setUp(token, { email: operator.email }), 409, 'email_taken');
  await visitor.post('/setup/link', { token });
  assert.equal((await setUp(token)).status, 201);
  assertRefused(await visitor.call('POST', '/setup/link', { token }), 400, 'invalid');

  const passwordLink = await operator.post(`/members/${operator.id}/link`);
  for (const dead of [token, spare, passwordLink.token])
    assertRefused(await setUp(dead), 400, 'invalid');
});

test('a new company’s country follows its timezone, unless one is given', async () => {
  const countryOf = async (details) => (await server.addFirm(details)).company.country;
  assert.equal(await countryOf({ timezone: 'Europe/London' }), 'GB');
  assert.equal(await countryOf({ timezone: 'Europe/London', country: 'je' }), 'JE');
  assert.equal(await countryOf({ timezone: 'Asia/Calcutta' }), 'IN');
  assert.equal(await countryOf({ timezone: 'UTC' }), 'US');
});

test('logout ends that sign-in and no other', async () => {
  const { operator } = await server.addFirm();
  const phone = await signIn(server.url, operator.email);
  await assertSignsOut(phone, () =>
    visitor.post('/auth/logout', { refreshToken: phone.refreshToken }),
  );
  assert.equal((await refresh(operator)).body.refreshToken, operator.refreshToken);
});

test('a push token that a logout overtakes is refused', async (t) => {
  const overtaken = await startServer({
    prepare: (app) =>
      app.addHook('preHandler', async ({ url }) => {
        if (url === '/push-token') await operator.post('/auth/logout', operator);
      }),
  });
  t.after(() => overtaken.stop());
  const { operator } = await overtaken.addFirm();
  const answer = await operator.call('PUT', '/push-token', { token: 'a-phone', platform: 'ios' });
  assertRefused(answer, 401, 'unauthorized');
});

test('a password change needs the present password, and ends the other sign-ins', async () => {
  const { operator } = await server.addFirm();
  const change = (currentPassword) =>
    operator.call('POST', '/auth/password', { currentPassword, password: NEW_PASSWORD });
  assertRefused(await change('a guess'), 400, 'invalid', 'currentPassword');

  await assertSignsOut(await signIn(server.url, operator.email), () => change(PASSWORD));
  assert.equal((await refresh(operator)).status, 200);
  assertRefused(await login(operator.email, PASSWORD), 401, 'unauthorized');
  assert.equal((await login(operator.email, NEW_PASSWORD)).status, 200);
});

test('a password set by the operator or through the latest link ends every sign-in', async () => {
  const { operator, sam, dana } = await staffedFirm(server);
  await assertSignsOut(sam, () => operator.patch(`/members/${sam.id}`, { password: NEW_PASSWORD }));

  const newLink = () => operator.post(`/members/${dana.id}/link`);
  const [earlier, latest] = [await newLink(), await newLink()];
  assertRefused(await reset(earlier), 400, 'invalid');
  await assertSignsOut(dana, async () => {
    const both = await Promise.all([reset(latest), reset(latest)]);
    assert.deepEqual(both.map(({ status }) => status).sort(), [200, 400]);
  });
  for (const { email } of [sam, dana]) await signIn(server.url, email, NEW_PASSWORD);
});

test('the database holds Argon2id hashes, and no password or token', async () => {
  const { operator } = await server.addFirm();
  const link = await operator.post(`/members/${operator.id}/link`);
  const secrets = [PASSWORD, operator.refreshToken, link.token, await server.newSetupToken()];
  const contents = await contentsOf(server.db);
  for (const secret of secrets) assert.equal(JSON.stringify(contents).includes(secret), false);
  assert.match(
    contents.members.find((row) => row.includes(operator.id)),
    /\$argon2id\$v=19\$m=19456,t=2/,
  );
});

test('an access token lasts 15 minutes, and a refresh token 90 days from its last use', async () => {
  const { operator } = await server.addFirm();
  server.advanceClock(15 * MINUTE);
  assertRefused(await operator.call('GET', '/me'), 401, 'unauthorized');
  for (const [days, status] of [
    [89, 200],
    [89, 200],
    [91, 401],
  ]) {
    server.advanceClock(days * DAY);
    assert.equal((await refresh(operator)).status, status);
  }
});

test('links that have run out don’t pile up', async () => {
  const { operator } = await server.addFirm();
  await server.newSetupToken();
  server.advanceClock(8 * DAY);
  const { post } = await signIn(server.url, operator.email);
  await post(`/members/${operator.id}/link`);
  assert.equal((await contentsOf(server.db)).links.length, 1);
});

test('wrong guesses lock one email at one address, and not the office or its owner', async () => {
  const { operator, dispatcher, sam } = await staffedFirm(server);
  const guesses = await Promise.all(Array.from({ length: 15 }, () => login(sam.email, 'a guess')));
  assert.equal(guesses.filter(({ status }) => status === 401).length, 10);
  const locked = await login(sam.email, PASSWORD);
  assertRefused(locked, 429, 'rate_limited');
  assert.ok(locked.headers['retry-after'] > 0);

  assert.equal((await login(dispatcher.email, PASSWORD)).status, 200);
  assert.equal((await login(sam.email, PASSWORD, '192.0.2.2')).status, 200);
  await operator.patch(`/members/${sam.id}`, { password: NEW_PASSWORD });
  assert.equal((await login(sam.email, NEW_PASSWORD)).status, 200);
});

test('guesses from many addresses don’t lock out a device that has signed in before', async () => {
  const { operator, hire } = await server.addFirm();
  const sam = await hire('driver', 'Sam Whitaker');
  const loginOn = (deviceTokens, password = PASSWORD) =>
    visitor.call('POST', '/auth/login', { email: operator.email, password, deviceTokens });
  await Promise.all(
    Array.from({ length: 100 }, (_, index) => login(operator.email, 'a guess', `192.0.2.${index}`)),
  );
  assertRefused(await loginOn([sam.deviceToken]), 429, 'rate_limited');
  assertRefused(await loginOn([operator.deviceToken], 'a guess'), 401, 'unauthorized');
  assert.equal((await loginOn([sam.deviceToken, operator.deviceToken])).status, 200);
});

test('known, disabled, invited and unknown emails get the same answers', async () => {
  const { operator, sam, dana } = await staffedFirm(server);
  await operator.patch(`/members/${dana.id}`, { active: false });
  const invited = await operator.post('/members', {
    email: newEmail(),
    displayName: 'Ari',
    role: 'driver',
  });

  async function answersFor({ email }) {
    const answers = [];
    for (let attempt = 0; attempt < 11; attempt += 1) {
      answers.push(
        await login(email, 'a guess'),
        await visitor.call('POST', '/auth/forgot', { email }),
      );
    }
    return answers.map(({ status, body }) => ({ status, body }));
  }
  const [unknown, ...known] = await Promise.all(
    [{ email: newEmail() }, sam, dana, invited].map(answersFor),
  );
  for (const answers of known) assert.deepEqual(answers, unknown);
  assert.deepEqual(
    unknown.slice(-2).map(({ status }) => status),
    [429, 429],
  );
});
