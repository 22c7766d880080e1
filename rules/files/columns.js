// Which of a file's columns holds what.
import { FORM_FIELDS } from '../ride/fields.js';
import { keyOf, saysNone } from './cells.js';
import { KNOWN_HEADERS } from './headers.js';

/** The form's fields that take more than one column. Any other has a column of its own name. */
const SPLIT_FIELDS = {
  pickupAt: ['pickupDay', 'pickupClock'],
};

/** The columns that hold all of a ride's form. */
export const FORM_COLUMNS = FORM_FIELDS.flatMap((name) => SPLIT_FIELDS[name] ?? name);

export const POSITION_COLUMNS = ['pickupPosition', 'stopsPosition', 'dropoffPosition'];

const NAME_PARTS = ['firstName', 'lastName'];

/** What a column can be imported as, for each kind of file. */
export const IMPORT_FIELDS = {
  rides: [
    ...FORM_COLUMNS,
    ...['price', 'currency', 'status', 'stop', 'endDay', 'endClock', 'duration', 'hours'],
    ...[...NAME_PARTS, 'passengerFirstName', 'passengerLastName'],
    ...POSITION_COLUMNS,
  ],
  customers: ['name', ...NAME_PARTS, 'company', 'phone', 'email', 'notes', 'optedOut'],
  drivers: ['name', ...NAME_PARTS, 'email', 'phone'],
};

export const IMPORT_KINDS = Object.keys(IMPORT_FIELDS);

// A second column of notes may not be meant for the driver, so only the operator can add it to theirs.
const MATCH_SEVERAL = ['stop', 'officeNotes', 'notes', 'phone'];
const TAKE_SEVERAL = [...MATCH_SEVERAL, 'passengerNotes'];

// Here even "N/A" is what someone chose to write.
const KEPT_AS_WRITTEN = [
  'pickup',
  'dropoff',
  'customerName',
  'name',
  'signText',
  'passengerNotes',
  'officeNotes',
  'notes',
];

const isFilled = (field, text) => text && (!saysNone(text) || KEPT_AS_WRITTEN.includes(field));

/** The first field that is given more columns than it can take, if any. */
export const doubledField = (fields) =>
  fields.find(
    (field, index) => field && fields.indexOf(field) < index && !TAKE_SEVERAL.includes(field),
  );

/**
 * Returns `fieldsOf(headers)`, which gives each header's field, or null. `labelsOf(field)` lists a
 * field's labels. Where two headers name a field that takes one, the surer name has it.
 */
export function createColumnMatcher(kind, labelsOf) {
  const known = new Map();
  const learn = (namesOf) => {
    for (const field of IMPORT_FIELDS[kind]) {
      for (const key of namesOf(field).map(keyOf)) {
        if (!known.has(key)) known.set(key, { field, rank: known.size });
      }
    }
  };
  learn((field) => [field, ...labelsOf(field)]);
  learn((field) => KNOWN_HEADERS[kind][field] ?? []);

  // "Stop 2" is a stop, and "Price (USD)" a price.
  const lookUp = (header) =>
    known.get(keyOf(header)) ?? known.get(keyOf(header.replace(/\([^()]*\)|\d/g, '')));

  return function fieldsOf(headers) {
    const matches = headers.map(lookUp);
    const isBeaten = ({ field, rank }, place) =>
      !MATCH_SEVERAL.includes(field) &&
      matches.some(
        (other, index) => other?.field === field && (other.rank - rank || index - place) < 0,
      );
    return matches.map((match, place) => (match && !isBeaten(match, place) ? match.field : null));
  };
}

/** Returns `cellsByField(cells)`: a row's filled cells for each field, "Stop 1" before "Stop 2". */
export function createRowReader(columns) {
  const numberIn = ({ header }) => Number(/\d+/.exec(header)?.[0] ?? 0);
  const used = columns
    .map((column, place) => ({ ...column, place }))
    .filter(({ field }) => field)
    .sort((a, b) => numberIn(a) - numberIn(b));

  return function cellsByField(cells) {
    const byField = {};
    for (const { field, place } of used)
      if (isFilled(field, cells[place])) (byField[field] ??= []).push(cells[place]);
    return byField;
  };
}
