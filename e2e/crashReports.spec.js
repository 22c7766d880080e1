import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { button, expect, shown, signIn, standIn, test } from './fixtures.js';

const hasSentry = (page) => page.evaluate(() => '__SENTRY__' in window);

async function startSentry() {
  const reports = [];
  const collector = createServer(async (request, response) => {
    reports.push(await text(request));
    response.writeHead(200, { 'access-control-allow-origin': '*' }).end();
  });
  await once(collector.listen(0, '127.0.0.1'), 'listening');
  const dsn = `http://key@127.0.0.1:${collector.address().port}/1`;
  return { reports, dsn, stop: () => collector.close() };
}

const reporting = test.extend({
  sentry: standIn(startSentry),
  environment: ({ sentry }, use) => use({ SENTRY_WEB_DSN: sentry.dsn }),
});

test('Sentry is not loaded without a DSN', { tag: '@detail' }, async ({ firm, open }) => {
  expect(await hasSentry(await open(firm.dispatcher))).toBe(false);
});

reporting(
  'a crash while booking is reported with no personal data',
  { tag: '@detail' },
  async ({ page, server, firm, sentry }) => {
    await page.goto(`${server.url}/app/`);
    await signIn(page, firm.dispatcher);
    await button(page, 'Schedule a ride').click();
    await page.getByLabel('Customer name').fill('Amara Okafor');
    await page.getByLabel('Customer phone').fill('(212) 555-0148');
    await page.getByLabel('Pickup address').fill('Teterboro');
    await expect(shown(page, 'Teterboro Airport')).toBeVisible();
    await expect.poll(() => hasSentry(page)).toBe(true);

    await page.evaluate(() => {
      const typed = Array.from(document.querySelectorAll('input'), ({ value }) => value);
      history.replaceState(history.state, '', `?q=${typed}`);
      console.warn(typed);
      setTimeout(() => undefined[typed]);
      setTimeout(() => {
        throw { typed };
      });
    });

    await expect.poll(() => sentry.reports.length).toBe(2);
    for (const report of sentry.reports) {
      const { tags } = JSON.parse(report.split('\n')[2]);
      expect(tags).toMatchObject({ memberId: firm.dispatcher.id, role: 'dispatcher' });
      expect(report).not.toMatch(/Okafor|555-0148|Teterboro|Reyes|@example/);
    }
    expect(sentry.reports.join()).toContain('Cannot read properties');
  },
);
