import { MINUTE, toInstant } from '../rules/time.js';
import { inHours } from '../testing/firm.js';
import { button, DESKTOP, expect, PHONE, shown, test } from './fixtures.js';
import { loseSignal, regainSignal } from './garage.js';
import { stored } from './steps.js';

const tapsOn = async ({ dispatcher, sam }, { id }) =>
  (await dispatcher.get(`/reservations/${id}/events`)).events.filter(
    ({ byMemberId }) => byMemberId === sam.id,
  );

const tripIsSaved = (page) => expect.poll(() => stored(page)).toContain('Amara Okafor');

test.use({ serviceWorkers: 'allow' });

test('acceptance check 8: taps made offline are queued, and the server keeps their own times', async ({
  firm,
  open,
}) => {
  const ride = await firm.dispatcher.book({ driverId: firm.sam.id, pickupAt: inHours(-1) });
  const phone = await open(firm.sam, { ...PHONE, permissions: ['geolocation'] });
  await tripIsSaved(phone);
  await loseSignal(phone);

  const made = [];
  async function tap(status, minutesAfterPickup, ...labels) {
    const at = toInstant(Date.parse(ride.pickupAt) + minutesAfterPickup * MINUTE);
    const location = { lat: 40 + made.length / 4, lng: -73.75 };
    await phone.context().setGeolocation({ latitude: location.lat, longitude: location.lng });
    await phone.clock.setFixedTime(at);
    await phone.reload();
    for (const label of labels) await button(phone, label).click();
    made.push({ status, at, location });
    await expect(shown(phone, new RegExp(`^${made.length} updates? will be sent`))).toBeVisible();
    await phone.waitForFunction(
      (lat) => JSON.stringify(localStorage).includes(`:${lat},`),
      location.lat,
    );
  }
  await tap('on_the_way', -30, 'Mark On The Way');
  await tap('waiting_at_pickup', -5, 'Mark Waiting At Pickup');
  await expect(phone.getByRole('timer')).toHaveText(/^Wait starts at/);
  await tap('in_progress', 25, 'Mark In Progress');
  await expect(phone.getByRole('timer')).toHaveText('Waited 25 min');
  await tap('completed', 55, 'Mark Completed', 'Complete trip');
  expect(await tapsOn(firm, ride)).toEqual([]);

  await regainSignal(phone);
  await expect.poll(() => tapsOn(firm, ride)).toMatchObject(made);
});

test('a trip that was never opened, and its sign, open with no network', async ({ firm, open }) => {
  await firm.dispatcher.book({
    driverId: firm.sam.id,
    pickupAt: inHours(72),
    signText: 'Northgate',
  });
  const phone = await open(firm.sam, PHONE);
  const upcoming = phone.getByRole('tab', { name: 'Upcoming, with trips you haven’t opened' });
  await tripIsSaved(phone);
  await loseSignal(phone);
  await phone.reload();

  await upcoming.click();
  await shown(phone, 'Amara Okafor').click();
  await expect(shown(phone, '768 5th Ave, New York')).toBeVisible();
  await expect(shown(phone, 'Showing saved rides')).toBeVisible();
  await button(phone, 'Show Sign').click();
  await expect(phone).toHaveURL(/sign$/);
  await phone.reload();
  await expect(phone.getByRole('button', { name: /Northgate/ })).toBeVisible();
});

test(
  'two tabs share one queue, which outlasts a full store and a garbled cache',
  { tag: '@detail' },
  async ({ firm, open }) => {
    const ride = await firm.dispatcher.book({ driverId: firm.sam.id });
    const first = await open(firm.sam, PHONE);
    await tripIsSaved(first);
    await loseSignal(first);
    await button(first, 'Mark On The Way').click();
    const second = await first.context().newPage();
    await second.goto('');
    await button(second, 'Mark Waiting At Pickup').click();
    await expect(button(first, 'Mark In Progress')).toBeVisible();
    await second.close();

    await first.evaluate(() => {
      for (let size = 2 ** 23; size >= 1; size /= 2) {
        try {
          localStorage.filler = (localStorage.filler ?? '') + 'x'.repeat(size);
        } catch {
          // Half as much may still fit.
        }
      }
    });
    await button(first, 'Mark In Progress').click();
    await expect(shown(first, '3 updates will be sent')).toBeVisible();
    await first.evaluate((id) => (localStorage[`cache/${id}/own.0`] = '[{"id'), firm.sam.id);
    await first.reload();
    await expect(shown(first, '3 updates will be sent')).toBeVisible();

    await regainSignal(first);
    await expect(button(first, 'Mark Completed')).toBeVisible();
    await expect
      .poll(async () => (await tapsOn(firm, ride)).map(({ status }) => status))
      .toEqual(['on_the_way', 'waiting_at_pickup', 'in_progress']);
  },
);

test(
  'the office is told Live, Reconnecting or Offline truthfully, and its form keeps its text',
  { tag: '@detail' },
  async ({ firm, open }) => {
    const page = await open(firm.dispatcher, DESKTOP);
    let blocksSockets = true;
    await page.routeWebSocket(/live/, (socket) =>
      blocksSockets ? socket.close() : socket.connectToServer(),
    );
    await page.clock.install();
    await page.reload();
    await expect(shown(page, 'No rides on this date')).toBeVisible();
    await expect(shown(page, 'Reconnecting')).toBeVisible();
    await firm.dispatcher.book();
    await page.clock.fastForward('00:15');
    await expect(shown(page, 'Northgate Capital').first()).toBeVisible();
    await expect(shown(page, 'Reconnecting')).toBeVisible();
    blocksSockets = false;
    await page.evaluate(() => dispatchEvent(new Event('online')));
    await expect(shown(page, 'Live', { exact: true })).toBeVisible();

    await loseSignal(page);
    await expect(shown(page, 'Live', { exact: true })).toHaveCount(0);
    await shown(page, 'Northgate Capital').first().click();
    await button(page, 'Edit').click();
    await page.getByLabel('Notes for the driver').fill('Three large bags');
    await expect(shown(page, /can’t be saved while you are offline/)).toBeVisible();
    await expect(button(page, 'Save')).toBeDisabled();
    await regainSignal(page);
    await button(page, 'Save').click();
    await expect
      .poll(() => firm.dispatcher.get('/reservations'))
      .toMatchObject({ reservations: [{ passengerNotes: 'Three large bags' }] });
  },
);
