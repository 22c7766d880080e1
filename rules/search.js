import { airportCodesIn } from './airportNames.js';
import { digitsOf, readPhone } from './phone.js';
import { fold } from './text.js';

const WORD = /[\p{L}\p{N}]{1,40}/gu;
const APOSTROPHE = /['’ʼ`]/g;
const PHONE_LIKE = /\+?\b\d(?:[\s()./\u2010-\u2015-]*\d){6,}\b/g;
const JOINS_WORDS = new RegExp(`[.-]|${APOSTROPHE.source}|${PHONE_LIKE.source}`);

const piecesOf = (text) => text.match(WORD) ?? [];
const unique = (words) => [...new Set(words)];

/** The words under which a text is found: "O'Brien" by "obrien" and "brien", "J.F.K." by "jfk". */
export function wordsOf(text) {
  const folded = fold(text);
  if (!JOINS_WORDS.test(folded)) return unique(piecesOf(folded));
  return unique([
    ...piecesOf(folded),
    ...piecesOf(folded.replace(APOSTROPHE, '')),
    ...piecesOf(folded.replace(APOSTROPHE, '').replace(/[.-]/g, '')),
    ...(folded.match(PHONE_LIKE) ?? []).flatMap((run) => piecesOf(digitsOf(run))),
  ]);
}

function readPhoneWords(text, country) {
  const phone = readPhone(text, country);
  const spellings = phone ? [text, phone.formatNational(), phone.formatInternational()] : [text];
  return unique(
    spellings.flatMap((spelling) => {
      const groups = spelling.match(/\d+/g) ?? [];
      return groups.map((_, index) => groups.slice(index).join(''));
    }),
  );
}

// Reading a number is slow, and a booking needs each one for its ride and for its customer.
const recentPhoneWords = new Map();

/** A phone number's digits from the start of each group, in each of its usual spellings. */
export function phoneWordsOf(text, country) {
  const key = `${country} ${text}`;
  if (recentPhoneWords.size > 5000) recentPhoneWords.clear();
  if (!recentPhoneWords.has(key)) recentPhoneWords.set(key, readPhoneWords(text, country));
  return recentPhoneWords.get(key);
}

export function flightWordsOf(text) {
  const joined = piecesOf(fold(text)).join('');
  // An airline's code is two characters, which may include a digit ("B6 123"), or three letters.
  const parts = [joined.slice(2), ...(joined.match(/\d+$/) ?? [])];
  return [...wordsOf(text), joined, ...parts].filter(Boolean);
}

/** "PO4471/B" is found however it is punctuated, and by its number alone. */
export function referenceWordsOf(text) {
  const joined = piecesOf(fold(text)).join('');
  return [...wordsOf(text), ...piecesOf(joined), ...(joined.match(/[1-9]\d{0,39}/g) ?? [])];
}

/** For one address or a list of them, with the code of each big airport that one of them names. */
export const addressWordsOf = (addresses) =>
  [addresses].flat().flatMap(({ text }) => {
    const words = wordsOf(text);
    return [...words, ...airportCodesIn(words)];
  });

/** What a query asks for. Each term must be the start of some word. */
export function termsOf(query, country) {
  const withPlainPhones = fold(query).replace(
    PHONE_LIKE,
    (run) => ` ${readPhone(run, country)?.nationalNumber ?? digitsOf(run)} `,
  );
  return unique(piecesOf(withPlainPhones.replace(APOSTROPHE, '')));
}

export const matchesTerms = (words, terms) =>
  terms.every((term) => words.some((word) => word.startsWith(term)));
