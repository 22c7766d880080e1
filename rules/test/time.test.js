import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  addDays,
  adoptTimezoneRules,
  clockOf,
  dayOf,
  endOfDay,
  findTimezone,
  HOUR,
  instantAt,
  isDay,
  loadTimezones,
  MINUTE,
  parseInstant,
  startOfDay,
  toInstant,
} from '../time.js';

const NEW_YORK = 'America/New_York';

// Days when clocks change: at 02:00, at midnight itself, and by half an hour.
const ODD_DAYS = [
  [NEW_YORK, '2024-03-10', 23],
  [NEW_YORK, '2024-11-03', 25],
  ['America/Santiago', '2024-09-08', 23],
  ['America/Santiago', '2024-04-06', 25],
  ['America/Havana', '2024-11-03', 25],
  ['Australia/Lord_Howe', '2024-10-06', 23.5],
];

test('a day is as long as daylight saving makes it', () => {
  for (const [zone, day, hours] of ODD_DAYS) {
    assert.equal(
      Date.parse(endOfDay(day, zone)) - Date.parse(startOfDay(day, zone)),
      hours * HOUR,
      zone,
    );
  }
});

test('a clock time that is skipped has no instant, and one that repeats takes the first', () => {
  assert.equal(instantAt('2024-03-10', '02:30', NEW_YORK), null);
  assert.equal(instantAt('2024-03-10', '03:00', NEW_YORK), '2024-03-10T07:00:00.000Z');
  assert.equal(instantAt('2024-11-03', '01:30', NEW_YORK), '2024-11-03T05:30:00.000Z');
  assert.equal(instantAt('2024-02-30', '10:00', NEW_YORK), null);
});

test('around a change of clocks every instant lies in its own day, and reads as Intl reads it', () => {
  const minutes = fc.integer({ min: -24 * 60, max: 48 * 60 });
  const property = fc.property(
    fc.constantFrom(...ODD_DAYS),
    minutes,
    ([timeZone, oddDay], offset) => {
      const time = new Date(Date.parse(oddDay) + offset * MINUTE);
      const [day, clock] = [dayOf(time, timeZone), clockOf(time, timeZone)];
      assert.equal(`${day} ${clock}:00`, time.toLocaleString('sv', { timeZone }));
      assert.ok(
        startOfDay(day, timeZone) <= toInstant(time) && toInstant(time) < endOfDay(day, timeZone),
      );
      assert.ok([0, HOUR].includes(time - Date.parse(instantAt(day, clock, timeZone))));
    },
  );
  fc.assert(property, { seed: 1, numRuns: 500, unbiased: true });
});

test('an instant is read in any ISO spelling that has an offset', () => {
  for (const text of [
    '2030-06-20T18:30:00.000000Z',
    ' 2030-06-20t18:30z ',
    '2030-06-20 14:30-04:00',
    '2030-06-21T00:00:00+0530',
  ]) {
    assert.equal(parseInstant(text), '2030-06-20T18:30:00.000Z', text);
  }
});

test('a time that is ambiguous or not on the calendar is never guessed at', () => {
  for (const text of [
    '2030-06-20T14:30',
    '2030-06-20',
    '06/07/2030 14:30Z',
    '2030-02-30T10:00Z',
    '2030-06-20T24:00Z',
    '2030-06-20T10:60Z',
    '2030-06-20T10:00+99:99',
    '0030-06-20T10:00Z',
  ]) {
    assert.equal(parseInstant(text), null, text);
  }
});

test('days follow the calendar', () => {
  const days = ['2028-02-29', '2030-02-29', '2100-02-29', '2030-04-31', '2030-13-01', '2030-6-1'];
  assert.deepEqual(days.filter(isDay), ['2028-02-29']);
  assert.deepEqual(
    [addDays('2028-02-28', 2), addDays('2030-01-01', -1)],
    ['2028-03-01', '2029-12-31'],
  );
});

test('a timezone is found in any case, with spaces or underscores', () => {
  assert.deepEqual([' america/new york ', 'Eastern', ''].map(findTimezone), [NEW_YORK, null, null]);
});

test('the server’s rules for a zone outlast data that is loaded later', () => {
  adoptTimezoneRules({ timezoneRules: 'Test/Zone|+02|-20|0|' });
  loadTimezones({ zones: ['Test/Zone|+01|-10|0|'], links: [] });
  assert.equal(clockOf('2030-01-01T00:00:00Z', 'Test/Zone'), '02:00');
});
