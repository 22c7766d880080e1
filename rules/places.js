/** How a suggested airport is written. */
export const airportText = (name, code) => `${name} (${code})`;

export const isAirport = ({ text }) => /\([A-Z0-9]{3,4}\)$/.test(text);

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
