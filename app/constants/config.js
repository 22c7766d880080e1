import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** Empty in a phone build that was made without an address; Sign In then asks for one. */
export const SERVER_URL = (
  process.env.EXPO_PUBLIC_API_URL || (Platform.OS === 'web' ? window.location.origin : '')
).replace(/\/+$/, '');

export const HAS_MAP_KEY = Boolean(Constants.expoConfig?.extra?.maps?.[Platform.OS]);
