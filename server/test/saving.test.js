import assert from 'node:assert/strict';
import { test } from 'node:test';
import { editsSince } from '../../rules/ride/edits.js';
import { RATES } from '../../testing/billing.js';
import { assertRefused, serverForFile } from './fixture.js';

const server = await serverForFile();
const { operator, hire } = await server.addFirm();

test('a sign follows a new passenger, unless the form says that it was typed', async () => {
  const signAfter = async (more) =>
    (await operator.edit(await operator.book(), { passengerName: 'Wen Zhao', ...more })).signText;
  assert.equal(await signAfter({}), 'Wen Zhao');
  assert.equal(await signAfter({ keepSign: true }), 'Amara Okafor');
});

test('saving one setting leaves the others as they are', async () => {
  const rates = await operator.put('/rates', RATES);
  const note = { invoiceNote: 'Net 30' };
  assert.deepEqual(await operator.put('/rates', note), { ...rates, ...note });
  await operator.put('/message-settings', { language: 'es' });
  assert.equal((await operator.patch('/message-settings', { email: [] })).language, 'es');
});

test('an invoice typed in one currency is not issued in another', async () => {
  const { id: customerId } = await operator.post('/customers', { name: 'Ann Lee' });
  await operator.put('/rates', { currency: 'JPY' });
  const draft = { customerId, currency: 'USD', lines: [{ description: 'Ride', amount: 30213 }] };
  assertRefused(await operator.call('POST', '/invoices', draft), 409, 'stale_version');
});

test('a ride’s edits since a copy leave out only the member’s own unanswered save', async () => {
  const kim = await hire('dispatcher', 'Kim Reyes');
  const known = await operator.book();
  await kim.edit(known, { bags: 2 });
  const latest = await operator.setStatus(known, 'cancelled');
  const { history } = await kim.get(`/reservations/${known.id}/history`);
  const editors = (tries) =>
    editsSince(known, latest, history, { memberId: kim.id, tries }).edits.map((it) => it.byName);
  assert.deepEqual(editors(1), ['Jo Brandt']);
  assert.deepEqual(editors(0), ['Kim Reyes', 'Jo Brandt']);
});
