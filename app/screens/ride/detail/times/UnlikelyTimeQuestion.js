import { useTranslation } from 'react-i18next';
import ConfirmDialog from '../../../../components/ConfirmDialog';
import { useFormats } from '../../../../services/language';

export default function UnlikelyTimeQuestion({ ride, step, at, onConfirm, onClose }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const inFull = (instant) => `${formats.fullDate(instant)}, ${formats.time(instant)}`;
  return (
    <ConfirmDialog
      title={t('times.unlikely.title')}
      message={t('times.unlikely.message', {
        what: t(`ride.status.${step}`),
        when: inFull(at),
        pickup: inFull(ride.pickupAt),
      })}
      confirmLabel={t('times.unlikely.confirm')}
      declineLabel={t('times.unlikely.decline')}
      onConfirm={onConfirm}
      onClose={onClose}
    />
  );
}
