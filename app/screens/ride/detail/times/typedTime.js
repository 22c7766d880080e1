// A step's or a stop's time as the office types it: `{day, clock, isHalfTyped}`.
import { refuseField } from '../../../../../rules/refusal';
import { instantsOfSameClock } from '../../../../../rules/ride/doubts';
import {
  afterTapsOfItsMinute,
  isUnlikelyTime,
  refuseIfOutOfOrder,
} from '../../../../../rules/ride/times';
import { instantAt, isDay } from '../../../../../rules/time';
import { clock } from '../../../../services/client';
import UnlikelyTimeQuestion from './UnlikelyTimeQuestion';

function readInstant(typedAt, ride, step) {
  if (Date.parse(typedAt) > clock.now()) return refuseField('clock', 'times.faults.future');
  const at = afterTapsOfItsMinute(ride, step, typedAt);
  const statusTimes = { ...ride.statusTimes, [step]: at };
  return refuseIfOutOfOrder({ statusTimes }, step, 'clock') ?? { value: { at } };
}

/** `{value: {at}}`, or a refusal that names the field. A stop has no `step`. */
export function readTypedTime(typed, timezone, ride, step) {
  if (!isDay(typed.day)) return refuseField('day', 'form.needsDate');
  if (!typed.clock)
    return refuseField(
      'clock',
      typed.isHalfTyped ? 'times.faults.halfTyped' : 'times.faults.noTime',
    );
  const at = instantAt(typed.day, typed.clock, timezone);
  if (!at) return refuseField('clock', 'form.skippedTime');
  const readings = instantsOfSameClock(at, timezone).map((it) => readInstant(it, ride, step));
  return readings.find(({ value }) => value) ?? readings[0];
}

export async function askIfUnlikely(step, at, { stored: ride, ask }) {
  if (at && isUnlikelyTime(ride, step, at)) await ask(UnlikelyTimeQuestion, { ride, step, at });
}
