import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FORM_FIELDS } from '../../rules/ride/fields.js';
import { addDays, dayOf, MINUTE, toInstant } from '../../rules/time.js';
import { importFile, rowsOfCsv } from '../../testing/files.js';
import { inHours } from '../../testing/firm.js';
import { assertRefused, serverForFile, staffedFirm } from './fixture.js';
import { releasedFirm } from './releasedFirm.js';

const server = await serverForFile();

const cellsOf = (rows, ...headers) => rows.map((row) => headers.map((header) => row[header]));

const FULL_RIDE = {
  // The second 01:30 of that night.
  pickupAt: '2041-11-03T01:30:00-05:00',
  pickup: { text: 'Gare "Nord"; côté B', lat: 40.5, lng: -73.25 },
  stops: ['1 Main St, Rye', { text: '東京', lat: -0.0000001, lng: 139 }],
  flightNumber: 'BA 0178',
  passengerPhone: '+44 20 7946 0123',
  customerPhone: '02079460456',
  customerName: '=HYPERLINK("x")',
  customerEmail: 'a@example.com',
  passengerNotes: "- two bags\n'quoted'",
  officeNotes: '@home',
  reference: '0044',
  signText: 'Mr O.',
  bags: 0,
  durationMin: 10,
  price: { total: 125050 },
};

for (const [language, country] of [
  ['en', 'US'],
  ['es', 'ES'],
]) {
  test(`rides and customers exported in ${language}-${country} import into a new company with nothing lost`, async () => {
    const [old, fresh] = [await server.addFirm({ country }), await server.addFirm({ country })].map(
      ({ operator }) => operator,
    );
    for (const serviceType of ['airport', 'point_to_point', 'shuttle', 'tour'])
      await old.book({ ...FULL_RIDE, serviceType });
    await old.book({
      pickupAt: '2041-12-01T10:00:00Z',
      serviceType: 'hourly',
      dropoff: null,
    });
    await old.post('/customers', {
      name: 'Northgate Capital',
      email: 'n@example.com',
      notes: '+1\n2',
      optedOut: true,
    });

    await old.post('/customers', { name: 'Northgate Capital' });

    for (const kind of ['customers', 'rides']) {
      const { body } = await old.call('GET', `/export/${kind}.csv`, undefined, {
        'accept-language': language,
      });
      const cells = rowsOfCsv(body, country === 'ES' ? ';' : ',').flatMap(Object.values);
      assert.deepEqual(
        cells.filter((cell) => /^[=+\-@]/.test(cell)),
        [],
      );
      assert.deepEqual((await importFile(fresh, kind, body)).problems, []);
    }

    async function contentsOf(operator) {
      const { reservations } = await operator.get('/reservations');
      const { customers } = await operator.get('/customers');
      return {
        rides: reservations.map((ride) => FORM_FIELDS.map((name) => ride[name])),
        price: (await operator.get(`/reservations/${reservations[0].id}/price`)).total,
        customers: customers.map(({ id, ...customer }) => JSON.stringify(customer)).sort(),
      };
    }
    assert.deepEqual(await contentsOf(fresh), await contentsOf(old));
  });
}

test('hours and costs go to the driver who had them, and unknown hours are counted apart', async () => {
  const { company, operator, sam, dana } = await staffedFirm(server);
  const pickupAt = inHours(-5);
  const after = (minutes) => ({ at: toInstant(Date.parse(pickupAt) + minutes * MINUTE) });
  const ride = await operator.book({ driverId: sam.id, pickupAt });
  await sam.setStatus(ride, 'on_the_way', after(-30));
  await sam.setStatus(ride, 'waiting_at_pickup', after(0));
  await sam.setStatus(ride, 'in_progress', after(20));
  await sam.post(`/reservations/${ride.id}/costs`, { id: 'a', kind: 'toll', amount: 1150 });
  await sam.setStatus(ride, 'completed', after(60));
  await operator.setStatus(await operator.book({ driverId: dana.id, pickupAt }), 'completed');

  const day = dayOf(pickupAt, company.timezone);
  const table = async (name, from = day) =>
    rowsOfCsv(await operator.get(`/export/${name}.csv?from=${from}&to=${from}`));
  assert.deepEqual(
    cellsOf(await table('hours'), 'Driver', 'Rides', 'Hours', 'Rides with unknown hours', 'Toll'),
    [
      ['Dana Cole', '1', '0.00', '1', ''],
      ['Sam Whitaker', '1', '1.50', '0', '11.50'],
    ],
  );
  assert.deepEqual(cellsOf(await table('rides'), 'Wait (min)', 'Toll'), [
    ['20', '11.50'],
    ['', ''],
  ]);
  assert.deepEqual(await table('rides', addDays(day, 1)), []);
  assertRefused(
    await operator.call('GET', '/export/rides.csv?from=2041-02-01&to=2041-01-01'),
    400,
    'invalid',
    'to',
  );
});

test('an invoice is exported with its payments, in a file whose accents Excel reads', async (t) => {
  const { server, operator } = await releasedFirm(t);
  const headers = { authorization: `Bearer ${operator.accessToken}` };
  const answer = await fetch(`${server.url}/export/invoices.csv?from=2027-03-10&to=2027-03-10`, {
    headers,
  });
  const text = Buffer.from(await answer.arrayBuffer()).toString();
  assert.equal(text[0], '\ufeff');
  assert.deepEqual(
    cellsOf(rowsOfCsv(text), 'Invoice #', 'Total', 'Paid', 'Balance', 'Payments', 'Rides'),
    [['1', '213.94', '100.00', '113.94', '2027-03-10 15:19 · Card · 100.00', '#1001']],
  );
  assert.deepEqual(rowsOfCsv(await operator.get('/export/invoices.csv?to=2027-03-09')), []);
});
