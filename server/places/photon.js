import * as v from 'valibot';
import { address } from '../../rules/input/fields.js';

const TIMEOUT_MS = 1500;

/** The licence of Photon's data asks for this wherever its results are shown. */
export const PHOTON_CREDIT = '© OpenStreetMap contributors';

function addressOf({ geometry, properties: { name, housenumber, street, city, state, postcode } }) {
  const spaced = (...words) => words.filter(Boolean).join(' ');
  const parts = [name, spaced(housenumber, street), city, spaced(state, postcode)];
  const [lng, lat] = geometry.coordinates;
  return { text: [...new Set(parts)].filter(Boolean).join(', '), lat, lng };
}

/** Addresses from a Photon server, those `near` a position first. Rejects if it is slow or fails. */
export async function searchPhoton(serverUrl, { q, near, language, limit }) {
  const url = new URL(serverUrl);
  url.pathname = url.pathname.replace(/(\/api)?\/*$/, '/api');
  url.search = new URLSearchParams({ q, limit, ...(near && { lat: near.lat, lon: near.lng }) });
  // Its `lang` parameter refuses a language that wasn't imported, but the header falls back.
  const response = await fetch(url, {
    headers: { 'accept-language': language },
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  const { features } = await response.json();
  return features.map(addressOf).filter((found) => v.is(address, found));
}
