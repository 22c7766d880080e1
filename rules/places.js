/** How a suggested airport is written. */
export const airportText = (name, terminal, code) =>
  `${[name, terminal].filter(Boolean).join(', ')} (${code})`;

const TERMINAL =
  /\b(?:(?:term(?:inal|ina|in|i)?|concourse|gate|door)\b\.?(?:\s+(?:[a-z]?\d{1,3}[a-z]?|[a-z])\b)?|t\d[a-z]?\b|(?:arrival|departure|llegada|salida)s?\b)/gi;

/** "jfk terminal 4 arrivals" is the `airport` "jfk" and the `terminal` "Terminal 4, Arrivals". */
export const splitOffTerminal = (text) => ({
  airport: text.replace(TERMINAL, ' '),
  terminal: (text.match(TERMINAL) ?? [])
    .join(', ')
    .replace(/\b[a-z]/g, (letter) => letter.toUpperCase()),
});

const AIRPORT_CODE = /\(([A-Z0-9]{3,4})\)$/;

export const isAirport = ({ text }) => AIRPORT_CODE.test(text);

/** An airport's code, or else an address without its town. */
export const shortPlaceOf = ({ text }) => AIRPORT_CODE.exec(text)?.[1] ?? text.split(',')[0];

export const hasPosition = (place) => Boolean(place) && place.lat !== null;

export const addressesOf = ({ pickup, stops, dropoff }) =>
  [pickup, ...stops, dropoff].filter(Boolean);

/** What a ride's map shows: each `{kind, number, lat, lng}`. `number` counts the stops from 1. */
export const mapPinsOf = ({ pickup, stops, dropoff, lastDriverLocation }) =>
  [
    { kind: 'pickup', place: pickup },
    ...stops.map((place, index) => ({ kind: 'stop', number: index + 1, place })),
    { kind: 'dropoff', place: dropoff },
    { kind: 'driver', place: lastDriverLocation },
  ]
    .filter(({ place }) => hasPosition(place))
    .map(({ place: { lat, lng }, ...pin }) => ({ ...pin, lat, lng }));
