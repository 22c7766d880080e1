import { useEffect, useRef } from 'react';

// Rides that have just begun matter as much as the next ones.
const NOW_POSITION = 0.3;

function bringIntoSight(list, index) {
  const { startIndex, endIndex } = list.computeVisibleIndices();
  if (index > startIndex && index < endIndex) return;
  const isFar = index < startIndex - 2 || index > endIndex + 2;
  const nearestEdge = index <= startIndex ? 0 : 1;
  list.scrollToIndex({ index, viewPosition: isFar ? 0.5 : nearestEdge, animated: false });
}

/**
 * Scrolls a FlashList of `rows` to where it is asked: to each newly selected ride, and to
 * `nowIndex` unless that is null. Either waits until the list `isWhole`, as pages fill in above.
 */
export default function useListPlace(listRef, { rows, selectedId, nowIndex, isWhole, onFoundNow }) {
  const selectedIndex = selectedId ? rows.findIndex(({ id }) => id === selectedId) : -1;
  const lastListed = useRef({});
  const soughtId = useRef(null);

  useEffect(() => {
    if (selectedIndex >= 0) lastListed.current = { id: selectedId, index: selectedIndex };
    // Only once, or a live change that brings the ride into the list would scroll it.
    if (!isWhole || soughtId.current === selectedId) return;
    soughtId.current = selectedId;
    if (selectedIndex >= 0 && nowIndex === null) bringIntoSight(listRef.current, selectedIndex);
  }, [listRef, selectedId, selectedIndex, isWhole, nowIndex]);

  useEffect(() => {
    if (nowIndex === null || !isWhole) return;
    const index = nowIndex < 0 ? rows.length - 1 : nowIndex;
    listRef.current.scrollToIndex({ index, viewPosition: NOW_POSITION, animated: false });
    onFoundNow();
  }, [listRef, nowIndex, isWhole, rows.length, onFoundNow]);

  /** The ride after (1) or before (-1) the selected one, or where that was until it left the list. */
  function neighbourOf(direction) {
    const isRide = ({ id }) => id && id !== selectedId;
    const { id, index } = lastListed.current;
    if (id !== selectedId) return rows.slice(listRef.current.getFirstVisibleIndex()).find(isRide);
    return direction > 0 ? rows.slice(index).find(isRide) : rows.slice(0, index).findLast(isRide);
  }

  return { neighbourOf };
}
