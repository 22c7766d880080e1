import { screen, waitFor } from '@testing-library/react-native';
import { Vibration } from 'react-native';
import { startGorush } from '../../testing/gorush';
import { setAppState } from './device/appState';
import { openSettings } from './device/linking';
import { network } from './device/network';
import {
  getDevicePushTokenAsync,
  tray,
  unregisterForNotificationsAsync,
} from './device/notifications';
import { kill, launch, launchAs, openFirm, press, shown, signIn } from './phone';

const EVENING = '2040-06-20T18:00:00-04:00';
const QUARTER_PAST = '2040-06-20T18:15:00-04:00';
// The test phone has a 24-hour clock.
const NEW_TRIP = 'New trip: Wed, Jun 20, 2040, 18:00';
const TRIP_CHANGED = 'Trip changed: pickup now 18:15';

const bannersAre = (...titles) => waitFor(() => expect(tray.banners).toEqual(titles));

let gorush;

afterEach(() => gorush?.stop());

async function firmWithGateway() {
  gorush = await startGorush();
  const firm = await openFirm({ PUSH_GATEWAY_URL: gorush.url });
  const reaches = (...people) =>
    waitFor(async () =>
      expect((await firm.dispatcher.get('/push-reach')).memberIds).toEqual(
        people.map(({ id }) => id),
      ),
    );
  await launchAs(firm.sam);
  await reaches(firm.sam);
  return { ...firm, reaches };
}

async function nextPush() {
  await waitFor(() => expect(gorush.delivered).not.toEqual([]));
  return gorush.delivered.shift();
}

test('acceptance check 4: an assignment notifies the driver, and a tap opens the trip', async () => {
  const { dispatcher, sam } = await openFirm();
  await launchAs(sam);
  const ride = await dispatcher.book({ driverId: sam.id, pickupAt: EVENING });
  expect(ride.status).toBe('assigned');
  await bannersAre(NEW_TRIP);
  tray.tap(NEW_TRIP);
  await shown('Trip #1001');
  expect(getDevicePushTokenAsync).not.toHaveBeenCalled();
});

test('acceptance check 9: a new pickup time notifies the driver, and shows in the detail', async () => {
  const { dispatcher, sam } = await openFirm();
  const ride = await dispatcher.book({ driverId: sam.id, pickupAt: EVENING });
  await launchAs(sam);
  await dispatcher.edit(ride, { pickupAt: QUARTER_PAST });
  await bannersAre(TRIP_CHANGED);
  tray.tap(TRIP_CHANGED);
  await shown('Trip #1001');
  await shown('18:15');
});

test('a notice shows once whichever way it came, and a tap opens it from a cold start', async () => {
  const { dispatcher, sam } = await firmWithGateway();
  const ride = await dispatcher.book({ driverId: sam.id, pickupAt: EVENING });
  await bannersAre(NEW_TRIP);
  await tray.receivePush(await nextPush());

  // The system shows this one while the app sleeps, and the feed brings it again on waking.
  setAppState('background');
  network.cut();
  await dispatcher.edit(ride, { pickupAt: QUARTER_PAST });
  await tray.receivePush(await nextPush());
  setAppState('active');

  await dispatcher.edit(ride, { flightNumber: 'BA 117' });
  await tray.receivePush(await nextPush());
  await bannersAre(NEW_TRIP, TRIP_CHANGED, 'Trip changed: flight now BA 117');
  const before = [...tray.banners];
  network.restore();
  await dispatcher.edit(ride, { passengerCount: 3 });
  await nextPush();
  await bannersAre(...before, 'Trip changed: passengers now 3');

  setAppState('background');
  kill();
  await dispatcher.edit(ride, { driverId: null });
  await tray.receivePush(await nextPush());
  tray.tap('no longer yours');
  setAppState('active');
  launch();
  await shown('Trip #1001 is no longer yours');
  await shown('The office took it off your list.');
});

test('a push opens a closed app on a trip that it never had, once there is a signal, and only once', async () => {
  const { dispatcher, sam } = await firmWithGateway();
  setAppState('background');
  kill();
  await dispatcher.book({ driverId: sam.id, pickupAt: EVENING });
  await tray.receivePush(await nextPush());

  network.cut();
  tray.tap(NEW_TRIP);
  setAppState('active');
  launch();
  await shown('Trip Detail');
  await shown('Offline');
  network.restore();
  await shown('Trip #1001');
  await press('Back');
  await shown('Live');

  kill();
  launch();
  await shown('Live');
  expect(screen.queryByText('Trip #1001')).toBe(null);
  expect(tray.banners).toEqual([NEW_TRIP]);
});

test('field case 4: after an offline sign-out, the next driver gets none of those notifications', async () => {
  const { dispatcher, sam, hire, reaches } = await firmWithGateway();
  const dana = await hire('driver', 'Dana Cole');
  const ride = await dispatcher.book({ driverId: sam.id, pickupAt: EVENING });
  await bannersAre(NEW_TRIP);
  await nextPush();

  network.cut();
  await press('Settings', 'tab');
  await press('Sign Out');
  await shown('Sign out?');
  await press('Sign Out');
  await shown('Sign In');
  await waitFor(() => expect(unregisterForNotificationsAsync).toHaveBeenCalled());
  await waitFor(() => expect(tray.showing.size).toBe(0));
  await dispatcher.edit(ride, { pickupAt: QUARTER_PAST });
  const pushForSam = await nextPush();

  network.restore();
  await signIn(dana);
  await reaches(dana);
  await tray.receivePush(pushForSam);
  await dispatcher.edit(ride, { flightNumber: 'BA 117' });
  await dispatcher.book({ driverId: dana.id, pickupAt: QUARTER_PAST });
  await tray.receivePush(await nextPush());
  await bannersAre(NEW_TRIP, 'New trip: Wed, Jun 20, 2040, 18:15');
  expect(gorush.received).toHaveLength(3);
});

test('Settings follows the permission, the toggle and what the build can do', async () => {
  gorush = await startGorush();
  const { dispatcher, sam } = await openFirm({ PUSH_GATEWAY_URL: gorush.url });
  Object.assign(tray, { answer: 'denied', token: null });
  await launchAs(sam);
  await press('Settings', 'tab');
  await shown(/permission is denied/);
  await dispatcher.book({ driverId: sam.id, pickupAt: EVENING });
  await shown(NEW_TRIP);
  await waitFor(() => expect(Vibration.vibrate).toHaveBeenCalled());

  await press(/Notifications/, 'switch');
  await waitFor(() => expect(openSettings).toHaveBeenCalled());
  tray.status = 'granted';
  setAppState('active');
  await shown('Alerts only while the app is open');
  tray.token = 'this-phone';
  setAppState('active');
  await shown('Alerts even when the app is closed');

  await press(/Notifications/, 'switch');
  await waitFor(async () => expect(await dispatcher.get('/push-reach')).toEqual({ memberIds: [] }));
  await waitFor(() => expect(screen.getByRole('switch')).not.toBeChecked());
});
