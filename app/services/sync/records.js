const CACHE_PREFIX = 'cache/';

export const cacheKey = (name) => CACHE_PREFIX + name;

/** Whether a client should be woken when another browser tab changes this key. */
export const concernsOtherTabs = (key) => /^(session$|waiting\/|refused\/)/.test(key);

function parseOrSkip(text) {
  try {
    return text ? [JSON.parse(text)] : [];
  } catch {
    return [];
  }
}

/** JSON records in AsyncStorage, among which cached rides give way to everything else. */
export function createRecords(storage, largeCache) {
  const keysUnder = async (prefix) =>
    (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));

  const removeAll = async (prefix) =>
    Promise.all((await keysUnder(prefix)).map((key) => storage.removeItem(key)));

  const clearCache = () =>
    Promise.all([removeAll(CACHE_PREFIX), largeCache.clear().catch(ignoreFailure)]);

  const read = async (key) => parseOrSkip(await storage.getItem(key))[0];

  return {
    read,
    clearCache,
    removeAll,
    remove: (key) => storage.removeItem(key),

    /** The readable records whose keys start with `prefix`. */
    readAll: async (prefix) =>
      (await Promise.all((await keysUnder(prefix)).map(read))).filter(Boolean),

    async write(key, value) {
      const text = JSON.stringify(value);
      try {
        await storage.setItem(key, text);
      } catch {
        await clearCache();
        await storage.setItem(key, text);
      }
    },

    /** A cache row that doesn't fit is dropped, so that an older one can't stand in for it. */
    writeCacheRow: (key, text) => storage.setItem(key, text).catch(() => storage.removeItem(key)),
  };
}

/** For storage calls whose failure the app can carry on without. */
export const ignoreFailure = () => undefined;
