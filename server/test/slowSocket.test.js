import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { LIMITS } from '../../rules/limits.js';
import { openLive } from '../../testing/socket.js';
import { serverForFile } from './fixture.js';

const server = await serverForFile();
const MEGABYTE = 2 ** 20;
const BULKY = { passengerNotes: '語'.repeat(LIMITS.notes) };

const bookBulky = (member, length) => Promise.all(Array.from({ length }, () => member.book(BULKY)));
const idsOf = (rides) => rides.map(({ id }) => id).sort();

/** A socket's rides and last cursor, once it has `count` of them or has closed. */
async function read({ first, next }, count) {
  const rides = [...first.reservations];
  let { cursor } = first;
  while (rides.length < count) {
    const frame = await next();
    if (!frame) break;
    rides.push(...frame.reservations);
    ({ cursor } = frame);
  }
  return { rides, cursor };
}

test('a socket that stops reading is dropped, holds nobody up, and catches up later', async () => {
  const { operator } = await server.addFirm();
  const healthy = await openLive(operator);
  const upgrade = once(server.app.server, 'upgrade');
  const stalled = await openLive(operator);
  const [, serverSide] = await upgrade;
  stalled.socket.pause();

  // The system's own buffers fill first, and how much they hold differs from machine to machine.
  const booked = [];
  while (!serverSide.destroyed) {
    assert.ok(serverSide.writableLength < 2 * MEGABYTE, 'The server holds too much for one socket');
    booked.push(...(await bookBulky(operator, 40)));
  }
  assert.deepEqual(idsOf((await read(healthy, booked.length)).rides), idsOf(booked));

  stalled.socket.resume();
  const before = await read(stalled, booked.length);
  assert.ok(before.rides.length < booked.length);
  const back = await openLive(operator, { since: before.cursor });
  const later = await read(back, booked.length - before.rides.length);
  assert.deepEqual(idsOf([...before.rides, ...later.rides]), idsOf(booked));
});
