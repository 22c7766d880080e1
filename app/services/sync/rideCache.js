import { fillBlanks } from '../../../rules/ride/fields.js';
import { readerOf, rideFor } from '../../../rules/ride/readers.js';
import { isFinished } from '../../../rules/status.js';
import { DAY, SECOND } from '../../../rules/time.js';
import { selectLoadedKeys } from '../../store/lists.js';
import { selectLostTrips, selectServerRides } from '../../store/rides.js';
import { selectMember } from '../../store/session.js';
import { savedListsRead } from '../../store/savedLists.js';
import { cacheKey, ignoreFailure } from './records.js';
import { createTurns } from './timing.js';

// Android can't read a row over about 2 MB and holds 6 MB in all; Safari holds 2.6 million
// characters. Six rows of this size fit both at three bytes a character.
const ROW_CHARACTERS = 300_000;
const ROWS = { own: 4, others: 2, lost: 1 };

// A busy board changes many times a second, and is only a convenience to have offline.
const OTHERS_EVERY_MS = 5 * SECOND;

/** `rows` are JSON arrays holding as many of the rides, from the first, as fit. */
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
  return {
    rows: rows.map((texts) => `[${texts.join(',')}]`),
    firstLeftOut: rides[rows.flat().length],
  };
}

/** A ride's distance from now, except that those finished over a day ago come after all others. */
function rankOf(ride, now) {
  const start = Date.parse(ride.pickupAt);
  return Math.abs(start - now) + (isFinished(ride) && start < now - DAY ? now : 0);
}

/**
 * Keeps one member's rides for the next start: their own trips, the others nearest to now, and
 * which trips they have yet to be told were taken away.
 */
export function createRideCache({ memberId, records, clock, store }) {
  const prefix = cacheKey(`${memberId}/`);
  const inTurn = createTurns();
  let cancelOthers = null;
  let isStopped = false;

  function mostNeededFirst(group) {
    const now = clock.now();
    return [...selectServerRides(store.getState()).values()]
      .filter(({ driverId }) => (driverId === memberId) === (group === 'own'))
      .map((ride) => ({ ride, rank: rankOf(ride, now) }))
      .sort((a, b) => a.rank - b.rank)
      .map(({ ride }) => ride);
  }

  /** So that a board which starts offline can say what it lacks. */
  function savedLists(firstLeftOut) {
    const now = clock.now();
    const keys = selectLoadedKeys(store.getState());
    if (!firstLeftOut) return { keys, from: 0, until: Number.MAX_VALUE };
    const reach = rankOf(firstLeftOut, now);
    return { keys, from: now - Math.min(reach, DAY), until: now + reach };
  }

  // A save that has yet to start will take in every change until then.
  const unstarted = {};
  const save = (group, contents = () => mostNeededFirst(group)) =>
    (unstarted[group] ??= inTurn(async () => {
      unstarted[group] = null;
      const { rows, firstLeftOut } = packRows(contents(), ROWS[group]);
      const texts = rows.map((text, index) => [`${group}.${index}`, text]);
      if (group === 'others') texts.push(['lists', JSON.stringify(savedLists(firstLeftOut))]);
      for (const [name, text] of texts) {
        if (!isStopped) await records.writeCacheRow(prefix + name, text);
      }
    }).catch(ignoreFailure));

  const read = async (group) =>
    (await records.readAll(prefix + group).catch(() => [])).flat().filter((ride) => ride?.id);

  let losses = selectLostTrips(store.getState());
  const stopWatchingLosses = store.subscribe(() => {
    if (losses === selectLostTrips(store.getState())) return;
    losses = selectLostTrips(store.getState());
    save('lost', () => [...losses.values()]);
  });

  return {
    async read() {
      const lists = await records.read(`${prefix}lists`).catch(ignoreFailure);
      if (!isStopped) store.dispatch(savedListsRead(lists));
      const reader = readerOf(selectMember(store.getState()));
      const [own, others, lost] = await Promise.all(['own', 'others', 'lost'].map(read));
      const reservations = [...own, ...others].map((ride) => rideFor(reader, fillBlanks(ride)));
      return { reservations, losses: lost.filter(({ pickupAt }) => pickupAt) };
    },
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
      stopWatchingLosses();
      cancelOthers?.();
      return inTurn(ignoreFailure);
    },
  };
}
