import { setImmediate } from 'node:timers/promises';

const MOST_WRITES_PER_COMMIT = 200;

/** One company's waiting writes. Urgent ones go first, and every commit has room for the others. */
export function createQueue() {
  const urgent = [];
  const others = [];
  const size = () => urgent.length + others.length;

  return {
    size,
    add: (write) => (write.urgent ? urgent : others).push(write),
    putBack: (writes) => others.unshift(...writes),

    /** Waits for a turn of the event loop that brings no more writes, so that they share one fsync. */
    async take() {
      let count;
      do {
        count = size();
        await setImmediate();
      } while (size() > count && size() < MOST_WRITES_PER_COMMIT);
      return [urgent, others].flatMap((writes) => writes.splice(0, MOST_WRITES_PER_COMMIT));
    },
  };
}
