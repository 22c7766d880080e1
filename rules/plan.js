// Who and what is booked when. rules/availability.js says what follows from it.
import { carFor } from './fleet.js';
import { spanOf } from './span.js';
import { isUnderWay } from './status.js';
import { MINUTE } from './time.js';

// A trip that is under way keeps its driver and car a little longer, whatever was booked.
const WRAP_UP_MS = 15 * MINUTE;

const slot = (ride, { start, end }) => ({
  start,
  end,
  id: ride.id,
  ride,
  isDone: ride.status === 'completed',
});

/** The time that a ride needs. One whose pickup is overdue has all of its length still to come. */
export function slotFor(ride, now) {
  const { start, end } = spanOf(ride);
  const left = ride.status === 'in_progress' ? WRAP_UP_MS : end - start;
  return slot(ride, { start, end: now === undefined ? end : Math.max(end, now + left) });
}

export function addSlot({ slots }, added) {
  let place = slots.length;
  while (place > 0 && slots[place - 1].start > added.start) place -= 1;
  slots.splice(place, 0, added);
}

export const removeSlot = ({ slots }, removed) => slots.splice(slots.indexOf(removed), 1);

/** The rides as they would be with `choices`, each a `{driverId?, carId?}` by ride id. */
export const withChoices = (rides, choices, fleet) =>
  Array.from(rides, (ride) => {
    if (!choices?.has(ride.id)) return ride;
    const chosen = { ...ride, ...choices.get(ride.id) };
    return { ...chosen, usedCarId: carFor(chosen, fleet)?.id };
  });

/** A test of whether a ride has the driver or the car of one of these. */
export function sharesWith(rides) {
  const ids = new Set(
    rides.flatMap(({ driverId, usedCarId }) => [driverId, usedCarId]).filter(Boolean),
  );
  return ({ driverId, usedCarId }) => ids.has(driverId) || ids.has(usedCarId);
}

/**
 * The fleet with `calendarOf(id)`: a driver's or a car's `timeOff`, and the `slots` of their rides in
 * order. Without `now` it goes by booked times alone.
 */
export function planOf(rides, fleet, now) {
  const calendars = new Map();
  function calendarOf(id) {
    if (!calendars.has(id)) calendars.set(id, { slots: [], timeOff: fleet.timeOff.get(id) ?? [] });
    return calendars.get(id);
  }

  for (const ride of rides) {
    if (ride.status === 'cancelled') continue;
    for (const id of [ride.driverId, ride.usedCarId]) {
      if (!id) continue;
      addSlot(calendarOf(id), slot(ride, spanOf(ride)));
      if (now !== undefined && isUnderWay(ride))
        addSlot(calendarOf(id), slot(ride, { start: now, end: now + WRAP_UP_MS }));
    }
  }
  return { ...fleet, now, calendarOf };
}
