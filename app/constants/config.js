import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** Empty in a phone build that was made without an address; Sign In then asks for one. */
export const SERVER_URL = (
  process.env.EXPO_PUBLIC_API_URL || (Platform.OS === 'web' ? window.location.origin : '')
).replace(/\/+$/, '');

export const HAS_MAP_KEY = Boolean(Constants.expoConfig?.extra?.maps?.[Platform.OS]);

/** Empty when a phone build reports no crashes. The web app gets its DSN from the server. */
export const SENTRY_DSN = process.env.EXPO_PUBLIC_SENTRY_DSN || '';
