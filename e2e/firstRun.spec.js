import { clockOf, dayOf } from '../rules/time.js';
import { scratchDatabase } from '../testing/database.js';
import { inHours, PASSWORD } from '../testing/firm.js';
import { spawnServer } from '../testing/serverProcess.js';
import { CLOCK_SCRIPT } from './clock.js';
import { test as base, button, DESKTOP, expect, PHONE, shown, signIn } from './fixtures.js';
import { choose, driveTrip, fill, row, tab } from './steps.js';

// The browser's, which the form should offer.
const TIMEZONE = 'Asia/Tokyo';

const test = base.extend({
  /** The command itself, on an empty database. */
  async server({ environment }, use) {
    const place = await scratchDatabase();
    const NODE_OPTIONS = `--import=data:text/javascript,${encodeURIComponent(CLOCK_SCRIPT)}`;
    const server = await spawnServer('server/cli.js', place, {
      environment: { ...environment, NODE_OPTIONS },
    });
    await use(server);
    await server.stop();
    await place.remove();
  },
});

const fillCompany = (page) =>
  fill(page, {
    'Company name': 'Harbor Black Car',
    'Your name': 'Jo Brandt',
    Email: 'jo@example.com',
    Password: PASSWORD,
  });

async function bookRide(page, driver) {
  const pickupAt = inHours(1);
  await button(page, 'Schedule a ride').click();
  await fill(page, {
    'Customer name': 'Northgate Capital',
    'Pickup address': '200 West St',
    'Drop-off address': '768 5th Ave',
    'Pickup date': dayOf(pickupAt, TIMEZONE),
    'Pickup time': clockOf(pickupAt, TIMEZONE),
  });
  await choose(page, 'Driver', driver);
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Trip #1001' })).toBeVisible();
}

test.use({ serviceWorkers: 'allow' });

test('from the printed link to a first completed ride, with the board following', async ({
  server,
  open,
}) => {
  const [office, phone] = await Promise.all([
    open(null, DESKTOP, server.setupLink),
    open(null, PHONE),
  ]);
  await expect(button(office, `Timezone: ${TIMEZONE}`)).toBeVisible();
  await fillCompany(office);
  await button(office, 'Create company').click();

  await button(office, 'Add your first driver').click();
  await expect(shown(office, 'Phones can’t open the address you are using')).toBeVisible();
  await button(office, 'Add a driver').click();
  await fill(office, {
    Name: 'Sam Whitaker',
    Email: 'Sam@Example.com ',
    'Password (optional)': PASSWORD,
  });
  await office.keyboard.press('Escape');
  await button(office, 'Keep editing').click();
  await button(office, 'Save').click();
  await expect(row(office, 'Sam Whitaker')).toContainText('Not signed in yet');

  await signIn(phone, { email: 'sam@example.com' });
  await expect(shown(phone, 'No trips assigned')).toBeVisible();
  await tab(office, 'Rides').click();
  await bookRide(office, 'Sam Whitaker');
  await office.goto('rides');

  const ride = row(office, 'Northgate Capital').first();
  await expect(ride).toContainText('Assigned');
  await driveTrip(phone, (status) => expect(ride).toContainText(status));
  await tab(office, 'Team').click();
  await expect(row(office, 'Sam Whitaker').filter({ hasText: /Signed in .* ago/ })).toBeVisible();
});

test(
  'an owner who also drives runs a one-car firm from one login',
  { tag: '@detail' },
  async ({ server, open }) => {
    const phone = await open(null, PHONE, server.setupLink);
    await fillCompany(phone);
    await phone.getByRole('checkbox', { name: 'I also drive' }).check();
    await button(phone, 'Create company').click();
    await bookRide(phone, 'Jo Brandt');
    await button(phone, 'Back').click();

    await phone.setViewportSize({ width: 320, height: 640 });
    await tab(phone, 'My Trips').click();
    for (const each of await phone.getByRole('tablist').last().getByRole('tab').all()) {
      await expect(each).toBeInViewport({ ratio: 0.99 });
      await expect.poll(async () => (await each.boundingBox()).width).toBeGreaterThanOrEqual(48);
    }
    await button(phone, 'Mark On The Way').click();
    await tab(phone, 'Rides').click();
    await expect(row(phone, 'Northgate Capital').first()).toContainText('On The Way');
  },
);
