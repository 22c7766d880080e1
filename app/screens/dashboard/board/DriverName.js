import { useTranslation } from 'react-i18next';
import { isUnseen } from '../../../../rules/attention';
import { isFinished } from '../../../../rules/status';
import IconLine from './IconLine';

/** Who has the ride and, for as long as it matters, whether they have seen its latest change. */
export default function DriverName({ ride }) {
  const { t } = useTranslation();
  const name = { text: ride.driverName ?? t('ride.unassigned'), tone: 'text' };
  if (isUnseen(ride))
    return (
      <IconLine {...name} icon="eye-off-outline" iconTone="amber" meaning={t('board.unseen')} />
    );
  if (isFinished(ride)) return <IconLine {...name} icon="steering" tone="muted" />;
  if (!ride.driverId) return <IconLine {...name} tone="amber" bold />;
  return <IconLine {...name} icon="check-all" iconTone="good" meaning={t('board.seen')} />;
}
