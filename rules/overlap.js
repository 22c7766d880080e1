// A slot is anything with a `pickupAt` and a `durationMin`: a ride, or one that is being booked.
import { isFinished, isUnderWay } from './status.js';
import { MINUTE } from './time.js';

// A trip that is under way keeps its driver a little longer, whatever was booked.
const WRAP_UP_MS = 15 * MINUTE;

/** The booked time, in milliseconds. */
export function spanOf({ pickupAt, durationMin }) {
  const start = Date.parse(pickupAt);
  return { start, end: start + durationMin * MINUTE };
}

const intersect = (a, b) => a.start < b.end && b.start < a.end;

const holdsDriver = (ride) => Boolean(ride.driverId) && !isFinished(ride);

/** For each driver who can't also take the slot, by id: a ride that is in the way. */
export function busyDrivers(rides, slot, now) {
  const wanted = spanOf(slot);
  const isImminent = intersect(wanted, { start: now, end: now + WRAP_UP_MS });
  const busy = new Map();
  for (const ride of rides) {
    if (ride.id === slot.id || !holdsDriver(ride)) continue;
    if (intersect(spanOf(ride), wanted) || (isImminent && isUnderWay(ride)))
      busy.set(ride.driverId, ride);
  }
  return busy;
}

/** For each ride whose driver is booked twice at once, by id: a ride that it overlaps. */
export function doubleBookings(rides) {
  const schedules = new Map();
  for (const ride of rides) {
    if (!holdsDriver(ride)) continue;
    if (!schedules.has(ride.driverId)) schedules.set(ride.driverId, []);
    schedules.get(ride.driverId).push({ ride, span: spanOf(ride) });
  }

  const clashes = new Map();
  for (const schedule of schedules.values()) {
    let lastToEnd = null;
    for (const booking of schedule.sort(
      (a, b) => a.span.start - b.span.start || a.ride.number - b.ride.number,
    )) {
      if (lastToEnd && intersect(lastToEnd.span, booking.span))
        clashes.set(booking.ride.id, lastToEnd.ride).set(lastToEnd.ride.id, booking.ride);
      if (!lastToEnd || booking.span.end > lastToEnd.span.end) lastToEnd = booking;
    }
  }
  return clashes;
}
