import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { rideWordsOf } from '../../rules/ride/readers.js';
import { spanOf } from '../../rules/span.js';
import { toInstant } from '../../rules/time.js';
import { byPickup } from '../../rules/trips.js';
import { startServer } from '../../testing/server.js';
import { up as addAirportCodes } from '../db/migrations/019-airport-codes.js';
import { serverForFile, staffedFirm } from './fixture.js';
import { releasedFirm } from './releasedFirm.js';
import { hoursOn, numbersOf, search } from './searching.js';

const server = await serverForFile();

test('a ride is found however its details are typed', async (t) => {
  const { operator } = await server.addFirm();
  await operator.book();
  const ride = await operator.book({
    customerName: 'O’Brien & Søn',
    customerPhone: '(646) 555-0199',
    passengerName: 'José Müller-Weiß',
    passengerPhone: '+44 20 7946 0958',
    flightNumber: 'B6 1234',
    pickup: { text: 'L.G.A. Terminal B' },
    stops: [{ text: '東京 Café, Łódź Street' }],
    dropoff: { text: '350 W 42nd St' },
  });
  const queries = {
    'accents and case': ['jose', 'JOSÉ', 'jose\u0301', 'muller weiss', 'Müller-Weiß', '  mul  jo '],
    punctuation: ["O'Brien", 'obrien', 'brien son', 'o’brien &'],
    phones: [
      '6465550199',
      '646-555-0199',
      '+1 (646) 555 0199',
      '1.646.555.0199',
      '646 555',
      '0199',
    ],
    'phones abroad': ['+442079460958', '020 7946 0958', '011 44 20 7946 0958', '7946'],
    'ride number': [`${ride.number}`, `#${ride.number}`],
    flight: ['B6 1234', 'b61234', 'b6-1234', '1234'],
    addresses: ['lga', 'L.G.A.', 'lodz cafe', '東京', '350 w 42', '42nd St.'],
    'several fields at once': ['jose lga 0199'],
  };
  for (const [kind, spellings] of Object.entries(queries)) {
    await t.test(kind, async () => {
      for (const q of spellings) assert.deepEqual(await search(operator, q), [ride.number], q);
    });
  }

  await t.test('but not by the middle of a word, a wildcard or another ride’s word', async () => {
    for (const q of ['uller', '%', 'j_se', '%ose', 'jose okafor', '646 555 0148'])
      assert.deepEqual(await search(operator, q), [], q);
  });
});

test('each usual spelling of a flight, street or airport finds all the others, and no more', async () => {
  const { operator } = await server.addFirm();
  const alike = [
    ['flightNumber', 'BA178', 'BA0178', 'BA 178', 'ba 0178'],
    ['flightNumber', 'DL 47', 'DL047', 'DL-0047'],
    ['flightNumber', 'B6 23', 'B60023'],
    ['pickup', '5th Ave', '5th Avenue', 'Fifth Av.'],
    ['pickup', 'E 76th St', 'east 76th street', 'E. 76 St.'],
    ['pickup', 'Sunset Blvd', 'Sunset Boulevard'],
    ['pickup', 'LaGuardia', 'la guardia', 'LGA', 'La Guardia Airport'],
    ['pickup', 'JFK T8', 'Kennedy Airport, Terminal 8'],
    ['pickup', 'DeKalb Rd', 'De Kalb Road'],
  ];
  const plain = { customerPhone: '', pickup: 'Home', dropoff: 'Work', pickupAt: hoursOn(1) };
  const expected = new Map();
  for (const [field, ...spellings] of alike) {
    const numbers = [];
    for (const spelling of spellings) {
      numbers.push((await operator.book({ ...plain, [field]: spelling })).number);
      expected.set(spelling, numbers);
    }
  }
  for (const [q, numbers] of expected) assert.deepEqual(await search(operator, q), numbers, q);
  assert.deepEqual(await search(operator, 'east 76th stre'), expected.get('E 76th St'));
  for (const q of ['BA1780', 'DL470', 'west 76th', 'south'])
    assert.deepEqual(await search(operator, q), [], q);
});

test('an airport’s code finds the addresses that name it, and no namesake', async () => {
  const { operator } = await server.addFirm();
  const kennedy = await operator.book({
    passengerName: 'Orly Kennedy',
    pickup: 'Kennedy Boulevard',
    dropoff: 'LaGuardia Airport',
  });
  const flying = await operator.book({ pickup: 'Home', stops: ['Kennedy Intl Airport'] });
  assert.deepEqual(await search(operator, 'jfk'), [flying.number]);
  assert.deepEqual(await search(operator, 'ory'), []);
  assert.deepEqual(await search(operator, 'orly lga'), [kennedy.number]);
});

test('an upgrade gives stored rides the airport codes that a save gives them', async (t) => {
  const own = await startServer();
  t.after(() => own.stop());
  const { operator } = await own.addFirm();
  const addresses = [
    'O’Hare T5',
    'Aéroport Charles-de-Gaulle',
    'La Guardia',
    'LaGuardia (LGA)',
    'Newark Penn Station',
    'HEATHROW, then Gatwick',
  ];
  for (const [index, pickup] of addresses.entries())
    await operator.book({ pickup, stops: addresses.slice(index, 3), reference: 'ORD' });
  const index = () =>
    own.db.selectFrom('reservationWords').selectAll().orderBy('number').orderBy('word').execute();
  const driversWords = async () =>
    (await own.db.selectFrom('reservations').select('words').orderBy('number').execute()).map(
      ({ words }) => words.match(/ \S+/g).sort(),
    );
  const saved = [await index(), await driversWords()];

  // As they were stored before: "ORD" only as the office's reference.
  for (const [code, left] of [
    ['ord', '\tord'],
    ['cdg', ''],
    ['lhr', ''],
    ['lgw', ''],
  ]) {
    await sql`update reservations set words = replace(words, ${` ${code}`}, ${left})`.execute(
      own.db,
    );
    if (!left) await own.db.deleteFrom('reservationWords').where('word', '=', code).execute();
  }
  assert.deepEqual(await search(operator, 'cdg'), []);
  await addAirportCodes(own.db);
  assert.deepEqual([await index(), await driversWords()], saved);
});

test('rides of the first release are found by other spellings, and have their ends', async (t) => {
  const { operator, rides, server: upgraded } = await releasedFirm(t);
  for (const [typed, stored] of [
    ['BA178', 'BA0178'],
    ['DL047', 'DL 47'],
    ['5th Avenue', '5th Ave'],
    ['east 76th', 'E 76th St'],
    ['la guardia', 'LaGuardia'],
    ['LGA', 'LaGuardia'],
  ]) {
    const having = rides.filter((ride) => JSON.stringify(ride).includes(stored)).sort(byPickup);
    assert.notEqual(having.length, 0);
    assert.deepEqual(await search(operator, typed), numbersOf(having), typed);
  }
  const rows = await upgraded.db.selectFrom('reservations').select(['id', 'endsAt']).execute();
  for (const ride of rides)
    assert.equal(rows.find(({ id }) => id === ride.id).endsAt, toInstant(spanOf(ride).end));
});

test('with `overlapping`, a day also lists the rides that run into it', async () => {
  const { operator } = await server.addFirm();
  const book = async (hour, hours, passengerName = 'Ana') =>
    (await operator.book({ pickupAt: hoursOn(hour), durationMin: hours * 60, passengerName }))
      .number;
  // New York's 21 June begins at hour 28.
  const [hire, , late, own] = [
    await book(14, 72),
    await book(27, 1),
    await book(27, 2, 'Bo'),
    await book(30, 1),
  ];
  const day = { date: '2090-06-21', limit: 1 };
  const overlapping = { ...day, overlapping: true };
  assert.deepEqual(await search(operator, '', day), [own]);
  assert.deepEqual(await search(operator, '', overlapping), [hire, late, own]);
  assert.deepEqual(await search(operator, '', { ...overlapping, order: 'desc' }), [
    own,
    late,
    hire,
  ]);
  assert.deepEqual(await search(operator, 'ana', overlapping), [hire, own]);
  assert.deepEqual(await search(operator, '', { ...overlapping, date: '2090-06-23' }), [hire]);
  assert.deepEqual(await search(operator, '', { ...overlapping, date: '2090-06-24' }), []);
});

test('an edit takes a ride’s old words away, and a new date keeps the rest', async () => {
  const { operator } = await server.addFirm();
  const ride = await operator.book({ pickupAt: hoursOn(12) });
  await operator.edit(ride, { passengerName: 'Amara Lindqvist' });
  assert.deepEqual(await search(operator, 'okafor'), []);
  assert.deepEqual(await search(operator, 'amara lind'), [ride.number]);

  await operator.edit(ride, { pickupAt: hoursOn(24 * 400) });
  await operator.edit(ride, { passengerName: 'Amara Okafor' });
  const saved = await operator.setStatus(ride, 'cancelled');
  assert.deepEqual(await search(operator, 'okafor jfk'), [ride.number]);
  assert.deepEqual(await search(operator, 'okafor', { date: '2090-06-20' }), []);

  const indexed = await server.db
    .selectFrom('reservationWords')
    .select('word')
    .where('companyId', '=', ride.companyId)
    .execute();
  assert.deepEqual(indexed.map(({ word }) => word).sort(), rideWordsOf(saved, 'US').sort());
});

test('a driver finds only their own rides, and nobody another company’s', async () => {
  const { dispatcher, sam, dana } = await staffedFirm(server);
  const own = await dispatcher.book({ driverId: sam.id });
  const other = await dispatcher.book({ driverId: dana.id });
  assert.deepEqual(await search(sam, 'okafor'), [own.number]);
  assert.deepEqual(await search(sam, `${other.number}`), []);
  assert.deepEqual(await search(sam, 'okafor', { driverId: dana.id }), []);
  assert.deepEqual(await search((await server.addFirm()).operator, 'okafor'), []);

  await dispatcher.edit(own, { driverId: dana.id });
  assert.deepEqual(await search(sam, 'okafor'), []);
});
