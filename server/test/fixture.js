import assert from 'node:assert/strict';
import { after } from 'node:test';
import { startServer } from '../../testing/server.js';
import { tablesMadeBy } from '../db/tables.js';

let tables;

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

/** Every row of every table, in an order that is the same on both databases. */
export async function contentsOf(db) {
  const contents = {};
  for (const { name, columns } of await (tables ??= tablesMadeBy())) {
    // Stored on a timer, whatever a test does.
    const steady = columns.filter((column) => column !== 'lastContactAt');
    const rows = await db.selectFrom(name).select(steady).execute();
    contents[name] = rows.map((row) => JSON.stringify(row)).sort();
  }
  return contents;
}
