import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openLive } from '../../testing/socket.js';
import { needs } from '../http/guard.js';
import { assertRefused, serverForFile } from './fixture.js';
import { forAnyone } from './outcomes.js';
import { createCast, pathOf, ROUTES, sampleOf } from './routeTable.js';

const CALLERS = Object.keys(forAnyone(200));
const READERS_OF_THE_RIDE = ['operator', 'dispatcher', 'driver'];
const RIDE_DETAILS = /Okafor|Northgate|555-0148|5th Ave/;

const servedRoutes = [];
const server = await serverForFile({
  prepare(app) {
    app.get('/without-an-entry', () => ({}));
    app.get('/with-an-unknown-entry', needs('constructor'), () => ({}));
    app.addHook('onRoute', ({ method, url }) => {
      for (const verb of [method].flat()) if (verb !== 'HEAD') servedRoutes.push(`${verb} ${url}`);
    });
  },
});
const cast = await createCast(server);

test('every route has a row in server/test/routes/', () => {
  assert.deepEqual(servedRoutes.sort(), Object.keys(ROUTES).sort());
});

test('a route that names no entry in the table of who may do what is refused', async () => {
  for (const path of ['/without-an-entry', '/with-an-unknown-entry']) {
    assertRefused(await cast.nobody.call('GET', path), 401, 'unauthorized');
    assertRefused(await cast.operator.call('GET', path), 403, 'forbidden');
  }
});

for (const [route, { outcomes }] of Object.entries(ROUTES)) {
  test(`who may ${route}`, async () => {
    const found = {};
    for (const who of CALLERS) {
      const request = await sampleOf(route, cast, cast[who]);
      const { status, body } = await cast[who].call(request.method, pathOf(request), request.body);
      found[who] = status < 400 ? status : body.code;
      assert.doesNotMatch(JSON.stringify(body), /argon2|passwordHash|tokenHash/);
      // A caller may get back what they sent.
      if (!READERS_OF_THE_RIDE.includes(who) && !RIDE_DETAILS.test(JSON.stringify(request))) {
        const learned = who === 'formerDriver' ? { ...body, lostTrips: undefined } : body;
        assert.doesNotMatch(JSON.stringify(learned), RIDE_DETAILS, `${who} learned of the ride`);
      }
    }
    assert.deepEqual(found, outcomes);
  });
}

test('the feed gives a ride to its office and its driver, and a removal to its former driver', async () => {
  const ride = await cast.dispatcher.book({ driverId: cast.formerDriver.id });
  const sockets = await Promise.all(CALLERS.map((who) => openLive(cast[who])));
  await cast.dispatcher.edit(ride, { driverId: cast.driver.id });
  // A change that reaches everyone marks the end of what each socket gets.
  for (const who of ['operator', 'outsider']) await cast[who].patch('/company', { leadMinutes: 5 });

  function summaryOf(frames) {
    if (RIDE_DETAILS.test(JSON.stringify(frames))) return 'the ride';
    return JSON.stringify(frames).includes(ride.id) ? 'a removal' : 'nothing';
  }

  const found = {};
  for (const [index, who] of CALLERS.entries()) {
    const { first, next, closed } = sockets[index];
    if (!first) {
      found[who] = await closed;
      continue;
    }
    const frames = [];
    while (!frames.at(-1)?.refetch) frames.push(await next());
    found[who] = summaryOf(frames);
    assert.equal(summaryOf(await cast[who].get(`/changes?since=${first.cursor}`)), found[who]);
  }
  assert.deepEqual(found, {
    nobody: 4401,
    operator: 'the ride',
    dispatcher: 'the ride',
    driver: 'the ride',
    formerDriver: 'a removal',
    otherDriver: 'nothing',
    disabled: 4401,
    outsider: 'nothing',
  });
});
