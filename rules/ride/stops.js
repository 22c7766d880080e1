// `stopTimes[i]` is when `stops[i]` was reached. A stop has no id, so it is known by its text.
import { refuseField } from '../refusal.js';
import { obstacleFor, refuseDriver } from './taps.js';

export const withStopTime = (ride, index, at) => ({
  ...ride,
  stopTimes: ride.stops.map((_, place) => (place === index ? at : (ride.stopTimes[place] ?? null))),
});

/** The ride's `stopTimes` for an edited list of stops: each time follows its stop. */
export function stopTimesFor(stops, ride) {
  if (!ride.stopTimes.some(Boolean)) return [];
  const unmatched = ride.stops.map(({ text }, index) => ({ text, at: ride.stopTimes[index] }));
  return stops.map(({ text }) => {
    const match = unmatched.findIndex((stop) => stop.text === text);
    return match < 0 ? null : unmatched.splice(match, 1)[0].at;
  });
}

/**
 * Where the stop that a phone showed is in the list now. A tour may call twice at one place, so of
 * several it is the nearest that the tick would change.
 */
function findStop({ stops, stopTimes }, { index, text, reached }) {
  if (!text) return index in stops ? index : undefined;
  const matches = [...stops.keys()]
    .filter((place) => stops[place].text === text)
    .sort((a, b) => Math.abs(a - index) - Math.abs(b - index));
  return matches.find((place) => Boolean(stopTimes[place]) !== reached) ?? matches[0];
}

/** A stop that is ticked twice keeps its first time. */
export function withTick(ride, stop, at) {
  const index = findStop(ride, stop);
  return withStopTime(ride, index, stop.reached ? (ride.stopTimes[index] ?? at) : null);
}

/** The driver ticks a stop off, or takes the tick back. Neither is a status or makes an edit stale. */
export function tickStop(ride, { id, at, index, text, reached = true }, { by }) {
  const stop = { index, text, reached };
  const place = findStop(ride, stop);
  const obstacle = obstacleFor(by, ride) ?? (place === undefined ? 'stop_gone' : null);
  if (obstacle === 'stop_gone' && !text) return refuseField('index', 'times.faults.noSuchStop');
  if (obstacle) return refuseDriver(ride, obstacle, { id, at, stop });
  return {
    ride: withTick(ride, stop, at),
    entry: {
      kind: 'stop_ticked',
      id,
      at,
      stop: { index: place, text: ride.stops[place].text, reached },
    },
  };
}

/** The index of the stop to drive to: the first without a tick. Past them all is the drop-off. */
export const nextStopOf = ({ stopTimes }) => [...stopTimes, null].indexOf(null);
