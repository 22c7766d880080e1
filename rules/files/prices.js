import { parseAmount } from '../billing/money.js';
import { priceInput } from '../input/billing.js';
import { check } from '../input/check.js';

const symbols = {};

const symbolOf = (currency) =>
  (symbols[currency] ??= (0)
    .toLocaleString('en', { style: 'currency', currency, currencyDisplay: 'narrowSymbol' })
    .replace(/[\d.\s]/g, ''));

/** For Canadian dollars "$", "C$" and "CA$" are right, and "£" and "US$" aren't. */
function hasOtherSymbol(price, currency) {
  const [written, letters, sign] = /([a-z]{0,3})(\p{Sc})/iu.exec(price.normalize('NFKC')) ?? [];
  if (!written || written.toUpperCase() === symbolOf(currency)) return false;
  return !symbolOf(currency).endsWith(sign) || !currency.startsWith(letters.toUpperCase());
}

const fault = (name, params) => ({ fault: { key: `files.problem.${name}`, params } });

/** A row's `{price}`, in the currency of its own column or else the company's, or `{fault}`. */
export function priceOf({ price = '', currency: named }, facts) {
  const currency = named ?? facts.currency;
  const total = parseAmount(
    price,
    currency.replace(/[^a-z]/gi, '').toUpperCase(),
    facts.decimalMark,
  );
  if (total === null) return {};
  const { value, refusal } = check(priceInput, { total, currency });
  if (refusal) return fault('price', { text: price, currency });
  if (hasOtherSymbol(price, value.currency))
    return fault('otherCurrency', { text: price, currency });
  return { price: value };
}
