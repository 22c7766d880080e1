import { Dimensions, Platform } from 'react-native';

const WIDEST_PHONE = 600;

/** Whether this is a device that may be paying for its data. */
export function isHandheld() {
  const { width, height } = Dimensions.get('window');
  return Platform.OS !== 'web' || Math.min(width, height) < WIDEST_PHONE;
}
