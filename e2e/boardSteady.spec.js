import { at, chip, listed, pane, row } from './board.js';
import { button, DESKTOP, expect, PHONE, shown, test } from './fixtures.js';

const DAY = '2090-06-23';

const guest = (hour) => `Guest at ${hour} h`;

const bookAt = ({ dispatcher }, hour) =>
  dispatcher.book({
    customerName: guest(hour),
    pickupAt: at(DAY, `${String(hour).padStart(2, '0')}:30`),
  });

/** Where a row has come to rest: a list places its rows over several frames. */
async function topOf(element) {
  await (await element.elementHandle()).waitForElementState('stable');
  return (await element.boundingBox()).y;
}

test(
  'a live change never moves the row under the mouse, takes the focus or closes what is open',
  { tag: '@detail' },
  async ({ firm, open }) => {
    const { dispatcher, sam } = firm;
    const rides = await Promise.all(Array.from({ length: 24 }, (_, hour) => bookAt(firm, hour)));
    const page = await open(dispatcher, DESKTOP, `rides?date=${DAY}`);
    const aimedAt = row(page, guest(10));
    await aimedAt.hover();
    await page.mouse.wheel(0, 200);
    await expect(row(page, guest(0))).not.toBeInViewport();
    await aimedAt.click();
    const top = await topOf(aimedAt);

    await dispatcher.book({ pickupAt: at(DAY, '00:00') });
    await dispatcher.book({ customerName: 'Priya Raman', pickupAt: at(DAY, '10:00') });
    await dispatcher.edit(rides[20], { pickupAt: at(DAY, '09:45') });
    await dispatcher.edit(rides[9], { driverId: sam.id });
    await sam.post(`/reservations/${rides[9].id}/report`, { kind: 'late' });
    await expect(row(page, guest(9))).toContainText('Report: Running late');
    expect(await topOf(aimedAt)).toBe(top);
    await expect(row(page, guest(20))).toBeInViewport();
    await expect(row(page, 'Priya Raman')).toBeInViewport();
    expect(await topOf(aimedAt)).toBe(top);
    await expect(aimedAt).toBeFocused();

    await button(pane(page), 'Assign driver').click();
    const search = page.getByLabel('Search drivers');
    await search.fill('sa');
    await dispatcher.edit(rides[10], { pickupAt: at('2090-06-25', '10:00') });
    await expect(page.getByRole('dialog')).toContainText('Jun 25');
    await expect.poll(() => listed(page)).not.toContain(rides[10].number);
    await expect(search).toBeFocused();
    await expect(search).toHaveValue('sa');
    await page.keyboard.press('Enter');
    await expect(page.getByRole('dialog')).toContainText('This ride was changed by someone else');
    await page.getByRole('dialog').getByRole('button', { name: 'Sam Whitaker' }).click();
    await expect(pane(page)).toContainText('Sam Whitaker');
  },
);

test(
  'cards keep their places while a finger is on them, and catch up once it lifts',
  { tag: '@detail' },
  async ({ firm, open }) => {
    const [first] = await Promise.all([bookAt(firm, 8), bookAt(firm, 9)]);
    const page = await open(firm.dispatcher, PHONE, `rides?date=${DAY}&filter=scheduled`);
    await expect(shown(page, 'Live', { exact: true })).toBeVisible();
    const top = await topOf(row(page, guest(9)));
    const screen = await page.context().newCDPSession(page);
    await screen.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      // Below the cards, since holding one would select it.
      touchPoints: [{ x: 8, y: top + 200 }],
    });

    await firm.dispatcher.edit(first, { driverId: firm.sam.id });
    await expect(chip(page, 'Scheduled 1')).toBeVisible();
    await expect(row(page, guest(8))).toContainText('Sam Whitaker');
    expect(await topOf(row(page, guest(9)))).toBe(top);

    await screen.send('Input.dispatchTouchEvent', { type: 'touchCancel', touchPoints: [] });
    await expect(row(page, guest(8))).toHaveCount(0);
  },
);

test(
  'Now and a link each find their ride in a long day, and the list keeps its place',
  { tag: '@detail' },
  async ({ firm, open }) => {
    const hours = [...Array(110).fill(1), 15, ...Array(20).fill(22)];
    const rides = await Promise.all(hours.map((hour) => bookAt(firm, hour)));
    const page = await open(firm.dispatcher, DESKTOP);
    // Or the open board would load the day as soon as its clock got there.
    await page.goto('about:blank');
    await page.clock.install({ time: at(DAY, '15:00') });
    const laterPage = new Promise((resolve) => page.route(/after=/, resolve));
    await page.goto('rides?date=2090-07-04');

    await button(page, 'Jump to now').click();
    await expect(chip(page, 'All 100')).toBeVisible();
    await (await laterPage).continue();
    await expect(row(page, guest(15))).toBeInViewport();

    const top = await topOf(row(page, guest(15)));
    await button(page, 'New ride').click();
    await button(page, 'Cancel').click();
    await expect.poll(() => topOf(row(page, guest(15)))).toBe(top);

    await page.unrouteAll();
    await page.goto(`rides?ride=${rides[hours.indexOf(15)].id}`);
    await expect(chip(page, `All ${hours.length}`)).toBeVisible();
    await expect(row(page, guest(15))).toBeInViewport();
  },
);

test(
  'a click after a long rest lands on what was under the mouse, whatever has left the list',
  { tag: '@detail' },
  async ({ firm, open }) => {
    const { dispatcher, sam } = firm;
    const [first, second, third] = await Promise.all([8, 9, 10].map((hour) => bookAt(firm, hour)));
    const page = await open(dispatcher, DESKTOP, `rides?date=${DAY}&filter=scheduled`);
    const icon = button(page, `Pick a driver for #${second.number}`);
    await icon.hover();
    const top = await topOf(icon);

    await dispatcher.edit(second, { pickupAt: at(DAY, '23:00') });
    await dispatcher.edit(first, { driverId: sam.id });
    await expect(row(page, guest(8))).toHaveCount(0);
    expect(await topOf(icon)).toBe(top);
    await page.context().setOffline(true);
    await expect(page.getByText('Offline', { exact: true })).toBeVisible();
    expect(await topOf(icon)).toBe(top);

    await page.mouse.move(0, 0);
    await expect
      .poll(async () => (await listed(page)).slice(1))
      .toEqual([third.number, second.number]);
  },
);

test(
  'the Offline banner moves nothing on a driver’s screens',
  { tag: '@detail' },
  async ({ firm, open }) => {
    await firm.dispatcher.book({ driverId: firm.sam.id });
    const phone = await open(firm.sam, PHONE);
    const tabs = phone.getByRole('tab', { name: 'Past' });
    const top = await topOf(tabs);
    await phone.context().setOffline(true);
    await expect(shown(phone, 'Offline', { exact: true })).toBeVisible();
    expect(await topOf(tabs)).toBe(top);
  },
);
