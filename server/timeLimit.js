import { setImmediate } from 'node:timers/promises';

/** The promise's outcome, or a failure once `ms` have passed. The work behind it isn't stopped. */
export const within = (ms, promise) =>
  new Promise((resolve, reject) => {
    const giveUp = () => reject(Object.assign(new Error('Out of time'), { code: 'OUT_OF_TIME' }));
    const timer = setTimeout(giveUp, ms);
    promise.then(resolve, reject).then(() => clearTimeout(timer));
  });

/** Whether a wait was given up on, by `within`, a socket or `fetch`. Its work may yet be done. */
export const isOutOfTime = ({ code, name }) =>
  code === 'OUT_OF_TIME' || code === 'ETIMEDOUT' || name === 'TimeoutError';

/** Returns a function that is true until `ms` have passed. */
export function hasTimeFor(ms) {
  const end = performance.now() + ms;
  return () => performance.now() < end;
}

/** SQLite answers without leaving the event loop, so long reading would hold up every tap. */
export const letOthersIn = () => setImmediate();
