// The office uses a driver's late record, or drops it.
import { refuse, refuseField } from '../refusal.js';
import { DRIVER_STEPS } from '../status.js';
import { lateRecordsOf, withoutLateRecord } from './lateRecords.js';
import { isOfficeTime, legsAfterHandover, presentLegOf, stepTimesOf } from './legs.js';
import { officeChange } from './office.js';
import { stepsWhere } from './steps.js';
import { withTick } from './stops.js';

const ABOARD = ['in_progress', 'completed'];

const hasTappedAboard = (leg) =>
  ABOARD.some((step) => leg.statusTimes[step] && !isOfficeTime(leg, step));

/** A ride or a leg with a record's times in place of its own. */
const withTimes = (held, { statusTimes }) => ({
  ...held,
  statusTimes: { ...held.statusTimes, ...statusTimes },
  officeSteps: stepsWhere(held.officeSteps, (step) => !(step in statusTimes)),
});

/** The ride at the last step that it has a time for, which a completed one is at already. */
const atLastStep = (ride) => ({
  ...ride,
  status: DRIVER_STEPS.findLast((step) => ride.statusTimes[step]) ?? ride.status,
  statusTimes: stepsWhere(ride.statusTimes, (step) => step !== 'cancelled'),
});

function withFormerDriversTimes(ride, record, isAboard, now) {
  const { memberId: driverId, name: driverName } = record;
  const place = ride.legs.findLastIndex((leg) => leg.driverId === driverId);
  const endedAt = ride.statusTimes.assigned ?? ride.statusTimes.scheduled;
  const held = ride.legs[place] ?? { statusTimes: {}, officeSteps: {}, endedAt };
  const leg = withTimes({ ...held, driverId, driverName }, record);

  const laterLegs = [...ride.legs.slice(place + 1), presentLegOf(ride)];
  if (!isAboard || laterLegs.some(hasTappedAboard)) {
    const lastKnown = [leg.endedAt ?? '', ...stepTimesOf(leg)].sort().at(-1);
    const ended = { ...leg, endedAt: leg.statusTimes.completed ?? lastKnown };
    const legs = place < 0 ? [held, ...ride.legs] : ride.legs;
    return { ...ride, legs: legs.map((other) => (other === held ? ended : other)) };
  }

  const ending = (bySteps) => stepsWhere(bySteps, (step) => step === 'completed');
  return atLastStep({
    ...ride,
    driverId,
    driverName,
    statusTimes: { ...ending(ride.statusTimes), ...leg.statusTimes },
    officeSteps: { ...ending(withTimes(ride, leg).officeSteps), ...leg.officeSteps },
    legs: legsAfterHandover(ride, now).filter((other) => other !== held),
    handoverAddress: null,
  });
}

function withRecordsTimes(ride, record, now) {
  if (stepTimesOf(record).length === 0) return ride;
  const isAboard = ABOARD.some((step) => record.statusTimes[step]);
  if (ride.driverId !== record.memberId) return withFormerDriversTimes(ride, record, isAboard, now);
  const timed = withTimes(ride, record);
  return ride.status === 'cancelled' && !isAboard ? timed : atLastStep(timed);
}

/**
 * The ride with a late record's times, costs and stops. A record that reaches In Progress also
 * gives it its status and driver, unless a later driver has tapped that far.
 */
export function withLateRecord(ride, record, now) {
  const timed = withRecordsTimes(withoutLateRecord(ride, record.memberId), record, now);
  const ticked = record.ticks.reduce((soFar, { stop, at }) => withTick(soFar, stop, at), timed);
  return { ...ticked, costs: [...ride.costs, ...record.costs] };
}

/** A late tap leaves the `version` alone, so `seq` keeps one from being dropped unseen. */
export function decideLateRecord(ride, { use, memberId, seq, names = {} }, context) {
  const records = lateRecordsOf(ride).filter((it) => !memberId || it.memberId === memberId);
  if (records.length === 0 || (seq && seq !== ride.seq)) return refuse('stale_version');
  if (records.length > 1) return refuseField('memberId', 'times.faults.whose');

  const [sent] = records;
  const record = { ...sent, name: names[sent.memberId] ?? sent.name };
  const entry = {
    kind: use ? 'late_used' : 'late_dropped',
    late: { memberId: record.memberId, name: record.name },
  };
  if (!use) return { ride: withoutLateRecord(ride, record.memberId), entry };
  const after = withLateRecord(ride, record, context.now);
  // As a status event, it has the time of the tap.
  const at = after.status === ride.status ? context.now : after.statusTimes[after.status];
  return officeChange(ride, after, { ...entry, at }, context);
}
