import { blanksOf, fillBlanks } from './linkTemplate.js';
import { dayOf } from './time.js';

// An airline's code and a number, wherever they stand. Not the end of "Korean Air 81" or
// "Delta flt 47", nor a private jet's N605A, which would each lead to the wrong flight.
const FLIGHT = /\b(?!AIR|FLT|N\d\d)([A-Z]{2,3}|[A-Z]\d|\d[A-Z])[\s#-]*0*(\d{1,4}[A-Z]?)\b/;

const BLANKS = ['flight', 'airline', 'number', 'date'];

export const hasKnownFlightBlanks = (link) => blanksOf(link).every((name) => BLANKS.includes(name));

export const namesFlight = (link) =>
  blanksOf(link).some((name) => name === 'flight' || name === 'number');

/** The operator's flight-status page for a ride; null without a link, or a flight that fills it. */
export function flightUrl({ flightLink, timezone }, { flightNumber, pickupAt }) {
  const [, airline, number] = FLIGHT.exec(flightNumber.toUpperCase()) ?? [];
  const flight = airline ? airline + number : flightNumber;
  if (!flightLink || !flight) return null;
  const values = { flight, airline, number, date: dayOf(pickupAt, timezone) };
  const valueOf = (name) => values[name];
  return blanksOf(flightLink).every(valueOf) ? fillBlanks(flightLink, valueOf) : null;
}
