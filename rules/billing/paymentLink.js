import { blanksOf, fillBlanks } from '../linkTemplate.js';
import { decimalsOf, majorUnits } from './money.js';

const FILLERS = new Map(
  Object.entries({
    amount: ({ balance, currency }) => majorUnits(balance, currency).toFixed(decimalsOf(currency)),
    cents: ({ balance }) => balance,
    currency: ({ currency }) => currency,
    number: ({ number }) => number,
  }),
);

export const hasKnownBlanks = (link) => blanksOf(link).every((name) => FILLERS.has(name));

/** The operator's link, for what is left to pay of an invoice. One without blanks gets a query. */
export function paymentUrl(link, invoice) {
  const fill = (name) => FILLERS.get(name)(invoice);
  const url = new URL(fillBlanks(link, fill));
  if (blanksOf(link).length === 0) {
    url.searchParams.set('amount', fill('amount'));
    url.searchParams.set('invoice', fill('number'));
  }
  return url.href;
}
