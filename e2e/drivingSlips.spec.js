import { inHours } from '../testing/firm.js';
import { button, expect, PHONE, shown, test } from './fixtures.js';

const statusOf = async ({ dispatcher }, ride) => (await dispatcher.ride(ride)).status;

test(
  'field case 1: a ride cancelled while it is open loses its button, and says why',
  { tag: '@detail' },
  async ({ firm, open }) => {
    const ride = await firm.dispatcher.book({ driverId: firm.sam.id });
    const phone = await open(firm.sam, PHONE);
    await button(phone, 'Details').click();
    await expect(button(phone, 'Mark On The Way')).toBeVisible();
    await firm.dispatcher.setStatus(ride, 'cancelled');
    await expect(shown(phone, 'The office cancelled this trip')).toBeVisible();
    await expect(phone.getByRole('button', { name: /^Mark / })).toHaveCount(0);
  },
);

test(
  'field case 3: My Trips moves on at the company’s midnight',
  { tag: '@detail' },
  async ({ firm, open }) => {
    const book = (passengerName, time) =>
      firm.dispatcher.book({
        driverId: firm.sam.id,
        passengerName,
        pickupAt: `2090-06-${time}-04:00`,
      });
    await firm.dispatcher.setStatus(await book('Done Earlier', '20T09:00'), 'completed');
    await book('Left Open', '20T11:00');
    await book('Red Eye', '21T02:00');
    await book('Dawn Flight', '21T05:00');
    await book('Late Lunch', '21T14:00');
    const phone = await open(firm.sam, PHONE);
    const fromTheTop = () =>
      shown(phone, /^\w+day, June \d+$|^\w+ \w+ · 2 passengers/).evaluateAll((lines) =>
        lines
          .filter((line) => line.checkVisibility({ opacityProperty: true }))
          .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
          .map(({ textContent }) => textContent.replace(/^\w+day, | ·.*/g, ''))
          .join(', '),
      );

    await phone.clock.setSystemTime('2090-06-20T23:50-04:00');
    await phone.reload();
    await expect.poll(fromTheTop).toBe('Left Open, June 21, Red Eye, Dawn Flight, Done Earlier');
    await phone.clock.fastForward('11:00');
    await expect
      .poll(fromTheTop)
      .toBe('Red Eye, June 20, Left Open, June 21, Dawn Flight, Late Lunch');
  },
);

test(
  'field case 11: a double tap on the status button is one step',
  { tag: '@detail' },
  async ({ firm, open }) => {
    const ride = await firm.dispatcher.book({ driverId: firm.sam.id });
    const phone = await open(firm.sam, PHONE);

    // The second tap comes 300 ms after the first, however slow this machine is.
    async function doubleTap(first, whatAppears, hoursFromNow) {
      await expect(button(phone, first)).toBeEnabled();
      await phone.clock.pauseAt(inHours(hoursFromNow));
      await button(phone, first).tap();
      await expect(button(phone, whatAppears)).toBeVisible();
      await phone.clock.runFor(300);
      await button(phone, whatAppears).tap({ force: true });
      await phone.clock.resume();
      await expect(button(phone, whatAppears)).toBeEnabled();
      await expect(shown(phone, 'not sent yet')).toHaveCount(0);
    }

    await doubleTap('Mark On The Way', 'Mark Waiting At Pickup', 0.1);
    await expect.poll(() => statusOf(firm, ride)).toBe('on_the_way');
    await firm.dispatcher.setStatus(ride, 'in_progress');
    await doubleTap('Mark Completed', 'Complete trip', 0.2);
    expect(await statusOf(firm, ride)).toBe('in_progress');
  },
);

test(
  'field case 12: starting next week’s ride, or a second one, asks first',
  { tag: '@detail' },
  async ({ firm, open }) => {
    const book = (passengerName, hours) =>
      firm.dispatcher.book({ driverId: firm.sam.id, passengerName, pickupAt: inHours(hours) });
    const [soon, nextWeek] = [await book('Grace Adeyemi', 0), await book('Henrik Sato', 7 * 24)];
    const phone = await open(firm.sam, PHONE);

    await phone.getByRole('tab', { name: 'Upcoming' }).click();
    await shown(phone, 'Henrik Sato').click();
    await button(phone, 'Mark On The Way').click();
    await expect(shown(phone, 'Start this trip already?')).toBeVisible();
    expect(await statusOf(firm, nextWeek)).toBe('assigned');
    await button(phone, 'Start trip').click();
    await expect.poll(() => statusOf(firm, nextWeek)).toBe('on_the_way');

    await button(phone, 'Back').click();
    await phone.getByRole('tab', { name: 'Today' }).click();
    await shown(phone, 'Grace Adeyemi').click();
    await button(phone, 'Mark On The Way').click();
    await expect(shown(phone, `Trip #${nextWeek.number} is still running.`)).toBeVisible();
    await button(phone, 'Not yet').click();
    await expect(button(phone, 'Mark On The Way')).toBeEnabled();
    expect(await statusOf(firm, soon)).toBe('assigned');
  },
);
