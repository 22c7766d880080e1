import { setImmediate } from 'node:timers/promises';
import { hasTimeFor } from '../timeLimit.js';

const MOST_WRITES_PER_COMMIT = 200;
const LONGEST_GATHERING_MS = 50;

/** One company's waiting writes. Urgent ones go first, and every commit has room for the others. */
export function createQueue() {
  const urgent = [];
  const others = [];
  const size = () => urgent.length + others.length;

  return {
    size,
    add: (write) => (write.urgent ? urgent : others).push(write),
    putBack: (writes) => others.unshift(...writes),

    /**
     * Waits for a turn of the event loop that brings no more writes, so that they share one fsync.
     * Node accepts one connection a turn, so this is also how a tap gets in behind a flood of them.
     */
    async gather() {
      const hasTime = hasTimeFor(LONGEST_GATHERING_MS);
      let count;
      do {
        count = size();
        await setImmediate();
      } while (size() > count && hasTime());
    },

    /** The next commit's `writes`, and `spare` ones to go on with if it has the time. */
    take() {
      const [first, spare] = [urgent, others].map((writes) =>
        writes.splice(0, MOST_WRITES_PER_COMMIT).filter(({ mayStart }) => mayStart()),
      );
      return { writes: first.concat(spare.splice(0, 1)), spare };
    },
  };
}
