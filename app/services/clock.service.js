import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { dayOf, SECOND } from '../../rules/time';
import { useCompany } from './account.service';

const TICK_MS = 10 * SECOND;

function onForegroundChange(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

function onTick(listener) {
  const timer = setInterval(listener, TICK_MS);
  const stopListening = onForegroundChange(listener);
  return () => {
    clearInterval(timer);
    stopListening();
  };
}

const currentTick = () => Math.floor(Date.now() / TICK_MS) * TICK_MS;

/** The time in milliseconds, moving on every few seconds. */
export const useNow = () => useSyncExternalStore(onTick, currentTick);

/** The company's date, which moves on at its midnight. */
export function useToday() {
  const { timezone } = useCompany();
  return useSyncExternalStore(onTick, () => dayOf(currentTick(), timezone));
}

export const useIsInForeground = () =>
  useSyncExternalStore(onForegroundChange, () => AppState.currentState === 'active');
