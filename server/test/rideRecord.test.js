import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DRIVER_STEPS } from '../../rules/status.js';
import { inHours } from '../../testing/firm.js';
import { assertRefused, serverForFile, staffedFirm } from './fixture.js';

const server = await serverForFile();
const { operator, dispatcher, sam, dana } = await staffedFirm(server);

const on = ({ id }, path) => `/reservations/${id}/${path}`;
const samsRide = (fields) =>
  dispatcher.book({ driverId: sam.id, pickupAt: inHours(-2), ...fields });

async function tapAll(driver, ride, steps = DRIVER_STEPS) {
  const replies = [];
  for (const [index, status] of steps.entries()) {
    const tap = { id: `${ride.id} ${status}`, status, at: inHours(index / 2 - 3) };
    replies.push(await driver.call('POST', on(ride, 'status'), tap));
  }
  return replies;
}

async function listening(member) {
  const { cursor } = await member.get('/changes');
  return async () => (await member.get(`/changes?since=${cursor}`)).notices.map(({ kind }) => kind);
}

const isListedOpen = async ({ id }) =>
  (await dispatcher.get('/reservations?open=true')).reservations.some((ride) => ride.id === id);

test('late taps alert the office once, stay from drivers, and using them tells the displaced driver', async () => {
  for (const status of ['assigned', 'completed']) {
    const ride = await dispatcher.edit(await samsRide(), { driverId: dana.id });
    await dispatcher.setStatus(ride, status);
    const [toOffice, toSam, toDana] = await Promise.all([operator, sam, dana].map(listening));
    for (const reply of [...(await tapAll(sam, ride)), ...(await tapAll(sam, ride))])
      assert.deepEqual([reply.status, reply.body.passedOn], [403, true]);

    const { lateTaps, version } = await dispatcher.ride(ride);
    assert.deepEqual(
      lateTaps.map((tap) => tap.status),
      DRIVER_STEPS,
    );
    assert.equal((await dana.ride(ride)).lateTaps, undefined);
    assert.ok(await isListedOpen(ride));
    const decide = (more) => dispatcher.call('POST', on(ride, 'late-taps'), { use: true, ...more });
    assertRefused(await decide({ version: 1 }), 409, 'stale_version');
    assertRefused(await decide({ seq: ride.seq }), 409, 'stale_version');

    const displayName = `Sam of ${ride.number}`;
    await operator.patch(`/members/${sam.id}`, { displayName });
    const { body } = await decide({ version });
    assert.deepEqual([body.status, body.driverName], ['completed', displayName]);
    assert.deepEqual(
      [await toOffice(), await toSam(), await toDana()],
      [['lateTaps'], [], ['unassigned']],
    );
  }
});

test('a stranger’s taps and costs are refused, and not kept', async () => {
  const ride = await samsRide();
  const [reply] = await tapAll(dana, ride);
  await dana.call('POST', on(ride, 'costs'), { kind: 'toll', amount: 100 });
  assert.deepEqual([reply.body.passedOn, await dispatcher.ride(ride)], [undefined, ride]);
});

test('a correction needs the present version, and names the step in its way', async () => {
  const ride = (await tapAll(sam, await samsRide())).at(-1).body;
  const correct = (statusTimes, version = ride.version) =>
    dispatcher.call('PUT', on(ride, 'times'), { version, statusTimes });
  const early = await correct({ in_progress: inHours(-2.75) });
  assertRefused(early, 400, 'invalid', 'statusTimes');
  assert.equal(early.body.message, 'That is earlier than Waiting At Pickup');
  assertRefused(await correct({ boarded: inHours(-2) }), 400, 'invalid', 'statusTimes');
  assertRefused(await correct(undefined), 400, 'invalid', 'statusTimes');

  const at = inHours(-1.75);
  assertRefused(await correct({ in_progress: at }, 1), 409, 'stale_version');
  const { body } = await correct({ in_progress: at });
  assert.deepEqual(body.statusTimes, { ...ride.statusTimes, in_progress: at });
});

test('a handover keeps the booked pickup, and the first driver’s toll reaches the office', async () => {
  const ride = await samsRide({ handoverAddress: 'Nowhere' });
  assert.equal(
    (await dispatcher.edit(ride, { handoverAddress: 'Too soon' })).handoverAddress,
    null,
  );
  await tapAll(sam, ride, DRIVER_STEPS.slice(0, 3));
  await dispatcher.edit(ride, { driverId: dana.id, handoverAddress: 'Van Wyck, exit 4' });
  await dispatcher.edit(ride, { passengerCount: 3, handoverAddress: undefined });
  const { pickup, handoverAddress, legs } = await dana.ride(ride);
  assert.deepEqual(
    [pickup, handoverAddress.text, legs[0].driverId],
    [ride.pickup, 'Van Wyck, exit 4', sam.id],
  );

  await sam.call('POST', on(ride, 'costs'), { kind: 'toll', amount: 1119 });
  const used = await dispatcher.post(on(ride, 'late-taps'), { use: true });
  assert.deepEqual([used.driverId, used.costs[0].amount], [dana.id, 1119]);
});

test('a cost arrives once, makes no edit stale, keeps its currency, and the office corrects it', async () => {
  const ride = await samsRide();
  const toll = { id: 'a/toll', kind: 'Toll', amount: 1119 };
  await Promise.all([1, 2].map(() => sam.post(on(ride, 'costs'), toll)));
  await operator.put('/rates', { currency: 'JPY' });
  assert.equal((await sam.get('/me')).company.currency, 'JPY');
  await dispatcher.post(on(ride, 'costs'), {
    id: 'garage',
    kind: 'parking',
    amount: 900,
    note: 'B2',
  });
  await dispatcher.put(`/reservations/${ride.id}`, ride);

  const { costs } = await dispatcher.patch(on(ride, 'costs/garage'), { amount: 950 });
  assert.deepEqual(
    costs.map(({ kind, amount, currency, note }) => `${kind} ${amount} ${currency} ${note}`),
    ['toll 1119 USD ', 'parking 950 JPY B2'],
  );
  await dispatcher.delete(on(ride, 'costs/a%2Ftoll'));
  assert.equal((await sam.post(on(ride, 'costs'), toll)).costs.length, 1);
  for (const amount of [0, -5, 11.19, 1e12])
    assertRefused(
      await sam.call('POST', on(ride, 'costs'), { kind: 'toll', amount }),
      400,
      'invalid',
      'amount',
    );
});

test('the office corrects a stop’s time', async () => {
  const ride = await samsRide({ stops: ['The Plaza', 'Pier 17'] });
  const { version } = await sam.post(on(ride, 'stops'), { index: 0 });
  const at = inHours(-1);
  const correct = (stopTimes) => dispatcher.call('PUT', on(ride, 'times'), { version, stopTimes });
  assertRefused(await correct({ 2: at }), 400, 'invalid', 'stopTimes');
  assert.deepEqual((await correct([null, at])).body.stopTimes, [null, at]);
});
