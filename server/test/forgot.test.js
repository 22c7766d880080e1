import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { HOUR } from '../../rules/time.js';
import { newEmail, signIn } from '../../testing/firm.js';
import { startMailbox } from '../../testing/mailbox.js';
import { eventually, letTimePass } from '../../testing/outbox.js';
import { assertRefused, serverForFile, staffedFirm } from './fixture.js';

const mailbox = await startMailbox();
const [server, withoutAddress] = await Promise.all(
  ['https://dispatch.example.com/', ''].map((PUBLIC_URL) =>
    serverForFile({ environment: { SMTP_URL: mailbox.url, PUBLIC_URL, TRUST_PROXY: 'loopback' } }),
  ),
);
after(() => mailbox.stop());

const FORGED = { host: 'elsewhere.example', 'x-forwarded-host': 'elsewhere.example' };

const forgot = ({ visitor }, email, headers) =>
  visitor.call('POST', '/auth/forgot', { email }, { ...FORGED, ...headers });
const linkIn = ({ text }) => new URL(/http\S+/.exec(text)[0]);
const resetBy = (email) =>
  server.visitor.call('POST', '/auth/reset', {
    token: linkIn(email).searchParams.get('token'),
    password: 'a different horse',
  });

test('only an active member is emailed a link, at the public address, that works once', async () => {
  const { operator, sam, dana } = await staffedFirm(server);
  await operator.patch(`/members/${dana.id}`, { active: false });
  for (const address of [newEmail(), dana.email, sam.email.toUpperCase()]) {
    assert.deepEqual((await forgot(server, address)).body, { mail: true });
  }

  const email = await mailbox.next();
  assert.deepEqual([email.from.text, email.to.text], ['dispatch@dispatch.example.com', sam.email]);
  assert.match(linkIn(email).href, /^https:\/\/dispatch\.example\.com\/app\/reset\?token=/);
  assert.equal((await resetBy(email)).status, 200);
  await signIn(server.url, sam.email, 'a different horse');
  assertRefused(await resetBy(email), 400, 'invalid');
});

test('the email is in the asker’s language, and its link runs out after an hour', async () => {
  const { operator } = await server.addFirm();
  await forgot(server, operator.email, { 'accept-language': 'es-MX' });
  const email = await mailbox.next();
  assert.match(email.subject, /contraseña/);
  server.advanceClock(HOUR);
  assertRefused(await resetBy(email), 400, 'invalid');
});

test('a later email’s link replaces an earlier one’s, but not the link that the operator handed out', async () => {
  const { operator, hire } = await server.addFirm();
  const sam = await hire('driver', 'Sam Whitaker');
  const handed = await operator.post(`/members/${sam.id}/link`);
  await forgot(server, sam.email);
  const earlier = await mailbox.next();
  await forgot(server, sam.email);
  await mailbox.next();
  assertRefused(await resetBy(earlier), 400, 'invalid');
  assert.equal((await server.visitor.post('/auth/link', handed)).email, sam.email);
});

test('with mail down, one email goes once it is back, and its link has its full hour', async () => {
  const { operator } = await server.addFirm();
  const lastTry = () => server.db.selectFrom('outbox').select('attempts').executeTakeFirst();
  mailbox.isDown = true;
  await forgot(server, operator.email);
  await eventually(async () => (await lastTry())?.attempts > 0);
  await letTimePass(server, 2 * HOUR);
  mailbox.isDown = false;
  await letTimePass(server, HOUR);
  assert.equal((await resetBy(await mailbox.next())).status, 200);
  assert.equal(await lastTry(), undefined);
});

test('without PUBLIC_URL the link leads to where the server listens', async () => {
  const { operator } = await withoutAddress.addFirm();
  await forgot(withoutAddress, operator.email);
  assert.equal(linkIn(await mailbox.next()).origin, withoutAddress.url);
});
