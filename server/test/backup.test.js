import assert from 'node:assert/strict';
import { readdir, readFile, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { gunzipSync, gzipSync } from 'node:zlib';
import { scratchDatabase } from '../../testing/database.js';
import { caller, rideForm, setUpFirm } from '../../testing/firm.js';
import { outboxIdle } from '../../testing/outbox.js';
import { freePort } from '../../testing/postgres.js';
import { startServer } from '../../testing/server.js';
import { backUp } from '../backup/backUp.js';
import { restore } from '../backup/restore.js';
import { readSnapshot, replaceDatabase } from '../db/index.js';
import { appliedMigrations, migrate, MIGRATIONS } from '../db/migrate.js';
import { sqliteFileIn } from '../db/sqlite.js';
import { noteTaken } from '../outbox/receipts.js';
import { assertFailed, installation, runCommand } from './commands.js';
import { contentsOf } from './fixture.js';
import { createCast, useEveryRoute } from './routeTable.js';

const SQLITE = '';

const [original, folder] = await Promise.all([scratchDatabase(SQLITE), scratchDatabase(SQLITE)]);
after(() => Promise.all([original.remove(), folder.remove()]));
const inFolder = (name) => join(folder.dataDirectory, name);

/** A firm that has used every route, so that tables added later get rows too. */
async function busyFirm() {
  // Nothing answers there, so a push stays in the outbox.
  const environment = {
    PUSH_GATEWAY_URL: `http://127.0.0.1:${await freePort()}`,
    LOG_LEVEL: 'silent',
  };
  const server = await startServer({ place: original, environment });
  const cast = await createCast(server);
  await useEveryRoute(cast);
  await cast.driver.put('/push-token', { token: 'a-phone', platform: 'android' });
  const ride = await cast.newRide({ passengerNotes: 'Línea 1\n"二" \\ \u2028 🚘' });
  const repeat = { weekdays: [1, 4], until: '2040-03-15' };
  await cast.newRide({ pickupAt: '2040-03-05T12:00:00Z', repeat });
  await cast.operator.post('/customers', {
    name: 'Ana Ruiz',
    email: 'ana@example.com',
    optedOut: true,
  });
  await noteTaken(server.db, cast.driver.id, ['a-notice'], 'app', server.now());
  const { cursor } = await cast.driver.get('/changes');
  await outboxIdle(server);
  await server.stop();
  return {
    ride,
    cursor,
    driver: cast.driver,
    operator: cast.operator,
    company: cast.operator.company,
  };
}
const firm = await busyFirm();
const BACKUP = inFolder('firm.backup');
await backUp(original, BACKUP);

const contentsAt = (place) => readSnapshot(place, ({ db }) => contentsOf(db));

const withoutEpochs = (contents) => ({
  ...contents,
  companies: contents.companies.map((row) => ({ ...JSON.parse(row), epoch: null })),
});

async function restored(t, postgresUrl) {
  const place = await installation(t, postgresUrl);
  await restore(place, BACKUP);
  return place;
}

test('a SQLite backup restores whole on either database, and from there back to SQLite', async (t) => {
  const [there, back] = await Promise.all([installation(t), installation(t, SQLITE)]);
  const file = inFolder('round-trip.backup');
  assert.match((await runCommand(there, ['restore', BACKUP])).stdout, /^Restored/);
  assert.match((await runCommand(there, ['backup', file])).stdout, /^Backed up/);
  await restore(back, file);

  const expected = withoutEpochs(await contentsAt(original));
  for (const [table, rows] of Object.entries(expected))
    assert.ok(rows.length > 0, `busyFirm() fills ${table}`);
  for (const place of [there, back])
    assert.deepEqual(withoutEpochs(await contentsAt(place)), expected);

  const dataFiles = (await readdir(back.dataDirectory)).map((name) =>
    join(back.dataDirectory, name),
  );
  for (const path of [file, ...dataFiles])
    assert.equal((await stat(path)).mode & 0o777, 0o600, path);
});

test('after a restore a device stays signed in, reloads, and sends its queued tap', async (t) => {
  const { url } = await (await restored(t)).serve();
  const { accessToken } = await caller(url).post('/auth/refresh', {
    refreshToken: firm.driver.refreshToken,
  });
  const phone = caller(url, accessToken);
  assert.equal((await phone.get(`/changes?since=${firm.cursor}`)).type, 'reset');
  const tap = { id: 'queued', status: 'on_the_way', asDriver: true };
  assert.equal((await phone.post(`/reservations/${firm.ride.id}/status`, tap)).status, tap.status);
});

test('a backup made while rides pour in is of one moment', async (t) => {
  const place = await installation(t);
  const server = await place.serve();
  const { operator } = await setUpFirm(server.url, server.setupToken);
  const file = inFolder('live.backup');
  await operator.book();
  let isDone = false;
  const desks = Array.from({ length: 4 }, async () => {
    while (!isDone) await operator.book();
  });
  const { stderr } = await runCommand(place, ['backup', file]);
  isDone = true;
  await Promise.all(desks);
  const tooLate = await operator.book();
  await server.stop();
  assert.equal(stderr, '');

  await restore(place, file);
  const contents = await contentsAt(place);
  const valuesOf = (table, column) =>
    new Set(contents[table].map((row) => JSON.parse(row)[column]));
  assert.deepEqual(valuesOf('log', 'reservationId'), valuesOf('reservations', 'id'));
  assert.deepEqual(valuesOf('companies', 'seq'), new Set([contents.log.length]));
  assert.equal(valuesOf('reservations', 'id').has(tooLate.id), false);
});

test('numbers issued after a backup are never issued again once it is restored', async (t) => {
  const place = await restored(t);
  const { operator, company } = firm;
  async function issueNumbers() {
    const server = await place.serve();
    const office = caller(server.url, operator.accessToken);
    const ride = await office.post('/reservations', rideForm());
    const [{ id: customerId }] = (await office.get('/customers')).customers;
    const lines = [{ description: 'Transfer', amount: 9500 }];
    const invoice = await office.post('/invoices', { customerId, lines }).finally(server.stop);
    return [ride.number, invoice.number];
  }
  const restoreWith = (...options) => runCommand(place, ['restore', BACKUP, ...options]);
  const [ride, invoice] = await issueNumbers();
  await restore(place, BACKUP);
  assert.doesNotMatch((await restoreWith()).stdout, /unknown/);
  assert.deepEqual(await issueNumbers(), [ride + 1, invoice + 1]);

  await replaceDatabase(place, migrate);
  assert.match((await restoreWith()).stdout, new RegExp(`unknown.* ride ${ride - 1} and invoice`));
  await assert.rejects(restore(place, BACKUP, { nextRide: 7000 }), /--company/);
  await restoreWith('--next-ride', '7000', '--next-invoice', '5000', '--company', company.id);
  assert.deepEqual(await issueNumbers(), [7000, 5000]);
});

test('restore refuses to run under a server, but not after one was killed', async (t) => {
  const place = await restored(t);
  const server = await place.serve();
  assertFailed(await runCommand(place, ['restore', BACKUP]), /running server/);
  await server.stop('SIGKILL');
  assert.equal((await runCommand(place, ['restore', BACKUP])).stderr, '');
});

test('a damaged, cut-off or newer backup is refused, and nothing is replaced', async (t) => {
  const place = await restored(t);
  const before = await contentsAt(place);
  const bytes = await readFile(BACKUP);
  const edited = (pattern, text) => gzipSync(String(gunzipSync(bytes)).replace(pattern, text));
  const middle = bytes.length >> 1;

  for (const [content, reason] of [
    ['', /damaged/],
    ['a shopping list', /damaged/],
    [gzipSync('{"some":"other file"}\n'), /damaged/],
    [bytes.subarray(0, middle), /damaged/],
    [bytes.subarray(0, -1), /damaged/],
    [bytes.with(middle, bytes[middle] ^ 1), /damaged/],
    [edited(/"end"\n$/, ''), /damaged/],
    [edited(/^{"table":"companies".*\n/m, ''), /foreign key/i],
    [edited('"migrations":[', '"migrations":["999-future",'), /backup is from a newer release/],
  ]) {
    await writeFile(inFolder('bad.backup'), content);
    await assert.rejects(restore(place, inFolder('bad.backup')), reason);
  }
  assert.deepEqual(await contentsAt(place), before);
});

test('an older release’s backup is made without migrating, and restored through migrations', async (t) => {
  const place = await installation(t);
  const migrationsThere = () => readSnapshot(place, ({ db }) => appliedMigrations(db));
  const first = MIGRATIONS.slice(0, 1);
  await replaceDatabase(place, (database) => migrate(database, first));
  const secrets = () =>
    readSnapshot(place, ({ db }) => db.selectFrom('secrets').selectAll().execute());
  const before = await secrets();

  await backUp(place, inFolder('old.backup'));
  assert.deepEqual(await migrationsThere(), first);
  await restore(place, inFolder('old.backup'));
  assert.deepEqual((await migrationsThere()).sort(), MIGRATIONS);
  assert.deepEqual(await secrets(), before);
});

test('a damaged SQLite database is named as such, and restore replaces it', async (t) => {
  const place = await restored(t, SQLITE);
  await writeFile(sqliteFileIn(place.dataDirectory), 'rubbish'.repeat(1000));
  assertFailed(await runCommand(place, ['serve', '--port', '0']), /damaged. Restore a backup/);
  await restore(place, BACKUP);
  assert.deepEqual((await contentsAt(place)).log, (await contentsAt(original)).log);
});

test('backup writes over an earlier backup and nothing else, and needs a database', async (t) => {
  await backUp(original, BACKUP);
  await assert.rejects(backUp(original, sqliteFileIn(original.dataDirectory)), /not a backup/);
  await assert.rejects(backUp(await installation(t), BACKUP), /There is none|holds no/);
});

test('the empty database that a command leaves in a wrong folder replaces no backup', async (t) => {
  const place = await installation(t);
  const before = await readFile(BACKUP);
  await runCommand(place, ['reset-password', '--email', 'jo@example.com']);
  await assert.rejects(backUp(place, BACKUP), /holds no company/);
  assert.deepEqual(await readFile(BACKUP), before);
});
