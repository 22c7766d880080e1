import { dequal } from 'dequal/lite';
import { isOffice } from './access.js';
import { DRIVER, OFFICE } from './ride/fields.js';
import { newsFor } from './ride/readers.js';
import { isFinished, lateFlagOf } from './status.js';
import { MINUTE } from './time.js';

/** A former driver's "Got it" names them as `driverBefore` too, so that it reaches their devices. */
export const isHandover = ({ kind, driverBefore, driverAfter }) =>
  kind !== 'loss_seen' && driverBefore !== driverAfter;

function noticesOfChange(entry) {
  const { kind, driverBefore, driverAfter, changes = {}, answer, trip } = entry;
  const lost = { to: driverBefore, kind: 'unassigned' };
  const gained = { to: driverAfter, kind: 'assigned' };
  const handedOver = isHandover(entry);
  // Its driver may not have heard of the cancellation yet, and now never will.
  if (handedOver && trip.status === 'cancelled') return [lost];
  if (handedOver && kind === 'late_used' && isFinished(trip)) return [lost];
  if (isFinished(trip) && !changes.status && !answer) return [];
  if (handedOver) return [lost, gained];
  if (changes.status?.from === 'cancelled' && trip.status === 'assigned') return [gained];
  if (changes.status?.to === 'cancelled') return [{ to: driverAfter, kind: 'cancelled' }];
  return answer || newsFor(DRIVER, changes).length > 0
    ? [{ to: driverAfter, kind: 'changed' }]
    : [];
}

/** What a log entry means for the ride's driver and former driver, as a list of `{to, kind}`. */
export const driverNewsOf = (entry) =>
  entry.reservationId ? noticesOfChange(entry).filter(({ to }) => to) : [];

/**
 * The entries that close a lot, which is one act on many rides: one for each driver, with the
 * `counts` of each kind of news and the earliest `trip`.
 */
export function summariesOf(entries) {
  const byDriver = {};
  for (const entry of entries) {
    const { reservationId: id, trip, byMemberId } = entry;
    for (const { to, kind } of driverNewsOf(entry)) {
      const summary = (byDriver[to] ??= { kind: 'lot', driverAfter: to, byMemberId, counts: {} });
      summary.counts[kind] = (summary.counts[kind] ?? 0) + 1;
      if (!summary.trip || trip.pickupAt < summary.trip.pickupAt)
        summary.trip = { id, number: trip.number, pickupAt: trip.pickupAt };
    }
  }
  return Object.values(byDriver);
}

/** The id of the trip, where a lot had only one for its driver. */
export const onlyTripOf = ({ counts, trip }) =>
  Object.values(counts).reduce((sum, count) => sum + count) === 1 ? trip.id : null;

/** All the entries of a lot share one notice. */
export const noticeIdOf = ({ lot, seq }, kind, epoch) => lot ?? `${epoch}.${seq}.${kind}`;

/** Who is told of a log entry, and of what: a list of `{to, kind}`, to OFFICE or a driver's id. */
export function noticesFor(entry) {
  if (entry.lot) return entry.kind === 'lot' ? [{ to: entry.driverAfter, kind: 'lot' }] : [];
  if (entry.kind === 'tapped') return [{ to: OFFICE, kind: 'status' }];
  if (entry.kind === 'reported') return [{ to: OFFICE, kind: 'report' }];
  if (entry.raisesFlag) return [{ to: OFFICE, kind: 'lateTaps' }];
  if (entry.online) return [{ to: OFFICE, kind: 'booked' }];
  return driverNewsOf(entry);
}

/**
 * Whether a member gets a notice, given the ride as it is now. Someone who has since lost the
 * ride learns only that, and someone who has it back isn't told that it is gone.
 */
export function isNoticeFor(member, { to, kind }, ride) {
  if (to === OFFICE) return isOffice(member);
  if (to !== member.id) return false;
  return kind === 'lot' || (kind === 'unassigned') === (ride.driverId !== member.id);
}

/** Whether any of these fields still has the value that a log entry gave it. */
export const keepsChange = (ride, { changes }, fields) =>
  fields.some((name) => name in changes && dequal(changes[name].to, ride[name]));

const STILL_HOLDS = {
  assigned: ({ trip }, ride) => !isFinished(ride) && trip.pickupAt === ride.pickupAt,
  cancelled: (_, ride) => ride.status === 'cancelled',
  changed: (entry, ride) =>
    entry.answer
      ? ride.answers.some(({ kind }) => kind === entry.answer)
      : keepsChange(ride, entry, newsFor(DRIVER, entry.changes)),
  lateTaps: (_, ride) => Boolean(lateFlagOf(ride)),
  status: ({ status }, ride) => status === ride.status,
  report: ({ report }, ride) => ride.reports.some(({ id }) => id === report.id),
};

/** Whether what a notice says is still true of the ride. */
export const stillHolds = (kind, entry, ride) => STILL_HOLDS[kind]?.(entry, ride) ?? true;

export const isForDriver = ({ kind }) =>
  ['assigned', 'unassigned', 'changed', 'cancelled', 'lot'].includes(kind);

export const isRoutine = ({ kind }) => kind === 'status' || kind === 'burst';

/** Android lets people silence each of these on its own. */
export const ALERT_CHANNELS = ['trips', 'progress'];

export const alertChannelOf = (notice) => (isRoutine(notice) ? 'progress' : 'trips');

/** On a device, a notification takes the place of an earlier one with its tag. */
export const notificationTagOf = ({ id, kind }) => (kind === 'burst' ? kind : id);

const BURST_MS = MINUTE;
const STATUSES_BEFORE_A_BURST = 5;

function burstAt(now, previous) {
  if (now < previous?.endsAt) return previous;
  const goesOn = previous?.held > STATUSES_BEFORE_A_BURST && now < previous.endsAt + BURST_MS;
  return { endsAt: now + BURST_MS, room: goesOn ? 0 : STATUSES_BEFORE_A_BURST, held: 0 };
}

/**
 * Keeps a big fleet from flooding its office. Gives the notices `passed` to show now, the `burst`
 * to hand to the next call and, if status notices were held back, a `summary` to show in their
 * place at `burst.endsAt`.
 */
export function paceNotices(notices, previous, now) {
  const others = notices.filter(({ kind }) => kind !== 'status');
  const statuses = notices.length - others.length;
  if (statuses === 0) return { passed: notices, burst: previous };

  const { endsAt, room, held } = burstAt(now, previous);
  if (statuses <= room) return { passed: notices, burst: { endsAt, room: room - statuses, held } };
  const count = held + statuses;
  return {
    passed: others,
    burst: { endsAt, room: 0, held: count },
    summary: { id: `burst.${endsAt}`, kind: 'burst', count },
  };
}
