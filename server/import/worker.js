// Reads one file on a thread of its own. Posts its records in batches, and then `{result}`.
import { parentPort, workerData } from 'node:worker_threads';
import { columnLabel } from '../../locales/columnLabel.js';
import { LANGUAGES } from '../../locales/index.js';
import { marksOf } from '../../rules/files/alreadyThere.js';
import { createColumnMatcher } from '../../rules/files/columns.js';
import { readRecords } from '../../rules/files/records.js';
import { refuseField } from '../../rules/refusal.js';
import { localeFor } from '../http/locale.js';
import { readTable } from './readTable.js';
import { createRowIds } from './rowIds.js';

const RECORDS_PER_MESSAGE = 250;
const SHOWN_LENGTH = 80;

const { kind, bytes, chosenFields, facts } = workerData;

const labelsOf = (field) => LANGUAGES.map((language) => columnLabel(field, localeFor(language).t));

function postRecords(records) {
  const idFor = createRowIds(facts.companyId);
  const batch = [];
  for (const record of records) {
    const marks = kind === 'rides' && record.value && marksOf(record.value);
    batch.push({
      ...record,
      ...marks,
      id: record.value && idFor(marks ? marks.whole : record.value),
    });
    if (batch.length === RECORDS_PER_MESSAGE) parentPort.postMessage({ records: batch.splice(0) });
  }
  parentPort.postMessage({ records: batch });
}

async function read() {
  const fieldsOf = createColumnMatcher(kind, labelsOf);
  const { headers, rows, ...table } = await readTable(Buffer.from(bytes), fieldsOf);
  if (table.refusal) return table;
  const fields = chosenFields ?? fieldsOf(headers);
  if (fields.length !== headers.length) {
    return refuseField('columns', 'files.refused.columnCount', { limit: headers.length });
  }

  const columns = headers.map((header, place) => ({
    header: header.slice(0, SHOWN_LENGTH),
    field: fields[place] || null,
    example: rows.find(({ cells }) => cells[place])?.cells[place].slice(0, SHOWN_LENGTH) ?? '',
  }));
  // A workbook's numbers have a point in every country.
  const decimalMark = table.sheet ? '.' : facts.decimalMark;
  const { dayOrder, records } = readRecords(kind, { columns, rows }, { ...facts, decimalMark });
  postRecords(records);
  return { ...table, columns, dayOrder };
}

parentPort.postMessage({ result: await read() });
