import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE } from '../../rules/time.js';
import { openLive } from '../../testing/socket.js';
import { serverForFile, staffedFirm } from './fixture.js';

const server = await serverForFile();
const titles = ({ notices }) => notices.map(({ title }) => title);

test('a booking reaches its driver, and the tap reaches the office', async () => {
  const { dispatcher, sam } = await staffedFirm(server);
  const [board, phone] = await Promise.all([openLive(dispatcher), openLive(sam)]);
  const ride = await dispatcher.book({ driverId: sam.id, pickupAt: '2090-06-20T17:45:00-04:00' });

  const assigned = await phone.next();
  assert.deepEqual(
    [assigned.reservations, titles(assigned)],
    [[await sam.ride(ride)], ['New trip: Tue, Jun 20, 2090, 5:45 PM']],
  );
  assert.deepEqual(titles(await board.next()), []);

  const tapped = await dispatcher.ride(await sam.setStatus(ride, 'on_the_way'));
  const frame = await board.next();
  assert.deepEqual([frame.reservations, titles(frame)], [[tapped], ['Sam Whitaker: On The Way']]);
});

test('a notice says what changed, in the reader’s language and clock', async () => {
  const { dispatcher, sam } = await staffedFirm(server);
  const ride = await dispatcher.book({ driverId: sam.id, pickupAt: '2090-06-20T17:45:00-04:00' });
  const phones = await Promise.all(
    ['en', 'en-GB', 'es', 'nonsense!'].map((language) => openLive(sam, { language })),
  );
  await dispatcher.edit(ride, { pickupAt: '2090-06-20T18:15:00-04:00' });
  assert.deepEqual((await Promise.all(phones.map(({ next }) => next()))).flatMap(titles), [
    'Trip changed: pickup now 6:15 PM',
    'Trip changed: pickup now 18:15',
    'Viaje modificado: recogida ahora 18:15',
    'Trip changed: pickup now 6:15 PM',
  ]);
});

test('a former driver catches up with a removal and nothing else of the ride', async () => {
  const { dispatcher, sam, dana } = await staffedFirm(server);
  const { cursor } = await sam.get('/changes');
  const ride = await dispatcher.book({ driverId: sam.id });
  await dispatcher.edit(ride, { driverId: dana.id });
  const { seq } = await dispatcher.edit(ride, { passengerNotes: 'Gate code 4411' });

  const frame = await sam.get(`/changes?since=${cursor}`);
  assert.deepEqual([frame.reservations, frame.removed], [[], [{ id: ride.id, seq }]]);
  assert.deepEqual(titles(frame), [`Trip #${ride.number} is no longer yours`]);
  assert.doesNotMatch(JSON.stringify(frame), /Okafor|Gate code|Dana/);
  assert.deepEqual((await openLive(sam, { since: cursor })).first, frame);
});

test('both drivers are told when a cancelled ride changes hands and is put back on', async () => {
  const { dispatcher, sam, dana } = await staffedFirm(server);
  const ride = await dispatcher.book({ driverId: sam.id });
  const [forSam, forDana] = await Promise.all([sam.get('/changes'), dana.get('/changes')]);
  await dispatcher.setStatus(ride, 'cancelled');
  await dispatcher.edit(ride, { driverId: dana.id, pickupAt: '2090-06-20T18:15:00-04:00' });
  await dispatcher.setStatus(ride, 'assigned');

  assert.deepEqual(titles(await sam.get(`/changes?since=${forSam.cursor}`)), [
    `Trip #${ride.number} is no longer yours`,
  ]);
  assert.deepEqual(titles(await dana.get(`/changes?since=${forDana.cursor}`)), [
    'New trip: Tue, Jun 20, 2090, 6:15 PM',
  ]);
});

test('a socket that joins in a rush of changes gets every ride and each notice once', async () => {
  const { dispatcher, sam } = await staffedFirm(server);
  const { cursor } = await sam.get('/changes');
  const bookMany = (length) =>
    Promise.all(Array.from({ length }, () => dispatcher.book({ driverId: sam.id })));
  const rides = [];
  while (rides.length < 550) rides.push(...(await bookMany(50)));
  const [phone, later] = await Promise.all([openLive(sam, { since: cursor }), bookMany(50)]);
  assert.equal(phone.first.more, true);

  const told = [...phone.first.notices];
  while (told.length < 600) told.push(...(await phone.next()).notices);
  assert.deepEqual(
    told.map(({ reservationId }) => reservationId).sort(),
    [...rides, ...later].map(({ id }) => id).sort(),
  );
});

test('a socket and a poll get the same frame for each kind of change', async () => {
  const { dispatcher, sam, dana } = await staffedFirm(server);
  const ride = await dispatcher.book({ passengerName: 'Zoë "李" O’Neil' });
  const board = await openLive(dispatcher);
  const changes = [
    () => dispatcher.edit(ride, { driverId: sam.id }),
    () => sam.setStatus(ride, 'on_the_way', { location: { lat: 40.6, lng: -73.8 } }),
    () => sam.post(`/reservations/${ride.id}/report`, { kind: 'late', note: 'Tráfico' }),
    () => dispatcher.edit(ride, { driverId: dana.id }),
    () => dispatcher.setStatus(ride, 'scheduled'),
  ];
  const poll = ({ cursor }) => dispatcher.get(`/changes?since=${cursor}`);
  let previous = board.first;
  for (const change of changes) {
    await change();
    const frame = await board.next();
    assert.deepEqual(frame, await poll(previous));
    assert.deepEqual((await poll(board.first)).reservations, [await dispatcher.ride(ride)]);
    previous = frame;
  }
});

test('boards that catch up together each get their own notices, in their own language', async () => {
  const { hire, dispatcher, sam } = await staffedFirm(server);
  const alsoDrives = await hire('dispatcher', 'Lee Marsh', { drives: true });
  const { cursor } = await dispatcher.get('/changes');
  await dispatcher.book({ driverId: alsoDrives.id, pickupAt: '2090-06-20T17:45:00-04:00' });
  await sam.setStatus(await dispatcher.book({ driverId: sam.id }), 'on_the_way');
  const poll = (member, language) => member.get(`/changes?since=${cursor}&language=${language}`);

  assert.deepEqual(titles(await poll(dispatcher, 'en')), ['Sam Whitaker: On The Way']);
  assert.deepEqual(titles(await poll(dispatcher, 'es')), ['Sam Whitaker: En camino']);
  assert.deepEqual(titles(await poll(alsoDrives, 'en')), [
    'New trip: Tue, Jun 20, 2090, 5:45 PM',
    'Sam Whitaker: On The Way',
  ]);
});

test('a cursor that can’t be served gets a reset', async () => {
  const { operator, sam, dana } = await staffedFirm(server);
  const stranger = (await server.addFirm()).operator;
  const cursors = await Promise.all(
    [operator, dana, stranger, sam].map(async (member) => (await member.get('/changes')).cursor),
  );
  const own = cursors.pop();
  for (const cursor of [...cursors, 'nonsense', `${own}999`]) {
    assert.deepEqual(await sam.get(`/changes?since=${cursor}`), { type: 'reset', cursor: own });
  }
});

test('a new timezone resets open sockets, which then carry on', async () => {
  const { operator, sam } = await staffedFirm(server);
  const phone = await openLive(sam);
  await operator.patch('/company', { timezone: 'america/los angeles' });
  assert.equal((await phone.next()).type, 'reset');
  const ride = await operator.book({ driverId: sam.id });
  assert.deepEqual((await phone.next()).reservations, [await sam.ride(ride)]);
});

test('a rename tells the office what to fetch again', async () => {
  const { operator, dispatcher, sam } = await staffedFirm(server);
  const board = await openLive(dispatcher);
  await operator.patch(`/members/${sam.id}`, { displayName: 'Samuel Whitaker' });
  assert.deepEqual((await board.next()).refetch, ['team', 'rides']);
});

test('a ping gets a pong, and a bad token a closed socket', async () => {
  const { operator } = await server.addFirm();
  const board = await openLive(operator);
  board.send({ type: 'ping' });
  assert.deepEqual(await board.next(), { type: 'pong' });
  assert.equal(await (await openLive(operator, { token: 'nonsense' })).closed, 4401);
});

test('a socket closes when its token runs out', async (t) => {
  // Stopped, so that the token is still good at the hello however slow this machine is.
  t.mock.timers.enable({ apis: ['Date'], now: Date.now() });
  const { operator } = await server.addFirm();
  const nearlyAll = 15 * MINUTE - 1100;
  server.advanceClock(nearlyAll);
  t.after(() => server.advanceClock(-nearlyAll));
  const board = await openLive(operator);
  assert.equal(board.first.type, 'reservation-changed');
  assert.equal(await board.closed, 4401);
});
