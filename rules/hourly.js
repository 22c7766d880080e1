import { firstTimeOf } from './ride/legs.js';
import { MINUTE } from './time.js';

/**
 * An hourly hire's `{usedMin, leftMin, running}`, where `leftMin` is negative once it runs over.
 * Its time starts as a wait does, or when the passenger gets in if that is sooner. Null for another
 * service, before the start, and where the times don't tell.
 */
export function hourlyTimeOf(ride, now) {
  if (ride.serviceType !== 'hourly' || ride.status === 'cancelled') return null;
  const arrivedAt = firstTimeOf(ride, 'waiting_at_pickup');
  const readyAt = arrivedAt && [arrivedAt, ride.pickupAt].sort()[1];
  const [startedAt] = [readyAt, firstTimeOf(ride, 'in_progress')].sort();
  const { completed } = ride.statusTimes;
  const used = (completed ? Date.parse(completed) : now) - Date.parse(startedAt);
  // A screen's clock moves in steps, so it can be just behind a tap.
  if (!(used > -MINUTE)) return null;
  const usedMin = Math.max(0, Math.floor(used / MINUTE));
  return { usedMin, leftMin: ride.durationMin - usedMin, running: !completed };
}
