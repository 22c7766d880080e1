import { SECOND } from '../../../rules/time.js';

const FIRST_RETRY_MS = SECOND;
const LONGEST_RETRY_MS = 15 * SECOND;

export const systemClock = {
  now: () => Date.now(),
  random: () => Math.random(),
  /** Returns a function that cancels the call. */
  after(milliseconds, callback) {
    const timer = setTimeout(callback, milliseconds);
    return () => clearTimeout(timer);
  },
};

/** Returns a function that stops the calls. */
export function every(clock, milliseconds, callback) {
  let cancel = clock.after(milliseconds, function tick() {
    cancel = clock.after(milliseconds, tick);
    callback();
  });
  return () => cancel();
}

/** Runs `task` again after a growing pause, jittered so that a fleet doesn't return all at once. */
export function createRetry(clock, task) {
  let failures = 0;
  let cancel;
  return {
    schedule() {
      cancel?.();
      const longest = Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** failures);
      failures += 1;
      cancel = clock.after((longest * (1 + clock.random())) / 2, task);
    },
    reset() {
      cancel?.();
      failures = 0;
    },
  };
}

/** Returns `inTurn(task)`, which runs tasks one after another. */
export function createTurns() {
  let last = Promise.resolve();
  return (task) => (last = last.then(task, task));
}
