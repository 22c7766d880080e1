import { readFileSync } from 'node:fs';
import { startServer } from '../testing/server.js';
import { test as base, button, DESKTOP, expect, shown } from './fixtures.js';
import { loseSignal, regainSignal } from './garage.js';

const built = (name) => readFileSync(new URL(`../web/${name}`, import.meta.url), 'utf8');

/** What another build would differ in: the page, and so its revision in the service worker. */
const nextRelease = () => ({
  '/app/index.html': ['text/html', built('index.html').replace('<body', '<body id="next"')],
  '/app/service-worker.js': [
    'text/javascript',
    built('service-worker.js').replace('index.html",revision:"', '$&next'),
  ],
});

const test = base.extend({
  async server({ environment }, use) {
    let files = {};
    const headers = {};
    const prepare = (app) =>
      app.addHook('onRequest', async ({ url }, reply) => {
        reply.headers(headers);
        if (files[url]) return reply.type(files[url][0]).send(files[url][1]);
      });
    const server = await startServer({ environment, prepare });
    await use({
      ...server,
      upgrade: () => (files = nextRelease()),
      addHeader: (name, value) => (headers[name] = value),
    });
    await server.stop();
  },
});

test.use({ serviceWorkers: 'allow' });

test('the web app is installable, opens any screen offline, and takes up a new release', async ({
  server,
  firm,
  open,
}) => {
  const page = await open(firm.operator, DESKTOP);
  const devtools = await page.context().newCDPSession(page);
  const { errors, manifest } = await devtools.send('Page.getAppManifest');
  expect({ errors, ...manifest }).toMatchObject({
    errors: [],
    startUrl: `${server.url}/app/`,
    display: 'kStandalone',
  });
  expect(manifest.icons.map(({ sizes }) => sizes)).toEqual(
    expect.arrayContaining(['192x192', '512x512']),
  );
  const appleIcon = await page.locator('link[rel=apple-touch-icon]').getAttribute('href');
  for (const url of [appleIcon, ...manifest.icons.map((icon) => icon.url)])
    expect((await page.request.get(url)).headers()['content-type']).toBe('image/png');

  await loseSignal(page);
  await devtools.send('Network.clearBrowserCache');
  // Team's script is loaded on demand, and never has been.
  await page.goto('team');
  await expect(page.getByRole('heading', { name: 'Team' })).toBeVisible();
  await expect(shown(page, 'Offline', { exact: true })).toBeVisible();
  await expect(button(page, 'Reload')).toHaveCount(0);

  server.upgrade();
  await regainSignal(page);
  await expect(shown(page, 'A new version is ready')).toBeVisible();
  await button(page, 'Reload').click();
  await expect(page.locator('body#next').getByRole('heading', { name: 'Team' })).toBeVisible();
  await expect(button(page, 'Reload')).toHaveCount(0);
});

test(
  'a browser that has the app takes up a setting that changes its security policy',
  { tag: '@detail' },
  async ({ server, firm, open }) => {
    const page = await open(firm.sam, DESKTOP);
    await page.evaluate(() => navigator.serviceWorker.ready);
    server.addHeader('content-security-policy', "connect-src 'self' https://sentry.example.com");
    await expect
      .poll(async () => (await page.reload()).headers()['content-security-policy'])
      .toContain('sentry.example.com');
  },
);

test(
  'a driver who joins the office keeps their worker, which then stores the office’s screens',
  { tag: '@detail' },
  async ({ firm, open }) => {
    const page = await open(firm.sam, DESKTOP);
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    const worker = await page.evaluateHandle(() => navigator.serviceWorker.controller);
    await firm.operator.patch(`/members/${firm.sam.id}`, { role: 'operator' });
    await expect
      .poll(() =>
        page.evaluate(
          async () =>
            (await caches.has('office')) && (await (await caches.open('office')).keys()).length,
        ),
      )
      .toBe(1);
    expect(await worker.evaluate(({ state }) => state)).toBe('activated');

    await page.context().setOffline(true);
    await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');
    await page.goto('team');
    await expect(page.getByRole('heading', { name: 'Team' })).toBeVisible();
  },
);
