import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR } from '../../rules/time.js';
import { caller, rideForm } from '../../testing/firm.js';
import { startServer } from '../../testing/server.js';
import { serverForFile } from './fixture.js';

const server = await serverForFile();
const { operator, hire } = await server.addFirm();

const ENDINGS = {
  forbidden: (office, { id }) => office.patch(`/members/${id}`, { role: 'driver' }),
  no_access: (office, { id }) => office.patch(`/members/${id}`, { active: false }),
  unauthorized: (office, { refreshToken }) => office.post('/auth/logout', { refreshToken }),
};

const refusalOfBooking = async (member) =>
  (await member.call('POST', '/reservations', rideForm())).body.code;

test('a member who has just written is stopped at once, from this server or another', async (t) => {
  const other = await startServer({ place: server.place });
  t.after(() => other.stop());
  for (const { url } of [server, other]) {
    for (const [code, end] of Object.entries(ENDINGS)) {
      const member = await hire('dispatcher', 'Kim Reyes');
      await member.book();
      await end(caller(url, operator.accessToken), member);
      assert.equal(await refusalOfBooking(member), code);
    }
  }
});

test('a token that has just been used still runs out', async () => {
  await operator.book();
  server.advanceClock(HOUR);
  assert.equal(await refusalOfBooking(operator), 'unauthorized');
});
