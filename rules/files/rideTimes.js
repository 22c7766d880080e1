// When a row's ride starts and how long it lasts.
import moment from 'moment-timezone';
import { parseDuration } from '../duration.js';
import { instantsOfSameClock } from '../ride/doubts.js';
import { addDays, dayOf, instantAt, MINUTE, parseInstant } from '../time.js';
import { calendarDayOf, dayOrderOf, readMoment } from './dates.js';

const START = ['pickupDay', 'pickupClock'];
const END = ['endDay', 'endClock'];

const UNITS = { durationMin: 'min', hours: 'h', duration: '' };

const fault = (name, text) => ({ fault: { key: `files.problem.${name}`, params: { text } } });

/**
 * Reads the time columns of all `rows` (each its cells by field), since a column's order of day and
 * month is settled once. Gives that `dayFirst`, whether it `isOpen`, and `timesOf(row, note)`.
 */
export function readTimeColumns(rows, { timezone, dayFirst: chosen, usualDayFirst }) {
  const zoneNames = [...new Set(moment.tz.zone(timezone).abbrs.map((name) => name.toLowerCase()))];
  const moments = new Map();
  const momentOf = (text) =>
    moments.get(text) ?? moments.set(text, readMoment(text, zoneNames)).get(text);
  const textsOf = (row, fields) => fields.flatMap((field) => row[field] ?? []);

  const all = rows.flatMap((row) => textsOf(row, [...START, ...END]).map(momentOf));
  const order = dayOrderOf(all.map((part) => part?.date));
  const isOpen = order === 'open';
  const dayFirst = isOpen || !order ? (chosen ?? usualDayFirst) : order === 'dayFirst';
  const usesHalves = all.some((part) => part?.hasHalf);

  // A workbook or a database stores a bare date with "00:00", which is then no time.
  function holdsBareDates(field) {
    const parts = rows.flatMap((row) => textsOf(row, [field]).map(momentOf));
    return parts.length > 1 && parts.every((part) => (part?.clock ?? '00:00') === '00:00');
  }
  const timed = [START, END].flatMap(([day, clock]) =>
    holdsBareDates(day) ? clock : [day, clock],
  );

  // Either column may hold both. A date's own time gives way to the time column.
  function instantOf(row, fields, usualDay) {
    const texts = textsOf(row, fields);
    const text = texts.join(' ');
    const parts = texts.map(momentOf);
    if (parts.includes(null)) return fault('moment', texts[parts.indexOf(null)]);
    const { date } = parts.find((part) => part.date) ?? {};
    const { clock, offset, needsHalf } = parts.findLast((part) => part.clock) ?? {};
    if (!date && !usualDay) return fault('noDate');
    if (!clock || !fields.some((field) => row[field] && timed.includes(field)))
      return fault('noTime');
    if (needsHalf && usesHalves && !offset) return fault('amOrPm', text);
    const day = date ? calendarDayOf(date, dayFirst) : usualDay;
    if (!day) return fault(date.pair ? `${dayFirst ? 'day' : 'month'}First` : 'moment', text);
    const instant = offset
      ? parseInstant(`${day}T${clock}${offset}`)
      : instantAt(day, clock, timezone);
    return instant
      ? { instant, hasOffset: Boolean(offset) }
      : { fault: { key: 'form.skippedTime' } };
  }

  function minutesUntil(row, start) {
    const day = dayOf(start, timezone);
    const sameDay = instantOf(row, END, day);
    const { instant, fault } =
      sameDay.instant >= start ? sameDay : instantOf(row, END, addDays(day, 1));
    return { minutes: (Date.parse(instant) - Date.parse(start)) / MINUTE || undefined, fault };
  }

  function durationOf(row, start, note) {
    const field = Object.keys(UNITS).find((name) => row[name]);
    if (!field) return start && textsOf(row, END).length > 0 ? minutesUntil(row, start) : {};
    const [text] = row[field];
    const isBare = /^[\d.,]+$/.test(text);
    if (isBare && !UNITS[field]) note('bareDuration');
    const minutes = parseDuration(
      isBare ? text + UNITS[field] : text.replace(/(:\d\d):\d\d$/, '$1'),
    );
    return minutes === null ? fault('duration', text) : { minutes: minutes || undefined };
  }

  function timesOf(row, note) {
    const start = instantOf(row, START);
    const isLocal = start.instant && !start.hasOffset;
    if (isLocal && instantsOfSameClock(start.instant, timezone).length > 1) note('repeatedHour');
    return { start, duration: durationOf(row, start.instant, note) };
  }
  return { dayFirst, isOpen, timesOf };
}
