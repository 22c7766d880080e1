import { rankOf } from '../status.js';
import { officeChange } from './office.js';
import { timedByOffice } from './steps.js';
import { withStopTime } from './stops.js';
import { isInFuture, refuseIfOutOfOrder, refuseTime } from './times.js';

const differences = (given, held) =>
  Object.entries(given)
    .map(([key, to]) => ({ key, from: held[key] ?? null, to }))
    .filter(({ from, to }) => from !== to);

function refusalOf({ step, stop, to }, corrected, now) {
  const field = step ? 'statusTimes' : 'stopTimes';
  if (to && isInFuture(to, now)) return refuseTime(field, 'times.faults.future');
  if (!step) return stop ? null : refuseTime(field, 'times.faults.noSuchStop');
  if (rankOf(step) > rankOf(corrected.status)) {
    return refuseTime(field, 'times.faults.notReached', { step });
  }
  if (!to && step === corrected.status) return refuseTime(field, 'times.faults.needed', { step });
  return refuseIfOutOfOrder(corrected, step, field);
}

/**
 * The office sets the times of the named steps, and of stops by their index. Null takes one away.
 * The status stays, and a time that is sent back as it was is still the driver's.
 */
export function correctTimes(ride, { statusTimes = {}, stopTimes = {} }, context) {
  const { now } = context;
  const corrections = [];
  let after = ride;
  for (const { key: step, ...times } of differences(statusTimes, ride.statusTimes)) {
    after = timedByOffice(after, step, { at: times.to, now });
    corrections.push({ step, ...times });
  }
  for (const { key: index, ...times } of differences(stopTimes, ride.stopTimes)) {
    after = withStopTime(after, Number(index), times.to);
    corrections.push({ stop: index in ride.stops && { index: Number(index) }, ...times });
  }
  if (corrections.length === 0) return { ride };
  return (
    corrections.map((correction) => refusalOf(correction, after, now)).find(Boolean) ??
    officeChange(ride, after, { kind: 'times_corrected', corrections }, context)
  );
}
