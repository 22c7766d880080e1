import * as Location from 'expo-location';
import { SECOND } from '../../rules/time';

const FRESH_MS = 30 * SECOND;

async function isPermitted() {
  const permission = await Location.getForegroundPermissionsAsync();
  if (permission.status !== 'undetermined') return permission.granted;
  return (await Location.requestForegroundPermissionsAsync()).granted;
}

/** Where the device is, or null without permission. It can hang, so the caller limits the wait. */
export async function locate() {
  if (!(await isPermitted())) return null;
  const { coords } =
    (await Location.getLastKnownPositionAsync({ maxAge: FRESH_MS })) ??
    // `maximumAge` is for browsers, which would otherwise give a fix of any age.
    (await Location.getCurrentPositionAsync({
      mayShowUserSettingsDialog: false,
      maximumAge: FRESH_MS,
    }));
  return { lat: coords.latitude, lng: coords.longitude };
}
