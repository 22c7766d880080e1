import assert from 'node:assert/strict';
import { test } from 'node:test';
import { releasedFirm } from './releasedFirm.js';

for (const from of ['database', 'backup']) {
  test(`the first release’s ${from} opens whole, with newer fields blank`, async (t) => {
    const { operator, sam, rides } = await releasedFirm(t, { from });
    assert.deepEqual(rides.map(({ number, status }) => `${number} ${status}`).sort(), [
      '1001 completed',
      '1002 assigned',
      '1003 assigned',
      '1004 assigned',
      '1005 cancelled',
      '1006 scheduled',
    ]);
    for (const { bags, officeNotes, reference } of rides) {
      assert.deepEqual([bags, officeNotes, reference], [null, '', '']);
    }
    assert.equal((await operator.get('/customers')).customers.length, 5);
    const [{ total, balance }] = (await operator.get('/invoices')).invoices;
    assert.deepEqual([total, balance], [21394, 11394]);
    for (const member of [operator, sam]) {
      const { reservations } = await member.get('/reservations?q=pena');
      assert.deepEqual(
        reservations.map(({ number }) => number),
        [1002],
      );
    }
  });
}

test('saving a ride of the first release unchanged is news to nobody', async (t) => {
  const { operator, sam, rides } = await releasedFirm(t);
  const { cursor } = await sam.get('/changes');
  for (const ride of rides) {
    const saved = await operator.edit(ride, {});
    assert.deepEqual([saved.seenAt, saved.unseenChanges], [ride.seenAt, ride.unseenChanges]);
    const { history } = await operator.get(`/reservations/${ride.id}/history`);
    assert.deepEqual(history.at(-1).changes, {});
  }
  assert.deepEqual((await sam.get(`/changes?since=${cursor}`)).notices, []);
});

test('a trip that the first release booked has its booking time, for the waybill', async (t) => {
  const { operator, sam, rides } = await releasedFirm(t);
  const ride = rides.find(({ number }) => number === 1002);
  const { history } = await operator.get(`/reservations/${ride.id}/history`);
  assert.equal((await sam.ride(ride)).createdAt, history[0].at);
});
