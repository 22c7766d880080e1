import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

export const isInFront = () => AppState.currentState !== 'background';

/** Calls `handler(state)` as the app goes to the `background` or is `active` again. Returns how to stop. */
export function onAppState(handler) {
  const listening = AppState.addEventListener('change', handler);
  return () => listening.remove();
}

export const useIsInForeground = () =>
  useSyncExternalStore(onAppState, () => AppState.currentState === 'active');
