// These wait for real time limits, so they run side by side.
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { describe, test } from 'node:test';
import { scratchDatabase } from '../../testing/database.js';
import { startDatabaseLink } from '../../testing/databaseLink.js';
import { rideForm } from '../../testing/firm.js';
import { eventually } from '../../testing/outbox.js';
import { startServer } from '../../testing/server.js';
import { createMail } from '../mail.js';
import { serverForFile } from './fixture.js';

const { operator } = await (await serverForFile()).addFirm();
const postgresOnly = { skip: !process.env.TEST_DATABASE_URL };

describe('a server under strain', { concurrency: true }, () => {
  test('an Upgrade header outside /live gets the ordinary answer', async () => {
    for (const upgrade of ['h2c', 'websocket']) {
      const headers = { connection: 'Upgrade, HTTP2-Settings', upgrade, 'http2-settings': '' };
      const statusOf = async (method, path, body) =>
        (await operator.call(method, path, body, headers)).status;
      assert.equal(await statusOf('POST', '/reservations', rideForm()), 201);
      assert.equal(await statusOf('GET', '/changes'), 200);
      assert.equal(await statusOf('POST', '/live', {}), 404);
    }
  });

  test('a mail server that greets and then says nothing is given up on', async (t) => {
    const silent = createServer((socket) => socket.resume().write('220 ready\r\n'));
    await once(silent.listen(0, '127.0.0.1'), 'listening');
    t.after(() => silent.close());
    const mail = createMail({ SMTP_URL: `smtp://127.0.0.1:${silent.address().port}` });
    await assert.rejects(mail.send({ to: 'jo@example.com', text: 'Hello' }), { code: 'ETIMEDOUT' });
  });

  test('a connection that freezes in mid-transaction times out', postgresOnly, async (t) => {
    const place = await scratchDatabase();
    const link = await startDatabaseLink(place.databaseUrl);
    const server = await startServer({
      place: { ...place, databaseUrl: link.url },
      environment: { LOG_LEVEL: 'silent' },
    });
    t.after(() => server.stop().then(link.stop).then(place.remove));
    const [frozen, other] = [(await server.addFirm()).operator, (await server.addFirm()).operator];
    const health = async () => (await server.visitor.call('GET', '/health')).status;

    link.freezeAt('insert into "log"');
    const saving = frozen.call('POST', '/reservations', rideForm());
    await eventually(async () => (await health()) === 503);
    await other.book();
    assert.equal((await saving).body.code, 'server_error');

    assert.equal((await frozen.book()).number, 1001);
    assert.equal(await health(), 200);
  });
});
