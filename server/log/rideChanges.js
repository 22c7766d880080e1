import { spanOf } from '../../rules/overlap.js';
import { isOpen } from '../../rules/status.js';
import { toInstant } from '../../rules/time.js';
import { columnSlots, prepared } from '../db/prepared.js';
import { madeBy } from './entries.js';

const PLACES = ['pickupAt', 'endsAt', 'driverId'];
const FLAGS = ['open', 'cancelled'];
const INDEXED_COLUMNS = [...PLACES, ...FLAGS];

const insertRow = prepared((db) =>
  db
    .insertInto('reservations')
    .values(
      columnSlots('companyId', 'id', 'number', 'status', 'data', 'words', ...INDEXED_COLUMNS),
    ),
);

const updateOf = (...columns) =>
  prepared((db, $) =>
    db
      .updateTable('reservations')
      .set(columnSlots(...columns))
      .where('companyId', '=', $.companyId)
      .where('id', '=', $.id),
  );

// SQLite rewrites the index entries of every column that is set, changed or not.
const updateInPlace = updateOf('status', 'data');
const updateWithFlags = updateOf('status', 'data', ...FLAGS);
const updateWithIndexes = updateOf('status', 'data', ...INDEXED_COLUMNS);
const updateWithWords = updateOf('status', 'data', 'words', ...INDEXED_COLUMNS);

function columnsOf(ride, data, words) {
  const { companyId, id, number, status, pickupAt, driverId } = ride;
  const open = Number(isOpen(ride));
  const cancelled = Number(status === 'cancelled');
  const endsAt = toInstant(spanOf(ride).end);
  return {
    companyId,
    id,
    number,
    status,
    pickupAt,
    endsAt,
    driverId,
    open,
    cancelled,
    data,
    words,
  };
}

function statementFor(before, columns) {
  if (!before) return insertRow;
  if (columns.words) return updateWithWords;
  const previous = columnsOf(before);
  const hasChanged = (name) => previous[name] !== columns[name];
  if (PLACES.some(hasChanged)) return updateWithIndexes;
  return FLAGS.some(hasChanged) ? updateWithFlags : updateInPlace;
}

/**
 * The one way that a ride is stored: the result of a rule in `rules/ride/`, written with its log
 * entry. A result without an entry changes nothing. `before` is null for a new ride. `words`, from
 * `indexWords`, comes with any change to the ride's text or pickup time.
 */
export async function recordChange({ db, append, rides }, by, before, result, words) {
  if (!result.entry) return result;
  const { id, number, passengerName, pickupAt, status, driverId } = result.ride;
  const seq = await append({
    reservationId: id,
    previousSeq: before?.seq,
    driverBefore: before?.driverId ?? null,
    driverAfter: driverId,
    trip: { number, passengerName, pickupAt, status },
    ...result.entry,
    ...madeBy(by),
  });
  const ride = { ...result.ride, seq };
  const data = JSON.stringify({ ...ride, driverName: undefined });
  const columns = columnsOf(ride, data, words);
  await statementFor(before, columns)(db, columns);
  rides.set(id, ride);
  return { refusal: result.refusal, ride };
}
