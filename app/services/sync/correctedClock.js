import { MINUTE, SECOND } from '../../../rules/time.js';
import { every } from './timing.js';

const TOLERANCE_MS = 5 * SECOND;
const JUMP_CHECK_MS = 10 * SECOND;

/** A device's clock, set right by the server's. Whatever stamps or shows a time asks its `now()`. */
export function createCorrectedClock(deviceClock) {
  const listeners = new Set();
  let offset = 0;

  function setOffset(measured) {
    const next = Math.abs(measured) < TOLERANCE_MS ? 0 : measured;
    if (next === offset) return;
    offset = next;
    for (const listener of listeners) listener(offset);
  }

  return {
    ...deviceClock,
    now: () => deviceClock.now() + offset,
    setOffset,

    /**
     * Call as a request leaves, and call the result with the server's time in its reply. That was
     * read at some moment in between, so a slow reply corrects only by as much as it proves.
     */
    measure() {
      const sentAt = deviceClock.now();
      return (serverTime) => {
        const [least, most] = [serverTime - deviceClock.now(), serverTime - sentAt];
        const proven = Math.max(least, Math.min(most, offset));
        if (Math.abs(proven - offset) >= TOLERANCE_MS) setOffset(proven);
      };
    },

    /** Calls `listener(offset)` after each correction. Returns how to stop. */
    onCorrection(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /** Calls `listener()` when the device's clock was set, or the device slept. Returns how to stop. */
    onJump(listener) {
      let checkedAt = deviceClock.now();
      return every(deviceClock, JUMP_CHECK_MS, () => {
        const expected = checkedAt + JUMP_CHECK_MS;
        checkedAt = deviceClock.now();
        if (Math.abs(checkedAt - expected) > MINUTE) listener();
      });
    },
  };
}
