import { randomUUID } from 'node:crypto';
import { test as base, expect } from '@playwright/test';
import { TIME_HEADER } from '../server/http/serverTime.js';
import { caller, PASSWORD } from '../testing/firm.js';
import { startMailbox } from '../testing/mailbox.js';
import { startServer } from '../testing/server.js';
import { startSmsGateway } from '../testing/smsGateway.js';
import { CLOCK_SCRIPT } from './clock.js';

export { expect };

export const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true, isMobile: true };
export const DESKTOP = { viewport: { width: 1440, height: 860 } };

// Far from the company's New York, so that a time shown in the device's zone is caught.
const DEVICE = { locale: 'en-US', timezoneId: 'Asia/Tokyo' };

/** What a browser holds once `person` has signed in, which spares each test a page load and a form. */
async function storedSignIn(server, { email }) {
  const grant = await caller(server.url).post('/auth/login', { email, password: PASSWORD });
  const { member, company, refreshToken } = grant;
  const signIn = { id: randomUUID(), memberId: member.id };
  return { session: { signIn, member, company }, signIns: [{ ...signIn, refreshToken }] };
}

function storageWith(address, records) {
  const localStorage = Object.entries(records).map(([name, record]) => ({
    name,
    value: JSON.stringify(record),
  }));
  return { origins: [{ origin: new URL(address).origin, localStorage }] };
}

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

const withholdTime = (app) =>
  app.addHook('onSend', async (_, reply) => void reply.removeHeader(TIME_HEADER));

export const test = base.extend({
  // Most tests move a page's clock to let time pass, which the server's time would undo.
  correctsClocks: [false, { option: true }],
  environment: [{}, { option: true }],
  mailbox: standIn(startMailbox),
  gateway: standIn(startSmsGateway),

  /** A server of this test's own, with `environment` as its settings. */
  async server({ environment, correctsClocks }, use) {
    const server = await startServer({
      environment,
      prepare: correctsClocks ? undefined : withholdTime,
    });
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

  /**
   * `open(person, device, path)`: a browser of its own, signed in unless `person` is null. An alert
   * repeats words that tests look for, so they are off unless the device has `alerts: true`.
   */
  async open({ browser, server }, use) {
    const contexts = [];
    const crashes = [];
    await use(async (person, device = DESKTOP, path = '') => {
      const { alerts, baseURL = `${server.url}/app/`, ...options } = device;
      const storageState = storageWith(baseURL, {
        ...(person && !alerts && { preferences: { mutedBy: [person.id] } }),
        ...(person && (await storedSignIn(server, person))),
      });
      const context = await browser.newContext({ ...DEVICE, baseURL, storageState, ...options });
      contexts.push(context);
      context.on('weberror', (crash) => crashes.push(crash.error().stack));
      await context.addInitScript(CLOCK_SCRIPT);
      const page = await context.newPage();
      // The switch is each member's own, so it can't be off for whoever signs in later.
      if (!person && !alerts) {
        const hide = page.getByRole('button', { name: /^(Hide alerts|Ocultar avisos)$/ });
        await page.addLocatorHandler(hide, () =>
          hide.evaluateAll((all) => all.forEach((it) => it.click())),
        );
      }
      await page.goto(path);
      if (person && !path) await expect(shown(page, 'Live', { exact: true })).toBeVisible();
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(crashes).toEqual([]);
  },
});
