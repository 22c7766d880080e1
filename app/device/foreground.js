import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

export const isInFront = () => AppState.currentState !== 'background';

/** Calls `handler(state)` as the app goes to the `background` or is `active` again. Returns how to stop. */
export function onAppState(handler) {
  const listening = AppState.addEventListener('change', handler);
  return () => listening.remove();
}

/** Unlike `isInFront`, false while the phone is being locked or a system sheet covers the app. */
export const isInUse = () => AppState.currentState === 'active';

export const useIsInForeground = () => useSyncExternalStore(onAppState, isInUse);
