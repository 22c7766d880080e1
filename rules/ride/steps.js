import { DRIVER_STEPS, isUnderWay, rankOf } from '../status.js';
import { legsAfterHandover } from './legs.js';

export const stepsWhere = (bySteps, test) =>
  Object.fromEntries(Object.entries(bySteps).filter(([step]) => test(step)));

export const upTo = (status, bySteps) =>
  stepsWhere(bySteps, (step) => rankOf(step) <= rankOf(status));

/** A change that makes older copies of the form stale. */
export const revised = (ride, { by, now }) => ({
  ...ride,
  version: ride.version + 1,
  updatedAt: now,
  updatedBy: by.id,
});

/**
 * The ride with the office's time for a step, or with none. `officeSteps` remembers when the office
 * set or skipped each of the driver's steps, so that a tap made before then can still claim it.
 */
export const timedByOffice = (ride, step, { at, now }) => ({
  ...ride,
  statusTimes: stepsWhere({ ...ride.statusTimes, [step]: at }, (other) => at || other !== step),
  officeSteps: { ...ride.officeSteps, ...(DRIVER_STEPS.includes(step) && { [step]: now }) },
});

/** The ride at a status that the office chose. A step that it goes back to keeps its time. */
export function movedByOffice(ride, status, { now }) {
  const statusTimes = upTo(status, ride.statusTimes);
  const officeSteps = upTo(status, ride.officeSteps);
  const passedSteps = DRIVER_STEPS.slice(0, DRIVER_STEPS.indexOf(status) + 1);
  for (const step of passedSteps) if (!statusTimes[step]) officeSteps[step] ??= now;

  const moved = { ...ride, status, statusTimes, officeSteps };
  return statusTimes[status] ? moved : timedByOffice(moved, status, { at: now, now });
}

/** A ride as its new driver, or nobody, takes it from the top. */
export function restarted(ride, now, before = ride) {
  const status = ride.driverId ? 'assigned' : 'scheduled';
  return {
    ...ride,
    status,
    statusTimes: { ...upTo('scheduled', ride.statusTimes), [status]: now },
    officeSteps: {},
    legs: isUnderWay(before) ? legsAfterHandover(before, now) : ride.legs,
    handoverAddress: before.status === 'in_progress' ? null : ride.handoverAddress,
    lastDriverLocation: null,
  };
}
