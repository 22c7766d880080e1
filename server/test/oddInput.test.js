import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request as httpRequest } from 'node:http';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import fc from 'fast-check';
import { WebSocket } from 'ws';
import { openLive } from '../../testing/socket.js';
import { contentsOf, serverForFile } from './fixture.js';
import { oddBytes, oddHeaders, oddJson, oddText, UNSTORABLE } from './oddValues.js';
import { createCast, memberFor, pathOf, ROUTES, sampleOf } from './routeTable.js';

// For a longer search: FUZZ_SEED=2 FUZZ_RUNS=100 node --test server/test/oddInput.test.js
const seed = Number(process.env.FUZZ_SEED ?? 1);
const RUNS_PER_FIELD = Number(process.env.FUZZ_RUNS ?? 4);

// Refusals are stored there, so that a repeated tap gets the same one.
const UNCHECKED_TABLES = ['outcomes'];

const logged = [];
const server = await serverForFile({
  environment: { TRUST_PROXY: 'loopback' },
  logStream: { write: (line) => logged.push(line) },
});
const cast = await createCast(server);

async function storedData() {
  const contents = await contentsOf(server.db);
  for (const table of UNCHECKED_TABLES) delete contents[table];
  return contents;
}

/** The path to every value inside a value. */
const fieldsOf = (value) =>
  Object.entries(typeof value === 'object' && value ? value : {}).flatMap(([key, inner]) => [
    [key],
    ...fieldsOf(inner).map((path) => [key, ...path]),
  ]);

function jsonWith(body, path, json) {
  const copy = structuredClone(body);
  path.slice(0, -1).reduce((value, key) => value[key], copy)[path.at(-1)] = 'REPLACED';
  return JSON.stringify(copy).replace('"REPLACED"', () => json);
}

/** A valid request with one thing wrong. */
function spoiled(sample, { part, path, value }) {
  const request = { ...sample, bytes: JSON.stringify(sample.body) ?? '' };
  if (part === 'body') return { ...request, bytes: jsonWith(sample.body, path, value) };
  return { ...request, [part]: path ? { ...sample[part], [path[0]]: value } : value };
}

function faultsFor(sample) {
  const values = { params: oddText, query: fc.oneof(oddText, fc.array(oddText)), body: oddJson };
  const fields = Object.keys(values).flatMap((part) =>
    fieldsOf(sample[part]).map((path) => ({ part, path })),
  );
  const faults = [
    ...fields.map((field) => values[field.part].map((value) => ({ ...field, value }))),
    oddHeaders.map((value) => ({ part: 'headers', value })),
    oddBytes.map((value) => ({ part: 'bytes', value })),
  ];
  const examples = fields.flatMap((field) =>
    UNSTORABLE.map((value) => [
      { ...field, value: field.part === 'body' ? JSON.stringify(value) : value },
    ]),
  );
  const numRuns = examples.length + RUNS_PER_FIELD * faults.length;
  return { fault: fc.oneof(...faults), options: { examples, numRuns, unbiased: true } };
}

const encode = (value) => (String(value).isWellFormed() ? encodeURIComponent(value) : '%ED%A0%80');

// Each call comes from its own address, since one that was throttled would test nothing.
let calls = 0;
const nextAddress = () => `2001:db8:${(calls += 1).toString(16)}::1`;

/** Node's own client, which tidies nothing. It names JSON on every call, with a body or without. */
async function send({ accessToken }, request) {
  const call = httpRequest(server.url, {
    method: request.method,
    path: pathOf(request, encode),
    headers: {
      authorization: `Bearer ${accessToken}`,
      'content-type': 'application/json',
      'content-length': Buffer.byteLength(request.bytes),
      'x-forwarded-for': nextAddress(),
      ...request.headers,
    },
  });
  // The server may hang up on the rest of a request that it has already refused.
  call.on('error', () => {});
  const [response] = await once(call.end(request.bytes), 'response');
  return { status: response.statusCode, answer: await text(response) };
}

for (const route of Object.keys(ROUTES)) {
  test(`odd input to ${route} is taken whole or refused in words`, async () => {
    const member = memberFor(route, cast);
    let sample = await sampleOf(route, cast, member);
    let before = await storedData();
    const { fault, options } = faultsFor(sample);

    const property = fc.asyncProperty(fault, async (chosen) => {
      const { status, answer } = await send(member, spoiled(sample, chosen));
      assert.deepEqual(logged.splice(0), []);
      assert.ok(status < 500 && status !== 429, answer);
      const { code, message } = status >= 400 ? JSON.parse(answer) : {};
      if (status >= 400) assert.ok(/^[a-z_]+$/.test(code ?? '') && /^\S+ /.test(message), answer);
      if (sample.method === 'GET') return;

      // A step that is not allowed is still noted in the ride's history.
      if (code && code !== 'not_allowed') return assert.deepEqual(await storedData(), before);
      sample = await sampleOf(route, cast, member);
      before = await storedData();
    });
    await fc.assert(property, { ...options, seed: seed + route.length, endOnFailure: true });
    assert.equal({}.polluted, undefined);
  });
}

test('a DELETE that names JSON and has no body works', async () => {
  const sample = await sampleOf('DELETE /members/:id', cast);
  assert.equal((await send(cast.operator, { ...sample, bytes: '' })).status, 200);
});

test('an odd message on /live is ignored or closes that socket, and is no server error', async () => {
  const { operator } = cast;
  const hello = { type: 'hello', token: operator.accessToken, since: '', language: 'en' };
  const oddHello = fc
    .tuple(fc.constantFrom(...fieldsOf(hello)), oddJson)
    .map(([path, json]) => jsonWith(hello, path, json));

  const property = fc.asyncProperty(
    fc.oneof(oddBytes, oddHello),
    fc.record({ binary: fc.boolean(), isFirst: fc.boolean() }),
    async (message, { binary, isFirst }) => {
      const socket = new WebSocket(`${server.url}/live`);
      await once(socket, 'open');
      socket.on('message', (data) => JSON.parse(data).type === 'pong' && socket.close(1000));
      if (!isFirst) socket.send(JSON.stringify(hello));
      socket.send(message, { binary });
      socket.send('{"type":"ping"}');
      const [closeCode] = await once(socket, 'close');
      assert.notEqual(closeCode, 1011);
      assert.deepEqual(logged.splice(0), []);
    },
  );
  const bystander = await openLive(operator);
  await fc.assert(property, { seed, numRuns: 25 * RUNS_PER_FIELD });
  const ride = await operator.book();
  assert.deepEqual((await bystander.next()).reservations, [ride]);
});
