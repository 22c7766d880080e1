import { clockOf } from '../rules/time.js';
import { inHours } from '../testing/firm.js';
import { chip, pane, row } from './board.js';
import { button, DESKTOP, expect, PHONE, shown, test } from './fixtures.js';
import { driveTrip, field, fill } from './steps.js';

const ZONE = 'America/New_York';

const stepOf = (page, name) => page.getByRole('button', { name: `Correct the time: ${name}` });

test.use({ correctsClocks: true });

test('a trip driven offline and given away meanwhile alerts the office, which takes it in one tap', async ({
  firm,
  open,
}) => {
  const { dispatcher, operator, sam } = firm;
  await operator.patch(`/members/${operator.id}`, { drives: true });
  const ride = await dispatcher.book({ driverId: sam.id, stops: ['The Plaza', 'Pier 17'] });
  const board = await open(dispatcher, { ...DESKTOP, alerts: true });
  const phone = await open(sam, PHONE);
  await expect(button(phone, 'Mark On The Way')).toBeVisible();
  await phone.context().setOffline(true);
  await expect(shown(phone, 'Offline', { exact: true })).toBeVisible();

  await driveTrip(phone, async (status) => {
    if (status !== 'In Progress') return;
    await phone.getByRole('checkbox', { name: 'The Plaza' }).click();
    await expect(shown(phone, 'Stop 2 · Next')).toBeVisible();
    await button(phone, 'Mark Completed').click();
    await button(phone, 'Add a toll, parking or other cost').click();
    await fill(phone, { 'Amount (USD)': '$11.19' });
    await button(phone, 'Add cost').click();
    await expect(shown(phone, '$11.19')).toBeVisible();
    await button(phone, 'Not yet').click();
  });
  await dispatcher.edit(ride, { driverId: operator.id, stops: ['Pier 17', 'The Plaza'] });
  await phone.context().setOffline(false);
  await expect(
    shown(phone, /Your times were passed on to the office: .*“Completed”/),
  ).toBeVisible();

  await expect(shown(board, 'Sam Whitaker: late taps')).toBeVisible();
  await chip(board, 'Needs attention').click();
  await row(board, 'Late taps from Sam Whitaker').click();
  await expect(pane(board).getByRole('row', { name: 'Completed' })).toBeVisible();
  await button(board, 'Use the driver’s times').click();
  await expect(shown(board, 'Used the late taps from Sam Whitaker')).toBeVisible();
  expect(await dispatcher.ride(ride)).toMatchObject({
    status: 'completed',
    driverId: sam.id,
    lateTaps: [],
    stopTimes: [null, expect.any(String)],
    costs: [{ kind: 'toll', amount: 1119 }],
  });
});

test(
  'the office corrects a time on the timeline, and a half-typed one is never saved as now',
  { tag: '@detail' },
  async ({ firm, open }) => {
    const { dispatcher, sam } = firm;
    const ride = await dispatcher.book({ driverId: sam.id, pickupAt: inHours(-2) });
    await sam.setStatus(ride, 'on_the_way', { at: inHours(-3) });
    await sam.setStatus(ride, 'waiting_at_pickup', { at: inHours(-2.5) });
    const page = await open(dispatcher, DESKTOP);
    await row(page, 'Northgate Capital').click();

    await button(page, 'Set status').click();
    await page.getByRole('dialog').getByRole('radio', { name: 'Completed' }).click();
    await field(page, 'Time (blank for now)').pressSequentially('1125');
    await button(page, 'Save').click();
    await expect(shown(page, 'Part of the time is missing')).toBeVisible();
    await fill(page, { 'Time (blank for now)': '11:25' });
    await button(page, 'Save').click();
    await expect(shown(pane(page), 'Wait unknown')).toBeVisible();

    await stepOf(page, 'In Progress').click();
    await fill(page, { Time: '11:30' });
    await button(page, 'Save').click();
    await expect(shown(page, 'That is later than Completed')).toBeVisible();
    await fill(page, { Time: clockOf(Date.parse(ride.pickupAt) + 5 * 60_000, ZONE) });
    await button(page, 'Save').click();
    await expect(shown(page, 'Waited 5 min')).toBeVisible();
    await expect(stepOf(page, 'In Progress')).toContainText('by office');
    await expect(stepOf(page, 'Waiting At Pickup')).not.toContainText('by office');
  },
);
