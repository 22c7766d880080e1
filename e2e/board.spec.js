import { inHours } from '../testing/firm.js';
import { at, chip, listed, pane, row } from './board.js';
import { button, DESKTOP, expect, PHONE, shown, signIn, test } from './fixtures.js';

const [THURSDAY, FRIDAY] = ['2090-06-22', '2090-06-23'];

async function openAt(time, open, person, device) {
  const page = await open(null, device);
  await page.clock.install({ time });
  await signIn(page, person);
  return page;
}

test('acceptance check 2: an empty date shows "No rides on this date" with a schedule button', async ({
  firm,
  open,
}) => {
  const page = await open(firm.dispatcher, PHONE);
  await expect(shown(page, 'No rides on this date')).toBeVisible();
  await expect(button(page, 'Schedule a ride')).toBeVisible();

  await page.getByLabel('Date shown').fill(FRIDAY);
  await button(page, 'Schedule a ride').click();
  await expect(page.getByLabel('Pickup date')).toHaveValue(FRIDAY);
});

test(
  'a new company’s board leads to its first driver and its first ride',
  { tag: '@detail' },
  async ({ server, open }) => {
    const page = await open((await server.addFirm()).operator, DESKTOP);
    await button(page, 'Add your first driver').click();
    await expect(page.getByRole('heading', { name: 'Team' })).toBeVisible();
    await page.goBack();

    await button(page, 'Schedule a ride').click();
    await page.getByLabel('Customer name').fill('Halden Partners');
    await page.getByLabel('Pickup date').fill(FRIDAY);
    await page.getByLabel('Pickup time').fill('14:30');
    await page.getByLabel('Pickup address', { exact: true }).fill('200 West St');
    await page.getByLabel('Drop-off address', { exact: true }).fill('768 5th Ave');
    await button(page, 'Save').click();
    await button(page, 'Yes, save it').click();
    await expect(pane(page)).toContainText('Trip #1001');
    await button(page, 'Go to Fri, Jun 23, 2090').click();
    await expect(row(page, 'Halden Partners')).toContainText(
      /2:30 PM.*Unassigned.*1 · Sedan.*Scheduled/,
    );
  },
);

test(
  'field case 2: Friday’s list stays as it is when a Thursday ride changes',
  { tag: '@detail' },
  async ({ firm, open }) => {
    const { dispatcher, sam } = firm;
    const thursday = await dispatcher.book({ pickupAt: at(THURSDAY, '23:00'), driverId: sam.id });
    const friday = await dispatcher.book({ pickupAt: at(FRIDAY, '00:00') });
    const page = await open(dispatcher, DESKTOP, `rides?date=${FRIDAY}`);
    await expect.poll(() => listed(page)).toEqual(['Friday, June 23, 2090', friday.number]);

    await sam.setStatus(thursday, 'on_the_way');
    await dispatcher.book({ pickupAt: at(THURSDAY, '23:59'), durationMin: 1 });
    // Changes arrive in order, so once this one shows, Thursday's have been taken in.
    await dispatcher.setStatus(friday, 'cancelled');
    await expect(chip(page, 'Cancelled 1')).toBeVisible();
    await expect(chip(page, 'All 1')).toBeVisible();
    await expect.poll(() => listed(page)).toEqual(['Friday, June 23, 2090', friday.number]);
  },
);

test(
  'field case 3: the board’s Today moves on at the company’s midnight',
  { tag: '@detail' },
  async ({ firm, open }) => {
    const { dispatcher, sam } = firm;
    const book = (day, clock) => dispatcher.book({ pickupAt: at(day, clock), driverId: sam.id });
    const done = await dispatcher.setStatus(await book(THURSDAY, '09:00'), 'completed');
    const running = await dispatcher.setStatus(await book(THURSDAY, '23:00'), 'in_progress');
    const early = await book(FRIDAY, '05:00');
    const late = await book(FRIDAY, '18:00');

    const page = await openAt(at(THURSDAY, '23:50'), open, dispatcher, DESKTOP);
    await expect(shown(page, 'Today · Thu, Jun 22')).toBeVisible();
    await expect
      .poll(() => listed(page))
      .toEqual(['Thursday, June 22', done.number, running.number, 'Friday, June 23', early.number]);

    await page.clock.fastForward('15:00');
    await expect(shown(page, 'Today · Fri, Jun 23')).toBeVisible();
    await expect
      .poll(() => listed(page))
      .toEqual(['Thursday, June 22', running.number, 'Friday, June 23', early.number, late.number]);
  },
);

test(
  'Needs attention follows the clock, the team and the drivers, whatever date is shown',
  { tag: '@detail' },
  async ({ firm, open }) => {
    const { dispatcher, operator, sam } = firm;
    await dispatcher.book({ customerName: 'Priya Raman', pickupAt: at(THURSDAY, '14:10') });
    const ride = await dispatcher.book({ pickupAt: at(THURSDAY, '12:40'), driverId: sam.id });
    await sam.post(`/reservations/${ride.id}/seen`, { version: ride.version });

    const page = await openAt(at(THURSDAY, '12:00'), open, dispatcher, PHONE);
    await expect(row(page, /Northgate Capital Seen Sam Whitaker/)).toBeVisible();
    await button(page, 'Next day').click();
    await chip(page, 'Needs attention 0').click();
    await expect(shown(page, 'Nothing needs attention')).toBeVisible();

    await page.clock.fastForward('15:00');
    await expect(row(page, 'Priya Raman')).toContainText('No driver · pickup in 1 h');
    await expect(row(page, 'Northgate Capital')).toContainText('Not on the way · pickup in');
    await sam.setStatus(ride, 'on_the_way');
    await expect(chip(page, 'Needs attention 1')).toBeVisible();
    await operator.patch(`/members/${sam.id}`, { active: false });
    await expect(row(page, 'Northgate Capital')).toContainText('Driver disabled');
  },
);

test(
  'the keys, filters and search work the table, and Back, reload and links keep its place',
  { tag: '@detail' },
  async ({ firm, open }) => {
    const { dispatcher, sam } = firm;
    await dispatcher.book({ pickupAt: at(THURSDAY, '08:00') });
    await dispatcher.book({ pickupAt: at(THURSDAY, '09:00'), driverId: sam.id });
    await dispatcher.book({ pickupAt: at(FRIDAY, '09:00'), driverId: sam.id });
    const tomas = { customerName: 'Tomás Lindqvist', customerPhone: '(646) 555-0199' };
    await dispatcher.book({ ...tomas, pickupAt: inHours(-23) });
    const numbers = async () => (await listed(page)).filter(Number.isInteger);

    const page = await open(dispatcher, DESKTOP, `rides?date=${THURSDAY}&span=year&filter=odd`);
    await expect.poll(numbers).toEqual([1001, 1002]);
    for (const [key, number] of [
      ['j', 1001],
      ['ArrowDown', 1002],
      ['k', 1001],
    ]) {
      await page.keyboard.press(key);
      await expect(pane(page)).toContainText(`Trip #${number}`);
    }

    await page.getByRole('switch', { name: 'Week' }).click();
    await expect.poll(numbers).toEqual([1001, 1002, 1003]);
    await chip(page, 'Scheduled 1').click();
    await expect.poll(numbers).toEqual([1001]);
    await page.goBack();
    await expect(chip(page, 'All 3')).toBeChecked();
    await button(page, 'Filter by driver: All drivers').click();
    await button(page, 'Sam Whitaker').click();
    await expect(page).toHaveURL(/driver=/);
    await page.reload();
    await expect.poll(numbers).toEqual([1002, 1003]);

    await button(pane(page), 'Edit').click();
    await page.getByLabel('Passenger count').fill('5');
    await button(page, 'Save').click();
    await expect(pane(page)).toContainText(/Trip #1001.*5 passengers/);
    await expect.poll(numbers).toEqual([1002, 1003]);

    await page.keyboard.press('/');
    await page.keyboard.type('TOMAS lind 646.555.0199');
    await expect.poll(numbers).toEqual([1004]);
    await page.keyboard.type(' nobody');
    await expect(shown(page, 'No rides match')).toBeVisible();
    await page.keyboard.press('Escape');
    await expect.poll(numbers).toEqual([1002, 1003]);

    await page.keyboard.press('n');
    await expect(page.getByLabel('Pickup date')).toHaveValue(THURSDAY);
    await page.goBack();
    await page.setViewportSize(PHONE.viewport);
    await expect(page).toHaveURL(/trip\//);
  },
);
