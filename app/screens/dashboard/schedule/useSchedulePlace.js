import { useEffect, useEffectEvent, useRef } from 'react';
import { UNASSIGNED } from '../../../../rules/schedule';
import { HOUR } from '../../../../rules/time';
import { byPickup } from '../../../../rules/trips';
import { findBlock, listedRidesOf } from './useLanes';
import useSidewaysScroll from './useSidewaysScroll';

// Rides that have just begun matter as much as the next ones.
const NOW_POSITION = 0.2;
const EMPTY_DAY_OPENS_AT = 6 * HOUR;

/**
 * Scrolls the schedule: to now or the day's first ride when it opens, to a search's first match, and
 * to the ride that is open. Returns what its scrollers need, and `revealLane`.
 */
export default function useSchedulePlace({ view, lanes, scale, trackWidth, now, isLoaded }) {
  const sideways = useSidewaysScroll();
  const unassignedList = useRef(null);
  const laneList = useRef(null);
  const { day, xOf, hourWidth } = scale;
  const { rideId, query, filter, lanes: kind } = view;
  const firstRide = () => listedRidesOf(lanes).sort(byPickup)[0];
  const showNow = () => sideways.scrollTo(xOf(now) - trackWidth * NOW_POSITION);

  const revealLane = (id, row) =>
    (id === UNASSIGNED ? unassignedList : laneList).current.reveal(id, row);

  function reveal(id) {
    const found = findBlock(lanes, id);
    if (!found) return;
    const { lane, block } = found;
    revealLane(lane.id, block.row);
    const [left, right] = [xOf(block.start), xOf(block.end)].map((x) => x - sideways.offset());
    if (right <= 0 || left >= trackWidth) sideways.scrollTo(xOf(block.start) - hourWidth / 2);
  }

  const open = useEffectEvent(() => {
    if (now >= day.start && now < day.end) return showNow();
    const starts = lanes.flatMap(
      ({ blocks }) => blocks.find(({ beganEarlier }) => !beganEarlier)?.start ?? [],
    );
    const first = starts.length > 0 ? Math.min(...starts) - day.start : EMPTY_DAY_OPENS_AT;
    return sideways.scrollTo(Math.floor(first / HOUR) * hourWidth);
  });
  const hasRides = lanes.some(({ blocks }) => blocks.some(({ beganEarlier }) => !beganEarlier));
  useEffect(() => open(), [day, hourWidth, hasRides]);

  const revealMatch = useEffectEvent(() => (query || filter !== 'all') && reveal(firstRide()?.id));
  useEffect(() => void revealMatch(), [query, filter, isLoaded]);

  const revealOpenRide = useEffectEvent(() => reveal(rideId));
  useEffect(() => revealOpenRide(), [rideId, kind, isLoaded, trackWidth]);

  return { sideways, unassignedList, laneList, revealLane, showNow };
}
