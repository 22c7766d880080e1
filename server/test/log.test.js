import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { setImmediate, setTimeout } from 'node:timers/promises';
import { sql } from 'kysely';
import { eventually } from '../../testing/outbox.js';
import { openDatabase } from '../db/index.js';
import { insertEntry } from '../log/entries.js';
import { writeLot } from '../log/lots.js';
import { readPage } from '../log/pages.js';
import { recordChange } from '../log/rideChanges.js';
import { createLog } from '../log/writer.js';
import { expectRide, findRide } from '../rows/rides.js';
import { serverForFile } from './fixture.js';

const databases = [];
after(() => Promise.all(databases.map((database) => database.close())));
const server = await serverForFile();

/** A writer with a connection of its own, as each server has. */
async function openLog() {
  databases.push(await openDatabase(server.place));
  return createLog({ database: databases.at(-1), now: server.now });
}

const log = await openLog();
const URGENT = { urgent: true };
const upTo = (length) => Array.from({ length }, (_, index) => index + 1);
const note =
  (label) =>
  ({ append }) =>
    append({ kind: 'note', label });

/** A new company's id, its stored `[seq, label]` pairs, and how many entries each commit held. */
async function newCompany() {
  const { id } = (await server.addFirm()).company;
  const commits = [];
  log.onCommit((companyId, written) => {
    if (companyId === id && written) commits.push(written.page.entries.length);
  });
  async function stored() {
    const { entries } = await readPage(server.db, { companyId: id, after: 0, upTo: 1000 });
    return entries.map(({ seq, label }) => [seq, label]);
  }
  return { id, commits, stored };
}

test('writes that arrive together share commits, in the order that they came', async () => {
  const { id, commits, stored } = await newCompany();
  const labels = upTo(450);
  const writes = labels.map((label) => log.write(id, note(label), URGENT));
  assert.deepEqual(await Promise.all(writes), labels);
  await setImmediate();
  assert.deepEqual(commits, [200, 200, 50]);
  assert.deepEqual(
    await stored(),
    labels.map((label) => [label, label]),
  );
});

test('a write is answered only once another connection can read it', async () => {
  const { id, stored } = await newCompany();
  let isAnswered = false;
  const first = log.write(id, note('first'), URGENT).then(() => (isAnswered = true));
  const meanwhile = await log.write(id, async () => ({ rows: await stored(), isAnswered }));
  assert.deepEqual(meanwhile, { rows: [], isAnswered: false });
  await first;
  assert.deepEqual(await stored(), [[1, 'first']]);
});

test('a read beside a write never sees what is then undone', async () => {
  const { id } = await newCompany();
  let reading;
  const write = log.write(id, async (transaction) => {
    const range = { companyId: id, after: 0, upTo: 1 };
    await note('undone')(transaction);
    await readPage(transaction.db, range);
    reading = readPage(databases[0].db, range);
    await setImmediate();
    throw new Error('A fault in the code');
  });
  await assert.rejects(write);
  assert.deepEqual((await reading).entries, []);
});

const FAILURES = {
  'an SQL error': (db) => db.insertInto('secrets').values({ name: 'signing', value: '' }).execute(),
  'a row that can’t be stored': (db) => insertEntry(db, null, { seq: 0 }),
  'a thrown error': () => Promise.reject(new Error('A fault in the code')),
};

for (const [name, fail] of Object.entries(FAILURES)) {
  test(`${name} in one write undoes that write alone, and leaves no gap`, async () => {
    const { id, stored } = await newCompany();
    async function failing(transaction) {
      await note('undone')(transaction);
      await fail(transaction.db);
    }
    const writes = [note('a'), note('b'), failing, note('c')].map((work) => log.write(id, work));
    const outcomes = await Promise.allSettled(writes);
    assert.deepEqual(
      outcomes.map(({ value, status }) => value ?? status),
      [1, 2, 'rejected', 3],
    );
    await log.write(id, note('d'));
    assert.deepEqual(
      await stored(),
      [...'abcd'].map((label, index) => [index + 1, label]),
    );
  });
}

test('a query that outlives its failed write stores nothing', async () => {
  const { id } = await newCompany();
  let leftOver;
  const write = log.write(id, ({ db }) => {
    leftOver = db.insertInto('secrets').values({ name: 'left over', value: '' });
    throw new Error('A fault in the code');
  });
  await assert.rejects(write);
  await assert.rejects(leftOver.execute(), /has ended/);
  const secrets = await server.db.selectFrom('secrets').select('name').execute();
  assert.ok(secrets.every(({ name }) => name !== 'left over'));
});

test('writes are never run again after a failed COMMIT, which may have gone through', async () => {
  const { id, stored } = await newCompany();
  async function loseTheAnswer(...steps) {
    await databases[0].transaction(...steps);
    throw new Error('Connection terminated unexpectedly');
  }
  const database = { ...databases[0], transaction: loseTheAnswer, onAnnouncement() {} };
  const unlucky = createLog({ database, now: server.now });
  const writes = ['a', 'b'].map((label) => unlucky.write(id, note(label), URGENT));
  await Promise.all(writes.map((write) => assert.rejects(write, /terminated/)));
  assert.deepEqual(await stored(), [
    [1, 'a'],
    [2, 'b'],
  ]);
});

/** Work that outlasts a commit's turn. While it does the second item, `meanwhile` is called. */
const slowly = (meanwhile) => async (transaction, label) => {
  if (label === 2) meanwhile();
  await setTimeout(30);
  return note(label)(transaction);
};

test('long work lets other writes pass between its commits', async () => {
  const { id } = await newCompany();
  const work = slowly(() => log.write(id, note('booking')));
  assert.deepEqual(await log.writeEach(id, upTo(4), work), [1, 2, 4, 5]);
  assert.deepEqual(await log.writeEach(id, [], work), []);
});

test('long work that fails midway tells a driver of the rides that were stored', async () => {
  const { id } = await newCompany();
  async function work({ append }, number) {
    const trip = { number, status: 'assigned', pickupAt: '2041-05-06T10:15:00.000Z' };
    append({
      kind: 'booked',
      reservationId: `r${number}`,
      driverBefore: null,
      driverAfter: 'sam',
      trip,
    });
    await setTimeout(30);
    if (number === 3) throw new Error('Disk full');
  }
  await assert.rejects(writeLot(log, id, upTo(4), work), /Disk full/);
  const { entries } = await readPage(server.db, { companyId: id, after: 0, upTo: 9 });
  const { kind, driverAfter, counts } = entries.at(-1);
  assert.deepEqual([kind, driverAfter, counts], ['lot', 'sam', { assigned: 2 }]);
});

test('a tap passes a flood of separate writes', async () => {
  const { id } = await newCompany();
  const work = slowly(() => log.write(id, note('tap'), URGENT));
  const flood = upTo(4).map((label) => log.write(id, (transaction) => work(transaction, label)));
  assert.deepEqual(await Promise.all(flood), [1, 2, 4, 5]);
});

/** A write that adds a letter to a ride's notes. */
const addLetter = (id, letter) => async (transaction) => {
  const before = await findRide(transaction.db, transaction.company.id, id);
  const ride = { ...before, officeNotes: before.officeNotes + letter };
  await recordChange(transaction, {}, before, { ride, entry: { kind: 'note' } });
};

test('a write’s own SQL and the rides of its commit see each other’s changes', async () => {
  const { company, operator } = await server.addFirm();
  const { id } = await operator.book({ officeNotes: 'Gate-' });
  const ownSql = ({ db }) =>
    sql`update reservations set data = replace(data, 'Gate-a', 'Gate-A') where id = ${id}`.execute(
      db,
    );
  const options = { ...URGENT, expect: ({ db }) => expectRide(db, company.id, id) };
  const works = [addLetter(id, 'a'), addLetter(id, 'b'), ownSql, addLetter(id, 'c')];
  await Promise.all(works.map((work) => log.write(company.id, work, options)));
  const { reservations } = await operator.get('/reservations?q=okafor');
  assert.equal(reservations[0].officeNotes, 'Gate-Abc');
});

test('each company counts for itself', async () => {
  const companies = [await newCompany(), await newCompany()];
  const writes = upTo(6).map((label) => log.write(companies[label % 2].id, note(label)));
  assert.deepEqual(await Promise.all(writes), [1, 1, 2, 2, 3, 3]);
});

const postgresOnly = { skip: !server.place.databaseUrl };
const sqliteOnly = { skip: !postgresOnly.skip };

test('two servers that write at once never share or skip a seq', postgresOnly, async () => {
  const { id, stored } = await newCompany();
  const answered = [];
  async function writeInTurn(writer, name) {
    for (const count of upTo(40)) {
      const label = `${name} ${count}`;
      answered.push([await writer.write(id, note(label)), label]);
    }
  }
  await Promise.all([log, await openLog()].map(writeInTurn));
  answered.sort(([a], [b]) => a - b);
  assert.deepEqual(
    answered.map(([seq]) => seq),
    upTo(80),
  );
  assert.deepEqual(await stored(), answered);
});

test('a commit wakes the other servers, but not its own again', postgresOnly, async () => {
  const [first, second] = [await newCompany(), await newCompany()];
  const other = await openLog();
  const [wokeHere, wokeThere] = [log, other].map((writer) => {
    const companyIds = [];
    writer.onCommit((companyId, written) => written || companyIds.push(companyId));
    return companyIds;
  });
  // A new server takes a moment to start listening.
  await eventually(() => log.write(first.id, note('a')).then(() => wokeThere.includes(first.id)));
  await other.write(second.id, note('b'));
  await eventually(() => wokeHere.includes(second.id));
  assert.ok(!wokeHere.includes(first.id));
});

test(
  'a full disk is named as the cause, and writes go on once there is room',
  sqliteOnly,
  async () => {
    const { id, stored } = await newCompany();
    const limitPages = (count) =>
      sql`pragma max_page_count = ${sql.lit(count)}`.execute(databases[0].db);
    await limitPages(1);
    await assert.rejects(log.write(id, note('long'.repeat(50_000))), { code: 'SQLITE_FULL' });
    await limitPages(1e6);
    await log.write(id, note('short'));
    assert.deepEqual(await stored(), [[1, 'short']]);
  },
);
