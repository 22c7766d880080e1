import { useMemo } from 'react';
import { addDays } from '../../../../rules/time';
import { activeTripOf, withDayHeadings } from '../../../../rules/trips';
import { useCompany, useMember } from '../../../services/account.service';
import { useToday } from '../../../services/clock.service';
import { useRideLists } from '../../../services/rides.service';
import { tripQueries } from '../../../services/sync/standingLists';
import useOwnTrips from './useOwnTrips';

const PAST_PAGE = 50;

export const COMPLETED = 'completed';

const ROWS = {
  // Late in a long shift, the next trips would otherwise lie under a screenful of completed ones.
  today(trips, timezone) {
    const ahead = trips.filter(({ status }) => status !== COMPLETED);
    const done = trips.filter(({ status }) => status === COMPLETED).reverse();
    return [...withDayHeadings(ahead, timezone), ...(done.length > 0 ? [COMPLETED, ...done] : [])];
  },
  upcoming: withDayHeadings,
  past: (trips, timezone) => withDayHeadings(trips.reverse(), timezone),
};

/** One of My Trips' tabs: the trip to pin, and the other trips under their headings. */
export default function useTrips(period) {
  const { id: driverId } = useMember();
  const { timezone } = useCompany();
  const today = useToday();
  const { trips, periods } = useOwnTrips();

  const older = { driverId, to: addDays(today, -1), order: 'desc', limit: PAST_PAGE };
  const lists = useRideLists([
    ...tripQueries(driverId, today),
    ...(period === 'past' ? [older] : []),
  ]);

  const shown = useMemo(() => {
    const active = period === 'today' ? activeTripOf(trips, periods) : undefined;
    const belongs = (trip) =>
      periods[period](trip) || (period === 'today' && periods.doneToday(trip));
    const listed = trips.filter((trip) => trip !== active && belongs(trip));
    return { active, rows: ROWS[period](listed, timezone) };
  }, [trips, periods, period, timezone]);

  return { ...lists, ...shown };
}
