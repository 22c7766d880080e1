import { decimalsOf, majorUnits } from './money.js';

// A browser's address bar encodes the braces.
const BLANK = /(?:\{|%7B)(\w+)(?:\}|%7D)/gi;
const HAS_SCHEME = /^[a-z][a-z\d+-]*:/i;
// A plain host name, so that neither a login nor a blank can disguise where the link leads.
const WEB_PAGE = /^https:\/\/[\p{L}\d-]+(\.[\p{L}\d-]+)+(:\d+)?([/?#]\S*)?$/iu;

const FILLERS = new Map(
  Object.entries({
    amount: ({ balance, currency }) => majorUnits(balance, currency).toFixed(decimalsOf(currency)),
    cents: ({ balance }) => balance,
    currency: ({ currency }) => currency,
    number: ({ number }) => number,
  }),
);

const blanksOf = (link) => Array.from(link.matchAll(BLANK), ([, name]) => name.toLowerCase());

export const withScheme = (link) => (!link || HAS_SCHEME.test(link) ? link : `https://${link}`);

export const isWebPage = (link) => WEB_PAGE.test(link) && URL.canParse(link);

export const hasKnownBlanks = (link) => blanksOf(link).every((name) => FILLERS.has(name));

/** The operator's link, for what is left to pay of an invoice. One without blanks gets a query. */
export function paymentUrl(link, invoice) {
  const fill = (name) => FILLERS.get(name.toLowerCase())(invoice);
  const url = new URL(link.replace(BLANK, (_, name) => fill(name)));
  if (blanksOf(link).length === 0) {
    url.searchParams.set('amount', fill('amount'));
    url.searchParams.set('invoice', fill('number'));
  }
  return url.href;
}
