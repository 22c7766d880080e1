import moment from 'moment-timezone/moment-timezone-utils.js';

const packed = new Map();

function rulesOf(name) {
  if (!packed.has(name))
    packed.set(name, moment.tz.pack(moment.tz.filterYears(moment.tz.zone(name), 1970, 2399)));
  return packed.get(name);
}

/** A phone keeps its build for years, in which a zone's law may change, so it is sent the server's. */
export const withTimezoneRules = (company) => ({
  ...company,
  timezoneRules: rulesOf(company.timezone),
});
