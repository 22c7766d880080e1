// A day laid out in lanes, one for each driver or car. Times are in milliseconds.
import { isUnderWay } from './status.js';
import { MINUTE } from './time.js';

/** The `id` of the lane for rides that have no driver, or no car. */
export const UNASSIGNED = '';

// Anything shorter would be too narrow to press.
const SHORTEST_BLOCK_MS = 30 * MINUTE;

/** The part of a span that lies within the day, or null. */
export function partOfDay({ start, end }, day) {
  if (start >= day.end || end <= day.start) return null;
  const last = Math.min(Math.max(end, Math.max(start, day.start) + SHORTEST_BLOCK_MS), day.end);
  return {
    start: Math.min(Math.max(start, day.start), last - SHORTEST_BLOCK_MS),
    end: last,
    beganEarlier: start < day.start,
    endsLater: end > day.end,
  };
}

/** Where a board index's entry is drawn, or null. A ride that is still under way reaches to now. */
export function blockOf(entry, day, now) {
  const runsOver = entry.end < now && isUnderWay(entry);
  return partOfDay(runsOver ? { start: entry.start, end: now } : entry, day);
}

const emptyLane = (id) => ({ id, blocks: [], rowEnds: [] });

/**
 * A lane for each of `laneIds`, and for any other that `laneOf(ride)` names, so that no ride is
 * hidden. Entries come in pickup order, and each of a lane's `blocks` takes the first `row` that is free.
 */
export function lanesOf(entries, { laneIds, laneOf, isListed = () => true, day, now }) {
  const lanes = new Map([UNASSIGNED, ...laneIds].map((id) => [id, emptyLane(id)]));
  for (const entry of entries) {
    const block = blockOf(entry, day, now);
    if (!block) continue;
    const { ride } = entry;
    const id = laneOf(ride) ?? UNASSIGNED;
    if (!lanes.has(id)) lanes.set(id, emptyLane(id));
    const { blocks, rowEnds } = lanes.get(id);
    const freeRow = rowEnds.findIndex((end) => end <= block.start);
    const row = freeRow < 0 ? rowEnds.length : freeRow;
    rowEnds[row] = block.end;
    const { start, end, beganEarlier, endsLater } = block;
    blocks.push({ ride, row, start, end, beganEarlier, endsLater, isListed: isListed(ride) });
  }
  return Array.from(lanes.values(), ({ id, blocks, rowEnds }) => ({
    id,
    blocks,
    rows: Math.max(1, rowEnds.length),
  }));
}
