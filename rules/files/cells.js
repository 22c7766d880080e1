// A spreadsheet's cells as people fill them in.
import { fold } from '../text.js';

// What Excel would run as a formula, or spoil as a number.
const NEEDS_APOSTROPHE = /^'*([=+\-@\t\r＝＋－＠]|0\d+$|\d{12,}$|\d+\.0$|[\d.]+e\+?\d+$)/i;

/** Users' text for an export, marked so that a spreadsheet keeps it as text. */
export const asTextCell = (text) => (NEEDS_APOSTROPHE.test(text) ? `'${text}` : text);

/** "20411.0" and "2.0411E+04" are a program's spellings of 20411. One that lost digits stays as it is. */
function asWholeNumber(text) {
  const [, fraction = '', exponent] = /^\d(?:\.(\d+))?e\+(\d+)$/i.exec(text) ?? [];
  const isExact = exponent && (fraction.length >= exponent || exponent < 5);
  return isExact ? String(Number(text)) : text.replace(/^(\d+)\.0$/, '$1');
}

/** A cell's text without that mark, or what exports and web pages leave in it. */
export function cleanCell(cell) {
  const text = cell
    .normalize('NFC')
    .replace(/\r\n?/g, '\n')
    .replace(/[\u00a0\u202f]/g, ' ')
    .replaceAll('\0', '')
    .trim();
  return text.startsWith("'") && NEEDS_APOSTROPHE.test(text) ? text.slice(1) : asWholeNumber(text);
}

export const saysNone = (text) => /^(#?n\/a|null|-+|—)$/i.test(text);

/** Letters and digits alone, for comparing headers, names and keywords. */
export const keyOf = (text) => fold(text).replace(/[^\p{L}\p{N}]/gu, '');

export const isErrorCell = (text) => /^#(REF!|VALUE!|DIV\/0!|NAME\?|NUM!|NULL!|#{3,})$/.test(text);

/** Excel saves a long number as "2.12556E+09", and its last digits are then gone. */
export const isRoundedNumber = (text) => /^\d([.,]\d+)?e\+\d+$/i.test(text);

/** "2", "2.0" and "2 pax". Anything else is left for the form's own rule to refuse. */
export const readCount = (text) =>
  /^(\d+)([.,]00?)?( ?\p{L}+\.?)?$/u.exec(text.normalize('NFKC'))?.[1] ?? text;

export function readYesOrNo(text) {
  if (/^(yes|y|si|s|true|verdadero|x|1)$/.test(keyOf(text))) return true;
  return /^(no|n|false|falso|0|)$/.test(keyOf(text)) ? false : null;
}
