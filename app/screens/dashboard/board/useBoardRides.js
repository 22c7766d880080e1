import { useMemo, useState } from 'react';
import { boardOf } from '../../../../rules/board';
import { createBoardIndex } from '../../../../rules/boardIndex';
import { addDays } from '../../../../rules/time';
import { usePacedRides } from '../../../services/board.service';
import { useNow } from '../../../services/clock.service';
import { useRideLists } from '../../../services/rides.service';
import { boardQueries, dayQuery } from '../../../services/sync/standingLists';

const SEARCH_PAGE = 50;

// So many rides beyond tomorrow are also watched for double bookings and reports.
const LOOK_AHEAD = 500;

/** A caller is nearly always asking about their next ride, so those to come are listed first. */
function useSearch(q, today) {
  const page = (range) => (q ? [{ q, limit: SEARCH_PAGE, ...range }] : []);
  const coming = useRideLists(page({ from: today }));
  const past = useRideLists(page({ to: addDays(today, -1), order: 'desc' }));
  const reachesPast = coming.isLoaded && !coming.hasMore;
  const ids = useMemo(
    () => (q ? [...new Set([...coming.ids, ...(reachesPast ? past.ids : [])])] : null),
    [q, coming.ids, past.ids, reachesPast],
  );
  return { ...(reachesPast ? past : coming), ids };
}

function useBoardIndex(rides, companyFacts) {
  const [indexRides] = useState(createBoardIndex);
  const now = useNow();
  const facts = useMemo(() => ({ ...companyFacts, now }), [companyFacts, now]);
  return useMemo(() => indexRides([...rides.values()], facts), [indexRides, rides, facts]);
}

/** The view's rides as `boardOf` gives them, or a search's, and how far they have loaded. */
export default function useBoardRides({ today, days, filter, driverId, query }, facts) {
  const rides = usePacedRides();
  const indexed = useBoardIndex(rides, facts);
  const standing = useRideLists(boardQueries(today));
  const period = useRideLists([
    ...days.map(dayQuery),
    ...(days.includes(today) ? boardQueries(today) : []),
  ]);
  useRideLists(
    standing.isLoaded ? [{ open: true, from: addDays(today, 2), limit: LOOK_AHEAD }] : [],
  );
  const search = useSearch(query, today);

  const board = useMemo(
    () => ({ ...boardOf(indexed, { days, filter, driverId }), clashes: indexed.clashes }),
    [indexed, days, filter, driverId],
  );
  const found = useMemo(
    () => search.ids?.flatMap((id) => rides.get(id) ?? []),
    [search.ids, rides],
  );

  if (found) return { ...board, listed: found, loading: search };
  return { ...board, loading: filter === 'attention' ? standing : period };
}
