import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, dayOf, instantAt } from '../../rules/time.js';
import { rideForm } from '../../testing/firm.js';
import { assertRefused, contentsOf, serverForFile, staffedFirm } from './fixture.js';
import { releasedFirm } from './releasedFirm.js';

const server = await serverForFile();
const { company, operator, dispatcher, sam, dana } = await staffedFirm(server);

const dayIn = (days) => addDays(dayOf(server.now(), company.timezone), days);
const at = (days, clock) => instantAt(dayIn(days), clock, company.timezone);

const addCar = (name, more) =>
  operator.post('/cars', { name, plate: `${name} plate`, vehicleType: 'SUV', seats: 6, ...more });
const giveCar = ({ id }, car) => operator.patch(`/members/${id}`, { carId: car?.id ?? null });
const shown = ({ name, plate }) => ({ name, plate });
const assignment = ({ id, version }, choice) => ({ reservationId: id, version, ...choice });

async function noticesDuring(member, act) {
  const { cursor } = await member.get('/changes');
  await act();
  return (await member.get(`/changes?since=${cursor}`)).notices.map(({ title }) => title);
}

test('suggestions save nothing, keep to time off and cars, and can be accepted as they are', async () => {
  const [suv, van] = [
    await addCar('Car 1'),
    await addCar('Van', { vehicleType: 'van', seats: 12 }),
  ];
  await giveCar(sam, suv);
  await dispatcher.post('/time-off', {
    memberId: dana.id,
    from: at(2, '00:00'),
    to: at(3, '00:00'),
  });
  const book = (clock, more) => dispatcher.book({ pickupAt: at(2, clock), ...more });
  await dispatcher.book({ pickupAt: at(1, '23:30'), driverId: sam.id });
  const [afterMidnight, usual, party, crowd, lateShift] = [
    await book('00:45'),
    await book('02:00'),
    await book('04:00', { vehicleType: 'Van', passengerCount: 10 }),
    await book('06:00', { vehicleType: 'Van', passengerCount: 14 }),
    await book('11:00'),
  ];

  const before = await contentsOf(server.db);
  const { suggestions, left } = await dispatcher.get(`/suggestions?date=${dayIn(2)}`);
  assert.deepEqual(await contentsOf(server.db), before);
  assert.deepEqual(suggestions, [
    assignment(usual, { driverId: sam.id, carId: null }),
    assignment(party, { driverId: sam.id, carId: van.id }),
  ]);
  assert.deepEqual(left, [
    { reservationId: afterMidnight.id, reason: 'gap' },
    { reservationId: crowd.id, reason: 'seats' },
    { reservationId: lateShift.id, reason: 'shift' },
  ]);

  const accept = () => dispatcher.post('/assignments', { assignments: suggestions });
  assert.equal((await noticesDuring(sam, accept)).length, 1);
  assert.deepEqual((await sam.ride(party)).car, shown(van));
  const again = await accept();
  assert.deepEqual([again.reservations.map(({ version }) => version), again.refused], [[2, 2], []]);
});

test('an assignment that is stale or wrong is refused alone', async () => {
  const rides = await Promise.all([1, 2, 3, 4].map(() => dispatcher.book({ driverId: dana.id })));
  await operator.edit(rides[0], { bags: 1 });
  rides[2] = await operator.setStatus(rides[2], 'in_progress');
  const drivers = [sam.id, dispatcher.id, sam.id, null];
  const { reservations, refused } = await dispatcher.post('/assignments', {
    assignments: rides.map((ride, index) => assignment(ride, { driverId: drivers[index] })),
  });
  assert.deepEqual(
    reservations.map(({ id, status }) => [id, status]),
    [[rides[3].id, 'scheduled']],
  );
  assert.deepEqual(
    refused.map(({ code }) => code),
    ['stale_version', 'invalid', 'not_allowed'],
  );
  assert.equal(refused[1].message, 'Not one of your active drivers');
});

test('a ride follows its driver’s usual car until it sets off, and the driver must see the change', async () => {
  const [first, second] = [await addCar('Car 2'), await addCar('Car 3')];
  await giveCar(dana, first);
  const [waiting, begun] = [
    await dispatcher.book({ driverId: dana.id }),
    await dispatcher.book({ driverId: dana.id }),
  ];
  assert.deepEqual([waiting.carId, waiting.car], [null, shown(first)]);
  await dana.post(`/reservations/${waiting.id}/seen`, waiting);
  await dana.setStatus(begun, 'on_the_way');

  const titles = await noticesDuring(dana, () => giveCar(dana, second));
  assert.equal(titles.length, 1);
  const { car, seenAt, unseenChanges } = await dana.ride(waiting);
  assert.deepEqual([car, seenAt, unseenChanges], [shown(second), null, { car: shown(first) }]);
  assert.deepEqual((await dispatcher.edit(begun, { bags: 2 })).car, shown(first));

  assert.deepEqual((await dispatcher.setStatus(begun, 'assigned')).car, shown(second));
  assert.equal((await dispatcher.setStatus(begun, 'scheduled')).car, null);
});

test('a chosen car stays through a change of driver, and a new plate reaches only unfinished rides', async () => {
  const car = await addCar('Car 5');
  const [ahead, done] = await Promise.all(
    [1, 2].map(() => dispatcher.book({ driverId: sam.id, carId: car.id })),
  );
  await dispatcher.setStatus(done, 'completed');
  await dispatcher.put(
    `/reservations/${ahead.id}`,
    rideForm({ version: ahead.version, driverId: dana.id }),
  );

  const titles = await noticesDuring(dana, () =>
    operator.patch(`/cars/${car.id}`, { plate: 'NEW 1' }),
  );
  assert.match(titles.join(), /car now .*NEW 1/);
  assert.deepEqual((await dispatcher.edit(done, { bags: 1 })).car, shown(car));
});

test('a retired car, or another company’s, can’t be chosen', async () => {
  const car = await addCar('Car 6');
  await giveCar(sam, car);
  const ride = await dispatcher.book({ driverId: sam.id });
  await operator.patch(`/cars/${car.id}`, { active: false });
  assert.equal((await operator.get(`/members/${sam.id}`)).carId, null);
  assert.equal((await sam.ride(ride)).car, null);

  const rival = (await server.addFirm()).operator;
  for (const { id: carId } of [car, await rival.post('/cars', { ...car, id: null })]) {
    for (const call of [
      ['POST', '/reservations', rideForm({ carId })],
      ['PATCH', `/members/${sam.id}`, { carId }],
      ['POST', '/time-off', { carId, from: at(1, '09:00'), to: at(1, '10:00') }],
    ])
      assertRefused(await operator.call(...call), 400, 'invalid', 'carId');
  }
});

test('cancelling several rides is one notice, spares stale and completed ones, and can be repeated', async () => {
  const rides = [];
  for (const clock of ['08:00', '10:00', '12:00', '14:00'])
    rides.push(await dispatcher.book({ driverId: sam.id, pickupAt: at(40, clock) }));
  await operator.edit(rides[2], { passengerCount: 3 });
  rides[3] = await operator.setStatus(rides[3], 'completed');
  const cancellations = rides.map((ride) => assignment(ride));

  const notices = await noticesDuring(sam, async () => {
    for (const attempt of ['first', 'repeat']) {
      const { reservations, refused } = await dispatcher.post('/cancellations', { cancellations });
      assert.deepEqual(
        [...reservations.map(({ status }) => status), ...refused.map(({ code }) => code)],
        ['cancelled', 'cancelled', 'stale_version', 'not_allowed'],
        attempt,
      );
    }
  });
  assert.equal(notices.length, 1);
});

test('time off needs one owner and an end after its start, and reaches the office’s devices', async () => {
  const timeOff = {
    id: crypto.randomUUID(),
    memberId: sam.id,
    from: at(9, '09:00'),
    to: at(9, '12:00'),
  };
  const post = (more) => dispatcher.call('POST', '/time-off', { ...timeOff, ...more });
  assertRefused(await post({ memberId: '' }), 400, 'invalid', 'memberId');
  assertRefused(await post({ to: timeOff.from }), 400, 'invalid', 'to');

  const { cursor } = await operator.get('/changes');
  await post();
  await post({ note: 'Dentist' });
  assert.deepEqual((await operator.get(`/changes?since=${cursor}`)).refetch, ['team']);
  const listed = async () => (await operator.get(`/time-off?from=${dayIn(9)}`)).timeOff;
  assert.deepEqual(await listed(), [{ ...timeOff, carId: null, note: 'Dentist' }]);
  await dispatcher.delete(`/time-off/${timeOff.id}`);
  assert.deepEqual(await listed(), []);
});

test('the first release’s firm has the usual limits, no cars, and gets suggestions', async (t) => {
  const released = await releasedFirm(t);
  const { gapMinutes, shiftHours, timezone } = released.operator.company;
  assert.deepEqual([gapMinutes, shiftHours, released.sam.member.carId], [30, 12, null]);
  const ride = released.rides.find(({ status }) => status === 'scheduled');
  const { suggestions } = await released.operator.get(
    `/suggestions?date=${dayOf(ride.pickupAt, timezone)}`,
  );
  const { reservations } = await released.operator.post('/assignments', {
    assignments: suggestions,
  });
  assert.deepEqual(
    reservations.map(({ id, status, car }) => [id, status, car]),
    [[ride.id, 'assigned', null]],
  );
});
