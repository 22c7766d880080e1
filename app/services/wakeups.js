import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// Its probe would call Google, and its verdict isn't used: real requests decide what is offline.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls `handler` whenever trying the network again might go differently. Returns how to stop. */
export function onWakeup(handler) {
  const foreground = AppState.addEventListener(
    'change',
    (state) => state === 'active' && handler(),
  );
  const stopListening = NetInfo.addEventListener(() => handler());
  return () => {
    foreground.remove();
    stopListening();
  };
}
