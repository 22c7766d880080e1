import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

export const digitsOf = (text) => text.replace(/\D/g, '');

/** A typed number read in the company's country; undefined if it can't be a whole number. */
export function readPhone(text, country) {
  const phone = parsePhoneNumberFromString(text, country);
  return phone?.isPossible() ? phone : undefined;
}

/** The same for every spelling of one number, and empty for a blank one. */
export const phoneKey = (text, country) => readPhone(text, country)?.number ?? digitsOf(text);

/** A `tel:` link. An extension follows a pause, the one form that both dialers keep. */
export function dialLink(text, country) {
  const extension = readPhone(text, country)?.ext;
  return `tel:${phoneKey(text, country)}${extension ? `,${extension}` : ''}`;
}
