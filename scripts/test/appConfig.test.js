import assert from 'node:assert/strict';
import { exec } from 'node:child_process';
import { join } from 'node:path';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { LANGUAGES } from '../../locales/index.js';
import { QUIET_TOOLS, ROOT } from '../run.js';

const BUILD_SETTING = /^(APP_|EXPO_PUBLIC_|GOOGLE_MAPS_|SENTRY_)/;

async function inApp(command, settings) {
  const others = Object.entries(process.env).filter(([name]) => !BUILD_SETTING.test(name));
  const env = { ...Object.fromEntries(others), ...QUIET_TOOLS, EXPO_NO_DOTENV: '1', ...settings };
  return (await promisify(exec)(command, { cwd: join(ROOT, 'app'), env })).stdout;
}

/** The Info.plist and the Android manifest that a build with these settings would get. */
async function introspect(settings) {
  const config = JSON.parse(await inApp('npx expo config --type introspect --json', settings));
  // The command prints the manifest nowhere else.
  const { manifest } = config._internal.modResults.android.manifest;
  return { config, plist: config.ios.infoPlist, manifest, application: manifest.application[0] };
}

const mapKeyOf = (application) =>
  application['meta-data'].find(({ $ }) => $['android:name'].endsWith('geo.API_KEY'))?.$[
    'android:value'
  ];

test('a build asks for location while in use, and for nothing it doesn’t use', async () => {
  const { config, plist, manifest, application } = await introspect();

  const permissions = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].split('.').at(-1));
  assert.deepEqual(permissions.sort(), [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    'VIBRATE',
  ]);
  assert.equal(application.$['android:allowBackup'], 'false');

  const purposes = Object.keys(plist).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(purposes.sort(), [
    'NSLocalNetworkUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMotionUsageDescription',
  ]);
  for (const key of purposes) assert.equal(plist[key], config.locales.en.ios[key]);
  for (const language of LANGUAGES)
    assert.deepEqual(Object.keys(config.locales[language].ios).sort(), purposes);
  assert.equal(plist.UIBackgroundModes, undefined);
  assert.deepEqual(plist.NSAppTransportSecurity, { NSAllowsLocalNetworking: true });
  assert.match(plist.UISupportedInterfaceOrientations.join(), /Landscape/);
  const [scene] =
    plist.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  assert.equal(scene.UISceneDelegateClassName, 'EXExpoAppSceneDelegate');

  assert.deepEqual(config.extra.maps, { android: false, ios: false });
  assert.equal(mapKeyOf(application), undefined);
  assert.doesNotMatch(JSON.stringify(config.plugins), /sentry/);
});

test('a firm’s own settings reach both platforms', async () => {
  const { config, plist, manifest, application } = await introspect({
    APP_ID: 'com.harbor.driver',
    APP_NAME: 'Harbor Driver',
    APP_BUILD_NUMBER: '7',
    EXPO_PUBLIC_API_URL: 'https://dispatch.example.com',
    GOOGLE_MAPS_ANDROID_KEY: 'android-key',
    GOOGLE_MAPS_IOS_KEY: 'ios-key',
  });
  assert.equal(manifest.$.package, 'com.harbor.driver');
  assert.equal(config.ios.bundleIdentifier, 'com.harbor.driver');
  assert.equal(plist.CFBundleDisplayName, 'Harbor Driver');
  assert.deepEqual([plist.CFBundleVersion, config.android.versionCode], ['7', 7]);
  assert.deepEqual([mapKeyOf(application), plist.GMSApiKey], ['android-key', 'ios-key']);
  assert.deepEqual(config.extra.maps, { android: true, ios: true });
  assert.equal(application.$['android:usesCleartextTraffic'], 'false');
});

test('a setting that would make a broken app stops the build, by name', async () => {
  const faults = {
    APP_ID: 'com.harbor-cars.driver',
    APP_BUILD_NUMBER: '1.2',
    EXPO_PUBLIC_API_URL: 'https://dispatch.example.com/app/',
  };
  for (const [name, value] of Object.entries(faults))
    await assert.rejects(inApp('node app.config.js', { [name]: value }), RegExp(`Error: ${name}`));
});

test('Metro keeps a separate cache for each server address', async () => {
  const cacheFor = (EXPO_PUBLIC_API_URL) =>
    inApp(`node -p "require('./metro.config').cacheVersion"`, { EXPO_PUBLIC_API_URL });
  assert.notEqual(...(await Promise.all(['https://a.example', 'https://b.example'].map(cacheFor))));
});
