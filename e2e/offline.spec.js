import { inHours } from '../testing/firm.js';
import { button, expect, PHONE, shown, test } from './fixtures.js';

test('a stored sign-in opens lists, unopened trips and the sign with no network', async ({
  firm,
  open,
}) => {
  const ride = await firm.dispatcher.book({
    driverId: firm.sam.id,
    pickupAt: inHours(72),
    signText: 'Dr. Okafor',
  });
  const phone = await open(firm.sam, PHONE);
  await phone.evaluate(() => navigator.serviceWorker.ready);
  await phone.context().setOffline(true);
  await phone.goto(`trip/${ride.id}`);
  await expect(shown(phone, 'Offline', { exact: true })).toBeVisible();
  await expect(shown(phone, '768 5th Ave, New York')).toBeVisible();
  await button(phone, 'Show Sign').click();
  await phone.reload();
  await expect(shown(phone, /Okafor/)).toBeVisible();
});
