import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { writeLot } from '../log/lots.js';
import { readPage } from '../log/pages.js';
import { log, newCompany, note, server, upTo, URGENT } from './writing.js';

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
