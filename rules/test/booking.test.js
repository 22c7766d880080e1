import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { parseDuration, typedDuration } from '../duration.js';
import { LIMITS } from '../limits.js';
import { doubtsAbout, instantsOfSameClock } from '../ride/doubts.js';
import { formAt, planSeries } from '../ride/series.js';
import { toInstant } from '../time.js';

const timezone = 'America/New_York';

test('a duration is read as people type it', () => {
  const minutesByText = [
    ...['90', '1.5', '1,5 h', '1:30', '1h30', '1 hr 30 mins', '1 hora 30 minutos'].map((text) => [
      text,
      90,
    ]),
    ['3', 180],
    ['10 min', 10],
    ['2 días', 2880],
    ['1 day 4', 1680],
    ...['', 'soon', '-1', '1:75', '1 30'].map((text) => [text, null]),
  ];
  assert.deepEqual(
    minutesByText.map(([text]) => [text, parseDuration(text)]),
    minutesByText,
  );
});

test('any duration comes back from its field unchanged', () => {
  const minutes = fc.integer({ min: 1, max: LIMITS.durationMin });
  fc.assert(
    fc.property(minutes, (total) => parseDuration(typedDuration(total)) === total),
    { seed: 13 },
  );
});

test('a pickup time is asked about if it is past, far off, before its outward ride or comes twice', () => {
  const now = Date.parse('2030-06-12T13:00-04:00');
  const doubts = (time, outward) => doubtsAbout(toInstant(time), { now, timezone, outward });
  assert.deepEqual(doubts('2030-06-12T12:50-04:00'), []);
  assert.deepEqual(doubts('2030-06-12T00:15-04:00'), ['past']);
  assert.deepEqual(doubts('2072-06-12T09:00-04:00'), ['farAhead']);
  assert.deepEqual(doubts('2030-11-03T01:30-04:00'), ['repeatedHour']);
  assert.deepEqual(doubts('2030-11-03T02:00-05:00'), []);
  const outward = { pickupAt: toInstant('2030-06-20T18:00-04:00') };
  assert.deepEqual(doubts('2030-06-20T09:00-04:00', outward), ['beforeOutward']);
  assert.deepEqual(instantsOfSameClock('2030-11-03T06:30:00.000Z', timezone), [
    '2030-11-03T05:30:00.000Z',
    '2030-11-03T06:30:00.000Z',
  ]);
});

test('a series starts on its pickup date whatever the weekday, and may have 366 rides', () => {
  const days = (weekdays, until) =>
    planSeries('2030-06-12', { repeat: { weekdays, until }, cars: 1 }).places.map(({ day }) => day);
  assert.deepEqual(days([7], '2030-06-23'), ['2030-06-12', '2030-06-16', '2030-06-23']);
  assert.equal(days([1, 2, 3, 4, 5, 6, 7], '2031-06-12').length, 366);
});

test('a repeated ride whose time the clocks skip comes an hour later', () => {
  const form = { pickupAt: toInstant('2030-03-03T02:30-05:00') };
  const { pickupAt } = formAt({ day: '2030-03-10', car: 1 }, form, timezone);
  assert.equal(pickupAt, toInstant('2030-03-10T03:30-04:00'));
});
