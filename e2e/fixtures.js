import { test as base, expect } from '@playwright/test';
import { PASSWORD } from '../testing/firm.js';
import { startMailbox } from '../testing/mailbox.js';
import { startServer } from '../testing/server.js';
import { startSmsGateway } from '../testing/smsGateway.js';

export { expect };

export const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true, isMobile: true };
export const DESKTOP = { viewport: { width: 1440, height: 860 } };

// Far from the company's New York, so that a time shown in the device's zone is caught.
const DEVICE = { locale: 'en-US', timezoneId: 'Asia/Tokyo' };

// An alert repeats words that tests look for. A device with `storageState: undefined` has them on.
const withAlertsOff = (origin) => ({
  origins: [{ origin, localStorage: [{ name: 'preferences', value: '{"notifications":false}' }] }],
});

export const button = (page, name) => page.getByRole('button', { name, exact: true });

/** Text on the screen in front: those behind it are still in the page, hidden. */
export const shown = (page, text, options) =>
  page.getByText(text, options).filter({ visible: true });

export async function signIn(page, { email }, password = PASSWORD) {
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await button(page, 'Sign In').click();
}

/** A fixture for an outside program, which runs for the tests that name it. */
export const standIn =
  (start) =>
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from its pattern.
  async ({}, use) => {
    const service = await start();
    await use(service);
    await service.stop();
  };

export const test = base.extend({
  environment: [{}, { option: true }],
  mailbox: standIn(startMailbox),
  gateway: standIn(startSmsGateway),

  /** A server of this test's own, with `environment` as its settings. */
  async server({ environment }, use) {
    const server = await startServer({ environment });
    await use(server);
    await server.stop();
  },

  /** A company with an operator, a dispatcher and the driver Sam, each able to call the API. */
  async firm({ server }, use) {
    const firm = await server.addFirm();
    const [dispatcher, sam] = await Promise.all([
      firm.hire('dispatcher', 'Kim Reyes'),
      firm.hire('driver', 'Sam Whitaker'),
    ]);
    await use({ ...firm, dispatcher, sam });
  },

  /** `open(person, device, path)`: a browser of its own, signed in unless `person` is null. */
  async open({ browser, server }, use) {
    const contexts = [];
    const crashes = [];
    await use(async (person, device = DESKTOP, path = '') => {
      const context = await browser.newContext({
        ...DEVICE,
        baseURL: `${server.url}/app/`,
        storageState: withAlertsOff(server.url),
        ...device,
      });
      contexts.push(context);
      context.on('weberror', (crash) => crashes.push(crash.error().stack));
      const page = await context.newPage();
      if (person) {
        await page.goto('');
        await signIn(page, person);
        await expect(shown(page, 'Live', { exact: true })).toBeVisible();
      }
      if (path || !person) await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(crashes).toEqual([]);
  },
});
