import { useImperativeHandle, useState } from 'react';
import { byPickup } from '../../../../rules/trips';
import { listedRidesOf } from './useLanes';

/** Gives `ref` the commands for the board's keys. Returns which ride has the focus, and how to say so. */
export default function useScheduleKeys(ref, { view, lanes, picking, moves, place }) {
  const [focusId, setFocusId] = useState(null);
  const currentId = focusId ?? view.rideId;

  function aim(direction) {
    const open = lanes.filter(({ id, isClosed }) => !isClosed || id === picking.aimedId);
    const next = open[open.findIndex(({ id }) => id === picking.aimedId) + direction];
    if (!next) return;
    picking.aimAt(next.id);
    place.revealLane(next.id);
  }

  function openNeighbour(direction) {
    const rides = listedRidesOf(lanes).sort(byPickup);
    const next = rides[Math.max(0, rides.findIndex(({ id }) => id === currentId) + direction)];
    if (!next) return;
    setFocusId(next.id);
    view.select(next.id);
  }

  useImperativeHandle(ref, () => ({
    currentId,
    step: picking.picked ? aim : openNeighbour,
    move: () => picking.pickUp(currentId, 'keys'),
    undo: moves.outcome?.undo,
    putDown: picking.picked && picking.cancel,
    showNow: place.showNow,
  }));

  return {
    focusId,
    onFocus: setFocusId,
    onBlur({ currentTarget, relatedTarget }) {
      if (relatedTarget && !currentTarget.contains(relatedTarget)) setFocusId(null);
    },
  };
}
