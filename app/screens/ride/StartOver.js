import { useTranslation } from 'react-i18next';
import { isUnderWay } from '../../../rules/status';
import AppText from '../../components/AppText';
import Callout from '../../components/Callout';
import ConfirmDialog from '../../components/ConfirmDialog';
import { needsHandover } from './HandoverDialog';

/** Whether giving a ride to `driverId` restarts it, with no handover to say so. */
const startsOver = (ride, driverId) =>
  isUnderWay(ride) && (driverId || null) !== ride.driverId && !needsHandover(ride, driverId);

/** Asked before a trip that is under way is taken from its driver. */
function StartOverQuestion({ ride, onConfirm, onClose }) {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      title={t('schedule.move.underWay', { name: ride.driverName })}
      message={`#${ride.number}: ${t('schedule.move.startsOver')}`}
      confirmLabel={t('detail.reassign')}
      onConfirm={onConfirm}
      onClose={onClose}
    />
  );
}

/** Asks it for each of `rides` that would start again with `driverId`. */
export async function confirmStartingOver(ask, rides, driverId) {
  for (const ride of rides) if (startsOver(ride, driverId)) await ask(StartOverQuestion, { ride });
}

/** The same said beforehand, where a question would cost a tap. */
export function StartOverWarning({ ride }) {
  const { t } = useTranslation();
  if (!startsOver(ride, null)) return null;
  return (
    <Callout role="status">
      <AppText variant="small" tone="amber" bold>
        {t('schedule.move.underWay', { name: ride.driverName })}
      </AppText>
      <AppText variant="small">{t('planning.picker.startsOver')}</AppText>
    </Callout>
  );
}
