import { readFile } from 'node:fs/promises';
import { parse } from 'csv-parse/sync';
import { airportText, splitOffTerminal } from '../../rules/places.js';
import { termsOf, wordsOf } from '../../rules/search.js';
import { matchesSpelledTerms, spelledTermsOf } from '../../rules/spellings.js';

const MOST_AIRPORTS = 4;

function entryOf({ name, iata_code, gps_code, municipality, keywords, ...airport }) {
  const codes = [iata_code, gps_code].filter(Boolean);
  return {
    name,
    code: codes[0] ?? airport.ident,
    position: { lat: Number(airport.latitude_deg), lng: Number(airport.longitude_deg) },
    codes: codes.map((code) => code.toLowerCase()),
    words: wordsOf([name, municipality, keywords, ...codes, 'airport aeropuerto intl'].join(' ')),
    country: airport.iso_country,
    isLarge: airport.type === 'large_airport',
    hasAirlines: airport.scheduled_service === 'yes',
  };
}

// OurAirports' public-domain data, as cut down by scripts/cutAirports.js.
const DATA = new URL('./airports.csv', import.meta.url);

// Read at the first lookup, so that starting stays quick.
let entries;
const readEntries = async () => parse(await readFile(DATA), { columns: true }).map(entryOf);

/**
 * Airports by code, name or city: the one with that code first, then big ones in `country`. A
 * terminal that the query names stays in the address.
 */
export async function findAirports(query, country) {
  const { airport, terminal } = splitOffTerminal(query);
  const typed = termsOf(airport, country);
  if (typed.length === 0) return [];
  const terms = spelledTermsOf(airport, country);
  const weightOf = (entry) =>
    8 * entry.codes.some((code) => typed.includes(code)) +
    4 * (entry.country === country) +
    2 * entry.isLarge +
    entry.hasAirlines;

  return (await (entries ??= readEntries()))
    .filter(({ words }) => matchesSpelledTerms(words, terms))
    .sort((a, b) => weightOf(b) - weightOf(a))
    .slice(0, MOST_AIRPORTS)
    .map(({ name, code, position }) => ({ text: airportText(name, terminal, code), ...position }));
}
