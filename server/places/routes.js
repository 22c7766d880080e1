import { searchInput } from '../../rules/input/search.js';
import { spelledTermsOf } from '../../rules/spellings.js';
import { needs } from '../http/guard.js';
import { localeOf } from '../http/locale.js';
import { parse } from '../http/refusals.js';
import { findAirports } from './airports.js';
import { findHomeArea, findPastAddresses, keyOf } from './pastAddresses.js';
import { PHOTON_CREDIT, searchPhoton } from './photon.js';

const MOST_PLACES = 8;
const MOST_PAST_ADDRESSES = 5;

export default async function placeRoutes(app, { db, settings }) {
  async function geocode(request, q) {
    if (!settings.GEOCODER_URL) return [];
    const near = await findHomeArea(db, request.caller);
    const search = { q, near, language: localeOf(request).language, limit: MOST_PLACES };
    return searchPhoton(settings.GEOCODER_URL, search).catch((err) => {
      request.log.warn({ err }, 'The geocoder gave no usable answer');
      return [];
    });
  }

  app.get('/places/suggest', needs('manageRides'), async (request) => {
    const { caller } = request;
    const { q } = parse(searchInput, request.query);
    const terms = spelledTermsOf(q, caller.company.country);
    if (terms.length === 0) return { places: [] };

    const [past, airports, geocoded] = await Promise.all([
      findPastAddresses(db, caller, q, terms),
      findAirports(q, caller.company.country),
      geocode(request, q),
    ]);
    const places = [...past.slice(0, MOST_PAST_ADDRESSES), ...airports, ...geocoded];
    const keys = places.map(keyOf);
    const listed = places
      .filter((_, index) => keys.indexOf(keys[index]) === index)
      .slice(0, MOST_PLACES);
    const isCreditDue = listed.some((place) => geocoded.includes(place));
    return { places: listed, credit: isCreditDue ? PHOTON_CREDIT : undefined };
  });
}
