import AxeBuilder from '@axe-core/playwright';
import { clockOf, dayOf } from '../rules/time.js';
import { RATES } from '../testing/billing.js';
import { inHours } from '../testing/firm.js';
import { test as base, button, DESKTOP, expect, PHONE, shown } from './fixtures.js';
import { choose, driveTrip, fill, row, tab } from './steps.js';

const test = base.extend({
  environment: ({ mailbox, gateway }, use) =>
    use({
      SMTP_URL: mailbox.url,
      SMS_GATEWAY_URL: gateway.url,
      PUBLIC_URL: 'https://dispatch.example.com',
    }),
});

const press = (page, name) => row(page, name).click();

async function saveDialog(page, values) {
  await fill(page, values);
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(violations.filter(({ impact }) => /serious|critical/.test(impact))).toEqual([]);
}

test('the whole business: quote, booking, dispatch, notices, invoice and payment', async ({
  firm,
  open,
  mailbox,
  gateway,
}) => {
  await firm.operator.put('/message-settings', {
    email: ['confirmed'],
    text: ['on_the_way'],
    driverNews: false,
  });
  const [office, phone] = await Promise.all([open(firm.operator, DESKTOP), open(firm.sam, PHONE)]);
  const goToTab = (name) => tab(office, name).click();

  await test.step('the operator sets rates and opens the booking page', async () => {
    await goToTab('Settings');
    await press(office, 'Rates, booking and payments');
    await press(office, 'Add vehicle type');
    await saveDialog(office, { Seats: '3', 'Hourly rate (USD)': '$90', 'Minimum hours': '2' });
    await press(office, 'Add flat price');
    await saveDialog(office, { 'Route name': 'JFK to Manhattan', 'Price (USD)': '145,50' });
    await press(office, 'Card payment link');
    await saveDialog(office, { 'Card payment link': 'pay.example.com/{amount}?ref={number}' });
    await press(office, 'Booking page');
    await office.getByRole('checkbox', { name: 'Take bookings online' }).click();
    await saveDialog(office, { 'Minimum notice (hours)': '1' });
    await button(office, 'Back').click();
    await goToTab('Rides');
  });

  const visitor = await open(null, PHONE, `book/${firm.company.id}`);
  await test.step('a visitor gets quotes and books', async () => {
    const quotes = {
      'Hourly hire': '$270.00',
      'Another trip': 'Price on request',
      'JFK to Manhattan': '$145.50',
    };
    for (const [kind, quote] of Object.entries(quotes)) {
      await choose(visitor, 'Kind of trip', kind);
      await expect(visitor.getByRole('status')).toContainText(quote);
    }
    const pickupIn = (hours, at = inHours(hours)) => ({
      'Pickup date': dayOf(at, firm.company.timezone),
      'Pickup time': clockOf(at, firm.company.timezone),
    });
    await fill(visitor, {
      ...pickupIn(0.5),
      'Pickup address': 'JFK Terminal 4',
      'Drop-off address': '768 5th Ave',
      Name: 'Amara Okafor',
      Email: 'amara@example.com',
      Phone: '(917) 555-0123',
    });
    await button(visitor, 'Request this ride').click();
    await expect(shown(visitor, 'Book at least 1 hour ahead')).toBeInViewport();
    await expectAccessible(visitor);
    await fill(visitor, pickupIn(3));
    await button(visitor, 'Request this ride').click();
    await expect(shown(visitor, 'Request received')).toBeInViewport();
  });

  await test.step('the office sees it arrive and assigns it, which confirms it', async () => {
    await press(office, /Amara Okafor.*Booked online/);
    await expect(shown(office, 'Customer · Booked online')).toBeVisible();
    await expect(shown(office, 'Quoted online for “JFK to Manhattan”')).toBeVisible();
    await button(office, 'Assign driver').click();
    await button(office.getByRole('dialog'), 'Sam Whitaker').click();
    expect((await mailbox.next()).subject).toContain('Ride #1001 is confirmed');
  });

  await test.step('the driver completes it, and the customer is texted', async () => {
    const texts = () => gateway.textsTo('+19175550123').join();
    await driveTrip(phone, () => expect.poll(texts).toContain('Sam Whitaker, is on the way'));
    await expect(row(office, /Amara Okafor.*Completed/)).toBeVisible();
  });

  await test.step('the office issues the invoice and emails it', async () => {
    await goToTab('Customers');
    await press(office, 'Amara Okafor');
    await button(office, 'New invoice').click();
    await press(office, /Trip #1001/);
    await press(office, 'Add waiting, tolls or another line');
    await fill(office, { Description: 'Tolls', 'Amount (USD)': '12.5', 'Tax (%)': '8.875' });
    await expect(shown(office, '$172.02')).toBeVisible();
    await button(office, 'Issue invoice').click();
    await button(office, 'Email invoice').click();
    await expect(office.getByLabel('Email', { exact: true })).toHaveValue('amara@example.com');
    await button(office, 'Send').click();
  });

  await test.step('the customer can pay by card, and the office records it', async () => {
    await visitor.goto(/\/invoice\/\S+/.exec((await mailbox.next()).text)[0]);
    const payByCard = visitor.getByRole('link', { name: 'Pay by card' });
    await expect(payByCard).toHaveAttribute('href', 'https://pay.example.com/172.02?ref=1');
    await expect(payByCard).toHaveCSS('background-color', 'rgb(255, 193, 7)');

    await button(office, 'Record payment').click();
    await saveDialog(office, {});
    await visitor.reload();
    for (const page of [office, visitor]) {
      await expect(shown(page, 'Paid', { exact: true })).toBeVisible();
    }
    await expect(payByCard).toHaveCount(0);
  });
});

test(
  'a dispatcher books a known customer, prices the ride, and undoes a wrong payment and invoice',
  { tag: '@detail' },
  async ({ firm, open }) => {
    await firm.operator.put('/rates', { ...RATES, currency: 'JPY', taxPercent: 10 });
    const ines = await firm.operator.post('/customers', {
      name: 'Inés Duarte',
      email: 'ines@example.com',
    });
    const page = await open(firm.dispatcher, PHONE, 'reservation');

    await fill(page, {
      'Pickup date': '2030-06-20',
      'Pickup time': '14:30',
      'Pickup address': '200 West St',
      'Drop-off address': '768 5th Ave',
      'Customer name': 'ines',
    });
    await page.getByRole('menuitem', { name: 'Inés Duarte' }).click();
    await expect(page.getByLabel('Customer email')).toHaveValue('ines@example.com');
    await button(page, 'Save').click();
    await button(page, 'Set price').click();
    await saveDialog(page, { 'Price (JPY)': '12,000' });

    await page.goto(`customers/${ines.id}`);
    await button(page, 'Edit').click();
    await page.getByRole('checkbox', { name: 'Opted out of notices' }).click();
    await saveDialog(page, { 'Notes for the office': 'Pays by transfer' });
    expect(await firm.operator.get(`/customers/${ines.id}`)).toEqual({
      ...ines,
      notes: 'Pays by transfer',
      optedOut: true,
    });

    await button(page, 'New invoice').click();
    await press(page, /Trip #1001/);
    await button(page, 'Issue invoice').click();
    await button(page, 'Record payment').click();
    await saveDialog(page, { 'Amount (JPY)': '5000' });

    await page.goto('invoices');
    await press(page, '¥8,200 left of ¥13,200');
    for (const action of ['Reverse', 'Void invoice']) {
      await button(page, action).click();
      await button(page.getByRole('dialog'), action).click();
      await expect(page.getByRole('dialog')).toHaveCount(0);
    }
    await expect(shown(page, 'Voided by Kim Reyes')).toBeVisible();
    await button(page, 'Back').click();
    await expect(shown(page, 'No unpaid invoices')).toBeVisible();
  },
);
