import { parseDuration } from '../../../../rules/duration';
import { checkReservation } from '../../../../rules/input/reservation';
import { refuseFields } from '../../../../rules/refusal';
import { readSeries } from './seriesValues';
import { readValues } from './values';

/** All that the office's form sends: the ride, whose it is, its series and its price. */
export default function readForm(values, saved, readPrice) {
  const { customerId, copiedFrom } = values;
  const durationMin = parseDuration(values.durationMin) ?? 0;
  const parts = [
    readValues({ ...values, durationMin }, saved, checkReservation),
    readSeries(values),
    readPrice(values),
    { value: { customerId, copiedFrom, keepSign: true } },
  ];
  const faults = Object.assign({}, ...parts.map(({ refusal }) => refusal?.fields));
  faults.durationMin &&= { key: 'form.needsDuration' };
  if (Object.keys(faults).length > 0) return refuseFields(faults);
  return { value: Object.assign({}, ...parts.map(({ value }) => value)) };
}
