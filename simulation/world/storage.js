import { createTurns } from '../../app/services/sync/timing.js';
import { pause } from './stage.js';

/** A device's disk: it outlasts the app, and holds at most `capacity` characters. */
export function createDisk(random) {
  const rows = new Map();
  const inTurn = createTurns();

  const disk = {
    rows,
    capacity: Infinity,
    isUnreadable: () => false,
    used: () => [...rows].reduce((sum, [key, text]) => sum + key.length + text.length, 0),

    /**
     * AsyncStorage for one run of the app. Calls take time, so that a kill can fall between two,
     * and `run.step(work)` does none once the app is dead.
     */
    storageFor(run, onChange) {
      const call =
        (work) =>
        (...input) =>
          inTurn(() => pause(random.number.int(2))).then(() => run.step(() => work(...input)));
      return {
        getAllKeys: call(() => [...rows.keys()]),
        getItem: call((key) => {
          if (disk.isUnreadable(key)) throw new Error('The row can’t be read');
          return rows.get(key) ?? null;
        }),
        setItem: call((key, text) => {
          const before = rows.get(key);
          const growth = text.length - (before?.length ?? -key.length);
          if (growth > 0 && disk.used() + growth > disk.capacity) throw new Error('Disk is full');
          rows.set(key, text);
          if (text !== before) onChange?.(key);
        }),
        removeItem: call((key) => rows.delete(key) && onChange?.(key)),
      };
    },
  };
  return disk;
}
