import { useMemo } from 'react';

// A follower reports each scroll that it was given, a little later. That must not pull the leader back.
const LEAD_MS = 200;

function createGroup() {
  const scrollers = new Map();
  let leader = { name: null, at: 0 };
  let offset = 0;

  function scrollTo(x, except) {
    offset = Math.max(0, x);
    for (const [name, scroller] of scrollers)
      if (name !== except) scroller?.scrollTo({ x: offset, animated: false });
  }

  const member = (name) => ({
    horizontal: true,
    bounces: false,
    scrollEventThrottle: 16,
    ref: (scroller) => void scrollers.set(name, scroller),
    onContentSizeChange: () => scrollTo(offset),
    onScroll({ nativeEvent: { contentOffset, layoutMeasurement }, timeStamp }) {
      const isFollowing = leader.name !== name && timeStamp - leader.at < LEAD_MS;
      const isHidden = layoutMeasurement.width === 0;
      if (isFollowing || isHidden || Math.abs(contentOffset.x - offset) < 1) return;
      leader = { name, at: timeStamp };
      scrollTo(contentOffset.x, name);
    },
  });

  return {
    hours: member('hours'),
    unassigned: member('unassigned'),
    lanes: member('lanes'),
    scrollTo,
    offset: () => offset,
  };
}

/** Props for the three ScrollViews that show the same hours, and so scroll sideways as one. */
export default function useSidewaysScroll() {
  return useMemo(() => createGroup(), []);
}
