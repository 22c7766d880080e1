import { useTranslation } from 'react-i18next';
import { uninformedOf } from '../../../../rules/attention';
import { isFinished } from '../../../../rules/status';
import { useNow } from '../../../services/clock.service';
import IconLine from './IconLine';

/** Who has the ride and, for as long as it matters, whether all its drivers know how it stands. */
export default function DriverName({ ride }) {
  const { t } = useTranslation();
  const name = { text: ride.driverName ?? t('ride.unassigned'), tone: 'text' };
  if (uninformedOf(ride, useNow()).length > 0)
    return (
      <IconLine {...name} icon="eye-off-outline" iconTone="amber" meaning={t('board.unseen')} />
    );
  if (isFinished(ride)) return <IconLine {...name} icon="steering" tone="muted" />;
  if (!ride.driverId) return <IconLine {...name} tone="amber" bold />;
  return <IconLine {...name} icon="check-all" iconTone="good" meaning={t('board.seen')} />;
}
