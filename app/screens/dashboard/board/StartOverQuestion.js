import { useTranslation } from 'react-i18next';
import ConfirmDialog from '../../../components/ConfirmDialog';

/** Asked before a trip that is under way is taken from its driver. */
export default function StartOverQuestion({ ride, onConfirm, onClose }) {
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
