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

// The web build's own icon set takes the whole one's place, in Paper too.
if (process.env.ICON_SUBSET) {
  config.resolver.resolveRequest = (context, name, platform) =>
    name.endsWith('vector-icons/MaterialCommunityIcons')
      ? { type: 'sourceFile', filePath: process.env.ICON_SUBSET }
      : context.resolveRequest(context, name, platform);
}

module.exports = config;
