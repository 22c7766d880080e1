import { createSender } from './sender.js';
import { alignCursors, readLogs } from './reader.js';

// The outbox looks for work by the clock, never from a commit, so a save does nothing for it.
const LOOK_EVERY_MS = 250;

/**
 * Carries news from the log to the outside. A channel has:
 * - `name`, and `companies()`: the ids of the companies that have it on, unless all do;
 * - `plan({company, head, page, memory})`: `{items, memory}` for a page of the log. Items are
 *   those of `addToOutbox`;
 * - `deliver(item)`: one try, which throws if another may go better. A result with `pending` is
 *   tried again too, with that added to its data;
 * - optionally `record(transaction, item, result)`, to note how a try ended;
 * - `mostAtOnce`, and `leaseMs`, which is longer than a try can take.
 */
export function createOutbox(services) {
  const senders = new Map();
  let timer;
  let looking;

  async function look() {
    for (const [channel, sender] of senders) {
      await readLogs(services, channel);
      await sender.sendDue();
    }
  }

  function lookUnlessBusy() {
    looking ??= look()
      .catch((err) => services.logger.error({ err }, 'Could not read the outbox'))
      .finally(() => (looking = null));
  }

  return {
    addChannel: (channel) => senders.set(channel, createSender(services, channel)),
    async start() {
      await alignCursors(services.db, [...senders.keys()]);
      if (senders.size > 0) timer = setInterval(lookUnlessBusy, LOOK_EVERY_MS).unref();
    },
    /** Waits for sends under way, so that stopping a server repeats none. */
    async stop() {
      clearInterval(timer);
      await looking;
      await Promise.all([...senders.values()].map((sender) => sender.stop()));
    },
  };
}
