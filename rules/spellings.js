// The usual ways to write one street, airport or flight. A search asks for all of them, so a ride is
// found however it was typed. Of an airport it asks only the code, which an address that names it has.
import { AIRPORT_NAMES } from './airportNames.js';
import { termsOf } from './search.js';

const STREETS = [
  'street, st',
  'saint, st',
  'avenue, ave, av',
  'avenida, avda, av',
  'boulevard, blvd',
  'road, rd',
  'drive, dr',
  'lane, ln',
  'place, pl',
  'plaza, plz, pza',
  'court, ct',
  'circle, cir',
  'square, sq',
  'terrace, ter, terr',
  'highway, hwy',
  'parkway, pkwy',
  'expressway, expy, expwy',
  'freeway, fwy',
  'turnpike, tpke',
  'route, rte, rt',
  'carretera, ctra',
  'center, centre, ctr',
  'heights, hts',
  'mount, mt',
  'fort, ft',
  'international, intl',
  'north, n',
  'south, s',
  'east, e',
  'west, w',
  'northeast, ne',
  'northwest, nw',
  'southeast, se',
  'southwest, sw',
];

const ORDINALS = [
  'first, 1st',
  'second, 2nd',
  'third, 3rd',
  'fourth, 4th',
  'fifth, 5th',
  'sixth, 6th',
  'seventh, 7th',
  'eighth, 8th',
  'ninth, 9th',
  'tenth, 10th',
  'eleventh, 11th',
  'twelfth, 12th',
];

const TERMINALS = [1, 2, 3, 4, 5, 6, 7, 8, 9].map((number) => `terminal ${number}, t${number}`);

const GROUPS = [...STREETS, ...ORDINALS, ...TERMINALS].map((row) => row.split(', '));
const AIRPORTS = Object.entries(AIRPORT_NAMES).map((entry) => entry.flat());
const AIRPORT_PHRASES = new Set(AIRPORTS.flat());
const PHRASES = new Set([...GROUPS.flat(), ...AIRPORT_PHRASES]);

// So that a ride stays found while a word is typed out: "east 76th stre".
const LETTERS_THAT_IDENTIFY = 4;

const FLIGHT = /^([a-z]{2,3}|[a-z]\d|\d[a-z])0*([1-9]\d{0,3})$/;
const FLIGHT_DIGITS = 4;
const SHORT_NUMBER = /^[1-9]\d{1,2}$/;
// "W 42 St". A single digit would more often be a terminal.
const NUMBERED_STREET = /^(\d{2,3})(?:st|nd|rd|th)$/;
const JOINED_NAME = /^(la|le|de|el|mc|van|san)(\p{L}{4,})$/u;

const start = (text) => ({ text, isWhole: false });
const whole = (text) => ({ text, isWhole: true });

function listedSpellings(phrase) {
  const isMeant = (listed) =>
    listed === phrase ||
    (phrase.length >= LETTERS_THAT_IDENTIFY && listed.startsWith(phrase) && !listed.includes(' '));
  const meantAmong = (groups) => groups.filter((group) => group.some(isMeant));
  return [...meantAmong(GROUPS).flat(), ...meantAmong(AIRPORTS).map(([code]) => code)];
}

const withZeros = (digits) =>
  digits.length > FLIGHT_DIGITS ? [] : [digits, ...withZeros(`0${digits}`)];

function flightSpellings(text) {
  const [, airline, digits] = FLIGHT.exec(text) ?? [];
  return airline ? withZeros(digits).map((number) => airline + number) : [];
}

function spellingsOf(phrase, before = '') {
  const joined = (before + phrase).replaceAll(' ', '');
  const [, street] = NUMBERED_STREET.exec(phrase) ?? [];
  const [, particle, name] = JOINED_NAME.exec(phrase) ?? [];
  const others = new Set([
    ...listedSpellings(phrase),
    ...[phrase, joined].flatMap(flightSpellings),
    ...(SHORT_NUMBER.test(phrase) ? withZeros(phrase) : []),
    ...(street ? [street] : []),
  ]);
  return [
    phrase.split(' ').map(start),
    ...(before ? [[start(joined)]] : []),
    ...(name ? [[start(name), whole(particle)]] : []),
    ...[...others]
      .filter((other) => !other.startsWith(phrase))
      .map((other) => other.split(' ').map(whole)),
  ];
}

/** The words one by one, but those of a listed name together. "Airport" after one adds nothing. */
function phrasesOf(words) {
  if (words.length === 0) return [];
  const length = [3, 2].find((count) => PHRASES.has(words.slice(0, count).join(' '))) ?? 1;
  const phrase = words.slice(0, length).join(' ');
  const skipsNext = AIRPORT_PHRASES.has(phrase) && words[length] === 'airport';
  return [phrase, ...phrasesOf(words.slice(length + Number(skipsNext)))];
}

/**
 * What a search for a ride or a place asks for: a list of spellings for each part of the query. A
 * spelling is a list of `{text, isWhole}`, each the start of a word or all of it.
 */
export const spelledTermsOf = (query, country) =>
  phrasesOf(termsOf(query, country)).map((phrase, index, phrases) =>
    spellingsOf(phrase, phrases[index - 1]),
  );

/** Whether the words have every term, in one spelling or another. */
export function matchesSpelledTerms(words, terms) {
  const has = ({ text, isWhole }) =>
    words.some((word) => (isWhole ? word === text : word.startsWith(text)));
  return terms.every((spellings) => spellings.some((spelling) => spelling.every(has)));
}
