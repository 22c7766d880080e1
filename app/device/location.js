import * as Location from 'expo-location';
import { SECOND } from '../../rules/time';
import { onAppState } from './foreground';

const FRESH_MS = 30 * SECOND;

async function isPermitted() {
  const { granted, canAskAgain } = await Location.getForegroundPermissionsAsync();
  // Not `status`, which on Android reads "denied" once an "Only this time" has run out.
  if (granted || !canAskAgain) return granted;
  return (await Location.requestForegroundPermissionsAsync()).granted;
}

/** A tap waits only a moment for its position, which is too short to answer the question in. */
export const askForLocation = () => isPermitted().catch(() => false);

async function findPosition() {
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

/**
 * Where the device is, or null without permission. It can hang, so the caller limits the wait.
 * Timers stop in the background, so a driver who taps and turns to their map ends the wait too.
 */
export function locate() {
  let stopListening;
  return new Promise((resolve, reject) => {
    stopListening = onAppState((state) => state === 'background' && resolve(null));
    findPosition().then(resolve, reject);
  }).finally(() => stopListening());
}
