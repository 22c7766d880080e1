const { resolve } = require('node:path');
const { getSentryExpoConfig } = require('@sentry/react-native/metro');
const { getDefaultConfig } = require('expo/metro-config');

// Sentry's version marks each bundle, so that the source maps it uploads can be matched to it.
const config = (process.env.SENTRY_AUTH_TOKEN ? getSentryExpoConfig : getDefaultConfig)(__dirname);
config.watchFolders.push(resolve(__dirname, '../rules'), resolve(__dirname, '../locales'));

// These values are compiled into the code, and Metro's cache would otherwise keep the old ones.
config.cacheVersion += Object.entries(process.env)
  .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
  .sort()
  .join();

// The makers' smaller builds. The timezones' other years come from the server or the office's script.
const WEB_BUILDS = new Map([
  ['axios', 'axios/dist/browser/axios.cjs'],
  ['libphonenumber-js/min', 'libphonenumber-js/min/es6'],
  ['moment-timezone', 'moment-timezone/builds/moment-timezone-with-data-10-year-range'],
]);

config.resolver.resolveRequest = (context, name, platform) => {
  // The web build's own icon set takes the whole one's place, in Paper too.
  if (process.env.ICON_SUBSET && name.endsWith('vector-icons/MaterialCommunityIcons'))
    return { type: 'sourceFile', filePath: process.env.ICON_SUBSET };
  const webBuild = platform === 'web' && WEB_BUILDS.get(name);
  return context.resolveRequest(context, webBuild || name, platform);
};

module.exports = config;
