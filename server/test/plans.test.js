// SQLite keeps no statistics here, so its plan for an empty table is its plan for years of rides.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CompiledQuery, SqliteQueryCompiler } from 'kysely';
import { rideListInput } from '../../rules/input/rideActions.js';
import { namesakesOf } from '../customers/lookup.js';
import { parse } from '../http/refusals.js';
import { entriesOfRide } from '../log/entries.js';
import { listRides } from '../reservations/list.js';
import { serverForFile } from './fixture.js';

const server = await serverForFile();
const { operator } = await server.addFirm();
const skip = Boolean(server.place.databaseUrl) && 'PostgreSQL plans by what its tables hold';

/** The plan of the last query that `read(db)` runs. */
async function planOf(read) {
  let last;
  await read(
    server.db.withPlugin({
      transformQuery({ node, queryId }) {
        last = new SqliteQueryCompiler().compileQuery(node, queryId);
        return node;
      },
      transformResult: ({ result }) => result,
    }),
  );
  const explain = CompiledQuery.raw(
    `explain query plan ${last.sql}`,
    last.parameters.map(() => 1),
  );
  return (await server.db.executeQuery(explain)).rows.map(({ detail }) => detail).join('\n');
}

const INDEX_BY_LIST = {
  'date=2090-06-20': 'reservationsByPickup',
  'date=2090-06-20&after=2090-06-20T12:00:00.000Z_1001': 'reservationsByPickup',
  'open=true&to=2090-06-20': 'reservationsOpen',
  'status=scheduled,in_progress': 'reservationsOpen',
  'status=cancelled&order=desc': 'reservationsCancelled',
  'driverId=D&open=true': 'reservationsOpenByDriver',
  'driverId=D&from=2090-06-20': 'reservationsByDriver',
  'driverId=D&order=desc': 'reservationsByDriver',
  'driverId=D&order=desc&to=2090-06-20&status=completed,cancelled': 'reservationsByDriver',
  'driverId=D&order=desc&q=okafor&after=2090-06-20T12:00:00.000Z_1001': 'reservationsByDriver',
};

for (const [query, index] of Object.entries(INDEX_BY_LIST)) {
  test(`the list ${query} is read in order from ${index}`, { skip }, async () => {
    const filters = parse(rideListInput, Object.fromEntries(new URLSearchParams(query)));
    const plan = await planOf((db) => listRides(db, operator, filters));
    assert.match(plan, new RegExp(`USING INDEX ${index} `));
    assert.doesNotMatch(plan, /SCAN|TEMP B-TREE/);
  });
}

test('a ride’s history reads only its own entries', { skip }, async () => {
  const plan = await planOf((db) => entriesOfRide(db, { companyId: operator.company.id, seq: 1 }));
  assert.deepEqual(
    plan.match(/.* log .*/g),
    Array(2).fill('SEARCH log USING PRIMARY KEY (companyId=? AND seq=?)'),
  );
});

test('a ride’s customer is looked up by name and phone, or email, together', { skip }, async () => {
  for (const [part, key] of [
    [{ phone: '212 555 0148' }, 'phoneEnding=? AND sortName=?'],
    [{ email: 'ana@example.com' }, 'email=? AND sortName=?'],
    [{}, 'sortName=?'],
  ]) {
    const contact = { name: 'Ana', phone: '', email: '', ...part };
    const plan = await planOf((db) => namesakesOf({ db, company: operator.company }, contact));
    assert.deepEqual(plan.match(/(?<=\(companyId=\?).*(?=\))/g), [` AND ${key}`, ' AND id=?']);
  }
});
