import { dequal } from 'dequal/lite';
import { isDriverOf } from '../access.js';
import { refuse } from '../refusal.js';
import { isFinished } from '../status.js';
import { DRIVER } from './fields.js';
import { newsFor } from './readers.js';

/** The ride after an office change, holding each changed field's value as its driver last saw it. */
export function withUnseenChanges(before, after, changes, { by, now }) {
  const byItsDriver = isDriverOf(by, after);
  const { editedWhileFinished, ...rest } = after;
  const changed = { ...rest, changedVersion: after.version };
  if (after.driverId !== before.driverId) {
    return { ...changed, seenAt: byItsDriver ? now : null, unseenChanges: {} };
  }

  const fields = newsFor(DRIVER, changes);
  const hasNews = fields.length > 0 || (after.answer && after.answer !== before.answer);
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
  for (const name of Object.keys(earlier)) {
    if (!(name in unseenChanges)) unseenChanges[name] = earlier[name];
    if (dequal(unseenChanges[name], after[name])) delete unseenChanges[name];
  }
  return { ...changed, seenAt: null, unseenChanges };
}

/** Counts only if the copy that the driver opened held the office's latest change. */
export function markSeen(ride, { version, at }, { by }) {
  if (!isDriverOf(by, ride)) return refuse('forbidden');
  if (ride.seenAt || version < ride.changedVersion || version > ride.version) return { ride };
  return { ride: { ...ride, seenAt: at, unseenChanges: {} }, entry: { kind: 'seen', at } };
}
