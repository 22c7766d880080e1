import { startTransition, useEffect, useMemo, useState } from 'react';
import { useStore } from 'react-redux';
import { selectRides } from '../store/shownRides';
import { useCompany } from './account.service';
import { useFleet } from './planning.service';
import { useDrivers } from './team.service';

// The pause grows with the fleet: none to speak of for 200 rides, a quarter second for 10,000.
const RIDES_PER_MS_OF_PAUSE = 40;

/**
 * Every ride that the device knows of, by id. A burst of changes redraws the caller once, in a
 * transition: React then draws in short tasks, which it never does for `useSyncExternalStore`.
 */
export function usePacedRides() {
  const store = useStore();
  const [, setDrawn] = useState(() => selectRides(store.getState()));
  useEffect(() => {
    let timer = null;
    function endPause() {
      timer = null;
      startTransition(() => setDrawn(selectRides(store.getState())));
    }
    endPause();
    const unsubscribe = store.subscribe(() => {
      timer ??= setTimeout(endPause, selectRides(store.getState()).size / RIDES_PER_MS_OF_PAUSE);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [store]);
  // The very latest, so that a list which has just loaded is never drawn without its rides.
  return selectRides(store.getState());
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
