import moment from 'moment-timezone';
import spanishDates from 'moment/locale/es.js';
import { differenceOf } from '../rules/difference.js';
import { shorten } from '../rules/text.js';
import { writtenPhone } from '../rules/phoneText.js';
import { dayOf } from '../rules/time.js';

// The web build's tree shaking drops a CommonJS module that nothing names.
void spanishDates;
// Loading a moment locale also selects it.
moment.locale('en');

const VALUE_LENGTH = 80;
const NEWS_LENGTH = 160;

function brief(text, length = VALUE_LENGTH) {
  const start = shorten(text, length);
  return start === text ? text : `${start}…`;
}

const RIGHT_TO_LEFT = /[\u0590-\u08ff]/;

/** Fences Hebrew or Arabic with left-to-right marks, or it would reorder what stands beside it. */
export const inPlace = (text) => (RIGHT_TO_LEFT.test(text) ? `\u200e${text}\u200e` : text);

const joinedBy =
  (separator) =>
  (...parts) =>
    parts.filter(Boolean).map(inPlace).join(separator);

/** The parts that aren't empty, as one line. */
export const line = joinedBy(' · ');
export const fromTo = joinedBy(' → ');

export const vehicleOf = ({ car, vehicleType }) => line(car?.name, vehicleType, car?.plate);

/** Times and ride values in words, for one reader, in the company's zone. */
export function createFormats({ t, language, hour12, timezone, country }) {
  const zoned = (time, pattern) =>
    moment.tz(new Date(time), timezone).locale(language).format(pattern);
  function calendar(isoDay, key) {
    const day = moment.utc(isoDay).locale(language);
    return day.format(day.year() === new Date().getFullYear() ? t(key) : `${t(key)}, YYYY`);
  }

  const timePattern = hour12 ? 'h:mm A' : 'HH:mm';
  const time = (instant) => zoned(instant, timePattern);
  const day = (isoDay) => calendar(isoDay, 'ride.format.day');
  const date = (instant) => day(dayOf(instant, timezone));
  const dateTime = (instant) => `${date(instant)}, ${time(instant)}`;

  /** The time alone when it is on the same day as `other`, else with its date. */
  const timeBeside = (instant, other) =>
    dayOf(instant, timezone) === dayOf(other, timezone) ? time(instant) : dateTime(instant);

  function duration(totalMinutes) {
    const hours = Math.floor(totalMinutes / 60);
    const minutes = totalMinutes % 60;
    if (hours === 0) return t('ride.format.minutes', { minutes });
    return t(minutes ? 'ride.format.hoursMinutes' : 'ride.format.hours', { hours, minutes });
  }

  const valueFormats = {
    pickupAt: timeBeside,
    pickup: ({ text }) => text,
    dropoff: ({ text }) => text,
    handoverAddress: ({ text }) => text,
    stops: (stops) => stops.map(({ text }) => text).join('; '),
    durationMin: duration,
    car: ({ name, plate }) => (plate ? `${name} (${plate})` : name),
    serviceType: (type) => t(`ride.service.${type}`),
    status: (status) => t(`ride.status.${status}`),
  };

  /** One side of a changed field in words. `other` is the other side. */
  const wholeValue = (field, shown, other = shown) =>
    (shown !== null && (valueFormats[field] ?? String)(shown, other)) || t('ride.none');

  const value = (field, shown, other) => brief(wholeValue(field, shown, other));

  /** Both sides of a changed field, as `differenceOf` gives them. A short value changes as a whole. */
  function difference(field, from, to, isWhole) {
    const sides = [wholeValue(field, from, to), wholeValue(field, to, from)];
    if (sides.some(({ length }) => length > VALUE_LENGTH)) return differenceOf(...sides, isWhole);
    const [before, after] = sides.map((text) => [{ text, isChanged: true }]);
    return { from: before, to: after };
  }

  /** "drop-off now Terminal 8", for a notice or a message. */
  function news(field, from, to) {
    const sides = difference(field, from, to);
    const textOf = (parts) =>
      brief(
        parts
          .map(({ text }) => text)
          .join('')
          .trim(),
        NEWS_LENGTH,
      );
    return t('notices.fieldNow', {
      // Part of a value says little alone, and nothing where words were only taken out.
      context: sides.to.some(({ isChanged }) => !isChanged) ? 'part' : undefined,
      field: t(`ride.field.${field}`),
      value: textOf(sides.to),
      old: textOf(sides.from),
    });
  }

  return {
    time,
    day,
    date,
    dateTime,
    timeBeside,
    duration,
    value,
    difference,
    news,
    clock: (hoursMinutes) => moment.utc(hoursMinutes, 'HH:mm').format(timePattern),
    weekday: (number) => moment.utc().locale(language).isoWeekday(number).format('ddd'),
    longDay: (isoDay) => calendar(isoDay, 'ride.format.longDay'),
    fullDate: (instant) => zoned(instant, 'll'),
    phone: (text) => writtenPhone(text, country),
    zone: (instant) => zoned(instant, 'z'),
  };
}
