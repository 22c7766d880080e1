import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { bookingForm, RATES } from '../../testing/billing.js';
import { inHours } from '../../testing/firm.js';
import { assertRefused, serverForFile, staffedFirm } from './fixture.js';

const server = await serverForFile();
const { company, operator, dispatcher, sam, dana, hire } = await staffedFirm(server);

const samsRide = () => dispatcher.book({ driverId: sam.id });
const see = ({ id, version }, at = inHours(-0.1)) =>
  sam.post(`/reservations/${id}/seen`, { version, at });
const report = ({ id }, kind, more) =>
  sam.post(`/reservations/${id}/report`, { id: randomUUID(), kind, ...more });
const answer = (ride, kind) =>
  dispatcher.call('POST', `/reservations/${ride.id}/answer`, {
    reportId: ride.report.id,
    answer: kind,
  });

test('changes keep their last seen values until the driver opens the latest one', async () => {
  const ride = await see(await samsRide());
  const first = await dispatcher.edit(ride, { pickupAt: inHours(2), passengerCount: 3 });
  const second = await dispatcher.edit(ride, {
    pickupAt: inHours(3),
    passengerCount: ride.passengerCount,
  });
  assert.deepEqual([second.seenAt, second.unseenChanges], [null, { pickupAt: ride.pickupAt }]);

  await see(first);
  assert.deepEqual(await dispatcher.ride(ride), second);
  const at = inHours(-0.2);
  const seen = await see(second, at);
  assert.deepEqual([seen.seenAt, seen.unseenChanges, seen.version], [at, {}, second.version]);
  assert.ok(seen.seq > second.seq);
});

test('the driver’s own taps don’t outdate what they saw', async () => {
  const ride = await samsRide();
  await sam.setStatus(ride, 'on_the_way');
  assert.ok((await see(ride)).seenAt);
});

test('a cancellation is a change to be seen', async () => {
  const cancelled = await dispatcher.setStatus(await see(await samsRide()), 'cancelled');
  assert.deepEqual([cancelled.seenAt, cancelled.unseenChanges], [null, { status: 'assigned' }]);
});

test('a report leaves the status and version, and its repeat doesn’t reopen it', async () => {
  const ride = await samsRide();
  const sent = { id: randomUUID(), note: 'Tunnel closed' };
  const reported = await report(ride, 'late', sent);
  assert.deepEqual(
    [reported.status, reported.version, reported.report.note],
    ['assigned', 1, 'Tunnel closed'],
  );
  await answer(reported, 'noted');
  assert.equal((await report(ride, 'late', sent)).report, null);
  assertRefused(await answer(reported, 'noted'), 409, 'stale_version');
});

test('the office cancels a no-show, but not once the passenger is on board', async () => {
  const waiting = async () =>
    report(await dispatcher.setStatus(await samsRide(), 'waiting_at_pickup'), 'no_show');
  const { body: cancelled } = await answer(await waiting(), 'cancel_no_show');
  assert.deepEqual(
    [cancelled.status, cancelled.report, cancelled.answer.kind],
    ['cancelled', null, 'cancel_no_show'],
  );

  const reported = await waiting();
  assert.equal((await sam.setStatus(reported, 'in_progress')).report, null);
  assertRefused(await answer(reported, 'cancel_no_show'), 409, 'stale_version');
});

test('a mistaken Completed can be put back, and the driver is told', async () => {
  const ride = await dispatcher.setStatus(await samsRide(), 'in_progress');
  const reported = await report(await sam.setStatus(ride, 'completed'), 'mistake');
  const { cursor } = await sam.get('/changes');
  assert.deepEqual((await answer(reported, 'step_back')).body.statusTimes, ride.statusTimes);
  const { notices } = await sam.get(`/changes?since=${cursor}`);
  assert.deepEqual(
    notices.map(({ title }) => title),
    ['Dispatch put the step back'],
  );
});

test('reassigning closes the report', async () => {
  const ride = await report(await samsRide(), 'breakdown');
  assert.equal((await dispatcher.edit(ride, { driverId: dana.id })).report, null);
});

test('each report stays until it is answered, and each answer until it is seen', async () => {
  const ride = await samsRide();
  await report(ride, 'decline');
  await report(ride, 'other', { note: 'Wrong car' });
  const { reports } = await report(ride, 'late', { minutes: 15 });
  assert.deepEqual(
    reports.map(({ kind, minutes }) => minutes ?? kind),
    ['decline', 'other', 15],
  );
  assertRefused(
    await sam.call('POST', `/reservations/${ride.id}/report`, { kind: 'other' }),
    400,
    'invalid',
    'note',
  );

  const noted = ({ id }, note) =>
    dispatcher.post(`/reservations/${ride.id}/answer`, { reportId: id, answer: 'noted', note });
  await noted(reports[0], 'Nobody else is free');
  await noted(reports[1], 'Take car 4');
  const started = await sam.setStatus(ride, 'on_the_way');
  assert.deepEqual(
    [started.driverId, started.reports, started.answers.map(({ note }) => note)],
    [sam.id, [reports[2]], ['Nobody else is free', 'Take car 4']],
  );
  await report(ride, 'breakdown');
  assert.deepEqual(
    (await dispatcher.setStatus(ride, 'completed')).reports.map(({ kind }) => kind),
    ['breakdown'],
  );
});

test('a former driver keeps a lost trip until they have seen it, even if they were told by phone', async () => {
  const ride = await samsRide();
  const { id, version, number, pickupAt, passengerName } = ride;
  const lost = async () => (await sam.get('/lost-trips')).lostTrips.filter((it) => it.id === id);
  const given = await dispatcher.edit(ride, { driverId: dana.id, pickupAt: inHours(9) });
  assert.deepEqual(given.untold, [sam.id]);
  await see(ride, inHours(-1));

  const told = await dispatcher.post(`/reservations/${id}/told`, { memberId: sam.id });
  assert.deepEqual([told.untold, told.seenAt, told.version], [[], null, given.version]);
  assert.deepEqual(await lost(), [{ id, version, number, pickupAt, passengerName }]);
  for (let times = 0; times < 2; times += 1) await see(ride, null);
  assert.deepEqual(await lost(), []);
});

test('told by phone covers only what the dispatcher had in front of them', async () => {
  const ride = await samsRide();
  const tell = ({ id, version }) =>
    dispatcher.call('POST', `/reservations/${id}/told`, { memberId: sam.id, version });
  const changed = await operator.edit(ride, { passengerCount: 4 });
  assertRefused(await tell(ride), 409, 'stale_version');
  const { body: told } = await tell(changed);
  assert.deepEqual([told.toldBy, told.unseenChanges], ['Kim Reyes', { passengerCount: 2 }]);
  assert.deepEqual((await see(told)).unseenChanges, {});
});

test('the office is given next week’s online request and a removed driver’s ride', async () => {
  const nextWeek = async () =>
    (await dispatcher.get('/pending-rides')).reservations.filter(
      ({ pickupAt }) => pickupAt > inHours(100),
    );
  const lee = await hire('driver', 'Lee Marsh');
  await dispatcher.book({ driverId: lee.id, pickupAt: inHours(170) });
  assert.deepEqual(await nextWeek(), []);
  await operator.put('/rates', RATES);
  await server.visitor.post(`/book/${company.id}`, bookingForm({ pickupAt: inHours(170) }));
  await operator.delete(`/members/${lee.id}`);
  const rides = await nextWeek();
  assert.deepEqual(
    rides.map(({ driverId }) => driverId),
    [null, lee.id],
  );
  await dispatcher.edit(rides[0], { driverId: dana.id });
  assert.deepEqual(await nextWeek(), [rides[1]]);
});
