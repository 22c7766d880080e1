import {
  findPhoneNumbersInText,
  parseDigits,
  parsePhoneNumberFromString,
} from 'libphonenumber-js/min';

export const digitsOf = (text) => text.replace(/\D/g, '');

const EXTENSION = /(?<=\d.*)(?<!\p{L})(?:ext(?:n|ensi[oó]n)?|x|#)[\s.:=#]*(\d{1,6})(?![\d-])/iu;
const DIGIT_RUN = /\p{Nd}[\p{Nd}\s\p{Cf}\p{Pd}()./]*/gu;
// Letters after too few digits to be a number are its rest: "1-800-GO-LIMOS", but not "555-0148 mom".
const SPELLED_OUT = /^\W*1?(\W*\d){3,6}\W*[a-z][a-z\d .-]*/i;
const KEYPAD = '22233344455566677778889999';
const SHORTEST_NUMBER = 7;
const ENDING_LENGTH = 6;

const withoutExtension = (text) => text.split(EXTENSION)[0];
const extensionOf = (text) => text.match(EXTENSION)?.[1];
const withExtension = (number, extension) => (extension ? `${number},${extension}` : number);

/** The keys to press for a number that is spelled out in letters; undefined for any other. */
const keysFor = (text) =>
  withoutExtension(text)
    .match(SPELLED_OUT)?.[0]
    .replace(/[a-z]/gi, (letter) => KEYPAD[parseInt(letter, 36) - 10]);

const isLongEnough = (digits) => digits.length >= SHORTEST_NUMBER;

/** A slash may stand between two numbers, or inside one. */
function numbersIn(run) {
  const parts = run.split('/').map(parseDigits);
  return parts.every(isLongEnough) ? parts : parts.join('');
}

/** The digits of the first number in a text, as typed. */
function typedDigitsOf(text) {
  const number = withoutExtension(text);
  return number.match(DIGIT_RUN)?.flatMap(numbersIn).find(isLongEnough) ?? parseDigits(number);
}

/** A word may run past the end of its number, as in "1-800-MATTRESS". */
function readKeys(keys, country) {
  const phone = parsePhoneNumberFromString(keys, country);
  return !phone || phone.isValid() ? phone : readKeys(keys.slice(0, -1), country);
}

/** A typed number read in the company's country; undefined if it can't be a whole number. */
export function readPhone(text, country) {
  const keys = keysFor(text);
  const phone = (keys && readKeys(keys, country)) ?? parsePhoneNumberFromString(text, country);
  // With a second number or "after 5pm" beside it, a number has to be picked out of the text.
  return phone?.isPossible() ? phone : findPhoneNumbersInText(text, country)[0]?.number;
}

const numberOf = (text, country) => readPhone(text, country)?.number ?? typedDigitsOf(text);

/** False for a blank, and for what is typed in place of a number, such as 000-000-0000. */
export const isRealPhone = (text) => !/^1?(\d?)\1*$/.test(typedDigitsOf(keysFor(text) ?? text));

/** Where a text can be sent, if anywhere. One to an extension would go to its whole switchboard. */
export function numberToText(text, country) {
  const phone = readPhone(text, country);
  return phone && isRealPhone(text) && !phone.ext && !extensionOf(text) ? phone.number : undefined;
}

/** The same for every spelling of one number with its extension, and empty for a blank one. */
export const phoneKey = (text, country) =>
  withExtension(numberOf(text, country), extensionOf(text));

/** A number's last digits and its extension, which are the same in whichever country it is read. */
export const phoneEnding = (text) =>
  withExtension(typedDigitsOf(keysFor(text) ?? text).slice(-ENDING_LENGTH), extensionOf(text));

/** A number's digits as dialled at home and from abroad, or as typed where it can't be read. */
export function dialledFormsOf(text, country) {
  const phone = readPhone(text, country);
  return (phone ? [phone.formatNational(), phone.number] : [text]).map(typedDigitsOf);
}

/** An `sms:` link. iOS wants `&` before the message and Android `?`, and each allows the other. */
export const textLink = (text, country, message) =>
  `sms:${numberOf(text, country)}?&body=${encodeURIComponent(message)}`;

/** A `tel:` link. An extension follows a pause, the one form that both dialers keep. */
export function dialLink(text, country) {
  const extension = readPhone(text, country)?.ext ?? extensionOf(text);
  return `tel:${withExtension(numberOf(text, country), extension)}`;
}
