// What a ride's driver has yet to see, and how the office learns that they have.
import { dequal } from 'dequal/lite';
import { isDriverOf } from '../access.js';
import { refuse } from '../refusal.js';
import { isFinished, isUnderWay } from '../status.js';
import { DRIVER } from './fields.js';
import { markLossSeen, markLossTold, withFormerDriver } from './formerDrivers.js';
import { withoutSpentAnswers } from './openReports.js';
import { newsFor } from './readers.js';

const NO_NEWS = { unseenChanges: {}, changedBack: {}, toldBy: null };

/** Each field that the driver may know by another value, with that value. */
export const changesOf = (ride) =>
  Object.fromEntries(
    Object.entries({ ...ride.changedBack, ...ride.unseenChanges }).filter(
      ([name, earlier]) => !dequal(earlier, ride[name]),
    ),
  );

export const hasChanges = (ride) => Boolean(ride.answer) || Object.keys(changesOf(ride)).length > 0;

/** A call from the office ends its flag, but the news stays on the driver's phone. */
export const awaitsDriver = ({ seenAt, toldBy }) => !seenAt || Boolean(toldBy);

export const isNewTrip = (ride) => awaitsDriver(ride) && !hasChanges(ride);

export const isCalledOff = (ride) =>
  ride.status === 'cancelled' && Boolean(ride.driverId) && awaitsDriver(ride);

/** Whether the driver doesn't know how the ride stands. A step shows only that they know of it. */
export function isUnseen(ride) {
  if (!ride.driverId || ride.seenAt || ride.status === 'completed') return false;
  return !isUnderWay(ride) || hasChanges(ride);
}

/** The ride after an office change, holding each changed field's value as its driver last saw it. */
export function withUnseenChanges(before, after, changes, context) {
  const byItsDriver = isDriverOf(context.by, after);
  const { editedWhileFinished, ...rest } = after;
  const changed = { ...rest, ...NO_NEWS, changedVersion: after.version };
  if (after.driverId !== before.driverId) {
    const seenAt = byItsDriver ? context.now : null;
    // A late record gives a ride back under way. Its steps don't show that the driver knows that.
    const unseenChanges = isUnderWay(after) && !seenAt ? { driverName: before.driverName } : {};
    return withFormerDriver(before, { ...changed, seenAt, unseenChanges }, context);
  }

  const fields = newsFor(DRIVER, changes, after);
  const hasNews = fields.length > 0 || (after.answer && !before.answers.includes(after.answer));
  if (!after.driverId || !hasNews || (byItsDriver && before.seenAt)) return after;

  const earlier = {
    ...Object.fromEntries(fields.map((name) => [name, before[name]])),
    ...editedWhileFinished,
  };
  // An edit to a finished ride is no news, unless the ride is reopened.
  if (isFinished(before) && before.status === after.status) {
    return { ...after, editedWhileFinished: earlier };
  }

  const unseenChanges = { ...before.unseenChanges };
  const changedBack = { ...before.changedBack };
  for (const name of Object.keys(earlier)) {
    if (!(name in unseenChanges)) unseenChanges[name] = earlier[name];
    if (!dequal(unseenChanges[name], after[name])) continue;
    delete unseenChanges[name];
    // The driver may have read the value in between, on a card or in an alert.
    if (name in before.unseenChanges) changedBack[name] = earlier[name];
  }
  return { ...changed, seenAt: null, unseenChanges, changedBack };
}

/** The ride after its driver's step, from which they know its status whatever the office had set. */
export function withStepKnown(ride) {
  const withoutStatus = ({ status, ...fields }) => fields;
  return withoutSpentAnswers({
    ...ride,
    unseenChanges: withoutStatus(ride.unseenChanges),
    changedBack: withoutStatus(ride.changedBack),
  });
}

/** Counts only if the copy that the driver was shown held the office's latest change. */
export function markSeen(ride, input, context) {
  if (!isDriverOf(context.by, ride)) return markLossSeen(ride, input, context);
  const { version, at } = input;
  if (!awaitsDriver(ride) || version < ride.changedVersion || version > ride.version)
    return { ride };
  return { ride: { ...ride, ...NO_NEWS, seenAt: at }, entry: { kind: 'seen', at } };
}

/** The office has told the driver, or a former one, by phone. `version` is the copy that it read out. */
export function markTold(ride, { memberId, version }, { by, now }) {
  if (version && version < ride.changedVersion) return refuse('stale_version');
  if (memberId !== ride.driverId) return markLossTold(ride, memberId);
  if (ride.seenAt) return { ride };
  return {
    ride: { ...ride, seenAt: now, toldBy: by.displayName },
    entry: { kind: 'told', told: { memberId, name: ride.driverName } },
  };
}
