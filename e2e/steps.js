// What people do in several stories.
import { button } from './fixtures.js';

export const tab = (page, name) => page.getByRole('tab', { name, exact: true });

export const field = (page, label) => page.getByLabel(label, { exact: true });

/** A card or row, by some of its text. */
export const row = (page, name) => page.getByRole('button', { name });

/** Everything that the browser keeps for the app, as text. */
export const stored = (page) => page.evaluate(() => JSON.stringify(localStorage));

/** Types each value into the last visible field of that label. */
export async function fill(page, values) {
  for (const [label, value] of Object.entries(values))
    await field(page, label).filter({ visible: true }).last().fill(value);
}

export async function choose(page, label, option) {
  await row(page, `${label}:`).click();
  await page.getByRole('menuitem', { name: option }).click();
}

export async function searchAndChoose(page, label, option) {
  await row(page, `${label}:`).click();
  await fill(page, { Search: option });
  await page.getByRole('menuitem', { name: option }).click();
}

/** Takes the pinned trip to Completed, and calls `afterEach(status)` on the way. */
export async function driveTrip(phone, afterEach) {
  for (const status of ['On The Way', 'Waiting At Pickup', 'In Progress', 'Completed']) {
    await button(phone, `Mark ${status}`).click();
    if (status === 'Completed') await button(phone, 'Complete trip').click();
    await afterEach(status);
  }
}

/** The next write to `url` arrives, and its answer doesn't. */
export function loseAnswer(page, url) {
  let isLost = false;
  return page.route(url, (route) => {
    if (isLost || route.request().method() === 'GET') return route.fallback();
    isLost = true;
    return route.fetch().then(() => route.abort());
  });
}
