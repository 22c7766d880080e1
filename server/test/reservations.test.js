import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY } from '../../rules/time.js';
import { inHours, rideForm, signIn } from '../../testing/firm.js';
import { assertRefused, serverForFile, staffedFirm } from './fixture.js';

const server = await serverForFile();
const { operator, dispatcher, sam, hire } = await staffedFirm(server);

test('a ride needs only the required fields, and gets its defaults', async () => {
  const ride = await dispatcher.post('/reservations', {
    customerName: '  Priya Raman ',
    passengerCount: '3',
    pickup: '11 Madison Ave',
    pickupAt: '2090-06-20T14:30:00-04:00',
    serviceType: 'Hourly',
  });
  const { passengerName, signText, passengerCount, pickup, dropoff, pickupAt, status, version } =
    ride;
  assert.deepEqual(
    { passengerName, signText, passengerCount, pickup, dropoff, pickupAt, status, version },
    {
      passengerName: 'Priya Raman',
      signText: 'Priya Raman',
      passengerCount: 3,
      pickup: { text: '11 Madison Ave', lat: null, lng: null },
      dropoff: null,
      pickupAt: '2090-06-20T18:30:00.000Z',
      status: 'scheduled',
      version: 1,
    },
  );
  assert.deepEqual(await operator.ride(ride), ride);
});

test('bad input names its field and saves nothing', async () => {
  const firm = await staffedFirm(server);
  await firm.operator.patch(`/members/${firm.dana.id}`, { active: false });
  const faults = [
    ['passengerCount', [0, 61, 1.5, 'two', null, true]],
    ['customerName', ['', '   ', undefined, 7, 'a\0b', '\ud800']],
    ['pickup', [{ text: ' ' }, null, { text: 'A', lat: 91, lng: 0 }, { text: 'A', lat: 1 }]],
    ['dropoff', [null, undefined, { text: '' }]],
    ['pickupAt', [inHours(-25), '2090-02-30T10:00:00Z', '2090-06-20T10:00:00', 'soon']],
    ['signText', ['x'.repeat(61)]],
    ['serviceType', ['boat']],
    ['stops', [[{ text: '' }], Array(26).fill('A')]],
    ['driverId', [randomUUID(), sam.id, firm.dispatcher.id, firm.dana.id]],
    ['id', ['17']],
  ];
  for (const [field, values] of faults) {
    for (const value of values) {
      assertRefused(
        await firm.operator.call('POST', '/reservations', rideForm({ [field]: value })),
        400,
        'invalid',
        field,
      );
    }
  }
  assert.deepEqual(await firm.operator.get('/reservations'), { reservations: [], next: null });
});

test('errors come in the caller’s language', async () => {
  const form = rideForm({ passengerCount: 0 });
  const { body } = await operator.call('POST', '/reservations', form, {
    'accept-language': 'es-MX,es;q=0.9',
  });
  assert.equal(body.fields.passengerCount, 'Entre 1 y 60 pasajeros');
});

test('saves that repeat an id make one ride', async () => {
  const form = rideForm({ id: randomUUID() });
  const replies = await Promise.all(
    [1, 2, 3].map(() => operator.call('POST', '/reservations', form)),
  );
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 200, 201]);
  assert.equal(new Set(replies.map(({ body }) => body.number)).size, 1);
});

test('rides booked at once get consecutive numbers', async () => {
  const rides = await Promise.all(Array.from({ length: 30 }, () => operator.book()));
  const numbers = rides.map(({ number }) => number).sort();
  assert.deepEqual(
    numbers,
    numbers.map((_, index) => numbers[0] + index),
  );
});

test('of two edits of one version, one is stale', async () => {
  const ride = await operator.book();
  const replies = await Promise.all(
    [operator, dispatcher].map((member) =>
      member.call('PUT', `/reservations/${ride.id}`, { ...ride, passengerNotes: member.id }),
    ),
  );
  const [saved, stale] = replies.sort((a, b) => a.status - b.status);
  assertRefused(stale, 409, 'stale_version');
  assert.deepEqual(await operator.ride(ride), saved.body);
});

test('an edit can’t set what the server owns', async () => {
  const ride = await operator.book();
  const edited = await operator.edit(ride, {
    status: 'completed',
    number: 1,
    companyId: 'other',
    seq: 1e9,
  });
  assert.deepEqual(
    [edited.status, edited.number, edited.companyId, edited.seq],
    ['scheduled', ride.number, ride.companyId, ride.seq + 1],
  );
});

test('the sign follows the passenger’s name until someone edits it', async () => {
  const ride = await operator.book();
  assert.equal(
    (await operator.edit(ride, { passengerName: 'Henrik Sato' })).signText,
    'Henrik Sato',
  );
  await operator.edit(ride, { signText: 'Mr Sato' });
  assert.equal((await operator.edit(ride, { passengerName: 'H. Sato' })).signText, 'Mr Sato');
});

test('a name too long for the sign doesn’t block the booking', async () => {
  const ride = await operator.book({ passengerName: Array(9).fill('Wolfeschlegel').join(' ') });
  assert.equal(ride.signText, Array(4).fill('Wolfeschlegel').join(' '));
});

test('a ride stays editable after its driver is disabled, and keeps the name after a removal', async () => {
  const leaver = await hire('driver', 'Omar Haddad');
  const ride = await operator.book({ driverId: leaver.id });
  await operator.delete(`/members/${leaver.id}`);
  assert.equal((await operator.edit(ride, { passengerCount: 4 })).driverName, 'Omar Haddad');
});

test('a day is the company’s day, also when daylight saving makes it 23 hours', async () => {
  const firm = await server.addFirm();
  const times = [
    '2090-03-11T23:59:00-05:00',
    '2090-03-12T00:00:00-05:00',
    '2090-03-12T23:59:00-04:00',
    '2090-03-13T00:00:00-04:00',
  ];
  const rides = await Promise.all(times.map((pickupAt) => firm.operator.book({ pickupAt })));
  const { reservations } = await firm.operator.get('/reservations?date=2090-03-12&status=');
  assert.deepEqual(reservations, rides.slice(1, 3));
});

test('pages hold each ride once, in pickup order either way', async () => {
  const firm = await server.addFirm();
  const times = [inHours(1), inHours(2), inHours(3)];
  await Promise.all(
    Array.from({ length: 9 }, (_, index) => firm.operator.book({ pickupAt: times[index % 3] })),
  );
  const { reservations: all } = await firm.operator.get('/reservations');
  assert.deepEqual(
    all.map(({ pickupAt }) => pickupAt),
    times.flatMap((time) => [time, time, time]),
  );

  for (const [order, expected] of [
    ['asc', all],
    ['desc', all.toReversed()],
  ]) {
    const paged = [];
    for (let after = ''; after !== null;) {
      const page = await firm.operator.get(`/reservations?limit=2&order=${order}&after=${after}`);
      paged.push(...page.reservations);
      after = page.next;
    }
    assert.deepEqual(paged, expected);
  }
});

test('a bad list parameter is named', async () => {
  for (const [name, value] of Object.entries({
    date: '2090-02-30',
    status: 'lost',
    limit: 1001,
    after: 'x',
  })) {
    assertRefused(
      await operator.call('GET', `/reservations?${name}=${value}`),
      400,
      'invalid',
      name,
    );
  }
});

test('last week’s notes can be edited, but not its pickup time', async (t) => {
  const ride = await operator.book();
  server.advanceClock(7 * DAY);
  t.after(() => server.advanceClock(-7 * DAY));
  const later = await signIn(server.url, operator.email);
  const edited = await later.edit(ride, { passengerNotes: 'Left an umbrella' });
  assertRefused(
    await later.call('PUT', `/reservations/${ride.id}`, { ...edited, pickupAt: inHours(2) }),
    400,
    'invalid',
    'pickupAt',
  );
});
