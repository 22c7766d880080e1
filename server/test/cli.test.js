import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { once } from 'node:events';
import { readdir, readFile, stat } from 'node:fs/promises';
import { Agent, request } from 'node:http';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import { caller, firmDetails, PASSWORD, rideForm, setUpFirm, signIn } from '../../testing/firm.js';
import { freePort } from '../../testing/postgres.js';
import { openLive } from '../../testing/socket.js';
import { backUp } from '../backup/backUp.js';
import { restore } from '../backup/restore.js';
import { openDatabase } from '../db/index.js';
import { assertFailed, installation, runCommand } from './commands.js';
import { assertRefused } from './fixture.js';

const SERVE = ['serve', '--port', '0'];

const addCompany = (place, { timezone = 'america/new york', password = PASSWORD } = {}) =>
  runCommand(
    place,
    [
      'add-company',
      '--name=Harbor',
      `--timezone=${timezone}`,
      '--operator=Jo',
      '--email=Jo@Example.com',
    ],
    { input: `${password}\n` },
  );

const filesIn = async (folder) => (await readdir(folder)).map((name) => join(folder, name));

test('add-company and reset-password work while the server runs', async (t) => {
  const place = await installation(t);
  const { url, setupToken } = await place.serve();
  assertFailed(await addCompany(place, { timezone: 'Eastern' }), /timezone: Not a known timezone/);
  assert.match((await addCompany(place)).stdout, /Jo can sign in as jo@example.com/);
  assert.equal((await signIn(url, 'jo@example.com')).company.timezone, 'America/New_York');
  assertFailed(await addCompany(place), /already has a login/);

  const lateSetup = await caller(url).call('POST', '/setup', firmDetails({ token: setupToken }));
  assertRefused(lateSetup, 400, 'invalid');

  const environment = { PUBLIC_URL: 'https://dispatch.example.com/' };
  const reset = (email) => runCommand(place, ['reset-password', '--email', email], { environment });
  assertFailed(await reset('nobody@example.com'), /No active member/);
  const [address, token] = (await reset('jo@example.com')).stdout.trim().split('?token=');
  assert.equal(address, 'https://dispatch.example.com/app/reset');
  await caller(url).post('/auth/reset', { token, password: 'a new password' });
  await signIn(url, 'jo@example.com', 'a new password');
});

test('the command that Forgot password shows on the server’s own computer prints a link that works', async (t) => {
  const place = await installation(t);
  const { url, setupToken } = await place.serve();
  const visitor = caller(url);
  const { member } = await visitor.post('/setup', firmDetails({ token: setupToken }));
  const proxied = await visitor.call('GET', '/features', undefined, {
    'x-forwarded-for': '192.0.2.1',
  });
  assert.equal(proxied.body.resetCommand, undefined);

  const { resetCommand } = await visitor.get('/features');
  const env = { ...process.env, DATABASE_URL: place.databaseUrl };
  const link = new URL(execSync(`${resetCommand} --url ${url} --email ${member.email}`, { env }));
  assert.equal(link.origin, url);
  await visitor.post('/auth/link', { token: link.searchParams.get('token') });
});

test('a busy port, a bad setting or an unreachable database gets one line and no password', async (t) => {
  const place = await installation(t);
  const squatter = createServer().listen(0, '127.0.0.1');
  t.after(() => squatter.close());
  await once(squatter, 'listening');
  assertFailed(
    await runCommand(place, ['serve', '--port', squatter.address().port]),
    /already in use/,
  );

  for (const [environment, reason] of [
    [{ DATABASE_URL: 'mysql://jo:hunter2@127.0.0.1/limo' }, /DATABASE_URL must be like postgres/],
    [{ DATABASE_URL: 'postgres://jo:hunter2/#@127.0.0.1/limo' }, /Percent-encode/],
    [
      { DATABASE_URL: `postgres://jo:hunter2@127.0.0.1:${await freePort()}/limo` },
      /Could not open the database at DATABASE_URL. Nothing answers/,
    ],
  ]) {
    const result = await runCommand(place, SERVE, { environment });
    assertFailed(result, reason);
    assert.doesNotMatch(result.stdout + result.stderr, /hunter2/);
  }
});

test('a database from a newer release is refused untouched', async (t) => {
  const place = await installation(t);
  const file = join(place.dataDirectory, 'earlier.backup');
  const { db, close } = await openDatabase(place);
  await backUp(place, file);
  const migration = { name: '999-future', timestamp: new Date().toISOString() };
  await db.insertInto('kysely_migration').values(migration).execute();
  await close();
  const bytes = async () =>
    Promise.all((await filesIn(place.dataDirectory)).map((path) => readFile(path)));
  const before = await bytes();

  const reason = /database is from a newer release/;
  await assert.rejects(backUp(place, file), reason);
  await assert.rejects(restore(place, file), reason);
  assertFailed(await runCommand(place, SERVE), reason);
  assert.deepEqual(await bytes(), before);
});

test('SIGTERM, even twice, finishes the call under way, closes sockets and exits cleanly', async (t) => {
  const place = await installation(t);
  const server = await place.serve();
  const { operator } = await setUpFirm(server.url, server.setupToken);
  const board = await openLive(operator);

  const booking = request(`${server.url}/reservations`, {
    method: 'POST',
    agent: new Agent({ keepAlive: true }),
    headers: {
      authorization: `Bearer ${operator.accessToken}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(booking, 'continue');
  const exit = server.stop('SIGTERM');
  assert.notEqual(await board.closed, 4401);
  server.child.kill('SIGTERM');
  const [response] = await once(booking.end(JSON.stringify(rideForm())), 'response');
  const ride = await json(response);
  assert.deepEqual(await exit, [0, null]);

  const again = caller((await place.serve()).url, operator.accessToken);
  assert.deepEqual((await again.get('/reservations')).reservations, [ride]);
});

test('a new data folder and its files are their owner’s alone', async (t) => {
  const dataDirectory = join((await installation(t, '')).dataDirectory, 'new');
  const { close } = await openDatabase({ dataDirectory });
  const paths = [dataDirectory, ...(await filesIn(dataDirectory))];
  const modes = await Promise.all(paths.map(async (path) => (await stat(path)).mode & 0o077));
  await close();
  assert.ok(paths.some((path) => path.endsWith('-wal')));
  assert.deepEqual(new Set(modes), new Set([0]));
});
