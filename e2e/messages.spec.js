import { button, expect, shown, test as base } from './fixtures.js';

const test = base.extend({
  environment: ({ gateway }, use) => use({ SMS_GATEWAY_URL: gateway.url }),
});

test(
  'the operator turns a text on, and the open ride’s history shows it go out',
  { tag: '@detail' },
  async ({ firm, open }) => {
    const ride = await firm.dispatcher.book({ driverId: firm.sam.id });
    const page = await open(firm.operator);
    await page.getByRole('tab', { name: 'Settings' }).click();
    await button(page, 'Email and text notices').click();
    await expect(page.getByRole('group', { name: 'Email' })).toContainText('can’t send email yet');
    await page.getByRole('checkbox', { name: 'Driver on the way' }).click();
    await button(page, 'Save').click();
    await expect(button(page, 'Sign Out')).toBeVisible();

    await page.goto(`trip/${ride.id}`);
    await expect(page.getByRole('list', { name: 'History' })).toBeVisible();
    await firm.sam.setStatus(ride, 'on_the_way');
    await expect(shown(page, 'Text sent · Driver on the way · (212) 555-0148')).toBeVisible();
  },
);
