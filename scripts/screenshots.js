// Takes the pictures in docs/screenshots from the real app and server, on a made-up afternoon.
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { button, DESKTOP, PHONE, signIn } from '../e2e/fixtures.js';
import { addDays, dayOf, instantAt } from '../rules/time.js';
import { stageBusyDay } from '../testing/busyDay.js';
import { startServer } from '../testing/server.js';
import { findChromium } from './chromium.js';
import { ROOT } from './run.js';

const ZONE = 'America/New_York';
const SETTLE_MS = 1200;

const server = await startServer();
const afternoon = instantAt(addDays(dayOf(Date.now(), ZONE), 1), '14:40', ZONE);
server.advanceClock(Date.parse(afternoon) - Date.now());
const { operator, sam, ride } = await stageBusyDay(server);
const browser = await chromium.launch({ executablePath: findChromium() });

async function open(person, device) {
  const baseURL = `${server.url}/app/`;
  const page = await browser.newPage({
    locale: 'en-US',
    deviceScaleFactor: 2,
    baseURL,
    permissions: ['notifications'],
    ...device,
  });
  await page.clock.setSystemTime(server.now());
  await page.goto('');
  await signIn(page, person);
  await page.getByText('Live', { exact: true }).waitFor();
  return page;
}

async function shoot(page, name) {
  await page.mouse.move(0, 0);
  await page.waitForTimeout(SETTLE_MS);
  await page.screenshot({ path: join(ROOT, 'docs/screenshots', `${name}.png`) });
}

const driver = await open(sam, PHONE);
await shoot(driver, 'my-trips');

const desk = await open(operator, { ...DESKTOP, deviceScaleFactor: 1.5 });
await desk.goto(`rides?ride=${ride.id}`);
await shoot(desk, 'board');
await desk.goto('rides?view=schedule');
await shoot(desk, 'schedule');

const office = await open(operator, PHONE);
await shoot(office, 'rides');
await office.goto(`reservation/${ride.id}`);
await office.getByLabel('Flight number').focus();
await office.getByLabel('Pickup address').fill('jfk');
await shoot(office, 'reservation');

const turned = await open(sam, { ...PHONE, viewport: { width: 844, height: 390 } });
await turned.goto(`trip/${ride.id}/sign`);
await shoot(turned, 'sign');

await button(driver, 'Details').click();
await driver.context().setOffline(true);
await button(driver, 'Mark In Progress').click();
await shoot(driver, 'trip-offline');

await browser.close();
await server.stop();
