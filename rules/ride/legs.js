// A leg is one driver's share of a ride. `legs` holds those of the drivers who handed it over.
import { DRIVER_STEPS } from '../status.js';
import { MINUTE } from '../time.js';

/** The times that a ride or a leg has for the driver's four steps, in the steps' order. */
export const stepTimesOf = ({ statusTimes }) =>
  DRIVER_STEPS.flatMap((step) => statusTimes[step] ?? []);

export const isInOrder = (times) => times.every((at, index) => !(at < times[index - 1]));

/** Whether the office gave this step of a ride or a leg its time, rather than the driver's tap. */
export const isOfficeTime = ({ statusTimes, officeSteps }, step) =>
  step in statusTimes && step in officeSteps;

const startOf = ({ statusTimes }) =>
  statusTimes.on_the_way ?? statusTimes.waiting_at_pickup ?? statusTimes.in_progress ?? null;

export const presentLegOf = ({ driverId, driverName, statusTimes, officeSteps }, now = null) => ({
  driverId,
  driverName,
  statusTimes,
  officeSteps,
  endedAt: statusTimes.completed ?? statusTimes.cancelled ?? now,
});

/** The ride's `legs` once its driver is taken off it. One who never set off leaves none. */
export const legsAfterHandover = (ride, now) =>
  startOf(ride) ? [...ride.legs, presentLegOf(ride, now)] : ride.legs;

/** Whether an earlier driver took the passenger away from the booked pickup. */
export const hasLeftPickup = ({ legs }) => legs.some(({ statusTimes }) => statusTimes.in_progress);

/**
 * Each driver's time on a ride, from their first step until it ended or was handed over:
 * `{driverId, driverName, from, to, minutes}`, with null for what isn't known.
 */
export const workedTimesOf = (ride) =>
  [...ride.legs, presentLegOf(ride)]
    .filter((leg) => leg.driverId && stepTimesOf(leg).length > 0)
    .map((leg) => {
      const { driverId, driverName, endedAt: to } = leg;
      const from = startOf(leg);
      const isKnown = from && to && isInOrder([...stepTimesOf(leg), to]);
      const minutes = isKnown ? Math.round((Date.parse(to) - Date.parse(from)) / MINUTE) : null;
      return { driverId, driverName, from, to, minutes };
    });

/** When any of the ride's drivers first reached a step. */
export const firstTimeOf = (ride, step) =>
  [...ride.legs, ride].flatMap(({ statusTimes }) => statusTimes[step] ?? []).sort()[0];
