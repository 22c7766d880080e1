import showTopmost from './showTopmost';

const faultyViews = new Set();

/** The ref of a field's view, for as long as the field has an error. */
export function markFault(view) {
  faultyViews.add(view);
  return () => void faultyViews.delete(view);
}

export function showFirstFault(scroller) {
  if (faultyViews.size > 0) showTopmost([...faultyViews], scroller);
}
