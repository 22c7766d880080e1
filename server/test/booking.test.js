import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { addressesFor } from '../../rules/messages.js';
import { bookingForm, RATES } from '../../testing/billing.js';
import { inHours } from '../../testing/firm.js';
import { customerOfRide } from '../customers/customers.js';
import { assertRefused, serverForFile } from './fixture.js';

const server = await serverForFile();

async function openFirm() {
  const firm = await server.addFirm();
  await firm.operator.put('/rates', RATES);
  const page = `/book/${firm.company.id}`;
  return {
    ...firm,
    page,
    book: (fields) => server.visitor.call('POST', page, bookingForm(fields)),
    quote: async (fields) =>
      (await server.visitor.post(`${page}/quote`, bookingForm(fields))).total,
    rides: async () => (await firm.operator.get('/reservations')).reservations,
  };
}

test('the booking page is closed until the operator opens it', async () => {
  const { company, operator } = await server.addFirm();
  const page = `/book/${company.id}`;
  for (const path of [page, `${page}/quote`]) {
    assertRefused(await server.visitor.call('POST', path, bookingForm()), 404, 'not_found');
  }
  assertRefused(await server.visitor.call('GET', page), 404, 'not_found');

  await operator.put('/rates', { currency: 'usd', bookingOpen: true, vehicles: [] });
  const offer = await server.visitor.get(page);
  assert.deepEqual([offer.company.name, offer.minNoticeHours], ['Harbor Black Car', 12]);
});

test('a quote comes from an hourly rate or a named route, and is never guessed', async () => {
  const { quote } = await openFirm();
  const route = 'JFK to Manhattan';
  assert.equal(await quote({ serviceType: 'hourly', durationMin: 60 }), 37500);
  assert.equal(
    await quote({ serviceType: 'Hourly', vehicleType: ' sedan', durationMin: 150 }),
    22500,
  );
  assert.equal(await quote({ route: 'jfk  to manhattan' }), 18500);

  const onRequest = [
    {},
    { route: 'JFK to Boston' },
    { route, vehicleType: 'Sedan' },
    { route, passengerCount: 7 },
    { route, stops: ['Coney Island'] },
    { serviceType: 'hourly', vehicleType: 'Van' },
  ];
  for (const trip of onRequest) assert.equal(await quote(trip), null, JSON.stringify(trip));
});

test('a booking reaches the office scheduled and priced by the rates, whatever else it asks', async () => {
  const { operator, hire, book } = await openFirm();
  const sam = await hire('driver', 'Sam Whitaker');
  const { cursor } = await operator.get('/changes');
  const { status, body } = await book({
    route: 'JFK to Manhattan',
    vehicleType: 'suv',
    pickup: { text: 'JFK Terminal 4', lat: 1, lng: 2 },
    driverId: sam.id,
    status: 'completed',
    total: 1,
  });
  assert.deepEqual([status, body], [201, { number: 1001 }]);

  const { reservations, notices } = await operator.get(`/changes?since=${cursor}`);
  const [ride] = reservations;
  assert.deepEqual(
    [ride.status, ride.driverId, ride.bookedOnline, ride.vehicleType, ride.pickup.lat],
    ['scheduled', null, true, 'SUV', null],
  );
  assert.equal(notices[0].kind, 'booked');
  const { total, route } = await operator.get(`/reservations/${ride.id}/price`);
  assert.deepEqual([total, route], [18500, 'JFK to Manhattan']);
});

test('a booking needs an email, the minimum notice and the price that the visitor saw', async () => {
  const { book, rides } = await openFirm();
  const hasty = await book({ pickupAt: inHours(11.9), customerEmail: '' });
  assert.deepEqual(hasty.body.fields, {
    pickupAt: 'Book at least 12 hours ahead',
    customerEmail: 'Required',
  });
  const outdated = await book({ route: 'JFK to Manhattan', quoted: 15000 });
  assert.match(outdated.body.message, /price has just changed/);
  assert.deepEqual(await rides(), []);
});

test('a repeated booking is one ride, and can’t be used to ask after the office’s', async () => {
  const { operator, book, rides } = await openFirm();
  const id = randomUUID();
  const answers = await Promise.all([book({ id }), book({ id })]);
  answers.push(await book({ id, pickupAt: inHours(1) }));
  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 200, 201]);
  assert.equal((await rides()).length, 1);
  assertRefused(await book({ id: (await operator.book()).id }), 400, 'invalid', 'id');
});

test('a visitor who types a customer’s number or id changes nothing of theirs', async () => {
  const { operator, book } = await openFirm();
  await operator.book();
  const [customer] = (await operator.get('/customers')).customers;
  await book({ customerName: 'Someone Else', customerEmail: 'else@example.com' });
  await book({ customerPhone: '', customerId: customer.id });
  assert.deepEqual(await operator.get(`/customers/${customer.id}`), customer);
  assert.equal((await operator.get(`/customers/${customer.id}/rides`)).reservations.length, 1);
});

test('a visitor’s email gets no news of the office’s rides for that number, until the office uses it', async () => {
  const { operator, book } = await openFirm();
  const customerEmail = 'first@example.com';
  await book({ customerEmail });
  const ride = await operator.book();
  const recipient = async () =>
    addressesFor('confirmed', ride, await customerOfRide(server.db, ride)).email;
  assert.equal(await recipient(), '');
  await operator.book({ customerEmail });
  assert.equal(await recipient(), customerEmail);
});

test('tidying up an online request doesn’t make the visitor’s email the customer’s', async () => {
  const { operator, book, rides } = await openFirm();
  const phone = '646 555 0177';
  const customer = await operator.post('/customers', { name: 'Ben Ito', phone });
  await book({ customerName: 'ben', customerPhone: phone, customerEmail: 'else@example.com' });
  await operator.edit((await rides())[0], { customerName: 'Ben Ito' });
  assert.deepEqual(await operator.get(`/customers/${customer.id}`), customer);
});

test('one visitor can book 20 rides an hour', async () => {
  const { book, rides } = await openFirm();
  await Promise.all(Array.from({ length: 20 }, () => book()));
  const refused = await book();
  assertRefused(refused, 429, 'rate_limited');
  assert.ok(Number(refused.headers['retry-after']) > 0);
  assert.equal((await rides()).length, 20);
});

test('rates keep what a save leaves out, and refuse what would make a quote doubtful', async () => {
  const { operator } = await openFirm();
  const { currency, vehicles, routes } = RATES;
  const required = { currency, bookingOpen: false, vehicles };
  const refused = [
    ['vehicles', { vehicles: [...vehicles, { ...vehicles[0], vehicleType: 'SEDAN' }] }],
    ['vehicles.0.hourly', { vehicles: [{ ...vehicles[1], hourly: 90.5 }] }],
    ['routes', { routes: [...routes, ...routes] }],
    ['currency', { currency: 'dollars' }],
  ];
  for (const [field, change] of refused) {
    const answer = await operator.call('PUT', '/rates', { ...required, ...change });
    assertRefused(answer, 400, 'invalid', field);
  }
  assert.deepEqual(await operator.put('/rates', required), { ...RATES, bookingOpen: false });
});

test('a ride’s price keeps its currency, and never enters the ride or its log', async () => {
  const { operator } = await openFirm();
  const ride = await operator.book({ serviceType: 'hourly', durationMin: 240 });
  const path = `/reservations/${ride.id}/price`;
  const unpriced = { total: null, currency: 'USD', route: null, suggested: 50000 };
  assert.deepEqual(await operator.get(path), unpriced);

  const { cursor } = await operator.get('/changes');
  await operator.put(path, { total: 4_500_000_000 });
  assert.deepEqual(await operator.ride(ride), ride);
  assert.equal((await operator.get('/changes')).cursor, cursor);

  await operator.put('/rates', { currency: 'JPY', bookingOpen: false, vehicles: [], routes: [] });
  assert.deepEqual(await operator.get(path), {
    ...unpriced,
    total: 4_500_000_000,
    suggested: null,
  });
});

test('rates, the booking page, cars and unfinished rides follow a renamed or deleted vehicle type', async () => {
  const { operator, page, quote } = await openFirm();
  await operator.post('/cars', { name: 'Car 4', vehicleType: 'SUV', seats: 6 });
  const ride = await operator.book();
  const offered = async () =>
    (await server.visitor.get(page)).vehicles.map(({ vehicleType }) => vehicleType);

  await operator.patch('/company', { vehicleTypes: ['Saloon', 'SUV'] });
  assert.deepEqual(await offered(), ['Saloon', 'SUV']);
  await operator.patch('/company', {
    vehicleTypes: ['Large SUV', 'Coach'],
    renamedTypes: [{ from: 'SUV', to: 'Large SUV' }],
  });
  assert.deepEqual(await offered(), ['Large SUV']);
  assert.equal(await quote({ vehicleType: 'Large SUV', route: 'JFK to Manhattan' }), 18500);
  assert.equal((await operator.get('/cars')).cars[0].vehicleType, 'Large SUV');
  assert.equal((await operator.ride(ride)).vehicleType, 'Large SUV');
});

test('a finished hourly ride keeps its suggested price when its vehicle type is renamed', async () => {
  const { operator } = await openFirm();
  const ride = await operator.book({ serviceType: 'hourly', vehicleType: 'SUV', durationMin: 480 });
  await operator.setStatus(ride, 'completed');
  async function suggestedWith(...vehicleTypes) {
    await operator.patch('/company', { vehicleTypes });
    return (await operator.get(`/reservations/${ride.id}/price`)).suggested;
  }
  assert.equal(await suggestedWith('Sedan', 'Large SUV'), 100000);
  assert.equal(await suggestedWith('Sedan', 'Suburban'), 100000);
  assert.equal(await suggestedWith('Sedan', 'Suburban', 'SUV'), null);
});

test('a price is flagged, and no longer offered, while the ride is not what it was set for', async () => {
  const { operator } = await openFirm();
  const sedan = { vehicleType: 'Sedan', durationMin: 180 };
  const suv = { vehicleType: 'SUV', durationMin: 480 };
  const ride = await operator.book({ serviceType: 'hourly', ...sedan });
  const path = `/reservations/${ride.id}/price`;
  const priceAfter = (changes) => operator.edit(ride, changes).then(() => operator.get(path));
  const price = await operator.put(path, { total: 25000 });

  assert.deepEqual(await priceAfter({ passengerCount: 3 }), price);
  assert.deepEqual(await priceAfter(suv), { ...price, suggested: 100000, pricedFor: sedan });
  assert.deepEqual(await priceAfter(sedan), price);
  await operator.edit(ride, suv);
  await operator.put(path, { total: 25000 });
  assert.deepEqual(await operator.get(path), price);
});
