import { isOffice } from './access.js';
import { fieldsForDriver } from './ride/seen.js';
import { isFinished } from './status.js';

export const OFFICE = 'office';

function driverNotices({ driverBefore, driverAfter, changes = {}, answer, trip }) {
  if (isFinished(trip) && !changes.status && !answer) return [];
  if (driverBefore !== driverAfter) {
    return [
      { to: driverBefore, kind: 'unassigned' },
      { to: driverAfter, kind: 'assigned' },
    ];
  }
  if (changes.status?.to === 'cancelled') return [{ to: driverAfter, kind: 'cancelled' }];
  return answer || fieldsForDriver(changes).length > 0
    ? [{ to: driverAfter, kind: 'changed' }]
    : [];
}

/** Who is told of a log entry, and of what: a list of `{to, kind}`, to OFFICE or a driver's id. */
export function noticesFor(entry) {
  if (!entry.reservationId) return [];
  if (entry.kind === 'tapped') return [{ to: OFFICE, kind: 'status' }];
  if (entry.kind === 'reported') return [{ to: OFFICE, kind: 'report' }];
  if (entry.online) return [{ to: OFFICE, kind: 'booked' }];
  return driverNotices(entry).filter(({ to }) => to);
}

/**
 * Whether a member gets a notice, given the ride as it is now. Someone who has since lost the
 * ride learns only that, and someone who has it back isn't told that it is gone.
 */
export function isNoticeFor(member, { to, kind }, ride) {
  if (to === OFFICE) return isOffice(member);
  return to === member.id && (kind === 'unassigned') === (ride.driverId !== member.id);
}
