import { inHours } from '../testing/firm.js';
import { letTimePass } from '../testing/outbox.js';
import { button, DESKTOP, expect, PHONE, shown, test } from './fixtures.js';

const AIRPORT =
  'John F. Kennedy International Airport, Van Wyck Expressway, Queens, New York 11430';

test('a change on an open trip, and then its loss, each wait for Got it', async ({
  firm,
  open,
}) => {
  const { dispatcher, operator, sam } = firm;
  await firm.hire('driver', 'Dana Cole');
  const ride = await dispatcher.book({ driverId: sam.id, dropoff: `${AIRPORT}, Terminal 4` });
  const [board, phone] = await Promise.all([
    open(dispatcher, DESKTOP, `rides?ride=${ride.id}`),
    open(sam, PHONE, `trip/${ride.id}`),
  ]);
  const notSeen = board.getByRole('radio', { name: /^Not seen/ });
  await expect(shown(board, 'Saw the latest change')).toBeVisible();

  await operator.edit(ride, { dropoff: `${AIRPORT}, Terminal 8` });
  for (const page of [phone, board])
    await expect(shown(page, 'Terminal 4 → … York 11430, Terminal 8')).toBeVisible();
  await button(phone, 'Report').click();
  await phone.getByRole('radio', { name: 'Can’t take this trip' }).click();
  await button(phone, 'Send report').click();
  await expect(shown(phone, 'This trip is still yours')).toBeVisible();
  await expect(shown(board, 'Report: Can’t take this trip')).toBeVisible();
  await expect(notSeen).toContainText('1');
  await button(phone, 'Got it').click();
  await expect(notSeen).toContainText('0');

  await button(board, 'Give to another driver').click();
  await board.getByRole('dialog').getByText('Dana Cole').click();
  await phone.goto('trips');
  await expect(phone.getByRole('alert')).toContainText(/PM · Amara Okafor.*no longer yours/);
  await expect(shown(board, 'Sam Whitaker doesn’t know yet')).toHaveCount(2);
  await button(phone, 'Got it').click();
  await expect(shown(board, 'Sam Whitaker doesn’t know yet')).toHaveCount(0);
});

test.describe(() => {
  test.use({ environment: ({ gateway }, use) => use({ SMS_GATEWAY_URL: gateway.url }) });

  test(
    'a driver is texted only once their app is out of sight, and Team sends them a test',
    { tag: '@detail' },
    async ({ firm: { operator, sam }, server, gateway, open }) => {
      await operator.patch(`/members/${sam.id}`, { phone: '917 555 0122' });
      const texts = () => gateway.textsTo('+19175550122');
      const phone = await open(sam, PHONE);
      await Promise.all([
        phone.waitForResponse('**/notices/taken'),
        operator.book({ driverId: sam.id }),
      ]);

      await phone.evaluate(() => {
        Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
        document.dispatchEvent(new Event('visibilitychange'));
      });
      await operator.book({ driverId: sam.id, pickupAt: inHours(3), passengerName: 'Li Wei' });
      await expect(shown(phone, 'Li Wei')).toBeVisible();
      await letTimePass(server, 5000);
      expect(texts()).toEqual([expect.stringContaining('Li Wei')]);

      const desk = await open(operator, DESKTOP, 'team');
      await shown(desk, 'With the app closed: text').click();
      await button(desk, 'Send a test').click();
      await button(desk, 'Send test').click();
      await expect(shown(desk, 'Text handed to the gateway · (917) 555-0122')).toBeVisible();
      expect(texts()[1]).toContain('This is a test');
    },
  );
});
