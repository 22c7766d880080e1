import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform, StatusBar } from 'react-native';
import { setAppState } from './device/appState';
import { turnDevice, wakeLocks } from './device/display';
import { network } from './device/network';
import {
  gone,
  kill,
  launch,
  launchAs,
  openFirm,
  press,
  pressAndroidBack,
  shown,
  stored,
} from './phone';

const propsOf = (type) =>
  screen.UNSAFE_root.findAll((node) => node.type === type).map(({ props }) => ({ ...props }));

const layOut = (element, width, height) =>
  act(() => element.props.onLayout({ nativeEvent: { layout: { width, height } } }));

/** Lays out the sign in a window, in a font whose letters are half as wide as they are high. */
async function layOutSign(width, height) {
  const sign = await screen.findByRole('button', { name: /Close the sign$/ });
  const awaitingLayout = (type) =>
    sign.findAll((node) => node.type === type && node.props.onLayout);
  layOut(awaitingLayout('View')[0], width, height);
  for (const sample of awaitingLayout('Text'))
    layOut(sample, 100 * sample.props.children.length, 200);
  return { isSideways: sign.findAll(({ props }) => props.style?.transform).length > 0 };
}

const expectDisplay = (expected) =>
  waitFor(() =>
    expect({
      orientation: propsOf('RNSScreen').findLast((props) => props.screenOrientation)
        .screenOrientation,
      isAwake: wakeLocks.size > 0,
      hasStatusBar: !propsOf(StatusBar).some(({ hidden }) => hidden),
    }).toEqual(expected),
  );

const HELD = { orientation: 'landscape', isAwake: true, hasStatusBar: false };
const RESTORED = { orientation: 'portrait', isAwake: false, hasStatusBar: true };

test('acceptance check 7: Show Sign fills a landscape screen with the name and keeps it awake, until any way out', async () => {
  const { operator, dispatcher, sam } = await openFirm();
  const ride = await dispatcher.book({ driverId: sam.id });
  await dispatcher.setStatus(ride, 'waiting_at_pickup');
  await launchAs(sam);

  await press('Show Sign');
  await layOutSign(820, 360);
  for (const line of ['Amara', 'Okafor']) {
    expect(screen.getByText(line)).toHaveStyle({ fontSize: 180 });
    expect(screen.getByText(line)).toHaveProp('allowFontScaling', false);
  }
  await expectDisplay(HELD);
  setAppState('background');
  setAppState('active');
  await expectDisplay(HELD);
  await press(/Close the sign$/);
  await expectDisplay(RESTORED);

  const otherWaysOut = [
    ...(Platform.OS === 'android' ? [pressAndroidBack] : []),
    () => dispatcher.setStatus(ride, 'cancelled'),
    () => operator.patch(`/members/${sam.id}`, { active: false }),
  ];
  for (const leave of otherWaysOut) {
    await press('Show Sign');
    await expectDisplay(HELD);
    await leave();
    await expectDisplay(RESTORED);
  }
});

test('the sign opens offline after a restart, and turns itself on a tablet that stays upright', async () => {
  const { dispatcher, sam } = await openFirm();
  await dispatcher.book({ driverId: sam.id });
  await launchAs(sam);
  await stored('Amara Okafor');
  kill();
  network.cut();
  launch();
  await shown('Offline');

  await press('Show Sign');
  expect(await layOutSign(800, 1200)).toEqual({ isSideways: true });
  expect(screen.getByText('Okafor')).toHaveStyle({ fontSize: 400 });
  await gone('Offline');

  // In split view the window is tall although the tablet is on its side.
  turnDevice();
  expect(await layOutSign(600, 800)).toEqual({ isSideways: false });
  expect(screen.getByText('Okafor')).toHaveStyle({ fontSize: 200 });
});

test('Trip Detail has a map only in a build with a key, of the positions that are known', async () => {
  const { dispatcher, sam } = await openFirm();
  const dropoff = { text: '768 5th Ave', lat: 40.8, lng: -74 };
  const ride = await dispatcher.book({ driverId: sam.id, dropoff });
  await launchAs(sam);
  await press('Details');
  await shown('Trip #1001');
  expect(propsOf('MapView')).toEqual([]);

  jest.replaceProperty(jest.requireActual('../constants/config'), 'HAS_MAP_KEY', true);
  await sam.setStatus(ride, 'on_the_way', { location: { lat: 40.6, lng: -73.8 } });
  await waitFor(() =>
    expect(propsOf('Marker')).toMatchObject([
      { title: 'Drop-off', coordinate: { latitude: 40.8, longitude: -74 } },
      { title: 'Driver', coordinate: { latitude: 40.6, longitude: -73.8 } },
    ]),
  );
  const [{ region }] = propsOf('MapView');
  expect(region.latitude).toBeCloseTo(40.7);
  expect(region.longitudeDelta).toBeGreaterThan(0.2);
});
