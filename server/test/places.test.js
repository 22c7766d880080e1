import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { after, beforeEach, test } from 'node:test';
import { serverForFile } from './fixture.js';

const PHOTON_PARAMETERS = ['q', 'limit', 'lat', 'lon'];

const feature = (properties, lng = -74.01, lat = 40.71) => ({
  type: 'Feature',
  geometry: { type: 'Point', coordinates: [lng, lat] },
  properties,
});
const found =
  (...features) =>
  (response) =>
    response.end(JSON.stringify({ type: 'FeatureCollection', features }));

let answer;
let lastAsked;
const photon = createServer((request, response) => {
  const { pathname, searchParams } = new URL(request.url, 'http://photon');
  lastAsked = { ...Object.fromEntries(searchParams), language: request.headers['accept-language'] };
  const isKnown = [...searchParams.keys()].every((name) => PHOTON_PARAMETERS.includes(name));
  return pathname === '/api' && isKnown ? answer(response) : response.writeHead(400).end('{}');
}).listen(0, '127.0.0.1');
await once(photon, 'listening');
after(() => photon.close().closeAllConnections());
beforeEach(() => void (answer = found()));

const server = await serverForFile({
  environment: { GEOCODER_URL: `http://127.0.0.1:${photon.address().port}` },
});

const suggest = async (member, q) =>
  (await member.get(`/places/suggest?${new URLSearchParams({ q })}`)).places;
const textsFor = async (member, q) => (await suggest(member, q)).map(({ text }) => text);

test('OpenStreetMap is credited when its addresses are among the suggestions', async () => {
  const { operator } = await server.addFirm();
  const credit = async () => (await operator.get('/places/suggest?q=jfk')).credit;
  assert.equal(await credit(), undefined);
  answer = found(feature({ name: 'JFK Deli' }));
  assert.equal(await credit(), '© OpenStreetMap contributors');
});

test('the company’s own addresses come first, then airports, then the geocoder’s', async () => {
  const { operator } = await server.addFirm();
  await operator.book({ pickup: { text: 'JFK Terminal 4', lat: 40.644, lng: -73.782 } });
  answer = found(
    feature({
      name: 'JFK Deli',
      housenumber: '12',
      street: 'Main St',
      city: 'Queens',
      state: 'NY',
    }),
  );

  const [own, airport, geocoded] = await suggest(operator, ' Jfk');
  assert.deepEqual(own, { text: 'JFK Terminal 4', lat: 40.644, lng: -73.782 });
  assert.match(airport.text, /^John F.* Kennedy International Airport \(JFK\)$/);
  assert.deepEqual([Math.round(airport.lat), Math.round(airport.lng)], [41, -74]);
  assert.deepEqual(geocoded, { text: 'JFK Deli, 12 Main St, Queens, NY', lat: 40.71, lng: -74.01 });
  assert.deepEqual(lastAsked, {
    q: 'Jfk',
    limit: '8',
    lat: '40.644',
    lon: '-73.782',
    language: 'en',
  });
});

test('past addresses ignore case and accents, come once each, most used first, and follow corrections', async () => {
  const { operator } = await server.addFirm();
  const located = { text: 'Hôtel Zéphyr, 5 Rue Haute', lat: 45.5, lng: -73.5 };
  await operator.book({ pickup: located, customerName: 'Zephyr Ltd' });
  await operator.book({ stops: ['hotel zephyr 5 rue haute'] });
  const mistyped = await operator.book({ dropoff: 'Zephyr Wharff' });
  await operator.edit(mistyped, { dropoff: 'Zephyr Wharf' });

  assert.deepEqual(
    (await suggest(operator, 'ZEPHYR')).slice(0, 3).filter(({ text }) => !/Airport/.test(text)),
    [located, { text: 'Zephyr Wharf', lat: null, lng: null }],
  );
  assert.deepEqual(await textsFor(operator, '5 rue zéph'), [located.text]);
});

test('another company’s addresses are never suggested', async () => {
  const [ours, theirs] = [await server.addFirm(), await server.addFirm()];
  await theirs.operator.book({ pickup: '9 Quillfeather Lane' });
  assert.deepEqual(await textsFor(theirs.operator, 'quillf'), ['9 Quillfeather Lane']);
  assert.deepEqual(await textsFor(ours.operator, 'quillf'), []);
});

test('airports are found by either code, by name and by city', async () => {
  const { operator } = await server.addFirm();
  for (const [q, code] of [
    ['lax', 'LAX'],
    ['KTEB', 'TEB'],
    ['ohare', 'ORD'],
    ['newark airport', 'EWR'],
    ['zürich', 'ZRH'],
    ['LaGuardia', 'LGA'],
    ['la guardia airport', 'LGA'],
    ['Heathrow T5', 'LHR'],
    ['tulum', 'TQO'],
    ['navi mumbai', 'NMI'],
    ['pbi', 'DJT'],
  ])
    assert.ok((await textsFor(operator, q))[0].endsWith(`(${code})`), q);
  assert.deepEqual(await textsFor(operator, '%'), []);
});

test('an airport is suggested with the terminal that was typed', async () => {
  const { operator } = await server.addFirm();
  for (const q of ['JFK terminal 4', 'Terminal 4, jfk'])
    assert.match((await textsFor(operator, q))[0], /Kennedy .* Airport, Terminal 4 \(JFK\)$/);
  assert.match((await textsFor(operator, 'lga term b arrivals'))[0], /Term B, Arrivals \(LGA\)$/);
  assert.deepEqual(await textsFor(operator, 'terminal 4'), []);
});

test('a geocoder that fails, talks nonsense or hangs leaves the other suggestions', async () => {
  const { operator } = await server.addFirm();
  await operator.book({ pickup: '9 Quillfeather Lane' });
  const faults = [
    (response) => response.writeHead(500).end('<h1>Down</h1>'),
    found(feature({}), feature({ name: 'Nowhere' }, 0, 999)),
    () => {},
  ];
  for (answer of faults)
    assert.deepEqual(await textsFor(operator, 'quillf'), ['9 Quillfeather Lane']);
});
