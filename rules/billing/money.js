// An amount is a whole number of its currency's minor units.

// From ISO 4217. Intl's figures differ between releases, which would change what stored amounts mean.
const WITHOUT_DECIMALS = /BIF|CLP|DJF|GNF|ISK|JPY|KMF|KRW|PYG|RWF|UGX|VND|VUV|XAF|XOF|XPF/;
const WITH_THREE_DECIMALS = /BHD|IQD|JOD|KWD|LYD|OMR|TND/;

const SYMBOL = '[a-z]{0,3}\\p{Sc}';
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

/**
 * An amount as people type it: "85", "$1,250.50", "1.250,50 €". NaN if unreadable.
 * The reader's `decimalMark` settles the one doubtful case, a single mark before three digits.
 */
function readUnsigned(text, currency, decimalMark) {
  const sign = `(${SYMBOL}|${currency})`;
  const figure = text
    .normalize('NFKC')
    .trim()
    .replace(new RegExp(`^${sign}|(\\p{Sc}|${currency}| ${SYMBOL})$`, 'giu'), '')
    .trim();
  if (!/\d/.test(figure)) return NaN;

  const marks = /^[1-9]\d{0,2}[.,]\d{3}$/.test(figure) ? [decimalMark] : ['.', ','];
  const readings = marks.map((mark) => readWithMark(figure, mark, decimalsOf(currency)));
  return readings.find(Number.isFinite) ?? NaN;
}

/** The same with a minus, as in "-$20" or "(20.00)". Null if blank. */
export function parseAmount(text, currency, decimalMark) {
  const typed = text.trim();
  if (typed === '') return null;
  const amount = readUnsigned(typed.replace(NEGATIVE, '$1$2$3'), currency, decimalMark);
  return NEGATIVE.test(typed) ? 0 - amount : amount;
}
