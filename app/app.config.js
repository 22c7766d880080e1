const { existsSync } = require('node:fs');
const { join } = require('node:path');
const { version } = require('./package.json');

const { env } = process;
const APP_ID = env.APP_ID || 'com.example.limodispatch';
const BUILD_NUMBER = env.APP_BUILD_NUMBER || '1';
const GOOGLE_SERVICES = './google-services.json';

// What both stores accept: Android refuses hyphens, and iOS underscores.
if (!/^[a-z][a-z\d]*(\.[a-z][a-z\d]*)+$/i.test(APP_ID))
  throw new Error('APP_ID takes only letters, digits and dots, like com.yourfirm.dispatch');
if (!/^[1-9]\d*$/.test(BUILD_NUMBER))
  throw new Error('APP_BUILD_NUMBER must be a whole number, 1 or more');
if (!/^$|^https?:\/\/[^\s/]+\/?$/.test(env.EXPO_PUBLIC_API_URL ?? ''))
  throw new Error('EXPO_PUBLIC_API_URL must be like https://dispatch.example.com, with no path');

// Apple refuses an upload without the motion string, because expo-location links CoreMotion.
const PURPOSES = {
  en: {
    NSLocationWhenInUseUsageDescription:
      'When you update a trip’s status, your office sees where you were. You are not tracked in between.',
    NSLocalNetworkUsageDescription: 'Needed only if your company’s server is on this network.',
    NSMotionUsageDescription: 'This app does not read your motion activity.',
  },
  es: {
    NSLocationWhenInUseUsageDescription:
      'Al cambiar el estado de un viaje, la oficina ve dónde se hizo el cambio. No hay seguimiento el resto del tiempo.',
    NSLocalNetworkUsageDescription:
      'Solo hace falta si el servidor de la empresa está en esta red.',
    NSMotionUsageDescription: 'Esta aplicación no lee la actividad física.',
  },
};

// Expo's template and the libraries ask for these, for features that the app doesn't use.
const UNUSED_PERMISSIONS = [
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'RECEIVE_BOOT_COMPLETED',
  'ACCESS_WIFI_STATE',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
];

module.exports = {
  name: env.APP_NAME || 'Limo Dispatch',
  slug: 'limo-dispatch',
  version,
  scheme: 'limodispatch',
  icon: './assets/icon.png',
  // iOS can turn the pickup sign only to an orientation that is allowed here.
  orientation: 'default',
  userInterfaceStyle: 'dark',
  backgroundColor: '#000000',
  primaryColor: '#FFC107',
  locales: { en: { ios: PURPOSES.en }, es: { ios: PURPOSES.es } },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: BUILD_NUMBER,
    supportsTablet: true,
    // An iPad ignores orientation locks without it.
    requireFullScreen: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { ...PURPOSES.en, NSAppTransportSecurity: { NSAllowsLocalNetworking: true } },
  },
  android: {
    package: APP_ID,
    versionCode: Number(BUILD_NUMBER),
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#0B2633',
    },
    // Saved rides hold passengers' names and addresses, which don't belong in a driver's cloud.
    allowBackup: false,
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
    googleServicesFile: existsSync(join(__dirname, GOOGLE_SERVICES)) ? GOOGLE_SERVICES : undefined,
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  experiments: { baseUrl: '/app' },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 180, backgroundColor: '#000000' },
    ],
    [
      'expo-location',
      { locationAlwaysPermission: false, locationAlwaysAndWhenInUsePermission: false },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#FFC107' }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-localization', { supportedLocales: Object.keys(PURPOSES), supportsRTL: false }],
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: env.GOOGLE_MAPS_ANDROID_KEY,
        iosGoogleMapsApiKey: env.GOOGLE_MAPS_IOS_KEY,
      },
    ],
    [
      'expo-build-properties',
      {
        // For a server on the office's own network. Sign In refuses plain HTTP to anywhere else.
        android: { usesCleartextTraffic: !/^https:/i.test(env.EXPO_PUBLIC_API_URL) },
        // An app built with Xcode 27 stops at launch without the scene life cycle.
        ios: { enableSceneSupport: true },
      },
    ],
    // It uploads source maps, and fails the build when it can't.
    ...(env.SENTRY_AUTH_TOKEN ? ['@sentry/react-native/expo'] : []),
  ],
  // Android crashes on a map without a key, so the app must know which builds have one.
  extra: {
    maps: { android: Boolean(env.GOOGLE_MAPS_ANDROID_KEY), ios: Boolean(env.GOOGLE_MAPS_IOS_KEY) },
  },
};
