import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { rideWordsOf } from '../../rules/ride/readers.js';
import { matchesSpelledTerms, spelledTermsOf } from '../../rules/spellings.js';
import { dayOf } from '../../rules/time.js';
import { byPickup } from '../../rules/trips.js';
import { listRides } from '../reservations/list.js';
import { serverForFile, staffedFirm } from './fixture.js';
import { hoursOn, numbersOf, search } from './searching.js';

const server = await serverForFile();

test('a search of the whole history lets other work in, whether or not it finds anything', async () => {
  const { operator } = await server.addFirm();
  await operator.book();
  for (const q of ['okafor', 'nobody']) {
    let hasOtherWorkRun = false;
    setImmediate(() => (hasOtherWorkRun = true));
    await listRides(server.db, operator, { q, order: 'asc', limit: 10 });
    assert.ok(hasOtherWorkRun);
  }
});

test('pages run in pickup order across a day crowded with matches', async () => {
  const { operator } = await server.addFirm();
  const crowd = Array.from({ length: 1010 }, (_, index) => (index * 7) % 24);
  const hours = [-900, -1, ...crowd, 24, 30, 9000];
  const rides = [];
  while (hours.length > 0) {
    const booking = hours.splice(0, 100).map((hour) => operator.book({ pickupAt: hoursOn(hour) }));
    rides.push(...(await Promise.all(booking)));
  }
  await operator.book({ pickupAt: hoursOn(5), passengerName: 'Someone Else' });

  const expected = numbersOf(rides.sort(byPickup));
  assert.deepEqual(await search(operator, 'okafor', { limit: 338 }), expected);
  assert.deepEqual(
    await search(operator, 'oka', { limit: 338, order: 'desc' }),
    expected.reverse(),
  );
});

test('any search gives what a scan of every ride gives', async () => {
  const { dispatcher, company, sam } = await staffedFirm(server);
  const word = fc.constantFrom(
    'Ana',
    'Anaïs',
    'André',
    'Núñez',
    'Nunn',
    'O’Neil',
    'New',
    '10',
    '1012',
    '李',
    'E',
    'East',
    'La Guardia',
    'LaGuardia',
    'LGA',
  );
  const phrase = fc.array(word, { minLength: 1, maxLength: 2 }).map((words) => words.join(' '));
  const pickupAt = fc.oneof(fc.nat(72), fc.nat(24 * 900)).map(hoursOn);
  const form = fc.record({
    passengerName: phrase,
    pickup: fc.record({ text: phrase }),
    pickupAt,
    driverId: fc.constantFrom(sam.id, null),
  });

  const forms = fc.sample(form, { seed: 5, numRuns: 110 });
  const rides = [];
  for (const fields of forms.splice(0, 80)) rides.push(await dispatcher.book(fields));
  for (const [index, fields] of forms.entries()) {
    rides[index] = await dispatcher.edit(rides[index], fields);
    rides[index + 40] = await dispatcher.setStatus(rides[index + 40], 'cancelled');
  }

  const dayOfRide = (ride) => dayOf(ride.pickupAt, company.timezone);
  const day = fc.constantFrom(...rides.map(dayOfRide));
  const prefix = fc
    .tuple(word, fc.integer({ min: 1, max: 6 }))
    .map(([text, length]) => text.slice(0, length));
  const query = fc.array(prefix, { minLength: 1, maxLength: 3 }).map((terms) => terms.join(' '));
  const filters = fc.record({
    order: fc.constantFrom('asc', 'desc'),
    limit: fc.integer({ min: 3, max: 40 }),
    narrowing: fc.oneof(
      fc.constantFrom({}, { status: 'cancelled' }, { status: 'assigned' }, { driverId: sam.id }),
      fc.record({ from: day, to: day }, { requiredKeys: [] }),
    ),
  });

  const property = fc.asyncProperty(query, filters, async (q, { order, limit, narrowing }) => {
    const { from = '0', to = '9', ...equal } = narrowing;
    const scanned = rides
      .filter((ride) => matchesSpelledTerms(rideWordsOf(ride, 'US'), spelledTermsOf(q, 'US')))
      .filter((ride) => dayOfRide(ride) >= from && dayOfRide(ride) <= to)
      .filter((ride) => Object.entries(equal).every(([name, value]) => ride[name] === value))
      .sort(byPickup);
    if (order === 'desc') scanned.reverse();
    assert.deepEqual(
      await search(dispatcher, q, { order, limit, ...narrowing }),
      numbersOf(scanned),
    );
  });
  await fc.assert(property, { seed: 5, numRuns: 120 });
});
