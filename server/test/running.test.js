import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { scratchDatabase } from '../../testing/database.js';
import { caller, PASSWORD, rideForm } from '../../testing/firm.js';
import { startMailbox } from '../../testing/mailbox.js';
import { eventually } from '../../testing/outbox.js';
import { startServer } from '../../testing/server.js';
import { openLive } from '../../testing/socket.js';
import { openDatabase } from '../db/index.js';
import { needs } from '../http/guard.js';
import { readSettings } from '../settings.js';
import { createCast, useEveryRoute } from './routeTable.js';

const SQLITE_ONLY = { skip: process.env.TEST_DATABASE_URL && 'needs SQLite’s pragmas' };

async function loggedServer(t, options) {
  const lines = [];
  const server = await startServer({
    ...options,
    logStream: { write: (line) => lines.push(line) },
  });
  t.after(server.stop);
  return {
    ...server,
    lines,
    errors: () => lines.map((line) => JSON.parse(line)).filter(({ err }) => err),
  };
}

test('the fullest log holds no token, address, name or phone, and still places a failure', async (t) => {
  const details = 'Amara Okafor, (212) 555-0148,\n  at 768 5th Ave';
  const server = await loggedServer(t, {
    environment: { LOG_LEVEL: 'trace' },
    prepare: (app) =>
      app.get('/faulty/:name', needs('readRides'), function faultyRoute(request) {
        const error = Object.assign(new TypeError(details), { detail: details });
        request.log.error(error);
        throw error;
      }),
  });
  const cast = await createCast(server);
  const { operator } = cast;
  const secrets = [operator.accessToken, operator.refreshToken, PASSWORD];
  for (const { body } of await useEveryRoute(cast)) secrets.push(body?.token, body?.refreshToken);
  await openLive(operator);
  for (const path of ['/faulty/Okafor', '/Okafor', '/%Okafor', '/app/Okafor.js', '/app/reset']) {
    await operator.call('GET', `${path}?token=${operator.refreshToken}`);
  }
  await operator.call('POST', '/reservations', Buffer.from(details), {
    'content-type': 'application/json',
  });

  const log = server.lines.join('');
  assert.doesNotMatch(log, /amara|okafor|northgate|whitaker|brandt|5th Ave|555.01|@example/i);
  for (const secret of secrets.filter(Boolean)) assert.equal(log.includes(secret), false);

  const { req, err } = server.errors().find(({ msg }) => msg === 'Request failed');
  assert.deepEqual([req.route, err.type], ['/faulty/:name', 'TypeError']);
  assert.match(err.stack, /faultyRoute/);
});

test('a refused mail password is logged in words, without the password or the recipient', async (t) => {
  const mailbox = await startMailbox();
  t.after(mailbox.stop);
  const { href } = Object.assign(new URL(mailbox.url), { password: 'hunter2' });
  const server = await loggedServer(t, { environment: { SMTP_URL: href, LOG_LEVEL: 'warn' } });
  const { operator } = await server.addFirm();
  await server.visitor.post('/auth/forgot', { email: operator.email });
  await eventually(() => server.errors().length > 0);
  assert.equal(server.errors()[0].err.reason, 'The user name or password was refused.');
  assert.doesNotMatch(server.lines.join(''), /hunter2|@example/);
});

test(
  'a full disk is said once, nothing unsaved is acknowledged, and work resumes with room',
  SQLITE_ONLY,
  async (t) => {
    const server = await loggedServer(t);
    const { operator } = await server.addFirm();
    const limitPages = (count) => sql.raw(`pragma max_page_count = ${count}`).execute(server.db);
    const { rows } = await sql`pragma page_count`.execute(server.db);
    await limitPages(rows[0].page_count + 10);

    const form = rideForm({ passengerNotes: 'x'.repeat(4000) });
    const answers = await Promise.all(
      Array.from({ length: 60 }, () => operator.call('POST', '/reservations', form)),
    );
    const saved = answers.filter(({ status }) => status === 201).map(({ body }) => body.id);
    const { reservations } = await operator.get('/reservations');
    assert.deepEqual(reservations.map(({ id }) => id).sort(), saved.sort());
    assert.match(answers.find(({ status }) => status === 500).body.message, /disk is full/);
    assert.deepEqual(
      server
        .errors()
        .filter(({ req }) => req)
        .map(({ err }) => err),
      [{ type: 'SqliteError', code: 'SQLITE_FULL', reason: 'The disk is full.' }],
    );
    assert.equal((await server.visitor.call('GET', '/health')).status, 503);

    await limitPages(1_000_000);
    await server.visitor.get('/health');
    await operator.book();
  },
);

test(
  'a database that takes no writes still renews tokens and serves rides',
  SQLITE_ONLY,
  async (t) => {
    const server = await loggedServer(t);
    const { operator } = await server.addFirm();
    const ride = await operator.book();
    await sql`pragma query_only = on`.execute(server.db);
    assert.equal((await server.visitor.call('GET', '/health')).status, 503);

    const { accessToken } = await server.visitor.post('/auth/refresh', {
      refreshToken: operator.refreshToken,
    });
    assert.deepEqual((await caller(server.url, accessToken).get('/reservations')).reservations, [
      ride,
    ]);
  },
);

test('the web app may run only its own scripts, and never in a frame', async (t) => {
  const { visitor } = await loggedServer(t);
  const policy = (await visitor.call('GET', '/app/')).headers['content-security-policy'].split(';');
  for (const rule of [
    "default-src 'none'",
    "script-src 'self'",
    "base-uri 'none'",
    "frame-ancestors 'none'",
  ]) {
    assert.ok(policy.includes(rule), rule);
  }
});

test('SQLite syncs every commit to disk, also after reopening', async (t) => {
  const place = await scratchDatabase('');
  t.after(place.remove);
  await (await openDatabase(place)).close();
  const { db, close } = await openDatabase(place);
  const { rows } = await sql`pragma synchronous`.execute(db).finally(close);
  assert.deepEqual(rows, [{ synchronous: 2 }]);
});

test('a bad setting is named without its value, and a blank or untidy one is understood', () => {
  for (const [name, value] of [
    ['PUBLIC_URL', 'dispatch.example.com'],
    ['PUBLIC_URL', 'https://example.com/dispatch'],
    ['SMTP_URL', 'smtp://jo:hunter2/@example.com'],
    ['TRUST_PROXY', 'true'],
    ['LOG_LEVEL', 'loud'],
  ]) {
    assert.throws(
      () => readSettings({ [name]: value }),
      ({ message }) => message.startsWith(`${name} must be`) && !message.includes(value),
    );
  }
  const settings = readSettings({ PUBLIC_URL: ' https://Example.com/ ', LOG_LEVEL: 'INFO' });
  assert.deepEqual([settings.PUBLIC_URL, settings.LOG_LEVEL], ['https://example.com', 'info']);
  assert.equal(readSettings({ LOG_LEVEL: '' }).LOG_LEVEL, 'warn');
});
