import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import input from '../../locales/en/input.js';
import { checkReservation } from '../input/reservation.js';
import { FORM_FIELDS } from '../ride/fields.js';
import { FORM, minute, NOON } from './rides.js';

const read = (fields, saved) => checkReservation({ ...FORM, ...fields }, { now: NOON, saved });
const faultsOf = (...args) => Object.keys(read(...args).refusal?.fields ?? {});

test('each limit lets its last value in, and names the field of the next', () => {
  for (const [name, last, next] of [
    ['passengerCount', 1, 0],
    ['passengerCount', 60, 61],
    ['passengerCount', '2', '2.5'],
    ['pickupAt', minute(-24 * 60), minute(-24 * 60 - 1)],
    ['signText', '👩‍👩‍👧'.repeat(60), 'x'.repeat(61)],
    ['passengerNotes', 'x'.repeat(4000), 'x'.repeat(4001)],
    ['stops', Array(25).fill('The Plaza'), Array(26).fill('The Plaza')],
    ['pickup', { text: 'Pole', lat: 90, lng: -180 }, { text: 'Pole', lat: 91, lng: 0 }],
  ]) {
    assert.deepEqual([faultsOf({ [name]: last }), faultsOf({ [name]: next })], [[], [name]]);
  }
});

test('every fault is named at once, and a stop’s by its place', () => {
  const faults = faultsOf({
    customerName: ' ',
    pickupAt: minute(-2000),
    dropoff: '',
    stops: ['The Plaza', ''],
  });
  assert.deepEqual(faults.sort(), ['customerName', 'dropoff', 'pickupAt', 'stops', 'stops.1']);
});

test('only an hourly ride needs no drop-off', () => {
  assert.equal(read({ serviceType: 'hourly', dropoff: ' ' }).value.dropoff, null);
  assert.deepEqual(faultsOf({ serviceType: 'tour', dropoff: null }), ['dropoff']);
});

test('an old ride may keep its pickup time, in any spelling, but not get another old one', () => {
  const saved = { pickupAt: '2030-06-01T14:00:00.000Z' };
  assert.deepEqual(faultsOf({ pickupAt: '2030-06-01T10:00-04:00' }, saved), []);
  assert.deepEqual(faultsOf({ pickupAt: '2030-06-01T10:05-04:00' }, saved), ['pickupAt']);
});

test('input as people type and paste it reads like clean input', () => {
  for (const [name, typed, clean] of [
    ['passengerCount', ' ２ ', 2],
    ['serviceType', 'Point-to-Point', 'point_to_point'],
    ['passengerName', '\u200B', 'Northgate Capital'],
    ['customerEmail', '\u202AJose@Example.com\u202C ', 'jose@example.com'],
    [
      'pickup',
      { text: 'JFK', lat: '40.64', lng: '-73.78' },
      { text: 'JFK', lat: 40.64, lng: -73.78 },
    ],
  ]) {
    assert.deepEqual(read({ [name]: typed }).value?.[name], clean, name);
  }
});

test('any value in any field is refused in words, or read as something that reads the same again', () => {
  const anyValue = fc.oneof(
    fc.jsonValue(),
    fc.string({ unit: 'binary' }),
    fc.string({ unit: 'binary-ascii' }),
  );
  const property = fc.property(fc.constantFrom(...FORM_FIELDS), anyValue, (name, given) => {
    const { value, refusal } = read({ [name]: given });
    if (refusal) assert.ok(input[refusal.fields[name].key.replace('input.', '')]);
    else assert.deepEqual(read(value), { value });
  });
  fc.assert(property, { seed: 1, numRuns: 2000 });
});
