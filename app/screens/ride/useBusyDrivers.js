import { useMemo } from 'react';
import { daysFrom } from '../../../rules/board';
import { LIMITS } from '../../../rules/limits';
import { busyDrivers, spanOf } from '../../../rules/overlap';
import { addDays, DAY, dayOf, MINUTE } from '../../../rules/time';
import { useCompany } from '../../services/account.service';
import { usePacedRides } from '../../services/board.service';
import { useNow } from '../../services/clock.service';
import { useRideLists } from '../../services/rides.service';

/** The slot's own days, which a board has often loaded already, and those a long hire could start on. */
function queriesAround(slot, timezone) {
  const { start, end } = spanOf(slot);
  const [first, last] = [dayOf(start, timezone), dayOf(end, timezone)];
  const days = daysFrom(first, (Date.parse(last) - Date.parse(first)) / DAY + 1);
  const from = dayOf(start - LIMITS.durationMin * MINUTE, timezone);
  return {
    during: days.map((date) => ({ date })),
    before: [{ open: true, from, to: addDays(first, -1), order: 'desc' }],
  };
}

/**
 * `busyDrivers` for a slot on any date, kept live. It `isReady` once the slot's own days have
 * loaded, and `isLoaded` once the rides that could run into them have too.
 */
export default function useBusyDrivers({ id, pickupAt, durationMin }) {
  const { timezone } = useCompany();
  const rides = usePacedRides();
  const now = useNow();
  const queries = pickupAt ? queriesAround({ pickupAt, durationMin }, timezone) : {};
  const during = useRideLists(queries.during ?? []);
  const before = useRideLists(queries.before ?? []);
  const busy = useMemo(
    () => (pickupAt ? busyDrivers(rides.values(), { id, pickupAt, durationMin }, now) : new Map()),
    [rides, id, pickupAt, durationMin, now],
  );
  return {
    busy,
    isReady: during.isLoaded,
    isLoaded: during.isLoaded && before.isLoaded,
    error: during.error ?? before.error,
  };
}
