import assert from 'node:assert/strict';
import { test } from 'node:test';
import { selectRefused, selectWaiting } from '../../app/store/queue.js';
import { selectRides } from '../../app/store/shownRides.js';
import { MINUTE } from '../../rules/time.js';
import { copyReleasedDatabase, readReleasedPhone } from '../../testing/released/index.js';
import { createDevice } from '../world/device.js';
import { createWorld } from '../world/index.js';
import { openStage } from '../world/stage.js';

test('a phone of the first release opens offline with its trips, then sends its queue', async (t) => {
  const { storedAt, ...stored } = await readReleasedPhone();
  const stage = await openStage(copyReleasedDatabase);
  const world = await createWorld(stage, 2, Date.parse(storedAt));
  t.after(() => world.end().then(stage.close));
  const device = createDevice({ ...world, note() {} });
  world.devices.push(device);
  for (const [part, rows] of Object.entries(stored)) {
    for (const [key, text] of Object.entries(rows)) device[part].rows.set(key, text);
  }
  const app = device.addApp();
  const trip = () => [...app.select(selectRides).values()].find(({ number }) => number === 1002);

  device.network.loseSignal();
  await stage.until(app.start());
  const { status, bags, statusTimes } = trip();
  assert.deepEqual([status, bags], ['waiting_at_pickup', null]);
  assert.equal(app.select(selectWaiting).length, 4);

  device.network.hasSignal = true;
  await stage.pass(MINUTE);
  assert.deepEqual([app.select(selectWaiting), app.select(selectRefused)], [[], []]);
  assert.deepEqual([trip().status, trip().statusTimes], [status, statusTimes]);
  assert.equal(trip().report.note, 'Door 4');
  assert.ok(trip().seenAt);
});
