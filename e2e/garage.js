import { expect, shown } from './fixtures.js';

/** Takes the network away, once the app has been saved for opening without it. */
export async function loseSignal(page) {
  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.context().setOffline(true);
  await expect(shown(page, 'Offline', { exact: true })).toBeVisible();
}

export async function regainSignal(page) {
  await page.context().setOffline(false);
  await expect(shown(page, 'Offline', { exact: true })).toHaveCount(0);
}
