// A made-up afternoon with something on every screen, for screenshots and for checking them all.
import { HOUR, MINUTE, toInstant } from '../rules/time.js';
import { RATES } from './billing.js';

const DRIVERS = ['Sam Whitaker', 'Dana Cole', 'Luis Ortega', 'Mei Tanaka', 'Omar Haddad'];

const BOOKED_AGO_MS = 7 * HOUR;

// Each step, with its minutes from the pickup time.
const STEPS = [
  ['on_the_way', -52],
  ['waiting_at_pickup', -7],
  ['in_progress', 4],
  ['completed', 47],
];

// Minutes from now, customer, passengers, vehicle, pickup, drop-off, driver, steps taken.
const RIDES = [
  [-310, 'Elena Marsh', 1, 'Sedan', '88 Greenwich St', 'LaGuardia Terminal B', 0, 4],
  [-220, 'Orchid & Vine', 6, 'Van', '455 Madison Ave', 'Javits Center', 3, 4],
  [-160, 'Noah Lindgren', 2, 'Sedan', 'Newark Terminal C', '35 E 76th St', 1, 4],
  [-25, 'Halden Partners', 1, 'Sedan', '200 Park Ave', 'Teterboro Airport (TEB)', 2, 3],
  [-10, 'Northgate Capital', 2, 'SUV', 'JFK Terminal 4, Arrivals', '768 5th Ave', 0, 2],
  [15, 'Priya Raman', 3, 'Sedan', '11 Wall St', 'Moynihan Train Hall', 1, 0],
  [35, 'Bellweather Tours', 12, 'Van', 'Pier 88, Cruise Terminal', '1535 Broadway', 4, 1],
  [95, 'Tomás Lindqvist', 1, 'Sedan', '1 Hotel Brooklyn Bridge', 'JFK Terminal 1', null, 0],
  [140, 'Aldous Events', 5, 'SUV', '50 Central Park S', 'Barclays Center', 3, 0],
  [185, 'Grace Adeyemi', 2, 'SUV', '30 Hudson Yards', 'Newark Terminal B', 0, 0],
  [245, 'Wen Zhao', 4, 'SUV', 'LaGuardia Terminal C', '27 Barclay St', 2, 0],
  [320, 'Henrik Sato', 2, 'Sedan', 'Lincoln Center', '160 Leroy St', 0, 0],
];

/** Resolves with the people, the ride that Sam is waiting for, and a customer and their invoice. */
export async function stageBusyDay(server) {
  const { operator, company, hire } = await server.addFirm({ email: 'jo@example.com' });
  await operator.patch('/company', { dispatchPhone: '(212) 555-0100' });
  await operator.put('/rates', RATES);
  const drivers = await Promise.all(
    DRIVERS.map((name, index) =>
      hire('driver', name, {
        email: `${name.split(' ')[0].toLowerCase()}@example.com`,
        phone: `(917) 555-011${index}`,
      }),
    ),
  );
  const start = Math.floor(server.now() / MINUTE) * MINUTE;
  const at = (minutes) => toInstant(start + minutes * MINUTE);

  const rides = [];
  for (const [minutes, name, passengerCount, vehicleType, pickup, dropoff, who, steps] of RIDES) {
    const driver = drivers[who];
    server.advanceClock(-BOOKED_AGO_MS);
    const ride = await operator.book({
      ...{ passengerCount, vehicleType, pickup, dropoff, driverId: driver?.id },
      pickupAt: at(minutes),
      customerName: name,
      customerPhone: `(212) 555-01${20 + rides.length}`,
      passengerName: name,
      ...(steps === 2 && {
        passengerName: 'Amara Okafor',
        flightNumber: 'DL 47',
        passengerNotes: 'Meet inside at baggage claim. Three large bags.',
      }),
    });
    await driver?.post(`/reservations/${ride.id}/seen`, ride);
    server.advanceClock(BOOKED_AGO_MS);
    for (const [status, offset] of STEPS.slice(0, steps))
      await driver.setStatus(ride, status, { at: at(minutes + offset) });
    rides.push(ride);
  }
  await operator.edit(rides[9], { pickupAt: at(215) });

  const [customer] = (await operator.get('/customers?q=Elena')).customers;
  const invoice = await operator.post('/invoices', {
    customerId: customer.id,
    taxPercent: 8.875,
    lines: [{ description: 'To LaGuardia', amount: 14500, reservationId: rides[0].id }],
  });
  return { company, operator, sam: drivers[0], ride: rides[4], customer, invoice };
}
