import { randomUUID } from 'node:crypto';
import { MINUTE, toInstant } from '../rules/time.js';
import { RATES } from '../testing/billing.js';
import { inHours } from '../testing/firm.js';
import { button, DESKTOP, expect, shown, test } from './fixtures.js';
import { field, fill, row } from './steps.js';

test(
  'month’s end: from Unbilled to an invoice with waiting, a toll and a discount, paid by check',
  { tag: '@detail' },
  async ({ firm: { operator }, open }) => {
    await operator.put('/rates', { ...RATES, taxPercent: 10, firstInvoiceNumber: 5001 });
    const pickupAt = inHours(-5);
    const ride = await operator.book({ pickupAt, reference: 'PO 7731', price: { total: 18500 } });
    const steps = { waiting_at_pickup: -5, in_progress: 40, completed: 100 };
    for (const [status, minutes] of Object.entries(steps))
      await operator.setStatus(ride, status, {
        at: toInstant(Date.parse(pickupAt) + minutes * MINUTE),
      });
    const toll = { id: randomUUID(), at: inHours(-4), kind: 'toll', amount: 1150 };
    await operator.post(`/reservations/${ride.id}/costs`, toll);
    await operator.setStatus(await operator.book({ pickupAt: inHours(-2) }), 'completed');

    const page = await open(operator, DESKTOP, 'rates');
    await row(page, 'Waiting').click();
    await fill(page, { 'Waiting rate per hour (USD)': '60' });
    await page.keyboard.press('Enter');
    await expect(shown(page, '$60.00 an hour, after 15 min free')).toBeVisible();

    await page.goto('invoices');
    await page.getByRole('radio', { name: 'Unbilled' }).click();
    await row(page, /Northgate Capital.*2 rides.*Without a price: #1002/).click();
    await expect(row(page, /Trip #1002.*No price · Wait unknown/)).toBeVisible();
    await row(page, /Trip #1001 · Ref. PO 7731.*Waiting, 25 min charged · \$25.00/).click();
    await page.getByRole('checkbox', { name: 'Not taxed' }).last().click();
    await button(page, 'Add a discount').click();
    await expect(field(page, 'Amount (USD)').last()).toBeFocused();
    await page.keyboard.type('20');
    await fill(page, { 'Due date': '2020-01-31', 'Bill-to address': '1 Main St' });
    await expect(shown(page, '$220.50')).toBeVisible();
    await button(page, 'Issue invoice').click();
    await expect(shown(page, 'Invoice 5001')).toBeVisible();

    await button(page, 'Back').click();
    await row(page, /Northgate Capital.*1 ride/).click();
    await expect(field(page, 'Bill-to address')).toHaveValue('1 Main St');
    await button(page, 'Back').click();
    await page.getByRole('radio', { name: 'Overdue' }).click();
    await row(page, /Overdue.*Due Jan 31, 2020/).click();
    await button(page, 'Record payment').click();
    await page.getByRole('radio', { name: 'Check' }).click();
    await field(page, 'Amount (USD)').press('Enter');
    await expect(shown(page, 'Paid', { exact: true })).toBeVisible();
  },
);

test(
  'the form flags a price that was set for another trip, until it is retyped',
  { tag: '@detail' },
  async ({ firm: { operator }, open }) => {
    const hire = { serviceType: 'hourly', vehicleType: 'Sedan', durationMin: 180 };
    const ride = await operator.book({ ...hire, price: { total: 27000 } });
    const page = await open(operator, DESKTOP, `reservation/${ride.id}`);
    const flag = shown(page, 'Check the price: it was set for Sedan · 3 h');
    await expect(field(page, 'Price')).toHaveValue('270.00');
    await expect(flag).toHaveCount(0);
    await fill(page, { Duration: '8 h' });
    await expect(flag).toBeVisible();
    await fill(page, { Price: '720' });
    await expect(flag).toHaveCount(0);
  },
);
