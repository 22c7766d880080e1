import { dequal } from 'dequal/lite';
import { ignoreFailure } from './records.js';
import { createTurns } from './timing.js';

const byPlace = (a, b) => a.place - b.place || (a.id < b.id ? -1 : 1);

/**
 * An ordered set of items, each under a storage key of its own, so that two browser tabs never
 * overwrite each other's. What storage won't take is kept while the app runs, marked `isUnstored`.
 */
export function createStoredList({ records, prefix, clock, isListed, onChange }) {
  const inTurn = createTurns();
  let items = [];
  // Changes that storage refused: an item, or null for a removal.
  const unstored = new Map();

  async function sync() {
    const changes = new Map();
    for (const [id, item] of unstored) {
      const storing = item ? records.write(prefix + id, item) : records.remove(prefix + id);
      await storing.then(() => unstored.delete(id), ignoreFailure);
      changes.set(id, item && unstored.has(id) ? { ...item, isUnstored: true } : item);
    }
    const stored = await records.readAll(prefix).catch(() => items);
    const byId = new Map([...stored.map((item) => [item.id, item]), ...changes]);
    const current = [...byId.values()].filter((item) => item && isListed(item)).sort(byPlace);
    if (!dequal(current, items)) {
      items = current;
      onChange(items);
    }
    return items;
  }

  function put(id, item) {
    unstored.set(id, item);
    return sync();
  }

  return {
    list: () => inTurn(sync),
    remove: (id) => inTurn(() => put(id, null)),

    add: (...added) =>
      inTurn(async () => {
        // After the last one even if the clock has been set back.
        const lastPlace = (await sync()).at(-1)?.place ?? 0;
        const place = Math.max(clock.now(), lastPlace + 1);
        added.forEach((item, index) => unstored.set(item.id, { ...item, place: place + index }));
        return sync();
      }),

    amend: (id, changes) =>
      inTurn(async () => {
        const item = (await sync()).find((held) => held.id === id);
        return item && put(id, { ...(unstored.get(id) ?? item), ...changes });
      }),
  };
}
