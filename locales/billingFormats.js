// For the server and the web app. It leans on Intl, so it stays out of a phone's bundle.
import { standingPayments } from '../rules/billing/invoice.js';
import { decimalsOf, majorUnits, parseAmount } from '../rules/billing/money.js';
import { createFormats, line } from './formats.js';

/** Money, dates and an invoice's figures, in a reader's language as a company's country writes it. */
export function createBillingFormats({ t, language, hour12 }, { timezone, country }, currency) {
  const formats = createFormats({ t, language, hour12, timezone });
  const numbers = (options) => new Intl.NumberFormat(`${language}-${country}`, options).format;
  const decimals = decimalsOf(currency);
  const digits = { minimumFractionDigits: decimals, maximumFractionDigits: decimals };
  const withSymbol = numbers({ ...digits, style: 'currency', currency });
  const bare = numbers({ ...digits, useGrouping: false });
  const decimal = numbers({ maximumFractionDigits: 10 });
  const money = (amount) => withSymbol(majorUnits(amount, currency));

  const span = (start, minutes) =>
    minutes === null ? start : `${start} (${formats.duration(minutes)})`;

  const tripTimes = ({ number, pickupAt, durationMin, startedAt, drivenMin, waitMin }) =>
    line(
      t('ride.trip', { number }),
      formats.fullDate(pickupAt),
      t('invoices.booked', { time: span(formats.time(pickupAt), durationMin) }),
      startedAt &&
        t('invoices.actual', { time: span(formats.timeBeside(startedAt, pickupAt), drivenMin) }),
      waitMin !== null && t('invoices.wait', { time: formats.duration(waitMin) }),
    );

  const vehicleRate = ({ seats, hourly, minHours }) =>
    line(
      t('rates.seatCount', { count: seats }),
      hourly !== null && t('rates.perHour', { price: money(hourly) }),
      hourly !== null && minHours > 0 && t('rates.minimum', { hours: decimal(minHours) }),
    );

  const payment = ({ method, at }) => line(t(`invoices.paidBy.${method}`), formats.fullDate(at));

  const row = (label, amount, isMain = false) => ({ label, text: money(amount), isMain });

  const totalRows = ({ subtotal, taxPercent, tax, total }) => [
    row(t('invoices.subtotal'), subtotal),
    row(t('invoices.taxAt', { percent: decimal(taxPercent) }), tax),
    row(t('invoices.total'), total, true),
  ];

  const balanceRow = ({ balance }) => row(t('invoices.balance'), balance, true);

  return {
    money,
    decimal,
    tripTimes,
    vehicleRate,
    payment,
    totalRows,
    balanceRow,
    paymentRows: (invoice) => standingPayments(invoice).map((it) => row(payment(it), -it.amount)),
    fullDate: formats.fullDate,
    /** An amount, or null, as a field holds it. `read` is the way back. */
    typed: (amount) => (amount === null ? '' : bare(majorUnits(amount, currency))),
    read: (text) => parseAmount(text, currency, decimal(0.5)[1]),
  };
}
