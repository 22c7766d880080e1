import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ConfirmDialog from '../../../components/ConfirmDialog';
import SeriesScope from '../SeriesScope';

export default function ScopeQuestion({ lastAnswer = false, onConfirm, onClose }) {
  const { t } = useTranslation();
  const [following, setFollowing] = useState(lastAnswer);
  return (
    <ConfirmDialog
      title={t('series.scope.title')}
      message={t('series.scope.edit')}
      confirmLabel={t('common.save')}
      declineLabel={t('common.discard.decline')}
      onConfirm={() => onConfirm(following)}
      onClose={onClose}
    >
      <SeriesScope value={following} onChange={setFollowing} />
    </ConfirmDialog>
  );
}
