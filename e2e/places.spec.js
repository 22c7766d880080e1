import { inHours } from '../testing/firm.js';
import { button, DESKTOP, expect, PHONE, test } from './fixtures.js';
import { field } from './steps.js';

const PLAZA = { text: '768 5th Ave, New York', lat: 40.7644, lng: -73.9745 };
const UNPLACED = { lat: null, lng: null };

async function save(page, firm, ride) {
  await button(page, 'Save').click();
  await expect(button(page, 'Edit')).toBeVisible();
  return firm.dispatcher.ride(ride);
}

test(
  'field case 13: a picked suggestion has coordinates until its house number is edited',
  { tag: '@detail' },
  async ({ firm, open }) => {
    await firm.dispatcher.book({ dropoff: PLAZA });
    const ride = await firm.dispatcher.book({ pickup: 'Office', dropoff: 'Home' });
    const page = await open(firm.dispatcher, PHONE, `reservation/${ride.id}`);

    await field(page, 'Pickup address').fill('768 5');
    await page.getByRole('menuitem', { name: PLAZA.text }).tap();
    await field(page, 'Drop-off address').fill('ewr');
    await expect(page.getByRole('menuitem').first()).toContainText('(EWR)');
    await page.keyboard.press('ArrowDown');
    await page.keyboard.press('Enter');
    expect(await save(page, firm, ride)).toMatchObject({
      pickup: PLAZA,
      dropoff: { text: expect.stringContaining('Newark'), lat: expect.closeTo(40.7, 0) },
    });

    await page.route('**/places/suggest*', (route) =>
      route.fulfill({
        status: 500,
        headers: { 'x-limo-dispatch': '1' },
        json: { code: 'internal' },
      }),
    );
    await button(page, 'Edit').click();
    const failedSearch = page.waitForResponse('**/places/suggest*');
    await field(page, 'Pickup address').fill('770 5th Ave, New York');
    await failedSearch;
    expect((await save(page, firm, ride)).pickup).toEqual({
      text: '770 5th Ave, New York',
      ...UNPLACED,
    });
  },
);

test(
  'suggestions that no longer fit go at once, before the next search',
  { tag: '@detail' },
  async ({ firm, open }) => {
    const page = await open(firm.dispatcher, PHONE, 'reservation');
    const newark = page.getByRole('menuitem', { name: '(EWR)' });
    await field(page, 'Pickup address').fill('newark');
    await expect(newark).toBeVisible();

    await page.clock.pauseAt(inHours(0.1));
    await field(page, 'Pickup address').fill('boston');
    await expect(newark).toHaveCount(0);
    await page.clock.resume();
    await expect(page.getByRole('menuitem', { name: '(BOS)' })).toBeVisible();
  },
);

test(
  'Book again and Return trip open a filled-in form for a new ride',
  { tag: '@detail' },
  async ({ firm, open }) => {
    const ride = await firm.dispatcher.book({
      driverId: firm.sam.id,
      pickupAt: '2030-06-20T14:30:00-04:00',
      stops: ['First stop', 'Second stop'],
      dropoff: PLAZA,
      flightNumber: 'DL 47',
    });
    const page = await open(firm.dispatcher, DESKTOP, `trip/${ride.id}`);
    await expect(page.getByRole('img', { name: 'Map' })).toHaveCount(0);
    await button(page, 'Book again').click();
    await field(page, 'Pickup date').fill('2030-06-27');
    await button(page, 'Save').click();
    await expect(page.getByRole('heading', { name: 'Trip #1002' })).toBeVisible();
    await button(page, 'Return trip').click();
    await field(page, 'Pickup time').fill('21:00');
    await button(page, 'Save').click();
    await expect(page.getByRole('heading', { name: 'Trip #1003' })).toBeVisible();

    const { pickup, stops, passengerName } = ride;
    expect((await firm.dispatcher.get('/reservations')).reservations).toMatchObject([
      ride,
      {
        pickupAt: '2030-06-27T18:30:00.000Z',
        pickup,
        stops,
        dropoff: PLAZA,
        passengerName,
        driverId: null,
      },
      {
        pickupAt: '2030-06-28T01:00:00.000Z',
        pickup: PLAZA,
        stops: stops.toReversed(),
        dropoff: pickup,
        flightNumber: '',
      },
    ]);
  },
);

test.describe('with a Google Maps key', () => {
  test.use({ environment: { GOOGLE_MAPS_WEB_KEY: 'test-key' } });

  test(
    'Trip Detail maps the stops and the last tap, and leaves no gap without positions',
    { tag: '@detail' },
    async ({ firm, open, server }) => {
      const ride = await firm.dispatcher.book({ driverId: firm.sam.id });
      const page = await open(firm.dispatcher, PHONE, `trip/${ride.id}`);
      const map = page.getByRole('img', { name: 'Map' }).first();
      const asked = [];
      await page.route('https://maps.googleapis.com/**', (route) => {
        asked.push(route.request());
        return route.fulfill({
          contentType: 'image/svg+xml',
          body: '<svg xmlns="http://www.w3.org/2000/svg"/>',
        });
      });
      await expect(button(page, 'Edit')).toBeVisible();
      await expect(map).toHaveCount(0);

      await firm.dispatcher.edit(ride, { dropoff: PLAZA });
      await firm.sam.setStatus(ride, 'on_the_way', { location: { lat: 40.6, lng: -73.7 } });
      await expect(map).toHaveAttribute('src', /40\.7644%2C-73\.9745.*40\.6%2C-73\.7&key=test-key/);
      // A key that is restricted to this site needs the origin, and Google gets no more than that.
      await expect.poll(() => asked.at(-1)?.headerValue('referer')).toBe(`${server.url}/`);
    },
  );
});
