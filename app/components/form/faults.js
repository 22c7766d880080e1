import { useLayoutEffect, useRef } from 'react';
import showTopmost from './showTopmost';

const faultyViews = new Set();

/** The ref of a field's view. It is no callback, since react-native-web ignores a ref's clean-up. */
export function useFaultRef(isFaulty) {
  const ref = useRef(null);
  useLayoutEffect(() => {
    const view = ref.current;
    if (isFaulty) faultyViews.add(view);
    return () => void faultyViews.delete(view);
  }, [isFaulty]);
  return ref;
}

export function showFirstFault(scroller) {
  if (faultyViews.size > 0) showTopmost([...faultyViews], scroller);
}
