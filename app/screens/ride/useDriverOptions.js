import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDrivers } from '../../services/team.service';
import BusyWith from './BusyWith';
import useBusyDrivers from './useBusyDrivers';

/**
 * Who a ride can go to: nobody, any active driver, or whoever has it now. A driver who is busy at
 * its `pickupAt`, if it has one yet, gets a `hint` that says why. `check` is how far that is known.
 */
export default function useDriverOptions({ id, driverId, driverName, pickupAt, durationMin }) {
  const { t } = useTranslation();
  const drivers = useDrivers();
  const { busy, ...check } = useBusyDrivers({ id, pickupAt, durationMin });

  const options = useMemo(() => {
    const listed = (drivers ?? []).map(({ id: value, displayName }) => ({
      value,
      label: displayName,
      // An element, so that only the few drivers in sight have their times put into words.
      hint: busy.has(value) && <BusyWith ride={busy.get(value)} beside={pickupAt} />,
    }));
    const isListed = !driverName || listed.some(({ value }) => value === driverId);
    return [
      { value: '', label: t('ride.unassigned') },
      ...(isListed ? [] : [{ value: driverId, label: driverName }]),
      ...listed,
    ];
  }, [drivers, busy, driverId, driverName, pickupAt, t]);

  return { options, check };
}
