import {
  addOrientationChangeListener,
  getOrientationAsync,
  Orientation,
} from 'expo-screen-orientation';
import { useEffect, useState } from 'react';

const LANDSCAPES = [Orientation.LANDSCAPE_LEFT, Orientation.LANDSCAPE_RIGHT];

/**
 * Whether the device is in landscape. The lock is the screen's native-stack option, which would
 * override one made here, and which large tablets ignore.
 */
export function useLandscape() {
  const [orientation, setOrientation] = useState(null);
  useEffect(() => {
    getOrientationAsync().then(
      (first) => setOrientation((later) => later ?? first),
      () => {},
    );
    const changes = addOrientationChangeListener(({ orientationInfo }) =>
      setOrientation(orientationInfo.orientation),
    );
    return () => changes.remove();
  }, []);
  return LANDSCAPES.includes(orientation);
}
