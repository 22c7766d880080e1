// From a file's bytes to its header and rows. A row is `{row, cells}`, numbered as a spreadsheet would.
import { parse } from 'csv-parse/sync';
import { dequal } from 'dequal/lite';
import { unzipSync } from 'fflate';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import readWorkbook from 'read-excel-file/universal';
import { cleanCell } from '../../rules/files/cells.js';
import { textOfSheetDate } from '../../rules/files/dates.js';
import { LIMITS } from '../../rules/limits.js';
import { refuse } from '../../rules/refusal.js';

const ZIP_START = 'PK\x03\x04';
const MOST_UNPACKED_BYTES = 150_000_000;
const MOST_ROWS_ABOVE_HEADER = 30;
// Some programs save an empty line after each row.
const MOST_LINES = MOST_ROWS_ABOVE_HEADER + 2 * LIMITS.importRows;
const SEPARATORS = [',', ';', '\t', '|'];
// What Excel saves. Given every code page, a short Western file is often taken for a rare one.
const ENCODINGS =
  'utf-8 utf-16 utf-16-le utf-16-be cp1252 mac-roman cp1251 cp932 cp949 gb18030'.split(' ');

const isFilled = (text) => /[\p{L}\p{N}]/u.test(text);

const filledRow = (cells, row) =>
  cells.some(isFilled) ? { row, cells: cells.map(cleanCell) } : null;

/** The filled `rows` among the first `count`, and `hasMore()`. */
function csvRows(text, delimiter, count) {
  let end = 0;
  const rows = parse(text, {
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    ltrim: true,
    to: count,
    on_record(cells, { records, bytes }) {
      end = bytes;
      return filledRow(cells, records);
    },
  });
  return { rows, hasMore: () => isFilled(Buffer.from(text).toString('utf8', end)) };
}

/** The ways to read a text file: one for each separator. */
function textReadings(bytes) {
  const { encoding } = chardet.detect(bytes, {
    maxBytes: bytes.length,
    includeEncodings: ENCODINGS,
  });
  const text = encoding ? iconv.decode(bytes, encoding) : '';
  return SEPARATORS.map((separator) => ({ first: (count) => csvRows(text, separator, count) }));
}

function textOfSheetCell(value) {
  if (value instanceof Date) return textOfSheetDate(value.getTime());
  // A sum's last digits are noise: 0.1 + 0.2 is stored as 0.30000000000000004.
  return String(typeof value === 'number' ? Number(value.toPrecision(15)) : (value ?? ''));
}

/** The ways to read a workbook: one for each sheet. */
const sheetReadings = async (bytes) =>
  (await readWorkbook(new Blob([bytes]))).map(({ sheet, data }) => {
    const rows = data.flatMap(
      (cells, index) => filledRow(cells.map(textOfSheetCell), index + 1) ?? [],
    );
    const first = (count) => ({ rows: rows.slice(0, count), hasMore: () => rows.length > count });
    return { sheet, first };
  });

/** As the archive declares it. No part is unpacked past its declared size. */
function unpackedSize(bytes) {
  let size = 0;
  unzipSync(bytes, { filter: ({ originalSize }) => void (size += originalSize) });
  return size;
}

/** A wrong separator can make nonsense of the quotes, which only rules that reading out. */
function topRows(reading) {
  try {
    return reading.first(MOST_ROWS_ABOVE_HEADER).rows;
  } catch (error) {
    return error.records > 0 ? reading.first(error.records).rows : [];
  }
}

/** The row that names most fields; failing that, the first of the widest. */
function findHeader(readings, fieldsOf) {
  const countOf = (items) => items.filter(Boolean).length;
  return readings
    .flatMap((reading) =>
      topRows(reading).map(({ row, cells }) => {
        const first = cells.slice(0, LIMITS.importColumns);
        return { reading, row, cells, named: countOf(fieldsOf(first)), width: countOf(cells) };
      }),
    )
    .sort((a, b) => b.named - a.named || b.width - a.width)
    .find(({ named, width }) => named > 0 || width > 1);
}

function tableOf(readings, fieldsOf) {
  const header = findHeader(readings, fieldsOf);
  if (!header) return refuse('invalid', 'files.refused.noTable');
  if (header.cells.length > LIMITS.importColumns) {
    return refuse('too_large', 'files.refused.tooWide', { limit: LIMITS.importColumns });
  }
  const read = header.reading.first(MOST_LINES);
  // A printed report repeats its header on each page.
  const rows = read.rows.filter(
    ({ row, cells }) => row > header.row && !dequal(cells, header.cells),
  );
  if (rows.length > LIMITS.importRows || read.hasMore()) {
    return refuse('too_large', 'files.refused.tooLong', { limit: LIMITS.importRows });
  }
  const { sheet } = header.reading;
  return { headers: header.cells, rows, sheet, hasOtherSheets: sheet && readings.length > 1 };
}

/** `{headers, rows, sheet, hasOtherSheets}`, or a refusal. `fieldsOf(cells)` tells a header by its names. */
export async function readTable(bytes, fieldsOf) {
  try {
    if (bytes.toString('latin1', 0, ZIP_START.length) !== ZIP_START) {
      return tableOf(textReadings(bytes), fieldsOf);
    }
    if (unpackedSize(bytes) > MOST_UNPACKED_BYTES) return refuse('too_large', 'files.refused.huge');
    return tableOf(await sheetReadings(bytes), fieldsOf);
  } catch ({ code }) {
    return refuse(
      'invalid',
      `files.refused.${code === 'CSV_QUOTE_NOT_CLOSED' ? 'openQuote' : 'noTable'}`,
    );
  }
}
