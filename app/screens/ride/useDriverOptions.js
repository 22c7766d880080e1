import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDrivers } from '../../services/team.service';

/** Who a ride can go to: nobody, any active driver, or whoever has it now. */
export default function useDriverOptions({ driverId, driverName }) {
  const { t } = useTranslation();
  const drivers = useDrivers();
  return useMemo(() => {
    const options = (drivers ?? []).map(({ id, displayName }) => ({
      value: id,
      label: displayName,
    }));
    const isListed = !driverName || options.some(({ value }) => value === driverId);
    return [
      { value: '', label: t('ride.unassigned') },
      ...(isListed ? [] : [{ value: driverId, label: driverName }]),
      ...options,
    ];
  }, [drivers, driverId, driverName, t]);
}
