import { isDriverOf } from '../access.js';
import { refuse } from '../refusal.js';
import { isFinished, nextStep } from '../status.js';
import { withStepKnown } from './seen.js';
import { revised } from './steps.js';
import { isInFuture } from './times.js';

/** A device's own time stands, unless its clock is plainly ahead. */
export const trustedTime = (at, now) => (at && !isInFuture(at, now) ? at : now);

/** Why this member can't act on the ride as its driver at all; null if they can. */
export function obstacleFor(member, ride) {
  if (!isDriverOf(member, ride)) return 'not_yours';
  return isFinished(ride) ? ride.status : null;
}

/** Refuses what a driver sent, and notes it in the ride's history. */
export function refuseDriver(ride, reason, { id, at, location, ...attempt }) {
  return {
    ...refuse(reason === 'not_yours' ? 'forbidden' : 'not_allowed', `errors.driver.${reason}`),
    ride,
    entry: { kind: 'refused', id, at, location, reason, attempt },
  };
}

/** A driver's tap. The server applies it for good, and the app to show one that is still queued. */
export function applyTap(ride, { id, status, at, location }, context) {
  const tap = { id, status, at, location };
  const obstacle = obstacleFor(context.by, ride);
  if (obstacle) return refuseDriver(ride, obstacle, tap);

  const timed = {
    ...ride,
    // A spread that gains a key would make V8 a new hidden class for every tap.
    statusTimes: Object.assign({}, ride.statusTimes, { [status]: at }),
    lastDriverLocation: location ?? ride.lastDriverLocation,
  };
  if (status === nextStep(ride)) {
    return {
      ride: revised(withStepKnown({ ...timed, status }), context),
      entry: { kind: 'tapped', ...tap },
    };
  }

  const { [status]: setByOfficeAt, ...officeSteps } = ride.officeSteps;
  if (setByOfficeAt && at < setByOfficeAt) {
    const known = status === ride.status ? withStepKnown(timed) : timed;
    return { ride: { ...known, officeSteps }, entry: { kind: 'tapped_earlier', ...tap } };
  }
  if (setByOfficeAt && status === ride.status) {
    return {
      ride: withStepKnown(ride),
      entry: { kind: 'tapped_after', id, at, location, attempt: { status } },
    };
  }
  return refuseDriver(ride, 'wrong_step', tap);
}
