import moment from 'moment-timezone';
import { line } from '../../../locales/formats.js';

const YEAR = new Date().getFullYear();
const SEASONS = [Date.UTC(YEAR, 0), Date.UTC(YEAR, 6)];

// Phoenix is the larger city, but whoever asks for Mountain Time means the one with summer time.
const sizeOf = ({ name, population }) =>
  name === 'America/Denver' ? moment.tz.zone('America/Phoenix').population + 1 : population;

const unique = (items) => [...new Set(items)];

/** Like "Pacific Standard Time". The generic names take seconds to load, and a browser may lack a new zone. */
function spokenName(zone, language) {
  const [winter] = [...SEASONS].sort((a, b) => zone.utcOffset(b) - zone.utcOffset(a));
  try {
    return new Intl.DateTimeFormat(language, { timeZone: zone.name, timeZoneName: 'long' })
      .formatToParts(winter)
      .find(({ type }) => type === 'timeZoneName').value;
  } catch {
    return '';
  }
}

function optionOf(zone, language) {
  const letters = unique(SEASONS.map((time) => zone.abbr(time))).filter((abbr) => /^\w/.test(abbr));
  const names = unique([language, 'en']).map((tag) => spokenName(zone, tag));
  return {
    value: zone.name,
    label: zone.name.replaceAll('_', ' '),
    hint: line(names[0], letters.join(', ')),
    otherNames: [...names, ...letters],
  };
}

/**
 * The zones of real places, those of the device's `region` and the most populous first.
 * Names like "EST", which has no summer time, are left out unless one is `chosen` already.
 */
export const timezoneOptions = ({ language, region, chosen }) =>
  unique([
    ...moment.tz.countries().flatMap((code) => moment.tz.zonesForCountry(code)),
    'UTC',
    chosen,
  ])
    .map((name) => moment.tz.zone(name))
    .filter(Boolean)
    .sort(
      (a, b) =>
        b.countries().includes(region) - a.countries().includes(region) ||
        sizeOf(b) - sizeOf(a) ||
        b.countries().length - a.countries().length,
    )
    .map((zone) => optionOf(zone, language));
