import { useEffect, useRef } from 'react';

// Rides that have just begun matter as much as the next ones.
const NOW_POSITION = 0.3;

/**
 * Scrolls a FlashList of `rows` to where it is asked: to each newly selected ride, and to
 * `nowIndex` unless that is null. Either waits until the list `isWhole`, as pages fill in above.
 */
export default function useListPlace(listRef, { rows, selectedId, nowIndex, isWhole, onFoundNow }) {
  const selectedIndex = selectedId ? rows.findIndex(({ id }) => id === selectedId) : -1;
  const lastSelected = useRef({});

  useEffect(() => {
    if (selectedIndex < 0) return;
    const wasPlaced = lastSelected.current.id === selectedId && lastSelected.current.isPlaced;
    lastSelected.current = { id: selectedId, index: selectedIndex, isPlaced: wasPlaced || isWhole };
    if (wasPlaced || !isWhole || nowIndex !== null) return;
    const list = listRef.current;
    const { startIndex, endIndex } = list.computeVisibleIndices();
    if (selectedIndex > startIndex && selectedIndex < endIndex) return;
    const isFar = selectedIndex < startIndex - 2 || selectedIndex > endIndex + 2;
    const nearestEdge = selectedIndex <= startIndex ? 0 : 1;
    list.scrollToIndex({
      index: selectedIndex,
      viewPosition: isFar ? 0.5 : nearestEdge,
      animated: false,
    });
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
    const { id, index } = lastSelected.current;
    if (id !== selectedId) return rows.slice(listRef.current.getFirstVisibleIndex()).find(isRide);
    return direction > 0 ? rows.slice(index).find(isRide) : rows.slice(0, index).findLast(isRide);
  }

  return { neighbourOf };
}
