import { button, DESKTOP, expect, PHONE, shown, test } from './fixtures.js';

const boardRow = (page) => page.getByRole('button', { name: /Northgate Capital/ }).first();

test('acceptance check 5: a new trip appears in My Trips without a refresh', async ({
  firm,
  open,
}) => {
  const phone = await open(firm.sam, PHONE);
  await expect(shown(phone, 'No trips assigned')).toBeVisible();
  const stops = Array.from({ length: 25 }, (_, index) => `${index + 1} Museum Mile`);
  await firm.dispatcher.book({ driverId: firm.sam.id, stops });
  await expect(shown(phone, 'Amara Okafor')).toBeVisible();

  await expect(button(phone, 'Mark On The Way')).toBeInViewport();
  await phone.getByRole('button', { name: '25 stops' }).click();
  await expect(phone.getByRole('link', { name: '25 Museum Mile' })).toBeVisible();
});

test('acceptance check 6: the driver’s tap shows on the dispatcher’s list within 5 seconds', async ({
  firm,
  open,
}) => {
  const ride = await firm.dispatcher.book({ driverId: firm.sam.id });
  const [board, phone] = await Promise.all([open(firm.dispatcher, DESKTOP), open(firm.sam, PHONE)]);
  await expect(boardRow(board)).toContainText('Assigned');
  await button(phone, 'Mark On The Way').click();
  await expect(boardRow(board)).toContainText('On The Way', { timeout: 5000 });
  expect((await firm.dispatcher.ride(ride)).status).toBe('on_the_way');
});

test('acceptance check 11: another driver’s reservation is denied', async ({ firm, open }) => {
  const dana = await firm.hire('driver', 'Dana Cole');
  const ride = await firm.dispatcher.book({ driverId: dana.id });
  const phone = await open(firm.sam, PHONE, `trip/${ride.id}`);
  await expect(shown(phone, 'Access denied')).toBeVisible();
  await expect(phone.getByText('Amara Okafor')).toHaveCount(0);
});

test('acceptance check 12: a completed trip has no status button', async ({ firm, open }) => {
  const ride = await firm.dispatcher.setStatus(
    await firm.dispatcher.book({ driverId: firm.sam.id }),
    'in_progress',
  );
  const phone = await open(firm.sam, PHONE, `trip/${ride.id}`);
  await button(phone, 'Mark Completed').click();
  await button(phone, 'Complete trip').click();
  await expect(phone.getByRole('button', { name: /^Mark / })).toHaveCount(0);
  await expect(button(phone, 'Show Sign')).toBeVisible();
  await expect.poll(async () => (await firm.dispatcher.ride(ride)).status).toBe('completed');
});
