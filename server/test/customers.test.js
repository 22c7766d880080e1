import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inHours } from '../../testing/firm.js';
import { customerOfRide } from '../customers/customers.js';
import { isOptedOut } from '../customers/optOuts.js';
import { contentsOf } from './fixture.js';
import { releasedFirm } from './releasedFirm.js';
import { customerOf, newOffice, server } from './customerOffice.js';

test('one name and number are one customer however it is typed, also when saved at once', async () => {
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

test('customers and opt-outs are still known after the company’s country is corrected, with nothing rewritten', async () => {
  const office = await newOffice();
  const eve = { name: 'Eve Marsh', phone: '020 7946 0958', optedOut: true };
  const { id } = await office.post('/customers', eve);
  const { customers } = await contentsOf(server.db);
  const company = await office.patch('/company', { country: 'GB' });

  for (const phone of ['(020) 7946-0958', '+442079460958']) {
    assert.equal(await office.idFor('Eve Marsh', phone), id);
    assert.ok(await isOptedOut(server.db, company, { phone }));
    assert.deepEqual(await office.names(phone), ['Eve Marsh']);
  }
  assert.deepEqual((await contentsOf(server.db)).customers, customers);
});

for (const [first, second] of [
  ['212-555-0160 ext. 101', '212-555-0160 ext. 202'],
  ['212-555-0160', '212-555-0160'],
  ['000-000-0000', '000-000-0000'],
]) {
  test(`field case 17: two people on ${first} and ${second} are two customers, and get only their own notices`, async () => {
    const office = await newOffice();
    const ride = await office.bookFor('Ana López', first, 'ana@example.com');
    await office.bookFor('Ben Ito', second);
    assert.deepEqual(await office.names(), ['Ana López', 'Ben Ito']);
    assert.deepEqual(await office.mailed(), [`ana@example.com #${ride.number}`]);
  });
}

test('a name with a profile’s phone or email is that customer, and with neither is a new one', async () => {
  const office = await newOffice();
  const id = await office.idFor('José O’Brien', '212-555-0160 ext. 101', 'jose@example.com');
  assert.equal(await office.idFor(" jose  o'brien", '(212) 555 0160 x101'), id);
  assert.equal(await office.idFor('José O’Brien', '646 555 0177', 'JOSE@example.com'), id);
  assert.notEqual(await office.idFor('José O’Brien', '212-555-0160 ext. 202'), id);
  assert.notEqual(await office.idFor('José O’Brien', '917-555-0160 ext. 101'), id);
  assert.notEqual(await office.idFor('Mary Jones', '', 'jose@example.com'), id);
});

test('a picked customer, or a copied ride’s, counts whatever the phone while the ride has their name', async () => {
  const office = await newOffice();
  const first = await office.bookFor('Ana López', '212 555 0110', 'ana@example.com');
  await office.bookFor('Ben Ito', '646 555 0177');
  const profiles = await office.search();
  const [{ id }] = profiles;
  for (const pick of [{ customerId: id }, { copiedFrom: first.number }])
    assert.equal(await office.idFor('Ana López', '646 555 0177', 'ana@example.com', pick), id);
  assert.deepEqual(await office.search(), profiles);

  assert.notEqual(await office.idFor('Mary Jones', '', '', { customerId: id }), id);
  assert.notEqual(await (await newOffice()).idFor('Ana López', '', '', { customerId: id }), id);
});

test('a name alone finds the one profile that has it, and sends that profile nothing', async () => {
  const office = await newOffice();
  const { id } = await office.post('/customers', { name: 'John Smith', email: 'js@example.com' });
  const ride = await office.bookFor('john smith');
  assert.equal((await customerOf(ride)).id, id);
  assert.equal(await office.idFor('John Smith', '', '', { copiedFrom: ride.number }), id);
  await office.patch(`/customers/${id}`, { phone: '212 555 0110' });
  await office.edit(ride, { passengerCount: 3 });
  const picked = await office.bookFor('John Smith', '', '', { customerId: id });
  assert.deepEqual(await office.mailed(), [`js@example.com #${picked.number}`]);

  const second = await office.post('/customers', { name: 'John Smith' });
  assert.ok(![id, second.id].includes(await office.idFor('John Smith')));
  await office.edit(picked, { customerId: second.id });
  assert.equal((await customerOf(picked)).id, second.id);
});

test('a later ride fills in what a profile lacks and overwrites nothing', async () => {
  const office = await newOffice();
  await office.book();
  await office.book({ customerName: 'NORTHGATE CAPITAL', customerEmail: 'desk@northgate.example' });
  await office.book({ customerEmail: 'intern@northgate.example' });
  const [{ name, email }, ...others] = await office.search();
  assert.deepEqual([name, email, others], ['Northgate Capital', 'desk@northgate.example', []]);
});

test('retyping the customer of someone’s only ride leaves their profile as it is', async () => {
  const office = await newOffice();
  const ana = await office.post('/customers', { name: 'Ana López', notes: 'Net 30' });
  const ride = await office.edit(await office.bookFor('Ana López'), { customerName: 'Ben Ito' });
  assert.equal((await customerOf(ride)).name, 'Ben Ito');
  assert.deepEqual(await office.get(`/customers/${ana.id}`), ana);
});

test('an opt-out covers its email and number on every profile, until it is lifted', async () => {
  const office = await newOffice();
  const eve = { name: 'Eve Marsh', phone: '212 555 0110', email: 'eve@example.com' };
  const { id } = await office.post('/customers', { ...eve, optedOut: true });
  const getsTexts = async (phone) => !(await isOptedOut(server.db, office.company, { phone }));
  assert.equal(await office.idFor(eve.name, '', eve.email), id);
  await office.bookFor('Marsh & Co', '', eve.email);
  assert.deepEqual(await office.mailed(), []);
  assert.deepEqual(
    [await getsTexts('+12125550110 x4'), await getsTexts('312 555 0110')],
    [false, true],
  );

  await office.patch(`/customers/${id}`, { optedOut: false });
  const { number } = await office.bookFor('Marsh & Co', '', eve.email);
  assert.deepEqual(await office.mailed(), [`${eve.email} #${number}`]);
  assert.ok(await getsTexts(eve.phone));
});

test('the form can ask under whom a ride would be filed, and learns of an invoice that it would leave', async () => {
  const office = await newOffice();
  const ride = await office.bookFor('Ana López', '212 555 0110');
  const [ana] = await office.search();
  const { number } = await office.bill(ana.id, ride);
  async function match(query) {
    const found = await office.get(`/customers/match?${new URLSearchParams(query)}`);
    return [found.customer?.id, found.near.map(({ id }) => id), found.billed?.invoiceNumber];
  }
  const edit = { reservationId: ride.id, phone: '2125550110', email: 'half@' };
  assert.deepEqual(await match({ ...edit, name: 'Ana Lopez' }), [ana.id, [], undefined]);
  assert.deepEqual(await match({ ...edit, name: 'Ben' }), [undefined, [ana.id], number]);
  assert.deepEqual(await match({ name: 'Ben' }), [undefined, [], undefined]);
  assert.deepEqual(await office.search(), [ana]);
});

test('the first release’s profiles stay whole, and are found by later rides', async (t) => {
  const { server, operator, rides } = await releasedFirm(t);
  const { customers } = await operator.get('/customers');
  const facts = ({ name, phone, email, notes, optedOut, emailFromVisitor }) =>
    [name, phone, email, notes, optedOut, emailFromVisitor].join('|');
  assert.deepEqual(customers.map(facts), [
    'Aldous Events||aldous@example.com|Pays by check|true|false',
    'Halden Partners||||false|false',
    'José Peña|212-555-0160 ext. 101|jose@example.com||false|false',
    'Northgate Capital|(212) 555-0148|desk@northgate.example||false|false',
    'Zoë Müller|646 555 0111|zoe@example.com||false|true',
  ]);
  for (const { id, name, phone, email } of customers) {
    const contact = { customerName: name, customerPhone: phone, customerEmail: phone ? '' : email };
    assert.equal(
      (
        await customerOfRide(
          server.db,
          await operator.book({ ...contact, pickupAt: rides[0].pickupAt }),
        )
      ).id,
      id,
    );
  }
  assert.ok(await isOptedOut(server.db, operator.company, { email: 'aldous@example.com' }));
});
