import { useTranslation } from 'react-i18next';
import { busyDrivers } from '../../../../../rules/overlap';
import AppText from '../../../../components/AppText';
import { useNow } from '../../../../services/clock.service';
import useUnfinishedRides from './useUnfinishedRides';

/** Names those of `rides` for which this driver is not free. */
export default function OverlapWarning({ driverId, rides }) {
  const { t } = useTranslation();
  const now = useNow();
  const theirs = useUnfinishedRides(driverId).rides;
  const clashing = rides.filter((ride) => busyDrivers(theirs, ride, now).has(driverId));
  if (clashing.length === 0) return null;
  return (
    <AppText role="status" variant="small" tone="amber">
      {t('team.rides.overlap', { numbers: clashing.map(({ number }) => `#${number}`).join(', ') })}
    </AppText>
  );
}
