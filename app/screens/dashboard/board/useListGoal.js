import { useCallback, useState } from 'react';
import { NOW } from './useListPlace';

/**
 * Where the view's list should be scrolled to, as props for it. Today's opens at now, unless a ride
 * is open, and closing a search goes back to where the list was. `seekNow` asks for now at any time.
 */
export default function useListGoal({ today, days, filter, driverId, query, rideId }) {
  const name = query || [days, filter, driverId].join();
  const [left, setLeft] = useState({});
  const [wanted, setWanted] = useState({});

  if (wanted.name !== name) {
    const opensAtNow = days.includes(today) && filter === 'all' && !query && !rideId;
    const opening = left.name === name ? left.place : opensAtNow && NOW;
    setWanted({ name, goal: wanted.isAsked ? NOW : opening });
  }

  return {
    name,
    goal: wanted.goal,
    seekNow: useCallback(() => setWanted((last) => ({ ...last, goal: NOW, isAsked: true })), []),
    onArrive: useCallback(() => setWanted((last) => (last.goal ? { name: last.name } : last)), []),
    onLeave: useCallback((place) => void (query || setLeft({ name, place })), [name, query]),
  };
}
