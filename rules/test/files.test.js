import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { marksOf, pairWithStored } from '../files/alreadyThere.js';
import { asTextCell, cleanCell } from '../files/cells.js';
import { createColumnMatcher } from '../files/columns.js';
import { readRecords } from '../files/records.js';
import { readTimeColumns } from '../files/rideTimes.js';

const FACTS = {
  timezone: 'America/New_York',
  usualDayFirst: false,
  now: Date.parse('2031-01-01'),
  currency: 'USD',
  decimalMark: '.',
  choices: {
    vehicleType: [{ value: 'SUV', names: ['SUV'] }],
    driverId: [{ value: 'sam', names: ['Sam Whitaker'] }],
  },
};

function startsOf(cells, facts) {
  const rows = cells.map((texts) => ({ pickupDay: [texts].flat() }));
  const { timesOf } = readTimeColumns(rows, { ...FACTS, ...facts });
  return rows
    .map((row) => timesOf(row, () => {}).start)
    .map(({ instant, fault }) => instant?.slice(0, 16) ?? fault.key);
}

/** The one record of a file with these cells by header. */
function recordOf(cells, kind = 'rides') {
  const all =
    kind === 'rides'
      ? { Date: '2031-03-14 18:05', Client: 'Ada', From: 'A', To: 'B', ...cells }
      : cells;
  const headers = Object.keys(all);
  const columns = createColumnMatcher(kind, () => [])(headers).map((field, place) => ({
    field,
    header: headers[place],
  }));
  return readRecords(
    kind,
    { columns, rows: [{ row: 2, cells: Object.values(all) }] },
    FACTS,
  ).records.next().value;
}

test('the usual spellings of a date and time, in one column or two, give the same instant', () => {
  const spellings = [
    ...[
      '2031-03-14 18:05',
      '2031-03-14T18:05:00',
      '2031-03-14T22:05:00.000Z',
      '2031-03-14 23:05 +01:00',
    ],
    ...[
      '3/14/2031 6:05 PM',
      '03-14-31 6:05pm',
      '14.03.2031 18.05',
      '2031/3/14 18h05',
      '6:05 p.m. 3/14/2031',
    ],
    ...[
      'Friday, March 14th, 2031 at 6:05 PM EDT',
      '14-Mar-31 18:05',
      'viernes, 14 de marzo de 2031, 6:05 p. m.',
    ],
    '47921.753472',
    ...[
      ['20310314', '1805'],
      ['47921', '0.753472'],
      ['2031-03-14 00:00', '6:05p'],
      ['Mar 14 2031', '6.05 PM'],
    ],
  ];
  for (const spelling of spellings)
    assert.deepEqual(startsOf([spelling]), ['2031-03-14T22:05'], String(spelling));
  assert.deepEqual(startsOf(['3/14/31 12:00 AM', '3/14/31 noon', '3/14/31 6 pm']), [
    '2031-03-14T04:00',
    '2031-03-14T16:00',
    '2031-03-14T22:00',
  ]);
});

test('a column’s own dates settle the order of day and month, and else the country or the switch', () => {
  const open = '03/04/2031 08:00';
  assert.equal(startsOf([open, '25/04/2031 08:00'])[0], '2031-04-03T12:00');
  assert.equal(
    startsOf([open, '04/25/2031 08:00'], { usualDayFirst: true })[0],
    '2031-03-04T13:00',
  );
  assert.deepEqual(startsOf([open], { usualDayFirst: true }), ['2031-04-03T12:00']);
  assert.deepEqual(startsOf([open], { usualDayFirst: true, dayFirst: false }), [
    '2031-03-04T13:00',
  ]);
  assert.equal(
    startsOf(['04/25/31 08:00', '04/26/31 08:00', '27/04/31 08:00'])[2],
    'files.problem.monthFirst',
  );
});

test('a time that would need a guess is a problem', () => {
  const faults = {
    '2031-03-14': 'files.problem.noTime',
    '18:05': 'files.problem.noDate',
    '3/14 18:05': 'files.problem.moment',
    '2031-02-30 18:05': 'files.problem.moment',
    '2031-03-14 18:05 PST': 'files.problem.moment',
    '2031-03-14 25:05': 'files.problem.moment',
    '2031-03-14 6:05': 'files.problem.amOrPm',
    '2031-03-09 2:30 AM': 'form.skippedTime',
  };
  assert.deepEqual(startsOf(Object.keys(faults)), Object.values(faults));
  assert.deepEqual(startsOf([['2031-03-14', '09:00-11:00']]), ['files.problem.moment']);
});

test('a duration comes from minutes, hours or the drop-off time, also past midnight', () => {
  const cells = [
    { Minutes: '10' },
    { Hours: '2,5' },
    { Duration: '1:15:00' },
    { 'DO Time': '00:35' },
    { 'End date': '2031-03-16 18:05' },
  ];
  assert.deepEqual(
    cells.map((it) => recordOf(it).value.durationMin),
    [10, 150, 75, 390, 2880],
  );
});

test('of two headers for one field the surer has it, and stops go by their number', () => {
  const { value } = recordOf({
    'PU DATE ': '2031-05-01 09:00',
    'Stop 2': 'Second',
    'stop #1': 'First',
    Flight: 'N/A',
  });
  assert.deepEqual(
    [value.pickupAt, value.stops.map(({ text }) => text), value.serviceType],
    ['2031-05-01T13:00:00.000Z', ['First', 'Second'], 'point_to_point'],
  );
});

test('whatever a row leaves to be decided is noted', () => {
  const { value, notes } = recordOf({ Chauffeur: 'Nobody', Vehicle: 'suv.', Service: 'Wedding' });
  assert.deepEqual([value.driverId, value.vehicleType, value.passengerCount], [null, 'SUV', 1]);
  assert.deepEqual(notes, [
    ['onePassenger'],
    ['unknown.driverId', 'Nobody'],
    ['otherService', 'Wedding'],
  ]);
  assert.deepEqual(recordOf({ Status: 'Cancelled' }), { row: 2, notes: [['over', 'Cancelled']] });
});

test('a value that a spreadsheet has spoiled is a problem, and never stored', () => {
  assert.deepEqual(Object.keys(recordOf({ Phone: '2.12556E+09' }).faults), ['customerPhone']);
  assert.deepEqual(Object.keys(recordOf({ Name: '#REF!' }, 'customers').faults), ['name']);
  assert.deepEqual(Object.keys(recordOf({ Total: 'TBD' }).faults), ['price']);
});

test('exported text starts no formula, and reads back as it was', () => {
  const text = fc.string({ unit: fc.constantFrom(..."'=+-@＝01.e("), maxLength: 14 });
  const property = fc.property(text, (written) => {
    assert.doesNotMatch(asTextCell(written), /^[=+\-@＝]/);
    assert.equal(cleanCell(asTextCell(written)), written);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('whichever of a file’s rides went in before, exactly the others are left to import', () => {
  const few = (...values) => fc.constantFrom(...values);
  const ride = fc.record({
    reference: few('', 'PO 1'),
    customerName: few('Ada', 'Bo'),
    pickupAt: few('morning', 'noon'),
    passengerName: few('Cy', 'Di'),
    pickup: few({ text: 'A' }, { text: 'B' }),
    wentIn: fc.boolean(),
  });
  const property = fc.property(fc.array(ride), (rides) => {
    const rows = rides.map((it, index) => ({ ...marksOf(it), id: `row ${index}` }));
    const stored = rides
      .filter(({ wentIn }) => wentIn)
      .map((it, id) => ({ ...marksOf(it), id, imported: true }));
    const pairs = pairWithStored(rows, stored);
    const wholesOf = (marks) => marks.map(({ whole }) => whole).sort();
    assert.deepEqual(
      wholesOf(rows.filter((row) => !pairs.has(row))),
      wholesOf(rides.filter(({ wentIn }) => !wentIn).map(marksOf)),
    );
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
