import { useMemo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { periodsAt } from '../../../../rules/trips';
import { useCompany } from '../../../services/account.service';
import { useNow } from '../../../services/clock.service';
import { selectOwnTrips } from '../../../store/driverNews';

/** The member's own trips in pickup order, and the tests that sort them into tabs right now. */
export default function useOwnTrips() {
  const { timezone } = useCompany();
  const now = useNow();
  return {
    trips: useSelector(selectOwnTrips, shallowEqual),
    periods: useMemo(() => periodsAt(now, timezone), [now, timezone]),
  };
}
