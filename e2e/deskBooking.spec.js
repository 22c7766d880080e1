import { button, expect, shown, test } from './fixtures.js';
import { field } from './steps.js';

const DESK = { viewport: { width: 1440, height: 900 } };

test('a series is booked by keyboard beside the live board, then edited and cancelled from a ride on', async ({
  firm,
  open,
}) => {
  const { dispatcher, sam } = firm;
  const other = await dispatcher.book({ driverId: sam.id, pickupAt: '2030-06-20T18:00-04:00' });
  const page = await open(dispatcher, DESK);
  const { keyboard } = page;
  async function tabTo(control) {
    for (let presses = 0; presses < 20; presses += 1) {
      if (await control.evaluate((element) => element === document.activeElement)) break;
      await keyboard.press('Tab');
    }
    await expect(control).toBeFocused();
  }
  async function typeIn(values) {
    for (const [label, text] of Object.entries(values)) {
      await tabTo(field(page, label));
      await keyboard.type(text);
    }
  }

  await keyboard.press('n');
  await expect(field(page, 'Customer name')).toBeFocused();
  await typeIn({
    'Customer name': 'Halden',
    'Pickup date': '0620',
    'Pickup time': '0715A',
    Duration: '1.5',
    'Pickup address': '1 A St',
    'Drop-off address': '3 C St',
  });
  await tabTo(button(page, 'Add stop'));
  await keyboard.press('Enter');
  await keyboard.type('2 B St');
  await tabTo(button(page, 'Vehicle type: Sedan'));
  await keyboard.press('v');
  await tabTo(button(page, 'Driver: Unassigned'));
  await keyboard.press('ArrowDown');
  await expect(page.getByRole('menuitem', { name: 'Sam Whitaker' })).toBeVisible();
  await keyboard.press('s');
  await keyboard.press('Enter');
  await typeIn({ Price: '135' });
  await tabTo(page.getByRole('checkbox', { name: 'Thu' }));
  await keyboard.press('Space');
  await typeIn({ 'Repeat until': '07042030' });

  await sam.setStatus(other, 'on_the_way');
  await expect(page.getByRole('region', { name: 'Rides' })).toContainText('On The Way');
  for (const part of [field(page, 'Customer name'), shown(page, '3 rides, from Thu, Jun 20')])
    await expect(part).toBeInViewport({ ratio: 1 });
  await keyboard.press('Control+Enter');
  await expect(page.getByRole('heading', { name: 'Trip #1002' })).toBeVisible();

  const following = page.getByRole('radio', { name: 'This and those that follow' });
  await button(page, 'Edit').click();
  await expect(field(page, 'Price')).toHaveValue('135.00');
  await field(page, 'Bags').fill('2');
  await button(page, 'Save').click();
  await following.click();
  await button(page.getByRole('dialog'), 'Save').click();
  await button(page, 'Cancel Ride').click();
  await following.click();
  await button(page.getByRole('dialog'), 'Cancel Ride').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  const { reservations } = await dispatcher.get('/reservations?status=cancelled');
  expect(reservations).toMatchObject(
    ['06-20', '06-27', '07-04'].map((day) => ({
      pickupAt: `2030-${day}T11:15:00.000Z`,
      durationMin: 90,
      stops: [{ text: '2 B St' }],
      vehicleType: 'Van',
      driverId: sam.id,
      bags: 2,
    })),
  );
});
