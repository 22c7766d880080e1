import { useCallback, useEffect, useRef, useState } from 'react';

/** A row is a ride, or the date that heads a day's rides. */
export const keyOf = (row) => row.id ?? row;

// A ride whose time has changed is somewhere else, even if it is still in the list.
const isSamePlace = (row, other) =>
  other !== undefined && keyOf(row) === keyOf(other) && row.pickupAt === other.pickupAt;

/** The `next` rows, but with one ride still where it is shown, under the nearest row that stays. */
function keeping(id, shown, next) {
  const row = id && shown.find((other) => other.id === id);
  if (!row || next.some((other) => isSamePlace(row, other))) return next;
  const others = next.filter((other) => other.id !== id);
  const indexes = new Map(others.map((other, index) => [keyOf(other), index]));
  const above = shown
    .slice(0, shown.indexOf(row))
    .findLast((other) => isSamePlace(other, others[indexes.get(keyOf(other))]));
  others.splice(above ? indexes.get(keyOf(above)) + 1 : 0, 0, row);
  return others;
}

/** The row to keep still, by its index in `next`, and how far below the top of the list it is. */
function anchorOf(list, shown, next, hoveredId) {
  const offset = list.getAbsoluteLastScrollOffset();
  const { startIndex, endIndex } = list.computeVisibleIndices();
  // At the very top, a new first ride should come into sight.
  const inSight = [
    ...shown.filter(({ id }) => id === hoveredId),
    ...(offset > 0 ? shown.slice(startIndex, endIndex + 1) : []),
  ];
  for (const row of inSight) {
    const index = next.findIndex((other) => isSamePlace(row, other));
    if (index < 0) continue;
    const depth = list.getLayout(shown.indexOf(row)).y - offset;
    return { rows: next, index, depth, isHovered: row.id === hoveredId };
  }
  return null;
}

/**
 * The rows for a FlashList that must not move under anyone's finger. While it `isHeld`, rows that
 * would come, go or change places wait; what each row says stays live. Once they do, the list
 * scrolls by as much, so that the first row in sight stays put. A row under the mouse stays put
 * whatever happens to it: where the list can't scroll that far, it is to be drawn `shift` lower.
 */
export default function useSteadyRows(listRef, rows, { isHeld, hasMouse }) {
  const [shown, setShown] = useState(rows);
  const [shift, setShift] = useState(0);
  const hoveredId = useRef(null);
  const anchor = useRef(null);
  if (shift !== 0 && !hasMouse) setShift(0);

  useEffect(() => {
    const underMouse = hasMouse ? hoveredId.current : null;
    const next = keeping(underMouse, shown, rows);
    const firstMoved = shown.findIndex((row, index) => !isSamePlace(row, next[index]));
    if (firstMoved < 0 && shown.length === next.length) return;
    const list = listRef.current;
    if (firstMoved >= 0 && firstMoved <= list.computeVisibleIndices().endIndex) {
      if (isHeld) return;
      anchor.current = anchorOf(list, shown, next, underMouse);
    }
    setShown(next);
  }, [listRef, rows, shown, isHeld, hasMouse]);

  const onLaidOut = useCallback(() => {
    const list = listRef.current;
    if (!anchor.current || anchor.current.rows !== list.props.data) return;
    const { index, depth, isHovered } = anchor.current;
    anchor.current = null;
    const offset = list.getLayout(index).y - depth;
    list.scrollToOffset({ offset, animated: false });
    if (!isHovered) return;
    const furthest = list.getChildContainerDimensions().height - list.getWindowSize().height;
    setShift((earlier) => earlier + Math.max(0, Math.min(offset, furthest)) - offset);
  }, [listRef]);

  const onHover = useCallback((id) => {
    hoveredId.current = id;
  }, []);

  return { shown, shift, unshift: () => setShift(0), onLaidOut, onHover };
}
