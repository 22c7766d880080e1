import { standingPayments } from '../rules/billing/invoice.js';
import { startOfDay } from '../rules/time.js';
import { createFormats, fromTo, line } from './formats.js';
import { createMoneyFormats } from './moneyFormats.js';

/** Money, dates and an invoice's figures, in a reader's language as a company's country writes it. */
export function createBillingFormats({ t, language, hour12 }, { timezone, country }, currency) {
  const formats = createFormats({ t, language, hour12, timezone });
  const amounts = createMoneyFormats(language, country, currency);
  const { money, decimal } = amounts;

  const span = (start, minutes) =>
    minutes === null ? start : `${start} (${formats.duration(minutes)})`;

  const tripTimes = ({ number, reference, pickupAt, durationMin, startedAt, drivenMin, waitMin }) =>
    line(
      t('ride.trip', { number }),
      reference && t('invoices.reference', { reference }),
      formats.fullDate(pickupAt),
      t('invoices.booked', { time: span(formats.time(pickupAt), durationMin) }),
      startedAt &&
        t('invoices.actual', { time: span(formats.timeBeside(startedAt, pickupAt), drivenMin) }),
      waitMin !== null && t('invoices.wait', { time: formats.duration(waitMin) }),
    );

  const lineDetail = ({ trip, untaxed }) =>
    line(trip && tripTimes(trip), untaxed && t('invoices.untaxed'));

  const extra = ({ kind, minutes, note }) =>
    minutes
      ? t(`invoices.extra.${kind}`, { time: formats.duration(minutes) })
      : line(t(`costs.kind.${kind}`), note);

  const pricedFor = ({ vehicleType, durationMin, places }) =>
    t('rates.pricedFor', {
      ride: line(vehicleType, places ? fromTo(...places) : formats.duration(durationMin)),
    });

  const due = ({ dueOn }) =>
    dueOn && t('invoices.due', { date: formats.fullDate(startOfDay(dueOn, timezone)) });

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
    ...amounts,
    tripTimes,
    lineDetail,
    extra,
    pricedFor,
    due,
    vehicleRate,
    payment,
    totalRows,
    balanceRow,
    paymentRows: (invoice) => standingPayments(invoice).map((it) => row(payment(it), -it.amount)),
    fullDate: formats.fullDate,
    time: formats.time,
    duration: formats.duration,
  };
}
