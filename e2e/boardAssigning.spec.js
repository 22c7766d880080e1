import { at, chip, row } from './board.js';
import { button, DESKTOP, expect, PHONE, shown, test } from './fixtures.js';
import { choose } from './steps.js';

const DAY = '2090-06-23';

test(
  'the driver picker shows who is busy, and an overlap warns but can be overridden',
  { tag: '@detail' },
  async ({ firm, open }) => {
    const { dispatcher, sam } = firm;
    const ana = await firm.hire('driver', 'Ána Núñez');
    await dispatcher.book({
      pickupAt: at('2090-06-20', '09:00'),
      durationMin: 4 * 24 * 60,
      driverId: ana.id,
    });
    const ride = await dispatcher.book({ customerName: 'Priya Raman', pickupAt: at(DAY, '14:00') });
    const busy = 'Busy Tue, Jun 20, 2090, 9:00 AM – Sat, Jun 24, 2090, 9:00 AM · #1001';
    const page = await open(dispatcher, PHONE, `rides?date=${DAY}`);
    const dialog = page.getByRole('dialog');

    await button(page, 'Pick a driver for #1002').click();
    await expect(button(dialog, 'Sam Whitaker')).toBeVisible();
    await dialog.getByLabel('Search drivers').fill('NUNEZ');
    await expect(button(dialog, 'Sam Whitaker')).toHaveCount(0);
    await button(dialog, `Ána Núñez ${busy}`).click();
    await expect(dialog).toContainText('Ána Núñez is busy then');
    expect((await dispatcher.ride(ride)).driverId).toBe(null);
    await button(dialog, 'Assign anyway').click();
    await expect(row(page, 'Priya Raman')).toContainText('Double-booked with #1001');

    await row(page, 'Priya Raman').click();
    await button(page, 'Reassign').click();
    await expect(button(dialog, 'Sam Whitaker')).toBeVisible();
    await dispatcher.edit(ride, { driverId: null });
    await expect(dialog).toContainText('Scheduled');
    await button(dialog, 'Sam Whitaker').click();
    await expect(dialog).toContainText('This ride was changed by someone else');
    await button(dialog, 'Sam Whitaker').click();
    await expect(dialog).toHaveCount(0);
    expect((await dispatcher.ride(ride)).driverId).toBe(sam.id);

    await button(page, 'Edit').click();
    await button(page, 'Driver: Sam Whitaker').click();
    await page.getByRole('menuitem', { name: busy }).click();
    await expect(shown(page, 'The two trips overlap')).toBeVisible();
    await page.getByLabel('Pickup date').fill('2090-06-24');
    await expect(shown(page, 'The two trips overlap')).toHaveCount(0);
  },
);

test(
  'a large selection’s hints say what they cover, and the chosen driver is checked for every ride',
  { tag: '@detail' },
  async ({ firm: { dispatcher, sam }, open }) => {
    for (let hour = 0; hour < 21; hour += 1) {
      const clock = `${String(hour).padStart(2, '0')}:00`;
      await dispatcher.book({ pickupAt: at(DAY, clock), durationMin: 30 });
    }
    await dispatcher.post('/time-off', {
      memberId: sam.id,
      from: at(DAY, '20:00'),
      to: at(DAY, '21:00'),
    });
    const page = await open(dispatcher, DESKTOP, `rides?date=${DAY}`);
    const dialog = page.getByRole('dialog');

    await expect(chip(page, 'All 21')).toBeVisible();
    for (const name of ['Select', 'Select all', 'Assign']) await button(page, name).click();
    await expect(dialog).toContainText('Hints cover the first 20 rides');
    await dialog.getByRole('button', { name: 'Sam Whitaker' }).click();
    await expect(dialog).toContainText('Sam Whitaker is off then');
    await expect(dialog).toContainText('#1021');
  },
);

test(
  'before a trip that is under way starts again, the picker warns and the form asks',
  { tag: '@detail' },
  async ({ firm, open }) => {
    const { dispatcher, sam } = firm;
    const dana = await firm.hire('driver', 'Dana Cole');
    const ride = await sam.setStatus(await dispatcher.book({ driverId: sam.id }), 'on_the_way');
    const driverOfRide = async () => (await dispatcher.ride(ride)).driverId;
    const page = await open(dispatcher, PHONE);
    const dialog = page.getByRole('dialog');

    await row(page, 'Northgate Capital').click();
    await button(page, 'Reassign').click();
    await expect(shown(dialog, 'Sam Whitaker has already set off')).toBeInViewport();
    await button(dialog, 'Dana Cole').click();
    await expect(dialog).toHaveCount(0);
    await expect.poll(driverOfRide).toBe(dana.id);

    await dana.setStatus(ride, 'on_the_way');
    await expect(page.getByRole('list', { name: 'History' })).toContainText(
      /On The Way.*On The Way/,
    );
    await button(page, 'Edit').click();
    await choose(page, 'Driver', 'Sam Whitaker');
    await button(page, 'Save').click();
    await expect(dialog).toContainText('Dana Cole has already set off');
    await button(dialog, 'Reassign').click();
    await expect.poll(driverOfRide).toBe(sam.id);
  },
);
