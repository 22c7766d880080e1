import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { recordPayment, reversePayment, totalsOf, voidInvoice } from '../billing/invoice.js';
import { decimalsOf, majorUnits, parseAmount } from '../billing/money.js';
import { paymentUrl } from '../billing/paymentLink.js';
import { quoteFor, withCurrency } from '../billing/quote.js';
import { DEFAULT_RATES, priceInput, ratesInput } from '../input/billing.js';
import { check } from '../input/check.js';
import { LIMITS } from '../limits.js';

const holds = (...parts) => fc.assert(fc.property(...parts), { seed: 7, numRuns: 300 });
const amounts = fc.oneof(fc.nat(2_000_000), fc.integer({ min: 0, max: LIMITS.amount }));

test('an amount reads back from the way any country writes it', () => {
  const locales = ['en-US', 'en-IN', 'es-ES', 'es-MX', 'es-CL', 'de-CH', 'fr-FR'];
  holds(
    amounts,
    fc.constantFrom('USD', 'EUR', 'JPY', 'CLP', 'KWD'),
    fc.constantFrom(...locales),
    fc.constantFrom('decimal', 'currency'),
    fc.constantFrom('code', 'narrowSymbol'),
    (amount, currency, locale, style, currencyDisplay) => {
      const options = { style, currency, currencyDisplay };
      const text = majorUnits(amount, currency).toLocaleString(locale, {
        ...options,
        minimumFractionDigits: decimalsOf(currency),
      });
      assert.equal(parseAmount(text, currency, (0.5).toLocaleString(locale)[1]), amount, text);
    },
  );
});

test('amounts as people type them', () => {
  const cases = [
    ['USD', 8500, ['85', ' $85 ', '85.', '85.0', '85,00', 'usd 85', 'US$85', '85 US$', '８５']],
    ['USD', 125050, ['1,250.50', '1.250,50', '1 250,5', '1250.5']],
    ['USD', 125000, ['1,250']],
    ['USD', 29, ['.29', '0.29']],
    ['JPY', 12000, ['12,000', '¥12000', '12000.00']],
    ['KWD', 1250, ['1.250', '1.25', '1,25']],
    ['USD', null, ['', '  ']],
    ['USD', -2000, ['-20', '−$20', '$-20.00', '- 20', '(20.00)']],
    [
      'USD',
      NaN,
      ['12.345', '1.000', '--5', '5-6', '-', '1e3', '5k', '5k$', '$', '1,2,3', '12 50', '5 euros'],
    ],
    ['JPY', NaN, ['12.5']],
  ];
  for (const [currency, amount, texts] of cases) {
    for (const text of texts) assert.equal(parseAmount(text, currency, '.'), amount, text);
  }
  assert.equal(parseAmount('1.250', 'EUR', ','), 125000);
});

test('an amount with another currency’s symbol or code is refused for that reason', () => {
  const faultOf = (text, currency) => {
    const { refusal } = check(priceInput, { total: parseAmount(text, currency, '.') });
    return refusal?.fields.total.key;
  };
  const others = { USD: ['€50', '50 €', '-£50', 'EUR 50', 'CA$50'], CAD: ['US$50'], EUR: ['$50'] };
  const own = {
    CAD: ['$50', 'C$50', 'CA$50', '50 cad'],
    DOP: ['RD$50'],
    BRL: ['R$50'],
    TWD: ['NT$50'],
  };
  for (const [currency, texts] of Object.entries(others))
    for (const text of texts) assert.equal(faultOf(text, currency), 'rates.faults.otherCurrency');
  for (const [currency, texts] of Object.entries(own))
    for (const text of texts) assert.equal(faultOf(text, currency), undefined, text);
});

test('tax is the exact share of the subtotal, rounded half up once', () => {
  const lines = fc.array(fc.record({ amount: amounts }), { minLength: 1 });
  holds(lines, fc.nat(1_000_000), (lines, millionths) => {
    const { subtotal, tax, total } = totalsOf(lines, millionths / 10_000);
    const excess = BigInt(tax) * 1_000_000n - BigInt(subtotal) * BigInt(millionths);
    assert.ok(excess > -500_000n && excess <= 500_000n);
    assert.equal(total, subtotal + tax);
  });
  // 3000 × 1.15% is 34.5, which floating point makes 34.49999999999999.
  assert.equal(totalsOf([{ amount: 3000 }], 1.15).tax, 35);
  assert.equal(totalsOf([{ amount: 5 }, { amount: 5 }, { amount: 5 }], 10).tax, 2);
});

test('hourly hire costs the minimum, and pro rata above it', () => {
  holds(fc.nat(1e7), fc.nat(16), fc.integer({ min: 1, max: 2000 }), (hourly, halves, minutes) => {
    const rates = { vehicles: [{ vehicleType: 'SUV', seats: 6, hourly, minHours: halves / 2 }] };
    const trip = { serviceType: 'hourly', vehicleType: 'suv', durationMin: minutes };
    const charged = Math.max(minutes, halves * 30);
    const excess = quoteFor(rates, { ...trip, passengerCount: 6 }).total * 60 - hourly * charged;
    assert.ok(excess > -30 && excess <= 30);
    assert.equal(quoteFor(rates, { ...trip, passengerCount: 7 }).total, null);
  });
});

test('prices keep their figures in another currency', () => {
  const rates = {
    currency: 'USD',
    vehicles: [{ hourly: 9050 }, { hourly: null }],
    routes: [{ price: 18500 }],
  };
  assert.deepEqual(withCurrency(rates, 'JPY').vehicles, [{ hourly: 91 }, { hourly: null }]);
  assert.deepEqual(withCurrency(rates, 'KWD').routes, [{ price: 185000 }]);
});

test('no run of payments, reversals and voiding overpays an invoice or loses an entry', () => {
  const id = fc.nat(5);
  const steps = fc.oneof(
    {
      weight: 6,
      arbitrary: fc.tuple(fc.constant(recordPayment), fc.record({ id, amount: fc.nat(70) })),
    },
    { weight: 3, arbitrary: fc.tuple(fc.constant(reversePayment), id) },
    fc.constant([voidInvoice]),
  );
  const context = { by: { displayName: 'Kim' }, now: '2030-01-01T00:00:00.000Z' };
  holds(fc.array(steps), (steps) => {
    let invoice = { total: 100, balance: 100, payments: [], voidedAt: null };
    for (const [rule, input] of steps) {
      const after = rule(invoice, input, context);
      if (after.refusal) continue;
      const paid = after.payments.reduce((sum, it) => sum + (it.reversedAt ? 0 : it.amount), 0);
      assert.ok(after.balance >= 0 && after.payments.length >= invoice.payments.length);
      assert.equal(after.balance + paid, after.voidedAt ? 0 : 100);
      assert.deepEqual(rule(after, input, context), after);
      invoice = after;
    }
  });
});

test('a payment link is a web page or is refused', () => {
  const read = (paymentLink) => check(ratesInput, { ...DEFAULT_RATES, paymentLink });
  const urlOf = (link, currency = 'USD') =>
    paymentUrl(read(link).value.paymentLink, { balance: 12050, currency, number: 7 });

  assert.equal(urlOf('pay.example/me/{Amount}{currency}'), 'https://pay.example/me/120.50USD');
  assert.equal(
    urlOf('https://p.example/?c={cents}&n=%7Bnumber%7D'),
    'https://p.example/?c=12050&n=7',
  );
  assert.equal(urlOf('https://p.example/x', 'KWD'), 'https://p.example/x?amount=12.050&invoice=7');
  const refused = [
    'javascript:alert(1)',
    ' JaVa\tScript:alert(1)//https://p.example',
    'data:text/html,x',
    'http://p.example',
    'https://p.example@other.example',
    'https://{number}.example',
    'https://p.example/{constructor}',
  ];
  for (const link of refused) assert.ok(read(link).refusal?.fields.paymentLink, link);
});
