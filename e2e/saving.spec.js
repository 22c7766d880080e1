import { RATES } from '../testing/billing.js';
import { button, DESKTOP, expect, PHONE, shown, signIn, test } from './fixtures.js';
import { field, fill, loseAnswer, row } from './steps.js';

const TRIP = {
  'Pickup date': '2030-06-20',
  'Pickup time': '09:00',
  'Pickup address': '1 A St',
  'Drop-off address': '2 B St',
};

test(
  'a half-typed ride outlasts its sign-in, and stops for a change of timezone',
  { tag: '@detail' },
  async ({ firm: { operator, dispatcher }, open }) => {
    const password = 'another long password';
    const page = await open(dispatcher, PHONE, 'reservation');
    await fill(page, { 'Customer name': 'Halden', ...TRIP });
    await operator.patch(`/members/${dispatcher.id}`, { password });
    await operator.patch('/company', { timezone: 'America/Chicago' });
    await expect(button(page, 'Sign In')).toBeVisible();
    await signIn(page, dispatcher, password);

    await expect(field(page, 'Pickup address')).toHaveValue('1 A St');
    await button(page, 'Save').dblclick({ delay: 100 });
    await expect(shown(page, 'New York → Chicago')).toBeVisible();
    await button(page, 'Save').click();
    await expect(shown(page, 'Trip #1001')).toBeVisible();
    expect((await operator.get('/reservations')).reservations).toMatchObject([
      { pickupAt: '2030-06-20T14:00:00.000Z' },
    ]);
  },
);

test(
  'during a slow save nothing can be typed or picked',
  { tag: '@detail' },
  async ({ firm, open }) => {
    const page = await open(firm.dispatcher, PHONE, 'reservation');
    await fill(page, { 'Customer name': 'Halden', ...TRIP });
    const held = new Promise((resolve) => page.route('**/reservations', resolve));
    await button(page, 'Save').click();
    const request = await held;

    await expect(field(page, 'Notes for the driver')).not.toBeEditable();
    await row(page, 'Vehicle type:').click();
    // An open list would cover Cancel.
    await button(page, 'Cancel').click();
    await expect(page.getByRole('menuitem')).toHaveCount(0);
    await button(page, 'Keep editing').click();
    await request.continue();
    await expect(shown(page, 'Trip #1001')).toBeVisible();
  },
);

test(
  'an invoice, a payment and a booking say when a correction came after their lost answer',
  { tag: '@detail' },
  async ({ firm: { operator, company }, open }) => {
    async function sendThenCorrect(page, url, label, correction) {
      await loseAnswer(page, url);
      await button(page, label).click();
      await expect(shown(page, /may have been saved|did reach the server/)).toBeVisible();
      await fill(page, correction);
      await button(page, label).click();
      await expect(shown(page, 'not applied')).toBeVisible();
    }
    await operator.put('/rates', RATES);
    const customer = await operator.post('/customers', { name: 'Ann Lee' });
    const desk = await open(operator, DESKTOP, `customers/${customer.id}/invoice`);
    await row(desk, 'another line').click();
    await fill(desk, { Description: 'Ride', 'Amount (USD)': '1000' });
    await sendThenCorrect(desk, '**/invoices', 'Issue invoice', { 'Amount (USD)': '1200' });

    const { invoices } = await operator.get('/invoices');
    expect(invoices).toHaveLength(1);
    const phone = await open(operator, PHONE, `invoices/${invoices[0].id}`);
    await button(phone, 'Record payment').click();
    await sendThenCorrect(phone, '**/payments', 'Save', { 'Amount (USD)': '100' });

    const visitor = await open(null, PHONE, `book/${company.id}`);
    await fill(visitor, { ...TRIP, Name: 'Vi Tran', Email: 'vi@example.com' });
    const correction = { 'Pickup time': '21:00' };
    await sendThenCorrect(visitor, `**/book/${company.id}`, 'Request this ride', correction);
  },
);
