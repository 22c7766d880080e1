// Dates and times in their usual spellings, in English and Spanish.
import { fold } from '../text.js';
import { DAY, isDay, MINUTE, toInstant } from '../time.js';

const MONTHS = 'jan|ene feb mar apr|abr may jun jul aug|ago sep|set oct nov dec|dic'
  .split(' ')
  .map((names) => new RegExp(`^(${names})`));
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun|lun|martes|mie|jue|vie|sab|dom)/;
const FILLER = /^(st|nd|rd|th|of|at|t|de|del|a|las?|h|hs|hrs)$/;

const HALF = '(?<half>[ap])(?:\\.? ?m\\.?|$)';
const OFFSET = '(?<offset>z|(?:utc|gmt)?[+-]\\d\\d(?::?\\d\\d)?|utc)';
const CLOCKS = [
  `(?<hour>\\d\\d?):(?<minute>\\d\\d)(?::\\d\\d(?:\\.\\d+)?)? ?(?:${HALF})? ?${OFFSET}?`,
  `(?<=^| )(?<hour>\\d\\d?)(?:[.h]?(?<minute>\\d\\d))? ?${HALF}(?![a-z])`,
  `(?<=^| )(?<hour>\\d\\d?)[.h](?<minute>\\d\\d)(?= ?(h|hrs)?$)`,
  `^(?<hour>\\d\\d?)(?<minute>\\d\\d)(?= ?(h|hrs)?$)`,
].map((pattern) => new RegExp(pattern));

const EXCEL_DAY_ZERO = Date.parse('1899-12-30');
const EXCEL_SERIAL = /^([4-6]\d{4}(\.\d+)?|0\.(\d|\d{3,}))$/;

const padded = (number) => String(number).padStart(2, '0');

/** The text for a date that a spreadsheet stores as a number. Under 15 days, it is a time or a duration. */
export function textOfSheetDate(time) {
  const minutes = Math.round((time - EXCEL_DAY_ZERO) / MINUTE);
  if (minutes * MINUTE < 15 * DAY)
    return `${padded(Math.floor(minutes / 60))}:${padded(minutes % 60)}`;
  return toInstant(EXCEL_DAY_ZERO + minutes * MINUTE)
    .slice(0, 16)
    .replace('T', ' ');
}

function readClock({ hour, minute = '00', half, offset }) {
  if (minute > 59 || hour > (half ? 12 : 23)) return null;
  const [, sign = '+', hours = '00', minutes = '00'] = /([+-])(\d\d):?(\d\d)?/.exec(offset) ?? [];
  return {
    clock: `${padded(half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour)}:${minute}`,
    offset: offset && `${sign}${hours}:${minutes}`,
    hasHalf: Boolean(half),
    needsHalf: !half && /^([1-9]|1[0-2])$/.test(hour),
  };
}

function readDate(tokens) {
  const numbers = tokens.filter((token) => /\d/.test(token));
  const words = tokens.filter((token) => !numbers.includes(token));
  // "mar" is also Tuesday in Spanish.
  if (words.length === 2 && words[0] === 'mar') words.shift();

  if (words.length === 1 && numbers.length === 2) {
    const [day, year] = numbers[0].length === 4 ? numbers.reverse() : numbers;
    const month = MONTHS.findIndex((names) => names.test(words[0])) + 1;
    return month > 0 ? { year, month, day } : null;
  }
  const parts = /^(\d{4})(\d\d)(\d\d)$/.exec(numbers.join(' '))?.slice(1) ?? numbers;
  if (words.length > 0 || parts.length !== 3) return null;
  const [first, second, third] = parts;
  return first.length === 4
    ? { year: first, month: second, day: third }
    : { year: third, pair: [first, second].map(Number) };
}

/**
 * A cell's `date`, its `clock` and `offset`, or both; null if it can't be read. A date has a `pair`
 * in place of its day and month where their order is the column's. `zoneNames` are passed over.
 */
export function readMoment(cell, zoneNames = []) {
  const text = EXCEL_SERIAL.test(cell)
    ? textOfSheetDate(EXCEL_DAY_ZERO + cell * DAY)
    : fold(cell).replace(/(12(:00)? ?)?(noon|mediodia)/, '12:00 pm');
  const found = CLOCKS.map((pattern) => pattern.exec(text)).find(Boolean);
  const time = found ? readClock(found.groups) : {};
  const rest = found
    ? `${text.slice(0, found.index)} ${text.slice(found.index + found[0].length)}`
    : text;
  const tokens = (rest.match(/\d+|\p{L}+/gu) ?? []).filter(
    (token) => !WEEKDAY.test(token) && !FILLER.test(token) && !zoneNames.includes(token),
  );
  // Without a date, "09:00-11:00" is a range and no offset.
  if (tokens.length === 0) return found && !/\d-/.test(text) ? time : null;
  const date = readDate(tokens);
  return time && date && { ...time, date };
}

/** What a column's dates show of their order: 'dayFirst', 'monthFirst', 'open', or null if it doesn't matter. */
export function dayOrderOf(dates) {
  const pairs = dates.flatMap((date) =>
    date?.pair && date.pair[0] !== date.pair[1] ? [date.pair] : [],
  );
  const [dayFirst, monthFirst] = [0, 1].map(
    (place) => pairs.filter((pair) => pair[place] > 12).length,
  );
  if (dayFirst !== monthFirst) return dayFirst > monthFirst ? 'dayFirst' : 'monthFirst';
  return pairs.length > 0 ? 'open' : null;
}

/** Null for a date that isn't on the calendar. */
export function calendarDayOf({ year, pair, ...named }, dayFirst) {
  const [day, month] = pair ? (dayFirst ? pair : [pair[1], pair[0]]) : [named.day, named.month];
  const text = `${year.length === 2 ? `20${year}` : year}-${padded(month)}-${padded(day)}`;
  return isDay(text) ? text : null;
}
