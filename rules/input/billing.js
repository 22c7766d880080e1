import * as v from 'valibot';
import { PAYMENT_METHODS, TAX_DECIMALS } from '../billing/invoice.js';
import { OTHER_CURRENCY } from '../billing/money.js';
import { hasKnownBlanks } from '../billing/paymentLink.js';
import { rateKey } from '../billing/quote.js';
import { LIMITS } from '../limits.js';
import * as field from './fields.js';
import { searchPageInput } from './page.js';

export const DEFAULT_RATES = {
  currency: 'USD',
  bookingOpen: false,
  minNoticeHours: 12,
  vehicles: [],
  routes: [],
  waitingRate: null,
  freeWaitMin: 15,
  taxPercent: 0,
  dueDays: 30,
  firstInvoiceNumber: 1,
  paymentLink: '',
  invoiceNote: '',
};

/** Also says why, where `parseAmount` couldn't read what was typed. */
const signedAmount = v.pipe(
  v.unknown(),
  v.check((value) => value !== OTHER_CURRENCY, 'rates.faults.otherCurrency'),
  v.check((value) => !Number.isNaN(value), 'rates.faults.amount'),
  v.number(),
  v.check((value) => Math.abs(value) <= LIMITS.amount, 'rates.faults.hugeAmount'),
  v.integer('rates.faults.minorUnits'),
);

const amount = v.pipe(signedAmount, v.minValue(0, 'input.tooSmall'));

const positiveAmount = v.pipe(signedAmount, v.minValue(1, 'rates.faults.zero'));

/** Also as typed: "8.875", "8,875 %". */
const decimal = (max, decimals) =>
  v.pipe(
    v.unknown(),
    v.transform((value) =>
      typeof value === 'string' && /^(\d{1,9}[.,]?|\d{0,9}[.,]\d+)? ?%?$/.test(value.trim())
        ? Number(value.replace(',', '.').replace('%', ''))
        : value,
    ),
    v.number('rates.faults.number'),
    v.minValue(0, 'input.tooSmall'),
    v.maxValue(max, 'input.tooLarge'),
    v.check((value) => Number(value.toFixed(decimals)) === value, 'rates.faults.decimals'),
  );

const taxPercent = decimal(100, TAX_DECIMALS);

const withoutRepeats = (keyOf, message) =>
  v.check((items) => {
    const keys = items.map(keyOf).filter(Boolean);
    return new Set(keys).size === keys.length;
  }, message);

const vehicleType = field.requiredText(LIMITS.vehicleType);

const vehicleRateInput = v.object({
  vehicleType,
  seats: field.wholeNumber(1, LIMITS.passengers),
  hourly: v.nullish(amount, null),
  minHours: v.nullish(decimal(LIMITS.durationMin / 60, 2), 0),
});

const routeRateInput = v.object({
  name: field.requiredText(LIMITS.name),
  vehicleType,
  price: amount,
});

let currencies;
// eslint-disable-next-line no-restricted-syntax -- Rates are edited only on the web.
const isCurrency = (code) => (currencies ??= Intl.supportedValuesOf('currency')).includes(code);

const currency = v.pipe(
  field.text(LIMITS.id),
  v.toUpperCase(),
  v.check(isCurrency, 'rates.faults.currency'),
);

export const ratesInput = v.object({
  currency,
  bookingOpen: v.boolean(),
  minNoticeHours: v.optional(field.wholeNumber(0, LIMITS.noticeHours)),
  vehicles: v.pipe(
    field.list(vehicleRateInput, LIMITS.vehicleTypes),
    withoutRepeats(rateKey, 'rates.faults.repeatedVehicle'),
  ),
  routes: v.optional(
    v.pipe(
      field.list(routeRateInput, LIMITS.routes),
      withoutRepeats(rateKey, 'rates.faults.repeatedRoute'),
    ),
  ),
  waitingRate: v.nullish(amount),
  freeWaitMin: v.optional(field.wholeNumber(0, 24 * 60)),
  taxPercent: v.optional(taxPercent),
  dueDays: v.optional(field.wholeNumber(0, 365)),
  firstInvoiceNumber: v.optional(field.wholeNumber(1, 999_999_999)),
  paymentLink: v.optional(v.pipe(field.linkOrBlank, v.check(hasKnownBlanks, 'rates.faults.blank'))),
  invoiceNote: v.optional(field.text(LIMITS.notes)),
});

export const ratesChangeInput = v.partial(ratesInput);

export const priceInput = v.object({ total: v.nullable(amount), currency: v.nullish(currency) });

export const ridePriceInput = v.object({ price: v.nullish(priceInput) });

const line = v.object({
  description: field.requiredText(LIMITS.address),
  amount: signedAmount,
  untaxed: v.optional(v.boolean()),
  reservationId: v.nullish(field.uuid, null),
});

/** As much of an invoice as its total depends on. */
export const sumsInput = v.object({
  taxPercent,
  lines: v.array(v.pick(line, ['amount', 'untaxed'])),
});

export const invoiceInput = v.object({
  id: v.nullish(field.uuid),
  customerId: field.id,
  currency: v.nullish(currency),
  taxPercent: v.nullish(taxPercent),
  dueOn: field.orBlank(field.day),
  billTo: field.optionalText(LIMITS.address),
  lines: v.pipe(
    field.list(line, LIMITS.invoiceLines),
    v.minLength(1, 'invoices.faults.noLines'),
    withoutRepeats(({ reservationId }) => reservationId, 'invoices.faults.repeatedRide'),
  ),
});

/** On screen a blank date is a half-typed one. */
export const invoiceFormInput = v.object({
  ...invoiceInput.entries,
  dueOn: v.pipe(v.string(), v.nonEmpty('input.required'), field.day),
});

export const paymentInput = v.object({
  id: v.nullish(field.uuid),
  amount: positiveAmount,
  method: field.choice(PAYMENT_METHODS),
});

export const invoiceEmailInput = v.object({ to: field.email });

export const invoiceListInput = v.object({
  ...searchPageInput.entries,
  unpaid: v.optional(field.choice(['true'])),
  overdue: v.optional(field.choice(['true'])),
  customerId: v.optional(v.pipe(field.id, v.toLowerCase())),
});
