import moment from 'moment-timezone';
import { AccessibilityInfo, Platform } from 'react-native';
import { inHours } from '../../testing/firm';
import DatePicker, { turnPickerTo } from './device/datePicker';
import { network } from './device/network';
import { nativeSentry, sentReports } from './device/sentry';
import {
  buildWith,
  choose,
  eventually,
  gone,
  launchAs,
  openFirm,
  press,
  pressAndroidBack,
  shown,
  type,
} from './phone';

const BOOKING = {
  'Customer name': 'Northgate Capital',
  'Customer phone': '(212) 555-0148',
  'Passenger name': 'Amara Okafor',
  'Pickup address': '30 Hudson Yards',
  'Drop-off address': 'Teterboro',
};

async function fillInBooking() {
  for (const [label, text] of Object.entries(BOOKING)) await type(label, text);
}

test('a dispatcher whose phone is in Tokyo books in New York time, and follows the driver', async () => {
  const { dispatcher, sam, hire } = await openFirm();
  const dana = await hire('driver', 'Dana Cole');
  const customerEmail = 'desk@northgate.example';
  await dispatcher.post('/customers', { name: 'Northgate Capital', email: customerEmail });
  await launchAs(dispatcher);
  await shown('No rides on this date');
  await press('Schedule a ride');
  await type('Customer name', 'north');
  await press(/Northgate Capital/, 'menuitem');
  await fillInBooking();
  await press(/Teterboro Airport/, 'menuitem');
  await press(/^Pickup date/);
  await turnPickerTo('2040-06-20');
  await press(/^Pickup time/);
  await turnPickerTo('23:30');
  await choose('Driver', 'Sam Whitaker');
  await press('Save');
  await press('Yes, save it');
  await shown('Reassign');
  await shown('23:30');

  const { reservations } = await dispatcher.get('/reservations?date=2040-06-20');
  expect(reservations).toMatchObject([
    { pickupAt: '2040-06-21T03:30:00.000Z', status: 'assigned', driverId: sam.id, customerEmail },
  ]);

  await sam.setStatus(reservations[0], 'on_the_way');
  await sam.setStatus(reservations[0], 'waiting_at_pickup');
  await shown(/^Wait starts at/);
  await sam.setStatus(reservations[0], 'in_progress');
  await gone(/^Wait starts at/);

  await press('Reassign');
  await press(/Dana Cole/);
  await type('Meeting place', 'Lincoln Tunnel toll plaza');
  await press('Reassign');
  await shown('Lincoln Tunnel toll plaza');
  expect(await dana.ride(reservations[0])).toMatchObject({ status: 'assigned' });
  expect(nativeSentry.initNativeSdk).not.toHaveBeenCalled();
});

test('the pickers open at the company’s date and time, in Tokyo and with outdated zone rules', async () => {
  moment.tz.add('America/New_York|EST|50|0|');
  const { dispatcher } = await openFirm();
  // Already the next day in Tokyo and in UTC.
  const booked = await dispatcher.book({ pickupAt: '2040-11-03T23:30-04:00' });
  const ride = await dispatcher.setStatus(booked, 'on_the_way');
  await launchAs(dispatcher);
  await press(/Northgate Capital/);
  await press('Edit');

  // New York's clocks go back in between.
  await press(/^Pickup date/);
  expect(await turnPickerTo('2040-11-04')).toBe('2040-11-03');
  await press(/^Pickup time/);
  expect(await turnPickerTo('03:00')).toBe('23:30');
  await press('Save');
  await press('Yes, save it');
  await eventually(async () =>
    expect((await dispatcher.ride(ride)).pickupAt).toBe('2040-11-04T08:00:00.000Z'),
  );
});

test('with a screen reader, each option of a picker can be reached and picked', async () => {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(true);
  const { dispatcher } = await openFirm();
  await launchAs(dispatcher);
  await press('Schedule a ride');
  await type('Customer name', 'Halden');
  await shown('New customer');
  await press('Vehicle type: Sedan');
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(false);
  await press('Van', 'menuitem');
  await gone('Minicoach');
  await shown('Van');
});

if (Platform.OS === 'android') {
  test('Back closes a dialog, asks before dropping an edit, and then leaves the screen', async () => {
    const { dispatcher } = await openFirm();
    const ride = await dispatcher.setStatus(await dispatcher.book(), 'on_the_way');
    await launchAs(dispatcher);
    await press(/Northgate Capital/);
    await press('Cancel Ride');
    await shown('Keep ride');
    pressAndroidBack();
    await gone('Keep ride');

    await press('Edit');
    await type('Notes for the driver', 'Three large bags');
    pressAndroidBack();
    await shown('Discard your changes?');
    pressAndroidBack();
    await gone('Discard your changes?');
    await shown('Edit Reservation');
    pressAndroidBack();
    await press('Discard');
    await shown('Assign driver');

    pressAndroidBack();
    await shown('Rides');
    expect(await dispatcher.ride(ride)).toEqual(ride);
  });
}

test('assigning several rides asks first about one whose driver has set off', async () => {
  const { dispatcher, sam } = await openFirm();
  const booked = await dispatcher.book({ driverId: sam.id, pickupAt: inHours(-0.1) });
  const ride = await dispatcher.setStatus(booked, 'on_the_way');
  await launchAs(dispatcher);
  await shown(/Northgate Capital/);
  await press('Select');
  await press('Select all');
  await press('Assign');
  await press('Unassigned');
  await shown('Sam Whitaker has already set off');
  await press('Cancel');
  await press('Unassigned');
  expect((await dispatcher.ride(ride)).status).toBe('on_the_way');
  await press('Reassign');
  await eventually(async () => expect((await dispatcher.ride(ride)).status).toBe('scheduled'));
});

// Last, because Sentry stays on once it has started.
test('a crash while booking loses no tap, and its report holds no personal data', async () => {
  const { hire } = await openFirm();
  const owner = await hire('operator', 'Lee Navarro', { drives: true });
  const ride = await owner.book({ driverId: owner.id });
  const logError = console.error;
  buildWith('SENTRY_DSN', 'https://key@sentry.invalid/1');
  // In development, Sentry would wait for Metro to read the stack.
  jest.replaceProperty(globalThis, '__DEV__', false);
  await launchAs(owner);
  await press('My Trips', 'tab');
  await shown('Mark On The Way');
  network.cut();
  await press('Mark On The Way');
  await shown(/not sent yet/);

  await press('Rides', 'tab');
  await press('New ride');
  await fillInBooking();
  DatePicker.mockImplementation(() => {
    throw new TypeError(`Cannot read property 'day' of ${Object.values(BOOKING).join('\n at ')}`);
  });
  logError.mockImplementation(() => {});
  await press(/^Pickup date/);
  await shown('This screen stopped working');
  logError.mockClear();

  network.restore();
  await eventually(async () => expect((await owner.ride(ride)).status).toBe('on_the_way'));
  await press('Reopen the app');
  await shown('Live');

  await eventually(() => expect(sentReports()).toHaveLength(1));
  const [report] = sentReports();
  const { tags, exception } = JSON.parse(report.split('\n')[2]);
  expect(tags).toMatchObject({ memberId: owner.id, role: 'operator' });
  expect(exception.values).toMatchObject([{ type: 'TypeError', value: 'Cannot read property' }]);
  expect(exception.values[0].stacktrace.frames).not.toHaveLength(0);
  expect(report).not.toMatch(/Northgate|555-0148|Okafor|Hudson|Teterboro|Navarro|@example/);

  // A native crash is sent with whatever the native half holds.
  expect(nativeSentry.initNativeSdk.mock.calls).toMatchObject([
    [{ maxBreadcrumbs: 0, enableNetworkBreadcrumbs: false, enableCaptureFailedRequests: false }],
  ]);
  expect(nativeSentry.setTag).toHaveBeenCalledWith('memberId', owner.id);
  expect(nativeSentry.addBreadcrumb).not.toHaveBeenCalled();
});
