import { button, expect, PHONE, shown, signIn, test } from './fixtures.js';

test('acceptance check 1: a login with no member record gets the no-access message and stays signed out', async ({
  firm,
  open,
}) => {
  await firm.operator.delete(`/members/${firm.sam.id}`);
  const phone = await open(null, PHONE);
  await signIn(phone, firm.sam);
  await expect(phone.getByRole('alert')).toHaveText('Your company has not given you access');
  await phone.goto('trips');
  await expect(button(phone, 'Sign In')).toBeVisible();
});

test('signing in says when the password is wrong or the server is out of reach, then routes by role', async ({
  firm,
  open,
}) => {
  const page = await open(null, PHONE);
  await signIn(page, firm.sam, 'not the password');
  await expect(page.getByRole('alert')).toHaveText('Wrong email or password');

  await page.context().setOffline(true);
  await signIn(page, { email: ` ${firm.sam.email.toUpperCase()} ` });
  await expect(page.getByRole('alert')).toContainText('try again');
  await page.context().setOffline(false);
  await button(page, 'Sign In').click();
  await expect(shown(page, 'No trips assigned')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Rides' })).toHaveCount(0);

  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(shown(page, 'Driver · Harbor Black Car')).toBeVisible();
  await button(page, 'Sign Out').click();
  await button(page.getByRole('dialog'), 'Sign Out').click();
  await signIn(page, firm.dispatcher);
  await expect(page.getByRole('heading', { name: 'Rides' })).toBeVisible();
});

test(
  'a link to a trip, opened while signed out, leads there after signing in',
  { tag: '@detail' },
  async ({ firm, open }) => {
    const ride = await firm.dispatcher.book({ driverId: firm.sam.id });
    const phone = await open(null, PHONE, `trip/${ride.id}`);
    await signIn(phone, firm.sam);
    await expect(phone.getByRole('heading', { name: `Trip #${ride.number}` })).toBeVisible();
    await button(phone, 'Back').click();
    await expect(phone.getByRole('heading', { name: 'My Trips' })).toBeVisible();
  },
);

test('nothing moves when the icons arrive late', { tag: '@detail' }, async ({ firm, open }) => {
  const phone = await open(null, PHONE);
  const heldFont = new Promise((resolve) => phone.route('**/icons.*.ttf', resolve));
  await phone.reload({ waitUntil: 'commit' });
  const font = await heldFont;
  const before = await button(phone, 'Sign In').boundingBox();

  await font.continue();
  await phone.evaluate(() => document.fonts.ready);
  await expect(phone.getByRole('main').locator('[aria-hidden]').first()).not.toBeEmpty();
  expect(await button(phone, 'Sign In').boundingBox()).toEqual(before);
  await signIn(phone, firm.sam);
  await expect(phone.getByRole('heading', { name: 'My Trips' })).toBeVisible();
});
