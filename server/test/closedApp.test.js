import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { HOUR, MINUTE, SECOND, toInstant } from '../../rules/time.js';
import { startGorush } from '../../testing/gorush.js';
import { startMailbox } from '../../testing/mailbox.js';
import { eventually, letTimePass } from '../../testing/outbox.js';
import { startSmsGateway } from '../../testing/smsGateway.js';
import { serverForFile } from './fixture.js';

const PUBLIC_URL = 'https://dispatch.example.com';
const AIRPORT =
  'John F. Kennedy International Airport, Van Wyck Expressway, Queens, New York 11430';

const standIns = await Promise.all([startMailbox(), startSmsGateway(), startGorush()]);
const [mailbox, gateway, gorush] = standIns;
const server = await serverForFile({
  environment: {
    PUBLIC_URL,
    SMTP_URL: mailbox.url,
    SMS_GATEWAY_URL: gateway.url,
    PUSH_GATEWAY_URL: gorush.url,
  },
});
after(() => Promise.all(standIns.map(({ stop }) => stop())));

const pass = (milliseconds) => letTimePass(server, milliseconds);
const inHours = (hours) => toInstant(server.now() + hours * HOUR);
let phones = 0;

/** A firm with its settings untouched, and one driver. */
async function newFirm() {
  const { company, operator, hire } = await server.addFirm();
  const phone = `+1917555${1000 + phones++}`;
  const sam = await hire('driver', 'Sam Whitaker', { phone });
  const cursors = server.db.selectFrom('outboxCursors').select('seq');
  await eventually(() => cursors.where('companyId', '=', company.id).executeTakeFirst());
  return {
    operator,
    sam,
    book: (fields) => operator.book({ driverId: sam.id, pickupAt: inHours(1), ...fields }),
    see: ({ id, version }) => sam.post(`/reservations/${id}/seen`, { version }),
    texts: () => gateway.textsTo(phone),
    emails: () => mailbox.received.filter(({ to }) => to.text === sam.email),
  };
}

test('a new, changed, cancelled or lost trip is emailed and texted, with what changed and a link', async () => {
  const { operator, book, see, texts, emails } = await newFirm();
  await operator.put('/message-settings', { email: [], text: [], language: 'en' });
  const ride = await book({ pickup: `${AIRPORT}, Terminal 4`, officeNotes: 'Slow payer' });
  await pass(5 * SECOND);
  await see(ride);
  await operator.edit(ride, { pickup: `${AIRPORT}, Terminal 8` });
  await pass(5 * SECOND);
  await operator.setStatus(ride, 'cancelled');
  await pass(5 * SECOND);
  await operator.edit(ride, { driverId: null, passengerName: 'Someone Else' });
  await pass(5 * SECOND);

  const link = `\\s[^]*${PUBLIC_URL}/app/trip/${ride.id}`;
  const expected = [
    `New trip #1001 on .*: Amara Okafor, from John${link}`,
    `pickup address now “… York 11430, Terminal 8” \\(was “… York 11430, Terminal 4”\\).${link}`,
    `is cancelled.${link}`,
    `\\(Amara Okafor\\) is no longer yours.\\s.*${PUBLIC_URL}/app/trips`,
  ];
  for (const sent of [texts(), emails().map(({ text }) => text)]) {
    assert.equal(sent.length, expected.length);
    sent.forEach((text, index) => assert.match(text, new RegExp(expected[index])));
    assert.doesNotMatch(sent.join(), /Slow payer|Someone Else/);
  }
});

test('news that a push or an app in front took, or that was seen, is not sent', async () => {
  const { operator, sam, book, see, texts } = await newFirm();
  await see(await book());
  const told = await book();
  await operator.post(`/reservations/${told.id}/told`, { memberId: sam.id });
  const { cursor } = await sam.get('/changes');
  await book();
  const { notices } = await sam.get(`/changes?since=${cursor}`);
  await sam.post('/notices/taken', { ids: notices.map(({ id }) => id) });
  const token = 'a-token-that-is-long-enough-to-star-out';
  await sam.put('/push-token', { token, platform: 'android' });
  await book();
  await pass(5 * SECOND);
  assert.deepEqual(texts(), []);

  gorush.errors[token] = 'Unregistered';
  await book();
  await pass(5 * SECOND);
  assert.equal(texts().length, 1);
});

test('twenty assignments make two messages, but news of a near pickup never waits', async () => {
  const { operator, book, texts } = await newFirm();
  const soon = await book();
  await pass(5 * SECOND);
  for (let count = 1; count < 20; count += 1) await book({ pickupAt: inHours(20 + count) });
  await pass(9 * MINUTE);
  assert.equal(texts().length, 1);
  await pass(MINUTE);
  assert.match(texts()[1], /^Harbor Black Car: 19 new trips.[^]*And 16 more.\s.*\/app\/trips$/);

  await operator.edit(soon, { pickupAt: inHours(50) });
  await pass(5 * SECOND);
  assert.match(texts()[2], /Trip #1001 .* has changed: pickup now/);
  assert.equal(texts().length, 3);
});

test('the reminder follows news that an app took, and repeats no message', async () => {
  const { operator, sam, book, texts } = await newFirm();
  await operator.put('/message-settings', { text: ['unseen'] });
  const { cursor } = await sam.get('/changes');
  await book();
  const { notices } = await sam.get(`/changes?since=${cursor}`);
  await sam.post('/notices/taken', { ids: [notices[0].id] });
  await book();
  await pass(5 * SECOND);
  await pass(5 * MINUTE);
  assert.deepEqual(
    texts().map((text) => text.match(/#\d+/)[0]),
    ['#1002', '#1001'],
  );
});

test('many rides assigned at once make one notice, one message and one push', async () => {
  const { operator, sam, book, texts } = await newFirm();
  const rides = await Promise.all([1, 2, 3].map(() => book({ driverId: null })));
  const assign = (list, driverId) =>
    operator.post('/assignments', {
      assignments: list.map(({ id, version }) => ({ reservationId: id, version, driverId })),
    });
  const { cursor } = await sam.get('/changes');
  const { reservations } = await assign(rides, sam.id);
  await pass(5 * SECOND);
  const { notices } = await sam.get(`/changes?since=${cursor}`);
  assert.deepEqual(
    notices.map(({ title }) => title),
    ['3 new trips'],
  );

  const token = 'another-token-that-is-long-enough';
  await sam.put('/push-token', { token, platform: 'android' });
  await assign(reservations, null);
  await pass(2 * MINUTE);
  assert.deepEqual(
    gorush.deliveredTo(token).map(({ title }) => title),
    ['3 trips no longer yours'],
  );
  assert.deepEqual(
    texts().map((text) => text.split('\n')[0]),
    ['Harbor Black Car: 3 new trips.'],
  );
});

test('the operator sees who is reached how, sends a test, and can turn it all off', async () => {
  const { operator, sam, book, texts, emails } = await newFirm();
  const reach = async () => (await operator.get('/reach')).reach[sam.id];
  assert.deepEqual(await reach(), ['email', 'text']);
  gateway.isDown = true;
  const { results } = await operator.post(`/members/${sam.id}/test-notice`);
  gateway.isDown = false;
  assert.deepEqual(
    results.map(({ outcome }) => outcome),
    ['sent', 'failed'],
  );

  await operator.patch('/message-settings', { driverNews: false });
  await operator.put('/message-settings', { email: [], text: [], language: 'en' });
  await book();
  await pass(5 * SECOND);
  assert.deepEqual([await reach(), texts(), emails().length], [[], [], 1]);
});
