import { MINUTE } from './time.js';

/**
 * Waiting time: from the later of arrival and pickup time until the ride starts or is called off.
 * Null before the driver has arrived.
 */
export function waitOf({ statusTimes, pickupAt }, now) {
  const {
    waiting_at_pickup: arrivedAt,
    in_progress: startedAt,
    completed,
    cancelled,
  } = statusTimes;
  if (!arrivedAt) return null;
  const endedAt = startedAt ?? completed ?? cancelled;
  const from = Math.max(Date.parse(arrivedAt), Date.parse(pickupAt));
  const until = endedAt ? Date.parse(endedAt) : now;
  return { minutes: Math.max(0, Math.floor((until - from) / MINUTE)), running: !endedAt };
}
