import { button, DESKTOP, expect, PHONE, shown, test } from './fixtures.js';
import { loseSignal } from './garage.js';
import { fill, stored } from './steps.js';

const SMALL_PHONE = { ...PHONE, viewport: { width: 320, height: 568 } };

test.use({ serviceWorkers: 'allow' });

test('the pinned card has all that a driver needs to set off, and the waybill opens with no signal', async ({
  firm,
  open,
}) => {
  await firm.dispatcher.book({
    driverId: firm.sam.id,
    customerPhone: '2125550148',
    bags: 3,
    flightNumber: 'DL 47',
    passengerNotes: `Rear-facing child seat. Her assistant is on 917.555.0123. ${'More. '.repeat(40)}The end.`,
  });
  const [office, phone] = await Promise.all([
    open(firm.operator, DESKTOP, 'company'),
    open(firm.sam, SMALL_PHONE),
  ]);
  await expect(shown(phone, 'Amara Okafor · 2 passengers · 3 bags · DL 47')).toBeVisible();
  await fill(office, {
    'Permit number': 'TCP 38214-B',
    'Flight status link': 'flights.example/{flight}',
  });
  await button(office, 'Save').click();

  await phone.context().route('https://flights.example/**', (route) => route.fulfill({ body: '' }));
  const statusPage = phone.context().waitForEvent('page');
  await phone.getByRole('link', { name: 'Status of flight DL 47' }).click();
  await expect(await statusPage).toHaveURL('https://flights.example/DL47');
  await expect(button(phone, 'Mark On The Way')).toBeInViewport({ ratio: 1 });
  await button(phone, 'Show all notes').click();
  await expect(phone.getByRole('link', { name: '917.555.0123' })).toBeVisible();

  await expect.poll(() => stored(phone)).toContain('Amara Okafor');
  await loseSignal(phone);
  await phone.reload();
  await button(phone, 'Details').click();
  await button(phone, 'Waybill').click();
  await expect(phone.getByRole('main')).toContainText(
    new RegExp(
      [
        'Harbor Black Car.*TCP 38214-B.*#1001',
        'Booked.*Jun 12, 2030.*\\(212\\) 555-0148',
        'Sam Whitaker.*SUV.*Amara Okafor · 2 passengers.*JFK Terminal 4.*768 5th Ave',
      ].join('.*'),
    ),
  );

  const storedFiles = await phone.evaluate(async () => {
    const cache = await caches.open((await caches.keys())[0]);
    return (await cache.keys()).map(({ url }) => url).join();
  });
  expect(storedFiles).toContain('index.html');
  expect(storedFiles).not.toContain('officeScript');
});
