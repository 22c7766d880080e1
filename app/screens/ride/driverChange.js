import { useTranslation } from 'react-i18next';
import ConfirmDialog from '../../components/ConfirmDialog';
import HandoverDialog, { needsHandover } from './HandoverDialog';
import { confirmStartingOver } from './StartOver';

function UnassignQuestion({ ride, ...answers }) {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      title={t('planning.picker.completed.title', { name: ride.driverName })}
      message={t('planning.picker.completed.message')}
      confirmLabel={t('planning.picker.completed.confirm')}
      {...answers}
    />
  );
}

/**
 * Asks whatever taking a ride from its driver calls for, and resolves with the fields that the
 * answers give. `isWarned` is for a screen that shows `StartOverWarning`.
 */
export async function confirmDriverChange(ask, ride, driverId, { isWarned } = {}) {
  if (!isWarned) await confirmStartingOver(ask, [ride], driverId);
  if (ride.status === 'completed' && ride.driverId && !driverId)
    await ask(UnassignQuestion, { ride });
  return needsHandover(ride, driverId) ? { handoverAddress: await ask(HandoverDialog) } : {};
}
