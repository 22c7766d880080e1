// Browsers treat 127.0.0.1 as secure, so only another name shows what an office network takes away.
import { readFileSync } from 'node:fs';
import config from '../playwright.config.js';
import { button, DESKTOP, expect, PHONE, shown, test } from './fixtures.js';
import { driveTrip, fill, row, tab } from './steps.js';

const HOST = 'dispatch.test';

const [, RECIPE] = /## HTTPS.*?```sh\n(.*?)\n```/s.exec(readFileSync('docs/hosting.md', 'utf8'));

test.use({
  launchOptions: {
    ...config.use.launchOptions,
    args: [`--host-resolver-rules=MAP ${HOST} 127.0.0.1`, '--no-proxy-server'],
  },
});

/** What is on the clipboard, which an insecure page can only learn by pasting. */
async function pasted(page) {
  const search = page.getByLabel('Search by name, email or phone');
  await search.press('ControlOrMeta+V');
  await expect(search).not.toHaveValue('');
  const text = await search.inputValue();
  await search.clear();
  return text;
}

test(
  'over plain HTTP, a driver is invited by link and drives a trip',
  { tag: '@detail' },
  async ({ server, firm, open }) => {
    const baseURL = `${server.url.replace('127.0.0.1', HOST)}/app/`;
    const office = await open(firm.operator, { ...DESKTOP, baseURL }, 'team');
    expect(await office.evaluate(() => window.isSecureContext)).toBe(false);

    await row(office, 'This server has no HTTPS address').click();
    for (const command of RECIPE.split('\n')) await expect(shown(office, command)).toBeVisible();
    await fill(office, { 'Your domain': 'https://Rides.Harbor.example/' });
    await expect(office.getByRole('dialog')).toContainText('--from rides.harbor.example --to');
    await button(office, 'Done').click();

    await button(office, 'Add member').click();
    await fill(office, { Name: 'Dana Cole', Email: 'dana@example.com' });
    await button(office, 'Save').click();
    await expect(office.getByRole('img', { name: 'QR code' })).toBeVisible();
    await button(office, 'Copy').click();
    await button(office, 'Done').click();
    const link = await pasted(office);
    expect(link).toContain(`${baseURL}reset?token=`);

    const phone = await open(null, PHONE, link);
    await expect(phone.getByLabel('Email')).toHaveValue('dana@example.com');
    await fill(phone, { 'New password': 'short' });
    await button(phone, 'Save and sign in').click();
    await expect(shown(phone, 'At least 8 characters')).toBeVisible();
    await fill(phone, { 'New password': 'one of my own' });
    await button(phone, 'Save and sign in').click();
    await expect(shown(phone, 'No trips assigned')).toBeVisible();

    const { members } = await firm.operator.get('/members');
    const dana = members.find(({ email }) => email === 'dana@example.com');
    await firm.dispatcher.book({ driverId: dana.id });
    await button(phone, 'Show Sign').click();
    await row(phone, 'Close the sign').click();
    await tab(office, 'Rides').click();
    await driveTrip(phone, (status) =>
      expect(row(office, 'Northgate Capital').first()).toContainText(status),
    );

    await phone.goto(link);
    await expect(shown(phone, 'This link has expired or was already used')).toBeVisible();
    await button(phone, 'Open the app').click();
    await expect(tab(phone, 'My Trips')).toBeVisible();
  },
);
