// What a table's rows mean.
import { isErrorCell, isRoundedNumber } from './cells.js';
import { createRowReader } from './columns.js';
import { readCustomerRow, readDriverRow } from './peopleRows.js';
import { createRideReader } from './rideRows.js';
import { readTimeColumns } from './rideTimes.js';

const isSpoiled = (text) => isErrorCell(text) || isRoundedNumber(text);

/** What is wrong with a row before its meaning is looked at. */
function damageIn(cells, byField, width) {
  if (cells.slice(width).some(Boolean)) return { row: { key: 'files.problem.tooManyCells' } };
  for (const [field, texts] of Object.entries(byField)) {
    const text = texts.find(isSpoiled);
    if (text) return { [field]: { key: 'files.problem.spoiled', params: { text } } };
  }
}

function readerFor(kind, rows, facts) {
  if (kind !== 'rides') return { read: kind === 'customers' ? readCustomerRow : readDriverRow };
  const { timesOf, ...dayOrder } = readTimeColumns(rows, facts);
  return { read: createRideReader(facts, timesOf), dayOrder };
}

/**
 * Gives the dates' `dayOrder`, and `records`, which yields `{row, value, notes}` or `{row, faults}`
 * for each row. One that is rightly left out has only its `notes`, each `[name, text]`.
 */
export function readRecords(kind, { columns, rows }, facts) {
  const cellsByField = createRowReader(columns);
  const named = rows.map(({ cells }) => cellsByField(cells));
  const { read, dayOrder } = readerFor(kind, named, facts);

  function* records() {
    for (const [index, { row, cells }] of rows.entries()) {
      const notes = [];
      const faults = damageIn(cells, named[index], columns.length);
      const result = faults ? { faults } : read(named[index], (...note) => void notes.push(note));
      yield { row, notes: result?.faults ? [] : notes, ...result };
    }
  }
  return { dayOrder, records: records() };
}
