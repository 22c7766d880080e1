import { useTranslation } from 'react-i18next';
import { isUnseen } from '../../../../rules/attention';
import { isFinished } from '../../../../rules/status';
import IconLine from './IconLine';

/** Who has the ride and, for as long as it matters, whether they have seen its latest change. */
export default function DriverName({ ride }) {
  const { t } = useTranslation();
  const isOver = isFinished(ride);
  if (!ride.driverId)
    return (
      <IconLine text={t('ride.unassigned')} tone={isOver ? 'muted' : 'amber'} bold={!isOver} />
    );

  const receipt = isUnseen(ride)
    ? { icon: 'eye-off-outline', iconTone: 'amber', meaning: t('board.unseen') }
    : !isOver && { icon: 'check-all', iconTone: 'good', meaning: t('board.seen') };
  return <IconLine text={ride.driverName} tone="text" {...receipt} />;
}
