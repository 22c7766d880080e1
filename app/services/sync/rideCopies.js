import { fillBlanks } from '../../../rules/ride/fields.js';
import { MINUTE } from '../../../rules/time.js';
import { selectConfirmedRides } from '../../store/rides.js';
import { ignoreFailure } from './records.js';
import { createTurns, every } from './timing.js';

// Few enough to encode between two frames. A board with no more than this is simply fetched again.
const RIDES_PER_PART = 300;
const SAVE_EVERY_MS = 15 * MINUTE;

/**
 * Keeps a large board's rides on the device, so that loading it again fetches only those that have
 * changed. A copy is never shown until the server has named it as current.
 */
export function createRideCopies({ largeCache, clock, store, request, cursor }) {
  const inTurn = createTurns();
  const stopSaving = every(clock, SAVE_EVERY_MS, save);
  let reading = null;
  let isStopped = false;

  async function read() {
    const byNumber = new Map();
    let since;
    for (let start = 0; ; start += RIDES_PER_PART) {
      const text = await largeCache.read(String(start));
      if (!text) return { since, byNumber };
      const part = JSON.parse(text);
      since ??= part.since;
      // Two browser tabs may have saved at once, one of them before a restore.
      if (part.since === since) for (const ride of part.rides) byNumber.set(ride.number, ride);
    }
  }

  function save() {
    reading = null;
    return inTurn(async () => {
      const since = cursor();
      if (!since || isStopped) return;
      const rides = selectConfirmedRides(store.getState());
      await largeCache.clear();
      if (rides.length <= RIDES_PER_PART) return;
      for (let start = 0; start < rides.length && !isStopped; start += RIDES_PER_PART) {
        const part = { since, rides: rides.slice(start, start + RIDES_PER_PART) };
        await largeCache.write(String(start), JSON.stringify(part));
      }
    }).catch(ignoreFailure);
  }

  return {
    save,

    /** The answer of GET /reservations. */
    async fetchPage(params) {
      const { since, byNumber } = await (reading ??= inTurn(read).catch(() => ({})));
      function whole(ride) {
        if (ride.id) return ride;
        const copy = byNumber.get(ride.number);
        return copy?.seq === ride.seq && fillBlanks({ ...copy, ...ride });
      }
      const page = await request({ url: '/reservations', params: { ...params, since } });
      const reservations = page.reservations.map(whole);
      return reservations.every(Boolean)
        ? { ...page, reservations }
        : request({ url: '/reservations', params });
    },

    /** Resolves once nothing more will be written. */
    stop() {
      isStopped = true;
      stopSaving();
      return inTurn(ignoreFailure);
    },
  };
}
