import moment from 'moment-timezone';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

const DAY_FORMAT = 'YYYY-MM-DD';
const CLOCK_FORMAT = 'HH:mm';
const DAY_PATTERN = /^(19[7-9]\d|2[0-3]\d\d)-\d\d-\d\d$/;
const INSTANT_PATTERN =
  /^(.{10})[T ]((?:[01]\d|2[0-3]):\d\d(?::\d\d(?:\.\d{1,9})?)?)(Z|[+-]\d\d:?\d\d)$/;

export const toInstant = (time) => new Date(time).toISOString();

/** A day that is on the calendar: `Date` alone would read 30 February as a day in March. */
export const isDay = (text) =>
  DAY_PATTERN.test(text) && new Date(text).getUTCDate() === Number(text.slice(8));

/** ISO 8601 with an offset, as UTC with milliseconds; null for anything else. */
export function parseInstant(text) {
  const [, day, clock, offset] = INSTANT_PATTERN.exec(text.trim().toUpperCase()) ?? [];
  if (!day || !isDay(day)) return null;
  const time = Date.parse(`${day}T${clock}${offset.replace(/(\d\d)(\d\d)/, '$1:$2')}`);
  return Number.isNaN(time) ? null : toInstant(time);
}

/** The IANA name for a zone typed in any case, with spaces or underscores; null if unknown. */
export function findTimezone(text) {
  const wanted = text.trim().replace(/\s+/g, '_').toLowerCase();
  return moment.tz.names().find((name) => name.toLowerCase() === wanted) ?? null;
}

let adoptedRules = [];

/** Takes the server's rules for the company's zone in place of those that the app was built with. */
export function adoptTimezoneRules({ timezoneRules = [] }) {
  adoptedRules = timezoneRules;
  moment.tz.add(adoptedRules);
}

/** Loads moment-timezone's packed data. The server's rules still come first. */
export function loadTimezones(data) {
  moment.tz.load(data);
  moment.tz.add(adoptedRules);
}

export const cityOf = (timezone) => timezone.split('/').pop().replaceAll('_', ' ');

export const dayOf = (time, timezone) => moment.tz(new Date(time), timezone).format(DAY_FORMAT);

export const clockOf = (time, timezone) => moment.tz(new Date(time), timezone).format(CLOCK_FORMAT);

export const addDays = (day, count) => toInstant(Date.parse(day) + count * DAY).slice(0, 10);

export const startOfDay = (day, timezone) => moment.tz(day, DAY_FORMAT, timezone).toISOString();

/** The first instant after the day. */
export const endOfDay = (day, timezone) => startOfDay(addDays(day, 1), timezone);

/** The instant of a day and `HH:mm` in a zone; null if daylight saving skips that time. */
export function instantAt(day, clock, timezone) {
  const onClock = Date.parse(`${day}T${clock}Z`);
  if (Number.isNaN(onClock) || toInstant(onClock).slice(0, 16) !== `${day}T${clock}`) return null;
  const zone = moment.tz.zone(timezone);
  const time = onClock + zone.parse(onClock) * MINUTE;
  return zone.utcOffset(time) === zone.parse(onClock) ? toInstant(time) : null;
}
