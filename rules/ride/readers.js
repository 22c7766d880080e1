// What each kind of reader may know of a ride, going by its table of fields.
import { isOffice, mayReadRide } from '../access.js';
import { CUSTOMER, DRIVER, fieldsWhere, OFFICE, RIDE_FIELDS, VISITOR } from './fields.js';

const READABLE = Object.fromEntries(
  [OFFICE, DRIVER, CUSTOMER, VISITOR].map((reader) => [
    reader,
    fieldsWhere(({ shownTo }) => reader === OFFICE || shownTo?.includes(reader)),
  ]),
);

// An object that gains this many keys one by one is twice as slow to encode.
const EMPTY_COPIES = Object.fromEntries(
  Object.entries(READABLE).map(([reader, names]) => [
    reader,
    Object.fromEntries(names.map((name) => [name, null])),
  ]),
);

export const readerOf = (member) => (isOffice(member) ? OFFICE : DRIVER);

/** The ride cut for its reader. Whatever leaves the server with a ride in it comes through here. */
export function rideFor(reader, ride) {
  if (reader === OFFICE) return ride;
  const cut = { ...EMPTY_COPIES[reader] };
  for (const name of READABLE[reader]) cut[name] = ride[name];
  return cut;
}

/** What a member's device gets of some rides: their copies, and the removal of those they can't read. */
export const copiesFor = (member, rides, copyFor = rideFor) => ({
  reservations: rides
    .filter((ride) => mayReadRide(member, ride))
    .map((ride) => copyFor(readerOf(member), ride)),
  removed: rides.filter((ride) => !mayReadRide(member, ride)).map(({ id, seq }) => ({ id, seq })),
});

/** Those of a log entry's changed fields that a reader is told of. */
export const newsFor = (reader, changes = {}, ride) =>
  READABLE[reader].filter(
    (name) => name in changes && (RIDE_FIELDS[name].isNewsTo?.(reader, ride) ?? true),
  );

function wordsIn(names, ride, country) {
  const found = new Set();
  for (const name of names) {
    const { words } = RIDE_FIELDS[name];
    if (words && ride[name]) for (const word of words(ride[name], country)) found.add(word);
  }
  return [...found];
}

/** The words by which a reader's search finds the ride. */
export const rideWordsOf = (ride, country, reader = OFFICE) =>
  wordsIn(READABLE[reader], ride, country);

const HIDDEN_FROM_DRIVER = READABLE[OFFICE].filter((name) => !READABLE[DRIVER].includes(name));

export const officeOnlyWordsOf = (ride, country) => wordsIn(HIDDEN_FROM_DRIVER, ride, country);
