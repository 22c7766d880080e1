import { stringify } from 'csv-stringify/sync';
import moment from 'moment-timezone';
import { columnLabel } from '../../locales/columnLabel.js';
import { habitsOf } from '../countryHabits.js';
import { decimalsOf, majorUnits } from '../../rules/billing/money.js';
import { asTextCell } from '../../rules/files/cells.js';
import { instantsOfSameClock } from '../../rules/ride/doubts.js';

/** A number for a cell. Unlike text, it is written as it is, also with a minus sign. */
const figure = (text) => ({ figure: text });

/** Spreadsheets read no offset, so only the hour that the clocks repeat has one. */
function localTimeOf(instant, timezone) {
  const offset = instantsOfSameClock(instant, timezone).length > 1 ? ' Z' : '';
  return moment.tz(Date.parse(instant), timezone).format(`YYYY-MM-DD HH:mm${offset}`);
}

/** How an export writes its values, for the spreadsheets of the company's country. */
export function createCells({ timezone, country }, t) {
  const { decimalMark } = habitsOf(country);
  const decimal = (number, places) => figure(number.toFixed(places).replace('.', decimalMark));
  const words = {};
  return {
    t: (key) => (words[key] ??= t(key)),
    decimal,
    money: (amount, currency) => decimal(majorUnits(amount, currency), decimalsOf(currency)),
    time: (instant) => instant && localTimeOf(instant, timezone),
  };
}

/** Yields a table as CSV text. `pages` yields lists of rows, each an object with its cells by column. */
export async function* csvOf({ columns, pages }, company, t) {
  const options = {
    columns,
    delimiter: habitsOf(company.country).separator,
    record_delimiter: 'windows',
    // Text stays in its cell in a spreadsheet that expects another separator.
    quoted_match: /[,;\t\r\n]/,
    cast: { string: asTextCell, object: (cell) => cell.figure },
  };
  // Without the byte-order mark, Excel misreads accents.
  yield stringify([columns.map((name) => columnLabel(name, t))], { ...options, bom: true });
  for await (const rows of pages) yield stringify(rows, options);
}
