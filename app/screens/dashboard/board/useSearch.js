import { useEffect, useMemo, useState } from 'react';
import { LIMITS } from '../../../../rules/limits';
import { createRideMatcher, inSearchOrder } from '../../../../rules/rideSearch';
import { addDays, startOfDay } from '../../../../rules/time';
import { useCompany } from '../../../services/account.service';
import { useRideLists } from '../../../services/rides.service';
import { dayQuery } from '../../../services/sync/standingLists';

const PAGE = 50;

/** The server's matches, a page at a time: those from today on, then the earlier ones, or `onlyOn` one day. */
function useServerMatches(q, today, onlyOn) {
  const page = (range) => (q ? [{ q, limit: PAGE, ...range }] : []);
  const coming = useRideLists(
    page(onlyOn ? { ...dayQuery(onlyOn), limit: LIMITS.pageSize } : { from: today }),
  );
  const past = useRideLists(onlyOn ? [] : page({ to: addDays(today, -1), order: 'desc' }));
  const reachesPast = !onlyOn && coming.isLoaded && !coming.hasMore;
  const ids = useMemo(
    () => (q ? [...coming.ids, ...(reachesPast ? past.ids : [])] : []),
    [q, coming.ids, past.ids, reachesPast],
  );
  return { ...(reachesPast ? past : coming), ids };
}

/**
 * The rides that a search has `found`, kept live. The server says which matched when it was asked,
 * and the device tests those that have changed since. Offline it tests all that it has.
 */
export default function useSearch({ query, today, days, layout }, rides) {
  const { country, timezone } = useCompany();
  const { ids, ...loading } = useServerMatches(query, today, layout === 'schedule' && days[0]);
  const isOnDevice = loading.error?.code === 'unreachable';
  const hasAll = isOnDevice || (loading.isLoaded && !loading.hasMore);

  const [search, setSearch] = useState({ query: '' });
  if (search.query !== query)
    setSearch({ query, ridesAtStart: rides, match: createRideMatcher(query, country) });

  const result = useMemo(() => {
    if (!search.query) return { found: [], isDone: true };
    const isTested = (ride) => isOnDevice || ride !== search.ridesAtStart.get(ride.id);
    const served = ids.flatMap((id) => rides.get(id) ?? []);
    const { matches, isDone } = search.match([...served, ...rides.values()].filter(isTested));
    const order = inSearchOrder(startOfDay(today, timezone));
    // A match beyond the server's last page waits for the pages in between.
    const isReached = (ride) => hasAll || (served.length > 0 && order(ride, served.at(-1)) <= 0);
    const found = new Set([...served.filter((ride) => !isTested(ride)), ...matches]);
    return { found: [...found].filter(isReached).sort(order), isDone };
  }, [search, rides, ids, isOnDevice, hasAll, today, timezone]);

  useEffect(() => {
    if (result.isDone) return undefined;
    const nextTurn = setTimeout(() => setSearch((same) => ({ ...same })));
    return () => clearTimeout(nextTurn);
  }, [result]);

  return { ...result, isOnDevice, loading: isOnDevice ? { isLoaded: result.isDone } : loading };
}
