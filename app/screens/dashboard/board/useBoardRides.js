import { useMemo, useState } from 'react';
import { boardOf } from '../../../../rules/board';
import { createBoardIndex } from '../../../../rules/boardIndex';
import { addDays } from '../../../../rules/time';
import { usePacedRides } from '../../../services/board.service';
import { usePacedNow } from '../../../services/clock.service';
import { useRideLists } from '../../../services/rides.service';
import { boardQueries, dayQuery } from '../../../services/sync/standingLists';
import useSearch from './useSearch';

// So many rides beyond tomorrow are also watched for double bookings and reports.
const LOOK_AHEAD = 500;

function useBoardIndex(rides, companyFacts) {
  const [indexRides] = useState(createBoardIndex);
  const now = usePacedNow();
  const facts = useMemo(() => ({ ...companyFacts, now }), [companyFacts, now]);
  return useMemo(() => indexRides([...rides.values()], facts), [indexRides, rides, facts]);
}

/** The view's rides as `boardOf` gives them, or a search's, and how far they have loaded. */
export default function useBoardRides(view, facts) {
  const { today, days, filter, driverId, query } = view;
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
  const search = useSearch(view, rides);

  const board = useMemo(
    () => ({ ...boardOf(indexed, { days, filter, driverId }), indexed, clashes: indexed.clashes }),
    [indexed, days, filter, driverId],
  );

  if (query) return { ...board, ...search, rides, listed: search.found };
  return { ...board, rides, loading: filter === 'attention' ? standing : period };
}
