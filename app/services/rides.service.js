import { useEffect, useMemo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { api } from '../store/api';
import { selectIsOffline } from '../store/connection';
import { listKeyOf, selectList } from '../store/lists';
import { selectRide } from '../store/shownRides';
import { useClient } from './client';
import { pagedQuery } from './pagedQuery';
import { unlessMissing } from './latest';

const HISTORY_PAGE = 50;
const OFFLINE = { code: 'unreachable' };

/**
 * Keeps these queries' rides in the store for as long as the caller is mounted. `ids`, `hasMore`
 * and `loadMore` belong to the last query, if it has a `limit`.
 */
export function useRideLists(queries) {
  const { lists } = useClient().sync();
  const keys = queries.map(listKeyOf);
  const watched = `[${keys}]`;

  useEffect(() => {
    const watches = JSON.parse(watched).map(lists.watch);
    return () => watches.forEach((unwatch) => unwatch());
  }, [lists, watched]);

  const progress = useSelector((state) => keys.map((key) => selectList(state, key)), shallowEqual);
  const isLoaded = progress.every((list) => list.isLoaded);
  const isOffline = useSelector(selectIsOffline);
  return {
    ...progress.at(-1),
    isLoaded,
    error: progress.find((list) => list.error)?.error ?? (isOffline && !isLoaded ? OFFLINE : null),
    loadMore: () => lists.loadMore(queries.at(-1)),
  };
}

export function useRide(id) {
  const { error } = useRideLists(id ? [{ id }] : []);
  return { ride: useSelector((state) => selectRide(state, id)), error };
}

const costPath = ({ id }, costId) => `/${id}/costs/${encodeURIComponent(costId)}`;

/** The office's calls about one ride. Each resolves with the ride, which is by then in the store. */
export function useRideCalls() {
  const { request } = useClient();
  return useMemo(() => {
    const call = (method, path, data) =>
      request({ method, url: `/reservations${path}`, data, returnsRide: true });
    return {
      create: (form) => call('POST', '', form),
      find: (id) => call('GET', `/${id}`).catch(unlessMissing),
      edit: (ride, changes) => call('PUT', `/${ride.id}`, { ...ride, ...changes }),
      cancel: ({ id, version }, { following }) =>
        call('POST', `/${id}/status`, { status: 'cancelled', version, following }),
      setStatus: ({ id, version }, status, at) =>
        call('POST', `/${id}/status`, { status, at, version }),
      correctTimes: ({ id, version }, times) => call('PUT', `/${id}/times`, { version, ...times }),
      decideLateTaps: ({ id, seq }, memberId, use) =>
        call('POST', `/${id}/late-taps`, { use, memberId, seq }),
      addCost: ({ id }, cost) => call('POST', `/${id}/costs`, cost),
      correctCost: (ride, costId, changes) => call('PATCH', costPath(ride, costId), changes),
      removeCost: (ride, costId) => call('DELETE', costPath(ride, costId)),
      answer: ({ id }, answer) => call('POST', `/${id}/answer`, answer),
      told: ({ id, version }, memberId) => call('POST', `/${id}/told`, { memberId, version }),
    };
  }, [request]);
}

/** `{tap, tickStop, addCost, report, markSeen, dismissRefusal}`: what a driver sends, online or not. */
export const useQueue = () => useClient().sync().queue;

export const { useHistoryInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    // The argument also holds the ride's `seq`, so that each change fetches it again.
    history: pagedQuery(build, 'history', ({ id }) => ({
      url: `/reservations/${id}/history`,
      params: { limit: HISTORY_PAGE },
    })),
  }),
});
