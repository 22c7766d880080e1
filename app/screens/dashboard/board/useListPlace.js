import { useEffect, useLayoutEffect, useRef } from 'react';
import { byPickup } from '../../../../rules/trips';

export const NOW = 'now';

// Rides that have just begun matter as much as the next ones.
const NOW_POSITION = 0.3;

function bringIntoSight(list, index) {
  const { startIndex, endIndex } = list.computeVisibleIndices();
  if (index > startIndex && index < endIndex) return;
  const isFar = index < startIndex - 2 || index > endIndex + 2;
  const nearestEdge = index <= startIndex ? 0 : 1;
  list.scrollToIndex({ index, viewPosition: isFar ? 0.5 : nearestEdge, animated: false });
}

/** The first ride in sight, and how much of it has scrolled away. Nothing for a list at its top. */
function placeOf(list) {
  const offset = list.getAbsoluteLastScrollOffset();
  if (offset <= 0) return {};
  const first = list.getFirstVisibleIndex();
  const index = list.props.data.findIndex(({ id }, position) => id && position >= first);
  return index < 0
    ? {}
    : { ride: list.props.data[index], viewOffset: offset - list.getLayout(index).y };
}

/**
 * Scrolls a FlashList of `rows` to where it is asked: to each newly selected ride, and to a `goal`,
 * which is NOW or a place that `onLeave` gave. It keeps at that until the list `isWhole`, as pages
 * fill in above, and then calls `onArrive`.
 */
export default function useListPlace(
  listRef,
  { rows, selectedId, nextIndex, goal, isWhole, onArrive, onLeave },
) {
  const selectedIndex = selectedId ? rows.findIndex(({ id }) => id === selectedId) : -1;
  const lastListed = useRef({});
  const soughtId = useRef(null);

  useEffect(() => {
    if (selectedIndex >= 0) lastListed.current = { id: selectedId, index: selectedIndex };
    // Only once, or a live change that brings the ride into the list would scroll it.
    if (!isWhole || soughtId.current === selectedId) return;
    soughtId.current = selectedId;
    if (selectedIndex >= 0 && !goal) bringIntoSight(listRef.current, selectedIndex);
  }, [listRef, selectedId, selectedIndex, isWhole, goal]);

  useEffect(() => {
    if (!goal) return;
    const list = listRef.current;
    if (goal === NOW) {
      const index = nextIndex < 0 && isWhole ? rows.length - 1 : nextIndex;
      list.scrollToIndex({ index, viewPosition: NOW_POSITION, animated: false });
    } else if (goal.ride) {
      const index = rows.findIndex((row) => row.id && byPickup(row, goal.ride) >= 0);
      list.scrollToIndex({ index, viewOffset: goal.viewOffset, animated: false });
    }
    if (isWhole) onArrive();
  }, [listRef, goal, rows, nextIndex, isWhole, onArrive]);

  useLayoutEffect(() => {
    const list = listRef.current;
    return () => onLeave(placeOf(list));
  }, [listRef, onLeave]);

  /** The ride after (1) or before (-1) the selected one, or where that was until it left the list. */
  function neighbourOf(direction) {
    const isRide = ({ id }) => id && id !== selectedId;
    const { id, index } = lastListed.current;
    if (id !== selectedId) return rows.slice(listRef.current.getFirstVisibleIndex()).find(isRide);
    return direction > 0 ? rows.slice(index).find(isRide) : rows.slice(0, index).findLast(isRide);
  }

  return { neighbourOf };
}
