import {
  findPhoneNumbersInText,
  isSupportedCountry,
  parsePhoneNumberFromString,
} from 'libphonenumber-js/min';
import { countriesIn } from './time.js';

export const digitsOf = (text) => text.replace(/\D/g, '');

/** A typed number read in the company's country; undefined if it can't be a whole number. */
export function readPhone(text, country) {
  const phone = parsePhoneNumberFromString(text, country);
  // With a second number or "after 5pm" beside it, a number has to be picked out of the text.
  return phone?.isPossible() ? phone : findPhoneNumbersInText(text, country)[0]?.number;
}

/** The same for every spelling of one number, and empty for a blank one. */
export const phoneKey = (text, country) => readPhone(text, country)?.number ?? digitsOf(text);

/** A `tel:` link. An extension follows a pause, the one form that both dialers keep. */
export function dialLink(text, country) {
  const extension = readPhone(text, country)?.ext;
  return `tel:${phoneKey(text, country)}${extension ? `,${extension}` : ''}`;
}

/** A new company's country, from its zone and its owner's region; undefined if they don't tell. */
export function likelyCountry(timezone, region) {
  const countries = countriesIn(timezone).filter((code) => isSupportedCountry(code));
  return countries.length === 1 ? countries[0] : countries.find((code) => code === region);
}
