import { useTranslation } from 'react-i18next';
import { line } from '../../../locales/formats';
import { spanOf } from '../../../rules/overlap';
import { isUnderWay } from '../../../rules/status';
import { HOUR } from '../../../rules/time';
import { useFormats } from '../../services/language';

const NEEDS_DATE_MS = 12 * HOUR;

/** Bare text for the ride that keeps a driver busy. A time that is far from `beside` gets its date. */
export default function BusyWith({ ride, beside }) {
  const { t } = useTranslation();
  const { time, dateTime } = useFormats();
  const { start, end } = spanOf(ride);
  const [from, until] = [start, end].map((instant) =>
    Math.abs(instant - Date.parse(beside)) < NEEDS_DATE_MS ? time(instant) : dateTime(instant),
  );
  return line(
    t('board.picker.busy', { from, until, number: ride.number }),
    isUnderWay(ride) && t(`ride.status.${ride.status}`),
  );
}
