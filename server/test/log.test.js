import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { sql } from 'kysely';
import { eventually } from '../../testing/outbox.js';
import { readPage } from '../log/pages.js';
import { recordChange } from '../log/rideChanges.js';
import { expectRide, findRide } from '../rows/rides.js';
import { database, log, newCompany, note, openLog, server, upTo, URGENT } from './writing.js';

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
    reading = readPage(database.db, range);
    await setImmediate();
    throw new Error('A fault in the code');
  });
  await assert.rejects(write);
  assert.deepEqual((await reading).entries, []);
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
