import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, describe, test } from 'node:test';
import { caller, firmDetails, rideForm, setUpFirm, signIn } from '../../testing/firm.js';
import { eventually } from '../../testing/outbox.js';
import { startPostgres } from '../../testing/postgres.js';
import { openLive } from '../../testing/socket.js';
import { installation } from './commands.js';

const skip = !process.env.TEST_DATABASE_URL && 'needs PostgreSQL: npm run test:postgres';

async function twoServers(t, postgresUrl, options) {
  const { serve } = await installation(t, postgresUrl);
  const [east, west] = await Promise.all([serve(options), serve(options)]);
  const firm = await setUpFirm(east.url, east.setupToken);
  return { ...firm, east, west };
}

/** Books from eight desks at once, and resolves with the rides acknowledged up to `disaster()`. */
async function bookUntil(operator, disaster) {
  const acknowledged = [];
  let struck;
  async function desk() {
    for (;;) {
      acknowledged.push((await operator.book()).id);
      if (acknowledged.length === 40) struck = disaster();
    }
  }
  await Promise.allSettled(Array.from({ length: 8 }, desk));
  assert.ok(struck, 'booking worked until then');
  await struck;
  return acknowledged;
}

async function assertArrive(ids, board, reader) {
  const { reservations } = await reader.get('/reservations?limit=1000');
  const stored = new Set(reservations.map(({ id }) => id));
  assert.deepEqual(
    ids.filter((id) => !stored.has(id)),
    [],
  );

  const awaited = new Set(ids);
  while (awaited.size > 0)
    for (const { id } of (await board.next()).reservations) awaited.delete(id);
}

describe('two servers on one PostgreSQL database', { skip, timeout: 180_000 }, () => {
  let cluster;
  after(() => cluster?.remove());

  test('start on an empty database at once, and only one set-up link makes a company', async (t) => {
    const { serve } = await installation(t);
    const servers = await Promise.all([serve(), serve()]);
    const answers = await Promise.all(
      servers.map(({ url, setupToken }) =>
        caller(url).call('POST', '/setup', firmDetails({ token: setupToken })),
      ),
    );
    assert.deepEqual(answers.map(({ status }) => status).sort(), [201, 400]);

    const { accessToken, member } = answers.find(({ status }) => status === 201).body;
    for (const { url } of servers) {
      assert.equal((await caller(url, accessToken).get('/me')).member.id, member.id);
    }
  });

  test('carry a tap to a board on the other, and close a disabled member’s socket there', async (t) => {
    const { operator, hire, west } = await twoServers(t);
    const sam = await signIn(west.url, (await hire('driver', 'Sam Whitaker')).email);
    const ride = await operator.book({ driverId: sam.id });
    const [board, phone] = await Promise.all([openLive(operator), openLive(sam)]);

    await sam.setStatus(ride, 'on_the_way');
    assert.deepEqual((await board.next()).reservations, [await operator.ride(ride)]);

    await operator.patch(`/members/${sam.id}`, { active: false });
    assert.equal((await sam.call('GET', '/reservations')).body.code, 'no_access');
    assert.equal(await phone.closed, 4401);
  });

  test('lose nothing acknowledged when one is killed', async (t) => {
    const { operator, east, west } = await twoServers(t);
    const onWest = await signIn(west.url, operator.email);
    const board = await openLive(onWest);
    const acknowledged = await bookUntil(operator, () => east.stop('SIGKILL'));
    await assertArrive([...acknowledged, (await onWest.book()).id], board, onWest);
  });

  test('lose nothing acknowledged when PostgreSQL crashes, and carry on when it is back', async (t) => {
    cluster = await startPostgres();
    const quiet = { environment: { LOG_LEVEL: 'silent' } };
    const { operator, west } = await twoServers(t, cluster.url, quiet);
    const onWest = await signIn(west.url, operator.email);
    const board = await openLive(onWest);

    const acknowledged = await bookUntil(operator, cluster.crash);
    const form = rideForm({ id: randomUUID() });
    const meanwhile = await operator.call('POST', '/reservations', form);
    await cluster.start();
    assert.equal(meanwhile.body.code, 'server_error');

    for (const member of [operator, onWest]) {
      await eventually(async () => (await member.call('GET', '/health')).status === 200);
    }
    await operator.post('/reservations', form);
    await assertArrive([...acknowledged, form.id], board, onWest);
  });
});
