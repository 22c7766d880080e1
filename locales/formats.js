import moment from 'moment-timezone';
import 'moment/locale/es.js';
import { shorten } from '../rules/text.js';
import { writtenPhone } from '../rules/phoneText.js';
import { dayOf } from '../rules/time.js';

// Loading a moment locale also selects it.
moment.locale('en');

const VALUE_LENGTH = 80;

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
  const calendar = (day, key) => moment.utc(day).locale(language).format(t(key));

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
    serviceType: (type) => t(`ride.service.${type}`),
    status: (status) => t(`ride.status.${status}`),
  };

  /** One side of a changed field, briefly. `other` is the other side. */
  function value(field, shown, other = shown) {
    const text = shown === null ? '' : (valueFormats[field] ?? String)(shown, other);
    const brief = shorten(text, VALUE_LENGTH);
    return brief === text ? text || t('ride.none') : `${brief}…`;
  }

  return {
    time,
    day,
    date,
    dateTime,
    timeBeside,
    duration,
    value,
    clock: (hoursMinutes) => moment.utc(hoursMinutes, 'HH:mm').format(timePattern),
    longDay: (isoDay) => calendar(isoDay, 'ride.format.longDay'),
    fullDate: (instant) => zoned(instant, 'll'),
    phone: (text) => writtenPhone(text, country),
    zone: (instant) => zoned(instant, 'z'),
  };
}
