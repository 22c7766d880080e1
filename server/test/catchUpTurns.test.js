import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { WebSocket, WebSocketServer } from 'ws';
import { createCallers } from '../auth/callers.js';
import { localeFor } from '../http/locale.js';
import { createHub } from '../live/hub.js';
import { sharedPageReader } from '../live/sharedPages.js';
import { CLOSE, Subscription } from '../live/subscription.js';
import { serverForFile, staffedFirm } from './fixture.js';

const server = await serverForFile();
const { db, now } = server;

test('a fleet that catches up at once holds up no other company', async () => {
  const read = sharedPageReader(db);
  const done = [];
  const catchUp = ({ company, sam }) =>
    read({ companyId: company.id, after: 0, upTo: 1, driverId: sam.id }).then(() =>
      done.push(company.id),
    );
  const [large, small] = [await staffedFirm(server), await staffedFirm(server)];
  await Promise.all([...Array(1000).fill(large), small].map(catchUp));
  assert.ok(done.indexOf(small.company.id) < 900);
});

async function socketPair(t) {
  const listener = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  t.after(() => listener.close());
  await once(listener, 'listening');
  const device = new WebSocket(`ws://127.0.0.1:${listener.address().port}`);
  t.after(() => device.terminate());
  const [socket] = await once(listener, 'connection');
  return { device, socket };
}

test('someone disabled while waiting their turn to catch up gets nothing more', async (t) => {
  const { company, operator, dispatcher } = await staffedFirm(server);
  const { cursor } = await dispatcher.get('/changes');
  const ride = await operator.book();

  let wake;
  const hub = createHub({ db, log: { onCommit: (handler) => (wake = handler) } });
  t.after(hub.close);
  async function readPage(range) {
    await operator.patch(`/members/${dispatcher.id}`, { active: false });
    await operator.edit(ride, { officeNotes: 'After they left' });
    await wake(company.id);
    return sharedPageReader(db)(range);
  }
  const { identify } = await createCallers({ db, now });
  const { accessToken } = dispatcher;
  const reader = { locale: localeFor('en'), ...(await identify(accessToken)) };
  const { device, socket } = await socketPair(t);
  const received = [];
  device.on('message', (message) => received.push(String(message)));
  const closed = once(device, 'close');

  await new Subscription({ readPage, hub, identify, now }, socket, accessToken, reader).start(
    cursor,
  );
  assert.deepEqual([(await closed)[0], received], [CLOSE.signedOut, []]);
});
