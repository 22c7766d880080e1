import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { inHours } from '../../testing/firm.js';
import { assertRefused, serverForFile, staffedFirm } from './fixture.js';

const server = await serverForFile();
const { dispatcher, sam, dana } = await staffedFirm(server);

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
