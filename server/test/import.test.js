import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MESSAGE_KINDS } from '../../rules/messages.js';
import { countsOf, importFile, sendFile } from '../../testing/files.js';
import { PASSWORD } from '../../testing/firm.js';
import { startMailbox } from '../../testing/mailbox.js';
import { outboxIdle } from '../../testing/outbox.js';
import { startServer } from '../../testing/server.js';
import { assertRefused, serverForFile } from './fixture.js';

const server = await serverForFile();

const HEADER =
  'Conf#,PU Date,PU Time,DO Time,Pax #,Pick Up,Drop-Off,Billing Contact,Email,Trip Notes,Trip Total,Agent';
const ROWS = [
  '71,05/06/2041,6:15 AM,7:30 AM,2,"1 Main St, Rye",JFK,Zoë Núñez,zoe@example.com,"Two bags.\nCall first.","$1,250.50",Lu',
  '72,05/06/2041,9:00 AM,,0,Pier 88,EWR,Orchid & Vine,,,,',
  '73,05/07/2041,11:30 PM,12:45 AM,6,Pier 88,LGA,Orchid & Vine,,,,',
];
const fileOf = (rows) => [HEADER, ...rows].join('\n');
const ridesOf = async (member) => (await member.get('/reservations?limit=1000')).reservations;

test('a preview saves nothing, the good rows go in, and a corrected file doubles none', async () => {
  const { operator } = await server.addFirm();
  const preview = await importFile(operator, 'rides?preview=true', fileOf(ROWS));
  assert.deepEqual(countsOf(preview), [2, 0, ['3 passengerCount']]);
  assert.match(preview.notes.join('\n'), /aren’t imported: Agent[^]*read month first/);
  assert.deepEqual(await ridesOf(operator), []);

  assert.deepEqual(await importFile(operator, 'rides?progress=true', fileOf(ROWS)), preview);
  const [{ id, reference, pickupAt, durationMin, passengerNotes }] = await ridesOf(operator);
  assert.deepEqual(
    [reference, pickupAt, durationMin, passengerNotes],
    ['71', '2041-05-06T10:15:00.000Z', 75, 'Two bags.\nCall first.'],
  );
  assert.equal((await operator.get(`/reservations/${id}/price`)).total, 125050);

  const corrected = fileOf(ROWS).replace(',0,', ',3,').replace('11:30 PM', '11:45 PM');
  assert.deepEqual(countsOf(await importFile(operator, 'rides', corrected)), [
    1,
    1,
    ['4 reference'],
  ]);
  assert.equal((await ridesOf(operator)).length, 3);
});

test('alike rows count one by one, also when two imports meet', async () => {
  const { operator } = await server.addFirm();
  await operator.book({
    reference: '73',
    customerName: 'orchid & vine',
    pickupAt: '2041-05-08T03:30:00Z',
  });
  const file = fileOf(Array(3).fill(ROWS[2]));
  const reports = await Promise.all([1, 2].map(() => importFile(operator, 'rides', file)));
  assert.deepEqual(reports.map(({ created }) => created).sort(), [0, 2]);
  assert.equal((await ridesOf(operator)).length, 3);
});

test('rows with only a name that two profiles have are filed under one new customer', async () => {
  const { operator } = await server.addFirm();
  for (const phone of ['212 555 0101', '212 555 0102'])
    await operator.post('/customers', { name: 'Orchid & Vine', phone });
  await importFile(operator, 'rides', fileOf(Array(3).fill(ROWS[2])));
  assert.equal((await operator.get('/customers')).customers.length, 3);
});

test('the operator can change a column’s match and the order of day and month', async () => {
  const { operator } = await server.addFirm({ timezone: 'Europe/London', country: 'GB' });
  const file = 'When;Who;Start;Finish\n03/04/2041 06:15;Siân;Bath;Leeds';
  const path = 'rides?preview=true&columns=pickupDay,passengerName,pickup,dropoff';
  const [usual, switched] = await Promise.all(
    [path, `${path}&dayFirst=false`].map((it) => importFile(operator, it, file)),
  );
  assert.deepEqual(
    [usual.dayFirst, usual.rows[0].pickupAt, usual.rows[0].customerName],
    [true, '2041-04-03T05:15:00.000Z', 'Siân'],
  );
  assert.equal(switched.rows[0].pickupAt, '2041-03-04T06:15:00.000Z');
  assertRefused(
    await sendFile(operator, 'rides?columns=pickup,pickup,-,-', file),
    400,
    'invalid',
    'columns',
  );
});

test('prices are in the currency of a new company’s country, and another’s symbol is a problem', async () => {
  const { operator } = await server.addFirm({ timezone: 'Europe/London' });
  const prices = ['£90,', '90,', '$90,', '90 €,', '€90,EUR', 'C$90,CAD', 'US$90,CAD', 'R$90,BRL'];
  const rows = prices.map((price, index) => `2041-05-06 09:00,A,B,Guest ${index},${price}`);
  const file = ['When,From,To,Customer,Price,Currency', ...rows].join('\n');
  const report = await importFile(operator, 'rides?preview=true', file);
  assert.deepEqual(countsOf(report), [5, 0, ['4 price', '5 price', '8 price']]);
  assert.match(report.problems[0].message, /“\$90” isn’t in GBP/);
  assert.deepEqual(report.rows[1].price, { total: 9000, currency: 'GBP' });
  assert.equal((await operator.get('/rates')).currency, 'GBP');
});

test('imported drivers have no password and get their rides, and customers hear nothing', async (t) => {
  const mailbox = await startMailbox();
  const server = await startServer({ environment: { SMTP_URL: mailbox.url } });
  t.after(() => server.stop().then(mailbox.stop));
  const [{ operator }, rival] = [await server.addFirm(), await server.addFirm()];
  await operator.put('/message-settings', { email: MESSAGE_KINDS, text: [] });
  const drivers = `First name,Surname,E-mail\nSam,Whitaker,SAM@example.com\nJo,Brandt,${operator.email}\nRobin,Vale,${rival.operator.email}\nNo,Mail,`;
  assert.deepEqual(countsOf(await importFile(operator, 'drivers', drivers)), [
    1,
    1,
    ['4 email', '5 email'],
  ]);
  const login = await server.visitor.call('POST', '/auth/login', {
    email: 'sam@example.com',
    password: PASSWORD,
  });
  assertRefused(login, 401, 'unauthorized');

  const rides = fileOf([ROWS[0], ROWS[0]])
    .replace('Agent', 'Chauffeur')
    .replaceAll(',Lu', ',sam whitaker');
  await importFile(operator, 'rides', rides);
  assert.deepEqual(
    (await ridesOf(operator)).map(({ driverName }) => driverName),
    ['Sam Whitaker', 'Sam Whitaker'],
  );
  await operator.book({ customerEmail: 'booked@example.com' });
  await outboxIdle(server);
  assert.deepEqual(
    mailbox.received.map(({ to }) => to.text).filter((to) => to !== 'sam@example.com'),
    ['booked@example.com'],
  );
});

test('customers who share a phone stay apart, and one who is there gains only what they lack', async () => {
  const { operator } = await server.addFirm();
  await operator.post('/customers', {
    name: 'Ines Duarte',
    phone: '212 555 0101',
    notes: 'Still water',
  });
  const file = `First Name,Last Name,Company Name,Mobile,Work Phone,Email,Unsubscribed
    Ines,Duarte,Acme,(212) 555-0101,,ines@example.com,yes
    Omar,Reyes,Acme,646 555 0102,212-555-0160 x2,,
    ,,Acme,,212-555-0160,,
    Omar,Reyes,,646.555.0102,,,`;
  assert.deepEqual(countsOf(await importFile(operator, 'customers', file)), [2, 2, []]);
  assert.deepEqual(countsOf(await importFile(operator, 'customers', file)), [0, 4, []]);
  const { customers } = await operator.get('/customers');
  assert.deepEqual(
    customers.map(({ name, phone, email, notes, optedOut }) => [
      name,
      phone,
      email,
      notes,
      optedOut,
    ]),
    [
      ['Acme', '212-555-0160', '', '', false],
      ['Ines Duarte', '212 555 0101', 'ines@example.com', 'Still water', true],
      ['Omar Reyes', '646 555 0102', '', 'Acme\n212-555-0160 x2', false],
    ],
  );
});
