import { rankOf } from '../status.js';
import { officeChange } from './office.js';
import { timedByOffice } from './steps.js';
import { withStopTime } from './stops.js';
import { isInFuture, refuseIfOutOfOrder, refuseTime } from './times.js';

const differences = (given, held) =>
  Object.entries(given)
    .map(([key, to]) => ({ key, from: held[key] ?? null, to }))
    .filter(({ from, to }) => from !== to);

/** `record` is the ride, or one of its legs, with every correction made. */
function refuseStep(record, { key: step, to }, now) {
  const refuse = (fault) => refuseTime('statusTimes', `times.faults.${fault}`, { step });
  if (to && isInFuture(to, now)) return refuse('future');
  if (rankOf(step) > rankOf(record.status ?? 'completed')) return refuse('notReached');
  if (!to && step === record.status) return refuse('needed');
  return refuseIfOutOfOrder(record, step, 'statusTimes');
}

function refuseStop({ stops }, { key: index, to }, now) {
  if (to && isInFuture(to, now)) return refuseTime('stopTimes', 'times.faults.future');
  return index in stops ? null : refuseTime('stopTimes', 'times.faults.noSuchStop');
}

/**
 * The office sets the times of the named steps, on the ride or on its `leg` of that index, and of
 * stops by their index. Null takes one away. The status stays, and a time that is sent back as it
 * was is still the driver's.
 */
export function correctTimes(ride, { statusTimes = {}, stopTimes = {}, leg = null }, context) {
  const { now } = context;
  const held = leg === null ? ride : ride.legs[leg];
  if (!held) return refuseTime('leg', 'input.choice');
  const steps = differences(statusTimes, held.statusTimes);
  const stops = differences(stopTimes, ride.stopTimes);
  if (steps.length + stops.length === 0) return { ride };

  const record = steps.reduce((it, { key, to }) => timedByOffice(it, key, { at: to, now }), held);
  const refusal = [
    ...steps.map((step) => refuseStep(record, step, now)),
    ...stops.map((stop) => refuseStop(ride, stop, now)),
  ].find(Boolean);
  if (refusal) return refusal;

  const legs = ride.legs.map((other) => (other === held ? record : other));
  const timed = held === ride ? record : { ...ride, legs };
  const after = stops.reduce((it, { key, to }) => withStopTime(it, Number(key), to), timed);
  const corrections = [
    ...steps.map(({ key, ...times }) => ({ step: key, ...times })),
    ...stops.map(({ key, ...times }) => ({ stop: { index: Number(key) }, ...times })),
  ];
  return officeChange(ride, after, { kind: 'times_corrected', corrections }, context);
}
