import { impactAsync } from 'expo-haptics';
import { Platform } from 'react-native';
import { setAppState } from './device/appState';
import { openURL } from './device/linking';
import { getCurrentPositionAsync, gps, requestForegroundPermissionsAsync } from './device/location';
import { network } from './device/network';
import { keychain } from './device/secureStore';
import {
  buildWith,
  eventually,
  gone,
  kill,
  launch,
  launchAs,
  openFirm,
  press,
  shown,
  signIn,
  stored,
  storedText,
  type,
} from './phone';

test('a trip is driven to its end, whatever location does', async () => {
  const { dispatcher, sam } = await openFirm();
  await launchAs(sam);
  await shown('No trips assigned');
  expect(requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  const ride = await dispatcher.book({ driverId: sam.id });
  await eventually(() => expect(gps.status).toBe('granted'));

  async function mark(status, next) {
    await press(`Mark ${status}`);
    await shown(`Mark ${next}`);
    await gone(/not sent yet/);
  }
  const { position } = gps;
  await mark('On The Way', 'Waiting At Pickup');
  // What Android reports once an "Only this time" has run out.
  gps.status = 'denied';
  await mark('Waiting At Pickup', 'In Progress');
  gps.position = null;
  await mark('In Progress', 'Completed');
  Object.assign(gps, { status: 'denied', canAskAgain: false, position });
  await press('Mark Completed');
  await press('Complete trip');
  await eventually(async () => expect((await dispatcher.ride(ride)).status).toBe('completed'));

  const { history } = await dispatcher.get(`/reservations/${ride.id}/history`);
  const taps = history.filter(({ byMemberId, status }) => byMemberId === sam.id && status);
  expect(Object.fromEntries(taps.map(({ status, location }) => [status, location]))).toEqual({
    on_the_way: position,
    waiting_at_pickup: position,
    in_progress: null,
    completed: null,
  });
  expect(requestForegroundPermissionsAsync).toHaveBeenCalledTimes(2);
  expect(getCurrentPositionAsync).toHaveBeenCalledTimes(3);
  expect(impactAsync).toHaveBeenCalledTimes(4);
});

test('a stop and a toll entered offline outlive the app, and arrive once', async () => {
  const { dispatcher, sam } = await openFirm();
  const ride = await dispatcher.book({ driverId: sam.id, stops: ['The Plaza', 'Pier 17'] });
  await dispatcher.setStatus(ride, 'in_progress');
  await launchAs(sam);
  await stored('Amara Okafor');

  network.cut();
  await press(/^Reached Stop 1/, 'checkbox');
  await press('Mark Completed');
  await press('Add a toll, parking or other cost');
  await type('Amount (USD)', '11,19');
  await press('Add cost');
  await shown('$11.19');

  kill();
  launch();
  await shown('Stop 2 · Next');
  network.restore();
  await gone(/not sent yet/);
  expect(await dispatcher.ride(ride)).toMatchObject({
    stopTimes: [expect.any(String), null],
    costs: [{ kind: 'toll', amount: 1119 }],
  });
});

test('acceptance check 8: a tap made offline outlives the app and keeps its time', async () => {
  const { dispatcher, sam } = await openFirm();
  const ride = await dispatcher.book({ driverId: sam.id });
  await dispatcher.setStatus(ride, 'waiting_at_pickup');
  await launchAs(sam);
  await stored('Amara Okafor');

  network.cut();
  const beforeTap = Date.now();
  await press('Mark In Progress');
  await shown(/not sent yet/);
  const afterTap = Date.now();

  kill();
  launch();
  await shown('Offline');
  await shown('Mark Completed');
  expect((await dispatcher.ride(ride)).status).toBe('waiting_at_pickup');

  network.restore();
  await gone(/not sent yet/);
  const { status, statusTimes } = await dispatcher.ride(ride);
  expect(status).toBe('in_progress');
  expect(Date.parse(statusTimes.in_progress)).toBeGreaterThanOrEqual(beforeTap);
  expect(Date.parse(statusTimes.in_progress)).toBeLessThanOrEqual(afterTap);
});

test('a queue outlives the app’s being killed in mid-tap, and each item arrives once, in order', async () => {
  const { dispatcher, sam } = await openFirm();
  const ride = await dispatcher.book({ driverId: sam.id });
  await launchAs(sam);
  await stored('Amara Okafor');

  network.cut();
  await press('Mark On The Way');
  await press('Details');
  await press('Add a toll, parking or other cost');
  await type('Amount (USD)', '11.19');
  await press('Add cost');
  await stored('1119');
  gps.position = null;
  await press('Mark Waiting At Pickup');
  await shown('Mark In Progress');
  kill();

  network.restore();
  launch();
  await shown('Mark In Progress');
  kill();
  launch();
  await eventually(async () => expect(await storedText()).not.toContain(`waiting/${sam.id}`));
  const { history } = await dispatcher.get(`/reservations/${ride.id}/history`);
  const sent = history.filter(({ byMemberId, kind }) => byMemberId === sam.id && kind !== 'seen');
  expect(sent).toMatchObject([
    { status: 'on_the_way' },
    { kind: 'cost_added' },
    { status: 'waiting_at_pickup', location: null },
  ]);
});

test('addresses open the map app, Call Passenger the dialer, and Text the messages', async () => {
  const { dispatcher, sam } = await openFirm();
  await dispatcher.book({
    driverId: sam.id,
    passengerPhone: '(212) 555-0199 ext. 12',
    pickup: { text: 'Park Ave & 42nd St #2', lat: null, lng: null },
    dropoff: { text: 'The Plaza', lat: 40.7645, lng: -73.9744 },
  });
  await launchAs(sam);
  await press('Details');
  await press('Call Passenger');
  await press('Text');
  await press(/^Pickup: .*Get directions/, 'link');
  await press(/^Drop-off: .*Get directions/, 'link');

  const directionsTo = Platform.select({
    ios: (place) => `https://maps.apple.com/?daddr=${place}&dirflg=d`,
    android: (place) => `https://www.google.com/maps/dir/?api=1&destination=${place}`,
  });
  expect(openURL.mock.calls.flat()).toEqual([
    'tel:+12125550199,12',
    expect.stringContaining("sms:+12125550199?&body=I'm%20here."),
    directionsTo('Park%20Ave%20%26%2042nd%20St%20%232'),
    directionsTo('40.7645%2C-73.9744'),
  ]);

  openURL.mockRejectedValueOnce(new Error('No app can open this link'));
  await press('Call Passenger');
  await shown('This device can’t make calls. The number is (212) 555-0199 ext. 12.');
});

test('a build without an address asks for one once, and a disabled driver’s phone forgets', async () => {
  const { operator, sam } = await openFirm();
  await operator.book({ driverId: sam.id });
  buildWith('SERVER_URL', '');
  launch();
  await type('Server address', sam.email);
  await press('Continue');
  await shown(/^Enter a web address/);

  network.cut();
  await type('Server address', ` ${new URL(network.url()).host}/app/sign-in `);
  await press('Continue');
  await shown(/^No Limo Dispatch server answered/);
  network.restore();
  await press('Continue');
  await signIn(sam);
  await shown(/Amara Okafor/);

  const [{ refreshToken }] = JSON.parse(keychain.get('signIns'));
  await stored('Amara Okafor');
  expect(await storedText()).not.toContain(refreshToken);

  kill();
  launch();
  await shown('Live');
  setAppState('background');
  await operator.patch(`/members/${sam.id}`, { active: false });
  setAppState('active');
  await shown('Your company has not given you access');
  await eventually(async () => expect(await storedText()).not.toContain('Amara Okafor'));
  await press(/Change$/);
  await shown('Server address');
});
