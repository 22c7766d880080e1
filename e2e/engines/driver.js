import assert from 'node:assert/strict';
import { test } from 'node:test';
import { scratchDatabase } from '../../testing/database.js';
import { PASSWORD } from '../../testing/firm.js';
import { eventually } from '../../testing/outbox.js';
import { freePort } from '../../testing/postgres.js';
import { startServer } from '../../testing/server.js';
import { BROWSERS } from './browsers.js';

function stepsOn(page) {
  const until = (isMet, input) =>
    eventually(() => page.evaluate(isMet, input)).catch(async () => {
      const screen = await page.evaluate(() => document.body.innerText);
      assert.fail(`Waited for ${input ?? isMet}. The screen shows: ${screen}`);
    });

  async function found(xpath) {
    await until((path) => document.evaluate(`boolean(${path})`, document).booleanValue, xpath);
    return xpath;
  }

  const button = (name) =>
    `//button[not(@disabled)][contains(., "${name}") or contains(@aria-label, "${name}")]`;
  return {
    until,
    shown: (words) => until((text) => document.body.innerText.includes(text), words),
    press: async (name) => page.click(await found(button(name))),
    type: async (label, text) => page.type(await found(`//input[@aria-label="${label}"]`), text),
  };
}

/** Runs in the page: whether the name is whole, and spans most of the window one way or the other. */
function signFillsWindow() {
  const sign = document.querySelector('[aria-label$="Close the sign"]');
  if (!sign?.textContent.includes('Okafor')) return false;
  const boxes = [];
  const texts = document.createTreeWalker(sign, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const range = document.createRange();
    range.selectNode(texts.currentNode);
    boxes.push(range.getBoundingClientRect());
  }
  const span = (from, to) =>
    Math.max(...boxes.map((box) => box[to])) - Math.min(...boxes.map((box) => box[from]));
  const share = Math.max(span('left', 'right') / innerWidth, span('top', 'bottom') / innerHeight);
  return share > 0.8 && share <= 1;
}

for (const [name, openBrowser] of Object.entries(BROWSERS)) {
  test(`in ${name}, a driver signs in, and with no signal taps, reopens the app and shows the sign`, async (t) => {
    const at = { place: await scratchDatabase(), port: await freePort() };
    let server = await startServer(at);
    t.after(async () => {
      await server?.stop();
      await at.place.remove();
    });
    const app = `${server.url}/app/`;
    const { operator, hire } = await server.addFirm();
    const sam = await hire('driver', 'Sam Whitaker');
    const page = await openBrowser();
    t.after(page.close);
    const { until, shown, press, type } = stepsOn(page);

    await page.goto(app);
    await type('Email', sam.email);
    await type('Password', PASSWORD);
    await press('Sign In');
    await shown('Live');
    const ride = await operator.book({ driverId: sam.id });
    await until(() => JSON.stringify(localStorage).includes('Amara Okafor'));
    await until(() => Boolean(navigator.serviceWorker.controller));

    await server.stop();
    server = null;
    await press('Mark On The Way');
    await shown('not sent yet');
    const afterTap = Date.now();
    await page.goto(app);
    await shown('Mark Waiting At Pickup');
    await press('Show Sign');
    await until(signFillsWindow);
    await press('Close the sign');
    await shown('Offline');

    server = await startServer(at);
    await page.evaluate(() => dispatchEvent(new Event('online')));
    await eventually(async () => (await operator.ride(ride)).status === 'on_the_way');
    assert.ok(Date.parse((await operator.ride(ride)).statusTimes.on_the_way) <= afterTap);
  });
}
