import { useTranslation } from 'react-i18next';
import ConfirmDialog from '../ConfirmDialog';

export default function DiscardDialog({ onConfirm, onClose }) {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      declineLabel={t('common.discard.decline')}
      onConfirm={onConfirm}
      onClose={onClose}
    />
  );
}
