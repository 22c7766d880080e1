import { button, DESKTOP, expect, PHONE, shown, test } from './fixtures.js';
import { fill, row, stored } from './steps.js';

test(
  'the form says under whom a ride is filed, Book again starts from the profile, and a duplicate is merged',
  { tag: '@detail' },
  async ({ firm: { operator, dispatcher }, open }) => {
    const ana = await operator.post('/customers', { name: 'Ana López', notes: 'Needs a PO' });
    const page = await open(dispatcher, DESKTOP, 'reservation');
    const phone = page.getByLabel('Customer phone');

    await fill(page, {
      'Pickup time': '18:30',
      'Pickup address': '200 West St',
      'Drop-off address': '768 5th Ave',
      'Customer phone': '646 555 0177',
      'Customer name': 'ana lopez',
    });
    await expect(shown(page, 'New customer · or pick one that you have:')).toBeVisible();
    await page.getByRole('menuitem', { name: 'Ana López' }).click();
    await expect(shown(page, 'Customer notes · Needs a PO')).toBeVisible();
    await expect(phone).toHaveValue('646 555 0177');
    await button(page, 'Save').click();
    await expect(button(page, 'Book again')).toBeVisible();

    await operator.patch(`/customers/${ana.id}`, { name: 'Ana Ruiz', phone: '646 555 0188' });
    const [ride] = (await operator.get(`/customers/${ana.id}/rides`)).reservations;
    await operator.setStatus(ride, 'completed');
    await operator.patch(`/customers/${ana.id}`, { phone: '646 555 0199' });
    await page.goto(`reservation?copyOf=${ride.id}`);
    await expect(shown(page, 'Filed under · Ana Ruiz')).toBeVisible();
    await expect(phone).toHaveValue('646 555 0199');

    const lines = [{ description: 'Transfer', amount: 9000, reservationId: ride.id }];
    await operator.post('/invoices', { customerId: ana.id, lines });
    await page.goto(`reservation/${ride.id}`);
    await fill(page, { 'Customer name': 'Ruiz & Co' });
    await button(page, 'Save').click();
    await expect(shown(page, 'It is on invoice 1 to Ana Ruiz')).toBeVisible();
    await button(page, 'Move it').click();
    await expect(button(page, 'Book again')).toBeVisible();

    await page.goto(`customers/${ana.id}`);
    await expect(shown(page, 'No rides yet')).toBeVisible();
    await button(page, 'Merge a duplicate').click();
    await page.getByRole('dialog').getByRole('textbox').fill('ruiz');
    await row(page.getByRole('dialog'), 'Ruiz & Co').click();
    await button(page, 'Merge').click();
    await expect(row(page, 'Trip #1001')).toBeVisible();
  },
);

test(
  'erasing a customer says first what stays, and takes them off a driver’s phone',
  { tag: '@detail' },
  async ({ firm: { operator, sam }, open }) => {
    const ride = await operator.book({ driverId: sam.id });
    const { customer } = await operator.get(`/reservations/${ride.id}/customer`);
    const lines = [{ description: 'Deposit', amount: 5000 }];
    await operator.post('/invoices', { customerId: customer.id, lines });
    await operator.setStatus(ride, 'completed');
    const phone = await open(sam, PHONE);
    await expect.poll(() => stored(phone)).toContain('Okafor');

    const page = await open(operator, DESKTOP, 'customers');
    await row(page, 'Northgate Capital').click();
    await button(page, 'Erase customer').click();
    await expect(page.getByRole('dialog')).toContainText(/is on no invoice.*invoice stays/);
    await button(page, 'Erase').click();
    await expect(shown(page, 'No customers yet')).toBeVisible();
    await expect.poll(() => stored(phone)).not.toContain('Okafor');

    await page.goto(`trip/${ride.id}`);
    await expect(shown(page, 'Customer’s details erased')).toBeVisible();
    await expect(page.locator('body')).not.toContainText(/Okafor|Northgate|JFK/);
  },
);
