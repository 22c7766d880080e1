import { AppState } from 'react-native';

export const isInFront = () => AppState.currentState !== 'background';

/** Returns how to stop. */
export function onAppState(handler) {
  const listening = AppState.addEventListener('change', handler);
  return () => listening.remove();
}
