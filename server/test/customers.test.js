import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { inHours } from '../../testing/firm.js';
import { customerOfRide } from '../customers/customers.js';
import { assertRefused, serverForFile } from './fixture.js';

const server = await serverForFile();
const customerOf = (ride) => customerOfRide(server.db, ride);

async function newOffice() {
  const { operator } = await server.addFirm();
  const search = async (q = '') =>
    (await operator.get(`/customers?q=${encodeURIComponent(q)}`)).customers;
  return { ...operator, search, names: async (q) => (await search(q)).map(({ name }) => name) };
}

test('one phone number is one customer however it is typed, also when saved at once', async () => {
  const office = await newOffice();
  const spellings = ['(212) 555-0148', '212.555.0148', '+1 212 555 0148', ' 1-212-5550148 '];
  const rides = await Promise.all(
    spellings.map((customerPhone, hours) =>
      office.book({ customerPhone, pickupAt: inHours(hours) }),
    ),
  );
  const [customer, ...others] = await office.search();
  assert.deepEqual(others, []);

  const first = await office.get(`/customers/${customer.id}/rides?limit=3`);
  const second = await office.get(`/customers/${customer.id}/rides?limit=3&after=${first.next}`);
  assert.deepEqual([...first.reservations, ...second.reservations], rides.toReversed());
  assert.equal(second.next, null);
});

test('customers are still known, opt-outs included, after the company’s country is corrected', async () => {
  const office = await newOffice();
  const abroad = await office.book({ customerPhone: '+44 20 7946 0958' });
  const { id } = await office.post('/customers', {
    name: 'Eve Marsh',
    phone: '020 7946 0958',
    optedOut: true,
  });
  await office.patch('/company', { country: 'GB' });

  for (const customerPhone of ['(020) 7946-0958', '+442079460958'])
    assert.equal((await customerOf(await office.book({ customerPhone }))).id, id);
  assert.equal((await customerOf(await office.edit(abroad, { customerName: 'Eve' }))).id, id);
});

test('a blank number matches nobody, unless the customer was picked, or their ride copied', async () => {
  const office = await newOffice();
  const contact = { customerName: 'John Smith', customerPhone: '' };
  const first = await customerOf(await office.book(contact));
  const stray = await office.book(contact);
  assert.notEqual((await customerOf(stray)).id, first.id);

  const picked = { ...contact, customerId: first.id };
  assert.deepEqual(await customerOf(await office.book(picked)), first);
  assert.deepEqual(await customerOf(await office.edit(stray, picked)), first);
  assert.deepEqual(
    await customerOf(await office.book({ ...contact, copiedFrom: stray.number })),
    first,
  );
  const typedOver = await office.book({ ...picked, customerName: 'Mary Jones' });
  assert.equal((await customerOf(typedOver)).name, 'Mary Jones');
  const elsewhere = await (await newOffice()).book(picked);
  assert.notEqual((await customerOf(elsewhere)).id, first.id);
});

test('a later ride fills in what a profile lacks and overwrites nothing', async () => {
  const office = await newOffice();
  await office.book();
  await office.book({ customerName: 'Northgate', customerEmail: 'desk@northgate.example' });
  await office.book({ customerEmail: 'intern@northgate.example' });
  const [{ name, email }] = await office.search();
  assert.deepEqual([name, email], ['Northgate Capital', 'desk@northgate.example']);
});

test('correcting a first ride corrects its customer, and naming someone else moves it', async () => {
  const office = await newOffice();
  const ride = await office.book({ customerName: 'Ana Lopes', customerPhone: '212 555 0110' });
  await office.edit(ride, { customerName: 'Ana López' });
  await office.edit(ride, { customerPhone: '212 555 0101' });
  const [ana, ...others] = await office.search();
  assert.deepEqual([ana.name, ana.phone, others], ['Ana López', '212 555 0101', []]);

  await office.edit(ride, { customerName: 'Ben Ito', customerPhone: '646 555 0177' });
  assert.equal((await customerOf(ride)).name, 'Ben Ito');
  assert.deepEqual(await office.get(`/customers/${ana.id}`), ana);
});

test('rides stay with a customer whose number has changed', async () => {
  const office = await newOffice();
  const ride = await office.book();
  const customer = await customerOf(ride);
  const changes = { phone: '646 555 0100', notes: 'Net 30', optedOut: true };
  const edited = await office.patch(`/customers/${customer.id}`, changes);
  assert.deepEqual(edited, { ...customer, ...changes });

  await office.book({ customerName: 'The number’s next owner' });
  assert.deepEqual(await customerOf(await office.edit(ride, { passengerCount: 3 })), edited);
});

test('two customers can’t share a number, and a repeated id adds nobody', async () => {
  const office = await newOffice();
  const ana = { id: randomUUID(), name: 'Ana', phone: '212 555 0110' };
  await office.post('/customers', ana);
  assert.equal((await office.post('/customers', { ...ana, name: 'Other' })).name, 'Ana');
  const ben = await office.post('/customers', { name: 'Ben' });
  const clash = await office.call('PATCH', `/customers/${ben.id}`, { phone: '+12125550110' });
  assertRefused(clash, 400, 'invalid', 'phone');
  assert.deepEqual(await office.names(), ['Ana', 'Ben']);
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
