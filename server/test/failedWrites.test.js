import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { insertEntry } from '../log/entries.js';
import { createLog } from '../log/writer.js';
import { database, log, newCompany, note, server, URGENT } from './writing.js';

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
    await database.transaction(...steps);
    throw new Error('Connection terminated unexpectedly');
  }
  const forgetful = { ...database, transaction: loseTheAnswer, onAnnouncement() {} };
  const unlucky = createLog({ database: forgetful, now: server.now });
  const writes = ['a', 'b'].map((label) => unlucky.write(id, note(label), URGENT));
  await Promise.all(writes.map((write) => assert.rejects(write, /terminated/)));
  assert.deepEqual(await stored(), [
    [1, 'a'],
    [2, 'b'],
  ]);
});

const sqliteOnly = { skip: Boolean(server.place.databaseUrl) };

test(
  'a full disk is named as the cause, and writes go on once there is room',
  sqliteOnly,
  async () => {
    const { id, stored } = await newCompany();
    const limitPages = (count) =>
      sql`pragma max_page_count = ${sql.lit(count)}`.execute(database.db);
    await limitPages(1);
    await assert.rejects(log.write(id, note('long'.repeat(50_000))), { code: 'SQLITE_FULL' });
    await limitPages(1e6);
    await log.write(id, note('short'));
    assert.deepEqual(await stored(), [[1, 'short']]);
  },
);
