import { dequal } from 'dequal/lite';
import { priceBasisOf, quoteFor } from '../../rules/billing/quote.js';

export const PRICE_COLUMNS = ['prices.total', 'prices.currency', 'prices.route', 'pricedFor'];

/**
 * A ride's price as the office gets it. `route` is the named route that a visitor was quoted for.
 * `suggested` is what to charge in today's currency: the price, or else what the rates ask.
 * A ride that has changed since it was priced has `pricedFor`, and then the rates come first.
 */
export function priceFrom(row, ride, rates) {
  const { total = null, route = null } = row ?? {};
  const currency = total === null ? rates.currency : row.currency;
  const basis = total !== null && JSON.parse(row.pricedFor ?? null);
  const isOutdated = basis && !dequal(basis, priceBasisOf(ride));
  const stored = currency === rates.currency ? total : null;
  const quoted = quoteFor(rates, ride).total;
  const suggested = isOutdated ? (quoted ?? stored) : (stored ?? quoted);
  return { total, currency, route, suggested, ...(isOutdated && { pricedFor: basis }) };
}

export const findPriceRow = (db, { companyId, number }) =>
  db
    .selectFrom('prices')
    .select(PRICE_COLUMNS)
    .where('companyId', '=', companyId)
    .where('number', '=', number)
    .executeTakeFirst();
