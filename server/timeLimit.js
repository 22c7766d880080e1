/** The promise's outcome, or a failure once `ms` have passed. The work behind it isn't stopped. */
export const within = (ms, promise) =>
  new Promise((resolve, reject) => {
    const giveUp = () => reject(Object.assign(new Error('Out of time'), { code: 'OUT_OF_TIME' }));
    const timer = setTimeout(giveUp, ms);
    promise.then(resolve, reject).then(() => clearTimeout(timer));
  });

/** Returns a function that is true until `ms` have passed. */
export function hasTimeFor(ms) {
  const end = performance.now() + ms;
  return () => performance.now() < end;
}
