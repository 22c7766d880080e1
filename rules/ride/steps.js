import { DRIVER_STEPS, rankOf } from '../status.js';

const upTo = (status, bySteps) =>
  Object.fromEntries(Object.entries(bySteps).filter(([step]) => rankOf(step) <= rankOf(status)));

/** A change that makes older copies of the form stale. */
export const revised = (ride, { by, now }) => ({
  ...ride,
  version: ride.version + 1,
  updatedAt: now,
  updatedBy: by.id,
});

/**
 * The ride at a status that the office chose. `officeSteps` remembers when the office set or
 * skipped each of the driver's steps, so that a tap made before then can still claim it.
 */
export function movedByOffice(ride, status, { at, now }) {
  const statusTimes = upTo(status, ride.statusTimes);
  const officeSteps = upTo(status, ride.officeSteps);
  const passedSteps = DRIVER_STEPS.slice(0, DRIVER_STEPS.indexOf(status) + 1);
  for (const step of passedSteps) if (!statusTimes[step]) officeSteps[step] ??= now;

  const goesBack = rankOf(status) < rankOf(ride.status);
  if (!goesBack || !statusTimes[status]) statusTimes[status] = at;
  return { ...ride, status, statusTimes, officeSteps };
}

/** An unfinished ride as its new driver, or nobody, takes it from the top. */
export function restarted(ride, now) {
  const status = ride.driverId ? 'assigned' : 'scheduled';
  return {
    ...ride,
    status,
    statusTimes: { ...upTo('scheduled', ride.statusTimes), [status]: now },
    officeSteps: {},
    lastDriverLocation: null,
  };
}
