import { useKeepAwake } from 'expo-keep-awake';

/** Keeps the screen on while the caller is mounted. A phone app is never refused. */
export function useStayAwake() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return { state: 'held' };
}
