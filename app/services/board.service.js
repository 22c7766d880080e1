import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { useStore } from 'react-redux';
import { selectRides } from '../store/shownRides';
import { useCompany } from './account.service';
import { useFleet } from './planning.service';
import { useDrivers } from './team.service';

// The pause grows with the fleet: none to speak of for 200 rides, a quarter second for 10,000.
const RIDES_PER_MS_OF_PAUSE = 40;

/** Every ride that the device knows of, by id. A burst of changes redraws the caller once. */
export function usePacedRides() {
  const store = useStore();
  const subscribe = useCallback(
    (redraw) => {
      let timer = null;
      function endPause() {
        timer = null;
        redraw();
      }
      const unsubscribe = store.subscribe(() => {
        timer ??= setTimeout(endPause, selectRides(store.getState()).size / RIDES_PER_MS_OF_PAUSE);
      });
      return () => {
        unsubscribe();
        clearTimeout(timer);
      };
    },
    [store],
  );
  return useSyncExternalStore(subscribe, () => selectRides(store.getState()));
}

/** What the board's rules need to know of the company. */
export function useBoardFacts() {
  const { timezone, leadMinutes } = useCompany();
  const drivers = useDrivers();
  const fleet = useFleet();
  return useMemo(
    () => ({
      timezone,
      leadMinutes,
      fleet,
      driverIds: drivers && new Set(drivers.map(({ id }) => id)),
    }),
    [timezone, leadMinutes, fleet, drivers],
  );
}
