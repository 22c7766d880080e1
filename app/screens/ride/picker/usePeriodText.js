import { dayOf, HOUR, startOfDay } from '../../../../rules/time';
import { useCompany } from '../../../services/account.service';
import { useFormats } from '../../../services/language';

const NEEDS_DATE_MS = 12 * HOUR;

export const isWholeDays = ({ start, end }, timezone) =>
  [start, end].every((time) => time === Date.parse(startOfDay(dayOf(time, timezone), timezone)));

/** `periodText({start, end}, beside)`: whole days by their dates, and else times, bare if close to `beside`. */
export default function usePeriodText() {
  const { timezone } = useCompany();
  const { date, time, dateTime, timeBeside } = useFormats();

  return (span, beside) => {
    const { start, end } = span;
    if (isWholeDays(span, timezone)) return [...new Set([date(start), date(end - 1)])].join(' – ');
    const isClose = (instant) => Math.abs(instant - Date.parse(beside)) < NEEDS_DATE_MS;
    return `${isClose(start) ? time(start) : dateTime(start)} – ${isClose(end) ? time(end) : timeBeside(end, start)}`;
  };
}
