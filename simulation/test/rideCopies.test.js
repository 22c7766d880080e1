import assert from 'node:assert/strict';
import { test } from 'node:test';
import { selectServerRides } from '../../app/store/rides.js';
import { SECOND } from '../../rules/time.js';
import { renewEpochs } from '../../server/rows/companies.js';
import { createWorld } from '../world/index.js';
import { pass, stage, until } from './fixture.js';

test('a large board that starts again fetches only what changed, and ends as a new one would', async (t) => {
  const world = await createWorld(stage, 1);
  t.after(world.end);
  const { office, sam, dana, kim } = world;
  const rides = [];
  while (rides.length < 320) rides.push(await office.book({ driverId: sam.id }));
  const [app, other] = [await world.openApp(kim), await world.openApp(kim)];
  const { network, largeCache } = app.device;
  const fetched = new Set();
  const { adapter } = network;
  network.adapter = async (config) => {
    const response = await adapter(config);
    if (config.url !== '/reservations') return response;
    for (const { id } of JSON.parse(response.data).reservations) if (id) fetched.add(id);
    return response;
  };

  /** How many whole rides the app fetches when it starts after this. */
  async function fetchedAfter(change) {
    await pass(10 * SECOND);
    app.kill();
    await change();
    fetched.clear();
    other.device.largeCache.clear();
    await until(Promise.all([app.start(), other.restart()]));
    await pass(10 * SECOND);
    const [held, fresh] = [app, other].map(({ select }) =>
      rides.map(({ id }) => select(selectServerRides).get(id)),
    );
    assert.ok(held.every(Boolean));
    assert.deepEqual(held, fresh);
    return fetched.size;
  }

  // The first page of 100 never waits for the device's copies.
  assert.equal(await fetchedAfter(() => office.edit(rides[310], { driverId: dana.id })), 101);
  assert.equal(
    await fetchedAfter(() => office.send('PATCH', `/members/${sam.id}`, { displayName: 'S. W.' })),
    100,
  );
  assert.equal(await fetchedAfter(() => largeCache.delete('300')), 320);
  assert.equal(await fetchedAfter(() => renewEpochs(stage.server.db)), 320);

  const holdsThem = () => [...largeCache.values()].some((text) => text.includes('Quixote'));
  const theirs = await office.book({ customerName: 'Alonso Quixote' });
  await fetchedAfter(() => office.setStatus(theirs, 'cancelled'));
  assert.ok(holdsThem());
  const { customer } = await office.send('GET', `/reservations/${theirs.id}/customer`);
  await office.send('DELETE', `/customers/${customer.id}`);
  await pass(10 * SECOND);
  assert.ok(largeCache.size > 0 && !holdsThem());

  await until(app.client.signOut());
  assert.equal(largeCache.size, 0);
});
