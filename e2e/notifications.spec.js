import { button, DESKTOP, expect, PHONE, shown, signIn, test } from './fixtures.js';

const EVENING = '2040-06-20T18:00:00-04:00';
const QUARTER_PAST = '2040-06-20T18:15:00-04:00';
const NEW_TRIP = 'New trip: Wed, Jun 20, 2040, 6:00 PM';
const TRIP_CHANGED = 'Trip changed: pickup now 6:15 PM';
const ONLY_WHILE_OPEN = 'Alerts only while the app is open';

// Chromium denies whatever a list of permissions leaves out.
const DENIED = { alerts: true, permissions: ['screen-wake-lock'] };
const ALLOWED = { ...DENIED, permissions: ['screen-wake-lock', 'notifications'] };

/** The browser's real notifications. `raised` also has those that another has since replaced. */
async function trayOf(page) {
  const raised = [];
  async function watch(tab) {
    await tab.exposeFunction('noteRaised', (title) => raised.push(title));
    await tab.evaluate(async () => {
      await navigator.serviceWorker.ready;
      const { showNotification } = ServiceWorkerRegistration.prototype;
      ServiceWorkerRegistration.prototype.showNotification = async function (title, options) {
        await showNotification.call(this, title, options);
        window.noteRaised(title);
      };
    });
  }
  await watch(page);
  await expect.poll(() => page.context().serviceWorkers()).toHaveLength(1);
  const [worker] = page.context().serviceWorkers();
  return {
    watch,
    raised: () => raised,
    showing: () => worker.evaluate(async () => (await self.registration.getNotifications()).length),
    tabCount: () =>
      worker.evaluate(
        async () => (await self.clients.matchAll({ includeUncontrolled: true })).length,
      ),
    /** Resolves with the address that it would open, if no tab has the app. */
    tap: (title) =>
      worker.evaluate(async (wanted) => {
        const notifications = await self.registration.getNotifications();
        const notification = notifications.find((it) => it.title === wanted);
        // Only a real tap may open a window or bring one to the front.
        self.clients.openWindow = async (address) => String(address);
        return new Promise((waitUntil) => {
          const tap = Object.assign(new Event('notificationclick'), { notification, waitUntil });
          self.dispatchEvent(tap);
        }).catch(() => null);
      }, title),
  };
}

test.use({ serviceWorkers: 'allow' });

test('acceptance check 4: an assignment notifies the driver within 10 seconds, and their tap the office', async ({
  firm,
  open,
}) => {
  const [phone, board] = await Promise.all([
    open(firm.sam, { ...PHONE, ...ALLOWED }),
    open(firm.dispatcher, { ...DESKTOP, ...ALLOWED }),
  ]);
  const [phoneTray, boardTray] = await Promise.all([phone, board].map(trayOf));
  const ride = await firm.dispatcher.book({ driverId: firm.sam.id, pickupAt: EVENING });
  expect(ride.status).toBe('assigned');
  await expect.poll(phoneTray.raised, { timeout: 10_000 }).toEqual([NEW_TRIP]);

  await firm.sam.setStatus(ride, 'on_the_way');
  await expect.poll(boardTray.raised).toEqual(['Sam Whitaker: On The Way']);
  await boardTray.tap('Sam Whitaker: On The Way');
  await expect(board.getByRole('heading', { name: 'Trip #1001' })).toBeVisible();
  await expect(shown(board, ONLY_WHILE_OPEN)).toBeVisible();

  await firm.dispatcher.edit(ride, { driverId: null });
  await expect.poll(phoneTray.raised).toEqual([NEW_TRIP, 'Trip #1001 is no longer yours']);
  await phoneTray.tap('Trip #1001 is no longer yours');
  await expect(shown(phone, 'The office took it off your list.')).toBeVisible();
});

test('acceptance check 9: a new pickup time notifies the driver and shows in the detail, but never over the sign', async ({
  firm,
  open,
}) => {
  const ride = await firm.dispatcher.book({ driverId: firm.sam.id, pickupAt: EVENING });
  const phone = await open(firm.sam, { ...PHONE, ...ALLOWED });
  const tray = await trayOf(phone);
  await firm.dispatcher.edit(ride, { pickupAt: QUARTER_PAST });
  await expect.poll(tray.raised).toEqual([TRIP_CHANGED]);
  await tray.tap(TRIP_CHANGED);
  await expect(phone.getByRole('heading', { name: 'Trip #1001' })).toBeVisible();
  await expect(shown(phone, '6:15 PM', { exact: true }).first()).toBeVisible();

  await button(phone, 'Show Sign').click();
  await expect(phone).toHaveURL(/sign$/);
  await phone.evaluate(() => {
    navigator.vibrate = () => (window.hasBuzzed = true);
  });
  await firm.dispatcher.edit(ride, { signText: 'Lindqvist' });
  await expect.poll(() => phone.evaluate(() => window.hasBuzzed)).toBe(true);
  await expect(phone.getByRole('alert')).toHaveCount(0);
  await phone.goBack();
  await expect(phone.getByRole('alert')).toContainText('Trip changed: sign now Lindqvist');
  await button(phone, 'Back').click();
  await expect(phone.getByRole('alert')).toBeVisible();
  expect(tray.raised()).toEqual([TRIP_CHANGED]);
});

test(
  'with two tabs open each notice shows once, and with none a tap opens its trip',
  { tag: '@detail' },
  async ({ firm, open }) => {
    const first = await open(firm.sam, { ...PHONE, ...ALLOWED });
    const tray = await trayOf(first);
    const second = await first.context().newPage();
    await second.goto('');
    await expect(shown(second, 'Live', { exact: true })).toBeVisible();
    await tray.watch(second);

    const book = () => firm.dispatcher.book({ driverId: firm.sam.id, pickupAt: EVENING });
    const rides = [await book(), await book(), await book()];
    await expect.poll(tray.showing).toBe(3);
    await expect.poll(tray.raised).toHaveLength(3);
    await first.close();
    await firm.dispatcher.edit(rides[0], { pickupAt: QUARTER_PAST });
    await expect.poll(tray.raised).toEqual([NEW_TRIP, NEW_TRIP, NEW_TRIP, TRIP_CHANGED]);

    await second.goto('about:blank');
    await expect.poll(tray.tabCount).toBe(0);
    await second.goto(await tray.tap(TRIP_CHANGED));
    await expect(second.getByRole('heading', { name: 'Trip #1001' })).toBeVisible();
  },
);

test(
  'field case 4: the next driver on a phone gets none of the last one’s notifications',
  { tag: '@detail' },
  async ({ firm, open }) => {
    const dana = await firm.hire('driver', 'Dana Cole');
    const phone = await open(firm.sam, { ...PHONE, ...ALLOWED });
    const tray = await trayOf(phone);
    const ride = await firm.dispatcher.book({ driverId: firm.sam.id, pickupAt: EVENING });
    await expect.poll(tray.showing).toBe(1);

    await phone.getByRole('tab', { name: 'Settings' }).click();
    await expect(phone.getByRole('switch', { name: ONLY_WHILE_OPEN })).toBeChecked();
    await phone.context().setOffline(true);
    await button(phone, 'Sign Out').click();
    await button(phone.getByRole('dialog'), 'Sign Out').click();
    await expect.poll(tray.showing).toBe(0);
    await phone.context().setOffline(false);
    await signIn(phone, dana);
    await expect(shown(phone, 'Live', { exact: true })).toBeVisible();

    await firm.dispatcher.edit(ride, { flightNumber: 'BA 117' });
    await firm.dispatcher.book({ driverId: dana.id, pickupAt: QUARTER_PAST });
    await expect.poll(tray.raised).toEqual([NEW_TRIP, 'New trip: Wed, Jun 20, 2040, 6:15 PM']);
  },
);

test(
  'with permission denied, Settings has the hint and the app alerts by itself',
  { tag: '@detail' },
  async ({ firm, open }) => {
    const phone = await open(firm.sam, { ...PHONE, ...DENIED });
    await phone.getByRole('tab', { name: 'Settings' }).click();
    await expect(phone.getByRole('switch', { name: 'permission is denied' })).not.toBeChecked();
    await firm.dispatcher.book({ driverId: firm.sam.id, pickupAt: EVENING });
    await phone.getByRole('alert').getByRole('button', { name: NEW_TRIP }).click();
    await expect(phone.getByRole('heading', { name: 'Trip #1001' })).toBeVisible();
    await expect(phone.getByRole('alert')).toHaveCount(0);
  },
);

test(
  'a burst of taps reaches the office as a count, while a report comes at once',
  { tag: '@detail' },
  async ({ firm, open }) => {
    const rides = await Promise.all(
      Array.from({ length: 20 }, () => firm.dispatcher.book({ driverId: firm.sam.id })),
    );
    const board = await open(firm.dispatcher, { ...DESKTOP, ...ALLOWED });
    const tray = await trayOf(board);
    await board.clock.install();
    await Promise.all(rides.map((ride) => firm.sam.setStatus(ride, 'on_the_way')));
    await firm.sam.post(`/reservations/${rides[0].id}/report`, { id: 'r', kind: 'breakdown' });
    await expect.poll(tray.raised).toContain('Sam Whitaker: Breakdown');
    await board.clock.fastForward('01:00');
    const single = () => tray.raised().filter((title) => title.endsWith('On The Way')).length;
    await expect
      .poll(() => tray.raised().includes(`${20 - single()} more driver updates`))
      .toBe(true);
    expect(single()).toBeLessThanOrEqual(5);
  },
);
