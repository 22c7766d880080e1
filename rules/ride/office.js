// What the office does to a ride. Each function takes `{by, now}` and returns the ride as it
// becomes with the log entry that says so, or a refusal.
import { dequal } from 'dequal/lite';
import { signTextFor } from '../input/reservation.js';
import { refuseField } from '../refusal.js';
import { isFinished } from '../status.js';
import { BLANK_RIDE, LOGGED_FIELDS } from './fields.js';
import { hasLeftPickup } from './legs.js';
import { withoutSpentAnswers, withReports } from './openReports.js';
import { withUnseenChanges } from './seen.js';
import { movedByOffice, restarted, revised, timedByOffice } from './steps.js';
import { stopTimesFor } from './stops.js';
import { refuseIfOutOfOrder } from './times.js';

function changesBetween(before, after) {
  const changed = LOGGED_FIELDS.filter((name) => !dequal(before[name], after[name]));
  return Object.fromEntries(changed.map((name) => [name, { from: before[name], to: after[name] }]));
}

/** Completes any office change: version, what the driver has yet to see, and the log entry. */
export function officeChange(before, after, entry, context) {
  const changes = changesBetween(before, after);
  const handedOver = after.driverId !== before.driverId;
  const statusEvent = changes.status || (handedOver && !isFinished(after));
  const settled = handedOver
    ? { ...after, reports: [], answers: [], lastDriverLocation: null }
    : after;
  return {
    ride: withUnseenChanges(before, revised(withReports(settled), context), changes, context),
    entry: { changes, ...(statusEvent && { status: after.status }), ...entry },
  };
}

/** `identity` holds what the server gives a new ride: `id`, `companyId`, `number` and the like. */
export function bookRide(form, identity, { by, now }) {
  const ride = restarted(
    Object.assign({ ...BLANK_RIDE }, identity, form, {
      version: 1,
      changedVersion: 1,
      seenAt: form.driverId && form.driverId === by.id ? now : null,
      updatedAt: now,
      updatedBy: by.id,
      createdAt: now,
      createdBy: by.id,
    }),
    now,
  );
  return { ride, entry: { kind: 'booked', status: ride.status, online: ride.bookedOnline } };
}

/** `handoverAddress` counts only where an earlier driver has the passenger, and stays if left out. */
export function editRide(ride, { handoverAddress, keepSign, ...form }, context) {
  const signFollows =
    !keepSign &&
    form.signText === ride.signText &&
    ride.signText === signTextFor(ride.passengerName);
  const edited = {
    ...ride,
    ...form,
    ...(signFollows && { signText: signTextFor(form.passengerName) }),
    stopTimes: stopTimesFor(form.stops, ride),
  };
  const startsOver = form.driverId !== ride.driverId && !isFinished(ride);
  const after = startsOver ? restarted(edited, context.now, ride) : edited;
  return officeChange(
    ride,
    {
      ...after,
      handoverAddress: hasLeftPickup(after) ? (handoverAddress ?? after.handoverAddress) : null,
    },
    { kind: 'edited' },
    context,
  );
}

/** With the status that the ride already has, `at` corrects that step's time. */
export function setStatus(ride, { status, at }, context) {
  const { now } = context;
  if (status === 'assigned' && !ride.driverId) return refuseField('driverId', 'input.pickDriver');
  if (status === ride.status && !at) return { ride };

  const moved =
    status === 'scheduled' && ride.driverId
      ? restarted({ ...ride, driverId: null, driverName: null }, now, ride)
      : movedByOffice(ride, status, { now });
  const timed = at ? timedByOffice(moved, status, { at, now }) : moved;
  const refusal = at && refuseIfOutOfOrder(timed, status, 'at');
  if (refusal) return refusal;
  const after = withoutSpentAnswers(timed);
  return officeChange(ride, after, { kind: 'status_set', status, at: at ?? now }, context);
}
