import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { useIsInForeground } from './foreground';
import { newId } from './ids';

// Browsers refuse over plain HTTP and on a low battery.
const letSleep = () => {};

/**
 * Keeps the screen on while the caller is mounted. Unlike the library's hook, it takes the lock
 * again after a browser dropped it in the background, and frees one that is granted late.
 */
export function useStayAwake() {
  const isInForeground = useIsInForeground();
  useEffect(() => {
    if (!isInForeground) return;
    const tag = newId();
    const activation = activateKeepAwakeAsync(tag).catch(letSleep);
    return () => activation.then(() => deactivateKeepAwake(tag)).catch(letSleep);
  }, [isInForeground]);
}
