import { check } from '../../../../rules/input/check';
import { seriesInput } from '../../../../rules/input/series';
import { refuseField, refuseFields } from '../../../../rules/refusal';
import { planSeries } from '../../../../rules/ride/series';
import { isDay } from '../../../../rules/time';

export const ONE_RIDE = { repeat: { weekdays: [], until: '' }, cars: '1' };

/** The form's repeat and cars as the server takes them, with the `places` that they make. */
export function readSeries({ pickupAt: { day }, repeat, cars }) {
  const repeats = repeat?.weekdays.length > 0;
  if (repeats && !isDay(repeat.until)) return refuseField('repeat.until', 'series.faults.until');
  const { value, refusal } = check(seriesInput, { repeat: repeats ? repeat : null, cars });
  if (refusal || !isDay(day)) return { value, refusal };

  const { places, refusal: fault } = planSeries(day, value);
  return fault ? refuseFields({ 'repeat.until': fault.fields.repeat }) : { value, places };
}
