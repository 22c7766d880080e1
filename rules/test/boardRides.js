// Rides for the board's rules, placed in minutes from one fixed moment.
import fc from 'fast-check';
import { fleetOf } from '../fleet.js';
import { STATUSES } from '../status.js';
import { MINUTE, toInstant } from '../time.js';

/** Thursday 20 June 2030, 9 PM in New York. */
export const NOW = Date.parse('2030-06-21T01:00:00Z');

export const FACTS = {
  now: NOW,
  timezone: 'America/New_York',
  leadMinutes: 30,
  driverIds: new Set(['sam', 'dana']),
  fleet: fleetOf({ cars: ['a', 'b'].map((id) => ({ id, active: true })) }),
};

export const rideIn = (minutes, { number = 1, ...fields } = {}) => ({
  id: `ride ${number}`,
  number,
  pickupAt: toInstant(NOW + minutes * MINUTE),
  durationMin: 60,
  status: 'assigned',
  driverId: 'sam',
  seenAt: toInstant(NOW),
  unseenChanges: {},
  report: null,
  answer: null,
  ...fields,
  ...(fields.status === 'scheduled' && { driverId: null }),
});

const quarterHours = (min, max) => fc.integer({ min, max }).map((count) => count * 15);

export const anyRides = fc
  .array(
    fc.record({
      minutes: fc.oneof(quarterHours(-16, 16), quarterHours(-300, 900)),
      durationMin: fc.oneof(quarterHours(1, 8), quarterHours(1, 200)),
      status: fc.constantFrom(...STATUSES),
      driverId: fc.constantFrom('sam', 'dana', 'gone'),
      usedCarId: fc.constantFrom(null, 'a', 'b'),
      seenAt: fc.constantFrom(null, toInstant(NOW)),
    }),
    { maxLength: 25 },
  )
  .map((rides) =>
    rides.map(({ minutes, ...fields }, number) => rideIn(minutes, { ...fields, number })),
  );

export const holds = (...parts) => fc.assert(fc.property(...parts), { seed: 5, numRuns: 200 });
