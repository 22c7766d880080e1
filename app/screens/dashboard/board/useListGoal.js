import { useCallback, useState } from 'react';
import { NOW } from './useListPlace';

/**
 * Where the view's list should be scrolled to, as props for it. Today's opens at now, unless a ride
 * is open, and closing a search or the schedule goes back to where the list was. `seekNow` asks for now at any time.
 */
export default function useListGoal(
  { today, days, filter, driverId, query, rideId, layout },
  isWide,
) {
  const rides = query || [days, filter, driverId].join();
  const name = [rides, layout, isWide].join();
  const [left, setLeft] = useState({});
  const [wanted, setWanted] = useState({});

  if (wanted.name !== name) {
    const opensAtNow = days.includes(today) && filter === 'all' && !query && !rideId;
    const opening = left.rides === rides ? left.place : opensAtNow && NOW;
    setWanted({ name, goal: wanted.isAsked ? NOW : opening });
  }

  return {
    name,
    goal: wanted.goal,
    seekNow: useCallback(() => setWanted((last) => ({ ...last, goal: NOW, isAsked: true })), []),
    onArrive: useCallback(() => setWanted((last) => (last.goal ? { name: last.name } : last)), []),
    onLeave: useCallback((place) => void (query || setLeft({ rides, place })), [rides, query]),
  };
}
