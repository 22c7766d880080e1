import { useCallback, useEffect, useRef, useState } from 'react';

/** A row is a ride, or the date that heads a day's rides. */
export const keyOf = (row) => row.id ?? row;

// A ride whose time has changed is somewhere else, even if it is still in the list.
const isSamePlace = (row, other) =>
  other !== undefined && keyOf(row) === keyOf(other) && row.pickupAt === other.pickupAt;

/** The row to keep still, by its index in `next`, and how far below the top of the list it is. */
function anchorOf(list, shown, next, hoveredId) {
  const offset = list.getAbsoluteLastScrollOffset();
  const { startIndex, endIndex } = list.computeVisibleIndices();
  const visible = shown.slice(startIndex, endIndex + 1);
  // At the very top, a new first ride should come into sight.
  const candidates = [
    ...visible.filter(({ id }) => id === hoveredId),
    ...(offset > 0 ? visible : []),
  ];
  for (const row of candidates) {
    const index = next.findIndex((other) => isSamePlace(row, other));
    if (index >= 0)
      return { rows: next, index, depth: list.getLayout(shown.indexOf(row)).y - offset };
  }
  return null;
}

/**
 * The rows for a FlashList that must not move under anyone's finger. While it `isHeld`, rows that
 * would come, go or change places wait; what each row says stays live. Once they do, the list
 * scrolls by as much, so that the row under the mouse, or else the first in sight, stays put.
 */
export default function useSteadyRows(listRef, rows, isHeld) {
  const [shown, setShown] = useState(rows);
  const hoveredId = useRef(null);
  const anchor = useRef(null);

  useEffect(() => {
    const firstMoved = shown.findIndex((row, index) => !isSamePlace(row, rows[index]));
    if (firstMoved < 0 && shown.length === rows.length) return;
    const list = listRef.current;
    if (firstMoved >= 0 && firstMoved <= list.computeVisibleIndices().endIndex) {
      if (isHeld) return;
      anchor.current = anchorOf(list, shown, rows, hoveredId.current);
    }
    setShown(rows);
  }, [listRef, rows, shown, isHeld]);

  const onLaidOut = useCallback(() => {
    const list = listRef.current;
    if (!anchor.current || anchor.current.rows !== list.props.data) return;
    const { index, depth } = anchor.current;
    anchor.current = null;
    list.scrollToOffset({ offset: list.getLayout(index).y - depth, animated: false });
  }, [listRef]);

  const onHover = useCallback((id) => {
    hoveredId.current = id;
  }, []);

  return { shown, onLaidOut, onHover };
}
