// What a driver sent that could no longer apply. Taps wait for the office in `lateTaps`, and the
// costs and stops that came with them in `lateExtras`. One driver's share of both is their record.
import { LIMITS } from '../limits.js';
import { DRIVER_STEPS, needsDecision } from '../status.js';

const sentBy = (memberId, items) => items.filter(({ byMemberId }) => byMemberId === memberId);

function recordOf({ lateTaps, lateExtras }, memberId) {
  const taps = sentBy(memberId, lateTaps);
  const extras = sentBy(memberId, lateExtras);
  const items = [...taps, ...extras];
  if (items.length === 0) return undefined;
  return {
    memberId,
    name: items[0].byName,
    statusTimes: Object.fromEntries(taps.map(({ status, at }) => [status, at])),
    costs: extras.flatMap(({ cost }) => cost ?? []),
    ticks: extras.filter(({ stop }) => stop),
    isFlagged: items.some(needsDecision),
  };
}

/** A driver's copy of a ride has none. */
export function lateRecordsOf(ride) {
  const { lateTaps = [], lateExtras = [] } = ride;
  const senders = [...lateTaps, ...lateExtras].map(({ byMemberId }) => byMemberId);
  return [...new Set(senders)].map((memberId) => recordOf(ride, memberId));
}

export const withoutLateRecord = (ride, memberId) => ({
  ...ride,
  lateTaps: ride.lateTaps.filter(({ byMemberId }) => byMemberId !== memberId),
  lateExtras: ride.lateExtras.filter(({ byMemberId }) => byMemberId !== memberId),
});

function withAttempt(ride, { at, attempt: { status, cost, stop } }, by) {
  const sent = { at, byMemberId: by.id, byName: by.displayName };
  if (DRIVER_STEPS.includes(status)) {
    const others = ride.lateTaps.filter((tap) => tap.byMemberId !== by.id || tap.status !== status);
    return { ...ride, lateTaps: [...others, { status, ...sent }] };
  }
  if (!(cost || stop) || ride.lateExtras.length >= LIMITS.costs + LIMITS.stops) return null;
  return {
    ...ride,
    lateExtras: [...ride.lateExtras, { ...(cost ? { cost } : { stop }), ...sent }],
  };
}

/** Takes the result of a driver's rule, and keeps what it refused for the office. */
export function keepIfLate(result, { by }) {
  const { ride, entry, refusal } = result;
  if (!entry?.attempt || entry.reason === 'stop_gone') return result;
  const before = recordOf(ride, by.id);
  // A tap that changed nothing matters only as the next step of a late record.
  const kept = (refusal || before) && withAttempt(ride, entry, by);
  if (!kept) return result;
  return {
    ride: kept,
    entry: { ...entry, raisesFlag: recordOf(kept, by.id).isFlagged && !before?.isFlagged },
    refusal: refusal && { ...refusal, passedOn: true },
  };
}
