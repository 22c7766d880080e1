import assert from 'node:assert/strict';
import { after } from 'node:test';
import { startServer } from '../../testing/server.js';

/** A server that lasts for the test file. */
export async function serverForFile(options) {
  const server = await startServer(options);
  after(() => server.stop());
  return server;
}

/** A new company with an operator, a dispatcher and two drivers. */
export async function staffedFirm(server, details) {
  const firm = await server.addFirm(details);
  const [dispatcher, sam, dana] = await Promise.all([
    firm.hire('dispatcher', 'Kim Reyes'),
    firm.hire('driver', 'Sam Whitaker'),
    firm.hire('driver', 'Dana Cole'),
  ]);
  return { ...firm, dispatcher, sam, dana };
}

export function assertRefused({ status, body }, expectedStatus, code, field) {
  assert.deepEqual({ status, code: body.code }, { status: expectedStatus, code });
  if (field) assert.ok(body.fields[field], `${field} is named in ${JSON.stringify(body.fields)}`);
}
