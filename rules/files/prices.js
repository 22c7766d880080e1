import { OTHER_CURRENCY, parseAmount } from '../billing/money.js';
import { priceInput } from '../input/billing.js';
import { check } from '../input/check.js';

/** A row's `{price}`, in the currency of its own column or else the company's, or `{fault}`. */
export function priceOf({ price: text = '', currency: named }, facts) {
  if (text.trim() === '') return {};
  const currency = named ?? facts.currency;
  const fault = (name) => ({ fault: { key: `files.problem.${name}`, params: { text, currency } } });
  const known = check(priceInput, { total: null, currency });
  if (known.refusal) return fault('price');

  const total = parseAmount(text, known.value.currency, facts.decimalMark);
  if (total === OTHER_CURRENCY) return fault('otherCurrency');
  const { value, refusal } = check(priceInput, { total, currency });
  return refusal ? fault('price') : { price: value };
}
