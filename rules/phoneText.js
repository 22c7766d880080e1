// Phone numbers as they are read on a screen.
import {
  findPhoneNumbersInText,
  getCountryCallingCode,
  parsePhoneNumberFromString,
} from 'libphonenumber-js/min';

/** A number as people in the country write it. Anything but one whole number stays as typed. */
export function writtenPhone(text, country) {
  const phone = parsePhoneNumberFromString(text, { defaultCountry: country, extract: false });
  if (!phone?.isValid()) return text;
  const isLocal = country && phone.countryCallingCode === getCountryCallingCode(country);
  return isLocal ? phone.formatNational() : phone.formatInternational();
}

/** All of a text as `{text, isPhone}` parts, in order. */
export function splitAtPhones(text, country) {
  const parts = [];
  let from = 0;
  for (const { startsAt, endsAt } of findPhoneNumbersInText(text, country)) {
    parts.push(
      { text: text.slice(from, startsAt), isPhone: false },
      { text: text.slice(startsAt, endsAt), isPhone: true },
    );
    from = endsAt;
  }
  return [...parts, { text: text.slice(from), isPhone: false }];
}
