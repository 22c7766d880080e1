import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { inHours } from '../../testing/firm.js';
import { drive, firmWithRide, lineFor, server } from './billingFirm.js';

test('a ride comes with its waiting, hours over and costs, and an unknown wait is never charged', async () => {
  const past = { pickupAt: inHours(-8), reference: 'PO 7731' };
  const { operator, ride, issue, unbilled } = await firmWithRide(past);
  await operator.put('/rates', { waitingRate: 6000, freeWaitMin: 15 });
  const waited = { waiting_at_pickup: -10, in_progress: 40, completed: 210 };
  await drive(operator, ride, waited);
  const toll = { id: randomUUID(), at: inHours(-1), kind: 'toll', amount: 1150, note: 'Tunnel' };
  await operator.post(`/reservations/${ride.id}/costs`, toll);
  const hourly = { ...past, serviceType: 'hourly', durationMin: 120 };
  await drive(operator, await operator.book(hourly), waited);
  await drive(operator, await operator.book({ ...hourly, vehicleType: 'Van' }), waited);
  await drive(operator, await operator.book(past), { ...waited, in_progress: 15 });
  await drive(operator, await operator.book(past), { waiting_at_pickup: -10, completed: 210 });

  assert.deepEqual(
    (await unbilled()).reverse().map(({ extras }) => extras),
    [
      [
        { kind: 'waiting', minutes: 25, amount: 2500 },
        { kind: 'toll', note: 'Tunnel', amount: 1150 },
      ],
      // The SUV's three-hour minimum is already in its price.
      [{ kind: 'hoursOver', minutes: 30, amount: 6250 }],
      [{ kind: 'hoursOver', minutes: 90, amount: null }],
      [],
      [],
    ],
  );
  assert.match(await server.visitor.get((await issue([lineFor(ride)])).path), /Ref\. PO 7731/);
});

test('Unbilled lists whoever has completed or no-show rides on no invoice, and which lack a price', async () => {
  const { operator, hire, ride, issue, act } = await firmWithRide();
  const sam = await hire('driver', 'Sam Whitaker');
  const bookFor = (customerName) => operator.book({ customerName, driverId: sam.id });
  await operator.put(`/reservations/${ride.id}/price`, { total: 18500 });
  for (const done of [ride, await operator.book()]) await operator.setStatus(done, 'completed');
  const noShow = await bookFor('Ben Ito');
  for (const step of ['on_the_way', 'waiting_at_pickup']) await sam.setStatus(noShow, step);
  await operator.setStatus(noShow, 'cancelled');
  const reported = await bookFor('Ben Ito');
  const reportId = randomUUID();
  await sam.post(`/reservations/${reported.id}/report`, { id: reportId, kind: 'no_show' });
  await operator.post(`/reservations/${reported.id}/answer`, {
    reportId,
    answer: 'cancel_no_show',
  });
  await sam.post(`/reservations/${reported.id}/seen`, await sam.ride(reported));
  await operator.setStatus(await bookFor('Called off'), 'cancelled');
  await bookFor('Still to come');

  const lines = ({ customers }) => customers.map((it) => [it.name, it.rides, ...it.unpriced]);
  const first = await operator.get('/unbilled?limit=1');
  assert.deepEqual(lines(first), [['Ben Ito', 2, 1003, 1004]]);
  const rest = async () => lines(await operator.get(`/unbilled?after=${first.next}`));
  const invoice = await issue([lineFor(ride)]);
  assert.deepEqual(await rest(), [['Northgate Capital', 1, 1002]]);
  await act(invoice, 'void');
  assert.deepEqual(await rest(), [['Northgate Capital', 2, 1002]]);
});
