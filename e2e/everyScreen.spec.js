import AxeBuilder from '@axe-core/playwright';
import { stageBusyDay } from '../testing/busyDay.js';
import { DESKTOP, expect, PHONE, shown, signIn, test } from './fixtures.js';

const SMALL_PHONE = { ...PHONE, viewport: { width: 320, height: 568 } };

// Each visit is a path, and some words that show once the screen has loaded.
const TOURS = {
  'a visitor’s screens on a small phone': ({ company, invoice, setupToken }) => [
    null,
    SMALL_PHONE,
    {
      'sign-in': 'Password',
      forgot: 'operator',
      [`setup?token=${setupToken}`]: 'Company name',
      'reset?token=any': 'password',
      [`book/${company.id}`]: 'Kind of trip',
      [invoice.path]: 'Elena Marsh',
    },
  ],
  'a driver’s screens on a small phone': ({ sam, ride }) => [
    sam,
    SMALL_PHONE,
    {
      trips: 'Amara Okafor',
      [`trip/${ride.id}`]: 'Call Passenger',
      [`trip/${ride.id}/waybill`]: 'Booked by',
      [`trip/${ride.id}/sign`]: 'Okafor',
      settings: 'Sign Out',
    },
  ],
  'the office’s rides on a small phone': ({ operator, ride }) => [
    operator,
    SMALL_PHONE,
    { rides: 'Needs attention', [`trip/${ride.id}`]: 'History', reservation: 'Customer name' },
  ],
  'the office’s screens on a desktop': ({ operator, sam, ride, customer, invoice }) => [
    operator,
    DESKTOP,
    {
      [`rides?ride=${ride.id}`]: 'History',
      customers: 'Elena Marsh',
      [`customers/${customer.id}`]: 'Greenwich',
      [`customers/${customer.id}/invoice`]: 'Issue invoice',
      invoices: 'Elena Marsh',
      [`invoices/${invoice.id}`]: 'Record payment',
      team: 'Sam Whitaker',
      [`team/${sam.id}`]: 'Sam Whitaker',
      settings: 'Sign Out',
      company: 'Company name',
      cars: 'Add car',
      'time-off': 'Add time off',
      rates: 'Add flat price',
      notices: 'Email',
    },
  ],
};

for (const [name, tourOf] of Object.entries(TOURS)) {
  test(`axe finds nothing serious in ${name}`, { tag: '@detail' }, async ({ server, open }) => {
    test.slow();
    const day = await stageBusyDay(server);
    const [person, device, visits] = tourOf({ ...day, setupToken: await server.newSetupToken() });
    const page = await open(person, device);
    for (const [path, words] of Object.entries(visits)) {
      await page.goto(path);
      await expect(shown(page, words).first(), path).toBeVisible();
      await expect(page.getByRole('progressbar')).toHaveCount(0);
      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
      const serious = violations.filter(({ impact }) => /serious|critical/.test(impact));
      expect
        .soft(
          serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
          path,
        )
        .toEqual([]);
    }
  });
}

test(
  'opening the board for the first time loads under 800 kB of script, as Brotli',
  { tag: '@detail' },
  async ({ firm, open }) => {
    const page = await open(null, DESKTOP);
    await signIn(page, firm.dispatcher);
    await expect(page.getByText('No rides on this date')).toBeVisible();
    const bytes = await page.evaluate(() =>
      performance
        .getEntriesByType('resource')
        .filter(({ name }) => name.endsWith('.js'))
        .reduce((sum, { encodedBodySize }) => sum + encodedBodySize, 0),
    );
    expect(bytes).toBeGreaterThan(0);
    expect(bytes).toBeLessThan(800_000);
  },
);
