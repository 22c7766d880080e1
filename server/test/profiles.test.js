import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { contactOf } from '../../rules/customer/contact.js';
import { assertRefused } from './fixture.js';
import { customerOf, newOffice } from './customerOffice.js';

test('field case 16: a corrected profile reaches its unfinished rides that hold the old values', async () => {
  const office = await newOffice();
  const old = ['Ana Lopes', '212.555.0110', 'ana@example.org'];
  const booked = await office.bookFor(...old, { passengerName: '', passengerPhone: '2125550110' });
  const { id } = await customerOf(booked);
  const done = await office.setStatus(await office.bookFor(...old), 'completed');
  const viaAssistant = await office.bookFor(old[0], '646 555 0177', old[2], { customerId: id });
  await office.mailed();

  const ana = { name: 'Ana López', phone: '212 555 0101', email: 'ana@example.com' };
  await office.patch(`/customers/${id}`, ana);
  const ride = await office.ride(booked);
  assert.deepEqual(contactOf(ride), ana);
  assert.deepEqual(
    [ride.passengerName, ride.signText, ride.passengerPhone, ride.version],
    [ana.name, ana.name, ana.phone, 2],
  );
  assert.deepEqual(contactOf(await office.ride(viaAssistant)), { ...ana, phone: '646 555 0177' });
  assert.deepEqual(contactOf(await office.ride(done)), contactOf(done));
  assert.equal((await office.get('/reservations?q=lopez')).reservations.length, 2);
  assert.equal((await office.mailed()).at(-1), `${ana.email} #${ride.number}`);
});

test('merging brings over the rides, invoices, notes and opt-out, and loses no detail', async () => {
  const office = await newOffice();
  const kept = await office.post('/customers', { name: 'Ana López', phone: '212 555 0110' });
  const ride = await office.bookFor('A. Lopes', '646 555 0177', 'ana@example.com');
  const { id: duplicateId } = await customerOf(ride);
  await office.patch(`/customers/${duplicateId}`, { notes: 'Net 30', optedOut: true });
  const invoice = await office.bill(duplicateId, ride);

  const merge = (id) => office.call('POST', `/customers/${kept.id}/merge`, { duplicateId: id });
  assertRefused(await merge(kept.id), 400, 'invalid', 'duplicateId');
  await merge(duplicateId);
  assertRefused(await merge(duplicateId), 400, 'invalid', 'duplicateId');
  assert.deepEqual(await office.search(), [
    { ...kept, email: 'ana@example.com', notes: 'Net 30\nA. Lopes · 646 555 0177', optedOut: true },
  ]);
  assert.equal((await customerOf(await office.edit(ride, { passengerCount: 3 }))).id, kept.id);
  const { invoices } = await office.get(`/invoices?customerId=${kept.id}&q=lopez`);
  assert.deepEqual(
    [{ ...invoices[0], lines: invoice.lines }],
    [{ ...invoice, customerId: kept.id }],
  );
});

test('a renamed customer’s invoices are found by both names, and read as issued', async () => {
  const office = await newOffice();
  const ride = await office.book();
  const { id } = await customerOf(ride);
  await office.bill(id, ride);
  await office.patch(`/customers/${id}`, { name: 'Southgate Partners' });
  for (const q of ['northgate', 'southgate']) {
    const { invoices } = await office.get(`/invoices?q=${q}`);
    assert.deepEqual(
      invoices.map(({ customerName }) => customerName),
      ['Northgate Capital'],
    );
  }
});

test('two customers may share a number, and a repeated id adds nobody', async () => {
  const office = await newOffice();
  const ana = { id: randomUUID(), name: 'Ana', phone: '212 555 0110' };
  await office.post('/customers', ana);
  assert.equal((await office.post('/customers', { ...ana, name: 'Other' })).name, 'Ana');
  await office.post('/customers', { name: 'Ben', phone: '+12125550110' });
  assert.deepEqual(await office.names('555 0110'), ['Ana', 'Ben']);
});

test('search takes the start of any word of a name, number or email', async () => {
  const office = await newOffice();
  await office.post('/customers', { name: 'zoe Adams', email: 'zoe@harbor.example' });
  await office.post('/customers', { name: 'Éamon O’Brien', phone: '(917) 555-0123' });
  assert.deepEqual(await office.names(), ['Éamon O’Brien', 'zoe Adams']);
  for (const q of ['EAM', "o'bri", 'brien eamon', '917555', '555-0123', '+1 917 555 0123']) {
    assert.deepEqual(await office.names(q), ['Éamon O’Brien'], q);
  }
  assert.deepEqual(await office.names('zoe@harb'), ['zoe Adams']);
  for (const q of ['amon', '%', 'zoe brien']) assert.deepEqual(await office.names(q), [], q);
});
