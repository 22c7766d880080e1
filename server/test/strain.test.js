import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { test } from 'node:test';
import { WebSocket } from 'ws';
import { MINUTE, SECOND } from '../../rules/time.js';
import { scratchDatabase } from '../../testing/database.js';
import { startDatabaseLink } from '../../testing/databaseLink.js';
import { rideForm } from '../../testing/firm.js';
import { eventually } from '../../testing/outbox.js';
import { startServer } from '../../testing/server.js';
import { MIGRATIONS, migrationsAmong } from '../db/migrate.js';
import { createLog } from '../log/writer.js';
import { createMail } from '../mail.js';
import { serverForFile } from './fixture.js';

const { operator } = await (await serverForFile()).addFirm();
const postgresOnly = { skip: !process.env.TEST_DATABASE_URL };

test('an Upgrade header outside /live gets the ordinary answer', async () => {
  for (const upgrade of ['h2c', 'websocket']) {
    const headers = { connection: 'Upgrade, HTTP2-Settings', upgrade, 'http2-settings': '' };
    const statusOf = async (method, path, body) =>
      (await operator.call(method, path, body, headers)).status;
    assert.equal(await statusOf('POST', '/reservations', rideForm()), 201);
    assert.equal(await statusOf('GET', '/changes'), 200);
    assert.equal(await statusOf('POST', '/live', {}), 404);
  }
});

test('a socket is compressed only if its address asks for that', async () => {
  for (const [query, extensions] of [
    ['', ''],
    ['?compress=true', 'permessage-deflate'],
  ]) {
    const socket = new WebSocket(`${operator.url}/live${query}`);
    await once(socket, 'open');
    socket.send(JSON.stringify({ type: 'hello', token: operator.accessToken }));
    assert.ok(JSON.parse((await once(socket, 'message'))[0]).cursor);
    assert.equal(socket.extensions, extensions);
    socket.close();
  }
});

test('migrations have one order, whatever else lies in their folder', () => {
  const files = ['010-b.js', '.DS_Store', '._002-a.js', '002-a.js~', '002-a copy.js', '002-a.js'];
  assert.deepEqual(migrationsAmong(files), ['002-a', '010-b']);
  assert.equal(new Set(MIGRATIONS.map((name) => name.slice(0, 3))).size, MIGRATIONS.length);
});

/** A mail server that greets and then says nothing. `afterSilence` gives each send's outcome. */
async function startSilentMail(t) {
  const silent = createServer().listen(0, '127.0.0.1');
  await once(silent, 'listening');
  t.after(() => silent.close());

  async function afterSilence(ms, ...sends) {
    t.mock.timers.enable({ apis: ['setTimeout'] });
    const [outcomes, sockets] = [[], []];
    for (const send of sends) {
      outcomes.push(send());
      const [socket] = await once(silent, 'connection');
      sockets.push(socket);
      socket.write('220 ready\r\n');
      await once(socket, 'data');
    }
    t.mock.timers.tick(ms);
    t.mock.timers.reset();
    return Promise.all(outcomes).finally(() => sockets.forEach((socket) => socket.destroy()));
  }
  return { SMTP_URL: `smtp://127.0.0.1:${silent.address().port}`, afterSilence };
}

test('a mail server that greets and then says nothing is given up on', async (t) => {
  const { SMTP_URL, afterSilence } = await startSilentMail(t);
  const send = () => createMail({ SMTP_URL }).send({ to: 'jo@example.com', text: 'Hello' });
  await assert.rejects(afterSilence(MINUTE, send), { code: 'OUT_OF_TIME' });
});

test('a request that sends mail answers within 30 seconds, and doesn’t claim that it failed', async (t) => {
  const { SMTP_URL, afterSilence } = await startSilentMail(t);
  const server = await startServer({
    environment: { SMTP_URL, PUBLIC_URL: 'https://example.com', LOG_LEVEL: 'silent' },
  });
  t.after(server.stop);
  const { operator, hire } = await server.addFirm();
  const sam = await hire('driver', 'Sam Whitaker');
  const { id: customerId } = await operator.post('/customers', { name: 'Northgate Capital' });
  const lines = [{ description: 'Transfer', amount: 9000 }];
  const invoice = await operator.post('/invoices', { customerId, lines });

  const [emailed, tested] = await afterSilence(
    30 * SECOND,
    () => operator.call('POST', `/invoices/${invoice.id}/email`, { to: 'jo@example.com' }),
    () => operator.post(`/members/${sam.id}/test-notice`),
  );
  assert.match(emailed.body.message, /may still have been sent/);
  assert.deepEqual(tested.results, [{ way: 'email', to: sam.email, outcome: 'unanswered' }]);
});

test('a write is given up on within 30 seconds when the database never answers', async (t) => {
  t.mock.timers.enable({ apis: ['setTimeout'] });
  const database = { transaction: () => new Promise(() => {}), onAnnouncement() {} };
  const writing = createLog({ database, now: Date.now }).write('company', () => {});
  t.mock.timers.tick(30 * SECOND);
  await assert.rejects(writing, { code: 'OUT_OF_TIME' });
});

test('suggestions that take too long are given up on, and the next question is answered', async (t) => {
  const path = '/suggestions?date=2090-06-20';
  let whileAsking;
  const server = await startServer({
    environment: { LOG_LEVEL: 'silent' },
    prepare: (app) => app.addHook('preHandler', async () => whileAsking?.()),
  });
  t.after(server.stop);
  const { operator } = await server.addFirm();

  t.mock.timers.enable({ apis: ['setTimeout'] });
  whileAsking = () => void setImmediate(() => t.mock.timers.tick(30 * SECOND));
  assert.equal((await operator.call('GET', path)).body.code, 'server_error');
  whileAsking = null;
  t.mock.timers.reset();
  assert.deepEqual(await operator.get(path), { suggestions: [], left: [] });
});

test('a connection that freezes in mid-transaction times out', postgresOnly, async (t) => {
  const place = await scratchDatabase();
  const link = await startDatabaseLink(place.databaseUrl);
  const server = await startServer({
    place: { ...place, databaseUrl: link.url },
    environment: { LOG_LEVEL: 'silent' },
  });
  t.after(() => server.stop().then(link.stop).then(place.remove));
  const [frozen, other] = [(await server.addFirm()).operator, (await server.addFirm()).operator];
  const health = async () => (await server.visitor.call('GET', '/health')).status;

  link.freezeAt('insert into "log"');
  const saving = frozen.call('POST', '/reservations', rideForm());
  await eventually(async () => (await health()) === 503);
  await other.book();
  assert.equal((await saving).body.code, 'server_error');

  assert.equal((await frozen.book()).number, 1001);
  assert.equal(await health(), 200);
});
