import { locate } from '../device/location';
import { setAppState } from './device/appState';
import { gps } from './device/location';

test('a tap stops waiting for a position when the driver leaves the app', async () => {
  gps.position = null;
  const locating = locate();
  setAppState('background');
  expect(await locating).toBeNull();
});
