// An amount is a whole number of its currency's minor units.

// From ISO 4217. Intl's figures differ between releases, which would change what stored amounts mean.
const WITHOUT_DECIMALS = /BIF|CLP|DJF|GNF|ISK|JPY|KMF|KRW|PYG|RWF|UGX|VND|VUV|XAF|XOF|XPF/;
const WITH_THREE_DECIMALS = /BHD|IQD|JOD|KWD|LYD|OMR|TND/;

/** What `parseAmount` makes of "€50" or "50 EUR" where dollars are meant. */
export const OTHER_CURRENCY = Object.freeze({});

const SYMBOL = '[a-z]{0,3}\\p{Sc}';
const SIGNS = new RegExp(`^(${SYMBOL}|[a-z]{3})|(\\p{Sc}|[a-z]{3}| ${SYMBOL})$`, 'giu');
const NEGATIVE = /^(\D*)[-−–](.*)$|^\((.*)\)$/;
const GROUPED = /^[1-9]\d{0,2}([.,'’ ])(\d{2,3}\1)*\d{3}$/;

export function decimalsOf(currency) {
  if (WITHOUT_DECIMALS.test(currency)) return 0;
  return WITH_THREE_DECIMALS.test(currency) ? 3 : 2;
}

export const majorUnits = (amount, currency) => amount / 10 ** decimalsOf(currency);

/** `amount × numerator ÷ denominator`, rounded half up. Exact, where floating point wouldn't be. */
export const shareOf = (amount, numerator, denominator) =>
  Number(
    (2n * BigInt(amount) * BigInt(numerator) + BigInt(denominator)) / (2n * BigInt(denominator)),
  );

export const sumOf = (items) => items.reduce((sum, { amount }) => sum + amount, 0);

function readWithMark(figure, mark, decimals) {
  const [whole, fraction = '', ...more] = figure.split(mark);
  const isSound =
    more.length === 0 &&
    (/^\d*$/.test(whole) || GROUPED.test(whole)) &&
    new RegExp(`^(\\d{0,${decimals}}|00?)$`).test(fraction);
  const digits = whole.replace(/\D/g, '') + fraction.padEnd(decimals, '0').slice(0, decimals);
  return isSound ? Number(digits) : NaN;
}

const symbols = {};

const symbolIn = (language, currency, currencyDisplay) =>
  (0)
    .toLocaleString(language, { style: 'currency', currency, currencyDisplay })
    .replace(/[\d.,\s]/g, '');

/** In English, and in the Spanish of its own country, whose code starts the currency's: "RD$". */
const symbolsOf = (currency) =>
  (symbols[currency] ??= [
    symbolIn('en', currency, 'symbol'),
    symbolIn('en', currency, 'narrowSymbol'),
    symbolIn(`es-${currency.slice(0, 2)}`, currency, 'symbol'),
  ]);

/** For Canadian dollars "CAD", "$", "C$" and "CA$" are right, and "£" and "US$" aren't. */
function isSignOf(currency, written) {
  const sign = written.trim().toUpperCase();
  if (sign === currency || symbolsOf(currency).includes(sign)) return true;
  const [, letters, symbol] = /^([A-Z]*)(\p{Sc})$/u.exec(sign) ?? [];
  return currency.startsWith(letters) && symbolsOf(currency).some((own) => own.endsWith(symbol));
}

/**
 * An amount as people type it: "85", "$1,250.50", "1.250,50 €". NaN if unreadable.
 * The reader's `decimalMark` settles the one doubtful case, a single mark before three digits.
 */
function readUnsigned(text, currency, decimalMark) {
  const written = text.normalize('NFKC').trim();
  const figure = written.replace(SIGNS, '').trim();
  if (!/\d/.test(figure)) return NaN;

  const marks = /^[1-9]\d{0,2}[.,]\d{3}$/.test(figure) ? [decimalMark] : ['.', ','];
  const readings = marks.map((mark) => readWithMark(figure, mark, decimalsOf(currency)));
  const amount = readings.find(Number.isFinite);
  if (amount === undefined) return NaN;
  const signs = written.match(SIGNS) ?? [];
  return signs.every((sign) => isSignOf(currency, sign)) ? amount : OTHER_CURRENCY;
}

/** The same with a minus, as in "-$20" or "(20.00)". Null if blank. */
export function parseAmount(text, currency, decimalMark) {
  const typed = text.trim();
  if (typed === '') return null;
  const amount = readUnsigned(typed.replace(NEGATIVE, '$1$2$3'), currency, decimalMark);
  return NEGATIVE.test(typed) && amount !== OTHER_CURRENCY ? 0 - amount : amount;
}
