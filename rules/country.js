// Its table is large, so only the server and the set-up screen import this.
import { getCountryForTimezone } from 'countries-and-timezones';
import { isSupportedCountry } from 'libphonenumber-js/min';

/** The country that a zone is named for; undefined for one like UTC. */
export function countryOfTimezone(timezone) {
  const code = getCountryForTimezone(timezone)?.id;
  return code && isSupportedCountry(code) ? code : undefined;
}
