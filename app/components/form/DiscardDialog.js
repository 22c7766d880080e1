import { useTranslation } from 'react-i18next';
import ConfirmDialog from '../ConfirmDialog';

export default function DiscardDialog({ form, onConfirm, onClose }) {
  const { t } = useTranslation();
  const lastTry = form.isSubmitting ? 'unknown' : form.lastTry;
  return (
    <ConfirmDialog
      title={t(lastTry ? 'saving.leave.title' : 'common.discard.title')}
      message={t(lastTry ? `saving.leave.${lastTry}` : 'common.discard.message')}
      confirmLabel={t(lastTry ? 'saving.leave.confirm' : 'common.discard.confirm')}
      declineLabel={t('common.discard.decline')}
      onConfirm={onConfirm}
      onClose={onClose}
    />
  );
}
