import { quoteFor } from '../../rules/billing/quote.js';

export const PRICE_COLUMNS = ['prices.total', 'prices.currency', 'prices.route'];

/**
 * A ride's price as the office gets it. `route` is the named route that a visitor was quoted for.
 * `suggested` is what to charge in today's currency: the price, or else what the rates ask.
 */
export function priceFrom(row, ride, rates) {
  const { total = null, route = null } = row ?? {};
  const currency = total === null ? rates.currency : row.currency;
  const isUsable = total !== null && currency === rates.currency;
  return { total, currency, route, suggested: isUsable ? total : quoteFor(rates, ride).total };
}

export const findPriceRow = (db, { companyId, number }) =>
  db
    .selectFrom('prices')
    .select(PRICE_COLUMNS)
    .where('companyId', '=', companyId)
    .where('number', '=', number)
    .executeTakeFirst();

export { storePrice } from '../rows/prices.js';
