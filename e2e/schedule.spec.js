import { at, chip, pane } from './board.js';
import { button, DESKTOP, expect, PHONE, shown, test } from './fixtures.js';

const DAY = '2030-06-13';
const SCHEDULE = `rides?date=${DAY}&view=schedule`;

const lane = (page, name) => page.getByRole('group', { name, exact: true });

const block = (within, { number }) => within.getByRole('button', { name: `· #${number} ·` });

async function drag(page, ride, laneName) {
  await block(page, ride).hover();
  await page.mouse.down();
  await page.mouse.move(1000, (await lane(page, laneName).boundingBox()).y + 30, { steps: 2 });
  await page.mouse.up();
}

test('a day is assigned on the schedule by dragging and by keys, and a move can be undone', async ({
  firm,
  open,
}) => {
  const { operator, dispatcher, sam } = firm;
  const dana = await firm.hire('driver', 'Dana Cole');
  const car = await operator.post('/cars', { name: 'Car 4', vehicleType: 'SUV', seats: 6 });
  await dispatcher.post('/time-off', {
    memberId: dana.id,
    from: at(DAY, '00:00'),
    to: at(DAY, '10:00'),
  });
  const night = await dispatcher.book({
    pickupAt: at('2030-06-12', '23:00'),
    durationMin: 120,
    driverId: sam.id,
  });
  const early = await dispatcher.book({ pickupAt: at(DAY, '08:00') });
  const noon = await dispatcher.book({ pickupAt: at(DAY, '12:00'), flightNumber: 'BA0178' });
  const page = await open(dispatcher, DESKTOP, SCHEDULE);
  await expect(block(lane(page, 'Sam Whitaker'), night)).toBeVisible();
  await expect(lane(page, 'Dana Cole')).toContainText('Off until 10:00 AM');

  await drag(page, early, 'Sam Whitaker');
  await expect(shown(page, 'moved to Sam Whitaker')).toBeVisible();
  expect(await sam.ride(early)).toMatchObject({ status: 'assigned', pickupAt: early.pickupAt });
  await button(page, 'Undo').click();
  await expect(shown(page, 'moved back to Unassigned')).toBeVisible();

  await drag(page, early, 'Dana Cole');
  await expect(page.getByRole('dialog')).toContainText('Dana Cole is off then');
  expect((await dispatcher.ride(early)).driverId).toBe(null);
  await button(page, 'Assign anyway').click();
  await expect(block(lane(page, 'Dana Cole'), early)).toContainText('Driver is off');

  await block(page, noon).focus();
  for (const key of ['m', 'ArrowDown', 'ArrowDown']) await page.keyboard.press(key);
  await expect(page.getByRole('button', { name: /^Move .* to Sam Whitaker/ })).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(block(lane(page, 'Sam Whitaker'), noon)).toBeFocused();
  await expect(block(page, noon)).toHaveAccessibleName(/Not seen/);
  await sam.post(`/reservations/${noon.id}/seen`, await sam.ride(noon));
  await expect(block(page, noon)).not.toHaveAccessibleName(/Not seen/);

  await page.getByRole('tab', { name: 'Cars' }).click();
  await drag(page, noon, 'Car 4');
  await expect.poll(async () => (await dispatcher.ride(noon)).carId).toBe(car.id);

  await page.getByRole('searchbox').fill('ba178');
  await expect(page.getByTestId('ride-block')).toHaveCount(1);
  await block(page, noon).click();
  await expect(pane(page)).toContainText(`Trip #${noon.number}`);
});

test(
  'on a phone a ride is moved by tapping, and never over a colleague’s change',
  { tag: '@detail' },
  async ({ firm, open }) => {
    const { operator, dispatcher, sam } = firm;
    await firm.hire('driver', 'Dana Cole');
    const ride = await dispatcher.book({ pickupAt: at(DAY, '15:00') });
    const page = await open(dispatcher, PHONE, SCHEDULE);
    const toDana = page.getByRole('button', { name: /^Move .* to Dana Cole/ });

    await expect(block(page, ride)).toBeInViewport();
    await block(page, ride).tap();
    await operator.edit(ride, { driverId: sam.id });
    await toDana.tap();
    await expect(shown(page, 'was not moved: This ride was changed by someone else')).toBeVisible();

    await block(lane(page, 'Sam Whitaker'), ride).tap();
    await toDana.tap();
    await expect(shown(page, 'moved to Dana Cole')).toBeVisible();
  },
);

test(
  'field case 18: six of a sick driver’s nine rides go to another in one action',
  { tag: '@detail' },
  async ({ firm, open }) => {
    const { dispatcher, sam } = firm;
    const dana = await firm.hire('driver', 'Dana Cole');
    const rides = [];
    for (let hour = 10; hour < 19; hour += 1)
      rides.push(
        await dispatcher.book({
          pickupAt: at(DAY, `${hour}:00`),
          durationMin: 30,
          driverId: sam.id,
        }),
      );
    const { cursor } = await dana.get('/changes');
    const page = await open(dispatcher, DESKTOP, `rides?date=${DAY}&driver=${sam.id}`);
    const dialog = page.getByRole('dialog');

    await button(page, 'Select').click();
    for (const { number } of rides.slice(0, 6))
      await page.getByRole('checkbox', { name: `#${number}` }).click();
    await button(page, 'Assign').click();
    await dialog.getByRole('button', { name: 'Dana Cole' }).click();
    await expect(dialog).toHaveCount(0);
    const { reservations, notices } = await dana.get(`/changes?since=${cursor}`);
    expect([reservations.length, notices.length]).toEqual([6, 1]);

    await expect(chip(page, 'All 3')).toBeVisible();
    await button(page, 'Select').click();
    await button(page, 'Select all').click();
    await button(page, 'Cancel rides').click();
    await sam.setStatus(rides[8], 'on_the_way');
    await button(dialog, 'Cancel 3 rides').click();
    await expect(dialog).toContainText('1 ride was left as it was');
    await button(dialog, 'Done').click();
    await expect(chip(page, 'Cancelled 2')).toBeVisible();

    await page.emulateMedia({ media: 'print' });
    await expect(page.getByRole('heading')).toHaveText(['Thursday, June 13 · Sam Whitaker']);
    await expect(page.getByRole('row')).toHaveCount(4);
    await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(255, 255, 255)');
  },
);
