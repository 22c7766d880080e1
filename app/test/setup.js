// Only the device is faked. Each fake is a file in device/, and starts every test afresh.
import { configure } from '@testing-library/react-native';
import './device/appState';
import './device/display';
import './device/hermes';
import './device/layout';
import './device/location';
import './device/network';
import './device/notifications';
import './device/secureStore';
import './device/sentry';
import './device/timers';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => require('./device/datePicker'));
jest.mock('@react-native-community/netinfo', () => require('./device/network').netInfo);
jest.mock('expo-crypto', () => ({ getRandomValues: require('node:crypto').randomFillSync }));
jest.mock('expo-haptics', () => ({ impactAsync: jest.fn(async () => {}) }));
jest.mock('expo-keep-awake', () => require('./device/display'));
jest.mock('expo-linking', () => require('./device/linking'));
jest.mock('expo-location', () => require('./device/location'));
jest.mock('expo-screen-orientation', () => require('./device/display'));
jest.mock('expo-notifications', () => require('./device/notifications'));
jest.mock('expo-secure-store', () => require('./device/secureStore'));
jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// In a fresh clone, Jest compiles a screen or a library in the middle of the first wait for it.
configure({ asyncUtilTimeout: 90_000 });

const logError = jest.spyOn(console, 'error');

beforeEach(() => {
  // The server's answers arrive when they will, and not inside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  jest.clearAllMocks();
});

afterEach(() => expect(logError).not.toHaveBeenCalled());
