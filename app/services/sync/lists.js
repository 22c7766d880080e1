import { listChanged, listForgotten, listKeyOf } from '../../store/lists.js';
import { ridesDoubted } from '../../store/rides.js';
import { isFinalRefusal } from './http.js';
import { createRetry } from './timing.js';

// A small first page puts rows on the screen as quickly for a big fleet as for a small one.
const FIRST_PAGE = 100;
const LATER_PAGES = 500;

const freshProgress = () => ({ isLoading: false, isDone: false, next: null, ids: [] });

/**
 * Loads the ride queries that someone is watching; the feed keeps them current from then on.
 * A query is `{id}`, `{url}` or the parameters of GET /reservations. With a `limit` it loads one page at a
 * time, and otherwise whole.
 */
export function createLists({ request, fetchChanged, dispatch, clock, onRides, onReloaded }) {
  const lists = new Map();
  const retry = createRetry(clock, loadWatched);
  // Nothing loads before the feed has its cursor, or a change could fall between the two.
  let isRunning = false;
  let isReloading = false;
  let generation = 0;

  async function fetchPage(query, after) {
    if (query.url) return request({ url: query.url });
    if (query.id)
      return {
        reservations: [await request({ url: `/reservations/${encodeURIComponent(query.id)}` })],
        next: null,
      };
    const params = { limit: after ? LATER_PAGES : FIRST_PAGE, ...query, after };
    const mayBeHeld = isReloading && after && !query.limit;
    return mayBeHeld ? fetchChanged(params) : request({ url: '/reservations', params });
  }

  function receive({ key, query, progress }, { next, ...copies }) {
    const { reservations } = copies;
    onRides(copies);
    progress.next = next;
    progress.isDone = !next || Boolean(query.limit);
    if (query.limit)
      progress.ids = [...new Set([...progress.ids, ...reservations.map(({ id }) => id)])];
    if (progress.isDone)
      dispatch(
        listChanged({
          key,
          isLoaded: true,
          error: null,
          ids: progress.ids,
          hasMore: Boolean(next),
        }),
      );
  }

  function fail({ key, progress }, error) {
    dispatch(listChanged({ key, error: { code: error.code, message: error.message } }));
    if (isFinalRefusal(error)) progress.isDone = true;
    else retry.schedule();
  }

  async function load(list) {
    const { progress } = list;
    if (!isRunning || list.watchers === 0 || progress.isLoading || progress.isDone) return;
    progress.isLoading = true;
    const { page, error } = await fetchPage(list.query, progress.next).then(
      (answer) => ({ page: answer }),
      (failure) => ({ error: failure }),
    );
    progress.isLoading = false;
    if (!isRunning || lists.get(list.key)?.progress !== progress) return;

    if (error) fail(list, error);
    else receive(list, page);
    if (progress.isDone) reportIfAllLoaded();
    else if (page) await load(list);
  }

  function reportIfAllLoaded() {
    if (!isRunning || ![...lists.values()].every(({ progress }) => progress.isDone)) return;
    retry.reset();
    if (isReloading) onReloaded();
    isReloading = false;
  }

  function loadWatched() {
    lists.forEach(load);
  }

  function forget({ key }) {
    lists.delete(key);
    dispatch(listForgotten(key));
  }

  return {
    /** Returns a function that ends the watch. */
    watch(query) {
      const key = listKeyOf(query);
      if (!lists.has(key)) lists.set(key, { key, query, watchers: 0, progress: freshProgress() });
      const list = lists.get(key);
      list.watchers += 1;
      load(list);
      return () => {
        list.watchers -= 1;
        // A list that is whole stays whole, so going back to a day costs nothing.
        const staysWhole = list.progress.isDone && !query.limit && !query.id;
        if (list.watchers > 0 || staysWhole) return;
        forget(list);
        reportIfAllLoaded();
      };
    },

    loadMore(query) {
      const list = lists.get(listKeyOf(query));
      if (!list?.progress.next) return;
      list.progress.isDone = false;
      load(list);
    },

    /** Loads everything watched again. The rides held until now show in the meantime. */
    reload({ newLog }) {
      isRunning ||= newLog;
      isReloading = true;
      generation += 1;
      dispatch(ridesDoubted({ newLog }));
      for (const list of lists.values()) {
        if (list.watchers === 0) forget(list);
        else list.progress = freshProgress();
      }
      loadWatched();
    },

    /** Rises with each reload. A ride that was asked for before one can't be trusted after it. */
    generation: () => generation,
    wake: loadWatched,
    stop() {
      isRunning = false;
      retry.reset();
    },
  };
}
