import NetInfo from '@react-native-community/netinfo';
import { onAppState } from './foreground';

// Its probe would call Google, and its verdict isn't used: real requests decide what is offline.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls `handler` whenever trying the network again might go differently. Returns how to stop. */
export function onWakeup(handler) {
  const stops = [
    onAppState((state) => state === 'active' && handler()),
    NetInfo.addEventListener(() => handler()),
  ];
  return () => stops.forEach((stop) => stop());
}
