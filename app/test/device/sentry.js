// The native half of Sentry, which stores what the JavaScript half hands it and later sends it.
import { NativeModules } from 'react-native';

export const nativeSentry = {
  initNativeSdk: jest.fn(async () => true),
  captureEnvelope: jest.fn(async () => true),
  fetchNativeRelease: async () => ({ id: 'com.example.limodispatch', version: '1', build: '1' }),
  fetchNativeDeviceContexts: async () => ({}),
  fetchNativeSdkInfo: async () => null,
  fetchModules: async () => null,
  disableNativeFramesTracking() {},
  addBreadcrumb: jest.fn(),
  setContext: jest.fn(),
  setTag: jest.fn(),
};

NativeModules.RNSentry = nativeSentry;

export const sentReports = () =>
  nativeSentry.captureEnvelope.mock.calls.map(([bytes]) => Buffer.from(bytes, 'base64').toString());
