import { lockAsync, OrientationLock, unlockAsync } from 'expo-screen-orientation';
import { useEffect, useState } from 'react';

/** A browser may lack or refuse each of these steps: an iPhone's has none of them. */
const succeeds = (step) =>
  Promise.resolve()
    .then(step)
    .then(
      () => true,
      () => false,
    );

/** Asks for the whole screen, in landscape, while the caller is mounted. True if the device turned. */
export function useLandscape() {
  const [hasTurned, setHasTurned] = useState(false);
  useEffect(() => {
    // A browser locks only in full screen, and unlocks when the user leaves that.
    const entering = succeeds(() => document.documentElement.requestFullscreen())
      .then(() => succeeds(() => lockAsync(OrientationLock.LANDSCAPE)))
      .then(setHasTurned);
    const onFullscreenChange = () => document.fullscreenElement || setHasTurned(false);
    document.addEventListener('fullscreenchange', onFullscreenChange);
    return () => {
      document.removeEventListener('fullscreenchange', onFullscreenChange);
      entering
        .then(() => succeeds(unlockAsync))
        .then(() => succeeds(() => document.exitFullscreen()));
    };
  }, []);
  return hasTurned;
}
