import { useMemo } from 'react';
import { reachOfShifts } from '../../../../rules/availability';
import { runsOfDays } from '../../../../rules/board';
import { planOf, withChoices } from '../../../../rules/plan';
import { spanOf } from '../../../../rules/span';
import { addDays, dayOf } from '../../../../rules/time';
import { useCompany } from '../../../services/account.service';
import { usePacedRides } from '../../../services/board.service';
import { useNow } from '../../../services/clock.service';
import { useFleet } from '../../../services/planning.service';
import { useRideLists } from '../../../services/rides.service';
import { dayQuery } from '../../../services/sync/standingLists';

// Up to this many, each day is a list of its own, which the board may hold already.
const MOST_SINGLE_DAYS = 14;

function daysWithin(reach, rides, timezone) {
  const days = new Set();
  for (const { start, end } of rides.map(spanOf)) {
    const last = dayOf(end + reach, timezone);
    for (let day = dayOf(start - reach, timezone); day <= last; day = addDays(day, 1))
      days.add(day);
  }
  return [...days].sort();
}

/** The queries for the rides' own days, and for those with the days around. */
function queriesFor(rides, reach, timezone) {
  const [own, near] = [0, reach].map((within) => daysWithin(within, rides, timezone));
  if (near.length <= MOST_SINGLE_DAYS) return [own.map(dayQuery), near.map(dayQuery)];
  const runs = runsOfDays(near).map((run) => ({ ...run, overlapping: true }));
  return [runs, runs];
}

/**
 * The live `plan` around some rides on any date. It counts any `choices` that aren't saved yet.
 * Its `check` is ready once the rides' own days are known, and loaded with the days around.
 */
export default function usePlan(rides, choices) {
  const { timezone } = useCompany();
  const known = usePacedRides();
  const fleet = useFleet();
  const now = useNow();
  const reach = reachOfShifts(fleet);
  const [ownDays, nearDays] = useMemo(
    () => queriesFor(rides, reach, timezone),
    [reach, rides, timezone],
  );
  const own = useRideLists(ownDays);
  const near = useRideLists(nearDays);
  const plan = useMemo(
    () => planOf(withChoices(known.values(), choices, fleet), fleet, now),
    [known, choices, fleet, now],
  );
  return {
    plan,
    check: {
      isReady: fleet.isLoaded && own.isLoaded,
      isLoaded: fleet.isLoaded && near.isLoaded,
      error: near.error ?? fleet.error,
    },
  };
}
