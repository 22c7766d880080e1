import { decimalsOf, majorUnits, parseAmount } from '../rules/billing/money.js';

/** Amounts of one currency, in a reader's language as a company's country writes them. */
export function createMoneyFormats(language, country, currency) {
  const numbers = (options) => {
    const format = new Intl.NumberFormat(`${language}-${country}`, options);
    return (number) => format.format(number);
  };
  const decimals = decimalsOf(currency);
  const digits = { minimumFractionDigits: decimals, maximumFractionDigits: decimals };
  const withSymbol = numbers({ ...digits, style: 'currency', currency });
  const bare = numbers({ ...digits, useGrouping: false });
  const decimal = numbers({ maximumFractionDigits: 10 });
  return {
    decimal,
    money: (amount) => withSymbol(majorUnits(amount, currency)),
    /** An amount, or null, as a field holds it. `read` is the way back. */
    typed: (amount) => (amount === null ? '' : bare(majorUnits(amount, currency))),
    read: (text) => parseAmount(text, currency, decimal(0.5)[1]),
  };
}
