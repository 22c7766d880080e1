import { check } from '../../../rules/input/check';
import { timeOffInput } from '../../../rules/input/planning';
import { refuseFields } from '../../../rules/refusal';
import { clockOf, dayOf, endOfDay, instantAt, isDay, startOfDay } from '../../../rules/time';
import { isWholeDays } from '../ride/picker/usePeriodText';

/** A driver or a car as one value of the form. */
export const ownerValue = ({ memberId, carId }) =>
  (memberId && `memberId ${memberId}`) || (carId && `carId ${carId}`) || '';

export const blankValues = (day, owner = {}) => ({
  owner: ownerValue(owner),
  isWholeDays: true,
  from: { day, clock: '' },
  to: { day, clock: '' },
  note: '',
});

export function valuesOf(timeOff, timezone) {
  const isWhole = isWholeDays(timeOff, timezone);
  const partsOf = (time) => ({
    day: dayOf(time, timezone),
    clock: isWhole ? '' : clockOf(time, timezone),
  });
  return {
    owner: ownerValue(timeOff),
    isWholeDays: isWhole,
    from: partsOf(timeOff.start),
    to: partsOf(isWhole ? timeOff.end - 1 : timeOff.end),
    note: timeOff.note,
  };
}

/** The form as the server takes it, or a refusal that names the form's own fields. */
export function readValues(values, timezone) {
  const faults = values.owner ? {} : { owner: { key: 'input.required' } };
  function instantOf(name, edgeOf) {
    const { day, clock } = values[name];
    if (!isDay(day)) faults[`${name}.day`] = { key: 'form.needsDate' };
    else if (values.isWholeDays) return edgeOf(day, timezone);
    else if (instantAt(day, clock, timezone)) return instantAt(day, clock, timezone);
    else faults[`${name}.clock`] = { key: clock ? 'form.skippedTime' : 'input.required' };
  }
  const [from, to] = [instantOf('from', startOfDay), instantOf('to', endOfDay)];
  if (to <= from) faults['to.day'] = { key: 'planning.input.endsFirst' };
  if (Object.keys(faults).length > 0) return refuseFields(faults);

  const [ownerField, ownerId] = values.owner.split(' ');
  return check(timeOffInput, { [ownerField]: ownerId, from, to, note: values.note });
}
