import { isFinished } from '../../../rules/status.js';
import { DAY, SECOND } from '../../../rules/time.js';
import { cacheKey, carryOn } from './records.js';
import { createTurns } from './timing.js';

// Android can't read a row over about 2 MB and holds 6 MB in all; Safari holds 2.6 million
// characters. Six rows of this size fit both at three bytes a character.
const ROW_CHARACTERS = 300_000;
const ROWS = { own: 4, others: 2 };

// A busy board changes many times a second, and is only a convenience to have offline.
const OTHERS_EVERY_MS = 5 * SECOND;

/** JSON arrays holding as many of the rides, from the first, as fit. */
function packRows(rides, rowCount) {
  const rows = Array.from({ length: rowCount }, () => []);
  let row = 0;
  let used = 0;
  for (const ride of rides) {
    const text = JSON.stringify(ride);
    used += text.length + 1;
    if (used > ROW_CHARACTERS) [row, used] = [row + 1, text.length + 1];
    if (row === rowCount) break;
    rows[row].push(text);
  }
  return rows.map((texts) => `[${texts.join(',')}]`);
}

/** Keeps one member's rides for the next start: their own trips, and the others nearest to now. */
export function createRideCache({ memberId, records, clock, rides }) {
  const prefix = cacheKey(`${memberId}/`);
  const inTurn = createTurns();
  let cancelOthers = null;
  let isStopped = false;

  function mostNeededFirst(group) {
    const now = clock.now();
    const distance = (ride) => Math.abs(Date.parse(ride.pickupAt) - now);
    const isHistory = (ride) => isFinished(ride) && Date.parse(ride.pickupAt) < now - DAY;
    return [...rides().values()]
      .filter(({ driverId }) => (driverId === memberId) === (group === 'own'))
      .map((ride) => ({ ride, rank: distance(ride) + (isHistory(ride) ? now : 0) }))
      .sort((a, b) => a.rank - b.rank)
      .map(({ ride }) => ride);
  }

  const save = (group) =>
    inTurn(async () => {
      const rows = packRows(mostNeededFirst(group), ROWS[group]);
      for (const [index, text] of rows.entries()) {
        if (!isStopped) await records.writeCacheRow(`${prefix}${group}.${index}`, text);
      }
    }).catch(carryOn);

  return {
    read: async () =>
      (await records.readAll(prefix).catch(() => [])).flat().filter((ride) => ride?.id),
    saveOwn: () => save('own'),

    saveAll: () => Promise.all([save('own'), save('others')]),

    saveOthersSoon() {
      cancelOthers ??= clock.after(OTHERS_EVERY_MS, () => {
        cancelOthers = null;
        save('others');
      });
    },

    /** Resolves once nothing more will be written. */
    stop() {
      isStopped = true;
      cancelOthers?.();
      return inTurn(carryOn);
    },
  };
}
