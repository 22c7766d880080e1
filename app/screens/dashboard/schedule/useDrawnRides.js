import { useDeferredValue, useMemo } from 'react';
import useHeld from './useHeld';

/**
 * The board's `{indexed, listed}` to lay out. The user's own doings, a new view or new choices, show at
 * once. Others' changes are laid out in a task of their own, and wait while the schedule `isHeld`.
 */
export default function useDrawnRides(
  { indexed, listed, loading: { isLoaded } },
  view,
  choices,
  isHeld,
) {
  const occasion = useMemo(() => [view, choices, isLoaded], [view, choices, isLoaded]);
  const latest = useMemo(() => ({ indexed, listed, occasion }), [indexed, listed, occasion]);
  const deferred = useDeferredValue(latest);
  return useHeld(deferred.occasion === occasion ? deferred : latest, isHeld && isLoaded, occasion);
}
